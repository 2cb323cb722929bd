import type {MenuItem} from '../definitions/api';
import type {QueryState} from '../definitions/QueryState';
import {api} from '../services/api/api';
import {useAppSelector} from './useAppSelector';

/** A restaurant's menu. The menus of the open poll and of collecting orders are also available offline. */
export function useMenuQuery(restaurantId: string): QueryState<MenuItem[]> {
    const storedItems = useAppSelector(state => state.snapshot.menuItemsByRestaurantId[restaurantId]);
    const {currentData, error, refetch} = api.endpoints.getRestaurant.useQuery({restaurantId});
    return {currentData: storedItems ?? currentData?.menuItems, error, refetch};
}
