import type {BackgroundFetch} from '../../src/platform/PlatformAdapters';

/** Browsers slow the timers of a hidden tab down to once a minute. */
const INTERVAL_MS = 30_000;

export const backgroundFetch: BackgroundFetch = {
    async registerTask(task) {
        window.setInterval(task, INTERVAL_MS);
    },
};
