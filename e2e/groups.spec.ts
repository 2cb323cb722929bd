import type {Page} from '@playwright/test';

import type {Group, GroupCreate, GroupUpdate, MemberUpdate} from '../src/definitions/api';
import {expect, test} from './support/fixtures';

async function expectTodayOf(page: Page, groupName: string): Promise<void> {
    await expect(page.getByRole('button', {name: 'Switch group'})).toBeVisible();
    await expect(page.getByRole('heading', {name: groupName, exact: true})).toBeVisible();
}

async function requestCode(page: Page, email: string): Promise<void> {
    await page.getByLabel('E-mail address').fill(email);
    await page.getByRole('checkbox', {name: 'I am 16 or older'}).click();
    await page.getByRole('button', {name: 'Send me a code'}).click();
    await expect(page.getByLabel('Six-digit code')).toBeFocused();
}

test('a pending member reaches Today without a reload when an admin approves', async ({
    office,
    createUser,
    openApp,
}) => {
    await office.anna.patch(office.path, {domainDiscovery: true} satisfies GroupUpdate);
    const nora = await createUser('Nora Lind');
    const adminPage = await openApp(office.anna);
    const page = await openApp(nora);
    let loadCount = 0;
    page.on('load', () => loadCount++);

    await page.getByRole('button', {name: 'Request to join Studio Nord'}).click();
    await expect(page.getByRole('heading', {name: 'Request sent'})).toBeVisible();
    await adminPage.getByRole('button', {name: '1 person wants to join'}).click();
    await expect(adminPage.getByText(nora.email)).toBeVisible();
    await adminPage.getByRole('button', {name: 'Approve Nora Lind'}).click();

    await expectTodayOf(page, 'Studio Nord');
    await expect(adminPage.getByRole('heading', {name: '4 members'})).toBeVisible();
    expect(loadCount).toBe(0);
});

test('a member of another group enters the second group on approval', async ({office, createUser, openApp}) => {
    await office.anna.patch(office.path, {domainDiscovery: true} satisfies GroupUpdate);
    const nora = await createUser('Nora Lind');
    await nora.post('/groups', {name: 'Friday club', timezone: 'Europe/Berlin'} satisfies GroupCreate);
    const page = await openApp(nora);
    await page.getByRole('button', {name: 'Switch group'}).click();
    await page.getByRole('button', {name: 'Join or create a group'}).click();
    await page.getByRole('button', {name: 'Request to join Studio Nord'}).click();
    await expect(page.getByRole('heading', {name: 'Request sent'})).toBeVisible();

    await office.anna.patch(`${office.path}/members/${nora.id}`, {status: 'active'} satisfies MemberUpdate);

    await expectTodayOf(page, 'Studio Nord');
});

test('an invite link survives a restart before the code is entered', async ({office, openApp, inbox, emailDomain}) => {
    const email = `nora@${emailDomain}`;
    const firstPage = await openApp(null);
    await firstPage.goto(office.group.inviteUrl);
    await requestCode(firstPage, email);
    await inbox.readCode(email);

    const page = await firstPage.context().newPage();
    await firstPage.close();
    await page.goto('/');
    await requestCode(page, email);
    await page.keyboard.type(await inbox.readCode(email));
    await page.getByLabel('Your name').fill('Nora Lind');
    await page.getByRole('button', {name: 'Continue'}).click();
    await page.getByRole('button', {name: 'Join Studio Nord'}).click();

    await expectTodayOf(page, 'Studio Nord');
});

test('a removed member leaves Today, and the invite link makes them pending', async ({office, openApp}) => {
    const page = await openApp(office.ben);
    await expectTodayOf(page, 'Studio Nord');

    await office.anna.patch(`${office.path}/members/${office.ben.id}`, {status: 'removed'} satisfies MemberUpdate);
    await page.getByLabel('Invite link').fill(`Come back! ${office.group.inviteUrl}`);
    await page.getByRole('button', {name: 'Join Studio Nord'}).click();

    await expect(page.getByRole('heading', {name: 'Request sent'})).toBeVisible();
});

test('a group created with discovery is found from the same domain', async ({createUser, openApp}) => {
    const page = await openApp(await createUser('Nora Lind'));
    await page.getByRole('button', {name: 'Create group'}).click();
    await page.getByLabel('Group name').fill('Design team');
    await page.getByRole('switch', {name: 'Let colleagues find it'}).click();
    await page.getByRole('button', {name: 'Create group'}).click();
    await expectTodayOf(page, 'Design team');

    const otherPage = await openApp(await createUser('Omar Haddad'));

    await expect(otherPage.getByRole('button', {name: 'Request to join Design team'})).toBeVisible();
});

test('an admin corrects a refused schedule, previews it and saves it', async ({office, openApp}) => {
    const page = await openApp(office.anna, {path: '/group'});
    await page.getByRole('checkbox', {name: 'Thursday'}).click();
    await page.getByLabel('Deadline').fill('09:00');
    await expect(page.getByText('The deadline has to be after the poll opens.')).toBeVisible();

    await page.getByLabel('Deadline').fill('12:00');
    await page.getByRole('button', {name: 'Time zone'}).click();
    await page.getByLabel('Search by city or country').fill('portugal');
    await page.getByRole('radio', {name: 'Lisbon'}).click();
    await expect(page.getByText('Vote 10:00–12:00, then order until 12:20')).toBeVisible();
    await expect(page.getByText('Pizzeria Lucia').filter({visible: true})).toBeVisible();
    await page.getByRole('button', {name: 'Save changes'}).click();

    await expect(page.getByText('Changes saved')).toBeVisible();
    expect(await office.anna.get<Group>(office.path)).toMatchObject({
        orderWeekdays: [4],
        deadlineTime: '12:00',
        timezone: 'Europe/Lisbon',
    });
});
