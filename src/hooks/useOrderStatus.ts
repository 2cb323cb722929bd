import type {Order, OrderStatus} from '../definitions/api';
import {useHasPassed} from './useDeadline';

/** The order's status, which is `locked` from the deadline on: offline too, and before the server's job has run. */
export function useOrderStatus({status, deadline}: Order): OrderStatus {
    const hasDeadlinePassed = useHasPassed(deadline);
    return status === 'collecting' && hasDeadlinePassed ? 'locked' : status;
}
