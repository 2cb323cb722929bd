import {ok} from 'node:assert';

import type {TabName} from '../../../src/definitions/Route';
import type * as Api from '../../../src/definitions/api';
import {test as baseTest} from '../../support/fixtures';
import type {Office} from '../../support/Office';
import {signInWithCode, TestUser} from '../../support/TestUser';
import {type RunOptions, ScenePage} from './ScenePage';

const LUNCH_HOUR = '11';
const FEATURE_TIMEOUT_MS = 600_000;

export interface SceneContext {
    office: Office;
    timezone: string;
    emailDomain: string;
    createUnnamedUser: (email: string) => Promise<TestUser>;
    createUser: (displayName: string, email?: string) => Promise<TestUser>;
    createMember: (displayName: string) => Promise<TestUser>;
    openPage: (user: TestUser | null, options?: {tabName?: TabName; path?: string}) => Promise<ScenePage>;
}

export type SceneScript = (context: SceneContext) => Promise<void>;
/** The settings of each signed-in user. The theme `null` follows the browser's colour scheme. */
export type AccountOptions = {theme: Api.Theme | null; language: Api.Locale};

type SceneFixtures = {
    runScenes: (script: SceneScript, runOptions: RunOptions) => Promise<void>;
};

/** The server runs on the real clock, so scenes use a time zone in which it is late morning, far from a date change. */
async function findLunchTimezone(user: TestUser): Promise<string> {
    const serverIds = (await user.get<Api.TimezoneOption[]>('/timezones?locale=en')).map(({id}) => id);
    const timezone = Intl.supportedValuesOf('timeZone').find(
        id => serverIds.includes(id) && new Date().toLocaleTimeString('en-GB', {timeZone: id}).startsWith(LUNCH_HOUR),
    );
    ok(timezone, `no time zone has the local hour ${LUNCH_HOUR}`);
    return timezone;
}

/** Runs before each page load. The cookie restores the session, and all data comes from the server again. */
function clearPersistedData(): void {
    for (const sliceName of ['session', 'snapshot', 'outbox']) {
        window.localStorage.removeItem(`persist:${sliceName}`);
    }
}

export const test = baseTest.extend<AccountOptions & SceneFixtures>({
    theme: [null, {option: true}],
    language: ['en', {option: true}],
    runScenes: async (
        {office, request, inbox, emailDomain, createUser, openApp, theme, language},
        provide,
        testInfo,
    ) => {
        testInfo.setTimeout(FEATURE_TIMEOUT_MS);
        const timezone = await findLunchTimezone(office.anna);
        const deliveryAddress = 'Studio Nord, Lindenstraße 12, 3rd floor, 10969 Berlin';
        await office.anna.patch(office.path, {timezone, deliveryAddress} satisfies Api.GroupUpdate);

        await provide((script, runOptions) =>
            script({
                office,
                timezone,
                emailDomain,
                createUnnamedUser: async email => new TestUser(request, await signInWithCode(request, inbox, {email})),
                createUser,
                createMember: async displayName => office.addMember(await createUser(displayName)),
                async openPage(user, {tabName = 'Today', path} = {}) {
                    await user?.patch('/me', {theme, locale: language} satisfies Api.UserUpdate);
                    const page = await openApp(user, {
                        path,
                        timezoneId: timezone,
                        reducedMotion: 'reduce',
                        permissions: ['notifications'],
                    });
                    const scenePage = new ScenePage(page, tabName, language, runOptions);
                    await page.addInitScript(clearPersistedData);
                    await page.getByRole('heading').first().waitFor();
                    await scenePage.waitForState();
                    return scenePage;
                },
            }),
        );
    },
});
