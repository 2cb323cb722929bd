import type {RestaurantSummary, Today} from '../definitions/api';
import {findOpenPoll, listCollectingOrders} from './today';

/** The restaurants that a member may order from today: those of the open poll and of the collecting orders. */
export function listOpenRestaurants(today: Today): RestaurantSummary[] {
    const options = findOpenPoll(today)?.options ?? [];
    return [...options, ...listCollectingOrders(today)].map(({restaurant}) => restaurant);
}
