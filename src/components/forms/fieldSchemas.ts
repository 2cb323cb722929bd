import {z} from 'zod';
import {formatAmount, parseAmount, type AmountRules} from '../../entities/money';
import {countCodePoints} from '../../entities/text';
import {i18n} from '../../locales';
import {getLocale} from '../../locales/createFormatters';

const EXAMPLE_CENTS = 1250;

type AmountOptions = Omit<AmountRules, 'maxCents'>;

// Messages are translated during validation, so a schema can be a module-level constant.

/** Trimmed text of at most `maxLength` code points. Empty text is refused. */
export function createTextSchema(maxLength: number): z.ZodString {
    return createLimitedText(maxLength).min(1, {error: () => i18n.t('validation.required')});
}

/** Trimmed text of at most `maxLength` code points. Empty text becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
    return createLimitedText(maxLength).transform(text => text || null);
}

/** Amount text to cents. Empty text is refused. */
export function createAmountSchema(maxCents: number, options: AmountOptions = {}): z.ZodType<number, string> {
    return z.string().transform((text, context) => convertToCents(text, {...options, maxCents}, context));
}

/** Amount text to cents. Empty text becomes null. */
export function createOptionalAmountSchema(
    maxCents: number,
    options: AmountOptions = {},
): z.ZodType<number | null, string> {
    return z
        .string()
        .transform((text, context) =>
            text.trim() === '' ? null : convertToCents(text, {...options, maxCents}, context),
        );
}

function createLimitedText(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .refine(text => countCodePoints(text) <= maxLength, {
            error: () => i18n.t('validation.tooLong', {count: maxLength}),
        });
}

function convertToCents(text: string, rules: AmountRules, context: z.RefinementCtx): number {
    const result = parseAmount(text, rules);
    if (result.isValid) {
        return result.cents;
    }
    const locale = getLocale(i18n.language);
    const amounts = {example: formatAmount(EXAMPLE_CENTS, locale), maximum: formatAmount(rules.maxCents, locale)};
    context.addIssue({code: 'custom', message: i18n.t(`validation.amount.${result.error}`, amounts)});
    return z.NEVER;
}
