import {
    AndroidImportance,
    AndroidStyle,
    AndroidVisibility,
    type AndroidAction,
    type AndroidChannel,
    type IOSNotificationCategory,
    type Notification,
    type NotificationAndroid,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
    LocalNotification,
    NotificationAction,
    NotificationCategory,
    NotificationChannel,
    StatusNotification,
} from '../../Notifications';

/** The id that Notifee reserves for a press on the body. */
export const BODY_PRESS_ACTION_ID = 'default';
const ANDROID_12_API_LEVEL = 31;

/** Notifee renders titles and bodies as HTML on Android. */
function escapeText(text: string): string {
    if (Platform.OS !== 'android') {
        return text;
    }
    return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

/**
 * Android demands an unlock only to launch an activity. Before Android 12, Notifee delivers the event ahead of that
 * launch, so actions that require an unlock are omitted there.
 */
function buildAndroidActions(actions: NotificationAction[]): AndroidAction[] {
    const canRequireUnlock = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
    return actions
        .filter(action => canRequireUnlock || !action.requiresUnlock)
        .map(({id, title, opensApp, requiresUnlock}) => ({
            title: escapeText(title),
            pressAction: opensApp || requiresUnlock ? {id, launchActivity: 'default'} : {id},
        }));
}

function buildCountdown(timestamp: number | undefined): NotificationAndroid {
    return timestamp === undefined ? {} : {timestamp, showChronometer: true, chronometerDirection: 'down'};
}

export function buildChannel({id, name, visibility, isSilent}: NotificationChannel): AndroidChannel {
    return {
        id,
        name,
        visibility: visibility === 'public' ? AndroidVisibility.PUBLIC : AndroidVisibility.PRIVATE,
        // The lock screen hides a channel whose importance is below DEFAULT.
        ...(isSilent
            ? {importance: AndroidImportance.DEFAULT, vibration: false, badge: false}
            : {importance: AndroidImportance.HIGH, sound: 'default'}),
    };
}

export function buildCategory({id, actions}: NotificationCategory): IOSNotificationCategory {
    return {
        id,
        actions: actions.map(action => ({
            id: action.id,
            title: action.title,
            foreground: action.opensApp ?? false,
            authenticationRequired: action.requiresUnlock ?? false,
        })),
    };
}

export function buildNotification({id, title, body, channelId, category, data = {}}: LocalNotification): Notification {
    return {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: {
            channelId,
            smallIcon: 'ic_notification',
            pressAction: {id: BODY_PRESS_ACTION_ID},
            actions: buildAndroidActions(category?.actions ?? []),
            // Notifee rejects an empty `text`.
            ...(body !== '' && {style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)}}),
        },
        ios: {sound: 'default', ...(category && {categoryId: category.id})},
    };
}

export function buildStatus(status: StatusNotification): Notification {
    const notification = buildNotification(status);
    return {
        ...notification,
        android: {
            ...notification.android,
            ...buildCountdown(status.countdownTimestamp),
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            visibility: AndroidVisibility.PUBLIC,
            // A positive duration in milliseconds, not a timestamp.
            timeoutAfter: Math.max(1, status.expiryTimestamp - Date.now()),
        },
        ios: {
            ...(status.category && {categoryId: status.category.id}),
            interruptionLevel: 'passive',
            foregroundPresentationOptions: {banner: false, sound: false, badge: false, list: true},
        },
    };
}
