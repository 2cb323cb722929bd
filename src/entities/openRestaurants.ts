import type {RestaurantSummary, Today} from '../definitions/api';

/** The restaurants that a member may order from today: those of the open poll and of the collecting orders. */
export function listOpenRestaurants({poll, orders}: Today): RestaurantSummary[] {
    const options = poll?.status === 'open' ? poll.options : [];
    const collectingOrders = orders.filter(order => order.status === 'collecting');
    return [...options, ...collectingOrders].map(({restaurant}) => restaurant);
}
