import type {AuthScreenParams} from '../../definitions/screenParams/auth';
import {DisplayNameScreen} from '../../screens/Auth/DisplayNameScreen';
import {SignInCodeScreen} from '../../screens/Auth/SignInCodeScreen';
import {SignInScreen} from '../../screens/Auth/SignInScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const authScreens: ScreenRegistry<AuthScreenParams> = {
    DisplayName: {getComponent: () => DisplayNameScreen},
    SignIn: {getComponent: () => SignInScreen},
    SignInCode: {getComponent: () => SignInCodeScreen},
};
