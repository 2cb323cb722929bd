import type {NotificationContent} from '../../definitions/api';
import type {StatusNotification} from '../../platform/Notifications';
import type {NotificationPlan, PlannedNotification} from '../../store/notificationsSlice';
import type {RootState} from '../../store/types';
import {listCategories, STATUS_CHANNEL_ID} from './categories';
import {getDeviceTimestamp} from './getDeviceTimestamp';
import {planUnsentWarnings} from './unsentWarnings';

const STATUS_ID = 'status';

function planFeedNotifications(state: RootState, warnings: PlannedNotification[]): PlannedNotification[] {
    const categories = listCategories();
    // The server does not know of an answer that is still in the outbox, and would say that it is missing.
    const isReplacedByWarning = ({kind, dueAt, data}: NotificationContent): boolean =>
        kind === 'deadline_reminder' &&
        warnings.some(
            ({notification, timestamp}) =>
                notification.data?.groupId === data.groupId && timestamp === getDeviceTimestamp(state, dueAt),
        );
    return (state.notifications.feed?.notifications ?? [])
        .filter(content => !isReplacedByWarning(content))
        .map(({id, kind, category: categoryId, title, body, dueAt, data}) => {
            const category = categories.find(candidate => candidate.id === categoryId);
            const notification = {id, title, body, channelId: kind, category, data};
            return {notification, timestamp: getDeviceTimestamp(state, dueAt)};
        });
}

function planStatus(state: RootState): StatusNotification | null {
    const status = state.notifications.feed?.status;
    if (!status || getDeviceTimestamp(state, status.expiresAt) <= Date.now()) {
        return null;
    }
    return {
        id: STATUS_ID,
        title: status.title,
        body: status.body,
        channelId: STATUS_CHANNEL_ID,
        data: {link: status.link},
        countdownTimestamp: status.deadline ? getDeviceTimestamp(state, status.deadline) : undefined,
        expiryTimestamp: getDeviceTimestamp(state, status.expiresAt),
    };
}

/** Derives what the device should display from the server's feed and the outbox. */
export function buildPlan(state: RootState): NotificationPlan {
    const warnings = state.notifications.permission === 'granted' ? planUnsentWarnings(state) : [];
    return {notifications: [...planFeedNotifications(state, warnings), ...warnings], status: planStatus(state)};
}
