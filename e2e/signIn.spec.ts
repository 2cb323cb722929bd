import {expect, test} from './support/fixtures';

test('a new user signs in with the e-mailed code and stays signed in after a reload', async ({
    openApp,
    inbox,
    emailDomain,
}) => {
    const page = await openApp(null);

    await page.getByLabel('E-mail address').fill(`Nora@${emailDomain}`);
    await page.getByRole('checkbox', {name: 'I am 16 or older'}).click();
    await page.getByRole('button', {name: 'Send me a code'}).click();
    await expect(page.getByLabel('Six-digit code')).toBeFocused();
    await page.keyboard.type(await inbox.readCode(`nora@${emailDomain}`));
    await expect(page.getByLabel('Your name')).toHaveValue('nora');
    await page.getByLabel('Your name').fill('Nora Lind');
    await page.getByRole('button', {name: 'Continue'}).click();
    await expect(page.getByRole('button', {name: 'Create group'})).toBeVisible();

    await page.reload();

    await expect(page.getByRole('button', {name: 'Create group'})).toBeVisible();
});

test('signing out removes Today from the browser’s HTTP cache', async ({office, openApp}) => {
    const page = await openApp(office.ben);
    const readCachedStatus = () =>
        page.evaluate(async path => (await fetch(path, {cache: 'force-cache'})).status, `${office.path}/today`);
    await expect.poll(readCachedStatus).toBe(200);

    await page.getByRole('tab', {name: 'Profile'}).click();
    await page.getByRole('button', {name: 'Sign out'}).click();

    await expect(page.getByLabel('E-mail address')).toBeVisible();
    expect(await readCachedStatus()).toBe(401);
});
