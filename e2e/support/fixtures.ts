import {randomBytes} from 'node:crypto';

import {test as baseTest, type BrowserContext, type BrowserContextOptions, expect, type Page} from '@playwright/test';

import type {UserUpdate} from '../../src/definitions/api';
import {collectBrowserErrors} from './collectBrowserErrors';
import {Inbox} from './Inbox';
import {createOffice, type Office} from './Office';
import {startServer} from './startServer';
import {signInWithCode, TestUser} from './TestUser';

/** `path` is relative to /app. */
type OpenAppOptions = BrowserContextOptions & {path?: string};

type TestFixtures = {
    /** A company domain that no other test uses. */
    emailDomain: string;
    /** Creates an account without a group. `email` defaults to the first name at `emailDomain`. */
    createUser: (displayName: string, email?: string) => Promise<TestUser>;
    office: Office;
    /** Opens the app in a new browser context, signed in as `user`, or signed out for `null`. */
    openApp: (user: TestUser | null, options?: OpenAppOptions) => Promise<Page>;
    /** The test fails unless this is empty at its end. */
    browserErrors: string[];
};

type WorkerFixtures = {
    inbox: Inbox;
    /** Additional environment variables of the server. */
    serverEnvironment: Record<string, string>;
    serverUrl: string;
};

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
    serverEnvironment: [{}, {scope: 'worker', option: true}],
    inbox: [({}, provide) => provide(new Inbox()), {scope: 'worker'}],
    serverUrl: [
        async ({inbox, serverEnvironment}, provide) => {
            const server = await startServer(await inbox.startServer(), serverEnvironment);
            await provide(server.url);
            await server.stop();
            await inbox.stopServer();
        },
        {scope: 'worker'},
    ],
    baseURL: ({serverUrl}, provide) => provide(serverUrl),
    emailDomain: ({}, provide) => provide(`nord-${randomBytes(3).toString('hex')}.example`),
    createUser: ({request, inbox, emailDomain}, provide) =>
        provide(async (displayName, email = `${getLocalPart(displayName)}@${emailDomain}`) => {
            const user = new TestUser(request, await signInWithCode(request, inbox, {email}));
            await user.patch('/me', {displayName} satisfies UserUpdate);
            return user;
        }),
    office: async ({createUser}, provide) => provide(await createOffice(createUser)),
    browserErrors: async ({}, provide) => {
        const errors: string[] = [];
        await provide(errors);
        expect(errors, 'page errors and console errors').toEqual([]);
    },
    context: async ({context, browserErrors}, provide) => {
        collectBrowserErrors(context, browserErrors);
        await provide(context);
    },
    openApp: async ({browser, inbox, browserErrors}, provide) => {
        const contexts: BrowserContext[] = [];
        await provide(async (user, {path = '/', ...contextOptions} = {}) => {
            const context = await browser.newContext(contextOptions);
            contexts.push(context);
            collectBrowserErrors(context, browserErrors);
            if (user) {
                await signInWithCode(context.request, inbox, {email: user.email, useCookie: true});
            }
            const page = await context.newPage();
            await page.goto(`/app${path}`);
            return page;
        });
        await Promise.all(contexts.map(context => context.close()));
    },
});

function getLocalPart(displayName: string): string {
    return displayName
        .normalize('NFD')
        .toLowerCase()
        .replace(/ .*|[^a-z0-9]/g, '');
}

export {expect};
