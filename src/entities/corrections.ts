import type {Correction, Order, OrderItem, UserSummary} from '../definitions/api';
import {sumAmounts} from './money';
import {countUnits, findShare, listOwnerIds, listUserItems} from './order';

export function listUserCorrections({corrections}: Order, userId: string): Correction[] {
    return corrections.filter(correction => correction.userId === userId);
}

/** The total paid is fixed, so the orderer's share changes by the opposite of all corrections. */
export function getCorrectionsCents(order: Order, userId: string): number {
    return userId === order.ordererId
        ? 0 - sumAmounts(order.corrections)
        : sumAmounts(listUserCorrections(order, userId));
}

export function getCorrectedShareCents(order: Order, userId: string): number {
    return (findShare(order, userId)?.totalCents ?? 0) + getCorrectionsCents(order, userId);
}

/** The items with charged units that no correction has refunded, each with the number of those units as `quantity`. */
export function listRefundableItems(order: Order, userId: string): OrderItem[] {
    const countRefunds = (item: OrderItem): number => order.corrections.filter(({itemId}) => itemId === item.id).length;
    return listUserItems(order, userId)
        .map(item => ({...item, quantity: (item.arrivedQuantity ?? 0) - countRefunds(item)}))
        .filter(item => item.quantity > 0);
}

/** The refund for one missing unit of `item`. The member's last unit takes their part of the fees with it. */
export function getRefundCents(order: Order, {userId, unitPriceCents}: OrderItem): number {
    const share = findShare(order, userId);
    const isLastUnit = countUnits(listRefundableItems(order, userId)) === 1;
    return unitPriceCents + (share && isLastUnit ? share.totalCents - share.itemsCents : 0);
}

/** The owners of the order's items, then the other `groupMembers`, without the orderer and deleted accounts. */
export function listCorrectableUsers(order: Order, groupMembers: UserSummary[]): UserSummary[] {
    const ownerIds = listOwnerIds(order.items);
    return [
        ...order.users.filter(({id}) => ownerIds.includes(id)),
        ...groupMembers.filter(({id}) => !ownerIds.includes(id)),
    ].filter(({id, displayName}) => id !== order.ordererId && displayName !== null);
}
