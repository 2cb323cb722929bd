import AsyncStorage from '@react-native-async-storage/async-storage';

import {createAppStore} from '../../../src/store/createAppStore';
import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {buildOrder, buildOrderItem, buildToday, GROUP_ID, mia, pizzeria} from '../../../test/factories';
import {buildContent, publishFeed} from '../../../test/feedFactories';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {startStore} from '../../../test/startStore';

const order = buildOrder();
const orderData = {orderId: order.id, restaurantId: pizzeria.id};

async function startWithNotification(data = {}) {
    const server = new InMemoryServer({today: buildToday({orders: [order]}), previousItems: [buildOrderItem()]});
    const app = await startStore({server});
    const content = buildContent({data});
    await publishFeed(app, {notifications: [content]});
    const device = app.adapters.notifications;
    return {...app, device, pressAction: actionId => device.pressNotification(content.id, actionId)};
}

const getServerItems = server => server.state.today.orders[0].items;

test.each([
    ['volunteer', {optionId: 'o1'}, 'PUT /poll-options/o1/volunteer', ''],
    ['volunteer', {orderId: 'o1'}, 'PUT /orders/o1/orderer', ''],
    ['acceptHandover', {orderId: 'o1'}, 'POST /orders/o1/handover/accept', ''],
    ['confirmArrivals', {orderId: 'o1'}, 'POST /orders/o1/arrivals/confirm', ''],
    [
        'confirmPayment',
        {paymentRequestId: 'p1', amountCents: '600'},
        'PUT /payment-requests/p1/status',
        {status: 'confirmed', amountCents: 600},
    ],
    ['approveMember', {actorId: 'u1'}, `PATCH /groups/${GROUP_ID}/members/u1`, {status: 'active'}],
])('%s with %j sends its request and removes the notification', async (actionId, data, route, expectedBody) => {
    const {device, server, pressAction} = await startWithNotification(data);
    server.setRoute(route, () => undefined);

    await pressAction(actionId);

    expect(server.getRequestBodies(route)).toEqual([expectedBody]);
    expect(device.displayed.size).toBe(0);
});

test('only money and approval actions require an unlocked device', async () => {
    const {device} = await startWithNotification();

    const actions = device.categories.flatMap(category => category.actions).filter(action => action.requiresUnlock);

    expect(actions.map(action => action.title)).toEqual(['Pay', 'Received', 'Approve']);
});

test('an action that starts the app waits for the stored session', async () => {
    const app = await startWithNotification();

    await startStore({...app, user: null}, adapters => {
        const store = createAppStore(adapters);
        app.pressAction('optOut');
        return store;
    });
    await advanceTimers(50);

    expect(app.server.state.today.optedOutUserIds).toEqual([mia.id]);
});

test('an opt-out on the notification of an order covers only that order', async () => {
    const {server, pressAction} = await startWithNotification(orderData);

    await pressAction('optOut');

    expect(server.state.today).toMatchObject({optedOutUserIds: [], orders: [{optedOutUserIds: [mia.id]}]});
});

test.each([orderData, {restaurantId: pizzeria.id}])('previous items are added to the order: %#', async data => {
    const {server, pressAction} = await startWithNotification(data);

    await pressAction('addPreviousItems');

    expect(getServerItems(server)).toMatchObject([{name: 'Margherita', userId: mia.id}]);
});

test('without a connection, the outbox is stored before the handler returns', async () => {
    const {server, pressAction} = await startWithNotification(orderData);
    server.isReachable = false;

    await pressAction('addPreviousItems');

    expect(await AsyncStorage.getItem('persist:outbox')).toContain('Margherita');
});

test('an action that is not sent yet says so until it is sent', async () => {
    const {device, server, pressAction} = await startWithNotification();
    server.isReachable = false;

    await pressAction('optOut');
    expect([...device.displayed.values()]).toMatchObject([{title: 'Not sent yet'}]);

    await setNetworkConnected(server, true);
    await advanceTimers(50);
    expect(device.displayed.size).toBe(0);
});

test('a rejected operation shows a notification with the reason', async () => {
    const {device, server, pressAction} = await startWithNotification(orderData);
    server.updateOrder(order.id, {status: 'locked'});

    await pressAction('addPreviousItems');

    expect([...device.displayed.values()]).toMatchObject([
        {title: '“Order my usual” didn’t work', body: 'Order already locked'},
    ]);
});

test('an action outside the outbox says that it needs a connection', async () => {
    const {device, server, pressAction} = await startWithNotification(orderData);
    server.isReachable = false;

    await pressAction('acceptHandover');

    expect([...device.displayed.values()]).toMatchObject([{body: expect.stringContaining('needs a connection')}]);
});
