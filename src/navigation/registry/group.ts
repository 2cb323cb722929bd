import type {GroupScreenParams} from '../../definitions/screenParams/group';
import type {ScreenRegistry} from './ScreenRegistry';

export const groupScreens: ScreenRegistry<GroupScreenParams> = {};
