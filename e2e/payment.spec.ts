import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';
import decodeQrCode from 'jsqr';
import {PNG} from 'pngjs';

import {expect, test} from './support/fixtures';

function decodeImage(content: Buffer) {
    const {data, width, height} = PNG.sync.read(content);
    return decodeQrCode(new Uint8ClampedArray(data), width, height, {inversionAttempts: 'dontInvert'})?.data;
}

async function scanQrCode(page: Page) {
    return decodeImage(await page.getByRole('img', {name: 'Bank transfer QR code'}).screenshot());
}

function buildExpectedPayload(amount: string) {
    return `BCD\n002\n1\nSCT\n\nZoë Müller\nDE89370400440532013000\nEUR${amount}\n\n\nLunch Studio Nord, Ben Okafor`;
}

// Ben owes Anna 1000 - 400 cents.
test.beforeEach(async ({office}) => {
    const {anna, ben} = office;
    await anna.patch('/me', {accountHolder: 'Zoë Müller', iban: 'DE89 3704 0044 0532 0130 00'});
    await office.createSettledOrder(ben, [[anna, 400]]);
    await office.createSettledOrder(anna, [[ben, 1000]]);
});

for (const theme of ['light', 'dark', 'retro']) {
    test(`the QR code holds a transfer of the net debt in the ${theme} theme`, async ({office, openApp}) => {
        await office.ben.patch('/me', {theme});
        const page = await openApp(office.ben, {path: '/ledger'});

        await page.getByRole('button', {name: 'Pay Anna €6.00'}).click();

        await expect.poll(() => scanQrCode(page)).toBe(buildExpectedPayload('6.00'));
    });
}

test('the saved image holds the same QR code', async ({office, openApp}) => {
    const page = await openApp(office.ben, {path: '/ledger'});
    await page.getByRole('button', {name: 'Pay Anna €6.00'}).click();

    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', {name: 'Share or save the code'}).click();

    expect(decodeImage(await readFile(await (await downloadEvent).path()))).toBe(buildExpectedPayload('6.00'));
});

test('a confirmed part payment leaves the remainder to pay', async ({office, openApp}) => {
    const debtorPage = await openApp(office.ben, {path: '/ledger'});
    const creditorPage = await openApp(office.anna, {path: '/ledger'});

    await debtorPage.getByRole('button', {name: 'Pay Anna €6.00'}).click();
    await debtorPage.getByRole('button', {name: 'Pay a different amount'}).click();
    await debtorPage.getByRole('textbox', {name: 'Your payment'}).fill('2,5');
    await debtorPage.getByRole('button', {name: 'I paid'}).click();
    await expect(debtorPage.getByRole('heading', {name: 'Waiting for Anna'})).toBeVisible();
    await creditorPage.getByRole('button', {name: 'Received', exact: true}).click();

    await expect.poll(() => scanQrCode(debtorPage)).toBe(buildExpectedPayload('3.50'));
});

test('a pasted payment link reaches the debtor', async ({office, openApp}) => {
    const creditorPage = await openApp(office.anna, {path: '/ledger'});
    await creditorPage.getByRole('button', {name: 'Payment details'}).click();
    await creditorPage.getByRole('combobox', {name: 'Payment link'}).selectOption('PayPal');
    await creditorPage.getByRole('textbox', {name: 'User name or link'}).fill('https://www.paypal.com/paypalme/zoe');
    await creditorPage.getByRole('button', {name: 'Save'}).click();
    await expect(creditorPage.getByText('Payment details saved')).toBeVisible();

    const debtorPage = await openApp(office.ben, {path: '/ledger'});
    await debtorPage.getByRole('button', {name: 'Pay Anna €6.00'}).click();

    await expect(debtorPage.getByRole('link', {name: 'Pay with PayPal'})).toContainText('paypal.me/zoe');
});
