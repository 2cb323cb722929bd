import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {User} from '../definitions/api';
import {endSession} from './actions';

/** The fields of the account that a control changes without a Save button. */
export type Preferences = Pick<
    User,
    | 'locale'
    | 'theme'
    | 'biometricEnabled'
    | 'analyticsEnabled'
    | 'crashReportsEnabled'
    | 'quietWeekdays'
    | 'pushKinds'
    | 'emailKinds'
>;

export interface PreferenceChange {
    id: string;
    values: Partial<Preferences>;
}

const initialState: PreferenceChange[] = [];

/** The changes that the server has not answered yet, oldest first. `selectUser` applies them. */
export const preferenceChangesSlice = createSlice({
    name: 'preferenceChanges',
    initialState,
    reducers: {
        addPreferenceChange: (state, {payload}: PayloadAction<PreferenceChange>) => [...state, payload],
        removePreferenceChange: (state, {payload}: PayloadAction<string>) => state.filter(({id}) => id !== payload),
    },
    extraReducers: builder => builder.addCase(endSession, () => initialState),
});

export const {addPreferenceChange, removePreferenceChange} = preferenceChangesSlice.actions;
