import type {SettlementScreenParams} from '../../definitions/screenParams/settlement';
import {CorrectionScreen} from '../../screens/Settlement/Correction/CorrectionScreen';
import {MemberShareScreen} from '../../screens/Settlement/MyShare/MemberShareScreen';
import {MyShareScreen} from '../../screens/Settlement/MyShare/MyShareScreen';
import {ReceiptsScreen} from '../../screens/Settlement/Receipts/ReceiptsScreen';
import {SettleScreen} from '../../screens/Settlement/Settle/SettleScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const settlementScreens: ScreenRegistry<SettlementScreenParams> = {
    Settle: {getComponent: () => SettleScreen, link: {path: '/orders/:orderId/settle', tab: 'Today'}},
    MyShare: {getComponent: () => MyShareScreen, link: {path: '/orders/:orderId/share', tab: 'Today'}},
    MemberShare: {getComponent: () => MemberShareScreen, link: {path: '/orders/:orderId/shares/:userId', tab: 'Today'}},
    Correction: {getComponent: () => CorrectionScreen},
    Receipts: {getComponent: () => ReceiptsScreen},
};
