import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {api} from '../services/api/api';
import {endSession, setClockOffset} from './actions';

/** The Date header has a resolution of one second and includes the network's latency. */
const CLOCK_TOLERANCE_MS = 3000;

export interface SettingsState {
    selectedGroupId: string | null;
    /** The token of an invite link that was opened and not yet answered. */
    pendingInviteToken: string | null;
    /** Server time minus device time. */
    clockOffsetMs: number;
}

const initialState: SettingsState = {selectedGroupId: null, pendingInviteToken: null, clockOffsetMs: 0};

export const settingsSlice = createSlice({
    name: 'settings',
    initialState,
    reducers: {
        selectGroup(state, {payload}: PayloadAction<string>) {
            state.selectedGroupId = payload;
        },
        setPendingInvite(state, {payload}: PayloadAction<string | null>) {
            state.pendingInviteToken = payload;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(setClockOffset, (state, {payload}) => {
                if (Math.abs(payload - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
                    state.clockOffsetMs = payload;
                }
            })
            .addCase(endSession, state => {
                state.selectedGroupId = null;
            })
            .addMatcher(api.endpoints.joinGroup.matchFulfilled, state => {
                state.pendingInviteToken = null;
            }),
});

export const {selectGroup, setPendingInvite} = settingsSlice.actions;
