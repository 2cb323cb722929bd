import type {Page} from '@playwright/test';
import axe from 'axe-core';

import {sceneCatalogue} from './scenes';
import {test} from './scenes/support/fixtures';
import {readRegistry} from './scenes/support/readRegistry';
import {expect} from './support/fixtures';

const screenNamesByFeature = readRegistry();

async function findSeriousViolations(page: Page) {
    if (await page.evaluate(() => !('axe' in window))) {
        // The Content-Security-Policy blocks an inline script element, but does not apply to `evaluate`.
        await page.evaluate(axe.source);
    }
    const violations = await page.evaluate<axe.Result[]>(
        "axe.run({resultTypes: ['violations'], preload: false}).then(result => result.violations)",
    );
    return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => ({rule: id, html, failureSummary})));
}

test('the scene catalogue has every feature of the screen registry', () => {
    expect(Object.keys(sceneCatalogue).sort()).toEqual([...screenNamesByFeature.keys(), 'stress'].sort());
});

for (const [feature, script] of Object.entries(sceneCatalogue).filter(([name]) => name !== 'stress')) {
    test(`every ${feature} screen has scenes, and none has a serious axe violation`, async ({runScenes}) => {
        const screensWithoutScene = new Set(screenNamesByFeature.get(feature));

        await runScenes(script, {
            // The loading, error and offline views are shared, and `join` has them both full-screen and inline.
            skipRequestStates: feature !== 'join',
            handleScene: async ({page, screenName, name}) => {
                screensWithoutScene.delete(screenName);
                expect.soft(await findSeriousViolations(page), `violations in ${name}`).toEqual([]);
            },
        });

        expect([...screensWithoutScene], `screens without a scene in e2e/scenes/${feature}.ts`).toEqual([]);
    });
}
