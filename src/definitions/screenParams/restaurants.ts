export type RestaurantsScreenParams = {
    Restaurants: undefined;
};
