import notifee, {AuthorizationStatus} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import type {NotificationPermission} from '../../Notifications';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const ANDROID_13_API_LEVEL = 33;

/** Android 13 and later report "denied" before the first prompt too. */
async function isAndroidPromptPending(): Promise<boolean> {
    const hasPrompt = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
    return hasPrompt && (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null;
}

export async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
        case AuthorizationStatus.NOT_DETERMINED:
            return 'undetermined';
        case AuthorizationStatus.DENIED:
            return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
        default:
            return 'granted';
    }
}

export async function requestPermission(): Promise<NotificationPermission> {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermission();
}

export function openSettings(): Promise<void> {
    // `openNotificationSettings` has no effect on iOS.
    return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}
