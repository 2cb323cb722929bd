import type {PayLinkProvider, PaymentDetails} from '../definitions/api';

const MAX_PAYLOAD_BYTES = 331;
const MAX_HOLDER_LENGTH = 70;
const MAX_REFERENCE_LENGTH = 140;

export interface Transfer {
    amountCents: number;
    reference: string;
}

export interface BankAccount {
    accountHolder: string;
    iban: string;
}

export function findBankAccount({accountHolder, iban}: PaymentDetails): BankAccount | undefined {
    return accountHolder && iban ? {accountHolder, iban} : undefined;
}

/** "1234.50" in every language. `cents` is positive. */
function formatEuros(cents: number): string {
    return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

function countBytes(text: string): number {
    return new TextEncoder().encode(text).length;
}

/** One line of at most `maxLength` code points and `maxBytes` UTF-8 bytes. */
function formatField(text: string, maxLength: number, maxBytes: number): string {
    const characters = Array.from(text.replace(/[\p{Cc}\s]+/gu, ' ').trim()).slice(0, maxLength);
    while (characters.length > 0 && countBytes(characters.join('')) > maxBytes) {
        characters.pop();
    }
    return characters.join('').trimEnd();
}

/** The text of a SEPA credit transfer QR code (EPC069-12, version 002). */
export function buildEpcPayload({accountHolder, iban}: BankAccount, {amountCents, reference}: Transfer): string {
    // The empty fields are the BIC, the purpose code and the structured reference.
    const joinFields = (holder: string, text: string): string =>
        ['BCD', '002', '1', 'SCT', '', holder, iban, `EUR${formatEuros(amountCents)}`, '', '', text].join('\n');
    const holder = formatField(accountHolder, MAX_HOLDER_LENGTH, MAX_PAYLOAD_BYTES - countBytes(joinFields('', '')));
    const text = formatField(reference, MAX_REFERENCE_LENGTH, MAX_PAYLOAD_BYTES - countBytes(joinFields(holder, '')));
    return joinFields(holder, text).trimEnd();
}

/** Adds the transfer to a personal payment link, for the providers that document how. */
export function buildPayLink(provider: PayLinkProvider, url: string, {amountCents, reference}: Transfer): string {
    switch (provider) {
        case 'paypal':
            return `${url}/${formatEuros(amountCents)}EUR`;
        case 'bunq':
            return `${url}/${formatEuros(amountCents)}/${encodeURIComponent(reference)}`;
        case 'revolut':
        case 'wise':
            return url;
    }
}
