import {hasChanged} from '../../store/hasChanged';
import {addEntry} from '../../store/outboxSlice';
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
    startListening({
        predicate: (action, ...states) =>
            addEntry.match(action) || isResumed(action, ...states) || hasChanged(selectUserId)(action, ...states),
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
