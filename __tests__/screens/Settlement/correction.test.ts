import {buildShare, mia, priya} from '../../../test/factories';
import {fillField, pressButton, pressControl, visibleScreen} from '../../../test/navigation';
import {selectOption} from '../../../test/selectOption';
import {miaItem, openOrderScreen} from './openOrderScreen';

const ROUTE = 'POST /orders/:orderId/corrections';

async function openCorrection() {
    const {server} = await openOrderScreen('share', {shares: [buildShare({feesCents: 150, totalCents: 1100})]});
    server.setRoute(ROUTE, () => undefined);
    await pressButton(/Add a correction/);
    return server;
}

async function saveCorrection(amountText: string) {
    await fillField('Amount', amountText);
    await fillField('Reason', 'Cold');
    await pressButton('Save correction');
}

test('fills in the refund of a missing dish', async () => {
    const server = await openCorrection();

    await pressControl('checkbox', 'Margherita');
    await pressButton('Save correction');

    expect(server.getRequestBodies(ROUTE)).toMatchObject([
        {userId: mia.id, itemId: miaItem.id, amountCents: -1100, note: 'Missing: Margherita'},
    ]);
});

test('keeps a typed reason when a missing dish is chosen', async () => {
    await openCorrection();
    await fillField('Reason', 'Never came');

    await pressControl('checkbox', 'Margherita');

    expect(visibleScreen.getByLabelText('Reason')).toHaveDisplayValue('Never came');
});

test.each([
    ['Pays less', '0,50', -50],
    ['Pays less', '-0,50', -50],
    ['Pays more', '2', 200],
    ['Pays more', '-1,01', -101],
    ['Pays less', '+1', 100],
])('with "%s" selected, saves %s as %i cents', async (direction, amountText, amountCents) => {
    const server = await openCorrection();

    await pressControl('radio', direction);
    await saveCorrection(amountText);

    expect(server.getRequestBodies(ROUTE)).toMatchObject([{amountCents}]);
});

test('states the share after the correction', async () => {
    await openCorrection();

    await fillField('Amount', '1');

    expect(visibleScreen.getByText('Mia will pay €10.00 instead of €11.00.')).toBeOnTheScreen();
});

test('drops the chosen dish when another member is chosen', async () => {
    const server = await openCorrection();
    await pressControl('checkbox', 'Margherita');

    await selectOption('Whose share?', 'Priya Nair');
    await saveCorrection('1');

    expect(server.getRequestBodies(ROUTE)).toMatchObject([{userId: priya.id, itemId: null}]);
});

test('repeats the same request after a failure', async () => {
    const server = await openCorrection();
    server.setRouteError(ROUTE, 500, 'internal_error');
    await saveCorrection('1');
    await visibleScreen.findByText('Something went wrong. Please try again.');

    await pressButton('Save correction');

    const [firstBody, secondBody] = server.getRequestBodies(ROUTE);
    expect(secondBody).toEqual(firstBody);
});
