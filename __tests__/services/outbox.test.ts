import {clearAllListeners} from '@reduxjs/toolkit';

import {addItem, removeItem, updateItem} from '../../src/services/outbox/operations';
import {signOut} from '../../src/services/session/session';
import {createAppStore} from '../../src/store/createAppStore';
import {selectOwnEntries, selectQueuedEntries, selectRejectedEntries, selectToday} from '../../src/store/selectors';
import {advanceTimers, setAppState, setNetworkConnected} from '../../test/device';
import {buildOrder, buildOrderItem, buildToday, jonas, mia} from '../../test/factories';
import {InMemoryServer} from '../../test/server/InMemoryServer';
import {startStore} from '../../test/startStore';

const order = buildOrder();

function startWithOrder() {
    return startStore({server: new InMemoryServer({today: buildToday({orders: [order]})})});
}

async function startOfflineWithItem() {
    const app = await startWithOrder();
    await setNetworkConnected(app.server, false);
    app.store.dispatch(addItem(order, buildOrderItem()));
    return app;
}

async function reconnectNetwork(server) {
    await setNetworkConnected(server, true);
    await advanceTimers(50);
}

const getShownItems = store => selectToday(store.getState()).orders[0].items;
const getServerItems = server => server.state.today.orders[0].items;

test('an item shows in Today before it is sent', async () => {
    const {store} = await startOfflineWithItem();

    expect(getShownItems(store)).toMatchObject([{name: 'Margherita', userId: mia.id}]);
});

test('an item is shown exactly once at every moment of its delivery', async () => {
    const {store} = await startWithOrder();
    store.dispatch(addItem(order, buildOrderItem()));
    const itemCounts = new Set();
    store.subscribe(() => itemCounts.add(getShownItems(store).length));

    await advanceTimers(500);

    expect([...itemCounts]).toEqual([1]);
    expect(selectOwnEntries(store.getState())).toEqual([]);
});

test('operations are sent in order when the connection returns', async () => {
    const {server, store} = await startOfflineWithItem();
    store.dispatch(updateItem(order, {...getShownItems(store)[0], quantity: 3}));

    await reconnectNetwork(server);

    expect(getServerItems(server)).toMatchObject([{quantity: 3}]);
});

test('an unsent item survives a restart and is sent once', async () => {
    const app = await startOfflineWithItem();
    const {server} = await startStore({...app, user: null});

    await reconnectNetwork(server);

    expect(getServerItems(server)).toHaveLength(1);
});

test.each([
    [408, 'invalid_request'],
    [429, 'rate_limited'],
    [503, 'server_busy'],
])('status %d keeps the entry', async (status, code) => {
    const {server, store} = await startWithOrder();
    server.setRouteError('POST /outbox', status, code);

    store.dispatch(addItem(order, buildOrderItem()));
    await advanceTimers(50);

    expect(selectQueuedEntries(store.getState())).toHaveLength(1);
});

test('the retry delay doubles', async () => {
    const {server, store} = await startWithOrder();
    server.setRouteError('POST /outbox', 503, 'server_busy');

    store.dispatch(addItem(order, buildOrderItem()));
    await advanceTimers(1000 + 2000 + 4000 + 500);

    expect(server.getRequestBodies('POST /outbox')).toHaveLength(4);
});

test('a late item and its later changes leave one rejection that names the dish', async () => {
    const {server, store} = await startOfflineWithItem();
    store.dispatch(removeItem(order, getShownItems(store)[0]));
    server.updateOrder(order.id, {status: 'locked'});

    await reconnectNetwork(server);

    expect(selectRejectedEntries(store.getState())).toMatchObject([
        {dish: {name: 'Margherita'}, delivery: {errorCode: 'order_locked'}},
    ]);
});

test('another account does not send the entries', async () => {
    const app = await startOfflineWithItem();
    await app.store.dispatch(signOut());
    app.server.isReachable = true;

    await startStore({...app, user: jonas});

    expect(app.server.getRequestBodies('POST /outbox')).toEqual([]);
});

test('signing in to the same account again sends the entries', async () => {
    const app = await startOfflineWithItem();
    await app.store.dispatch(signOut());
    app.server.isReachable = true;

    await startStore({...app, user: mia});

    expect(getServerItems(app.server)).toHaveLength(1);
});

describe('after another browser tab was closed with an unsent item', () => {
    let app;

    beforeEach(async () => {
        const closedTab = await startWithOrder();
        app = {...closedTab, store: createAppStore(closedTab.adapters)};
        await advanceTimers(50);
        closedTab.store.dispatch(clearAllListeners());
        closedTab.store.dispatch(addItem(order, buildOrderItem({note: 'Closed tab'})));
        await advanceTimers(50);
    });

    test('the remaining tab sends it on entering the foreground', async () => {
        await setAppState('active');
        await advanceTimers(50);

        expect(getServerItems(app.server)).toMatchObject([{note: 'Closed tab'}]);
    });

    test('an unsent item of the remaining tab does not overwrite it', async () => {
        app.store.dispatch(clearAllListeners());
        app.store.dispatch(addItem(order, buildOrderItem({note: 'Remaining tab'})));

        await startStore({...app, user: null});
        await advanceTimers(50);

        expect(getServerItems(app.server)).toMatchObject([{note: 'Closed tab'}, {note: 'Remaining tab'}]);
    });
});
