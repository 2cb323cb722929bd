import type {Order, OrderItem, OrderStatus, Share} from '../definitions/api';
import {groupBy, type NonEmptyArray} from './groupBy';
import {moveToFront} from './moveToFront';

type PricedItem = Pick<OrderItem, 'quantity' | 'unitPriceCents'>;

/** True once the restaurant has the order. */
export function isPlaced(status: OrderStatus): boolean {
    return status === 'ordered' || status === 'delivered' || status === 'settled';
}

export function isUnsettled(status: OrderStatus): boolean {
    return status !== 'settled' && status !== 'cancelled';
}

export function isUnplaced(status: OrderStatus): boolean {
    return status === 'collecting' || status === 'locked';
}

export function listUserItems({items}: Pick<Order, 'items'>, userId: string): OrderItem[] {
    return items.filter(item => item.userId === userId);
}

/** The owners of `items`, in the order of their first item. */
export function listOwnerIds(items: OrderItem[]): string[] {
    return [...new Set(items.map(item => item.userId))];
}

/** The items of each member, starting with those of `firstUserId`. */
export function groupByOwner(items: OrderItem[], firstUserId: string): NonEmptyArray<OrderItem>[] {
    const sortedItems = moveToFront(items, item => item.userId === firstUserId);
    return groupBy(sortedItems, item => item.userId);
}

/** The price of all ordered units, whether or not they arrived. */
export function getTotalCents(items: PricedItem[]): number {
    return items.reduce((total, item) => total + item.quantity * item.unitPriceCents, 0);
}

export function countUnits(items: Pick<OrderItem, 'quantity'>[]): number {
    return items.reduce((count, item) => count + item.quantity, 0);
}

/** Zero once the restaurant's minimum order is reached. */
export function getMinimumShortfallCents({items, restaurant}: Order): number {
    return Math.max(0, restaurant.minOrderCents - getTotalCents(items));
}

export function findShare({shares}: Order, userId: string): Share | undefined {
    return shares.find(share => share.userId === userId);
}

/** "2× Margherita" */
export function formatQuantityAndName({quantity, name}: Pick<OrderItem, 'quantity' | 'name'>): string {
    return `${quantity}× ${name}`;
}

/** "Margherita, 3× Arancini" */
export function formatItemNames(items: Pick<OrderItem, 'quantity' | 'name'>[]): string {
    return items.map(item => (item.quantity > 1 ? formatQuantityAndName(item) : item.name)).join(', ');
}
