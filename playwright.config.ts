import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {defineConfig} from '@playwright/test';

import {getNoonTimezone} from './e2e/support/getNoonTimezone';

function findChromium(): string | undefined {
    return (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap(directory => [join(directory, 'chromium'), join(directory, 'chromium-browser')])
        .find(path => existsSync(path));
}

const executablePath = process.env.CHROMIUM_PATH || findChromium();

// Playwright empties outputDir at the start, so simultaneous runs need one each. Workers inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
    testDir: 'e2e',
    respectGitIgnore: true,
    outputDir: join(__dirname, 'test-results', process.env.E2E_RUN_ID),
    globalSetup: require.resolve('./e2e/support/buildWebApp'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180_000,
    // Another user's change takes a polling interval to appear.
    expect: {timeout: 20_000},
    use: {
        ...(executablePath ? {launchOptions: {executablePath}} : {channel: 'chrome'}),
        viewport: {width: 390, height: 844},
        locale: 'en-GB',
        timezoneId: getNoonTimezone(),
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
