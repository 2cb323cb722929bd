import {advanceTimers, POLL_INTERVAL_MS} from '../../../test/device';
import {buildOrderItem, pizzeria} from '../../../test/factories';
import {fillField, overlay, pressButton, visibleScreen} from '../../../test/navigation';
import {openOrder} from './orderApp';

async function openDishSheet() {
    const app = await openOrder();
    await pressButton(/^Margherita/);
    return app;
}

test('a dish is added with its quantity and note', async () => {
    const {server} = await openDishSheet();
    await fillField('Special request', ' Chili oil ');
    await pressButton('One more: Margherita');

    await pressButton('Add €19.00');

    expect(server.state.today.orders[0]?.items).toMatchObject([{quantity: 2, note: 'Chili oil'}]);
});

test('the quantity cannot fall below 1', async () => {
    await openDishSheet();

    expect(visibleScreen.getByRole('button', {name: 'One fewer: Margherita'})).toBeDisabled();
});

test('a note of 200 emoji is accepted', async () => {
    const {server} = await openDishSheet();
    await fillField('Special request', '🍕'.repeat(200));

    await pressButton('Add €9.50');

    expect(server.state.today.orders[0]?.items).toMatchObject([{note: '🍕'.repeat(200)}]);
});

test('a note of 201 emoji is refused and kept', async () => {
    await openDishSheet();
    await fillField('Special request', '🍕'.repeat(201));

    await pressButton('Add €9.50');

    expect(visibleScreen.getByText('Use at most 200 characters')).toBeVisible();
    expect(visibleScreen.getByLabelText('Special request')).toHaveDisplayValue('🍕'.repeat(201));
});

test('closing the sheet with a typed note asks first', async () => {
    await openDishSheet();
    await fillField('Special request', 'Chili oil');

    await pressButton('Close');

    expect(await overlay.findByRole('button', {name: 'Discard'})).toBeOnTheScreen();
});

test('a lock while the sheet is open disables it and says why', async () => {
    const {server, order} = await openDishSheet();

    server.updateOrder(order.id, {status: 'locked'});
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('Order already locked')).toBeVisible();
    expect(visibleScreen.getByRole('button', {name: 'Add €9.50'})).toBeDisabled();
});

test('a custom item takes a name and a price with a decimal comma', async () => {
    const {server} = await openOrder();
    await pressButton('Custom wish');
    await fillField('Dish', 'Calzone');
    await fillField('Price each', '12,5');

    await pressButton('Add €12.50');

    expect(server.state.today.orders[0]?.items).toMatchObject([{name: 'Calzone', unitPriceCents: 1250}]);
});

test('a custom item requires a price', async () => {
    await openOrder();
    await pressButton('Custom wish');
    await fillField('Dish', 'Calzone');

    await pressButton('Add');

    expect(visibleScreen.getByText('Enter an amount')).toBeVisible();
});

test('an own item is edited under the same id', async () => {
    const item = buildOrderItem({note: 'Extra basil'});
    const {server} = await openOrder({items: [item]});
    await pressButton(/Extra basil/);
    await fillField('Special request', '');

    await pressButton('Save €9.50');

    expect(server.state.today.orders[0]?.items).toEqual([{...item, note: null}]);
});

test('an own item is removed from its sheet', async () => {
    const {server} = await openOrder({items: [buildOrderItem({note: 'Extra basil'})]});
    await pressButton(/Extra basil/);

    await pressButton('Remove from my order');

    expect(server.state.today.orders[0]?.items).toEqual([]);
});

test('the footer of an empty menu opens the custom item form', async () => {
    await openOrder({}, {restaurants: [{...pizzeria, menuItems: []}]});

    await pressButton('Add dishes');

    expect(await visibleScreen.findByLabelText('Price each')).toBeOnTheScreen();
});
