import {type ReactElement, useEffect, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Navigation, type NavigationProps} from 'react-native-navigation';
import {useStore} from 'react-redux';

import type {TabName} from '../../definitions/Route';
import type {TopBar} from '../../definitions/TopBar';
import {useLedgerBadgeCount} from '../../hooks/useLedgerBadgeCount';
import {selectMembershipKey} from '../../store/selectors';
import type {RootState} from '../../store/types';
import {useAppTheme} from '../../styles/useAppTheme';
import {ObservableValue} from '../ObservableValue';
import {TAB_NAMES} from '../roots';
import type {StackEntry} from '../stackEntries';
import {subscribeToSelector} from '../subscribeToSelector';
import {TabColumns} from '../views/TabColumns';
import {useIsComponentVisible} from './componentVisibility';
import {getTabStackId} from './layouts';
import {useLinkTarget} from './linkTarget';
import {createTabCommands} from './nativeCommands';
import {NativeDetailScreen, TopBarOverrideContext} from './NativeDetailScreen';
import {getTabOptions} from './themeOptions';
import {useNativeTopBar} from './useNativeTopBar';

function LedgerTabBadge(): null {
    const badgeCount = useLedgerBadgeCount();
    const badgeColor = useAppTheme().colors.accent;
    useEffect(() => {
        Navigation.mergeOptions(getTabStackId('Ledger'), {
            bottomTab: {badge: badgeCount > 0 ? `${badgeCount}` : '', badgeColor},
        });
    }, [badgeColor, badgeCount]);
    return null;
}

export function NativeTab({componentId, tabName}: {tabName: TabName} & NavigationProps): ReactElement {
    const {t} = useTranslation('navigation');
    const theme = useAppTheme();
    const store = useStore<RootState>();
    const label = t(`tabs.${tabName}`);
    const [details] = useState(() => new ObservableValue<StackEntry[]>([]));
    const [commands] = useState(() => createTabCommands(componentId, details));
    const [topBar, setTopBar] = useState<TopBar>({title: label});
    const [detailTopBar, setDetailTopBar] = useState<TopBar>();
    const detailEntries = useSyncExternalStore(details.subscribe, details.getValue);
    const isVisible = useIsComponentVisible(componentId, tabName === TAB_NAMES[0]);

    useNativeTopBar(componentId, detailTopBar ?? topBar);
    useLinkTarget(componentId, tabName, commands, details);
    // Without a key, the whole root is being replaced.
    useEffect(
        () => subscribeToSelector(store, selectMembershipKey, key => key && commands.popToRoot()),
        [commands, store],
    );
    useEffect(() => {
        const {bottomTab, bottomTabs} = getTabOptions(theme);
        Navigation.mergeOptions(getTabStackId(tabName), {bottomTabs, bottomTab: {...bottomTab, text: label}});
    }, [label, tabName, theme]);

    return (
        <TopBarOverrideContext value={setDetailTopBar}>
            {tabName === 'Ledger' && <LedgerTabBadge />}
            <TabColumns
                tabName={tabName}
                commands={commands}
                isVisible={isVisible}
                details={detailEntries}
                updateDetails={details.updateValue}
                setTopBar={setTopBar}
                DetailScreen={NativeDetailScreen}
            />
        </TopBarOverrideContext>
    );
}
