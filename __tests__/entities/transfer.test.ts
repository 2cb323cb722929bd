import {buildEpcPayload, buildPayLink} from '../../src/entities/transfer';

const account = {accountHolder: 'Zoë Müller', iban: 'DE89370400440532013000'};
const transfer = {amountCents: 1250, reference: 'Lunch 2027-01-08'};

function parsePayload(payload: string) {
    const lines = payload.split('\n');
    return {lineCount: lines.length, holder: lines[5], amount: lines[7], reference: lines[10]};
}

describe('buildEpcPayload', () => {
    test('writes the fields in order with nothing after the last', () => {
        expect(buildEpcPayload(account, transfer)).toBe(
            'BCD\n002\n1\nSCT\n\nZoë Müller\nDE89370400440532013000\nEUR12.50\n\n\nLunch 2027-01-08',
        );
    });

    test.each([
        [1, 'EUR0.01'],
        [1005, 'EUR10.05'],
        [123450, 'EUR1234.50'],
    ])('writes %i cents as %s', (amountCents, expected) => {
        expect(parsePayload(buildEpcPayload(account, {...transfer, amountCents})).amount).toBe(expected);
    });

    test('replaces line breaks and control characters in a field', () => {
        const payload = buildEpcPayload(
            {...account, accountHolder: 'Zoë\r\nMüller'},
            {...transfer, reference: 'a\u0085b\u2028c\n'},
        );

        expect(parsePayload(payload)).toMatchObject({lineCount: 11, holder: 'Zoë Müller', reference: 'a b c'});
    });

    test('limits the reference to 140 characters', () => {
        expect(
            parsePayload(buildEpcPayload(account, {...transfer, reference: 'x'.repeat(141)})).reference,
        ).toHaveLength(140);
    });

    test('stays within 331 bytes by removing whole characters from the reference first', () => {
        const accountHolder = 'ü'.repeat(70);
        const payload = buildEpcPayload({...account, accountHolder}, {...transfer, reference: '🍕'.repeat(140)});

        expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
        expect(parsePayload(payload)).toMatchObject({holder: accountHolder, reference: '🍕'.repeat(35)});
    });

    test('shortens a holder that exceeds 331 bytes without a reference', () => {
        const longAccount = {accountHolder: '𠮷'.repeat(70), iban: 'FR1420041010050500013M02606'};
        const payload = buildEpcPayload(longAccount, transfer);

        expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
        expect(payload).toMatch(/\nEUR12\.50$/);
    });
});

describe('buildPayLink', () => {
    test.each([
        ['paypal', 'https://paypal.me/zoe', '/12.50EUR'],
        ['bunq', 'https://bunq.me/zoe', '/12.50/B%C3%BCro%2F2%20%231'],
        ['revolut', 'https://revolut.me/zoe', ''],
        ['wise', 'https://wise.com/pay/me/zoe', ''],
    ] as const)('builds the %s link', (provider, url, expectedSuffix) => {
        expect(buildPayLink(provider, url, {amountCents: 1250, reference: 'Büro/2 #1'})).toBe(url + expectedSuffix);
    });
});
