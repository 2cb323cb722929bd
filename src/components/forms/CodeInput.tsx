import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {AppText} from '../AppText';
import {Row} from '../layout/Row';
import {Field} from './Field';
import {FieldBox} from './FieldBox';
import type {TextFieldProps} from './TextField';

const CELL_HEIGHT = 64;

interface CodeInputProps extends Pick<
    TextFieldProps,
    'label' | 'value' | 'onChangeText' | 'onSubmitEditing' | 'error' | 'autoFocus' | 'ref'
> {
    length: number;
}

/** A complete code that is pasted after `previousCode` replaces it, as does a digit typed after a complete code. */
function extractCode(text: string, previousCode: string, length: number): string {
    const digits = text.replace(/\D/g, '');
    const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
    const isReplacement = appendedDigits.length >= (previousCode.length === length ? 1 : length);
    return (isReplacement ? appendedDigits : digits).slice(0, length);
}

/** One invisible input over the cells, so that pasting and one-time-code autofill work. */
export function CodeInput({label, length, error, onChangeText, ...inputProps}: CodeInputProps): ReactElement {
    const {colorScheme} = useAppTheme();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const {value} = inputProps;
    const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;
    return (
        <Field hideLabel label={label} error={error}>
            <View>
                <Row aria-hidden>
                    {Array.from({length}, (_, index) => (
                        <FieldBox
                            key={index}
                            isFocused={index === activeIndex}
                            hasError={Boolean(error)}
                            style={styles.cell}>
                            <AppText variant="amountLarge" maxFontSizeMultiplier={1.5}>
                                {value[index]}
                            </AppText>
                            {index === activeIndex && index === value.length && <View style={styles.caret} />}
                        </FieldBox>
                    ))}
                </Row>
                <TextInput
                    {...inputProps}
                    aria-label={label}
                    caretHidden
                    autoComplete="one-time-code"
                    inputMode="numeric"
                    keyboardAppearance={colorScheme}
                    onChangeText={text => onChangeText(extractCode(text, value, length))}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[StyleSheet.absoluteFill, styles.input]}
                />
            </View>
        </Field>
    );
}

const useStyles = makeStyles(({colors, spacing, typography}) => ({
    cell: {flex: 1, justifyContent: 'center', minHeight: CELL_HEIGHT},
    caret: {width: spacing.xxs, height: spacing.xxl, backgroundColor: colors.accent},
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    input: {opacity: 0.02, color: 'transparent', fontSize: typography.body.fontSize},
}));
