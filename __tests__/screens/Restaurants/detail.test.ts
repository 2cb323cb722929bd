import {Linking} from 'react-native';

import type {RatingInput} from '../../../src/definitions/api';
import {buildGroupSummary, buildOrder, buildPoll, buildToday, pizzeria} from '../../../test/factories';
import {
    overlay,
    pressButton,
    pressControl,
    pressOverlayButton,
    pressTopBarButton,
    visibleScreen,
} from '../../../test/navigation';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import type {RouteRequest} from '../../../test/server/routing';
import {buildRestaurantServer, openRestaurant} from './openRestaurant';

test('the menu is grouped by category', async () => {
    await openRestaurant();

    expect(await visibleScreen.findByRole('heading', {name: 'Desserts'})).toBeOnTheScreen();
    expect(visibleScreen.getByText('Tiramisù')).toBeOnTheScreen();
});

test('closed weekdays are listed, and today is marked', async () => {
    await openRestaurant(buildRestaurantServer({closedWeekdays: [1, 2]}));

    expect(await visibleScreen.findByText('Closed on Monday and Tuesday')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Closed today')).toBeOnTheScreen();
});

test.each([
    ['Call 040 / 123 456', 'tel:040123456'],
    ['Website', 'https://lucia.example/'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openRestaurant(buildRestaurantServer({phone: '040 / 123 456', website: 'https://lucia.example/'}));

    await pressButton(buttonName);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a rating is saved and updates the average', async () => {
    const server = await openRestaurant();
    server.setRoute('PUT /restaurants/:id/rating', ({body: {stars}}: RouteRequest<RatingInput>) => {
        server.state.restaurants = [{...pizzeria, ownRating: stars, averageRating: stars, ratingCount: 1}];
    });

    await pressControl('radio', '4 stars');

    expect(await visibleScreen.findByText('4.0 (1)')).toBeOnTheScreen();
    expect(visibleScreen.getByRole('radio', {name: '4 stars'})).toBeChecked();
});

test('starting an order preselects the restaurant', async () => {
    await openRestaurant();

    await pressButton('Start an order here');

    expect(await visibleScreen.findByRole('radio', {name: 'Pickup'})).toBeOnTheScreen();
    expect(visibleScreen.getByText('Pizzeria Lucia')).toBeOnTheScreen();
});

describe('a restaurant in the open poll says when dishes are picked', () => {
    const NOTICE = 'This restaurant is in the poll. You pick dishes after voting ends at 11:30.';
    const openDuringPoll = () => openRestaurant(new InMemoryServer({today: buildToday({poll: buildPoll()})}));

    test('below its menu', async () => {
        await openDuringPoll();

        expect(await visibleScreen.findByText(NOTICE)).toBeOnTheScreen();
    });

    test('before a separate order is started', async () => {
        await openDuringPoll();

        await pressButton('Start an order here');

        await visibleScreen.findByRole('button', {name: 'Start order'});
        expect(visibleScreen.getByText(NOTICE)).toBeOnTheScreen();
    });
});

test('a collecting order is offered instead of a second order', async () => {
    await openRestaurant(new InMemoryServer({today: buildToday({orders: [buildOrder()]})}));

    expect(await visibleScreen.findByRole('button', {name: 'Join today’s order'})).toBeOnTheScreen();
});

test('sharing copies the restaurant to the selected group', async () => {
    const server = buildRestaurantServer();
    server.setRoute('GET /groups', () => [buildGroupSummary(), buildGroupSummary({id: 'flat', name: 'Our flat'})]);
    server.setRoute('POST /restaurants/:id/copies', () => pizzeria);
    await openRestaurant(server);

    await pressTopBarButton('More options');
    await pressOverlayButton('Share with another group');
    await pressOverlayButton('Our flat');

    expect(await overlay.findByText('Pizzeria Lucia is now in Our flat too')).toBeOnTheScreen();
    expect(server.getRequestBodies('POST /restaurants/:id/copies')).toEqual([{targetGroupId: 'flat'}]);
});

test('sharing without another group says why it is not possible', async () => {
    await openRestaurant();

    await pressTopBarButton('More options');
    await pressOverlayButton('Share with another group');

    expect(await overlay.findByText(/You’re not in another group yet/)).toBeOnTheScreen();
});

test('archiving returns to the list and can be undone', async () => {
    const server = await openRestaurant();
    server.setRoute('DELETE /restaurants/:id', () => server.state.restaurants.pop());
    server.setRoute('POST /restaurants/:id/restore', () => server.state.restaurants.push(pizzeria));

    await pressTopBarButton('More options');
    await pressOverlayButton('Archive');
    await overlay.findByText('Archive Pizzeria Lucia?');
    await pressOverlayButton('Archive');
    await visibleScreen.findByText('No restaurants yet');
    await pressOverlayButton('Undo');

    expect(await visibleScreen.findByText('Pizzeria Lucia')).toBeOnTheScreen();
});

test('an archived restaurant can be restored but not edited', async () => {
    await openRestaurant(buildRestaurantServer({archived: true}));

    expect(await visibleScreen.findByRole('button', {name: 'Restore'})).toBeOnTheScreen();
    expect(visibleScreen.queryByRole('button', {name: /^Edit/})).toBeNull();
});

test('an unknown restaurant shows the not-found state', async () => {
    await openRestaurant(new InMemoryServer({restaurants: []}));

    expect(await visibleScreen.findByText('That’s not here any more')).toBeOnTheScreen();
});
