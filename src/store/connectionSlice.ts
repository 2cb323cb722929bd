import {createSlice} from '@reduxjs/toolkit';

import {endSession, setAccessToken, setOnline} from './actions';

export interface ConnectionState {
    accessToken: string | null;
    /** False while the device has no network, and after a request that got no response. */
    isOnline: boolean;
    /** True at start-up, until it is known whether the browser's cookie holds a session. */
    isRestoringSession: boolean;
}

const initialState: ConnectionState = {accessToken: null, isOnline: true, isRestoringSession: true};

export const connectionSlice = createSlice({
    name: 'connection',
    initialState,
    reducers: {
        finishSessionRestore(state) {
            state.isRestoringSession = false;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(setAccessToken, (state, {payload}) => {
                state.accessToken = payload;
            })
            .addCase(endSession, state => {
                state.accessToken = null;
            })
            .addCase(setOnline, (state, {payload}) => {
                state.isOnline = payload;
            }),
});

export const {finishSessionRestore} = connectionSlice.actions;
