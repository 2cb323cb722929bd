import {expect, type Locator, type Page, type Request, type Route as NetworkRoute, test} from '@playwright/test';

import type {Route, ScreenName, TabName} from '../../../src/definitions/Route';
import type {Locale} from '../../../src/definitions/api';
import {writeHistoryEntry} from './history';
import {countLoadingIndicators, waitForRendering} from './rendering';
import {createTextPattern, type TextKey} from './texts';

/** One screen in one state. */
export type Scene = {page: Page; screenName: ScreenName; name: string; waitForIdle: () => Promise<void>};

export interface RunOptions {
    /** Called while each scene is on screen. */
    handleScene: (scene: Scene) => Promise<void>;
    skipRequestStates?: boolean;
}

/** The options apply in this order. */
export interface SceneOptions {
    /** The screen under a sheet or modal. The default is the tab's root. */
    below?: Route;
    /** Required if the server's data has changed since this page's previous scene. */
    reload?: boolean;
    /** Request handlers by URL pattern. */
    stubs?: Record<string, (route: NetworkRoute) => unknown>;
    offline?: boolean;
    interact?: () => Promise<unknown>;
    /** Values by field label. */
    fill?: Partial<Record<TextKey, string>>;
    /** Button labels. */
    press?: TextKey[];
    /** A text or element that identifies the state. */
    expected?: TextKey | Locator;
    /** True if a request stays unanswered. */
    isLoading?: boolean;
}

export function respondWithError(route: NetworkRoute, code = 'internal_error', status = 500): Promise<void> {
    return route.fulfill({status, json: {code, status}});
}

/** One user's page. It shows scenes in sequence, and reloads only if a scene needs or leaves different app state. */
export class ScenePage {
    private readonly pendingRequests = new Set<Request>();
    private needsReload = false;
    private isLoading = false;

    constructor(
        readonly page: Page,
        private readonly tabName: TabName,
        private readonly locale: Locale,
        private readonly runOptions: RunOptions,
    ) {
        page.on('request', request => this.pendingRequests.add(request));
        page.on('requestfinished', request => this.pendingRequests.delete(request));
        page.on('requestfailed', request => this.pendingRequests.delete(request));
        // The requests of an unloaded document emit no further event.
        page.on('response', response => response.request().isNavigationRequest() && this.pendingRequests.clear());
    }

    getControl(role: Parameters<Page['getByRole']>[0], key: TextKey): Locator {
        return this.page.getByRole(role, {name: createTextPattern(key, this.locale)}).last();
    }

    getText(key: TextKey): Locator {
        return this.page.getByText(createTextPattern(key, this.locale)).filter({visible: true}).last();
    }

    pressButton(key: TextKey): Promise<void> {
        return this.getControl('button', key).click();
    }

    async showScene(route: Route, state: string, options: SceneOptions = {}): Promise<void> {
        await this.runStep(route, state, async () => {
            await this.openRoute(route, options);
            await this.performInteractions(options);
            await this.waitForState(options);
        });
    }

    /** Shows the states `loading`, `error` and `offline` of the request that matches `urlPattern`. */
    async showRequestStates(route: Route, urlPattern: string, statePrefix = ''): Promise<void> {
        if (this.runOptions.skipRequestStates) {
            return;
        }
        const heldRequests: NetworkRoute[] = [];
        let handleRequest = (request: NetworkRoute): unknown => heldRequests.push(request);
        const retryButton = this.getControl('button', 'common:actions.retry');

        await this.runStep(route, `${statePrefix}loading`, async () => {
            await this.openRoute(route, {stubs: {[urlPattern]: request => handleRequest(request)}});
            await expect.poll(() => heldRequests.length, {intervals: [50]}).toBeGreaterThan(0);
            await this.waitForState({expected: this.getControl('progressbar', 'common:loading'), isLoading: true});
        });
        await this.runStep(route, `${statePrefix}error`, async () => {
            handleRequest = request => respondWithError(request);
            await Promise.all(heldRequests.map(handleRequest));
            await this.waitForState({expected: retryButton});
        });
        await this.runStep(route, `${statePrefix}offline`, async () => {
            handleRequest = request => request.abort();
            await this.disconnectNetwork();
            await Promise.all([this.page.waitForEvent('requestfailed'), retryButton.click()]);
            await this.waitForState({expected: retryButton});
        });
    }

    async waitForState({expected, isLoading = false}: SceneOptions = {}): Promise<void> {
        this.isLoading = isLoading;
        if (expected) {
            await expect(typeof expected === 'string' ? this.getText(expected) : expected).toBeVisible();
        }
        await this.waitForIdle();
    }

    private async waitForIdle(): Promise<void> {
        await expect(async () => {
            await waitForRendering(this.page);
            if (!this.isLoading) {
                expect(
                    [...this.pendingRequests].map(request => request.url()),
                    'pending requests',
                ).toEqual([]);
                expect(await countLoadingIndicators(this.page), 'loading indicators').toBe(0);
            }
        }).toPass({intervals: [20], timeout: test.info().project.use.actionTimeout});
    }

    /** A failure is soft, so that one run reports every broken scene. */
    private async runStep({name: screenName}: Route, state: string, arrangeScene: () => Promise<void>): Promise<void> {
        const name = `${screenName}-${state}`;
        const step = test.step(name, async () => {
            await arrangeScene();
            await this.runOptions.handleScene({
                page: this.page,
                screenName,
                name,
                waitForIdle: () => this.waitForIdle(),
            });
        });
        await expect.soft(step, name).resolves.toBeUndefined();
    }

    private async openRoute(route: Route, {below, reload, stubs}: SceneOptions): Promise<void> {
        await writeHistoryEntry(this.page, this.tabName, below ? [below, route] : [route]);
        if (!this.needsReload && !reload && !stubs) {
            await this.page.evaluate(() => window.dispatchEvent(new PopStateEvent('popstate')));
            return;
        }
        await this.page.unrouteAll({behavior: 'ignoreErrors'});
        await this.page.context().setOffline(false);
        for (const [urlPattern, handleRequest] of Object.entries(stubs ?? {})) {
            await this.page.route(urlPattern, request => handleRequest(request));
        }
        await this.page.reload();
        await this.page.locator('main').waitFor();
        this.needsReload = stubs !== undefined;
    }

    private async performInteractions({offline, interact, fill, press}: SceneOptions): Promise<void> {
        if (!offline && !interact && !fill && !press) {
            return;
        }
        this.needsReload = true;
        await this.waitForState();
        if (offline) {
            await this.disconnectNetwork();
        }
        await interact?.();
        for (const [key, value] of Object.entries(fill ?? {})) {
            const fields = this.page.getByLabel(createTextPattern(key as TextKey, this.locale));
            await fields.and(this.page.locator(':is(input, textarea):not([inert] *)')).first().fill(value);
        }
        for (const key of press ?? []) {
            await this.pressButton(key);
        }
    }

    private async disconnectNetwork(): Promise<void> {
        // The phone apps bundle their fonts, and a browser loads each one on first use.
        await this.page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
        await this.page.context().setOffline(true);
    }
}
