import type {Page} from '@playwright/test';

type PricesByCategory = Record<string, Record<string, string>>;

const FLYER_STYLE = `
    body {margin: 0; background: #6b5744}
    main {margin: 60px; padding: 40px 70px 70px; background: #f7ecd0; font: 34px sans-serif; transform: rotate(-1.5deg)}
    h2 {color: #8c1d12}
    p {display: flex; justify-content: space-between}`;

/** Draws a slightly rotated flyer on `page`, and returns it as a JPEG file for a file chooser. */
export async function drawFlyer(
    page: Page,
    pricesByCategory: PricesByCategory,
): Promise<{name: string; mimeType: string; buffer: Buffer}> {
    const lines = Object.entries(pricesByCategory).flatMap(([category, prices]) => [
        `<h2>${category}</h2>`,
        ...Object.entries(prices).map(([name, price]) => `<p><span>${name}</span><span>${price}</span></p>`),
    ]);
    await page.setViewportSize({width: 1000, height: 1000});
    await page.setContent(`<style>${FLYER_STYLE}</style><main>${lines.join('')}</main>`);
    return {name: 'flyer.jpg', mimeType: 'image/jpeg', buffer: await page.screenshot({type: 'jpeg', fullPage: true})};
}
