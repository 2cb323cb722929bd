type OrderParams = {orderId: string};

export type OrderScreenParams = {
    Order: OrderParams;
    StartOrder: {restaurantId?: string};
    Arrival: OrderParams;
    OrderMessages: OrderParams;
    OrderHistory: undefined;
    /** Without `menuItemId` the item is a custom one. With `userId` the orderer adds it for that member. */
    AddOrderItem: OrderParams & {menuItemId?: string; customName?: string; userId?: string};
    EditOrderItem: OrderParams & {itemId: string};
    AddMemberItem: OrderParams;
    OrderItemPrice: OrderParams & {itemIds: string[]};
    OrderDeadline: OrderParams;
    OrderPickupTime: OrderParams;
    OrderHandover: OrderParams;
};
