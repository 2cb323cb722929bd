import type {ReactElement} from 'react';
import {parseAmount} from '../../entities/money';
import {useFormatters} from '../../hooks/useFormatters';
import {TextField, type TextFieldProps} from './TextField';

/** Holds the text as typed. On blur it rewrites a valid amount in the current language's notation. */
export function MoneyField({onBlur, ...fieldProps}: TextFieldProps): ReactElement {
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
            keyboardType="decimal-pad"
            {...fieldProps}
            onBlur={event => {
                normalizeText();
                onBlur?.(event);
            }}
        />
    );
}
