import {Linking} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {captureRef} from 'react-native-view-shot';

import type {PaymentInput, PaymentRequest} from '../../../src/definitions/api';
import {advanceTimers, POLL_INTERVAL_MS, setNetworkConnected} from '../../../test/device';
import {jonas, mia, priya} from '../../../test/factories';
import {buildBalance, buildPaymentRequest} from '../../../test/ledgerFactories';
import {createLedgerServer, openLedger, setLedger, setProfileRoute} from '../../../test/ledgerServer';
import {fillField, overlay, press, pressButton, pressOverlayButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import type {RouteRequest} from '../../../test/server/routing';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const ROUTE = 'POST /groups/:groupId/payments';
const debt = buildBalance(jonas, -600);

async function openPay(requests: PaymentRequest[] = []) {
    const app = await openLedger([debt], requests);
    app.server.setRoute(ROUTE, ({body}: RouteRequest<PaymentInput>) => {
        const request = buildPaymentRequest({...body, status: 'marked_paid'});
        setLedger(app.server, [debt], [request]);
        return request;
    });
    await pressButton('Pay Jonas €6.00');
    await visibleScreen.findByRole('button', {name: 'I paid'});
    return app;
}

async function readQrCodeLines() {
    return (await visibleScreen.findByRole('img')).findByType(QRCode).props.value.split('\n');
}

describe('payment methods', () => {
    test('encodes the account holder and the net debt', async () => {
        await openPay();

        expect((await readQrCodeLines()).slice(5, 8)).toEqual(['Jonas K. Weber', 'DE89370400440532013000', 'EUR6.00']);
    });

    test('encodes the amount with a decimal point in German', async () => {
        const server = createLedgerServer([buildBalance(jonas, -123450)]);
        server.state.users = [jonas, {...mia, locale: 'de'}];
        await renderApp({server, link: '/ledger'});

        await press(await visibleScreen.findByLabelText(/Jonas.* 1\.234,50/));

        expect(await readQrCodeLines()).toContain('EUR1234.50');
    });

    test('shares the QR code as an image', async () => {
        jest.mocked(captureRef).mockResolvedValue('data:image/png;base64,AA==');
        const {adapters} = await openPay();

        await pressButton('Share or save the code');

        expect(adapters.sharing.images).toMatchObject([{dataUri: 'data:image/png;base64,AA=='}]);
    });

    test('reports a failed capture', async () => {
        jest.mocked(captureRef).mockRejectedValue(new Error('out of memory'));
        await openPay();

        await pressButton('Share or save the code');

        expect(await overlay.findByText(/We couldn’t share the code/)).toBeOnTheScreen();
    });

    test.each([
        ['Account holder', 'Jonas K. Weber'],
        ['IBAN', 'DE89370400440532013000'],
        ['Amount', '6.00'],
        ['Reference', 'Lunch Studio Nord, Mia Keller'],
        ['Wero', '+49151234567'],
    ])('copies %s as %s', async (label, expectedText) => {
        const {adapters} = await openPay();

        await pressButton(new RegExp(`^Copy ${label}`));

        expect(adapters.clipboard.text).toBe(expectedText);
    });

    test('opens the payment link with the net debt', async () => {
        jest.mocked(Linking.openURL).mockResolvedValue(undefined);
        await openPay();

        await press(visibleScreen.getByText('Pay with PayPal'));

        expect(Linking.openURL).toHaveBeenCalledWith('https://paypal.me/jonas/6.00EUR');
    });

    test('says what to do when the creditor has no details', async () => {
        const {server} = await openLedger([buildBalance(priya, -600)]);
        setProfileRoute(server, priya);

        await pressButton('Pay Priya €6.00');

        expect(await visibleScreen.findByText(/Priya hasn’t added any/)).toBeOnTheScreen();
    });
});

describe('reporting a payment', () => {
    async function reportAmount(text: string) {
        await pressButton('Pay a different amount');
        await fillField('Your payment', text);
        await pressButton('I paid');
    }

    test('waits for the creditor, and then shows that nothing is owed', async () => {
        const {server} = await openPay();

        await pressButton('I paid');
        await visibleScreen.findByText('Waiting for Jonas');
        setLedger(server, []);
        await advanceTimers(POLL_INTERVAL_MS);

        expect(await visibleScreen.findByText('You don’t owe Jonas anything.')).toBeOnTheScreen();
    });

    test('shows the payment methods again for the reported amount', async () => {
        await openPay();
        await reportAmount('2,5');

        await pressButton('Show the payment details again');

        expect(await readQrCodeLines()).toContain('EUR2.50');
    });

    test('reports a part payment', async () => {
        const {server} = await openPay();

        await reportAmount('2,5');

        expect(server.getRequestBodies(ROUTE)).toMatchObject([{creditorId: jonas.id, amountCents: 250}]);
    });

    it('repeats the request after a failure', async () => {
        const {server} = await openPay();
        server.setRouteError(ROUTE, 500, 'internal_error');

        await pressButton('I paid');
        await pressButton('I paid');

        const bodies = server.getRequestBodies(ROUTE);
        expect(bodies).toEqual([expect.objectContaining({clientId: expect.any(String)}), bodies[0]]);
    });

    it('closes when the payment turns out to be confirmed already', async () => {
        const {server} = await openPay();
        server.setRoute(ROUTE, () => buildPaymentRequest({status: 'confirmed'}));

        await pressButton('I paid');

        expect(visibleScreen.queryByRole('button', {name: 'I paid'})).toBeNull();
    });

    it('withdraws a report and returns to the form', async () => {
        const statusRoute = 'PUT /payment-requests/:requestId/status';
        const {server} = await openPay();
        server.setRoute(statusRoute, () => setLedger(server, [debt]));
        await pressButton('I paid');

        await pressButton('I haven’t paid yet');

        expect(server.getRequestBodies(statusRoute)).toEqual([{status: 'withdrawn', amountCents: 600}]);
        expect(await visibleScreen.findByRole('button', {name: 'I paid'})).toBeOnTheScreen();
    });

    test.each([
        ['Yes, I paid that', [{amountCents: 1000}]],
        ['Cancel', []],
    ])('asks about an amount above the debt, and follows "%s"', async (answer, expectedBodies) => {
        const {server} = await openPay();

        await reportAmount('10');
        await overlay.findByText(/Jonas would then owe you €4\.00/);
        await pressOverlayButton(answer);

        expect(server.getRequestBodies(ROUTE)).toMatchObject(expectedBodies);
    });

    test('reports the amount that was shown when the debt has grown since', async () => {
        const {server} = await openPay();
        setLedger(server, [buildBalance(jonas, -1500)]);
        await advanceTimers(POLL_INTERVAL_MS);
        await visibleScreen.findByText('You owe Jonas €15.00.');

        await pressButton('I paid');

        expect(server.getRequestBodies(ROUTE)).toMatchObject([{amountCents: 600}]);
    });

    test('says that the last payment was not received', async () => {
        await openPay([buildPaymentRequest({wasRejected: true})]);

        expect(visibleScreen.getByText('Jonas hasn’t received your payment.')).toBeOnTheScreen();
    });

    test('needs a connection', async () => {
        const {server} = await openPay();
        await setNetworkConnected(server, false);

        await pressButton('I paid');

        expect(await overlay.findByText(/This needs a connection/)).toBeOnTheScreen();
    });
});
