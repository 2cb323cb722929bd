import type {SettlementScreenParams} from '../../definitions/screenParams/settlement';
import {MyShareScreen} from '../../screens/Settlement/MyShare/MyShareScreen';
import {SettleScreen} from '../../screens/Settlement/Settle/SettleScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const settlementScreens: ScreenRegistry<SettlementScreenParams> = {
    Settle: {getComponent: () => SettleScreen, link: {path: '/orders/:orderId/settle', tab: 'Today'}},
    MyShare: {getComponent: () => MyShareScreen, link: {path: '/orders/:orderId/share', tab: 'Today'}},
};
