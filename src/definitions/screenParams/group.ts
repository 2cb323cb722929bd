export type GroupScreenParams = {
    GroupSwitcher: undefined;
    GroupSettings: undefined;
    GroupEditor: {focusedField?: 'name' | 'deliveryAddress'};
    GroupInvite: undefined;
    FixedRestaurant: {restaurantId: string | null};
    OrderWindow: {orderWindowMinutes: number};
    SkippedDates: {initialDates: string[]};
    Timezone: {timezone: string};
    Members: undefined;
};
