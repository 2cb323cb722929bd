import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AndroidVisibility,
    TriggerType,
} from '@notifee/react-native';
import {notifications} from '../../../../src/platform/native/notifications';
import {setPlatform} from '../setPlatform';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

jest.useFakeTimers();

const category = {
    id: 'payment',
    actions: [
        {id: 'opt_out', title: 'Not joining'},
        {id: 'pay', title: 'Pay', opensApp: true},
        {id: 'confirm', title: 'Received', requiresUnlock: true},
    ],
};
const notification = {id: 'lunch-1', title: 'Lunch', body: 'Closes soon', channelId: 'lunch', category};

const getDisplayedPayload = () => jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
const getPressActions = () => getDisplayedPayload()?.android?.actions?.map(action => action.pressAction);

beforeEach(() => jest.clearAllMocks());

test('creates an alerting private channel and a silent public one', async () => {
    await notifications.setChannels([
        {id: 'payments', name: 'Payments', visibility: 'private'},
        {id: 'status', name: 'Status', visibility: 'public', isSilent: true},
    ]);
    expect(jest.mocked(notifee.createChannels).mock.lastCall?.[0]).toMatchObject([
        {id: 'payments', visibility: AndroidVisibility.PRIVATE, importance: AndroidImportance.HIGH, sound: 'default'},
        {id: 'status', visibility: AndroidVisibility.PUBLIC, importance: AndroidImportance.DEFAULT, vibration: false},
    ]);
});

test('registers the iOS actions with their unlock and foreground options', async () => {
    await notifications.setCategories([category]);
    expect(jest.mocked(notifee.setNotificationCategories).mock.lastCall?.[0][0]?.actions).toMatchObject([
        {id: 'opt_out', foreground: false, authenticationRequired: false},
        {id: 'pay', foreground: true},
        {id: 'confirm', foreground: false, authenticationRequired: true},
    ]);
});

test('displays a notification on its channel and category, with a pressable body', async () => {
    await notifications.displayNotification(notification);
    expect(getDisplayedPayload()).toMatchObject({
        id: 'lunch-1',
        android: {channelId: 'lunch', pressAction: {id: 'default'}},
        ios: {categoryId: 'payment'},
    });
});

test.each([
    ['android', 'Fish &amp; &lt;b&gt;Chips<br>12:30'],
    ['ios', 'Fish & <b>Chips\n12:30'],
] as const)('shows markup in a body as text on %s', async (operatingSystem, expectedBody) => {
    setPlatform(operatingSystem);
    await notifications.displayNotification({...notification, body: 'Fish & <b>Chips\n12:30'});
    expect(getDisplayedPayload()?.body).toBe(expectedBody);
});

test('launches the Android activity for actions that open the app or require an unlock', async () => {
    setPlatform('android', 31);
    await notifications.displayNotification(notification);
    expect(getPressActions()).toEqual([
        {id: 'opt_out'},
        {id: 'pay', launchActivity: 'default'},
        {id: 'confirm', launchActivity: 'default'},
    ]);
});

test('omits actions that require an unlock before Android 12', async () => {
    setPlatform('android', 30);
    await notifications.displayNotification(notification);
    expect(getPressActions()?.map(({id}) => id)).toEqual(['opt_out', 'pay']);
});

test.each([
    ['an exact', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['an inexact', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('schedules %s alarm when the alarm setting is %d', async (_description, alarm, type) => {
    const settings = await notifee.getNotificationSettings();
    jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({...settings, android: {alarm}});
    const timestamp = Date.now() + 60_000;
    await notifications.scheduleNotification(notification, timestamp);
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.objectContaining({id: 'lunch-1'}), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: {type},
    });
});

test('displays at once a notification scheduled for the past', async () => {
    await notifications.scheduleNotification(notification, Date.now() - 1);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
    expect(getDisplayedPayload()?.id).toBe('lunch-1');
});

test('cancels the scheduled notification that a displayed one replaces', async () => {
    await notifications.displayNotification(notification);
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('lunch-1');
});

test('displays the Android status as an ongoing countdown that expires', async () => {
    const countdownTimestamp = Date.now() + 600_000;
    await notifications.displayStatus({...notification, countdownTimestamp, expiryTimestamp: Date.now() + 900_000});
    expect(getDisplayedPayload()?.android).toMatchObject({
        ongoing: true,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: countdownTimestamp,
        timeoutAfter: 900_000,
    });
});

test('displays the iOS status without an interruption', async () => {
    await notifications.displayStatus({...notification, expiryTimestamp: Date.now() + 900_000});
    expect(getDisplayedPayload()?.ios?.interruptionLevel).toBe('passive');
    expect(getDisplayedPayload()?.ios).not.toHaveProperty('sound');
});

test('lists the ids of displayed notifications', async () => {
    const trigger = {type: TriggerType.TIMESTAMP, timestamp: 1} as const;
    jest.mocked(notifee.getDisplayedNotifications).mockResolvedValueOnce([
        {id: 'lunch-1', notification: {}, trigger},
        {notification: {}, trigger},
    ]);
    expect(await notifications.getDisplayedIds()).toEqual(['lunch-1']);
});
