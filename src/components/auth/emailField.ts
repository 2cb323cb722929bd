import {z} from 'zod';

import {i18n} from '../../locales';
import type {TextFieldProps} from '../forms/TextField';

/** Catches typing errors only. The server decides which addresses are valid, international ones included. */
const EMAIL_PATTERN = /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/;

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .regex(EMAIL_PATTERN, {error: () => i18n.t('auth:email.invalid')});

export const emailInputProps = {
    icon: 'mail',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'send',
} satisfies Partial<TextFieldProps>;
