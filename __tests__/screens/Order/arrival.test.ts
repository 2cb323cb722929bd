import {fireEventAsync} from '@testing-library/react-native';

import type {ArrivalsInput, Order} from '../../../src/definitions/api';
import {applyArrivals} from '../../../src/entities/orderArrival';
import {advanceTimers, POLL_INTERVAL_MS, setNetworkConnected} from '../../../test/device';
import {buildOrderItem, jonas, mia, priya} from '../../../test/factories';
import {overlay, pressButton, pressControl, pressOverlayButton, visibleScreen} from '../../../test/navigation';
import type {RouteRequest} from '../../../test/server/routing';
import {openOrder} from './orderApp';

const ARRIVALS_ROUTE = 'PUT /orders/:orderId/arrivals';
const CONFIRM_ROUTE = 'POST /orders/:orderId/arrivals/confirm';

const dessert = buildOrderItem({userId: priya.id, name: 'Tiramisù', unitPriceCents: 500});
const pizza = buildOrderItem();
const arancini = buildOrderItem({name: 'Arancini', unitPriceCents: 350, quantity: 3});

/** The server stores and answers an arrival request only when the test calls its entry in `responders`. */
async function openArrival(fields: Partial<Order> = {}, user = mia) {
    const {server, order} = await openOrder(
        {status: 'delivered', items: [dessert, pizza, arancini], ...fields},
        {user, subpath: '/arrival'},
    );
    const responders: (() => void)[] = [];
    server.setRoute(ARRIVALS_ROUTE, async ({body}: RouteRequest<ArrivalsInput>) => {
        await new Promise<void>(resolve => responders.push(resolve));
        server.updateToday({orders: server.state.today.orders.map(stored => applyArrivals(stored, body.items))});
    });
    server.setRoute(CONFIRM_ROUTE, () => new Promise(() => {}));
    return {server, order, responders};
}

test('the user’s own items come first', async () => {
    await openArrival();

    const titles = visibleScreen.getAllByText(/^\d× /).map(element => element.children.join(''));
    expect(titles).toEqual(['1× Margherita', '3× Arancini', '1× Tiramisù']);
});

test.each([
    ['a member has no', mia, 0],
    ['the orderer has', jonas, 2],
])('%s controls for another member’s item', async (_role, user, count) => {
    await openArrival({}, user);

    expect(visibleScreen.queryAllByRole('checkbox', {name: /Tiramisù, Priya/})).toHaveLength(count);
});

test('missing units come off the bill before the server answers', async () => {
    await openArrival();

    await pressControl('checkbox', 'Missing: Margherita, You');
    await pressControl('checkbox', 'Arrived: Arancini, You');
    await pressButton('One fewer: Arancini, You');

    expect(visibleScreen.getByText('2 of 3 arrived')).toBeVisible();
    expect(visibleScreen.getByText('€13.00 comes off the bill')).toBeVisible();
});

test('a second tap is sent after the first, whose response does not undo it', async () => {
    const {server, responders} = await openArrival();
    await pressControl('checkbox', 'Arrived: Margherita, You');
    await pressControl('checkbox', 'Missing: Margherita, You');
    expect(responders).toHaveLength(1);

    for (const sendResponse of responders) {
        sendResponse();
        await advanceTimers(POLL_INTERVAL_MS);
        expect(visibleScreen.getByRole('checkbox', {name: 'Missing: Margherita, You'})).toBeChecked();
    }

    expect(server.state.today.orders[0]?.items).toContainEqual({...pizza, arrivedQuantity: 0});
});

test('a tap on a checked control clears it', async () => {
    await openArrival({items: [{...pizza, arrivedQuantity: 1}]});

    await pressControl('checkbox', 'Arrived: Margherita, You');

    expect(visibleScreen.getByText('Not checked')).toBeVisible();
});

test('the second tap of a double tap does not clear the check', async () => {
    await openArrival();
    const getMissingControl = () => visibleScreen.getByRole('checkbox', {name: 'Missing: Margherita, You'});

    await fireEventAsync.press(getMissingControl());
    await fireEventAsync.press(getMissingControl());

    expect(getMissingControl()).toBeChecked();
});

test('a quick tap on another row clears its check', async () => {
    await openArrival({items: [{...pizza, arrivedQuantity: 1}, dessert]}, jonas);

    await fireEventAsync.press(visibleScreen.getByRole('checkbox', {name: /^Arrived: Tiramisù/}));
    await fireEventAsync.press(visibleScreen.getByRole('checkbox', {name: /^Arrived: Margherita/}));

    expect(visibleScreen.getByRole('checkbox', {name: /^Arrived: Margherita/})).not.toBeChecked();
});

test('a second tap after the double-tap timeout clears the check', async () => {
    await openArrival();
    await pressControl('checkbox', 'Missing: Margherita, You');
    await advanceTimers(500);

    await pressControl('checkbox', 'Missing: Margherita, You');

    expect(visibleScreen.getByRole('checkbox', {name: 'Missing: Margherita, You'})).not.toBeChecked();
});

test('a tap without a connection is reverted and reported', async () => {
    const {server} = await openArrival();
    await setNetworkConnected(server, false);

    await pressControl('checkbox', 'Arrived: Margherita, You');

    expect(await overlay.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(visibleScreen.getByRole('checkbox', {name: 'Arrived: Margherita, You'})).not.toBeChecked();
});

test('the progress follows other members', async () => {
    const {server, order} = await openArrival();

    server.updateOrder(order.id, {items: [{...dessert, arrivedQuantity: 1}, pizza, arancini]});
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('1 of 5 checked')).toBeVisible();
});

test('"The rest arrived" checks only the member’s unchecked items', async () => {
    const {server} = await openArrival({items: [dessert, {...pizza, arrivedQuantity: 0}, arancini]});

    await pressButton('The rest arrived');

    expect(server.getRequestBodies(CONFIRM_ROUTE)).toHaveLength(1);
    expect(visibleScreen.getByText('Missing')).toBeVisible();
    expect(visibleScreen.getByText('Waiting for Priya.')).toBeVisible();
});

test('the orderer cannot go on to settle while a check is being saved', async () => {
    await openArrival({}, jonas);

    await pressButton('Everything arrived');

    expect(visibleScreen.getByRole('button', {name: 'Settle the bill'})).toBeBusy();
});

test('a confirmation from the order offers the way to change it', async () => {
    const {server, order} = await openOrder({status: 'delivered', items: [pizza]});
    server.setRoute(CONFIRM_ROUTE, () => server.updateOrder(order.id, {items: [{...pizza, arrivedQuantity: 1}]}));
    await pressButton('Everything arrived');

    await pressOverlayButton('Change');

    expect(await visibleScreen.findByRole('checkbox', {name: 'Arrived: Margherita, You'})).toBeChecked();
});

test('a settled order is read-only', async () => {
    await openArrival({status: 'settled', items: [{...pizza, arrivedQuantity: 1}]});

    expect(visibleScreen.getByText('Arrived')).toBeVisible();
    expect(visibleScreen.queryByRole('checkbox')).toBeNull();
});

test.each([
    ['ordered', 'The food isn’t here yet'],
    ['cancelled', 'Order was cancelled'],
] as const)('status %s has nothing to check', async (status, title) => {
    await openArrival({status});

    expect(visibleScreen.getByText(title)).toBeVisible();
});
