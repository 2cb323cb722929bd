import type {OrderScreenParams} from '../../definitions/screenParams/order';
import type {ScreenRegistry} from './ScreenRegistry';

export const orderScreens: ScreenRegistry<OrderScreenParams> = {};
