export type LedgerScreenParams = {
    Ledger: undefined;
};
