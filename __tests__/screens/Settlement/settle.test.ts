import type {SettlementTerms} from '../../../src/definitions/api';
import {advanceTimers, POLL_INTERVAL_MS, setNetworkConnected} from '../../../test/device';
import {mia} from '../../../test/factories';
import {
    fillField,
    overlay,
    press,
    pressBack,
    pressButton,
    pressControl,
    pressOverlayButton,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {ProblemError, type RouteRequest} from '../../../test/server/routing';
import {
    buildPreview,
    DEBOUNCE_MS,
    fillAndPreview,
    miaItem,
    openOrderScreen,
    PREVIEW_ROUTE,
    priyaItem,
    SETTLE_ROUTE,
} from './openOrderScreen';

const getSettleButton = () => visibleScreen.getByRole('button', {name: /^Settle/});

test('shows the share of each member from the preview', async () => {
    await openOrderScreen('settle');

    expect(await visibleScreen.findByText('Priya')).toBeOnTheScreen();
    expect(visibleScreen.getByText('€4.00')).toBeOnTheScreen();
});

test('settles with the entered fees and the version of the preview', async () => {
    const {server} = await openOrderScreen('settle', {itemsVersion: 7, deliveryFeeCents: 290});

    await fillField('Service', '1,1');
    await fillField('Discount', '-2');
    await pressControl('radio', 'By value');
    await fillAndPreview('Tip', '4');
    await pressButton('Settle €17.50');

    expect(server.getRequestBodies(SETTLE_ROUTE)).toEqual([
        {
            deliveryFeeCents: 290,
            serviceFeeCents: 110,
            tipCents: 400,
            discountCents: 200,
            splitMode: 'by_value',
            receiptTotalCents: null,
            diffMode: 'split',
            diffNote: null,
            itemsVersion: 7,
        },
    ]);
    expect(await visibleScreen.findByText('Settled')).toBeOnTheScreen();
});

test.each([
    ['Check again', 0],
    ['Yes, settle', 1],
])('a total far above the dishes asks first, and "%s" sends %i requests', async (answer, expectedCount) => {
    const {server} = await openOrderScreen('settle');
    await fillAndPreview('Total paid, including tip', '1350');
    await pressButton('Settle €1,350.00');

    await pressOverlayButton(answer);

    expect(server.getRequestBodies(SETTLE_ROUTE)).toHaveLength(expectedCount);
});

describe('fees saved on another device', () => {
    async function saveFeesElsewhere() {
        const {server, order} = await openOrderScreen('settle');
        await fillAndPreview('Tip', '4');
        server.updateOrder(order.id, {deliveryFeeCents: 290, tipCents: 100});
        await advanceTimers(POLL_INTERVAL_MS);
    }

    test('fill only the fields that were not edited', async () => {
        await saveFeesElsewhere();

        expect(visibleScreen.getByLabelText('Delivery')).toHaveDisplayValue('€2.90');
        expect(visibleScreen.getByLabelText('Tip')).toHaveDisplayValue('4');
    });

    test('keep the question before an edit is discarded', async () => {
        await saveFeesElsewhere();

        await pressBack();

        expect(await overlay.findByRole('button', {name: /Discard/})).toBeOnTheScreen();
    });
});

test('requests one preview for a run of keystrokes', async () => {
    const {server} = await openOrderScreen('settle');

    for (const text of ['1', '1,', '1,5']) {
        await fillField('Tip', text);
    }
    await advanceTimers(DEBOUNCE_MS);

    expect(await visibleScreen.findByRole('button', {name: 'Settle €15.00'})).toBeEnabled();
    expect(server.getRequestBodies(PREVIEW_ROUTE)).toMatchObject([{tipCents: 0}, {tipCents: 150}]);
});

test.each([
    ['debounced', 0],
    ['requested', DEBOUNCE_MS],
])('does not settle while the preview of an edit is still %s', async (_phase, delayMs) => {
    const {server} = await openOrderScreen('settle');
    server.setRoute(PREVIEW_ROUTE, () => new Promise(() => {}));

    await fillField('Tip', '4');
    await advanceTimers(delayMs);
    await press(getSettleButton());

    expect(visibleScreen.getByText('Updating…')).toBeOnTheScreen();
    expect(server.getRequestBodies(SETTLE_ROUTE)).toEqual([]);
});

test('previews the changed items after a refusal and keeps the entered fees', async () => {
    const {server, order} = await openOrderScreen('settle');
    await fillAndPreview('Tip', '4');
    await visibleScreen.findByRole('button', {name: 'Settle €17.50'});
    server.updateOrder(order.id, {itemsVersion: 1, items: [miaItem, {...priyaItem, arrivedQuantity: 0}]});
    server.setRouteError(SETTLE_ROUTE, 409, 'items_changed');
    server.setRoute(PREVIEW_ROUTE, ({body}: RouteRequest<SettlementTerms>) => ({
        ...buildPreview(body, 1),
        totalCents: 950 + body.tipCents,
    }));

    await press(getSettleButton());

    expect(await overlay.findByText(/The dishes have just changed/)).toBeOnTheScreen();
    expect(await visibleScreen.findByRole('button', {name: 'Settle €13.50'})).toBeEnabled();
});

test('shows the settled share when the response to the settlement is lost', async () => {
    const {server, order} = await openOrderScreen('settle');
    server.setRoute(SETTLE_ROUTE, () => {
        server.updateOrder(order.id, {status: 'settled'});
        throw new ProblemError(502, 'internal_error');
    });

    await pressButton('Settle €13.50');

    expect(await visibleScreen.findByText('Settled')).toBeOnTheScreen();
});

test('names the members whose unchecked items block the settlement', async () => {
    await openOrderScreen('settle', {items: [miaItem, {...priyaItem, arrivedQuantity: null}]});

    expect(visibleScreen.getByText('Not checked yet: Priya')).toBeOnTheScreen();
    expect(getSettleButton()).toBeDisabled();
});

test('returns from the arrival check with the entered fees', async () => {
    const {server, order} = await openOrderScreen('settle', {items: [miaItem, {...priyaItem, arrivedQuantity: null}]});
    await fillAndPreview('Tip', '4');
    await pressButton('Check the dishes');
    server.updateOrder(order.id, {itemsVersion: 1, items: [miaItem, priyaItem]});
    await advanceTimers(POLL_INTERVAL_MS);

    await pressButton('Settle the bill');

    expect(await visibleScreen.findByRole('button', {name: 'Settle €17.50'})).toBeEnabled();
});

test('offers to remind the members with unchecked items', async () => {
    await openOrderScreen('settle', {items: [miaItem, {...priyaItem, arrivedQuantity: null}]});

    expect(visibleScreen.getByRole('button', {name: 'Remind Priya Nair'})).toBeEnabled();
});

test.each([
    ['Tip', '1,234', /Thousands or cents/],
    ['Discount', '13.51', 'The discount is larger than the whole order.'],
])('says why %s of %s blocks the settlement', async (label, text, expectedMessage) => {
    await openOrderScreen('settle');

    await fillAndPreview(label, text);

    expect(await visibleScreen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getSettleButton()).toBeDisabled();
});

test('previews an offline edit after reconnecting', async () => {
    const {server} = await openOrderScreen('settle');
    await setNetworkConnected(server, false);
    await fillAndPreview('Tip', '4');
    expect(await visibleScreen.findByText(/We can’t work out the shares/)).toBeOnTheScreen();

    await setNetworkConnected(server, true);
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByRole('button', {name: 'Settle €17.50'})).toBeEnabled();
});

test('asks before discarding entered fees', async () => {
    await openOrderScreen('settle');
    await fillAndPreview('Tip', '4');

    await pressBack();

    expect(await overlay.findByRole('button', {name: /Discard/})).toBeOnTheScreen();
});

test('saves the fees before delivery', async () => {
    const {server} = await openOrderScreen('settle', {status: 'collecting'});
    server.setRoute('PATCH /orders/:orderId', () => undefined);

    await fillAndPreview('Delivery', '2,90');
    await pressButton('Save fees');

    expect(await overlay.findByText('Fees saved')).toBeOnTheScreen();
    expect(server.getRequestBodies('PATCH /orders/:orderId')).toEqual([
        {deliveryFeeCents: 290, serviceFeeCents: 0, tipCents: 0, discountCents: 0, splitMode: 'per_head'},
    ]);
});

test('shows a member their share instead of the form', async () => {
    await openOrderScreen('settle', {}, {user: mia});

    expect(await topBar.findByText('My share')).toBeOnTheScreen();
});
