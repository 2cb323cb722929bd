import {isAnyOf} from '@reduxjs/toolkit';

import {hasChanged} from '../../store/hasChanged';
import {addEntry, mergeEntries} from '../../store/outboxSlice';
import {selectQueuedEntries, selectUserId} from '../../store/selectors';
import type {StartListening} from '../../store/types';
import {isResumed} from '../deviceEvents';
import {replayOutbox} from './replayOutbox';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

function getRetryDelayMs(attemptCount: number): number {
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

export function addOutboxListeners(startListening: StartListening): void {
    // The browser tab that created an entry may have been closed.
    startListening({
        predicate: isResumed,
        async effect(_action, {dispatch, extra}) {
            const entries = await extra.outboxStorage.readOtherTabsEntries();
            if (entries.length > 0) {
                dispatch(mergeEntries(entries));
            }
        },
    });

    startListening({
        predicate: (action, ...states) =>
            isAnyOf(addEntry, mergeEntries)(action) ||
            isResumed(action, ...states) ||
            hasChanged(selectUserId)(action, ...states),
        async effect(_action, {cancelActiveListeners, delay, dispatch, getState}) {
            // This run replaces one that is waiting for its next retry.
            cancelActiveListeners();
            for (;;) {
                await dispatch(replayOutbox());
                const [failedEntry] = selectQueuedEntries(getState());
                if (!failedEntry) {
                    return;
                }
                await delay(getRetryDelayMs(failedEntry.delivery.attemptCount));
            }
        },
    });
}
