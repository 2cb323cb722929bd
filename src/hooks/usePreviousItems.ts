import type {PreviousItem} from '../definitions/api';
import {useAppSelector} from './useAppSelector';

/** What the user last ordered from the restaurant of a collecting order, at current prices. */
export function usePreviousItems(restaurantId: string): PreviousItem[] {
    return useAppSelector(state => state.snapshot.previousItemsByRestaurantId[restaurantId]) ?? [];
}
