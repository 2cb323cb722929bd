import type {Page} from '@playwright/test';

/** Resolves when the fonts are loaded and the document has not changed for three animation frames. */
export function waitForRendering(page: Page): Promise<void> {
    return page.evaluate(async () => {
        let unchangedFrameCount = 0;
        const observer = new MutationObserver(() => (unchangedFrameCount = 0));
        observer.observe(document.body, {subtree: true, childList: true, attributes: true});
        while (unchangedFrameCount++ < 3) {
            await new Promise(requestAnimationFrame);
            await document.fonts.ready;
        }
        observer.disconnect();
    });
}

/** Scrolls each uncovered scroll view by `pageCount` times its height. Returns whether any of them moved. */
export async function scrollByPages(page: Page, pageCount: number): Promise<boolean> {
    const hasMoved = await page.evaluate(count => {
        // A shorter distance reveals only padding.
        const MIN_DISTANCE = 24;
        const scrollViews = [...document.querySelectorAll('div:not([inert] *)')].filter(
            view => view.scrollHeight > view.clientHeight && /auto|scroll/.test(getComputedStyle(view).overflowY),
        );
        const distances = scrollViews.map(view => {
            const previousOffset = view.scrollTop;
            view.scrollTop += count * view.clientHeight;
            return Math.abs(view.scrollTop - previousOffset);
        });
        return distances.some(distance => distance > MIN_DISTANCE);
    }, pageCount);
    if (hasMoved) {
        await waitForRendering(page);
    }
    return hasMoved;
}

/** Excludes indicators below the viewport, because a paged list ends in one until it is scrolled there. */
export function countLoadingIndicators(page: Page): Promise<number> {
    return page
        .locator('[role=progressbar]:not([aria-valuenow], [inert] *)')
        .filter({visible: true})
        .evaluateAll(
            elements => elements.filter(element => element.getBoundingClientRect().top < window.innerHeight).length,
        );
}
