import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {api} from '../services/api/api';
import {endSession, setClockOffset} from './actions';

/** The Date header has a resolution of one second and includes the network's latency. */
const CLOCK_TOLERANCE_MS = 3000;
const MAX_READ_MESSAGE_IDS = 200;

export interface SettingsState {
    selectedGroupId: string | null;
    /** The token of an invite link that was opened and not yet answered. */
    pendingInviteToken: string | null;
    /** Server time minus device time. */
    clockOffsetMs: number;
    /** The messages that were the last of their order's thread while it was on screen, oldest first. */
    readMessageIds: string[];
}

const initialState: SettingsState = {
    selectedGroupId: null,
    pendingInviteToken: null,
    clockOffsetMs: 0,
    readMessageIds: [],
};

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
        markMessageRead(state, {payload}: PayloadAction<string>) {
            state.readMessageIds = [...state.readMessageIds, payload].slice(-MAX_READ_MESSAGE_IDS);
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
                state.readMessageIds = [];
            })
            // Without a stored selection, an approval into a group that sorts first would switch to that group.
            .addMatcher(api.endpoints.listGroups.matchFulfilled, (state, {payload: groups}) => {
                if (!groups.some(group => group.id === state.selectedGroupId)) {
                    state.selectedGroupId = groups.find(group => group.status === 'active')?.id ?? null;
                }
            }),
});

export const {markMessageRead, selectGroup, setPendingInvite} = settingsSlice.actions;
