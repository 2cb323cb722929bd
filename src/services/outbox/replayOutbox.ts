import type {EntryWithStatus, OutboxEntry} from '../../entities/OutboxEntry';
import {isRejection, isRequestError} from '../../entities/RequestError';
import {setEntryDelivery} from '../../store/outboxSlice';
import {selectQueuedEntries} from '../../store/selectors';
import type {AppDispatch, AppThunk} from '../../store/types';
import {api} from '../api/api';
import {UNTRACKED} from '../api/requestOptions';

async function sendEntry(
    dispatch: AppDispatch,
    {clientId, op, delivery}: EntryWithStatus<'queued'>,
): Promise<OutboxEntry['delivery']> {
    const request = api.endpoints.submitOperation.initiate({outboxRequest: {clientId, op}}, UNTRACKED);
    const {data, error} = await dispatch(request);
    if (data) {
        return {status: 'accepted', revision: data.revision};
    }
    if (isRequestError(error) && isRejection(error)) {
        return {status: 'rejected', errorCode: error.code};
    }
    return {status: 'queued', attemptCount: delivery.attemptCount + 1};
}

/** Sends the queued entries in order. At the first one that has to be retried, it stops and resolves to false. */
export function replayOutbox(): AppThunk<Promise<boolean>> {
    return (dispatch, getState, {outboxMutex}) =>
        outboxMutex.runExclusive(async () => {
            let [entry] = selectQueuedEntries(getState());
            while (entry) {
                const delivery = await sendEntry(dispatch, entry);
                dispatch(setEntryDelivery({clientId: entry.clientId, delivery}));
                if (delivery.status === 'queued') {
                    return false;
                }
                dispatch(api.util.invalidateTags(['today']));
                [entry] = selectQueuedEntries(getState());
            }
            return true;
        });
}
