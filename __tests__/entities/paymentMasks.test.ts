import {formatWithMask} from 'react-native-mask-input';

import {formatIban, getWalletMask, removeWalletMask} from '../../src/entities/paymentMasks';

test.each([
    ['NL91ABNA0417164300', 'NL91 ABNA 0417 1643 00'],
    ['FR14-2004-1010-0505-0001-3M02-606', 'FR14 2004 1010 0505 0001 3M02 606'],
    ['DE89 37040044 0532013000', 'DE89 3704 0044 0532 0130 00'],
    ['IBAN: MT84MALT011000012345MTLCAST001S', 'IBAN MT84 MALT 0110 0001 2345 MTLC AST0 01S'],
])('groups the IBAN %s without losing a character', (text, expected) => {
    expect(formatIban(text)).toBe(expected);
});

test.each([
    ['+4915123456789', '+49 151 234 567 89'],
    ['+352621123456', '+352 621 123 456'],
    ['612-345-678', '612 345 678'],
])('groups the phone number %s', (text, expected) => {
    expect(formatWithMask({text, mask: getWalletMask}).masked).toBe(expected);
});

test.each(['+', '@zoë.m', '42@studionord.example', '+49 (0)151 234'])('keeps the wallet alias %s as typed', text => {
    expect(removeWalletMask(formatWithMask({text, mask: getWalletMask}).masked)).toBe(text);
});
