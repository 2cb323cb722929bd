import {useTranslation} from 'react-i18next';

import type {RestaurantListItem} from '../../definitions/api';
import {useSearchResults} from '../../hooks/useSearchResults';

/** Searches the names and the translated cuisines. */
export function useRestaurantSearch(restaurants: RestaurantListItem[], searchText: string): RestaurantListItem[] {
    const {t} = useTranslation('restaurants');
    return useSearchResults(
        restaurants,
        ['name', {name: 'cuisine', getFn: ({cuisine}) => t(`cuisines.${cuisine}`)}],
        searchText,
    );
}
