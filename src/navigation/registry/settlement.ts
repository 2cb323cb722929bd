import type {SettlementScreenParams} from '../../definitions/screenParams/settlement';
import type {ScreenRegistry} from './ScreenRegistry';

export const settlementScreens: ScreenRegistry<SettlementScreenParams> = {};
