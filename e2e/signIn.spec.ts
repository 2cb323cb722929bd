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
