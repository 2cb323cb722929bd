import type {Order} from '../../../src/definitions/api';
import {advanceTimers, POLL_INTERVAL_MS} from '../../../test/device';
import {buildOrderItem, jonas, mia, priya} from '../../../test/factories';
import {pressButton, pressControl, visibleScreen} from '../../../test/navigation';
import {selectOption} from '../../../test/selectOption';
import {openOrder, runCommand} from './orderApp';

const OFFER_ROUTE = 'POST /orders/:orderId/handover';
const CANCEL_ROUTE = 'DELETE /orders/:orderId/handover';
const handover = {offeredById: jonas.id, recipientId: mia.id, alreadyPaid: false, expiresAt: '2027-01-12T10:15:00Z'};
const INCOMING_TITLE = 'Jonas asks you to take over this order';

async function openHandoverSheet(fields: Partial<Order> = {}) {
    const {server} = await openOrder({items: [buildOrderItem()], ...fields}, {user: jonas});
    server.setRoute(OFFER_ROUTE, () => {});
    await runCommand('Hand over');
    await selectOption('Who takes over?', mia.displayName);
    return server;
}

test.each([
    ['the orderer', jonas],
    ['an admin', priya],
])('%s offers the order to a member', async (_role, orderer) => {
    const server = await openHandoverSheet({ordererId: orderer.id});

    await pressButton('Send offer');

    expect(server.getRequestBodies(OFFER_ROUTE)).toEqual([{recipientId: mia.id}]);
});

test('a placed order is offered only after the payment question is answered', async () => {
    const server = await openHandoverSheet({status: 'ordered'});
    await pressButton('Send offer');
    expect(visibleScreen.getByText(/Choose one/)).toBeVisible();

    await pressControl('radio', 'Yes, it’s paid');
    await pressButton('Send offer');

    expect(server.getRequestBodies(OFFER_ROUTE)).toEqual([{recipientId: mia.id, alreadyPaid: true}]);
});

test('the payment question is omitted once a previous orderer has paid', async () => {
    await openHandoverSheet({status: 'ordered', paidById: priya.id});

    expect(visibleScreen.queryByRole('radio')).toBeNull();
});

test('the recipient accepts and gets the orderer’s tabs', async () => {
    const {server, order} = await openOrder({handover});
    server.setRoute(`${OFFER_ROUTE}/accept`, () => server.updateOrder(order.id, {ordererId: mia.id, handover: null}));

    await pressButton('Accept');

    expect(await visibleScreen.findByRole('tab', {name: 'By dish'})).toBeVisible();
});

test('the recipient learns that they will owe an orderer who has paid', async () => {
    await openOrder({status: 'ordered', handover: {...handover, alreadyPaid: true}});

    expect(visibleScreen.getByText(/Jonas has already paid the restaurant/)).toBeVisible();
});

test.each([
    ['Decline', mia],
    ['Withdraw offer', jonas],
])('"%s" ends the offer', async (name, user) => {
    const {server, order} = await openOrder({handover}, {user});
    server.setRoute(CANCEL_ROUTE, () => server.updateOrder(order.id, {handover: null}));

    await pressButton(name);

    expect(visibleScreen.queryByRole('button', {name})).toBeNull();
});

test.each([
    ['Mia has taken over', mia],
    ['Mia didn’t take over', jonas],
])('the sender of an offer is told "%s"', async (expectedTitle, orderer) => {
    const {server, order} = await openOrder({handover}, {user: jonas});

    server.updateOrder(order.id, {handover: null, ordererId: orderer.id});
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText(expectedTitle)).toBeVisible();
});

test('a sender whose tab closes with the hand-over is told that it was accepted', async () => {
    const {server, order} = await openOrder({handover}, {user: jonas});
    await pressControl('tab', 'By dish');

    server.updateOrder(order.id, {handover: null, ordererId: mia.id});
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('Mia has taken over')).toBeVisible();
});

test('a dismissed outcome stays dismissed on another tab', async () => {
    const {server, order} = await openOrder({handover}, {user: jonas});
    server.updateOrder(order.id, {handover: null});
    await advanceTimers(POLL_INTERVAL_MS);

    await pressButton('Dismiss');
    await pressControl('tab', 'By dish');

    expect(visibleScreen.queryByText('Mia didn’t take over')).toBeNull();
});

test('a second tap does not repeat a pending withdrawal', async () => {
    const {server} = await openOrder({handover}, {user: jonas});
    server.setRoute(CANCEL_ROUTE, () => new Promise(() => {}));

    await pressButton('Withdraw offer');
    await pressButton('Withdraw offer');

    expect(server.getRequestBodies(CANCEL_ROUTE)).toHaveLength(1);
});

test('the offer disappears when it expires', async () => {
    await openOrder({handover: {...handover, expiresAt: '2027-01-12T10:00:02Z'}});
    expect(visibleScreen.getByText(INCOMING_TITLE)).toBeVisible();

    await advanceTimers(3000);

    expect(visibleScreen.queryByText(INCOMING_TITLE)).toBeNull();
});

test('another member does not see the offer', async () => {
    await openOrder({handover}, {user: priya});

    expect(visibleScreen.queryByText(/take over/)).toBeNull();
});
