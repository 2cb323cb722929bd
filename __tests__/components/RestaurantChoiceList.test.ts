import type {Restaurant} from '../../src/definitions/api';
import {buildPoll, buildRestaurant, buildToday, pizzeria} from '../../test/factories';
import {fillField, pressButton, visibleScreen} from '../../test/navigation';
import {renderApp} from '../../test/renderApp';
import {InMemoryServer} from '../../test/server/InMemoryServer';

const sushiBar = buildRestaurant({name: 'Sushi Kaito', closedWeekdays: [2]});

/** The pizzeria is in the poll, so the list excludes it. */
function buildServer(restaurants: Restaurant[]) {
    return new InMemoryServer({restaurants, today: buildToday({poll: buildPoll()})});
}

async function openChoiceList(server: InMemoryServer) {
    await renderApp({server, link: '/poll'});
    await pressButton('Add a restaurant');
}

test('excluded restaurants are omitted', async () => {
    await openChoiceList(buildServer([pizzeria]));

    expect(await visibleScreen.findByText('That’s all of them')).toBeOnTheScreen();
});

test('a restaurant that is closed today is marked', async () => {
    await openChoiceList(buildServer([sushiBar]));

    expect(await visibleScreen.findByText('Closed today')).toBeOnTheScreen();
});

test('a long list can be searched', async () => {
    await openChoiceList(
        buildServer([sushiBar, ...Array.from({length: 6}, () => buildRestaurant({name: 'Green Bowl'}))]),
    );

    await fillField('Search restaurants', 'kaito');

    expect(visibleScreen.getByText('Sushi Kaito')).toBeOnTheScreen();
    expect(visibleScreen.queryByText('Green Bowl')).toBeNull();
});

test('a failed load can be retried', async () => {
    const server = buildServer([]);
    server.setRouteError('GET /groups/:id/restaurants', 500, 'internal_error');
    await openChoiceList(server);
    await visibleScreen.findByText(/Something went wrong/);

    server.setRoute('GET /groups/:id/restaurants', () => [sushiBar]);
    await pressButton('Try again');

    expect(await visibleScreen.findByText('Sushi Kaito')).toBeOnTheScreen();
});
