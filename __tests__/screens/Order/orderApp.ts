import type {Order, Today, User} from '../../../src/definitions/api';
import {buildOrder, buildToday} from '../../../test/factories';
import {pressOverlayButton, pressTopBarButton} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import type {ServerState} from '../../../test/server/ServerState';

interface OpenOrderOptions extends Partial<Omit<ServerState, 'today'>> {
    user?: User;
    /** Follows `/orders/ID` in the link. */
    subpath?: string;
    today?: Partial<Today>;
}

export const STATUS_ROUTE = 'PUT /orders/:orderId/status';

/** Starts the app on one order. Its server applies status and field changes without checking them. */
export async function openOrder(
    fields: Partial<Order> = {},
    {user, subpath = '', today, ...state}: OpenOrderOptions = {},
) {
    const order = buildOrder(fields);
    const server = new InMemoryServer({...state, today: buildToday({...today, orders: [order]})});
    for (const route of [STATUS_ROUTE, 'PATCH /orders/:orderId']) {
        server.setRoute(route, ({body}) => server.updateOrder(order.id, body));
    }
    return {order, ...(await renderApp({server, user, link: `/orders/${order.id}${subpath}`}))};
}

export async function runCommand(name: string) {
    await pressTopBarButton('More options');
    await pressOverlayButton(name);
}
