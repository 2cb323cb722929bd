import type {RestaurantsScreenParams} from '../../definitions/screenParams/restaurants';
import {RestaurantEditorScreen} from '../../screens/Restaurants/RestaurantEditorScreen';
import {RestaurantScreen} from '../../screens/Restaurants/RestaurantScreen';
import {RestaurantsScreen} from '../../screens/Restaurants/RestaurantsScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const restaurantsScreens: ScreenRegistry<RestaurantsScreenParams> = {
    Restaurants: {getComponent: () => RestaurantsScreen, link: {path: '/restaurants', tab: 'Restaurants'}},
    Restaurant: {getComponent: () => RestaurantScreen, link: {path: '/restaurants/:restaurantId', tab: 'Restaurants'}},
    RestaurantEditor: {getComponent: () => RestaurantEditorScreen},
};
