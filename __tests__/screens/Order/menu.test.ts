import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {buildMenuItem, buildOrderItem, mia, pizzeria} from '../../../test/factories';
import {
    fillField,
    overlay,
    pressButton,
    pressControl,
    pressOverlayButton,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {openOrder} from './orderApp';

const previousItems = [
    buildOrderItem({note: 'Extra basil'}),
    buildOrderItem({menuItemId: null, name: 'Soup', unitPriceCents: 300, quantity: 2}),
];

test('the top bar counts down to the deadline', async () => {
    await openOrder();

    expect(topBar.getByText('Closes 11:50 · 50 min left')).toBeVisible();
});

test('one tap on a dish’s plus button adds it', async () => {
    const {server} = await openOrder();

    await pressButton('Add Margherita');

    expect(server.state.today.orders[0]?.items).toMatchObject([{name: 'Margherita', userId: mia.id, quantity: 1}]);
    expect(visibleScreen.getByRole('button', {name: 'Done · 1 dish €9.50'})).toBeVisible();
});

test('the plus button stays mounted when it adds a dish, so that it keeps the focus', async () => {
    await openOrder();
    const plusButton = await visibleScreen.findByRole('button', {name: 'Add Margherita'});

    await pressButton('Add Margherita');

    expect(plusButton).toBeOnTheScreen();
    expect(plusButton).toHaveAccessibleName('One more: Margherita');
});

test('the stepper stops at a quantity of 20', async () => {
    const {server} = await openOrder({items: [buildOrderItem({quantity: 19})]});

    await pressButton('One more: Margherita');

    expect(server.state.today.orders[0]?.items).toMatchObject([{quantity: 20}]);
    expect(visibleScreen.getByRole('button', {name: 'One more: Margherita'})).toBeDisabled();
});

test('Undo restores a removed item with its note', async () => {
    const {server} = await openOrder({items: [buildOrderItem({note: 'Extra basil'})]});
    await pressButton('One fewer: Margherita');
    expect(server.state.today.orders[0]?.items).toEqual([]);

    await pressOverlayButton('Undo');

    expect(server.state.today.orders[0]?.items).toMatchObject([{note: 'Extra basil'}]);
});

test('one tap adds the previous items, and the card disappears', async () => {
    const {server} = await openOrder({}, {previousItems});
    expect(visibleScreen.getByText('Margherita, 2× Soup · €15.50')).toBeVisible();

    await pressButton('Add my usual');

    expect(server.state.today.orders[0]?.items).toMatchObject([{note: 'Extra basil'}, {name: 'Soup', quantity: 2}]);
    expect(visibleScreen.queryByText('Order my usual')).toBeNull();
});

test('a category filters the menu', async () => {
    await openOrder();

    await pressControl('radio', 'Desserts');

    expect(visibleScreen.getByText('Tiramisù')).toBeVisible();
    expect(visibleScreen.queryByText('Margherita')).toBeNull();
});

test('the search covers all categories', async () => {
    await openOrder();
    await pressControl('radio', 'Pizza');

    await fillField('Search menu', 'tiramisu');

    expect(visibleScreen.getByText('Tiramisù')).toBeVisible();
    expect(visibleScreen.queryByText('Margherita')).toBeNull();
});

test('a search lists all its matches once the typing pauses', async () => {
    const menuItems = Array.from({length: 8}, (_, index) => buildMenuItem({name: `Roll ${index}`}));
    await openOrder({}, {restaurants: [{...pizzeria, menuItems}]});

    await fillField('Search menu', 'roll');
    await advanceTimers(500);

    expect(visibleScreen.getAllByText(/^Roll/)).toHaveLength(8);
});

test('a search without a match suggests its text as a custom item', async () => {
    await openOrder();
    await fillField('Search menu', 'Calzone');

    await pressButton('Add it as a custom wish');

    expect(visibleScreen.getByLabelText('Dish')).toHaveDisplayValue('Calzone');
});

test('an empty menu points to the custom item', async () => {
    await openOrder({}, {restaurants: [{...pizzeria, menuItems: []}]});

    expect(await visibleScreen.findByText('No menu yet')).toBeVisible();
});

test('a menu that failed to load can be retried', async () => {
    const {server} = await openOrder({}, {restaurants: []});
    await visibleScreen.findByText('The menu didn’t load.');
    server.state.restaurants = [pizzeria];

    await pressButton('Try again');

    expect(await visibleScreen.findByText('Margherita')).toBeVisible();
});

test('a menu that failed to load shows no error banner while offline', async () => {
    const {server} = await openOrder({}, {restaurants: []});
    await visibleScreen.findByText('The menu didn’t load.');

    await setNetworkConnected(server, false);

    expect(visibleScreen.getByText(/This needs a connection/)).toBeVisible();
    expect(visibleScreen.queryByText('The menu didn’t load.')).toBeNull();
});

test('the opt-out switch covers only this order', async () => {
    const {server} = await openOrder();

    await pressControl('switch', /Not joining/);

    expect(server.state.today).toMatchObject({optedOutUserIds: [], orders: [{optedOutUserIds: [mia.id]}]});
});

describe('offline', () => {
    async function addOfflineItem() {
        const {server, order} = await openOrder();
        await setNetworkConnected(server, false);
        await pressButton('Add Margherita');
        return {server, order};
    }

    test('a new item is marked as not sent', async () => {
        await addOfflineItem();

        expect(visibleScreen.getByRole('button', {name: 'Not sent yet'})).toHaveTextContent(/Margherita/);
    });

    test('a manual retry sends the item', async () => {
        const {server} = await addOfflineItem();
        server.isReachable = true;

        await pressButton('Try sending now');

        expect(server.state.today.orders[0]?.items).toHaveLength(1);
        expect(visibleScreen.queryByText('Not sent yet')).toBeNull();
    });

    test('a failed manual retry is reported', async () => {
        await addOfflineItem();

        await pressButton('Try sending now');

        expect(await overlay.findByText('Still not sent. Noonish keeps trying.')).toBeOnTheScreen();
    });

    test('an item that arrives after the lock is reported by name', async () => {
        const {server, order} = await addOfflineItem();
        server.updateOrder(order.id, {status: 'locked'});

        await setNetworkConnected(server, true);

        expect(await visibleScreen.findByText('Order already locked')).toBeVisible();
        expect(visibleScreen.getByText('Margherita wasn’t added. The orderer can still add it for you.')).toBeVisible();
    });
});
