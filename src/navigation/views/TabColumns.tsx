import {type ComponentType, type ReactElement, useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';

import type {Route, TabName} from '../../definitions/Route';
import type {TopBar} from '../../definitions/TopBar';
import {makeStyles} from '../../styles/makeStyles';
import {createDetailCommands, useIsTwoColumn} from '../detailColumn';
import type {StackCommands} from '../StackCommands';
import {createEntry, type StackEntry, type UpdateEntries} from '../stackEntries';
import {useHasBeenTrue} from '../../hooks/useHasBeenTrue';
import {SecondColumnContext} from '../../hooks/useSecondColumn';
import {EmptyDetail} from './EmptyDetail';
import {ScreenHost} from './ScreenHost';
import type {StackScreenProps} from './StackScreen';

interface TabColumnsProps {
    tabName: TabName;
    commands: StackCommands;
    isVisible: boolean;
    details: StackEntry[];
    updateDetails: UpdateEntries;
    setTopBar: (topBar: TopBar) => void;
    DetailScreen: ComponentType<StackScreenProps>;
}

/** Returns whether any registration is active, and a function that adds one and returns its cleanup. */
function useRegistration(): [boolean, () => () => void] {
    const [registrationCount, setRegistrationCount] = useState(0);
    const addRegistration = useCallback(() => {
        setRegistrationCount(count => count + 1);
        return () => setRegistrationCount(count => count - 1);
    }, []);
    return [registrationCount > 0, addRegistration];
}

/**
 * A tab's root screen beside its details. In a narrow window the details cover the root screen; the element tree stays
 * the same, so that rotation and resizing keep each screen's state.
 */
function Columns({tabName, details, updateDetails, DetailScreen, ...hostProps}: TabColumnsProps): ReactElement {
    const styles = useStyles();
    const isTwoColumn = useIsTwoColumn();
    const [defaultRoute, setDefaultRoute] = useState<Route>();
    const defaultEntry = useMemo(() => defaultRoute && createEntry(defaultRoute, 'detail'), [defaultRoute]);
    const hasBeenTwoColumn = useHasBeenTrue(isTwoColumn);
    const entries = defaultEntry && hasBeenTwoColumn ? [defaultEntry, ...details] : details;

    const rootRoute = useMemo(() => ({name: tabName}), [tabName]);
    const route = isTwoColumn ? entries.filter(entry => entry.presentation === 'detail').at(-1)?.route : undefined;
    const [hasPrimaryButton, registerPrimaryButton] = useRegistration();
    const detailColumn = useMemo(() => ({route, hasPrimaryButton, setDefaultRoute}), [route, hasPrimaryButton]);
    const secondColumn = useMemo(() => ({tabName, registerPrimaryButton}), [tabName, registerPrimaryButton]);
    const hasDetails = details.length > 0;

    return (
        <View style={[styles.columns, isTwoColumn && styles.topDivider]}>
            <View style={isTwoColumn ? styles.primaryColumn : [styles.fill, hasDetails && styles.hidden]}>
                <ScreenHost
                    {...hostProps}
                    screenId={tabName}
                    route={rootRoute}
                    isVisible={hostProps.isVisible && (isTwoColumn || !hasDetails)}
                    hasTabBar
                    detailColumn={detailColumn}
                />
            </View>
            {isTwoColumn && entries.length === 0 && <EmptyDetail tabName={tabName} />}
            {entries.map(entry => {
                const isDisplayed = entry === entries.at(-1) && (isTwoColumn || hasDetails);
                return (
                    <View key={entry.id} style={[styles.fill, !isDisplayed && styles.hidden]}>
                        <SecondColumnContext value={isTwoColumn && isDisplayed ? secondColumn : undefined}>
                            <DetailScreen
                                entry={entry}
                                commands={createDetailCommands(hostProps.commands, updateDetails, entry)}
                                isVisible={hostProps.isVisible && isDisplayed}
                                canClose={entry.presentation === 'push' || !isTwoColumn}
                            />
                        </SecondColumnContext>
                    </View>
                );
            })}
        </View>
    );
}

/** Mounts a tab's screens when it is first selected, so that the other tabs fetch nothing at start-up. */
export function TabColumns(props: TabColumnsProps): ReactElement | null {
    return useHasBeenTrue(props.isVisible) ? <Columns {...props} /> : null;
}

const useStyles = makeStyles(({borderWidths, colors, sizes}) => ({
    columns: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
    topDivider: {borderTopWidth: borderWidths.divider, borderColor: colors.border},
    primaryColumn: {
        width: sizes.tabletPrimaryColumn,
        borderRightWidth: borderWidths.divider,
        borderColor: colors.border,
    },
    fill: {flex: 1},
    hidden: {display: 'none'},
}));
