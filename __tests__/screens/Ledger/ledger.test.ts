import type {OrderHistoryPage} from '../../../src/definitions/api';
import {advanceTimers, POLL_INTERVAL_MS, setNetworkConnected} from '../../../test/device';
import {buildOrder, buildOrderItem, formerGroup, jonas, mia, priya} from '../../../test/factories';
import {buildBalance, buildPaymentRequest} from '../../../test/ledgerFactories';
import {createLedgerServer, openLedger, setLedger} from '../../../test/ledgerServer';
import {overlay, pressButton, pressControl, pressTopBarButton, topBar, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';

const BALANCES_ROUTE = 'GET /groups/:groupId/balances';
const STATUS_ROUTE = 'PUT /payment-requests/:requestId/status';
const REQUEST_ROUTE = 'POST /groups/:groupId/payment-requests';

test('nets what the user gets against what they owe', async () => {
    await openLedger([buildBalance(jonas, -600), buildBalance(priya, 1280)]);

    expect(await visibleScreen.findByText('Overall you get')).toBeOnTheScreen();
    expect(visibleScreen.getByText('€6.80')).toBeOnTheScreen();
});

test.each([
    ['Received', 'confirmed', '€12.80 received from Priya'],
    ['Not received', 'rejected', 'The €12.80 from Priya is marked as not received'],
])('answers a payment with one press of %s', async (buttonName, status, expectedMessage) => {
    const payment = buildPaymentRequest({
        creditorId: mia.id,
        debtorId: priya.id,
        status: 'marked_paid',
        amountCents: 1280,
    });
    const {server} = await openLedger([buildBalance(priya, 2000)], [payment]);
    server.setRoute(STATUS_ROUTE, () => setLedger(server, []));

    await pressButton(buttonName);

    expect(await overlay.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequestBodies(STATUS_ROUTE)).toEqual([{status, amountCents: 1280}]);
});

test('offers to pay a requested debt before a larger one', async () => {
    await openLedger([buildBalance(priya, -2000), buildBalance(jonas, -600)], [buildPaymentRequest()]);

    expect(await visibleScreen.findByText('Jonas asks you to pay')).toBeOnTheScreen();
    expect(visibleScreen.getByRole('button', {name: 'Pay Jonas €6.00'})).toBeEnabled();
});

test('requests payment from all debtors at once', async () => {
    const {server} = await openLedger([buildBalance(jonas, 600), buildBalance(priya, 400)]);
    server.setRoute(REQUEST_ROUTE, () => []);

    await pressButton('Request from everyone €10.00');

    expect(server.getRequestBodies(REQUEST_ROUTE)).toEqual([{debtorIds: [jonas.id, priya.id]}]);
});

test('names a deleted account "Former member"', async () => {
    await openLedger([{...buildBalance(jonas, 600), displayName: null}]);

    expect(await visibleScreen.findByText('Former member')).toBeOnTheScreen();
});

test('shows a new balance without a refresh', async () => {
    const {server} = await openLedger([]);

    setLedger(server, [buildBalance(jonas, -600)]);
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('Jonas Weber')).toBeOnTheScreen();
});

test('shows the spending of the chosen month', async () => {
    const server = createLedgerServer([]);
    server.setRoute('GET /groups/:groupId/monthly-spending', () => [
        {month: '2026-12', amountCents: 8450},
        {month: '2027-01', amountCents: 950},
    ]);
    await renderApp({server, link: '/ledger'});

    await pressControl('radio', 'December 2026: €84.50');

    expect(visibleScreen.getByText('€84.50')).toBeOnTheScreen();
});

test('leads from the empty state to the past lunches', async () => {
    await openLedger([]);
    await visibleScreen.findByText('All settled');

    await pressButton('See past lunches');

    expect(await topBar.findByText('Past lunches')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
    const server = createLedgerServer([]);
    server.setRoute(BALANCES_ROUTE, () => new Promise(() => {}));

    await renderApp({server, link: '/ledger'});

    expect(await visibleScreen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('recovers from a failed load', async () => {
    const server = createLedgerServer([]);
    server.setRouteError(BALANCES_ROUTE, 500, 'internal_error');
    await renderApp({server, link: '/ledger'});
    await visibleScreen.findByText('That didn’t load');
    server.setRoute(BALANCES_ROUTE, () => server.state.balances);

    await pressButton('Try again');

    expect(await visibleScreen.findByText('All settled')).toBeOnTheScreen();
});

test('keeps the balances on screen offline', async () => {
    const {server} = await openLedger([buildBalance(jonas, -600)]);

    await setNetworkConnected(server, false);

    expect(await visibleScreen.findByText('You’re offline.')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Jonas Weber')).toBeOnTheScreen();
});

describe('the history, opened offline', () => {
    let server;

    beforeEach(async () => {
        ({server} = await openLedger([buildBalance(jonas, -600)]));
        await setNetworkConnected(server, false);
        await pressTopBarButton('History');
        await visibleScreen.findByText(/This needs a connection/);
    });

    test('adds no error to the offline banner', () => {
        expect(visibleScreen.getByText('You’re offline.')).toBeOnTheScreen();
        expect(visibleScreen.queryByRole('alert')).toBeNull();
    });

    test('loads on reconnect', async () => {
        await setNetworkConnected(server, true);

        expect(await visibleScreen.findByText('Nothing here yet')).toBeOnTheScreen();
    });
});

describe('a former member', () => {
    async function openAsFormerMember() {
        const order = buildOrder({status: 'ordered', items: [buildOrderItem()]});
        const server = createLedgerServer([buildBalance(jonas, -600)]);
        server.state.pastOrders = [order];
        server.setRouteError('GET /groups/:groupId/today', 404, 'not_found');
        server.setRoute('GET /groups', () => [formerGroup]);
        server.setRoute('GET /groups/:groupId/orders', (): OrderHistoryPage => ({
            orders: [{...order, orderer: jonas, memberCount: 1, ownTotalCents: null}],
            nextCursor: null,
        }));
        return renderApp({server, link: '/ledger'});
    }

    test('opens an unsettled order', async () => {
        await openAsFormerMember();

        await pressButton(/Pizzeria Lucia/);

        expect(await topBar.findByText('Pizzeria Lucia')).toBeOnTheScreen();
    });

    test('sees a changed balance without a refresh', async () => {
        const {server} = await openAsFormerMember();

        setLedger(server, [buildBalance(jonas, -500)]);
        await advanceTimers(POLL_INTERVAL_MS);

        expect(await visibleScreen.findByRole('button', {name: 'Pay Jonas €5.00'})).toBeEnabled();
    });
});
