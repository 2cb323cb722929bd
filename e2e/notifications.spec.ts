import type {User} from '../src/definitions/api';
import {expect, test} from './support/fixtures';
import type {Inbox} from './support/Inbox';
import type {Office} from './support/Office';

/** Returns the HTML part. */
async function receiveRequestEmail(office: Office, inbox: Inbox): Promise<string> {
    await office.createSettledOrder(office.anna, [[office.ben, 800]]);
    await office.anna.post(`/groups/${office.group.id}/payment-requests`, {debtorIds: [office.ben.id]});
    const {html} = await inbox.readMessage(office.ben.email, /^Anna Berg asks you to pay €8\.00$/);
    return String(html);
}

test('the link in an e-mail opens its screen', async ({office, inbox, openApp}) => {
    const html = await receiveRequestEmail(office, inbox);
    const page = await (await openApp(office.ben)).context().newPage();
    await page.setContent(html);

    await page.getByRole('link', {name: 'Open Noonish'}).click();

    await expect(page.getByRole('heading', {name: 'Ledger'})).toBeVisible();
});

test('a signed-out recipient unsubscribes after confirming', async ({office, inbox, page}) => {
    const getEmailKinds = async () => (await office.ben.get<User>('/me')).emailKinds;
    await page.setContent(await receiveRequestEmail(office, inbox));

    await page.getByRole('link', {name: 'Unsubscribe'}).click();
    await expect(page.getByRole('heading', {name: 'Stop these e-mails?'})).toBeVisible();
    expect(await getEmailKinds()).toContain('payment_waiting');

    await page.getByRole('button', {name: 'Unsubscribe'}).click();
    await expect(page.getByRole('heading', {name: 'You’re unsubscribed'})).toBeVisible();
    expect(await getEmailKinds()).toEqual(['membership']);
});

test('an open tab shows a notification whose click opens the order', async ({office, openApp}) => {
    const page = await openApp(office.ben, {permissions: ['notifications']});
    // Playwright cannot see or click system notifications, so the page keeps the objects.
    await page.addInitScript(`
        window.notifications = [];
        window.Notification = class extends Notification {
            constructor(...parameters) {
                super(...parameters);
                notifications.push(this);
            }
        };
    `);
    await Promise.all([page.waitForResponse('**/me/notifications'), page.reload()]);

    const order = await office.startOrder(office.anna);

    await expect
        .poll(() => page.evaluate('notifications.map(({title}) => title)'))
        .toEqual(['Lunch from Pizzeria Lucia']);
    await page.evaluate('notifications[0].dispatchEvent(new Event("click"))');
    await expect(page).toHaveURL(new RegExp(`/app/orders/${order.id}`));
});
