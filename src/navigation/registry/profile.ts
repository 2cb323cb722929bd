import type {ProfileScreenParams} from '../../definitions/screenParams/profile';
import {ProfileScreen} from '../../screens/Profile/ProfileScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const profileScreens: ScreenRegistry<ProfileScreenParams> = {
    Profile: {getComponent: () => ProfileScreen, link: {path: '/profile', tab: 'Profile'}},
};
