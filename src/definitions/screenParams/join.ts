export type JoinScreenParams = {
    Join: undefined;
};
