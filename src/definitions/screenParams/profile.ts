export type ProfileScreenParams = {
    Profile: undefined;
};
