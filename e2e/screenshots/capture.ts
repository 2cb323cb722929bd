import {rm} from 'node:fs/promises';
import {join} from 'node:path';

import type {Page} from '@playwright/test';

import {sceneCatalogue} from '../scenes';
import {test} from '../scenes/support/fixtures';
import {scrollByPages} from '../scenes/support/rendering';
import type {Scene} from '../scenes/support/ScenePage';
import {listPasses, type Variant} from './variants';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
/** More pages than any list has. */
const MAX_PAGE_COUNT = 1000;
/** Consecutive parts overlap, and the last one shows the end of a list of any length. */
const SCROLL_PAGE_COUNTS = [0.9, 0.9, 0.9, MAX_PAGE_COUNT];

/** Writes `basePath`.png, and `basePath`_2.png and so on while the screen scrolls further. */
async function captureParts(page: Page, basePath: string): Promise<void> {
    await page.screenshot({path: `${basePath}.png`});
    for (const [index, pageCount] of SCROLL_PAGE_COUNTS.entries()) {
        if (!(await scrollByPages(page, pageCount))) {
            break;
        }
        await page.screenshot({path: `${basePath}_${index + 2}.png`});
    }
    // A tab's root stays mounted for the next scene.
    await scrollByPages(page, -MAX_PAGE_COUNT);
}

async function applyVariant({page, waitForIdle}: Scene, {viewport, colorScheme}: Variant): Promise<void> {
    await Promise.all([page.setViewportSize(viewport), page.emulateMedia({colorScheme})]);
    await waitForIdle();
}

/** The page is in the first of `variants` before and after the call. */
async function captureScene(scene: Scene, feature: string, variants: Variant[]): Promise<void> {
    for (const [index, variant] of variants.entries()) {
        await captureParts(scene.page, join(OUTPUT_DIRECTORY, variant.name, feature, scene.name));
        const nextVariant = variants[(index + 1) % variants.length];
        if (nextVariant && nextVariant !== variant) {
            await applyVariant(scene, nextVariant);
        }
    }
}

for (const {options, variants} of listPasses(process.env.SCREENSHOT_VARIANTS?.split(','))) {
    const [firstVariant] = variants;
    if (!firstVariant) {
        continue;
    }
    test.describe(variants.map(({name}) => name).join(', '), () => {
        test.use({...options, viewport: firstVariant.viewport, colorScheme: firstVariant.colorScheme});

        for (const [feature, script] of Object.entries(sceneCatalogue)) {
            test(`captures the ${feature} scenes`, {tag: `@${feature}`}, async ({runScenes}) => {
                for (const {name} of variants) {
                    await rm(join(OUTPUT_DIRECTORY, name, feature), {recursive: true, force: true});
                }
                await runScenes(script, {handleScene: scene => captureScene(scene, feature, variants)});
            });
        }
    });
}
