import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {formatWithMask, type Mask} from 'react-native-mask-input';
import {countCodePoints} from '../../entities/text';
import {makeStyles} from '../../styles/makeStyles';
import type {TextVariant} from '../../styles/typography';
import {useAppTheme} from '../../styles/useAppTheme';
import {AppText} from '../AppText';
import type {IconName} from '../Icon';
import {Field, type FieldProps} from './Field';
import {FieldBox} from './FieldBox';

const MULTILINE_HEIGHT = 88;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength' | 'editable'> {
    value: string;
    onChangeText: (text: string) => void;
    icon?: IconName;
    /** A control inside the box, such as a Paste button. */
    action?: ReactNode;
    /** Shows a counter of code points. Longer text is kept, for validation to refuse. */
    counterLimit?: number;
    mask?: Mask;
    textVariant?: TextVariant;
    disabled?: boolean;
    ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
    const {label, hideLabel, hint, error, hideErrorMessage, compact, counterLimit, ...boxProps} = props;
    const length = countCodePoints(props.value.trim());
    const counter = counterLimit !== undefined && (
        <AppText
            variant="secondary"
            color={length > counterLimit ? 'error' : 'textSecondary'}>{`${length}/${counterLimit}`}</AppText>
    );
    return (
        <Field {...{label, hideLabel, hint, error, hideErrorMessage, compact, counter}}>
            <InputBox {...boxProps} label={label} error={error} compact={compact} />
        </Field>
    );
}

function InputBox({selectTextOnFocus, ...props}: TextFieldProps): ReactElement {
    const {label, error, compact, icon, action, mask, textVariant = 'body', textAlign, disabled, ...inputProps} = props;
    const {colors, colorScheme, typography} = useAppTheme();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    // TextInput's own `selectTextOnFocus` can select after the first key, which the next key then replaces: Android
    // selects at the next layout, react-native-web in a timer.
    const [selection, setSelection] = useState<TextInputProps['selection']>();
    // iOS misplaces the text of an input that has a line height.
    const {fontFamily, fontSize} = typography[textVariant];
    const applyMask = (text: string): string => (mask ? formatWithMask({text, mask}).masked : text);
    return (
        <FieldBox icon={icon} compact={compact} isFocused={isFocused} hasError={Boolean(error)} disabled={disabled}>
            <TextInput
                aria-label={label}
                aria-invalid={Boolean(error)}
                accessibilityHint={error}
                readOnly={disabled}
                keyboardAppearance={colorScheme}
                placeholderTextColor={colors.textSecondary}
                cursorColor={colors.accent}
                // By default Next would close the keyboard before the next field opens it again.
                submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
                {...inputProps}
                value={applyMask(inputProps.value)}
                selection={selection}
                // A phone reports the tap's caret position before `selection` is rendered, which must not cancel it.
                onSelectionChange={selection && (() => setSelection(undefined))}
                onChangeText={text => {
                    setSelection(undefined);
                    inputProps.onChangeText(applyMask(text));
                }}
                onFocus={event => {
                    setIsFocused(true);
                    setSelection(selectTextOnFocus ? {start: 0, end: inputProps.value.length} : undefined);
                    inputProps.onFocus?.(event);
                }}
                onBlur={event => {
                    setIsFocused(false);
                    inputProps.onBlur?.(event);
                }}
                style={[
                    styles.input,
                    {fontFamily, fontSize, textAlign},
                    textAlign === 'right' && styles.numeric,
                    inputProps.multiline && styles.multiline,
                ]}
            />
            {action ? <View style={!compact && styles.action}>{action}</View> : null}
        </FieldBox>
    );
}

const useStyles = makeStyles(({colors, spacing}) => ({
    input: {
        position: 'relative',
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        color: colors.textPrimary,
        // The box shows the focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    numeric: {paddingHorizontal: spacing.sm, fontVariant: ['tabular-nums']},
    multiline: {minHeight: MULTILINE_HEIGHT, paddingTop: spacing.md, paddingBottom: spacing.md, verticalAlign: 'top'},
    action: {paddingRight: spacing.sm},
}));
