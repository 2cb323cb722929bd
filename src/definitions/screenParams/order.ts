export type OrderScreenParams = {};
