import type {Today} from '../src/definitions/api';
import {advanceTimers, POLL_INTERVAL_MS} from './device';
import {buildRestaurant, buildToday, pizzeria} from './factories';
import {renderApp} from './renderApp';
import {InMemoryServer} from './server/InMemoryServer';
import type {ServerState} from './server/ServerState';

export const sushiBar = buildRestaurant({name: 'Sushi Kaito', cuisine: 'sushi'});
export const saladBar = buildRestaurant({name: 'Green Bowl', cuisine: 'salad'});

type RenderTodayOptions = Parameters<typeof renderApp>[0] & {serverState?: Partial<ServerState>};

/** Starts the phone app against a server whose Today has `fields`. */
export function renderToday(fields: Partial<Today>, {serverState, ...options}: RenderTodayOptions = {}) {
    const restaurants = [pizzeria, sushiBar, saladBar];
    return renderApp({
        ...options,
        server: new InMemoryServer({today: buildToday(fields), restaurants, ...serverState}),
    });
}

/** Advances the server's clock and the device's timers together, so that the app sees no clock offset. */
export async function advanceSeconds(server: InMemoryServer, seconds: number): Promise<void> {
    for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds++) {
        server.clock.now += 1000;
        await advanceTimers(1000);
    }
}

/** Changes Today on the server, and waits until the app has polled it. */
export async function publishToday(server: InMemoryServer, changes: Partial<Today>): Promise<void> {
    server.updateToday(changes);
    await advanceSeconds(server, POLL_INTERVAL_MS / 1000);
}
