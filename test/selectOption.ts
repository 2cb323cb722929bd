import {fireEventAsync} from '@testing-library/react-native';

import {pressButton, visibleScreen} from './navigation';

/** Opens a `SelectField`, turns its native wheel to the option `optionLabel`, and closes it. */
export async function selectOption(fieldLabel: string, optionLabel: string): Promise<void> {
    await pressButton(fieldLabel);
    const [, wheel] = visibleScreen.getAllByLabelText(fieldLabel);
    if (!wheel) {
        throw new Error(`the field "${fieldLabel}" has no picker`);
    }
    const items: {label: string; value: string}[] = wheel.props.items;
    const newIndex = items.findIndex(({label}) => label === optionLabel);
    await fireEventAsync(wheel, 'change', {nativeEvent: {newIndex, newValue: items[newIndex]?.value}});
    await pressButton(fieldLabel);
}
