/** Today and the outbox. */
import type {AddItemOperation, OutboxRequest, OutboxResult, Today, UpdateItemOperation, User} from '../../src/definitions/api';
import {applyOperation} from '../../src/entities/applyOperation';
import type {Dish, Operation} from '../../src/entities/OutboxEntry';
import {countCodePoints} from '../../src/entities/text';
import {limits} from '../../src/services/api/generated/limits';
import {ProblemError, requireFound, type RouteRequest, type Routes} from './routing';
import type {ServerClock} from './ServerClock';
import type {ServerState} from './ServerState';

function getMemberToday({today}: ServerState, user: User, groupId: string | undefined): Today {
    const isMember = today.groupId === groupId && today.members.some(({id}) => id === user.id);
    return requireFound(isMember ? today : undefined);
}

function validateOperation(op: Operation, {poll, orders}: Today, clock: ServerClock): void {
    if ('quantity' in op && (op.quantity < 1 || op.quantity > limits.quantity || countCodePoints(op.note ?? '') > limits.noteLength)) {
        throw new ProblemError(422, 'invalid_request');
    }
    if ('optionId' in op && (poll?.status !== 'open' || clock.hasPassed(poll.deadline))) {
        throw new ProblemError(409, 'poll_closed');
    }
    if ('orderId' in op && op.orderId) {
        const order = requireFound(orders.find(({id}) => id === op.orderId));
        if (order.status !== 'collecting' || clock.hasPassed(order.deadline)) {
            throw new ProblemError(409, 'order_locked');
        }
    }
}

function findDish(op: AddItemOperation | UpdateItemOperation, {restaurants}: ServerState): Dish | undefined {
    if (op.type === 'add_item' && op.menuItemId) {
        const menuItem = restaurants.flatMap(({menuItems}) => menuItems).find(({id}) => id === op.menuItemId);
        if (!menuItem) {
            throw new ProblemError(409, 'menu_item_unavailable');
        }
        return {menuItemId: menuItem.id, name: menuItem.name, dishNumber: menuItem.dishNumber, unitPriceCents: menuItem.priceCents};
    }
    return op.customName ? {menuItemId: null, name: op.customName, dishNumber: null, unitPriceCents: op.unitPriceCents ?? 0} : undefined;
}

export function createLunchRoutes(state: ServerState, clock: ServerClock): Routes {
    const acceptedClientIds = new Set<string>();
    return {
        'GET /groups/:groupId/today': ({params, getUser}): Today => getMemberToday(state, getUser(), params.groupId),
        'POST /outbox': ({body: {clientId, op}, getUser}: RouteRequest<OutboxRequest>): OutboxResult => {
            if (!acceptedClientIds.has(clientId)) {
                const today = getMemberToday(state, getUser(), op.groupId);
                validateOperation(op, today, clock);
                const dish = 'quantity' in op ? findDish(op, state) : undefined;
                state.today = {...applyOperation(today, {clientId, userId: getUser().id, op, dish}), revision: today.revision + 1};
                acceptedClientIds.add(clientId);
            }
            return {revision: state.today.revision};
        },
    };
}
