import {expect, type FileChooser, type Page} from '@playwright/test';
import {PNG} from 'pngjs';

export type Photo = Parameters<FileChooser['setFiles']>[0];

export async function choosePhoto(page: Page, photo: Photo): Promise<void> {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', {name: 'Choose a photo'}).click();
    await (await fileChooser).setFiles(photo);
}

/** Adds a blank photo from the orderer's My Share. */
export async function addReceiptPhoto(page: Page, size = {width: 8, height: 8}): Promise<void> {
    await page.getByRole('button', {name: 'Receipt photos'}).click();
    await page.getByRole('button', {name: 'Add a receipt photo'}).click();
    await choosePhoto(page, {name: 'receipt.png', mimeType: 'image/png', buffer: PNG.sync.write(new PNG(size))});
    await expect(page.getByRole('button', {name: 'Photo 1'})).toBeVisible();
}
