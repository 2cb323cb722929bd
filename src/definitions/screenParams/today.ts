export type TodayScreenParams = {
    Today: undefined;
};
