import type {Order, Poll, Today} from '../definitions/api';

export function findOpenPoll({poll}: Today): Poll | undefined {
    return poll?.status === 'open' ? poll : undefined;
}

export function listCollectingOrders({orders}: Today): Order[] {
    return orders.filter(order => order.status === 'collecting');
}
