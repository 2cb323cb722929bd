/** Masks for react-native-mask-input. Each is as long as its text, so that it never cuts off what was pasted. */
import {formatWithMask, type MaskArray} from 'react-native-mask-input';

const IBAN_GROUP_SIZE = 4;
const PHONE_GROUP_SIZE = 3;
const PHONE_PATTERN = /^\+?\d[\d\s./-]*$/;
/** In Europe, the country codes that start with these digits have a third one. */
const LONG_COUNTRY_CODE_PATTERN = /^\+(35|37|38|42)/;

function buildGroupedMask(pattern: RegExp, length: number, groupSize: number): MaskArray {
    return Array.from({length}, (_, index) =>
        index > 0 && index % groupSize === 0 ? [' ', pattern] : [pattern],
    ).flat();
}

export function getIbanMask(text = ''): MaskArray {
    return buildGroupedMask(/[a-z\d]/i, text.length, IBAN_GROUP_SIZE);
}

export function formatIban(iban: string): string {
    return formatWithMask({text: iban, mask: getIbanMask}).masked;
}

/** Groups the digits of a phone number, and leaves an alias as it is. */
export function getWalletMask(text = ''): MaskArray {
    if (!PHONE_PATTERN.test(text)) {
        return Array.from({length: text.length}, () => /./);
    }
    const numberMask = buildGroupedMask(/\d/, text.length, PHONE_GROUP_SIZE);
    const countryCodeMask = LONG_COUNTRY_CODE_PATTERN.test(text) ? [/\d/, /\d/, /\d/] : [/\d/, /\d/];
    return text.startsWith('+') ? ['+', ...countryCodeMask, ' ', ...numberMask] : numberMask;
}

export function removeWalletMask(text: string): string {
    return PHONE_PATTERN.test(text) ? text.replace(/[^+\d]/g, '') : text;
}
