import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import type {DateTimeInputProps} from '../../../src/platform/DateTimeInputProps';
import {DateTimeInput} from '../../../src/platform/native/DateTimeInput';
import {setPlatform} from './setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: {open: jest.fn()},
}));

const appearance = {
    colorScheme: 'light',
    accentColor: 'red',
    backgroundColor: 'white',
    textColor: 'black',
    fontFamily: 'Figtree-Regular',
    borderRadius: 12,
} as const;

function pressField() {
    fireEvent.press(screen.getByRole('button', {name: 'Deadline'}));
}

function openPicker(props: Pick<DateTimeInputProps, 'mode' | 'value' | 'minimumDate' | 'disabled'>) {
    const onChange = jest.fn();
    render(
        <DateTimeInput {...props} accessibilityLabel="Deadline" locale="de" appearance={appearance} onChange={onChange}>
            <Text>{props.value}</Text>
        </DateTimeInput>,
    );
    pressField();
    return onChange;
}

test('passes the time selected on iOS as HH:mm', () => {
    const onChange = openPicker({mode: 'time', value: '11:30'});
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 0, 8, 9, 5));
    expect(onChange.mock.calls).toEqual([['09:05']]);
});

test('collapses the iOS picker on a second press', () => {
    openPicker({mode: 'time', value: '11:30'});
    pressField();
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

test('selects the initial date when an empty field opens on iOS', () => {
    const onChange = openPicker({mode: 'date', value: null, minimumDate: '2999-12-24'});
    expect(onChange).toHaveBeenCalledWith('2999-12-24');
});

test('does not open while disabled', () => {
    openPicker({mode: 'time', value: '11:30', disabled: true});
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

test('opens the Android dialog on the local date of the value', () => {
    setPlatform('android');
    openPicker({mode: 'date', value: '2027-01-08'});
    expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
        expect.objectContaining({mode: 'date', value: new Date(2027, 0, 8)}),
    );
});

test('passes the date selected on Android as YYYY-MM-DD', () => {
    setPlatform('android');
    jest.mocked(DateTimePickerAndroid.open).mockImplementationOnce(({onValueChange}) =>
        onValueChange?.({nativeEvent: {timestamp: 0, utcOffset: 0}}, new Date(2027, 1, 3)),
    );
    expect(openPicker({mode: 'date', value: null}).mock.calls).toEqual([['2027-02-03']]);
});
