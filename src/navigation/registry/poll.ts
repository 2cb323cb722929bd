import type {PollScreenParams} from '../../definitions/screenParams/poll';
import type {ScreenRegistry} from './ScreenRegistry';

export const pollScreens: ScreenRegistry<PollScreenParams> = {};
