import notifee, {EventType, type Event} from '@notifee/react-native';
import {notifications} from '../../../../src/platform/native/notifications';
import {setPlatform} from '../setPlatform';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

jest.useFakeTimers();

const handler = jest.fn(async () => {});
const detail = {notification: {id: 'poll-1', data: {groupId: 'group-1'}}, pressAction: {id: 'opt_out'}};
const actionPress = {type: EventType.ACTION_PRESS, detail};
const expectedEvent = {notificationId: 'poll-1', actionId: 'opt_out', data: {groupId: 'group-1'}};

const emitForegroundEvent = (event: Event) => jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0](event);
const emitBackgroundEvent = (event: Event) => jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0](event);

async function launchAndroidByPress() {
    setPlatform('android');
    jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(detail);
    await notifications.setEventHandler(handler);
}

beforeEach(() => jest.clearAllMocks());

test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
])('handles an action press in the %s', async (_state, emitEvent) => {
    await notifications.setEventHandler(handler);
    await emitEvent(actionPress);
    expect(handler.mock.calls).toEqual([[expectedEvent]]);
});

test('reports a press on the body without an action id', async () => {
    await notifications.setEventHandler(handler);
    await emitBackgroundEvent({type: EventType.PRESS, detail: {...detail, pressAction: {id: 'default'}}});
    expect(handler).toHaveBeenCalledWith({...expectedEvent, actionId: null});
});

test('ignores a dismissal', async () => {
    await notifications.setEventHandler(handler);
    await emitBackgroundEvent({type: EventType.DISMISSED, detail});
    expect(handler).not.toHaveBeenCalled();
});

test('handles the press that launched the Android app', async () => {
    await launchAndroidByPress();
    expect(handler.mock.calls).toEqual([[expectedEvent]]);
});

test('handles the launching press once when it also arrives as an event', async () => {
    await launchAndroidByPress();
    await emitBackgroundEvent(actionPress);
    expect(handler).toHaveBeenCalledTimes(1);
});

test('handles a later press of the same action', async () => {
    await launchAndroidByPress();
    jest.advanceTimersByTime(60_000);
    await emitBackgroundEvent(actionPress);
    expect(handler).toHaveBeenCalledTimes(2);
});
