import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {getPermission} from '../../../src/platform/native/notifications/permission';
import {pushTokenSource} from '../../../src/platform/native/pushTokenSource';
import {setPlatform} from './setPlatform';

const mockListeners = new Map<string, (payload: unknown) => void>();

jest.mock('../../../src/platform/native/notifications/permission', () => ({
    getPermission: jest.fn(async () => 'granted'),
}));
jest.mock('@react-native-community/push-notification-ios', () => ({
    addEventListener: (type: string, listener: () => void) => mockListeners.set(type, listener),
    removeEventListener: (type: string) => mockListeners.delete(type),
    requestPermissions: jest.fn(async () => ({})),
    abandonPermissions: jest.fn(),
}));
jest.useFakeTimers();

async function emitEvent(type: string, payload: unknown) {
    await jest.advanceTimersByTimeAsync(0);
    mockListeners.get(type)?.(payload);
}

beforeEach(() => jest.clearAllMocks());

test('returns the APNs token and removes its listeners', async () => {
    const token = pushTokenSource.getToken();
    await emitEvent('register', 'a1b2');
    expect(await token).toBe('a1b2');
    expect(mockListeners.size).toBe(0);
});

test('returns the token to concurrent callers', async () => {
    const tokens = Promise.all([pushTokenSource.getToken(), pushTokenSource.getToken()]);
    await emitEvent('register', 'a1b2');
    expect(await tokens).toEqual(['a1b2', 'a1b2']);
});

test('returns null when registration fails', async () => {
    const token = pushTokenSource.getToken();
    await emitEvent('registrationError', {message: 'no valid aps-environment'});
    expect(await token).toBeNull();
});

test('returns null when APNs does not respond', async () => {
    const token = pushTokenSource.getToken();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await token).toBeNull();
});

test('never triggers the permission prompt', async () => {
    jest.mocked(getPermission).mockResolvedValueOnce('undetermined');
    expect(await pushTokenSource.getToken()).toBeNull();
    expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
});

test('returns null on Android', async () => {
    setPlatform('android');
    expect(await pushTokenSource.getToken()).toBeNull();
});

test.each([
    ['ios', 1],
    ['android', 0],
])('revoking the token on %s unregisters from APNs %i times', (platform, expectedCount) => {
    setPlatform(platform);
    pushTokenSource.revokeToken();
    expect(PushNotificationIOS.abandonPermissions).toHaveBeenCalledTimes(expectedCount);
});
