import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {NotificationFeed} from '../definitions/api';
import type {LocalNotification, NotificationPermission, StatusNotification} from '../platform/Notifications';
import {endSession} from './actions';

/** Several times the length of a feed. */
const MAX_SHOWN_ID_COUNT = 300;

export interface PlannedNotification {
    notification: LocalNotification;
    /** When it is displayed, on the device's clock. */
    timestamp: number;
}

/** Everything that the device should display, now or later. */
export interface NotificationPlan {
    notifications: PlannedNotification[];
    status: StatusNotification | null;
}

export interface NotificationsState {
    /** Null until it has been read. */
    permission: NotificationPermission | null;
    isPromptDismissed: boolean;
    /** The token that the server has for this device. */
    deviceToken: string | null;
    feed: NotificationFeed | null;
    /** The plan that was last handed to the system. */
    appliedPlan: NotificationPlan;
    /** Oldest first. The system forgets a notification that the user has dismissed. */
    shownIds: string[];
    /** The clientId of the last outbox entry that an action button created. */
    actionClientId: string | null;
}

const initialState: NotificationsState = {
    permission: null,
    isPromptDismissed: false,
    deviceToken: null,
    feed: null,
    appliedPlan: {notifications: [], status: null},
    shownIds: [],
    actionClientId: null,
};

export const notificationsSlice = createSlice({
    name: 'notifications',
    initialState,
    reducers: {
        setPermission(state, {payload}: PayloadAction<NotificationPermission>) {
            state.permission = payload;
            if (payload !== 'granted') {
                state.feed = null;
            }
        },
        dismissPermissionPrompt(state) {
            state.isPromptDismissed = true;
        },
        setDeviceToken(state, {payload}: PayloadAction<string | null>) {
            state.deviceToken = payload;
        },
        setFeed(state, {payload}: PayloadAction<NotificationFeed>) {
            state.feed = copyWithStructuralSharing(original(state)?.feed, payload);
        },
        setAppliedPlan(state, {payload}: PayloadAction<NotificationPlan>) {
            state.appliedPlan = copyWithStructuralSharing(original(state)?.appliedPlan, payload);
        },
        addShownIds(state, {payload}: PayloadAction<string[]>) {
            const newIds = payload.filter(id => !state.shownIds.includes(id));
            if (newIds.length > 0) {
                state.shownIds = [...state.shownIds, ...newIds].slice(-MAX_SHOWN_ID_COUNT);
            }
        },
        setActionClientId(state, {payload}: PayloadAction<string | null>) {
            state.actionClientId = payload;
        },
    },
    extraReducers: builder => builder.addCase(endSession, () => initialState),
});

export const {
    addShownIds,
    dismissPermissionPrompt,
    setActionClientId,
    setAppliedPlan,
    setDeviceToken,
    setFeed,
    setPermission,
} = notificationsSlice.actions;
