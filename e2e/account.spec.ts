import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';

import {expect, test} from './support/fixtures';
import {addReceiptPhoto} from './support/photos';

test('the downloaded export is a flat ZIP file whose text and numbers read back', async ({office, openApp}) => {
    const {anna, ben} = office;
    await anna.patch(office.path, {name: 'Büro/2'});
    await anna.patch('/me', {displayName: 'Rossi, "Gigi"'});
    await ben.patch('/me', {displayName: 'Łukasz 🍕'});
    const order = await office.startOrder(ben);
    await office.addItem(ben, order, 'Margherita', {note: '=1+1'});
    await office.addItem(anna, order, 'Marinara');
    await office.setStatus(ben, order, 'locked', 'delivered');
    await office.settleOrder(ben, order);
    await ben.post(`/orders/${order.id}/corrections`, {
        clientId: randomUUID(),
        userId: anna.id,
        amountCents: -50,
        note: 'Cold',
    });
    const page = await openApp(ben, {path: `/orders/${order.id}/share`});
    await addReceiptPhoto(page);

    await page.goto('/app/profile');
    await page.getByRole('button', {name: 'Export my data'}).click();
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('button', {name: 'Create export'}).click(),
    ]);

    const files = unzipSync(await readFile(await download.path()));
    const fileNames = Object.keys(files);
    const readText = (fileName: string) => strFromU8(files[fileName] ?? new Uint8Array());
    const readCsv = (fileName: string) => Papa.parse(readText(fileName), {header: true, dynamicTyping: true}).data;
    const photos = fileNames.filter(name => name.endsWith('.jpg')).map(name => files[name]?.slice(0, 2));
    expect(fileNames.filter(name => name.includes('/'))).toEqual([]);
    expect(JSON.parse(readText('profile.json'))).toMatchObject({displayName: 'Łukasz 🍕', email: ben.email});
    expect(JSON.parse(readText('orders.json'))).toMatchObject([{note: '=1+1'}]);
    expect(readCsv('orders.csv')).toMatchObject([{groupName: 'Büro/2', note: "'=1+1"}]);
    expect(readCsv('ledger.csv')).toMatchObject([
        {amountCents: 800},
        {counterpartName: 'Rossi, "Gigi"', amountCents: -50},
    ]);
    expect(photos).toEqual([Uint8Array.of(0xff, 0xd8)]);
    expect(fileNames.map(readText).join()).not.toContain(anna.email);
});

test('deletion is refused until the open balance is settled', async ({office, openApp}) => {
    const {anna, ben} = office;
    await office.createSettledOrder(ben, [[anna, 850]]);
    const page = await openApp(ben, {path: '/profile'});

    await page.getByRole('button', {name: 'Delete account'}).click();
    await expect(page.getByRole('heading', {name: 'Settle balances first'})).toBeVisible();
    await expect(page.getByRole('button', {name: 'Delete my account'})).toBeDisabled();

    for (const name of [
        'Anna Berg',
        'Record cash',
        'I received this',
        'Back',
        'Delete my account',
        'Delete for good',
    ]) {
        await page.getByRole('button', {name}).click();
    }
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    await page.reload();
    await expect(page.getByRole('button', {name: 'Send me a code'})).toBeVisible();
    expect((await office.getToday()).members.map(member => member.displayName)).toEqual(['Anna Berg', 'Cara Rossi']);
});

test('an open balance in another group opens in that group', async ({office, openApp}) => {
    const {anna, ben} = office;
    await office.createSettledOrder(anna, [[ben, 850]]);
    await ben.post('/groups', {name: 'Book club', timezone: 'Europe/Berlin'});
    const page = await openApp(ben, {path: '/delete-account'});

    await page.getByRole('button', {name: 'Anna Berg'}).click();

    await expect(page.getByRole('button', {name: 'Pay Anna'})).toBeVisible();
});

test('an admin removes a reported message', async ({office, openApp}) => {
    const {anna, ben, cara} = office;
    const order = await office.startOrder(anna);
    await ben.post(`/orders/${order.id}/messages`, {clientId: randomUUID(), text: 'Buy my course'});
    const page = await openApp(cara, {path: `/orders/${order.id}/messages`});
    await page.getByRole('button', {name: 'Buy my course'}).click();
    await page.getByRole('button', {name: 'Report message'}).click();
    await page.getByRole('radio', {name: 'Spam or advertising'}).click();
    await page.getByRole('button', {name: 'Send report'}).click();

    const adminPage = await openApp(anna, {path: '/reports'});
    await adminPage.getByRole('button', {name: 'Remove message'}).click();
    await adminPage.getByRole('alertdialog').getByRole('button', {name: 'Remove message'}).click();

    await expect(page.getByRole('heading', {name: 'No messages yet'})).toBeVisible();
});

test('quick changes to settings are all saved', async ({office, openApp}) => {
    const page = await openApp(office.ben, {path: '/profile'});

    await page.getByRole('radio', {name: 'Dark'}).click();
    await page.getByRole('radio', {name: 'Retro'}).click();
    await page.getByRole('switch', {name: 'Usage statistics'}).click();

    await expect.poll(() => office.ben.get('/me')).toMatchObject({theme: 'retro', analyticsEnabled: true});
});
