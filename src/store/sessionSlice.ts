import {createSlice, isAnyOf, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {User} from '../definitions/api';
import {api} from '../services/api/api';
import {endSession, setUser} from './actions';

export interface SessionState {
    user: User | null;
    /** Whether this device has biometrics. `biometricEnabled` locks only the devices that do. */
    hasBiometrics: boolean;
}

const initialState: SessionState = {user: null, hasBiometrics: false};

const {getCurrentUser, updateCurrentUser, changeEmail} = api.endpoints;
const isUserResponse = isAnyOf(
    getCurrentUser.matchFulfilled,
    updateCurrentUser.matchFulfilled,
    changeEmail.matchFulfilled,
);

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        setHasBiometrics(state, {payload}: PayloadAction<boolean>) {
            state.hasBiometrics = payload;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(setUser, (state, {payload}) => {
                state.user = copyWithStructuralSharing(original(state)?.user, payload);
            })
            .addCase(endSession, () => initialState)
            .addMatcher(isUserResponse, (state, {payload}) => {
                if (state.user?.id === payload.id) {
                    state.user = payload;
                }
            }),
});

export const {setHasBiometrics} = sessionSlice.actions;
