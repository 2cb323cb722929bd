import {buildMenuItem, margherita, tiramisu} from '../../../test/factories';
import {
    fillField,
    overlay,
    pressButton,
    pressControl,
    pressOverlayButton,
    pressTopBarButton,
    visibleScreen,
} from '../../../test/navigation';
import {buildRestaurantServer, openMenuEditor, saveEditor, UPDATE_ROUTE} from './openRestaurant';

async function fillDish(name: string, price: string) {
    await fillField('Dish', name);
    await fillField('Price', price);
}

test('adding a dish clears the form, keeps the category and increments the number', async () => {
    await openMenuEditor();
    await pressButton('Type dishes');
    await fillDish('Diavola', '11,5');
    await fillField('Category', 'Pizza');
    await fillField('Number', '9');

    await pressButton('Add dish');

    expect(await visibleScreen.findByText('Diavola added')).toBeOnTheScreen();
    const values = ['Dish', 'Price', 'Category', 'Number'].map(
        label => visibleScreen.getByLabelText(label).props.value,
    );
    expect(values).toEqual(['', '', 'Pizza', '10']);
});

test('saving includes a dish that is still in the form', async () => {
    const server = await openMenuEditor();
    await pressButton('Type dishes');

    await fillDish('Cola', '2,5');

    expect(await saveEditor(server)).toMatchObject({menuItems: [{name: 'Cola', priceCents: 250}]});
});

test('a dish without a price blocks saving', async () => {
    const server = await openMenuEditor();
    await pressButton('Type dishes');
    await fillField('Dish', 'Cola');
    await pressControl('tab', 'Details');

    await pressButton('Save restaurant');

    expect(await visibleScreen.findByText('Enter a price')).toBeOnTheScreen();
    expect(server.getRequestBodies(UPDATE_ROUTE)).toEqual([]);
});

test('only edited and removed dishes are sent', async () => {
    const server = await openMenuEditor(
        buildRestaurantServer({menuItems: [margherita, tiramisu, buildMenuItem({name: 'Diavola'})]}),
    );

    await pressButton(/Margherita/);
    await fillField('Price', '9,90');
    await pressButton(/Tiramisù/);
    await pressButton('Remove');

    expect(await saveEditor(server)).toEqual({
        menuItems: [{...margherita, priceCents: 990}],
        removedMenuItemIds: [tiramisu.id],
    });
});

test('removing a dish can be undone', async () => {
    await openMenuEditor();
    await pressButton(/Margherita/);
    await pressButton('Remove');
    expect(visibleScreen.queryByText('Margherita')).toBeNull();

    await pressOverlayButton('Undo');

    expect(visibleScreen.getByText('Margherita')).toBeOnTheScreen();
});

test('a category can be renamed for all its dishes', async () => {
    const diavola = buildMenuItem({name: 'Diavola'});
    const server = await openMenuEditor(buildRestaurantServer({menuItems: [margherita, diavola, tiramisu]}));
    await pressButton(/Margherita/);

    await fillField('Category', 'Pizze');
    await pressControl('checkbox', 'Change it for all dishes in “Pizza”');

    expect(await saveEditor(server)).toMatchObject({
        menuItems: [
            {...margherita, category: 'Pizze'},
            {...diavola, category: 'Pizze'},
        ],
    });
});

test('closing with a partly typed dish asks first', async () => {
    await openMenuEditor();
    await pressButton('Type dishes');
    await fillField('Dish', 'Cola');

    await pressTopBarButton('Close');

    expect(await overlay.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a menu of 1,000 dishes', () => {
    const menuItems = Array.from({length: 1000}, (_, index) =>
        buildMenuItem({name: `Bowl ${index + 1}`, dishNumber: String(index + 1)}),
    );

    test('is rendered only in part, and the search reaches its last dish', async () => {
        await openMenuEditor(buildRestaurantServer({menuItems}));
        expect(visibleScreen.queryByText('Bowl 1000')).toBeNull();

        await fillField('Search menu', '1000');

        expect(await visibleScreen.findByText('Bowl 1000')).toBeOnTheScreen();
    });

    test('names the limit when a dish is added', async () => {
        await openMenuEditor(buildRestaurantServer({menuItems}));
        await pressButton('Type dishes');

        await fillDish('Cola', '2');
        await pressButton('Add dish');

        expect(await visibleScreen.findByText('A menu holds 1000 dishes. Remove 1 dish to save it.')).toBeOnTheScreen();
    });
});
