import notifee, {AlarmType, AndroidNotificationSetting, TriggerType} from '@notifee/react-native';
import type {LocalNotification, Notifications, StatusNotification} from '../../Notifications';
import {setEventHandler} from './events';
import {buildCategory, buildChannel, buildNotification, buildStatus} from './payloads';
import {getPermission, openSettings, requestPermission} from './permission';

/** Notifee throws for a trigger that is not in the future, and iOS truncates triggers to whole seconds. */
const MINIMUM_TRIGGER_DELAY_MS = 1000;

/** Android silently skips an exact alarm that lacks its permission. */
async function getAlarmType(): Promise<AlarmType> {
    const {android} = await notifee.getNotificationSettings();
    return android.alarm === AndroidNotificationSetting.DISABLED
        ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function displayNotification(notification: LocalNotification): Promise<void> {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(buildNotification(notification));
}

async function scheduleNotification(notification: LocalNotification, timestamp: number): Promise<void> {
    const alarmType = await getAlarmType();
    if (timestamp - Date.now() < MINIMUM_TRIGGER_DELAY_MS) {
        await displayNotification(notification);
        return;
    }
    await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: {type: alarmType},
    });
}

async function displayStatus(status: StatusNotification): Promise<void> {
    await notifee.displayNotification(buildStatus(status));
}

async function getDisplayedIds(): Promise<string[]> {
    const displayedNotifications = await notifee.getDisplayedNotifications();
    return displayedNotifications.flatMap(({id}) => id ?? []);
}

export const notifications: Notifications = {
    getPermission,
    requestPermission,
    openSettings,
    setChannels: channels => notifee.createChannels(channels.map(buildChannel)),
    setCategories: categories => notifee.setNotificationCategories(categories.map(buildCategory)),
    displayNotification,
    scheduleNotification,
    displayStatus,
    cancelNotification: id => notifee.cancelNotification(id),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    getDisplayedIds,
    setEventHandler,
};
