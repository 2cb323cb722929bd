import type {Route, TabName} from '../../src/definitions/Route';
import {formatPath} from '../../src/navigation/links';
import {ObservableValue} from '../../src/navigation/ObservableValue';
import type {RootName} from '../../src/navigation/roots';
import type {StackEntry} from '../../src/navigation/stackEntries';

/** Every open screen, as JSON, so that a history entry can store it. */
export interface NavigationState {
    rootName: RootName;
    tabName: TabName;
    detailsByTab: Record<TabName, StackEntry[]>;
    /** The pushed screens, modals and sheets above the root, from bottom to top. */
    layers: StackEntry[];
}

export function createInitialState(rootName: RootName): NavigationState {
    return {
        rootName,
        tabName: 'Today',
        detailsByTab: {Today: [], Restaurants: [], Ledger: [], Profile: []},
        layers: [],
    };
}

export const navigationState = new ObservableValue(createInitialState('loading'));

export function getAllEntries({detailsByTab, layers}: NavigationState): StackEntry[] {
    return [...Object.values(detailsByTab).flat(), ...layers];
}

function getActiveEntries({detailsByTab, tabName, layers}: NavigationState): StackEntry[] {
    return [...detailsByTab[tabName], ...layers];
}

export function getTopScreenId(state: NavigationState): string {
    return getActiveEntries(state).at(-1)?.id ?? state.tabName;
}

/** The URL of the topmost screen that has a link. */
export function getUrl(state: NavigationState): string {
    const routes: Route[] = [{name: state.tabName}, ...getActiveEntries(state).map(entry => entry.route)];
    const path = state.rootName === 'main' ? routes.map(formatPath).findLast(Boolean) : undefined;
    return `/app${path ?? '/'}`;
}
