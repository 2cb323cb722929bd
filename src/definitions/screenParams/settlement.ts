export type SettlementScreenParams = {
    Settle: {orderId: string};
    MyShare: {orderId: string};
    MemberShare: {orderId: string; userId: string};
    Correction: {orderId: string; userId?: string};
    Receipts: {orderId: string};
};
