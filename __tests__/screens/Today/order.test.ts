import {setNetworkConnected} from '../../../test/device';
import {
    buildOrder,
    buildOrderItem,
    buildShare,
    buildToday,
    jonas,
    mia,
    priya,
    START_TIME,
} from '../../../test/factories';
import {buildBalance, buildPaymentRequest} from '../../../test/ledgerFactories';
import {pressButton, visibleScreen} from '../../../test/navigation';
import {advanceSeconds, renderToday} from '../../../test/renderToday';

const USERS = {member: mia, orderer: jonas, 'non-participant': priya};
const item = buildOrderItem();

function renderOrder(fields, options) {
    const shares = [buildShare({feesCents: 150, totalCents: 1100})];
    return renderToday({orders: [buildOrder({items: [item], shares, ...fields})]}, options);
}

test.each([
    ['collecting', 'member', 'Jonas orders at 11:50 · Delivery', 'Add dishes'],
    ['collecting', 'orderer', 'You order at 11:50 · Delivery', 'Add dishes'],
    ['collecting', 'non-participant', 'Jonas orders at 11:50 · Delivery', 'Add dishes'],
    ['locked', 'member', 'Jonas is placing the order · Delivery', 'View my share'],
    ['locked', 'orderer', 'Ready for you to order · Delivery', 'Place the order'],
    ['locked', 'non-participant', 'You’re not part of this order.', 'Start an order'],
    ['ordered', 'member', 'Pizzeria Lucia · Ordered by Jonas', 'View my share'],
    ['ordered', 'orderer', 'Pizzeria Lucia · Ordered by you', 'Food is here'],
    ['ordered', 'non-participant', 'Ordered by Jonas', 'Start an order'],
    ['delivered', 'member', 'The food is here', 'Everything arrived'],
    ['delivered', 'orderer', 'Pizzeria Lucia · Delivered 11:00', 'Everything arrived'],
    ['delivered', 'non-participant', 'Delivered 11:00', 'Start an order'],
    ['settled', 'member', 'Pizzeria Lucia · Settled by Jonas', 'View my share'],
    ['settled', 'orderer', 'Pizzeria Lucia · Settled by you', 'View my share'],
    ['cancelled', 'member', 'Nobody pays anything for this order.', 'Start an order'],
])('a %s order shows the %s "%s" and the button "%s"', async (status, role, text, buttonLabel) => {
    await renderOrder({status, deliveredAt: START_TIME}, {user: USERS[role]});

    expect(await visibleScreen.findByText(text)).toBeOnTheScreen();
    expect(visibleScreen.getByLabelText(buttonLabel)).toBeOnTheScreen();
});

test('the orderer is told apart from a member of the same first name who is not in the order', async () => {
    const members = [...buildToday().members, {id: 'namesake-id', displayName: 'Jonas Lind', role: 'member'}];

    await renderToday({members, orders: [buildOrder()]});

    expect(await visibleScreen.findByText('Jonas W. orders at 11:50 · Delivery')).toBeOnTheScreen();
});

test('a member who missed the deadline is led to ask the orderer', async () => {
    await renderOrder({status: 'locked'}, {user: priya});
    await visibleScreen.findByText('Too late? Jonas can still add a dish for you.');

    await pressButton('Write a message');

    expect(await visibleScreen.findByLabelText('Message')).toBeOnTheScreen();
});

test('the card shows the countdown and the current step', async () => {
    await renderOrder({});

    expect(await visibleScreen.findByRole('timer', {name: '50 min left'})).toBeOnTheScreen();
    expect(visibleScreen.getByLabelText('Collecting, step 1 of 5')).toBeOnTheScreen();
});

test('a narrow screen names only the current step', async () => {
    await renderOrder({status: 'locked'}, {windowWidth: 320});

    expect(await visibleScreen.findByText('Locked, step 2 of 5')).toBeOnTheScreen();
    expect(visibleScreen.queryByText('Collecting')).toBeNull();
});

test('a share with a receipt difference names the difference', async () => {
    await renderOrder({status: 'settled', shares: [buildShare({differenceCents: 400, totalCents: 1350})]});

    expect(await visibleScreen.findByText('With the receipt difference')).toBeOnTheScreen();
});

test('an item that is still unsent at the deadline refers the user to the orderer', async () => {
    const deadline = new Date(Date.parse(START_TIME) + 10_000).toISOString();
    const {server} = await renderOrder({items: [], deadline}, {serverState: {previousItems: [item]}});
    await visibleScreen.findByText('Order my usual');
    await setNetworkConnected(server, false);
    await pressButton('Add my usual');

    await advanceSeconds(server, 11);

    expect(visibleScreen.getByText('The deadline has passed, so tell the orderer yourself.')).toBeOnTheScreen();
});

