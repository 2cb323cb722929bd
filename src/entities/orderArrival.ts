import type {ItemArrival, Order, OrderItem} from '../definitions/api';
import {countUnits, getTotalCents} from './order';

export type ArrivalStatus = 'unchecked' | 'arrived' | 'partial' | 'missing';

export function getArrivalStatus({arrivedQuantity, quantity}: OrderItem): ArrivalStatus {
    switch (arrivedQuantity) {
        case null:
            return 'unchecked';
        case 0:
            return 'missing';
        case quantity:
            return 'arrived';
        default:
            return 'partial';
    }
}

export function listUncheckedItems(items: OrderItem[]): OrderItem[] {
    return items.filter(item => item.arrivedQuantity === null);
}

/** Counts units, like the dish count of the order. */
export function getArrivalProgress(items: OrderItem[]): {checkedCount: number; totalCount: number} {
    const totalCount = countUnits(items);
    return {checkedCount: totalCount - countUnits(listUncheckedItems(items)), totalCount};
}

/** Between delivery and settlement, a member checks their own items, and the orderer all items. */
export function canCheckItem(order: Pick<Order, 'status' | 'ordererId'>, item: OrderItem, userId: string): boolean {
    return order.status === 'delivered' && (order.ordererId === userId || item.userId === userId);
}

export function listCheckableItems(order: Order, userId: string): OrderItem[] {
    return order.items.filter(item => canCheckItem(order, item, userId));
}

/** The items with missing units, each with the number of those units as its `quantity`. */
export function listMissingItems(items: OrderItem[]): OrderItem[] {
    return items
        .map(item => ({...item, quantity: item.quantity - (item.arrivedQuantity ?? item.quantity)}))
        .filter(item => item.quantity > 0);
}

/** The items with arrived or unchecked units, each with the number of those units as its `quantity`. */
export function listChargedItems(items: OrderItem[]): OrderItem[] {
    return items
        .map(item => ({...item, quantity: item.arrivedQuantity ?? item.quantity}))
        .filter(item => item.quantity > 0);
}

export function getChargedCents(items: OrderItem[]): number {
    return getTotalCents(listChargedItems(items));
}

/** Of several arrivals for one item, the last applies. Items without an arrival keep their identity. */
export function applyArrivals(order: Order, arrivals: ItemArrival[]): Order {
    const changesById = new Map(arrivals.map(({itemId, arrivedQuantity}) => [itemId, {arrivedQuantity}]));
    const items = order.items.map(item => (changesById.has(item.id) ? {...item, ...changesById.get(item.id)} : item));
    return {...order, items};
}
