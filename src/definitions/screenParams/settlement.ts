export type SettlementScreenParams = {};
