import {useEffect} from 'react';
import {Navigation} from 'react-native-navigation';

import type {TabName} from '../../definitions/Route';
import type {LinkTarget} from '../links';
import {ObservableValue} from '../ObservableValue';
import type {StackCommands} from '../StackCommands';
import type {StackEntry} from '../stackEntries';
import {switchToTab, WITHOUT_POP_ANIMATION} from './nativeCommands';

/** Holds a link's target until its tab is mounted: the store can be ready long before Android has an activity. */
export const pendingLinkTarget = new ObservableValue<LinkTarget | undefined>(undefined);

export function useLinkTarget(
    componentId: string,
    tabName: TabName,
    commands: StackCommands,
    details: ObservableValue<StackEntry[]>,
): void {
    useEffect(() => {
        async function showPendingTarget(): Promise<void> {
            const target = pendingLinkTarget.getValue();
            if (target?.tabName !== tabName) {
                return;
            }
            pendingLinkTarget.setValue(undefined);
            details.setValue([]);
            await Navigation.dismissAllModals();
            await Navigation.popToRoot(componentId, WITHOUT_POP_ANIMATION);
            switchToTab(tabName);
            if (target.detailRoute) {
                commands.openDetail(target.detailRoute);
            }
        }

        showPendingTarget();
        return pendingLinkTarget.subscribe(showPendingTarget);
    }, [commands, componentId, details, tabName]);
}
