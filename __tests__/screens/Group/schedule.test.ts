import {within} from '@testing-library/react-native';

import {buildRestaurant, pizzeria} from '../../../test/factories';
import {fillField, press, pressButton, pressControl, visibleScreen} from '../../../test/navigation';
import {renderSettings, saveChanges} from './renderSettings';

const PREVIEW_ROUTE = 'POST /groups/:groupId/schedule/preview';
const thursdayPoll = {
    date: '2027-01-14',
    opensAt: '2027-01-14T09:00:00Z',
    deadline: '2027-01-14T10:30:00Z',
    fixedRestaurantId: null,
};

async function toggleWeekday(name: string, groupLabel = 'Order days') {
    await press(within(await visibleScreen.findByLabelText(groupLabel)).getByRole('checkbox', {name}));
}

test('saving sends only the changed settings', async () => {
    const {server} = await renderSettings({group: {orderWeekdays: [5]}});

    await toggleWeekday('Tuesday');
    await fillField('Poll opens', '09:30');
    await pressControl('radio', 'Several');

    expect(await saveChanges(server)).toEqual({orderWeekdays: [2, 5], pollOpenTime: '09:30', voteMode: 'multi'});
});

test('reverting a change leaves nothing to save', async () => {
    await renderSettings();

    await toggleWeekday('Tuesday');
    await toggleWeekday('Tuesday');

    expect(visibleScreen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
});

test('the order window is chosen from a list', async () => {
    const {server} = await renderSettings();

    await pressButton(/Time to order/);
    await pressControl('radio', '45 min');

    expect(await saveChanges(server)).toEqual({orderWindowMinutes: 45});
});

describe('the preview', () => {
    async function previewThursday(occurrenceFields = {}, restaurants = [buildRestaurant({name: 'Sushi Kaito'})]) {
        const {server} = await renderSettings();
        server.setRoute(PREVIEW_ROUTE, () => ({nextOccurrence: {...thursdayPoll, ...occurrenceFields}, restaurants}));
        await toggleWeekday('Thursday');
        await visibleScreen.findByText('Thursday, 14 January');
        return server;
    }

    test('shows the times and restaurants of the unsaved schedule', async () => {
        const server = await previewThursday();

        expect(visibleScreen.getByText('Vote 10:00–11:30, then order until 11:50')).toBeOnTheScreen();
        expect(visibleScreen.getByText('Sushi Kaito')).toBeOnTheScreen();
        expect(server.getRequestBodies(PREVIEW_ROUTE).at(-1)).toEqual({orderWeekdays: [4]});
    });

    test('says that a poll without favourites starts empty', async () => {
        await previewThursday({}, []);

        expect(visibleScreen.getByText(/It would start empty/)).toBeOnTheScreen();
    });

    test('shows an order for a fixed restaurant', async () => {
        await previewThursday({fixedRestaurantId: pizzeria.id}, [pizzeria]);

        expect(visibleScreen.getByText('No poll. Order 10:00–11:30')).toBeOnTheScreen();
    });

    test('warns that a poll whose time has come opens at once', async () => {
        await previewThursday({opensAt: '2027-01-12T09:00:00Z'});

        expect(visibleScreen.getByText(/opens right away/)).toBeOnTheScreen();
    });

    test.each([
        ['schedule_deadline_too_early', 422, 'The deadline has to be after the poll opens.'],
        ['schedule_restaurant_closed', 422, 'The fixed restaurant is closed on one of those days.'],
        ['internal_error', 500, 'We couldn’t load the next poll.'],
    ] as const)('shows the error %s before saving', async (code, status, expectedText) => {
        const {server} = await renderSettings({group: {fixedRestaurantId: pizzeria.id}});
        server.setRouteError(PREVIEW_ROUTE, status, code);

        await toggleWeekday('Monday');

        expect(await visibleScreen.findByText(expectedText)).toBeOnTheScreen();
    });
});

describe('the fixed restaurant', () => {
    test('can be limited to some order days', async () => {
        const {server} = await renderSettings({group: {orderWeekdays: [2, 5]}});

        await pressButton(/Fixed restaurant/);
        await pressControl('radio', /Pizzeria Lucia/);
        await toggleWeekday('Friday', 'Days with the fixed restaurant');

        expect(await saveChanges(server)).toEqual({fixedRestaurantId: pizzeria.id, fixedWeekdays: [5]});
    });

    test('is checked in the restaurant list', async () => {
        await renderSettings({group: {fixedRestaurantId: pizzeria.id}});

        await pressButton(/Fixed restaurant/);

        expect(await visibleScreen.findByRole('radio', {name: /Pizzeria Lucia/})).toBeChecked();
    });

    test('is cleared with its weekdays', async () => {
        const {server} = await renderSettings({
            group: {orderWeekdays: [2, 5], fixedRestaurantId: pizzeria.id, fixedWeekdays: [5]},
        });

        await pressButton(/Fixed restaurant/);
        await pressButton('No fixed restaurant');

        expect(await saveChanges(server)).toEqual({fixedRestaurantId: null, fixedWeekdays: []});
    });
});

describe('skipped dates', () => {
    async function enterRange(firstDate: string, lastDate: string) {
        await pressButton(/Skipped dates/);
        await fillField('Skip from', firstDate);
        await fillField('Up to and including', lastDate);
    }

    test('are added as a range', async () => {
        const {server} = await renderSettings({group: {skippedDates: ['2027-05-06']}});

        await enterRange('2027-03-27', '2027-03-29');
        await pressButton('Skip 3 days');
        await pressButton('Done');

        expect(await saveChanges(server)).toEqual({
            skippedDates: ['2027-03-27', '2027-03-28', '2027-03-29', '2027-05-06'],
        });
    });

    test('are removed as a range', async () => {
        const {server} = await renderSettings({group: {skippedDates: ['2027-01-31', '2027-02-01', '2027-05-06']}});

        await pressButton(/Skipped dates/);
        await pressButton('Stop skipping 31 Jan – 1 Feb');
        await pressButton('Done');

        expect(await saveChanges(server)).toEqual({skippedDates: ['2027-05-06']});
    });

    test('that have passed are not shown', async () => {
        await renderSettings({group: {skippedDates: ['2027-01-01', '2027-05-06']}});

        expect(visibleScreen.getByText('6 May')).toBeOnTheScreen();
    });

    test.each([
        ['2027-01-11', '2027-01-13', 'Choose today or a later date.'],
        ['2027-03-29', '2027-03-26', 'The last day can’t be before the first.'],
        ['2027-03-26', '2029-03-26', 'You can skip up to 366 days in all.'],
    ])('from %s to %s are refused', async (firstDate, lastDate, expectedError) => {
        await renderSettings();

        await enterRange(firstDate, lastDate);

        expect(visibleScreen.getByText(expectedError)).toBeOnTheScreen();
        expect(visibleScreen.getByRole('button', {name: 'Add'})).toBeDisabled();
    });
});

describe('the time zone list', () => {
    async function searchTimezones(searchText: string) {
        const {server} = await renderSettings();
        server.setRoute('GET /timezones', () => [
            {id: 'Europe/Berlin', city: 'Berlin', country: 'Germany', utcOffset: '+01:00'},
            {id: 'America/Sao_Paulo', city: 'São Paulo', country: 'Brazil', utcOffset: '-03:00'},
        ]);
        await pressButton(/Time zone/);
        await visibleScreen.findByRole('radio', {name: 'Berlin', checked: true});
        await fillField('Search by city or country', searchText);
        return server;
    }

    test.each(['sao paulo', 'brazil'])('finds a zone by %s', async searchText => {
        const server = await searchTimezones(searchText);

        await press(visibleScreen.getByRole('radio'));

        expect(await saveChanges(server)).toEqual({timezone: 'America/Sao_Paulo'});
    });

    test('says what to try when nothing matches', async () => {
        await searchTimezones('Wuppertal');

        expect(visibleScreen.getByText('Try your country or its capital.')).toBeOnTheScreen();
    });
});
