export type AuthScreenParams = {
    SignIn: undefined;
    DisplayName: undefined;
};
