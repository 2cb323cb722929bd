import {buildOrder, buildOrderItem, buildToday, jonas, mia, priya} from '../../test/factories';
import {buildBalance, buildPaymentRequest} from '../../test/ledgerFactories';
import {setProfileRoute} from '../../test/ledgerServer';
import {overlay, pressButton, pressControl} from '../../test/navigation';
import {renderApp} from '../../test/renderApp';
import {InMemoryServer} from '../../test/server/InMemoryServer';

const ROUTE = 'POST /groups/:groupId/reminders';
const balances = {balances: [buildBalance(mia, 600)], paymentRequests: [buildPaymentRequest()]};

function renderAsJonas(state, link) {
    const server = new InMemoryServer(state);
    setProfileRoute(server, null);
    server.setRoute(ROUTE, () => undefined);
    return renderApp({server, user: jonas, link});
}

test('a creditor reminds a debtor', async () => {
    const {server} = await renderAsJonas({balances}, `/members/${mia.id}`);

    await pressButton('Remind Mia Keller');

    expect(await overlay.findByText('Reminder sent')).toBeOnTheScreen();
    expect(server.getRequestBodies(ROUTE)).toEqual([{userId: mia.id, kind: 'payment_waiting'}]);
});

test('a repeated reminder says that one was already sent', async () => {
    const {server} = await renderAsJonas({balances}, `/members/${mia.id}`);
    server.setRouteError(ROUTE, 429, 'rate_limited');

    await pressButton('Remind Mia Keller');

    expect(await overlay.findByText(/already sent a reminder/)).toBeOnTheScreen();
});

test('an orderer reminds all members without items', async () => {
    const order = buildOrder({items: [buildOrderItem({userId: jonas.id})]});
    await renderAsJonas({today: buildToday({orders: [order]})}, `/orders/${order.id}`);
    await pressControl('tab', 'By person');

    await pressButton('Remind Mia Keller and Priya Nair');

    expect(await overlay.findByText('2 reminders sent')).toBeOnTheScreen();
});

test('an orderer reminds only the members with unchecked items', async () => {
    const items = [buildOrderItem({arrivedQuantity: 1}), buildOrderItem({userId: priya.id})];
    const order = buildOrder({status: 'delivered', items});
    const {server} = await renderAsJonas({today: buildToday({orders: [order]})}, `/orders/${order.id}/arrival`);

    await pressButton('Remind Priya Nair');

    await overlay.findByText('Reminder sent');
    expect(server.getRequestBodies(ROUTE)).toEqual([{userId: priya.id, kind: 'order_update', orderId: order.id}]);
});
