import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, TextInput} from 'react-native';
import {TextField} from '../../src/components/forms/TextField';
import {BottomSheet} from '../../src/components/overlays/BottomSheet';
import '../../src/locales';

test('the Next key keeps the keyboard open', () => {
    render(<TextField label="Name" value="" enterKeyHint="next" onChangeText={jest.fn()} />);
    expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
});

test('a sheet scrolls to the label of its focused field when the keyboard opens', () => {
    const focusedInput = {measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300)};
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
    render(
        <BottomSheet title="Margherita" onClose={jest.fn()}>
            <TextField label="Note" value="" onChangeText={jest.fn()} />
        </BottomSheet>,
    );

    act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 336}}));

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 268});
});
