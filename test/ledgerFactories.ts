import {randomUUID} from 'node:crypto';

import type {Balance, LedgerEntry, PaymentDetails, PaymentRequest, User} from '../src/definitions/api';
import {jonas, mia, pizzeria, START_TIME} from './factories';

/** A positive `amountCents` is owed by `user` to the signed-in user. */
export function buildBalance(user: User, amountCents: number): Balance {
    return {userId: user.id, displayName: user.displayName, amountCents, updatedAt: START_TIME};
}

export function buildPaymentRequest(fields: Partial<PaymentRequest> = {}): PaymentRequest {
    return {
        id: randomUUID(),
        creditorId: jonas.id,
        debtorId: mia.id,
        amountCents: 600,
        status: 'requested',
        wasRejected: false,
        updatedAt: START_TIME,
        ...fields,
    };
}

export function buildLedgerEntry(fields: Partial<LedgerEntry> & Pick<LedgerEntry, 'id'>): LedgerEntry {
    return {
        kind: 'share',
        counterpart: {id: jonas.id, displayName: jonas.displayName},
        amountCents: -1000,
        order: {id: randomUUID(), date: '2027-01-12', restaurantName: pizzeria.name, cuisine: pizzeria.cuisine},
        note: null,
        createdAt: START_TIME,
        ...fields,
    };
}

export const paymentDetails = {
    accountHolder: 'Jonas K. Weber',
    iban: 'DE89370400440532013000',
    payLinkProvider: 'paypal',
    payLinkHandle: 'jonas',
    payLinkUrl: 'https://paypal.me/jonas',
    walletProvider: 'wero',
    walletAlias: '+49 151 234 567',
} satisfies PaymentDetails;
