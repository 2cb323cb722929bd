import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import type {DateTimeInputProps} from '../../src/platform/DateTimeInputProps';

/** A test selects a value with `fireEvent.changeText(screen.getByLabelText(label), '12:30')`. */
export function FakeDateTimeInput(props: DateTimeInputProps): ReactElement {
    return (
        <View>
            {props.children}
            <TextInput
                accessibilityLabel={props.accessibilityLabel}
                editable={!props.disabled}
                value={props.value ?? ''}
                onChangeText={props.onChange}
            />
        </View>
    );
}
