import type {Restaurant} from '../../../src/definitions/api';
import {pizzeria} from '../../../test/factories';
import {overlay, pressButton} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';

export const UPDATE_ROUTE = 'PATCH /restaurants/:id';
export const CREATE_ROUTE = 'POST /groups/:id/restaurants';

/** A server with the pizzeria, whose create and update routes succeed without changing it. */
export function buildRestaurantServer(fields: Partial<Restaurant> = {}) {
    const server = new InMemoryServer({restaurants: [{...pizzeria, ...fields}]});
    server.setRoute(CREATE_ROUTE, () => pizzeria);
    server.setRoute(UPDATE_ROUTE, () => pizzeria);
    return server;
}

export async function openRestaurant(server = buildRestaurantServer()) {
    await renderApp({server, link: `/restaurants/${pizzeria.id}`});
    return server;
}

export async function openMenuEditor(server = buildRestaurantServer()) {
    await openRestaurant(server);
    await pressButton('Edit menu');
    return server;
}

/** Presses the button, waits until the editor has closed, and returns the body of the last request to `route`. */
export async function saveEditor(server: InMemoryServer, {buttonName = 'Save restaurant', route = UPDATE_ROUTE} = {}) {
    await pressButton(buttonName);
    await overlay.findByText(/is saved/);
    return server.getRequestBodies(route).pop();
}
