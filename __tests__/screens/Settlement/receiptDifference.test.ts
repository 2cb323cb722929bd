import {fillField, pressButton, pressControl, visibleScreen} from '../../../test/navigation';
import {fillAndPreview, miaItem, openOrderScreen, priyaItem, SETTLE_ROUTE} from './openOrderScreen';

const TOTAL_LABEL = 'Total paid, including tip';
const withMissingItem = {items: [miaItem, {...priyaItem, arrivedQuantity: 0}]};

async function explainDifference() {
    const app = await openOrderScreen('settle');
    await fillField(TOTAL_LABEL, '14.50');
    await pressControl('radio', 'Explain');
    return app;
}

test('splits a difference by default', async () => {
    await openOrderScreen('settle');

    await fillAndPreview(TOTAL_LABEL, '14.50');

    expect(visibleScreen.getByText('+€1.00')).toBeOnTheScreen();
    expect(visibleScreen.getByRole('radio', {name: 'Split'})).toBeChecked();
});

test('requires a note to explain a difference', async () => {
    const {server} = await explainDifference();

    await pressButton('Settle €14.50');

    expect(await visibleScreen.findByText('Fill this in')).toBeOnTheScreen();
    expect(server.getRequestBodies(SETTLE_ROUTE)).toEqual([]);
});

test('settles with the explanation', async () => {
    const {server} = await explainDifference();

    await fillAndPreview('Your explanation', ' Bag fee ');
    await pressButton('Settle €14.50');

    expect(server.getRequestBodies(SETTLE_ROUTE)).toMatchObject([{diffMode: 'explain', diffNote: 'Bag fee'}]);
});

test('explains a difference from missing items unless the orderer chooses otherwise', async () => {
    const {server} = await openOrderScreen('settle', withMissingItem);

    await fillAndPreview(TOTAL_LABEL, '13.50');
    expect(visibleScreen.getByText(/That’s the price of the dishes that didn’t arrive/)).toBeOnTheScreen();
    await pressButton('Settle €13.50');

    expect(server.getRequestBodies(SETTLE_ROUTE)).toMatchObject([
        {diffMode: 'explain', diffNote: 'The restaurant charged for dishes that didn’t arrive.'},
    ]);
});

test('keeps a chosen Split when the receipt total is edited', async () => {
    await openOrderScreen('settle', withMissingItem);
    await fillAndPreview(TOTAL_LABEL, '13.50');

    await pressControl('radio', 'Split');
    await fillAndPreview(TOTAL_LABEL, '14');

    expect(visibleScreen.getByRole('radio', {name: 'Split'})).toBeChecked();
});

test('moves the difference beyond the missing items into the service fee', async () => {
    await openOrderScreen('settle', {...withMissingItem, serviceFeeCents: 100});
    await fillAndPreview(TOTAL_LABEL, '15');

    await pressButton('Move the other €0.50 into the service fee');

    expect(visibleScreen.getByLabelText('Service')).toHaveDisplayValue('€1.50');
    expect(visibleScreen.getByText('+€4.00')).toBeOnTheScreen();
});

test('offers to add a tip that the receipt total omits', async () => {
    await openOrderScreen('settle', {tipCents: 200});
    await fillAndPreview(TOTAL_LABEL, '13.50');

    await pressButton('Add the €2.00 tip to the total');

    expect(visibleScreen.getByLabelText(TOTAL_LABEL)).toHaveDisplayValue('€15.50');
    expect(visibleScreen.queryByText('Difference')).toBeNull();
});
