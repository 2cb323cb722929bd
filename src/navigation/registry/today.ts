import type {TodayScreenParams} from '../../definitions/screenParams/today';
import {TodayScreen} from '../../screens/Today/TodayScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const todayScreens: ScreenRegistry<TodayScreenParams> = {
    Today: {getComponent: () => TodayScreen, link: {path: '/today', tab: 'Today'}},
};
