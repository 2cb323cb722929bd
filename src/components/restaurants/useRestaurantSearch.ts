import {useTranslation} from 'react-i18next';
import Fuse from 'fuse.js';

import type {RestaurantListItem} from '../../definitions/api';

/** The restaurants whose name or cuisine matches `searchText`, best match first. Accents and small typos are ignored. */
export function useRestaurantSearch(restaurants: RestaurantListItem[], searchText: string): RestaurantListItem[] {
    const {t} = useTranslation('restaurants');
    const pattern = searchText.trim();
    if (pattern === '') {
        return restaurants;
    }
    const index = new Fuse(restaurants, {
        keys: ['name', {name: 'cuisine', getFn: ({cuisine}) => t(`cuisines.${cuisine}`)}],
        threshold: 0.25,
        ignoreDiacritics: true,
        ignoreLocation: true,
    });
    return index.search(pattern).map(({item}) => item);
}
