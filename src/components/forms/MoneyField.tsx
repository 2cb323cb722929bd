import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {parseAmount} from '../../entities/money';
import {useFormatters} from '../../hooks/useFormatters';
import {TextField, type TextFieldProps} from './TextField';

export interface MoneyFieldProps extends TextFieldProps {
    /** Shows a keypad with a minus sign. */
    signed?: boolean;
}

const SIGNED_KEYBOARD_TYPE = Platform.select({ios: 'numbers-and-punctuation', android: 'numeric'} as const);

/** Holds the text as typed. On blur it rewrites a valid amount in the current language's notation. */
export function MoneyField({signed, onBlur, ...fieldProps}: MoneyFieldProps): ReactElement {
    const {formatAmount} = useFormatters();

    function normalizeText(): void {
        const result = parseAmount(fieldProps.value, {maxCents: Number.MAX_SAFE_INTEGER, allowNegative: true});
        if (result.isValid && formatAmount(result.cents) !== fieldProps.value) {
            fieldProps.onChangeText(formatAmount(result.cents));
        }
    }

    return (
        <TextField
            compact
            selectTextOnFocus
            placeholder="€"
            textAlign="right"
            textVariant="bodyStrong"
            autoCorrect={false}
            keyboardType={signed ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            {...fieldProps}
            onBlur={event => {
                normalizeText();
                onBlur?.(event);
            }}
        />
    );
}
