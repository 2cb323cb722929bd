import BackgroundFetch from 'react-native-background-fetch';
import {backgroundFetch} from '../../../src/platform/native/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
    STATUS_DENIED: 1,
    STATUS_AVAILABLE: 2,
    NETWORK_TYPE_ANY: 1,
    status: jest.fn(async () => 2),
    configure: jest.fn(),
    registerHeadlessTask: jest.fn(),
    finish: jest.fn(),
}));

const task = jest.fn(async () => {});
const emitFetchEvent = () => jest.mocked(BackgroundFetch.configure).mock.lastCall?.[1]('task-id');
const emitHeadlessEvent = (timeout: boolean) =>
    jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall?.[0]({taskId: 'task-id', timeout});

beforeEach(() => jest.clearAllMocks());

test('keeps fetching after termination and reboot', async () => {
    await backgroundFetch.registerTask(task);
    expect(jest.mocked(BackgroundFetch.configure).mock.lastCall?.[0]).toMatchObject({
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
    });
});

test('signals completion when the task fails', async () => {
    task.mockRejectedValueOnce(new Error('Network request failed'));
    await backgroundFetch.registerTask(task);
    await expect(emitFetchEvent()).rejects.toThrow('Network request failed');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

test('runs a headless event that arrives before registration has resolved', async () => {
    await Promise.all([backgroundFetch.registerTask(task), emitHeadlessEvent(false)]);
    expect(task).toHaveBeenCalledTimes(1);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

test('finishes a timed-out headless event without running the task', async () => {
    await backgroundFetch.registerTask(task);
    await emitHeadlessEvent(true);
    expect(task).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

test('configures nothing while Background App Refresh is off', async () => {
    jest.mocked(BackgroundFetch.status).mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);
    await backgroundFetch.registerTask(task);
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});
