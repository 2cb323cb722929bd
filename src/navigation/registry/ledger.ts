import type {LedgerScreenParams} from '../../definitions/screenParams/ledger';
import {LedgerScreen} from '../../screens/Ledger/LedgerScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const ledgerScreens: ScreenRegistry<LedgerScreenParams> = {
    Ledger: {getComponent: () => LedgerScreen, link: {path: '/ledger', tab: 'Ledger'}},
};
