/** Reads the current user's balances. A positive amount is owed to the user. */
import type {Balance, Balances, PaymentDetails, PaymentRequest, UserSummary} from '../definitions/api';

export function getBalanceCents({balances}: Balances, counterpartId: string): number {
    return balances.find(({userId}) => userId === counterpartId)?.amountCents ?? 0;
}

export function listCounterparts({balances}: Balances): UserSummary[] {
    return balances.map(({userId, displayName}) => ({id: userId, displayName}));
}

/** The open requests with `counterpartId`, in either direction. */
export function listPairRequests({paymentRequests}: Balances, counterpartId: string): PaymentRequest[] {
    return paymentRequests.filter(({creditorId, debtorId}) => [creditorId, debtorId].includes(counterpartId));
}

export function findRequestByDebtor({paymentRequests}: Balances, debtorId: string): PaymentRequest | undefined {
    return paymentRequests.find(request => request.debtorId === debtorId);
}

export function findRequestByCreditor({paymentRequests}: Balances, creditorId: string): PaymentRequest | undefined {
    return paymentRequests.find(request => request.creditorId === creditorId);
}

/** How far `debtorId` is with paying the user. It describes the net debt, because a payment belongs to no order. */
export function getDebtStatus(ledger: Balances, debtorId: string): 'none' | 'open' | 'requested' | 'markedPaid' {
    const request = findRequestByDebtor(ledger, debtorId);
    if (request) {
        return request.status === 'marked_paid' ? 'markedPaid' : 'requested';
    }
    return getBalanceCents(ledger, debtorId) > 0 ? 'open' : 'none';
}

/** What the user is owed and has not requested yet. */
export function listRequestableBalances(ledger: Balances): Balance[] {
    return ledger.balances.filter(({userId}) => getDebtStatus(ledger, userId) === 'open');
}

/** True if the user owes `creditorId`, and no payment to them waits for confirmation. */
export function isPayable(ledger: Balances, creditorId: string): boolean {
    return (
        getBalanceCents(ledger, creditorId) < 0 && findRequestByCreditor(ledger, creditorId)?.status !== 'marked_paid'
    );
}

/** The largest requested debt, or else the largest debt. */
export function findNextDebt(ledger: Balances): Balance | undefined {
    const debts = ledger.balances
        .filter(({userId}) => isPayable(ledger, userId))
        .sort((left, right) => left.amountCents - right.amountCents);
    return debts.find(({userId}) => findRequestByCreditor(ledger, userId)) ?? debts[0];
}

/** The requests that `userId` has to confirm, then those that they have to pay. */
export function listRequestsAwaitingUser(requests: PaymentRequest[], userId: string): PaymentRequest[] {
    return [
        ...requests.filter(({status, creditorId}) => status === 'marked_paid' && creditorId === userId),
        ...requests.filter(({status, debtorId}) => status === 'requested' && debtorId === userId),
    ];
}

export function hasPaymentMethod({iban, payLinkUrl, walletAlias}: PaymentDetails): boolean {
    return Boolean(iban ?? payLinkUrl ?? walletAlias);
}
