import {expect, test} from './support/fixtures';

test('the root address opens the browser version', async ({page}) => {
    await page.goto('/');

    await expect(page).toHaveURL('/app/');
    await expect(page).toHaveTitle(/Noonish/);
});

test('the sign-in mail has the code in its text and its HTML part', async ({request, inbox, emailDomain}) => {
    const email = `anna@${emailDomain}`;

    await request.post('/auth/code', {data: {email, ageConfirmed: true}});

    const {subject, text, html} = await inbox.readMessage(email);
    const code = subject?.match(/\d{6}/)?.[0];
    expect(text).toContain(code);
    expect(html).toContain(code);
});
