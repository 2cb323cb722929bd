import {createNextState} from '@reduxjs/toolkit';

import type {Order, PollOption, SetOptOutOperation, Today} from '../definitions/api';
import type {OutboxEntry} from './OutboxEntry';
import {findOpenPoll, listCollectingOrders} from './today';

type UserOperation = Omit<OutboxEntry, 'delivery'>;

/** Returns Today as it will be once the server has applied the operation. Applying it twice has no further effect. */
export function applyOperation(today: Today, userOperation: UserOperation): Today {
    const {op, userId} = userOperation;
    return createNextState(today, draft => {
        switch (op.type) {
            case 'add_vote':
                return addVote(draft, op.optionId, userId);
            case 'remove_vote':
                return removeVote(draft, op.optionId, userId);
            case 'restore_volunteer':
                return restoreVolunteer(draft, op.optionId, userId);
            case 'set_opt_out':
                return setOptOut(draft, op, userId);
            default:
                return changeItems(draft, op.orderId, userOperation);
        }
    });
}

/** Returns `ids` itself if it lacks `excludedId`, so that unchanged parts of Today keep their identity. */
function excludeId(ids: string[], excludedId: string): string[] {
    return ids.includes(excludedId) ? ids.filter(id => id !== excludedId) : ids;
}

function includeId(ids: string[], includedId: string): string[] {
    return [...excludeId(ids, includedId), includedId].sort();
}

function findOpenOption(today: Today, optionId: string): PollOption | undefined {
    return findOpenPoll(today)?.options.find(({id}) => id === optionId);
}

function addVote(today: Today, optionId: string, userId: string): void {
    const poll = findOpenPoll(today);
    if (!poll?.options.some(option => option.id === optionId)) {
        return;
    }
    for (const option of poll.options) {
        if (option.id === optionId) {
            option.voterIds = includeId(option.voterIds, userId);
        } else if (poll.voteMode === 'single') {
            option.voterIds = excludeId(option.voterIds, userId);
        }
    }
    removeOptOuts(today, userId);
}

function removeVote(today: Today, optionId: string, userId: string): void {
    const option = findOpenOption(today, optionId);
    if (option) {
        option.voterIds = excludeId(option.voterIds, userId);
    }
}

function restoreVolunteer(today: Today, optionId: string, userId: string): void {
    const option = findOpenOption(today, optionId);
    if (option?.volunteerId === null) {
        option.volunteerId = userId;
        removeOptOuts(today, userId);
    }
}

function setOptOut(today: Today, {orderId, date, optedOut}: SetOptOutOperation, userId: string): void {
    const order = listCollectingOrders(today).find(({id}) => id === orderId);
    const isApplicable = orderId ? order !== undefined : date === today.date;
    if (!isApplicable) {
        return;
    }
    if (!optedOut) {
        removeOptOuts(today, userId, order);
    } else if (order) {
        order.optedOutUserIds = includeId(order.optedOutUserIds, userId);
        removeUserItems(order, userId);
    } else {
        addDayOptOut(today, userId);
    }
}

function addDayOptOut(today: Today, userId: string): void {
    today.optedOutUserIds = includeId(today.optedOutUserIds, userId);
    for (const option of findOpenPoll(today)?.options ?? []) {
        option.voterIds = excludeId(option.voterIds, userId);
        option.volunteerId = option.volunteerId === userId ? null : option.volunteerId;
    }
    listCollectingOrders(today).forEach(order => removeUserItems(order, userId));
}

function removeOptOuts(today: Today, userId: string, order?: Order): void {
    today.optedOutUserIds = excludeId(today.optedOutUserIds, userId);
    if (order) {
        order.optedOutUserIds = excludeId(order.optedOutUserIds, userId);
    }
}

function removeUserItems(order: Order, userId: string): void {
    order.items = order.items.filter(item => item.userId !== userId);
}

function changeItems(today: Today, orderId: string, {clientId, userId, op, dish}: UserOperation): void {
    const order = listCollectingOrders(today).find(({id}) => id === orderId);
    if (!order) {
        return;
    }
    if (op.type === 'add_item' && dish && !order.items.some(item => item.id === clientId)) {
        order.items.push({
            ...dish,
            id: clientId,
            userId,
            quantity: op.quantity,
            note: op.note ?? null,
            arrivedQuantity: null,
        });
        removeOptOuts(today, userId, order);
    } else if (op.type === 'update_item') {
        const changes = {...dish, quantity: op.quantity, note: op.note};
        order.items = order.items.map(item => (item.id === op.itemId ? {...item, ...changes} : item));
    } else if (op.type === 'remove_item') {
        order.items = order.items.filter(item => item.id !== op.itemId);
    }
}
