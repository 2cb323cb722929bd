import {formatAmount, parseAmount} from '../../src/entities/money';

const rules = {maxCents: 1_000_000};
const signedRules = {...rules, allowNegative: true};

describe('parseAmount', () => {
    test.each([
        ['2,55', 255],
        ['2.55', 255],
        ['2,5', 250],
        ['19,99', 1999],
        ['12', 1200],
        ['12,', 1200],
        ['12,-', 1200],
        [',5', 50],
        ['0', 0],
        [' € 12,50 ', 1250],
        ['12.50 EUR', 1250],
        ['12€50', 1250],
        ['1.659,84 €', 165984],
        ['€1,659.84', 165984],
        ['1\u202f659,84', 165984],
        ['1 659', 165900],
        ['10000', 1_000_000],
    ])('reads %j as %d cents', (text, cents) => {
        expect(parseAmount(text, rules)).toEqual({isValid: true, cents});
    });

    test.each([
        ['-1,01', -101],
        ['-0,50', -50],
        ['−€2.00', -200],
        ['+1', 100],
        ['-0', 0],
    ])('reads the signed amount %j as %d cents', (text, cents) => {
        expect(parseAmount(text, signedRules)).toEqual({isValid: true, cents});
    });

    test.each([
        [' ', 'empty'],
        ['1,234', 'ambiguous'],
        ['€1.234', 'ambiguous'],
        ['0,125', 'invalid'],
        ['1,2,3', 'invalid'],
        ['1.234.56', 'invalid'],
        ['12 50', 'invalid'],
        ['1e3', 'invalid'],
        ['$5', 'invalid'],
        ['€', 'invalid'],
        ['--5', 'invalid'],
        ['-1', 'negative'],
        ['10000,01', 'tooLarge'],
        ['99999999999999999999999', 'tooLarge'],
    ])('refuses %j as %s', (text, error) => {
        expect(parseAmount(text, rules)).toEqual({isValid: false, error});
    });

    test('applies the maximum to negative amounts', () => {
        expect(parseAmount('-10000,01', signedRules)).toEqual({isValid: false, error: 'tooLarge'});
    });

    test('refuses zero when allowZero is false', () => {
        expect(parseAmount('0,00', {...rules, allowZero: false})).toEqual({isValid: false, error: 'zero'});
    });

    test.each(['en-GB', 'de', 'fr', 'es', 'it', 'nl'])('reads what formatAmount writes in %s', locale => {
        for (const cents of [0, 5, -5, 1999, 165984, -165984, 1_000_000]) {
            expect(parseAmount(formatAmount(cents, locale), signedRules)).toEqual({isValid: true, cents});
        }
    });
});

describe('formatAmount', () => {
    test.each([
        [165984, 'en-GB', '€1,659.84'],
        [165984, 'de', '1.659,84\u00a0€'],
        [165984, 'fr', '1\u00a0659,84\u00a0€'],
        [-5, 'en-GB', '-€0.05'],
        [-0, 'en-GB', '€0.00'],
    ])('writes %d cents in %s as %s', (cents, locale, expectedText) => {
        expect(formatAmount(cents, locale)).toBe(expectedText);
    });
});
