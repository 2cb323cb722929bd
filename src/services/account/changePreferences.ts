import {nanoid} from '@reduxjs/toolkit';

import {addPreferenceChange, type Preferences, removePreferenceChange} from '../../store/preferenceChangesSlice';
import type {AppThunk} from '../../store/types';
import {api} from '../api/api';
import {UNTRACKED} from '../api/requestOptions';

/** Applies `values` at once and saves them after earlier changes. A failure reverts them and rejects with a RequestError. */
export function changePreferences(values: Partial<Preferences>): AppThunk<Promise<void>> {
    return async (dispatch, getState, {preferencesMutex}) => {
        const id = nanoid();

        async function saveValues(): Promise<void> {
            // The response to a running query could arrive later and restore the previous values.
            await dispatch(api.util.getRunningQueryThunk('getCurrentUser', undefined));
            // Signing out discards the change.
            if (getState().preferenceChanges.some(change => change.id === id)) {
                await dispatch(api.endpoints.updateCurrentUser.initiate({userUpdate: values}, UNTRACKED)).unwrap();
            }
        }

        dispatch(addPreferenceChange({id, values}));
        try {
            await preferencesMutex.runExclusive(saveValues);
        } finally {
            dispatch(removePreferenceChange(id));
        }
    };
}
