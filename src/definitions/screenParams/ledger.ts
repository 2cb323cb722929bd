export type LedgerScreenParams = {
    Ledger: undefined;
    MemberProfile: {userId: string};
    LedgerEntries: undefined;
    DebtReduction: {userId: string; kind: 'cash' | 'writeOff'};
    Pay: {userId: string};
    PaymentDetails: undefined;
};
