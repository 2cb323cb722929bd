import {randomUUID} from 'node:crypto';

import type {Route} from '../../src/definitions/Route';
import type {OrderTab} from '../../src/definitions/screenParams/order';
import type {Order} from '../../src/definitions/api';
import type {Office} from '../support/Office';
import type {SceneContext} from './support/fixtures';
import {addMessage, addRestaurants, FEES, getIdByName, startPizzaOrder} from './support/sampleData';
import type {ScenePage} from './support/ScenePage';

type OrderContext = {office: Office; order: Order; orderer: ScenePage; member: ScenePage};

const HISTORY: Route = {name: 'OrderHistory'};

function createOrderRoute({id}: Pick<Order, 'id'>, initialTab?: OrderTab): Route {
    return {name: 'Order', params: {orderId: id, initialTab}};
}

export async function showOrderScenes({office, createMember, openPage}: SceneContext): Promise<void> {
    const {saladBar} = await addRestaurants(office);
    await createMember('Priya Nair');
    const [orderer, member] = await Promise.all([openPage(office.anna), openPage(office.ben)]);
    await member.showScene(HISTORY, 'empty', {expected: 'order:history.empty.title'});
    await member.showScene({name: 'StartOrder'}, 'restaurant-list');
    await member.showScene({name: 'StartOrder', params: {restaurantId: office.restaurant.id}}, 'form');
    await member.showRequestStates({name: 'StartOrder'}, '/groups/*/restaurants*');

    const context = {office, orderer, member, order: await startPizzaOrder(office)};
    await showMenu(context);
    await showOrdererTools(context);
    await showMessages(context);
    await showStatuses(context);
    const pickupOrder = await office.startOrder(office.anna, {
        restaurantId: saladBar.id,
        mode: 'pickup',
        pickupTime: '13:00',
    });
    await showPickupOrder({...context, order: pickupOrder});

    await member.showScene(HISTORY, 'content');
    await member.showScene(createOrderRoute({id: randomUUID()}), 'not-found', {
        expected: 'common:loadError.notFound.title',
    });
    await member.showRequestStates(HISTORY, '/groups/*/orders*');
    // Today's response contains today's orders, so only another order has these states.
    for (const name of ['Order', 'Arrival', 'OrderMessages'] as const) {
        await member.showRequestStates({name, params: {orderId: randomUUID()}}, '/orders/*');
    }
}

async function showMenu({office, order, member}: OrderContext): Promise<void> {
    const orderId = order.id;
    const below = createOrderRoute(order, 'menu');
    const menuItemId = getIdByName(office.restaurant.menuItems, 'Diavola');
    const customItem: Route = {name: 'AddOrderItem', params: {orderId}};
    await member.showScene(below, 'collecting-member', {reload: true, expected: 'order:ownItems'});
    await member.showScene({name: 'AddOrderItem', params: {orderId, menuItemId}}, 'dish', {below});
    await member.showScene(
        {name: 'EditOrderItem', params: {orderId, itemId: getIdByName(order.items, 'Lemonade')}},
        'content',
        {below},
    );
    await member.showScene({name: 'EditOrderItem', params: {orderId, itemId: randomUUID()}}, 'removed', {
        below,
        expected: 'order:item.unavailable',
    });
    await member.showScene({name: 'Arrival', params: {orderId}}, 'not-delivered');
    await member.showScene(customItem, 'custom', {below});
    await member.showScene(customItem, 'invalid', {
        below,
        press: ['common:actions.add'],
        expected: 'common:validation.required',
    });
    await member.showScene(below, 'no-match', {
        fill: {'order:menu.search': 'Pho bo'},
        expected: 'order:menu.noMatch.message',
    });
    await member.showScene(below, 'unsent-item', {
        offline: true,
        interact: () => member.pressButton('order:menu.customItem'),
        fill: {'order:item.name': 'Garlic bread', 'order:item.price': '4.50'},
        press: ['common:actions.add'],
        expected: 'outbox:unsent.offline',
    });
    await member.showRequestStates(below, '/restaurants/*', 'menu-');
}

async function showOrdererTools({office, order, orderer}: OrderContext): Promise<void> {
    const orderId = order.id;
    const below = createOrderRoute(order, 'members');
    const menuItemId = getIdByName(office.restaurant.menuItems, 'Diavola');
    const handover: Route = {name: 'OrderHandover', params: {orderId}};
    await orderer.showScene(createOrderRoute(order, 'menu'), 'collecting-orderer-menu', {reload: true});
    await orderer.showScene(below, 'collecting-orderer-by-person');
    await orderer.showScene(createOrderRoute(order, 'dishes'), 'collecting-orderer-by-dish');
    await orderer.showScene(
        {name: 'MemberItemMenu', params: {orderId, restaurantId: office.restaurant.id}},
        'content',
        {below},
    );
    await orderer.showScene({name: 'AddMemberItem', params: {orderId, menuItemId}}, 'content', {below});
    await orderer.showScene(
        {name: 'OrderItemPrice', params: {orderId, itemIds: [getIdByName(order.items, 'Diavola')]}},
        'content',
        {below},
    );
    await orderer.showScene({name: 'OrderDeadline', params: {orderId}}, 'extend', {below});
    await orderer.showScene(handover, 'content', {below});
    await orderer.showScene(handover, 'invalid', {
        below,
        press: ['order:handover.submit'],
        expected: 'order:handover.recipientRequired',
    });
    await orderer.showScene(below, 'actions', {press: ['order:topBar.more'], expected: 'order:commands.cancel'});
    await orderer.showScene(below, 'cancel-dialog', {
        press: ['order:topBar.more', 'order:commands.cancel'],
        expected: 'order:cancelDialog.title',
    });
}

