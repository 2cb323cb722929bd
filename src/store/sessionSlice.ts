import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {User} from '../definitions/api';
import {api} from '../services/api/api';
import {endSession, setUser} from './actions';

export interface SessionState {
    user: User | null;
}

const initialState: SessionState = {user: null};

const {getCurrentUser, updateCurrentUser, changeEmail} = api.endpoints;
const isUserResponse = isAnyOf(
    getCurrentUser.matchFulfilled,
    updateCurrentUser.matchFulfilled,
    changeEmail.matchFulfilled,
);

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {},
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