test('the share includes the fees', async () => {
    await renderOrder({});

    expect(await visibleScreen.findByRole('button', {name: /My share so far/})).toHaveTextContent(
        /With €1.50 of the fees€11.00/,
    );
});

test('the settled share includes corrections', async () => {
    const correction = {id: 'c1', userId: mia.id, amountCents: -100, note: null, itemId: null, createdAt: START_TIME};
    await renderOrder({status: 'settled', corrections: [correction]});

    expect(await visibleScreen.findByText('€10.00')).toBeOnTheScreen();
});

test('a partly arrived item shows the price of the arrived units', async () => {
    await renderOrder({status: 'delivered', items: [buildOrderItem({quantity: 3, arrivedQuantity: 2})]});

    expect(await visibleScreen.findByText('2 of 3 arrived')).toBeOnTheScreen();
    expect(visibleScreen.getByText('€19.00')).toBeOnTheScreen();
});

test.each([
    [2, '2× Margherita'],
    [0, 'Didn’t arrive'],
])('another member’s item of which %i of 3 units arrived is listed as "%s"', async (arrivedQuantity, expectedText) => {
    const otherItem = buildOrderItem({userId: priya.id, name: 'Margherita', quantity: 3, arrivedQuantity});
    await renderOrder({status: 'delivered', items: [item, otherItem]});

    expect(await visibleScreen.findByText(expectedText)).toBeOnTheScreen();
});

test('an unsent item is marked and withholds the share', async () => {
    const {server} = await renderOrder({items: [], shares: []}, {serverState: {previousItems: [item]}});
    await visibleScreen.findByText('Order my usual');
    await setNetworkConnected(server, false);

    await pressButton('Add my usual');

    expect(visibleScreen.getByText('Not sent yet')).toBeOnTheScreen();
    expect(visibleScreen.getByRole('button', {name: /My share so far/})).not.toHaveTextContent(/€/);
});

test('a pickup order shows its pickup time', async () => {
    await renderOrder({status: 'ordered', mode: 'pickup', pickupTime: '12:30'});

    expect(await visibleScreen.findByText(/Pickup at 12:30/)).toBeOnTheScreen();
});

test('an unread message is previewed', async () => {
    await renderOrder({
        messages: [{id: 'message-id', userId: jonas.id, text: 'Out of tiramisu', createdAt: START_TIME}],
    });

    expect(await visibleScreen.findByText('Out of tiramisu')).toBeOnTheScreen();
});

test('a member sees who removed their item', async () => {
    const change = {
        id: 1,
        itemId: item.id,
        userId: mia.id,
        actorId: jonas.id,
        itemName: item.name,
        unitPriceCents: 950,
    };
    await renderOrder({items: [], itemChanges: [{...change, kind: 'removed'}]});

    expect(await visibleScreen.findByText('Jonas removed your Margherita.')).toBeOnTheScreen();
});

test.each(['member', 'non-participant'])('a %s claims an order without an orderer', async role => {
    const {server} = await renderOrder({ordererId: null}, {user: USERS[role]});
    server.setRoute('PUT /orders/:orderId/orderer', ({params, getUser}) =>
        server.updateOrder(params.orderId, {ordererId: getUser().id}),
    );

    await pressButton('I’ll order for everyone');

    expect(await visibleScreen.findByText('You order at 11:50 · Delivery')).toBeOnTheScreen();
});

describe('after settlement', () => {
    function renderSettledOrder(user, counterpart, amountCents, paymentRequests = []) {
        const balance = buildBalance(counterpart, amountCents);
        return renderOrder(
            {status: 'settled'},
            {user, serverState: {balances: {balances: [balance], paymentRequests}}},
        );
    }

    test('the pinned button pays the net debt', async () => {
        await renderSettledOrder(mia, jonas, -600);

        expect(await visibleScreen.findByRole('button', {name: 'Pay Jonas €6.00'})).toBeOnTheScreen();
    });

    test('a debt that is marked as paid is not offered for payment', async () => {
        const request = buildPaymentRequest({status: 'marked_paid'});
        await renderSettledOrder(mia, jonas, -600, [request]);

        expect(await visibleScreen.findByRole('button', {name: 'View my share'})).toBeOnTheScreen();
    });

    test('the pinned button leads the orderer to the open payments', async () => {
        await renderSettledOrder(jonas, mia, 1100);

        expect(await visibleScreen.findByRole('button', {name: 'Collect payments'})).toBeOnTheScreen();
    });
});