async function showMessages({office, order, member}: OrderContext): Promise<void> {
    const route: Route = {name: 'OrderMessages', params: {orderId: order.id}};
    await member.showScene(route, 'empty', {expected: 'order:messages.empty.title'});
    await addMessage(office.anna, order, 'They may be out of tiramisù. Is panna cotta fine instead?');
    await addMessage(office.cara, order, 'Fine by me!');
    await addMessage(office.ben, order, 'I can meet the courier downstairs.');
    await member.showScene(route, 'content', {reload: true});
}

async function showStatuses(context: OrderContext): Promise<void> {
    const {office, order, orderer} = context;
    const below = createOrderRoute(order);
    const params = {orderId: order.id};
    await office.setStatus(office.anna, order, 'locked');
    await showStatus(context, 'locked');
    await orderer.showScene({name: 'OrderDeadline', params}, 'reopen', {below, expected: 'order:deadline.reopenHint'});
    await orderer.showScene(below, 'ordered-dialog', {
        press: ['order:footer.markOrdered'],
        expected: 'order:orderedDialog.title',
    });
    await office.setStatus(office.anna, order, 'ordered');
    await showStatus(context, 'ordered');
    await orderer.showScene({name: 'OrderHandover', params}, 'placed', {
        below,
        expected: 'order:handover.ownPaidQuestion',
    });
    await office.setStatus(office.anna, order, 'delivered');
    await showStatus(context, 'delivered');
    await showArrival(context);
    await office.settleOrder(office.anna, order, FEES);
    await showStatus(context, 'settled');
    await orderer.showScene({name: 'Arrival', params}, 'settled', {expected: 'arrival:settledHeading'});
}

async function showStatus(
    {order, orderer, member}: OrderContext,
    status: Exclude<Order['status'], 'collecting'>,
): Promise<void> {
    const options = {reload: true, expected: `order:summary.${status}.title`} as const;
    await orderer.showScene(createOrderRoute(order), `${status}-orderer`, options);
    await member.showScene(createOrderRoute(order), `${status}-member`, options);
}

async function showArrival({office, order, orderer, member}: OrderContext): Promise<void> {
    const route: Route = {name: 'Arrival', params: {orderId: order.id}};
    await member.showScene(route, 'unchecked-member', {expected: 'arrival:heading'});
    const items = Object.entries({Diavola: 1, Lemonade: 0, Tiramisù: 1}).map(([name, arrivedQuantity]) => ({
        itemId: getIdByName(order.items, name),
        arrivedQuantity,
    }));
    await office.anna.put(`/orders/${order.id}/arrivals`, {items});
    await orderer.showScene(route, 'missing-items-orderer', {reload: true, expected: 'arrival:heading'});
}

async function showPickupOrder(context: OrderContext): Promise<void> {
    const {office, order, orderer, member} = context;
    const {anna, ben} = office;
    const below = createOrderRoute(order, 'members');
    await member.showScene(createOrderRoute(order), 'empty-menu', {reload: true, expected: 'order:menu.empty.title'});
    await orderer.showScene(below, 'no-items', {reload: true, expected: 'order:overview.empty.title'});
    await orderer.showScene(
        {name: 'OrderPickupTime', params: {orderId: order.id, pickupTime: order.pickupTime}},
        'content',
        {below},
    );

    await anna.patch(`/restaurants/${order.restaurant.id}`, {minOrderCents: 1500});
    await anna.post(`/orders/${order.id}/items`, {
        clientId: randomUUID(),
        userId: ben.id,
        customName: 'Falafel bowl',
        unitPriceCents: 1090,
        quantity: 1,
    });
    await orderer.showScene(below, 'below-minimum-dialog', {
        reload: true,
        press: ['order:footer.lock'],
        expected: 'order:lockDialog.title',
    });
    await anna.post(`/orders/${order.id}/handover`, {recipientId: ben.id});
    await orderer.showScene(below, 'handover-outgoing', {reload: true, expected: 'order:handover.withdraw'});
    await member.showScene(createOrderRoute(order), 'handover-incoming', {
        reload: true,
        expected: 'order:handover.accept',
    });
    await office.setStatus(anna, order, 'cancelled');
    await showStatus(context, 'cancelled');
}
