import {activeDialog, closeDialog} from '../../src/navigation/overlays';
import {screenRegistry} from '../../src/navigation/registry';
import {type RootName, TAB_NAMES} from '../../src/navigation/roots';
import {getEntryIds} from '../../src/navigation/stackEntries';
import {confirmDiscard, hasUnsavedChanges} from '../../src/navigation/unsavedChanges';
import {
    createInitialState,
    getAllEntries,
    getTopScreenId,
    getUrl,
    type NavigationState,
    navigationState,
} from './navigationState';

interface HistoryEntry {
    state: NavigationState;
    /** The id of the top screen of each history entry of this root, up to and including this entry. */
    screenIds: string[];
}

/** True between a `history.go` call of this module and its `popstate` event. */
let isTraversing = false;

/** The current history entry, unless it belongs to another root or names a screen that an update has removed. */
function readHistoryEntry(rootName: RootName): HistoryEntry | undefined {
    const entry: HistoryEntry | null = window.history.state;
    const isUsable =
        entry !== null &&
        entry.state.rootName === rootName &&
        getAllEntries(entry.state).every(({route}) => route.name in screenRegistry);
    return isUsable ? entry : undefined;
}

/** Adds a history entry for a new top screen, and steps back over the entries of screens that have closed. */
function synchronizeHistory(): void {
    const state = navigationState.getValue();
    if (isTraversing || state.rootName === 'loading') {
        return;
    }
    const topScreenId = getTopScreenId(state);
    const openIds = [...TAB_NAMES, ...getEntryIds(getAllEntries(state))];
    const currentIds = readHistoryEntry(state.rootName)?.screenIds ?? [topScreenId];
    const retainedIds = currentIds.slice(0, currentIds.findLastIndex(id => openIds.includes(id)) + 1);
    const screenIds = retainedIds.at(-1) === topScreenId ? retainedIds : [...retainedIds, topScreenId];
    const entry: HistoryEntry = {state, screenIds};

    const offset = screenIds.length - currentIds.length;
    if (offset < 0) {
        isTraversing = true;
        window.history.go(offset);
    } else if (offset === 0) {
        window.history.replaceState(entry, '', getUrl(state));
    } else {
        window.history.pushState(entry, '', getUrl(state));
    }
}

function restoreHistoryEntry(): void {
    const currentState = navigationState.getValue();
    const entry = readHistoryEntry(currentState.rootName);
    if (entry) {
        const remainingIds = getEntryIds(getAllEntries(entry.state));
        const closingIds = getEntryIds(getAllEntries(currentState)).filter(id => !remainingIds.includes(id));
        confirmDiscard(closingIds, () => navigationState.setValue(entry.state));
    }
}

function handlePopState(): void {
    if (isTraversing) {
        isTraversing = false;
    } else if (activeDialog.getValue()) {
        closeDialog(false);
    } else {
        restoreHistoryEntry();
    }
    // If the screens did not follow Back, this restores their history entry.
    synchronizeHistory();
}

/** Shows the first screen of `rootName`, or after a reload the screens that were open. */
export function showRoot(rootName: RootName): void {
    closeDialog(false);
    navigationState.setValue(readHistoryEntry(rootName)?.state ?? createInitialState(rootName));
}

export function startHistory(): void {
    // A microtask merges consecutive commands, such as close and push, into one history change.
    navigationState.subscribe(() => queueMicrotask(synchronizeHistory));
    window.addEventListener('popstate', handlePopState);
    window.addEventListener('beforeunload', event => {
        if (hasUnsavedChanges('all')) {
            event.preventDefault();
        }
    });
}
