import {addItem} from '../../../src/services/outbox/operations';
import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {buildOrder, buildOrderItem, buildToday} from '../../../test/factories';
import {buildContent, publishFeed} from '../../../test/feedFactories';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {startStore} from '../../../test/startStore';

const WARNING_TIME = '2027-01-12T10:40:00Z';
const order = buildOrder({deadline: '2027-01-12T10:50:00Z'});
const closingOrder = buildOrder({deadline: '2027-01-12T10:05:00Z'});

async function startWithOrders() {
    const app = await startStore({server: new InMemoryServer({today: buildToday({orders: [order, closingOrder]})})});
    return {...app, device: app.adapters.notifications};
}

async function addItemOffline({server, store}, targetOrder) {
    await setNetworkConnected(server, false);
    store.dispatch(addItem(targetOrder, buildOrderItem()));
    await advanceTimers(50);
}

test('one warning is scheduled ten minutes before the deadline', async () => {
    const app = await startWithOrders();

    await addItemOffline(app, order);
    await addItemOffline(app, order);

    expect([...app.device.scheduled.values()]).toMatchObject([
        {
            timestamp: Date.parse(WARNING_TIME),
            notification: {body: 'Get online and open Noonish before 11:50, or your 2 changes won’t count.'},
        },
    ]);
});

test('the warning is cancelled when a background fetch empties the outbox', async () => {
    const app = await startWithOrders();
    await addItemOffline(app, order);
    app.server.isReachable = true;

    await app.adapters.backgroundFetch.runTask();

    expect(app.device.scheduled.size).toBe(0);
});

test('the warning replaces the reminder to answer', async () => {
    const app = await startWithOrders();
    await publishFeed(app, {notifications: [buildContent({kind: 'deadline_reminder', dueAt: WARNING_TIME})]});

    await addItemOffline(app, order);

    expect([...app.device.scheduled.values()]).toMatchObject([{notification: {title: 'Not sent yet'}}]);
});

test('within the last ten minutes the warning is displayed at once', async () => {
    const app = await startWithOrders();

    await addItemOffline(app, closingOrder);

    expect([...app.device.displayed.values()]).toMatchObject([{title: 'Not sent yet'}]);
});

test('retries do not repeat a dismissed warning', async () => {
    const app = await startWithOrders();
    await addItemOffline(app, closingOrder);
    app.device.displayed.clear();

    await advanceTimers(60_000);

    expect(app.device.displayed.size).toBe(0);
});

test('an item that is sent at once causes no warning', async () => {
    const {device, store} = await startWithOrders();
    const scheduleNotification = jest.spyOn(device, 'scheduleNotification');

    store.dispatch(addItem(closingOrder, buildOrderItem()));
    await advanceTimers(50);

    expect(scheduleNotification).not.toHaveBeenCalled();
});
