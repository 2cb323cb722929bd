import notifee, {AuthorizationStatus} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {notifications} from '../../../../src/platform/native/notifications';
import {setPlatform} from '../setPlatform';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

async function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
    const settings = await notifee.getNotificationSettings();
    jest.mocked(notifee.getNotificationSettings).mockResolvedValue({...settings, authorizationStatus});
}

beforeEach(() => AsyncStorage.clear());

test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps the iOS status %d to %s', async (status, expected) => {
    await setAuthorizationStatus(status);
    expect(await notifications.getPermission()).toBe(expected);
});

test('is undetermined on Android 13 until the prompt was shown', async () => {
    setPlatform('android', 33);
    await setAuthorizationStatus(AuthorizationStatus.DENIED);
    expect(await notifications.getPermission()).toBe('undetermined');
    expect(await notifications.requestPermission()).toBe('denied');
});

test('is denied without a prompt before Android 13', async () => {
    setPlatform('android', 32);
    await setAuthorizationStatus(AuthorizationStatus.DENIED);
    expect(await notifications.getPermission()).toBe('denied');
});

test('opens the app settings on iOS', async () => {
    await notifications.openSettings?.();
    expect(Linking.openSettings).toHaveBeenCalled();
});

test('opens the notification settings on Android', async () => {
    setPlatform('android');
    await notifications.openSettings?.();
    expect(notifee.openNotificationSettings).toHaveBeenCalled();
});
