import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {Platform} from 'react-native';
import type {PushTokenSource} from '../PlatformAdapters';
import {getPermission} from './notifications/permission';

/** Without a connection to APNs, iOS reports neither a token nor an error. */
const REGISTRATION_TIMEOUT_MS = 10_000;

/** The library tracks one listener per event, so concurrent callers share one registration. */
let pendingRegistration: Promise<string | null> | null = null;

function registerWithApns(): Promise<string | null> {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<string | null>(resolve => {
        timer = setTimeout(() => resolve(null), REGISTRATION_TIMEOUT_MS);
        PushNotificationIOS.addEventListener('register', resolve);
        PushNotificationIOS.addEventListener('registrationError', () => resolve(null));
        // The library's only call that registers with APNs. It shows no prompt once permission is granted.
        PushNotificationIOS.requestPermissions().catch(() => resolve(null));
    }).finally(() => {
        clearTimeout(timer);
        PushNotificationIOS.removeEventListener('register');
        PushNotificationIOS.removeEventListener('registrationError');
        pendingRegistration = null;
    });
}

async function getToken(): Promise<string | null> {
    if (Platform.OS !== 'ios' || (await getPermission()) !== 'granted') {
        return null;
    }
    pendingRegistration ??= registerWithApns();
    return pendingRegistration;
}

function revokeToken(): void {
    if (Platform.OS === 'ios') {
        // Despite its name, this only calls `unregisterForRemoteNotifications`. The permission stays.
        PushNotificationIOS.abandonPermissions();
    }
}

export const pushTokenSource: PushTokenSource = {getToken, revokeToken};
