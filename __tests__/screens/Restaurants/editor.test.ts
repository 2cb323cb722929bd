import {pizzeria} from '../../../test/factories';
import {
    fillField,
    overlay,
    pressButton,
    pressControl,
    pressTopBarButton,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {buildRestaurantServer, CREATE_ROUTE, openRestaurant, saveEditor, UPDATE_ROUTE} from './openRestaurant';

async function openNewRestaurant() {
    const {server} = await renderApp({server: buildRestaurantServer(), link: '/restaurants'});
    await pressButton('Add restaurant');
    return server;
}

async function openDetailsEditor() {
    const server = await openRestaurant();
    await pressTopBarButton('Edit restaurant');
    return server;
}

test('a new restaurant with an existing name shows a warning', async () => {
    await openNewRestaurant();

    await fillField('Restaurant name', ' pizzeria lucía');

    expect(await visibleScreen.findByText(/^Your group already has Pizzeria Lucia\./)).toBeOnTheScreen();
});

test('a new restaurant is created with all fields, as a favourite', async () => {
    const server = await openNewRestaurant();

    await fillField('Restaurant name', 'Curry Corner');
    await pressControl('radio', 'Curry');
    await fillField('Website', 'curry.example');
    await fillField('Phone', '040 123456');
    await fillField('Minimum order', '12,5');
    await pressControl('checkbox', 'Monday');
    await pressButton('Continue to the menu');

    expect(await saveEditor(server, {route: CREATE_ROUTE})).toEqual({
        clientId: expect.any(String),
        name: 'Curry Corner',
        cuisine: 'curry',
        website: 'curry.example',
        phone: '040 123456',
        minOrderCents: 1250,
        closedWeekdays: [1],
        favourite: true,
        menuItems: [],
    });
});

test('a name is required', async () => {
    await openNewRestaurant();

    await pressButton('Continue to the menu');

    expect(await visibleScreen.findByText('Fill this in')).toBeOnTheScreen();
});

test('a retry repeats the request with the same clientId', async () => {
    const server = await openNewRestaurant();
    server.setRouteError(CREATE_ROUTE, 500, 'internal_error');
    await fillField('Restaurant name', 'Curry Corner');
    await pressButton('Continue to the menu');
    await pressButton('Save restaurant');
    await visibleScreen.findByText(/Something went wrong/);
    const [expectedBody] = server.getRequestBodies(CREATE_ROUTE);

    server.setRoute(CREATE_ROUTE, () => pizzeria);

    expect(await saveEditor(server, {route: CREATE_ROUTE})).toEqual(expectedBody);
});

test('only edited fields are sent', async () => {
    const server = await openDetailsEditor();

    await fillField('Phone', '040 123456');

    expect(await saveEditor(server)).toEqual({phone: '040 123456', menuItems: [], removedMenuItemIds: []});
});

test('a refused website is reported at its field, also from the menu tab', async () => {
    const server = await openDetailsEditor();
    server.setRouteError(UPDATE_ROUTE, 422, 'website_invalid');
    await fillField('Website', 'lucia');
    await pressControl('tab', 'Menu (2)');

    await pressButton('Save restaurant');

    expect(await visibleScreen.findByText(/Enter a web address/)).toBeOnTheScreen();
    expect(visibleScreen.getByLabelText('Website')).toHaveDisplayValue('lucia');
});

test('closing with an edited field asks first', async () => {
    await openDetailsEditor();
    await fillField('Phone', '040');

    await pressTopBarButton('Close');

    expect(await overlay.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closing without changes does not ask', async () => {
    await openDetailsEditor();

    await pressTopBarButton('Close');

    expect(await visibleScreen.findByRole('button', {name: 'Start an order here'})).toBeOnTheScreen();
});
