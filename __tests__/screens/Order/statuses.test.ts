import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {buildOrder, buildOrderItem, jonas, mia, priya} from '../../../test/factories';
import {pressButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {openOrder} from './orderApp';

const items = [buildOrderItem()];

test.each([
    ['locked', 'Jonas is sending it to the restaurant.', 'View my share'],
    ['ordered', 'Jonas lets you know when it’s here.', 'View my share'],
    ['delivered', 'Jonas settles the bill once every dish is checked.', 'Everything arrived'],
    ['settled', 'The bill is settled', 'View my share'],
    ['cancelled', 'Order was cancelled', 'Write a message'],
] as const)('a %s order explains its status and offers the next step', async (status, text, action) => {
    await openOrder({status, items});

    expect(visibleScreen.getByText(text)).toBeVisible();
    expect(visibleScreen.getByRole('button', {name: action})).toBeVisible();
});

test('the menu closes at the deadline without the server', async () => {
    const {server} = await openOrder({items, deadline: '2027-01-12T10:00:10Z'});
    await setNetworkConnected(server, false);

    await advanceTimers(11_000);

    expect(visibleScreen.getByText('Order is locked')).toBeVisible();
    expect(visibleScreen.queryByLabelText('Search menu')).toBeNull();
});

test('a member sees the pickup time', async () => {
    await openOrder({status: 'ordered', mode: 'pickup', pickupTime: '12:15', items});

    expect(visibleScreen.getByText('Pickup at 12:15')).toBeVisible();
});

test.each(['collecting', 'locked'] as const)('a member claims a %s order and gets the orderer’s tabs', async status => {
    const {server, order} = await openOrder({status, ordererId: null, items});
    server.setRoute('PUT /orders/:orderId/orderer', () => server.updateOrder(order.id, {ordererId: mia.id}));
    expect(visibleScreen.queryByRole('tab', {name: 'By dish'})).toBeNull();

    await pressButton('I’ll order for everyone');

    expect(await visibleScreen.findByRole('tab', {name: 'By dish'})).toBeVisible();
});

test('a member sees who changed their own items only', async () => {
    const change = {itemId: 'item', actorId: jonas.id, itemName: 'Margherita', unitPriceCents: 900};
    await openOrder({
        items,
        itemChanges: [
            {...change, id: 1, userId: mia.id, kind: 'price_changed'},
            {...change, id: 2, userId: priya.id, kind: 'removed'},
        ],
    });

    expect(visibleScreen.getByText('Jonas corrected the price of your Margherita. It was €9.00.')).toBeVisible();
});

test('an order that is loading shows a skeleton', async () => {
    const server = new InMemoryServer();
    server.setRoute('GET /orders/:orderId', () => new Promise(() => {}));

    await renderApp({server, link: `/orders/${buildOrder().id}`});

    expect(visibleScreen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('an unknown order shows the not-found state', async () => {
    await renderApp({link: `/orders/${buildOrder().id}`});

    expect(await visibleScreen.findByText('That’s not here any more')).toBeVisible();
});
