import DateTimePicker, {
    DateTimePickerAndroid,
    type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet, View} from 'react-native';
import type {DateTimeInputProps} from '../DateTimeInputProps';

const VALUE_FORMATS = {time: 'HH:mm', date: 'YYYY-MM-DD'};
/** A date without a DST transition, on which every wall-clock time exists. */
const REFERENCE_DATE = '2024-01-10';

function getSelectedDate({mode, value, minimumDate}: DateTimeInputProps): Date {
    if (value === null) {
        return moment.max(moment(), moment(minimumDate)).toDate();
    }
    return moment(mode === 'time' ? `${REFERENCE_DATE}T${value}` : value).toDate();
}

/** Android opens a dialog. iOS expands a picker below `children` until the next press. */
export function DateTimeInput(props: DateTimeInputProps): ReactElement {
    const {mode, value, minimumDate, disabled, appearance} = props;
    const [isExpanded, setIsExpanded] = useState(false);
    const selectDate = (date: Date): void => props.onChange(moment(date).format(VALUE_FORMATS[mode]));
    const pickerProps = {
        mode,
        value: getSelectedDate(props),
        minimumDate: minimumDate === undefined ? undefined : moment(minimumDate).toDate(),
        onValueChange: (_event: DateTimePickerChangeEvent, date: Date): void => selectDate(date),
    };

    function handlePress(): void {
        Keyboard.dismiss();
        if (Platform.OS === 'android') {
            DateTimePickerAndroid.open(pickerProps);
            return;
        }
        // The iOS picker has no empty state and sends no event for its initial value.
        if (value === null && !isExpanded) {
            selectDate(pickerProps.value);
        }
        setIsExpanded(!isExpanded);
    }

    return (
        <View>
            <Pressable
                role="button"
                aria-label={props.accessibilityLabel}
                aria-valuetext={value ?? undefined}
                aria-expanded={Platform.OS === 'ios' ? isExpanded : undefined}
                disabled={disabled}
                style={({pressed}) => pressed && styles.pressed}
                onPress={handlePress}>
                {props.children}
            </Pressable>
            {isExpanded && !disabled && (
                <DateTimePicker
                    {...pickerProps}
                    display={mode === 'time' ? 'spinner' : 'inline'}
                    locale={props.locale}
                    themeVariant={appearance.colorScheme}
                    accentColor={appearance.accentColor}
                    style={styles.picker}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pressed: {opacity: 0.7},
    picker: {alignSelf: 'center'},
});
