import {setNetworkConnected} from '../../../test/device';
import {buildRestaurant, formerGroup, pizzeria} from '../../../test/factories';
import {
    fillField,
    overlay,
    press,
    pressButton,
    pressControl,
    pressTab,
    TABLET_WIDTH,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';

const taqueria = buildRestaurant({
    name: 'Taquería Sol',
    cuisine: 'taco',
    favourite: true,
    minOrderCents: 2000,
    averageRating: 4.25,
    ratingCount: 4,
});

function buildServer(restaurants = [pizzeria, taqueria]) {
    return new InMemoryServer({restaurants});
}

function openList(server = buildServer()) {
    return renderApp({server, link: '/restaurants'});
}

function findFavouriteButton() {
    return visibleScreen.findByRole('checkbox', {name: 'Favourite: Pizzeria Lucia'});
}

test('a card shows the cuisine, menu size, rating and minimum order', async () => {
    await openList();

    expect(await visibleScreen.findByText('Pizza · 2 dishes')).toBeOnTheScreen();
    expect(visibleScreen.getByText('4.3 (4)')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Min. €20.00')).toBeOnTheScreen();
});

test.each(['taqueria', 'Tacos'])('the search for %s finds only the taquería', async searchText => {
    await openList();

    await fillField('Search restaurants', searchText);

    expect(visibleScreen.getByText('Taquería Sol')).toBeOnTheScreen();
    expect(visibleScreen.queryByText('Pizzeria Lucia')).toBeNull();
});

test('a search without matches says so', async () => {
    await openList();

    await fillField('Search restaurants', 'fondue');

    expect(visibleScreen.getByText('No restaurant found')).toBeOnTheScreen();
});

test.each(['Favourites', 'Top rated'])('the %s filter hides the other restaurants', async name => {
    await openList();

    await pressControl('radio', name);

    expect(visibleScreen.getByText('Taquería Sol')).toBeOnTheScreen();
    expect(visibleScreen.queryByText('Pizzeria Lucia')).toBeNull();
});

test('the favourite star is checked before the server responds', async () => {
    const {server} = await openList();
    server.setRoute('PATCH /restaurants/:id', () => new Promise(() => {}));

    await press(await findFavouriteButton());

    expect(await findFavouriteButton()).toBeChecked();
    expect(server.getRequestBodies('PATCH /restaurants/:id')).toEqual([{favourite: true}]);
});

test('the favourite star is reset when the request fails', async () => {
    const {server} = await openList();
    server.setRouteError('PATCH /restaurants/:id', 500, 'internal_error');

    await press(await findFavouriteButton());

    expect(await overlay.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(await findFavouriteButton()).not.toBeChecked();
});

test('returning to the tab shows a restaurant that another member added', async () => {
    const {server} = await openList(buildServer([]));
    await visibleScreen.findByText('No restaurants yet');
    await pressTab('Today');

    server.state.restaurants = [taqueria];
    await pressTab('Restaurants');

    expect(await visibleScreen.findByText('Taquería Sol')).toBeOnTheScreen();
});

test('a skeleton is shown while the list loads', async () => {
    const server = buildServer();
    server.setRoute('GET /groups/:id/restaurants', () => new Promise(() => {}));

    await openList(server);

    expect(await visibleScreen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
    const server = buildServer();
    server.setRouteError('GET /groups/:id/restaurants', 500, 'internal_error');
    await openList(server);
    await visibleScreen.findByText('That didn’t load');

    server.setRoute('GET /groups/:id/restaurants', () => [pizzeria]);
    await pressButton('Try again');

    expect(await visibleScreen.findByText('Pizzeria Lucia')).toBeOnTheScreen();
});

test('the loaded list stays visible offline', async () => {
    const {server} = await openList();
    await findFavouriteButton();

    await setNetworkConnected(server, false);

    expect(visibleScreen.getByText('You’re offline.')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Pizzeria Lucia')).toBeOnTheScreen();
});

test('a former member sees a notice instead of the list', async () => {
    const server = buildServer();
    server.setRoute('GET /groups', () => [formerGroup]);

    await openList(server);

    expect(await visibleScreen.findByText('You’re no longer in Studio Nord')).toBeOnTheScreen();
});

test('a tablet shows the first restaurant beside the list', async () => {
    await renderApp({server: buildServer(), link: '/restaurants', windowWidth: TABLET_WIDTH});

    expect(await visibleScreen.findByText('Margherita')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Taquería Sol')).toBeOnTheScreen();
});
