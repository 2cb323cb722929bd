export type PollScreenParams = {};
