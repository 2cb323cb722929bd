export type LedgerScreenParams = {
    Ledger: undefined;
    MemberProfile: {userId: string};
    Pay: {userId: string};
    PaymentDetails: undefined;
};
