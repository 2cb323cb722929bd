/** The changes that work offline. Each shows in Today at once and is sent through the outbox, online too. */
import {v4 as createUuid} from 'uuid';

import type {
    AddItemOperation,
    Order,
    OrderItem,
    PreviousItem,
    SetOptOutOperation,
    UpdateItemOperation,
} from '../../definitions/api';
import type {Dish, Operation} from '../../entities/OutboxEntry';
import {addEntry} from '../../store/outboxSlice';
import {selectUserId} from '../../store/selectors';
import type {AppThunk} from '../../store/types';

export type OrderReference = Pick<Order, 'id' | 'groupId'>;
type ItemFields = Pick<UpdateItemOperation, 'quantity' | 'note' | 'customName' | 'unitPriceCents'>;

function enqueueOperation(op: Operation, dish?: Dish): AppThunk {
    return (dispatch, getState) => {
        const userId = selectUserId(getState());
        if (userId) {
            dispatch(addEntry({clientId: createUuid(), userId, op, dish}));
        }
    };
}

function getDish({menuItemId, name, dishNumber, unitPriceCents}: PreviousItem): Dish {
    return {menuItemId, name, dishNumber, unitPriceCents};
}

/** The server takes a menu item's name and price from the menu. */
export function getItemFields({menuItemId, name, unitPriceCents, quantity, note}: PreviousItem): ItemFields {
    return menuItemId ? {quantity, note} : {quantity, note, customName: name, unitPriceCents};
}

export function addVote(groupId: string, optionId: string): AppThunk {
    return enqueueOperation({type: 'add_vote', groupId, optionId});
}

export function removeVote(groupId: string, optionId: string): AppThunk {
    return enqueueOperation({type: 'remove_vote', groupId, optionId});
}

export function restoreVolunteer(groupId: string, optionId: string): AppThunk {
    return enqueueOperation({type: 'restore_volunteer', groupId, optionId});
}

export function setOptOut(fields: Omit<SetOptOutOperation, 'type'>): AppThunk {
    return enqueueOperation({type: 'set_opt_out', ...fields});
}

function buildAddOperation({id: orderId, groupId}: OrderReference, item: PreviousItem): AddItemOperation {
    return {type: 'add_item', groupId, orderId, menuItemId: item.menuItemId, ...getItemFields(item)};
}

export function addItem(order: OrderReference, item: PreviousItem): AppThunk {
    return enqueueOperation(buildAddOperation(order, item), getDish(item));
}

/** Adds a removed item again, with the price that the orderer corrected it to. */
export function restoreItem(order: OrderReference, item: OrderItem): AppThunk {
    return enqueueOperation({...buildAddOperation(order, item), removedItemId: item.id}, getDish(item));
}

/** `item` holds the new values. */
export function updateItem({id: orderId, groupId}: OrderReference, item: OrderItem): AppThunk {
    const fields = {itemId: item.id, ...getItemFields(item)};
    return enqueueOperation({type: 'update_item', groupId, orderId, ...fields}, getDish(item));
}

export function removeItem({id: orderId, groupId}: OrderReference, item: OrderItem): AppThunk {
    return enqueueOperation({type: 'remove_item', groupId, orderId, itemId: item.id}, getDish(item));
}
