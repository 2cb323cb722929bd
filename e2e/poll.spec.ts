import {ok} from 'node:assert';

import type {GroupUpdate, PollDeadlineInput} from '../src/definitions/api';
import {expect, test} from './support/fixtures';
import {formatInstantAfter} from './support/Office';

test('a scheduled poll with two volunteers ends with two orders in the switcher', async ({office, openApp}) => {
    await office.addRestaurant({name: 'Sushi Kaito', cuisine: 'sushi', favourite: true});
    const benPage = await openApp(office.ben);
    const caraPage = await openApp(office.cara);
    const choices = [
        {page: benPage, restaurantName: 'Pizzeria Lucia'},
        {page: caraPage, restaurantName: 'Sushi Kaito'},
    ];
    await expect(benPage.getByRole('heading', {name: 'No lunch planned today'})).toBeVisible();

    await test.step('the scheduler opens the poll with the favourites', async () => {
        const schedule = {orderWeekdays: [1, 2, 3, 4, 5, 6, 7], pollOpenTime: '12:00', deadlineTime: '14:00'};
        await office.anna.patch(office.path, schedule satisfies GroupUpdate);
        await expect(benPage.getByRole('checkbox')).toContainText(['Pizzeria Lucia', 'Sushi Kaito']);
    });

    await test.step('both members vote and volunteer', async () => {
        for (const {page, restaurantName} of choices) {
            await page.getByRole('checkbox', {name: restaurantName}).click();
            await page.getByRole('button', {name: `I’ll order for us from ${restaurantName}`}).click();
        }
        await expect(benPage.getByRole('checkbox', {name: 'Sushi Kaito, 1 vote. Cara will order'})).toBeVisible();
        await expect(caraPage.getByRole('checkbox', {name: 'Pizzeria Lucia, 1 vote. Ben will order'})).toBeVisible();
    });

    await test.step('the scheduler closes the poll, and each switcher opens on the member’s order', async () => {
        const {poll} = await office.getToday();
        ok(poll);
        await office.anna.put(`/polls/${poll.id}/deadline`, {
            deadline: formatInstantAfter(0.1),
        } satisfies PollDeadlineInput);
        for (const {page, restaurantName} of choices) {
            await page.getByRole('radiogroup').waitFor();
            await expect(page.getByRole('radio')).toHaveText(['Pizzeria Lucia', 'Sushi Kaito']);
            await expect(page.getByRole('radio', {name: restaurantName})).toBeChecked();
        }
    });
});

test('undoing an offline opt-out keeps the vote and the volunteer on the server', async ({office, openApp}) => {
    await office.startPoll();
    const page = await openApp(office.ben);
    await page.getByRole('checkbox', {name: 'Pizzeria Lucia'}).click();
    await page.getByRole('button', {name: 'I’ll order for us from Pizzeria Lucia'}).click();
    await expect(page.getByText('You will order')).toBeVisible();
    await page.context().setOffline(true);

    await page.getByRole('switch', {name: 'Not joining today'}).click();
    await page.getByRole('button', {name: 'Undo'}).click();
    await expect(page.getByText('You’re offline. 3 changes are not sent yet.')).toBeVisible();
    const lastResponse = page.waitForResponse(response =>
        /restore_volunteer/.test(response.request().postData() ?? ''),
    );
    await page.context().setOffline(false);
    await lastResponse;

    expect(await office.getToday()).toMatchObject({
        optedOutUserIds: [],
        poll: {options: [{voterIds: [office.ben.id], volunteerId: office.ben.id}]},
    });
});
