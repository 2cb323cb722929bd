import {endSession} from '../../store/actions';
import {removeEntries} from '../../store/outboxSlice';
import {selectOwnEntries} from '../../store/selectors';
import type {AppThunk} from '../../store/types';
import {api} from '../api/api';
import {UNTRACKED} from '../api/requestOptions';

/** Deletes the account on the server, then everything of it on this device. Rejects with a RequestError. */
export function deleteAccount(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const clientIds = selectOwnEntries(getState()).map(entry => entry.clientId);
        await dispatch(api.endpoints.deleteAccount.initiate(undefined, UNTRACKED)).unwrap();
        dispatch(removeEntries(clientIds));
        dispatch(endSession());
    };
}
