export type SettlementScreenParams = {
    Settle: {orderId: string};
    MyShare: {orderId: string};
};
