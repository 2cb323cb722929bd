type OrderParams = {orderId: string};

export type OrderTab = 'menu' | 'members' | 'dishes';

/** A menu item, or else a custom item with a suggested name. */
export type DishChoice = {menuItemId?: string; customName?: string};

export type OrderScreenParams = {
    Order: OrderParams & {initialTab?: OrderTab};
    StartOrder: {restaurantId?: string};
    /** With `isOpenedFromSettle`, the Settle button returns to the screen below, which holds the typed fees. */
    Arrival: OrderParams & {isOpenedFromSettle?: boolean};
    OrderMessages: OrderParams;
    OrderHistory: undefined;
    AddOrderItem: OrderParams & DishChoice;
    EditOrderItem: OrderParams & {itemId: string};
    MemberItemMenu: OrderParams & {restaurantId: string};
    AddMemberItem: OrderParams & DishChoice;
    OrderItemPrice: OrderParams & {itemIds: string[]};
    OrderDeadline: OrderParams;
    OrderPickupTime: OrderParams & {pickupTime: string | null};
    OrderHandover: OrderParams;
};
