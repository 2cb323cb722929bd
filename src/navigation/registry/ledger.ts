import type {LedgerScreenParams} from '../../definitions/screenParams/ledger';
import {LedgerEntriesScreen} from '../../screens/Ledger/Entries/LedgerEntriesScreen';
import {LedgerScreen} from '../../screens/Ledger/LedgerScreen';
import {DebtReductionSheet} from '../../screens/Ledger/MemberProfile/DebtReductionSheet';
import {MemberProfileScreen} from '../../screens/Ledger/MemberProfile/MemberProfileScreen';
import {PayScreen} from '../../screens/Ledger/Pay/PayScreen';
import {PaymentDetailsScreen} from '../../screens/Ledger/PaymentDetails/PaymentDetailsScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const ledgerScreens: ScreenRegistry<LedgerScreenParams> = {
    Ledger: {getComponent: () => LedgerScreen, link: {path: '/ledger', tab: 'Ledger'}},
    MemberProfile: {getComponent: () => MemberProfileScreen, link: {path: '/members/:userId', tab: 'Ledger'}},
    LedgerEntries: {getComponent: () => LedgerEntriesScreen, link: {path: '/ledger/entries', tab: 'Ledger'}},
    DebtReduction: {getComponent: () => DebtReductionSheet},
    Pay: {getComponent: () => PayScreen},
    PaymentDetails: {getComponent: () => PaymentDetailsScreen},
};
