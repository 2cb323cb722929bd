import {waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import type {Order} from '../../../src/definitions/api';
import {addLatency, advanceTimers, LATENCY_MS, POLL_INTERVAL_MS} from '../../../test/device';
import {buildOrderItem, jonas, pizzeria, priya, tiramisu} from '../../../test/factories';
import {
    fillField,
    overlay,
    pressButton,
    pressControl,
    pressOverlayButton,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {selectOption} from '../../../test/selectOption';
import {openOrder, runCommand, STATUS_ROUTE} from './orderApp';

const miasPizza = buildOrderItem({note: 'Extra basil'});
const priyasPizza = buildOrderItem({userId: priya.id});
const belowMinimum = {restaurant: {...pizzeria, minOrderCents: 1500}, items: [buildOrderItem({unitPriceCents: 1200})]};

async function openOverview(fields: Partial<Order> = {}, tabName = 'By dish') {
    const app = await openOrder(
        {items: [miasPizza, priyasPizza], ...fields},
        {user: jonas, today: {deliveryAddress: 'Torstraße 1'}},
    );
    await pressControl('tab', tabName);
    return app;
}

test('the minimum of €15.00 is reached when a member adds €4.00 to €12.00', async () => {
    const {server, order} = await openOverview(belowMinimum);
    expect(visibleScreen.getByText('€3.00 to go')).toBeVisible();

    server.updateOrder(order.id, {items: [...order.items, buildOrderItem({unitPriceCents: 400})]});
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('Minimum reached')).toBeVisible();
});

test('the list by dish sums a dish and names its owners', async () => {
    await openOverview();

    expect(visibleScreen.getByRole('button', {name: 'Mia (Extra basil), Priya'})).toHaveTextContent(/2×.*€19.00/);
});

test('the orderer sees who has not chosen yet', async () => {
    await openOverview({items: [miasPizza]});

    expect(visibleScreen.getByText('Waiting for Priya')).toBeVisible();
});

test('the order advances from collecting to delivered', async () => {
    const {server} = await openOverview();

    await pressButton('Lock order');
    await pressButton('Mark as ordered');
    await pressOverlayButton('Yes, it’s ordered');
    await pressButton('Food is here');

    expect(server.getRequestBodies(STATUS_ROUTE)).toEqual([
        {status: 'locked'},
        {status: 'ordered'},
        {status: 'delivered'},
    ]);
});

test('a locked order can skip to delivered', async () => {
    await openOverview({status: 'locked'});

    await runCommand('Food is here');

    expect(await visibleScreen.findByText('The food is here')).toBeVisible();
});

test('an empty order cannot be locked', async () => {
    await openOverview({items: []});

    expect(visibleScreen.getByRole('button', {name: 'Lock order'})).toBeDisabled();
});

test('locking below the minimum asks first', async () => {
    const {server} = await openOverview(belowMinimum);

    await pressButton('Lock order');

    expect(overlay.getByText('The order is €3.00 short of the restaurant’s minimum.')).toBeOnTheScreen();
    expect(server.getRequestBodies(STATUS_ROUTE)).toEqual([]);
});

test('the order is not locked while an own item is unsent', async () => {
    const {server} = await openOverview({}, 'Menu');
    server.setRouteError('POST /outbox', 503, 'server_busy');
    await pressButton('Add Tiramisù');
    await pressControl('tab', 'By dish');

    await pressButton('Lock order');

    expect(server.getRequestBodies(STATUS_ROUTE)).toEqual([]);
    expect(await overlay.findByText(/Still not sent/)).toBeOnTheScreen();
});

test('the order text goes to the share sheet', async () => {
    const {adapters} = await openOverview();

    await pressButton('Share order text');

    expect(adapters.sharing.texts).toEqual([expect.stringContaining('Please deliver to: Torstraße 1')]);
});

test('the order text is copied', async () => {
    const {adapters} = await openOverview();

    await pressButton('Copy order text');

    expect(adapters.clipboard.text).toContain('1× Margherita (Extra basil)');
});

test('a call dials the restaurant’s number without its formatting', async () => {
    await openOverview({restaurant: {...pizzeria, phone: '+49 (0)30 23125-101'}});

    await pressButton('Call the restaurant');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+493023125101');
});

test('the orderer switches to pickup and sets its time', async () => {
    const {server} = await openOverview();
    await pressControl('radio', 'Pickup');
    await pressButton(/Pickup time/);
    await fillField('When do you pick it up?', '12:15');

    await pressButton('Save');

    expect(server.state.today.orders).toMatchObject([{mode: 'pickup', pickupTime: '12:15'}]);
});

test('a mode chosen while the previous one is being saved is saved after it', async () => {
    const {server} = await openOverview();
    addLatency(server);

    await pressControl('radio', 'Pickup');
    await pressControl('radio', 'Delivery');
    await advanceTimers(5 * LATENCY_MS);

    expect(server.getRequestBodies('PATCH /orders/:orderId')).toEqual([{mode: 'pickup'}, {mode: 'delivery'}]);
});

test('an extension counts from the current deadline', async () => {
    await openOverview();
    await runCommand('Extend the deadline');
    await pressControl('radio', '+15 min');

    await pressButton('Close at 12:05');

    expect(await topBar.findByText('Closes 12:05 · 1 h 5 min left')).toBeVisible();
});

test('a locked order reopens with a new deadline', async () => {
    await openOverview({status: 'locked'});
    await runCommand('Reopen the order');

    await pressButton('Reopen until 11:15');

    expect(await topBar.findByText('Closes 11:15 · 15 min left')).toBeVisible();
});

test('cancelling needs a confirmation', async () => {
    const {server} = await openOverview();
    await runCommand('Cancel the order');
    expect(server.getRequestBodies(STATUS_ROUTE)).toEqual([]);

    await pressOverlayButton('Cancel the order');

    expect(await visibleScreen.findByText('Order was cancelled')).toBeVisible();
});

test('a price correction by dish covers all its items', async () => {
    const route = 'PUT /orders/:orderId/item-prices';
    const {server} = await openOverview({status: 'ordered'});
    server.setRoute(route, () => {});
    await pressButton(/Margherita/);
    await fillField('Price each', '10,5');

    await pressButton('Save');

    expect(server.getRequestBodies(route)).toEqual([{itemIds: [miasPizza.id, priyasPizza.id], unitPriceCents: 1050}]);
});

test('a refused price correction keeps the typed price and says why', async () => {
    const {server} = await openOverview();
    server.setRouteError('PUT /orders/:orderId/item-prices', 403, 'orderer_required');
    await pressButton(/Margherita/);
    await fillField('Price each', '10,5');

    await pressButton('Save');

    expect(await visibleScreen.findByText('Only the orderer can do that.')).toBeVisible();
    expect(visibleScreen.getByLabelText('Price each')).toHaveDisplayValue('10,5');
});

test('the orderer removes a member’s item', async () => {
    const {server, order} = await openOverview({}, 'By person');
    server.setRoute(`DELETE /orders/:orderId/items/${miasPizza.id}`, () =>
        server.updateOrder(order.id, {items: [priyasPizza]}),
    );
    await pressButton(/Extra basil/);
    await pressOverlayButton('Remove from the order');

    await pressOverlayButton('Remove');

    await waitFor(() => expect(visibleScreen.queryByText('Mia Keller')).not.toBeOnTheScreen());
    expect(visibleScreen.getByText('Priya Nair')).toBeVisible();
});

describe('an item for a member', () => {
    const route = 'POST /orders/:orderId/items';

    async function openMemberItemSheet() {
        const {server} = await openOverview({status: 'locked'});
        server.setRoute(route, () => {});
        await runCommand('Add a dish for someone');
        await pressButton(/Tiramisù/);
        return server;
    }

    test('is added after the lock', async () => {
        const server = await openMemberItemSheet();
        await selectOption('Who is it for?', priya.displayName);

        await pressButton('Add €4.00');

        expect(server.getRequestBodies(route)).toMatchObject([
            {userId: priya.id, menuItemId: tiramisu.id, quantity: 1},
        ]);
    });

    test('requires its owner', async () => {
        await openMemberItemSheet();

        await pressButton('Add €4.00');

        expect(visibleScreen.getByText('Choose who it’s for')).toBeVisible();
    });
});
