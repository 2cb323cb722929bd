type AmountError = 'empty' | 'invalid' | 'ambiguous' | 'negative' | 'zero' | 'tooLarge';

type AmountResult = {isValid: true; cents: number} | {isValid: false; error: AmountError};

export interface AmountRules {
    /** Inclusive limit on the absolute value. */
    maxCents: number;
    allowNegative?: boolean;
    allowZero?: boolean;
}

/** A sign and a currency in either order, the digits, then a currency: `-€1.50`, `€ -1,50`, `1,50 EUR`. */
const AMOUNT_PATTERN = /^([-+−–]?)\s*(?:€|euros?|eur)?\s*([-+−–]?)\s*(.*?)\s*(?:€|euros?|eur)?$/i;

/** `1,234` has either a thousands separator or one decimal digit too many. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the euros, then the cents. A dash stands for zero cents, as in `12,-`. */
const NUMBER_PATTERNS = [
    /^(\d+)(?:[.,](?:(\d{0,2})|[-–]))?$/,
    /^()[.,](\d{1,2})$/,
    /^(\d+)\s?€\s?(\d{2})$/,
    /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(?:(\d{0,2})|[-–]))?$/,
    /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

function parseUnsignedCents(numberText: string): number | null {
    const match = NUMBER_PATTERNS.map(pattern => pattern.exec(numberText)).find(Boolean);
    if (!match) {
        return null;
    }
    const [, euros = '', cents = ''] = match;
    return parseInt(euros.replace(/\D/g, '') + cents.padEnd(2, '0'), 10);
}

function findRuleError(
    cents: number,
    {maxCents, allowNegative = false, allowZero = true}: AmountRules,
): AmountError | null {
    if (cents < 0 && !allowNegative) {
        return 'negative';
    }
    if (cents === 0 && !allowZero) {
        return 'zero';
    }
    return Math.abs(cents) > maxCents ? 'tooLarge' : null;
}

/** Reads an amount in the notation of any supported language, whatever the current one, without using a float. */
export function parseAmount(text: string, rules: AmountRules): AmountResult {
    const normalizedText = text.trim().replace(/\s+/g, ' ');
    if (normalizedText === '') {
        return {isValid: false, error: 'empty'};
    }
    const [, outerSign = '', innerSign = '', numberText = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
    if (AMBIGUOUS_PATTERN.test(numberText)) {
        return {isValid: false, error: 'ambiguous'};
    }
    const sign = outerSign + innerSign;
    const unsignedCents = parseUnsignedCents(numberText);
    if (unsignedCents === null || sign.length > 1) {
        return {isValid: false, error: 'invalid'};
    }
    const cents = sign === '' || sign === '+' ? unsignedCents : 0 - unsignedCents;
    const error = findRuleError(cents, rules);
    return error ? {isValid: false, error} : {isValid: true, cents};
}

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format hundreds of amounts.
const currencyFormats: Record<string, Intl.NumberFormat> = {};

export function formatAmount(cents: number, locale: string): string {
    const format = (currencyFormats[locale] ??= new Intl.NumberFormat(locale, {style: 'currency', currency: 'EUR'}));
    // Intl prints a sign for negative zero.
    const text = format.format(cents === 0 ? 0 : cents / 100);
    // French groups digits with a narrow no-break space, which the fonts lack.
    return text.replace(/\u202f/g, '\u00a0');
}

export function sumAmounts(records: {amountCents: number}[]): number {
    return records.reduce((totalCents, {amountCents}) => totalCents + amountCents, 0);
}

/** "1234,50": without a currency or grouping, as the amount field of a banking app expects it. */
export function formatPlainAmount(cents: number, locale: string): string {
    return (cents / 100).toLocaleString(locale, {useGrouping: false, minimumFractionDigits: 2});
}
