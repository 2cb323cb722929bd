export type RestaurantEditorTab = 'details' | 'menu';

export type RestaurantsScreenParams = {
    Restaurants: undefined;
    Restaurant: {restaurantId: string};
    /** Without `restaurantId` it creates a restaurant. */
    RestaurantEditor: {restaurantId?: string; initialTab?: RestaurantEditorTab};
};
