import type {Order, Today} from '../definitions/api';

export function isOrderMember({ordererId, paidById, items}: Order, userId: string): boolean {
    return [ordererId, paidById, ...items.map(item => item.userId)].includes(userId);
}

export function hasIncomingHandover({handover}: Order, userId: string): boolean {
    return handover?.recipientId === userId;
}

/** True if the user has opted out of the current date, or of `order`. */
export function hasOptedOut(today: Today, userId: string, order?: Order): boolean {
    return [...today.optedOutUserIds, ...(order?.optedOutUserIds ?? [])].includes(userId);
}

/** False if `order` is cancelled, or if the user is not part of it and can no longer join it. */
export function isOrderActionable(order: Order, userId: string): boolean {
    const isJoinable = order.status === 'collecting' || order.ordererId === null || hasIncomingHandover(order, userId);
    return order.status !== 'cancelled' && (isJoinable || isOrderMember(order, userId));
}
