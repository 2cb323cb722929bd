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

test('the unsubscribe page works under the content security policy', async ({office, inbox, openApp}) => {
    const {anna, ben} = office;
    await office.createSettledOrder(anna, [[ben, 800]]);
    await anna.post(`/groups/${office.group.id}/payment-requests`, {debtorIds: [ben.id]});
    const {text} = await inbox.readMessage(ben.email);
    const page = await openApp(null);

    await page.goto(text?.match(/http\S+\/unsubscribe\/\S+/)?.[0] ?? '');
    await page.getByRole('button').click();

    await expect(page.getByRole('link')).toHaveAttribute('href', '/app/profile');
    expect(await ben.get('/me')).toMatchObject({emailKinds: ['membership']});
});

test('the content security policy blocks an inline script', async ({browser, serverUrl}) => {
    const page = await browser.newPage();
    await page.goto(`${serverUrl}/app/`);

    await expect(page.addScriptTag({content: 'document.title = "changed"'})).rejects.toThrow(/Content Security Policy/);
    await page.close();
});
