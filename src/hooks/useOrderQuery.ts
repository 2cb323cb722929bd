import type {Order} from '../definitions/api';
import type {QueryState} from '../definitions/QueryState';
import {api} from '../services/api/api';
import {useLastDefined} from './useLastDefined';
import {usePolling} from './usePolling';
import {useSwitchToOrderGroup} from './useSwitchToOrderGroup';
import {useTodayQuery} from './useTodayQuery';

/** The live order: from Today while it is there, and fetched otherwise. Call it once per screen. */
export function useOrderQuery(orderId: string): QueryState<Order> {
    const todayQuery = useTodayQuery();
    const todayOrder = todayQuery.currentData?.orders.find(order => order.id === orderId);
    const orderQuery = api.endpoints.getOrder.useQuery({orderId}, {skip: todayOrder !== undefined});
    usePolling(orderQuery, !todayOrder);
    useSwitchToOrderGroup(orderQuery.currentData);

    // An order that leaves Today stays on screen until it has been fetched.
    const lastTodayOrder = useLastDefined(todayOrder);
    if (todayOrder) {
        return {...todayQuery, currentData: todayOrder};
    }
    const {currentData, error, refetch} = orderQuery;
    return {currentData: currentData ?? (lastTodayOrder?.id === orderId ? lastTodayOrder : undefined), error, refetch};
}
