import type {OrderHistoryItem} from '../../../src/definitions/api';
import {buildOrder, buildOrderItem, jonas, pizzeria} from '../../../test/factories';
import {pressButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {ProblemError, type RouteHandler} from '../../../test/server/routing';

const HISTORY_ROUTE = 'GET /groups/:groupId/orders';
const pastOrder = buildOrder({status: 'settled', date: '2026-12-18', items: [buildOrderItem({arrivedQuantity: 1})]});
const settledRow: OrderHistoryItem = {
    id: pastOrder.id,
    date: pastOrder.date,
    status: 'settled',
    restaurant: pizzeria,
    orderer: jonas,
    memberCount: 4,
    ownTotalCents: 1250,
};
const cancelledRow: OrderHistoryItem = {...settledRow, id: 'cancelled', date: '2027-01-05', status: 'cancelled'};

async function openHistory(handler: RouteHandler) {
    const server = new InMemoryServer({pastOrders: [pastOrder]});
    server.setRoute(HISTORY_ROUTE, handler);
    await renderApp({server, link: '/orders'});
}

test('the end of the list loads the next page', async () => {
    await openHistory(({query}) =>
        query.get('cursor') === '7'
            ? {orders: [settledRow], nextCursor: null}
            : {orders: [cancelledRow], nextCursor: 7},
    );

    expect(await visibleScreen.findByText('December 2026')).toBeVisible();
    expect(visibleScreen.getByText('January 2027')).toBeVisible();
});

test('a row shows the user’s share and opens its order', async () => {
    await openHistory(() => ({orders: [settledRow], nextCursor: null}));

    await pressButton('€12.50');

    expect(await visibleScreen.findByText('The bill is settled')).toBeVisible();
});

test('a group without orders has an empty state', async () => {
    await openHistory(() => ({orders: [], nextCursor: null}));

    expect(await visibleScreen.findByText('No lunches yet')).toBeVisible();
});

test('a failed request offers a retry', async () => {
    await openHistory(() => Promise.reject(new ProblemError(500, 'internal_error')));

    expect(await visibleScreen.findByRole('button', {name: 'Try again'})).toBeVisible();
});
