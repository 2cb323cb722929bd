import {Dimensions, useWindowDimensions} from 'react-native';

import type {Route} from '../definitions/Route';
import {sizes} from '../styles/metrics';
import type {StackCommands} from './StackCommands';
import {createEntry, getEntriesBelow, getEntryIds, type StackEntry, type UpdateEntries} from './stackEntries';
import {confirmDiscard} from './unsavedChanges';

export function isTwoColumnWidth(windowWidth = Dimensions.get('window').width): boolean {
    return windowWidth >= sizes.tabletBreakpoint;
}

export function useIsTwoColumn(): boolean {
    return isTwoColumnWidth(useWindowDimensions().width);
}

/** Makes `route` the column's only screen. If it is at the bottom already, it keeps its state. */
export function fillDetailColumn(entries: StackEntry[], updateEntries: UpdateEntries, route: Route): void {
    const [firstEntry] = entries;
    const isAlreadyOpen = firstEntry && JSON.stringify(firstEntry.route) === JSON.stringify(route);
    const entry = isAlreadyOpen ? firstEntry : createEntry(route, 'detail');
    confirmDiscard(getEntryIds(entries.filter(other => other !== entry)), () => updateEntries(() => [entry]));
}

export function createDetailCommands(
    tabCommands: StackCommands,
    updateEntries: UpdateEntries,
    {id, presentation}: StackEntry,
): StackCommands {
    function push(route: Route): void {
        updateEntries(entries => [...entries, createEntry(route, 'push')]);
    }

    return {
        ...tabCommands,
        push,
        openDetail: push,
        replace: route => updateEntries(entries => [...getEntriesBelow(entries, id), createEntry(route, presentation)]),
        close: () => updateEntries(entries => getEntriesBelow(entries, id)),
    };
}
