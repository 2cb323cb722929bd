import {advanceTimers} from '../../../test/device';
import {margherita} from '../../../test/factories';
import {
    fillField,
    overlay,
    pressButton,
    pressControl,
    pressOverlayButton,
    pressTopBarButton,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {buildRestaurantServer, openMenuEditor, saveEditor, UPDATE_ROUTE} from './openRestaurant';

const IMPORT_ROUTE = 'POST /menus/import';

function buildImportedMenu(pricesByName: Record<string, number | null>) {
    return {
        items: Object.entries(pricesByName).map(([name, priceCents]) => ({
            name,
            priceCents,
            category: 'Pizza',
            dishNumber: null,
        })),
    };
}

async function openReview(pricesByName: Record<string, number | null>) {
    const server = await openMenuEditor();
    server.state.importedMenu = buildImportedMenu(pricesByName);
    await pressButton('Take a photo');
    await topBar.findByText('Review menu');
    return server;
}

describe('the import', () => {
    test('starts from the website of the restaurant, and saves nothing', async () => {
        const server = await openMenuEditor(buildRestaurantServer({website: 'https://lucia.example/'}));
        server.state.importedMenu = buildImportedMenu({Diavola: 1150});

        await pressButton('From a website');
        await pressButton('Read menu');

        expect(await visibleScreen.findByText('We found 1 dish')).toBeOnTheScreen();
        expect(server.getRequestBodies(IMPORT_ROUTE)).toEqual([expect.stringContaining('https://lucia.example/')]);
        expect(server.getRequestBodies(UPDATE_ROUTE)).toEqual([]);
    });

    test('keeps the address and says why a page failed', async () => {
        const server = await openMenuEditor();
        server.setRouteError(IMPORT_ROUTE, 422, 'menu_needs_javascript');
        await pressButton('From a website');

        await fillField('Address of the menu', 'lucia.example');
        await pressButton('Read menu');

        expect(await visibleScreen.findByText(/Try a screenshot/)).toBeOnTheScreen();
        expect(visibleScreen.getByLabelText('Address of the menu')).toHaveDisplayValue('lucia.example');
    });

    test('offers a photo after a page failed', async () => {
        const server = await openMenuEditor(buildRestaurantServer({website: 'https://lucia.example/'}));
        await pressButton('From a website');
        await pressButton('Read menu');
        await visibleScreen.findByText(/We found no dishes/);
        server.state.importedMenu = buildImportedMenu({Diavola: 1150});

        await pressButton('Choose a photo');

        expect(await visibleScreen.findByText('We found 1 dish')).toBeOnTheScreen();
    });

    test('keeps the editor open after a timeout', async () => {
        const server = await openMenuEditor();
        server.setRouteError(IMPORT_ROUTE, 422, 'menu_timeout');

        await pressButton('Choose a photo');

        expect(await visibleScreen.findByText(/Reading the menu took too long/)).toBeOnTheScreen();
        expect(visibleScreen.getByRole('button', {name: 'Type dishes'})).toBeOnTheScreen();
    });

    test('ignores a response that arrives after Cancel', async () => {
        const server = await openMenuEditor();
        server.setRoute(
            IMPORT_ROUTE,
            () => new Promise(resolve => setTimeout(() => resolve(buildImportedMenu({Diavola: 1150})), 5000)),
        );
        await pressButton('Take a photo');
        await visibleScreen.findByText('Reading the menu');

        await pressButton('Cancel');
        await advanceTimers(5000);

        expect(visibleScreen.getByRole('button', {name: 'Take a photo'})).toBeOnTheScreen();
        expect(visibleScreen.queryByRole('alert')).toBeNull();
    });
});

describe('the review', () => {
    test('blocks saving until a missing price is entered', async () => {
        const server = await openReview({Diavola: null});
        expect(visibleScreen.getByText('Enter a price')).toBeOnTheScreen();
        expect(visibleScreen.getByText('1 price is missing')).toBeOnTheScreen();
        expect(visibleScreen.getByRole('button', {name: 'Save 1 dish'})).toBeDisabled();

        await fillField('Price of Diavola', '11,5');

        expect(await saveEditor(server, {buttonName: 'Save 1 dish'})).toMatchObject({menuItems: [{priceCents: 1150}]});
    });

    test('names an ambiguous price', async () => {
        await openReview({Diavola: 1150});

        await fillField('Price of Diavola', '1,234');

        expect(visibleScreen.getByText(/Thousands or cents/)).toBeOnTheScreen();
        expect(visibleScreen.getByText('1 dish needs a correction')).toBeOnTheScreen();
    });

    test('neither validates nor saves a deselected dish', async () => {
        const server = await openReview({Diavola: 1150, Voucher: null});

        await pressControl('checkbox', 'Voucher');

        expect(await saveEditor(server, {buttonName: 'Save 1 dish'})).toMatchObject({menuItems: [{name: 'Diavola'}]});
    });

    test('cannot be saved with no dish selected', async () => {
        await openReview({Diavola: 1150, Marinara: 800});

        await pressButton('Untick all');

        expect(visibleScreen.getByRole('button', {name: 'Tick the dishes to save'})).toBeDisabled();
    });

    test('saves a corrected name', async () => {
        const server = await openReview({Dlavola: 1150});

        await pressButton('Dlavola');
        await fillField('Dish', 'Diavola');

        expect(await saveEditor(server, {buttonName: 'Save 1 dish'})).toMatchObject({menuItems: [{name: 'Diavola'}]});
    });

    test('applies a corrected category to its dishes, also on later pages', async () => {
        const server = await openReview({Diavola: 1150, Marinara: 800});
        await pressButton('Rename “Pizza”');
        await fillField('Category', 'Pizze');
        server.state.importedMenu = buildImportedMenu({Bufala: 1200});

        await pressButton('Add another page');
        await pressButton('Take a photo');

        expect(await saveEditor(server, {buttonName: 'Save 3 dishes'})).toMatchObject({
            menuItems: Array(3).fill({category: 'Pizze'}),
        });
    });

    test('sends only the new price of dishes that are on the menu', async () => {
        const server = await openReview({MARGHERITA: 990, Tiramisu: 400});
        expect(visibleScreen.getByText('Was €9.50')).toBeOnTheScreen();

        expect(await saveEditor(server, {buttonName: 'Save 2 dishes'})).toEqual({
            menuItems: [{...margherita, priceCents: 990}],
            removedMenuItemIds: [],
        });
    });

    test('merges an overlapping page, and keeps corrected prices', async () => {
        const server = await openReview({Diavola: 150, Marinara: null});
        await fillField('Price of Diavola', '11,50');
        server.state.importedMenu = buildImportedMenu({Diavola: 150, Marinara: 800, Bufala: 1200});

        await pressButton('Add another page');
        await pressButton('Take a photo');

        expect(await saveEditor(server, {buttonName: 'Save 3 dishes'})).toMatchObject({
            menuItems: [
                {name: 'Diavola', priceCents: 1150},
                {name: 'Marinara', priceCents: 800},
                {name: 'Bufala', priceCents: 1200},
            ],
        });
    });

    test('moves the dishes to the editor when saving fails', async () => {
        const server = await openReview({Diavola: 1150});
        server.isReachable = false;

        await pressButton('Save 1 dish');

        expect(await visibleScreen.findByText(/This needs a connection/)).toBeOnTheScreen();
        expect(visibleScreen.getByText('Diavola')).toBeOnTheScreen();
    });

    test('can be discarded without changing the menu', async () => {
        await openReview({Diavola: 1150});

        await pressTopBarButton('Discard suggestions');
        await pressOverlayButton('Discard');

        expect(await visibleScreen.findByRole('tab', {name: 'Menu (2)'})).toBeOnTheScreen();
        expect(topBar.queryByRole('button', {name: 'Discard suggestions'})).toBeNull();
    });

    test('asks before closing', async () => {
        await openReview({Diavola: 1150});

        await pressTopBarButton('Close');

        expect(await overlay.findByText('Discard your changes?')).toBeOnTheScreen();
    });
});
