import moment from 'moment';

import type {RestaurantListItem} from '../definitions/api';
import {moveToFront} from './moveToFront';
import {normalizeText} from './text';

export const restaurantFilters = ['all', 'favourites', 'topRated'] as const;

export type RestaurantFilter = (typeof restaurantFilters)[number];

function compareByRating(first: RestaurantListItem, second: RestaurantListItem): number {
    return (second.averageRating ?? 0) - (first.averageRating ?? 0) || second.ratingCount - first.ratingCount;
}

export function filterRestaurants(restaurants: RestaurantListItem[], filter: RestaurantFilter): RestaurantListItem[] {
    switch (filter) {
        case 'all':
            return restaurants;
        case 'favourites':
            return restaurants.filter(({favourite}) => favourite);
        case 'topRated':
            return restaurants.filter(({ratingCount}) => ratingCount > 0).sort(compareByRating);
    }
}

export function findRestaurantByName(restaurants: RestaurantListItem[], name: string): RestaurantListItem | undefined {
    const normalizedName = normalizeText(name);
    return restaurants.find(restaurant => normalizeText(restaurant.name) === normalizedName);
}

/** `date` is the group's local date. */
export function isClosedOn({closedWeekdays}: RestaurantListItem, date: string | undefined): boolean {
    return date !== undefined && closedWeekdays.includes(moment(date).isoWeekday());
}

/** Favourites first, and the restaurants that are closed on `date` last. */
export function sortRestaurantChoices(
    restaurants: RestaurantListItem[],
    date: string | undefined,
): RestaurantListItem[] {
    const favouritesFirst = moveToFront(restaurants, ({favourite}) => favourite);
    return moveToFront(favouritesFirst, restaurant => !isClosedOn(restaurant, date));
}
