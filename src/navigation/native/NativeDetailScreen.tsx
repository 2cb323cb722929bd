import {createContext, type ReactElement, useContext, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';

import type {TopBar} from '../../definitions/TopBar';
import {useLatestRef} from '../../hooks/useLatestRef';
import {useIsTwoColumn} from '../detailColumn';
import {confirmDiscard} from '../unsavedChanges';
import {StackScreen, type StackScreenProps} from '../views/StackScreen';
import {useHardwareBack} from './useHardwareBack';

/** Shows a top bar in place of the tab's own, or with undefined the tab's own again. */
export const TopBarOverrideContext = createContext<(topBar: TopBar | undefined) => void>(() => {});

function TopBarOverride({topBar, onBackPress}: {topBar?: TopBar; onBackPress: () => void}): null {
    const {t} = useTranslation('navigation');
    const overrideTopBar = useContext(TopBarOverrideContext);
    const onBackPressRef = useLatestRef(onBackPress);

    useLayoutEffect(() => {
        const onPress = (): void => onBackPressRef.current();
        overrideTopBar({title: '', ...topBar, leftButton: {icon: 'chevron-left', label: t('back'), onPress}});
        return () => overrideTopBar(undefined);
    }, [onBackPressRef, overrideTopBar, t, topBar]);
    return null;
}

/** A screen of a tab's second column. In a narrow window it covers the tab's root and uses the native top bar. */
export function NativeDetailScreen(props: StackScreenProps): ReactElement {
    const {entry, commands, isVisible, canClose} = props;
    const isTwoColumn = useIsTwoColumn();
    const requestClose = (): Promise<void> => confirmDiscard([entry.id], commands.close);
    useHardwareBack(isVisible && canClose, requestClose);

    function renderTopBar(topBar: TopBar | undefined): ReactElement | null {
        return isVisible ? <TopBarOverride topBar={topBar} onBackPress={requestClose} /> : null;
    }

    return <StackScreen {...props} hasTabBar renderTopBar={isTwoColumn ? undefined : renderTopBar} />;
}
