import type {Order, OrderStatus} from '../definitions/api';
import {listUserItems} from './order';
import {listCheckableItems, listUncheckedItems} from './orderArrival';

export type OrderStep =
    | 'addItems'
    | 'claim'
    | 'review'
    | 'place'
    | 'markDelivered'
    | 'confirmArrival'
    | 'settle'
    | 'viewShare'
    | 'viewOrder';

const ORDERER_STEPS = {
    collecting: 'review',
    locked: 'place',
    ordered: 'markDelivered',
    delivered: 'settle',
    settled: 'viewShare',
} as const;

/** An order that is still locked on a later date was placed without being marked, so its delivery is the next step. */
export function skipOutdatedStep(step: OrderStep, order: Order, currentDate = order.date): OrderStep {
    return step === 'place' && order.date < currentDate ? 'markDelivered' : step;
}

/** What `userId` most likely does next. `status` replaces the order's own, which lags behind the deadline. */
export function getNextStep(order: Order, status: OrderStatus, userId: string): OrderStep {
    const hasItems = listUserItems(order, userId).length > 0;
    if (status === 'cancelled') {
        return 'viewOrder';
    }
    if (status === 'collecting' && !hasItems) {
        return 'addItems';
    }
    if (order.ordererId === null) {
        return 'claim';
    }
    if (listUncheckedItems(listCheckableItems(order, userId)).length > 0) {
        return 'confirmArrival';
    }
    if (order.ordererId === userId) {
        return ORDERER_STEPS[status];
    }
    if (status === 'collecting') {
        return 'addItems';
    }
    return hasItems ? 'viewShare' : 'viewOrder';
}
