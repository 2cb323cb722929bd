import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import type {Inbox} from './support/Inbox';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', {name, exact: true}).last();
const getField = (page: Page, name: string) => page.getByRole('textbox', {name, exact: true});
const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
    for (const name of names) {
        await getButton(page, name).click();
    }
}

async function signUp(page: Page, inbox: Inbox, email: string, displayName: string) {
    await getField(page, 'E-mail address').fill(email);
    await page.getByRole('checkbox', {name: 'I am 16 or older'}).click();
    await pressButtons(page, 'Send me a code');
    await getField(page, 'Six-digit code').fill(await inbox.readCode(email));
    await getField(page, 'Your name').fill(displayName);
    await pressButtons(page, 'Continue');
}

test('three new users order a lunch, settle it and end with zero balances', async ({openApp, inbox, emailDomain}) => {
    test.slow();
    const anna = await openApp(null, {permissions: ['clipboard-read', 'clipboard-write']});
    const ben = await openApp(null);
    const cara = await openApp(null);

    await test.step('Anna creates a group', async () => {
        await signUp(anna, inbox, `anna@${emailDomain}`, 'Anna Berg');
        await pressButtons(anna, 'Create group');
        await getField(anna, 'Group name').fill('Studio Nord');
        await pressButtons(anna, 'Create group');
    });

    await test.step('Anna adds a restaurant and its menu', async () => {
        await pressButtons(anna, 'Add a restaurant');
        await getField(anna, 'Restaurant name').fill('Pizzeria Lucia');
        await getField(anna, 'Minimum order').fill('30');
        await pressButtons(anna, 'Continue to the menu', /^Type dishes/);
        for (const [name, price] of Object.entries({Margherita: '9,50', Diavola: '11.50', Tiramisù: '4'})) {
            await getField(anna, 'Dish').fill(name);
            await getField(anna, 'Price').fill(price);
            await pressButtons(anna, 'Add dish');
            await expect(anna.getByText(`${name} added`)).toBeVisible();
        }
        await pressButtons(anna, 'Save restaurant');
    });

    await test.step('Ben and Cara join by link', async () => {
        await pressButtons(anna, 'Invite colleagues', 'Copy link');
        const inviteUrl = await readClipboard(anna);
        for (const [page, name] of [
            [ben, 'Ben'],
            [cara, 'Cara'],
        ] as const) {
            await page.goto(inviteUrl);
            await signUp(page, inbox, `${name.toLowerCase()}@${emailDomain}`, name);
            await pressButtons(page, 'Join Studio Nord');
        }
        await pressButtons(anna, 'Close');
    });

    await test.step('everyone adds dishes to the order', async () => {
        await pressButtons(anna, 'Start an order', /^Pizzeria Lucia/, 'Start order', 'Add Margherita');

        await pressButtons(ben, 'Add dishes', 'Add Tiramisù');
        await ben.getByRole('searchbox').fill('diav');
        await pressButtons(ben, /^Diavola/);
        await getField(ben, 'Special request').fill('Chili oil on the side');
        await pressButtons(ben, 'Add €11.50', 'Done · 2 dishes €15.50');

        await pressButtons(cara, 'Add dishes', 'Custom wish');
        await getField(cara, 'Dish').fill('Soup of the day');
        await getField(cara, 'Price each').fill('3,5');
        await pressButtons(cara, /^One more/, 'Add €7.00', 'Done · 2 dishes €7.00');
    });

    await test.step('Anna places the order', async () => {
        await anna.getByRole('tab', {name: 'By dish'}).click();
        await expect(anna.getByText('Minimum reached').filter({visible: true})).toBeVisible();
        await pressButtons(anna, 'Lock order');
        await expect(getButton(anna, 'Mark as ordered')).toBeVisible();
        await pressButtons(anna, 'Share order text');
        await expect.poll(() => readClipboard(anna)).toContain('Chili oil on the side');
        await pressButtons(anna, 'Mark as ordered', 'Yes, it’s ordered', 'Food is here', 'Back');
    });

    await test.step('everything arrives but the Tiramisù', async () => {
        await pressButtons(cara, 'Everything arrived');
        await pressButtons(ben, 'Something is missing');
        await ben.getByRole('checkbox', {name: /^Missing: .*Tiramisù/}).click();
        await pressButtons(ben, 'The rest arrived', 'Back');
        await pressButtons(anna, 'The rest arrived');
    });

    await test.step('Anna settles the bill with a delivery fee of €3', async () => {
        await pressButtons(anna, 'Settle the bill');
        await getField(anna, 'Delivery').fill('3');
        await pressButtons(anna, 'Settle €31.00');
        await expect(anna.getByRole('heading', {name: 'My share'})).toBeVisible();
        await pressButtons(anna, 'Back');
    });

    await test.step('Anna adds her bank details and requests payment', async () => {
        await anna.getByRole('tab', {name: 'Ledger'}).click();
        await pressButtons(anna, /^Add payment details/);
        await getField(anna, 'Account holder').fill('Anna Berg');
        await getField(anna, 'IBAN').fill('DE89370400440532013000');
        await pressButtons(anna, 'Save', /^Request from everyone/);
    });

    await test.step('Ben and Cara pay', async () => {
        for (const [page, amount] of [
            [ben, '€12.50'],
            [cara, '€8.00'],
        ] as const) {
            await page.getByRole('tab', {name: 'Ledger'}).click();
            await expect(page.getByText('Anna asks you to pay')).toBeVisible();
            await pressButtons(page, `Pay Anna ${amount}`);
            await expect(page.getByRole('img', {name: 'Bank transfer QR code'})).toBeVisible();
            await pressButtons(page, 'I paid');
            await expect(page.getByRole('heading', {name: 'Waiting for Anna'})).toBeVisible();
            await pressButtons(page, 'Close');
            await pressButtons(anna, 'Received');
            await expect(anna.getByText(`${amount} received`)).toBeVisible();
        }
    });

    for (const page of [anna, ben, cara]) {
        await expect(page.getByRole('heading', {name: 'All settled'})).toBeVisible();
    }
});
