import type {TextFieldProps} from '../../components/forms/TextField';

export const urlInputProps = {
    icon: 'globe',
    inputMode: 'url',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
} satisfies Partial<TextFieldProps>;
