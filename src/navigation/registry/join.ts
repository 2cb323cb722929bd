import type {JoinScreenParams} from '../../definitions/screenParams/join';
import {JoinScreen} from '../../screens/Join/JoinScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const joinScreens: ScreenRegistry<JoinScreenParams> = {
    Join: {getComponent: () => JoinScreen},
};
