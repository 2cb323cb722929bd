import type {RestaurantsScreenParams} from '../../definitions/screenParams/restaurants';
import {RestaurantsScreen} from '../../screens/Restaurants/RestaurantsScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const restaurantsScreens: ScreenRegistry<RestaurantsScreenParams> = {
    Restaurants: {getComponent: () => RestaurantsScreen, link: {path: '/restaurants', tab: 'Restaurants'}},
};
