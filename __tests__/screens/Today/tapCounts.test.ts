import {userEvent} from '@testing-library/react-native';

import {advanceTimers} from '../../../test/device';
import {buildOrder, buildOrderItem, buildShare, jonas, mia} from '../../../test/factories';
import {pressButton, topBar, visibleScreen} from '../../../test/navigation';
import {renderToday} from '../../../test/renderToday';

const CONFIRM_ROUTE = 'POST /orders/:orderId/arrivals/confirm';
const STATUS_ROUTE = 'PUT /orders/:orderId/status';
const SETTLE_ROUTE = 'POST /orders/:orderId/settlement';

const item = buildOrderItem({note: 'Extra basil'});
const order = buildOrder({status: 'delivered', items: [item], shares: [buildShare()]});
const settlement = {
    itemsVersion: 1,
    itemsCents: 950,
    missingItemsCents: 0,
    feesCents: 0,
    expectedTotalCents: 950,
    differenceCents: 0,
    totalCents: 950,
    shares: order.shares,
};

async function renderDeliveredOrder(user) {
    const {server} = await renderToday({orders: [order]}, {user});
    server.setRoute(CONFIRM_ROUTE, () =>
        server.updateOrder(order.id, {itemsVersion: 1, items: [{...item, arrivedQuantity: 1}]}),
    );
    server.setRoute(`${SETTLE_ROUTE}/preview`, () => settlement);
    server.setRoute(SETTLE_ROUTE, () => server.updateOrder(order.id, {status: 'settled'}));
    return server;
}

test('ordering the previous items takes one tap', async () => {
    const {server} = await renderToday({orders: [buildOrder()]}, {serverState: {previousItems: [item]}});

    await pressButton('Add my usual');
    await advanceTimers(100);

    expect(server.state.today.orders[0].items).toMatchObject([
        {userId: mia.id, name: 'Margherita', note: 'Extra basil'},
    ]);
});

test('confirming the arrival takes one tap', async () => {
    await renderDeliveredOrder(mia);

    await pressButton('Everything arrived');

    expect(await visibleScreen.findByText('Every dish is checked')).toBeOnTheScreen();
});

test('opening the arrival check to report a missing item takes one tap', async () => {
    await renderDeliveredOrder(mia);

    await pressButton('Something is missing');

    expect(await topBar.findByText('Arrival check')).toBeOnTheScreen();
});

test('settling a delivered order takes three taps', async () => {
    const server = await renderDeliveredOrder(jonas);

    await pressButton('Everything arrived');
    await pressButton('Settle the bill');
    await advanceTimers(500);
    await pressButton(/^Settle/);
    await advanceTimers(100);

    expect(server.state.today.orders[0].status).toBe('settled');
});

test('marking a locked order of an earlier date as delivered takes one tap', async () => {
    const {server} = await renderToday({orders: [{...order, status: 'locked', date: '2027-01-11'}]}, {user: jonas});
    server.setRoute(STATUS_ROUTE, ({body}) => server.updateOrder(order.id, body));

    await pressButton('Food is here');

    expect(await visibleScreen.findByText('Yesterday · Delivered')).toBeOnTheScreen();
});

test('a double tap does not reach the next step of the order', async () => {
    const {server} = await renderToday({orders: [{...order, status: 'ordered'}]}, {user: jonas});
    server.setRoute(STATUS_ROUTE, ({body}) => server.updateOrder(order.id, body));
    const confirmItems = jest.fn();
    server.setRoute(CONFIRM_ROUTE, confirmItems);

    await pressButton('Food is here');
    await advanceTimers(250);
    // `press` would wait for the end of the cooldown.
    await userEvent.press(visibleScreen.getByRole('button', {name: 'Everything arrived', busy: false}));
    await advanceTimers(100);

    expect(confirmItems).not.toHaveBeenCalled();
});
