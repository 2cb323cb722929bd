import {filterRestaurants, isClosedOn, sortRestaurantChoices} from '../../src/entities/restaurantList';
import {buildRestaurant} from '../../test/factories';

test('the top rated filter omits unrated restaurants, and sorts by average and then by count', () => {
    const restaurants = [
        buildRestaurant({name: 'Unrated'}),
        buildRestaurant({name: 'Third', averageRating: 4, ratingCount: 1}),
        buildRestaurant({name: 'Second', averageRating: 4, ratingCount: 9}),
        buildRestaurant({name: 'First', averageRating: 4.5, ratingCount: 2}),
    ];

    expect(filterRestaurants(restaurants, 'topRated').map(({name}) => name)).toEqual(['First', 'Second', 'Third']);
});

test('Sunday is weekday 7', () => {
    expect(isClosedOn(buildRestaurant({closedWeekdays: [7]}), '2027-01-17')).toBe(true);
});

test('choices start with favourites and end with closed restaurants', () => {
    const restaurants = [
        buildRestaurant({name: 'Closed', favourite: true, closedWeekdays: [2]}),
        buildRestaurant({name: 'Open'}),
        buildRestaurant({name: 'Favourite', favourite: true}),
    ];

    expect(sortRestaurantChoices(restaurants, '2027-01-12').map(({name}) => name)).toEqual([
        'Favourite',
        'Open',
        'Closed',
    ]);
});
