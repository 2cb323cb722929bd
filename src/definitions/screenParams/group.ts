export type GroupScreenParams = {};
