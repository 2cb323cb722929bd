export type AuthScreenParams = {
    SignIn: undefined;
    SignInCode: {email: string};
    DisplayName: undefined;
};
