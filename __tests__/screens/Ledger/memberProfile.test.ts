import type {LedgerEntryPage, PaymentRequest} from '../../../src/definitions/api';
import {advanceTimers, POLL_INTERVAL_MS} from '../../../test/device';
import {jonas, mia} from '../../../test/factories';
import {buildBalance, buildLedgerEntry, buildPaymentRequest} from '../../../test/ledgerFactories';
import {createLedgerServer, openLedger, setLedger} from '../../../test/ledgerServer';
import {fillField, pressButton, pressTopBarButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';

const ENTRIES_ROUTE = 'GET /groups/:groupId/ledger-entries';
const CASH_ROUTE = 'POST /groups/:groupId/cash-payments';
const IBAN = 'DE89 3704 0044 0532 0130 00';
const payment = buildLedgerEntry({id: 2, kind: 'payment', amountCents: 400, order: null});
const share = buildLedgerEntry({id: 1});

function openProfile(balanceCents: number, requests: PaymentRequest[] = []) {
    return renderApp({
        server: createLedgerServer([buildBalance(jonas, balanceCents)], requests),
        link: `/members/${jonas.id}`,
    });
}

describe('entries', () => {
    test('open from a balance, limited to that member', async () => {
        const {server} = await openLedger([buildBalance(jonas, -600)]);
        server.setRoute(ENTRIES_ROUTE, ({query}): LedgerEntryPage => ({
            entries: query.get('counterpartId') === jonas.id ? [payment, share] : [],
            nextCursor: null,
        }));

        await pressButton(/Jonas Weber/);

        expect(await visibleScreen.findByText('-€10.00')).toBeOnTheScreen();
        expect(visibleScreen.getByText('+€4.00')).toBeOnTheScreen();
    });

    test('load page by page in the history', async () => {
        const {server} = await openLedger([]);
        server.setRoute(ENTRIES_ROUTE, ({query}): LedgerEntryPage =>
            query.has('cursor') ? {entries: [share], nextCursor: null} : {entries: [payment], nextCursor: 2},
        );

        await pressTopBarButton('History');

        expect(await visibleScreen.findByText('From you to Jonas')).toBeOnTheScreen();
        expect(await visibleScreen.findByText('Jonas paid for you')).toBeOnTheScreen();
    });

    test('offer a retry when they do not load', async () => {
        const {server} = await openLedger([]);
        server.setRouteError(ENTRIES_ROUTE, 500, 'internal_error');

        await pressTopBarButton('History');

        expect(await visibleScreen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
    });
});

describe('bank details', () => {
    test('are hidden without a debt', async () => {
        await openProfile(0);

        expect(await visibleScreen.findByText('You and Jonas are even')).toBeOnTheScreen();
        expect(visibleScreen.queryByText(IBAN)).toBeNull();
    });

    test('disappear once the debt is paid', async () => {
        const {server} = await openProfile(-600);
        await visibleScreen.findByText(IBAN);

        setLedger(server, []);
        await advanceTimers(POLL_INTERVAL_MS);

        await visibleScreen.findByText('You and Jonas are even');
        expect(visibleScreen.queryByText(IBAN)).toBeNull();
    });
});

describe('a creditor', () => {
    test('records part of the debt as cash', async () => {
        const {server} = await openProfile(600);
        server.setRoute(CASH_ROUTE, () => setLedger(server, [buildBalance(jonas, 350)]));

        await pressButton(/Record cash/);
        await fillField('Amount', '2,50');
        await pressButton('I received this');

        expect(await visibleScreen.findByRole('button', {name: 'Request from Jonas €3.50'})).toBeEnabled();
        expect(server.getRequestBodies(CASH_ROUTE)).toMatchObject([{debtorId: jonas.id, amountCents: 250}]);
    });

    test('waives the whole debt by default', async () => {
        const {server} = await openProfile(600);
        server.setRoute('POST /groups/:groupId/write-offs', () => setLedger(server, []));

        await pressButton(/Waive the debt/);
        await pressButton('Waive this amount');

        expect(server.getRequestBodies('POST /groups/:groupId/write-offs')).toMatchObject([{amountCents: 600}]);
    });

    test('keeps a refused amount and sees the reason', async () => {
        const {server} = await openProfile(600);
        server.setRouteError(CASH_ROUTE, 409, 'amount_exceeds_debt');

        await pressButton(/Record cash/);
        await fillField('Amount', '10');
        await pressButton('I received this');

        expect(await visibleScreen.findByText('That’s more than they owe you.')).toBeOnTheScreen();
        expect(visibleScreen.getByLabelText('Amount')).toHaveDisplayValue('10');
    });

    test('can remind a debtor of an open request', async () => {
        await openProfile(600, [buildPaymentRequest({creditorId: mia.id, debtorId: jonas.id})]);

        expect(await visibleScreen.findByRole('button', {name: 'Remind Jonas Weber'})).toBeEnabled();
    });

    test('is told that cash replaces an unconfirmed payment', async () => {
        await openProfile(600, [buildPaymentRequest({creditorId: mia.id, debtorId: jonas.id, status: 'marked_paid'})]);

        await pressButton(/Record cash/);

        expect(await visibleScreen.findByText(/this replaces that payment/)).toBeOnTheScreen();
    });
});
