import NativeBackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetch} from '../PlatformAdapters';

const MINIMUM_INTERVAL_MINUTES = 15;

function finishTask(taskId: string): void {
    NativeBackgroundFetch.finish(taskId);
}

async function registerTask(task: () => Promise<void>): Promise<void> {
    const runTask = (taskId: string): Promise<void> => task().finally(() => finishTask(taskId));

    // Android looks the headless task up as soon as the bundle has loaded, so no `await` may precede this call.
    NativeBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? finishTask(taskId) : runTask(taskId),
    );

    // `configure` rejects while Background App Refresh is off on iOS.
    if ((await NativeBackgroundFetch.status()) !== NativeBackgroundFetch.STATUS_AVAILABLE) {
        return;
    }
    await NativeBackgroundFetch.configure(
        {
            minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
            requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
            stopOnTerminate: false,
            startOnBoot: true,
            enableHeadless: true,
        },
        runTask,
        finishTask,
    );
}

export const backgroundFetch: BackgroundFetch = {registerTask};
