import type {Order, Settlement, SettlementTerms, User} from '../../../src/definitions/api';
import {advanceTimers} from '../../../test/device';
import {buildOrder, buildOrderItem, buildShare, buildToday, jonas, priya} from '../../../test/factories';
import {fillField} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import type {RouteRequest} from '../../../test/server/routing';
import type {ServerState} from '../../../test/server/ServerState';

export const PREVIEW_ROUTE = 'POST /orders/:orderId/settlement/preview';
export const SETTLE_ROUTE = 'POST /orders/:orderId/settlement';
export const DEBOUNCE_MS = 300;

export const miaItem = buildOrderItem({arrivedQuantity: 1});
export const priyaItem = buildOrderItem({userId: priya.id, name: 'Tiramisù', unitPriceCents: 400, arrivedQuantity: 1});
const shares = [buildShare(), buildShare({userId: priya.id, itemsCents: 400, totalCents: 400})];

/** Fixed shares, with a total that shows which terms the response is for. */
export function buildPreview({receiptTotalCents, tipCents}: SettlementTerms, itemsVersion = 0): Settlement {
    const totalCents = receiptTotalCents ?? 1350 + tipCents;
    return {
        itemsVersion,
        itemsCents: 1350,
        missingItemsCents: 0,
        feesCents: 0,
        expectedTotalCents: 1350,
        differenceCents: 0,
        totalCents,
        shares,
    };
}

interface Options extends Partial<ServerState> {
    user?: User;
}

/** Opens a screen of Jonas's order of 1350 cents, in which the items of Mia and Priya have arrived. */
export async function openOrderScreen(
    screenPath: 'settle' | 'share',
    fields: Partial<Order> = {},
    {user = jonas, ...state}: Options = {},
) {
    const order = buildOrder({
        status: screenPath === 'settle' ? 'delivered' : 'settled',
        items: [miaItem, priyaItem],
        shares,
        ...fields,
    });
    const server = new InMemoryServer({today: buildToday({orders: [order]}), ...state});
    server.setRoute(PREVIEW_ROUTE, ({body}: RouteRequest<SettlementTerms>) =>
        buildPreview(body, server.state.today.orders[0]?.itemsVersion),
    );
    server.setRoute(SETTLE_ROUTE, () => server.updateOrder(order.id, {status: 'settled'}));
    const app = await renderApp({server, user, link: `/orders/${order.id}/${screenPath}`});
    await advanceTimers(DEBOUNCE_MS);
    return {...app, order};
}

export async function fillAndPreview(label: string, text: string) {
    await fillField(label, text);
    await advanceTimers(DEBOUNCE_MS);
}
