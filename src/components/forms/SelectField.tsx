import {Picker} from '@react-native-picker/picker';
import {type ReactElement, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {AppText} from '../AppText';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {Field, type FieldProps} from './Field';
import {FieldBox} from './FieldBox';

export interface SelectFieldProps<Value extends string> extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
    options: {value: Value; label: string}[];
    value: Value;
    onChange: (value: Value) => void;
}

/** One of several options, in the platform's own picker. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
    return (
        <Field label={props.label} hint={props.hint} error={props.error}>
            {Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DropdownPicker {...props} />}
        </Field>
    );
}

function DropdownPicker<Value extends string>({
    label,
    error,
    options,
    value,
    onChange,
}: SelectFieldProps<Value>): ReactElement {
    const {colors} = useAppTheme();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
            <Picker
                mode="dropdown"
                accessibilityLabel={label}
                selectedValue={value}
                onValueChange={selectedValue => onChange(selectedValue)}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                dropdownIconColor={colors.textSecondary}
                style={[styles.item, styles.dropdown]}>
                {options.map(option => (
                    <Picker.Item key={option.value} {...option} style={styles.item} />
                ))}
            </Picker>
        </FieldBox>
    );
}

/** The iOS picker is an inline wheel, so a field shows and hides it. */
function WheelPicker<Value extends string>({
    label,
    error,
    options,
    value,
    onChange,
}: SelectFieldProps<Value>): ReactElement {
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    const valueLabel = options.find(option => option.value === value)?.label;

    function toggleWheel(): void {
        Keyboard.dismiss();
        setIsExpanded(!isExpanded);
    }

    return (
        <>
            <Touchable aria-label={label} aria-valuetext={valueLabel} aria-expanded={isExpanded} onPress={toggleWheel}>
                <FieldBox isFocused={isExpanded} hasError={Boolean(error)} style={styles.wheelField}>
                    <AppText>{valueLabel}</AppText>
                    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
                </FieldBox>
            </Touchable>
            {isExpanded && (
                <Picker
                    accessibilityLabel={label}
                    selectedValue={value}
                    onValueChange={selectedValue => onChange(selectedValue)}
                    itemStyle={styles.wheelItem}>
                    {options.map(option => (
                        <Picker.Item key={option.value} {...option} />
                    ))}
                </Picker>
            )}
        </>
    );
}

const useStyles = makeStyles(({borderWidths, colors, spacing, typography: {body}}) => ({
    item: {
        fontFamily: body.fontFamily,
        fontSize: body.fontSize,
        color: colors.textPrimary,
        backgroundColor: colors.surface,
    },
    dropdown: {
        position: 'relative',
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        marginHorizontal: spacing.sm,
        marginVertical: borderWidths.selected,
        borderWidth: 0,
        // The box shows the focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    wheelField: {justifyContent: 'space-between', paddingHorizontal: spacing.md},
    wheelItem: {fontFamily: body.fontFamily, color: colors.textPrimary},
}));
