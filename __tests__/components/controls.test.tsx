import {render, screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {PrimaryButton} from '../../src/components/buttons/PrimaryButton';
import {Checkbox} from '../../src/components/controls/Checkbox';
import {FilterChips} from '../../src/components/controls/FilterChips';
import {QuantityStepper} from '../../src/components/controls/QuantityStepper';
import {SegmentedControl} from '../../src/components/controls/SegmentedControl';
import {TabStrip} from '../../src/components/controls/TabStrip';
import {ToggleRow} from '../../src/components/controls/ToggleRow';
import {WeekdayChips} from '../../src/components/controls/WeekdayChips';
import '../../src/locales';

function StatefulSwitch() {
    const [checked, setChecked] = useState(false);
    return <ToggleRow type="switch" title="Not joining today" checked={checked} onChange={setChecked} />;
}

test.each(['busy', 'disabled'])('a %s button ignores presses', async state => {
    const onPress = jest.fn();
    render(<PrimaryButton title="Settle" onPress={onPress} {...{[state]: true}} />);
    await userEvent.press(screen.getByRole('button', {name: 'Settle', [state]: true}));
    expect(onPress).not.toHaveBeenCalled();
});

test('a press on the title toggles a switch row', async () => {
    render(<StatefulSwitch />);
    await userEvent.press(screen.getByText('Not joining today'));
    expect(screen.getByRole('switch', {name: 'Not joining today'})).toBeChecked();
});

test('a press on a checked checkbox unchecks it', async () => {
    const onChange = jest.fn();
    render(<Checkbox checked hideLabel label="Push" onChange={onChange} />);
    await userEvent.press(screen.getByRole('checkbox', {name: 'Push', checked: true}));
    expect(onChange).toHaveBeenCalledWith(false);
});

test.each([
    ['SegmentedControl', SegmentedControl, 'radio'],
    ['FilterChips', FilterChips, 'radio'],
    ['TabStrip', TabStrip, 'tab'],
])('%s reports the pressed option', async (_name, Control, role) => {
    const onChange = jest.fn();
    const options = [
        {value: 'delivery', label: 'Delivery'},
        {value: 'pickup', label: 'Pickup'},
    ];
    render(<Control label="Mode" options={options} value="delivery" onChange={onChange} />);
    await userEvent.press(screen.getByRole(role, {name: 'Pickup'}));
    expect(onChange).toHaveBeenCalledWith('pickup');
});

test.each([
    ['Monday', [1, 2, 5]],
    ['Friday', [2]],
])('WeekdayChips toggles %s and keeps ISO order', async (name, expectedWeekdays) => {
    const onChange = jest.fn();
    render(<WeekdayChips label="Order days" value={[5, 2]} onChange={onChange} />);
    await userEvent.press(screen.getByRole('checkbox', {name}));
    expect(onChange).toHaveBeenCalledWith(expectedWeekdays);
});

test('QuantityStepper only decreases at its maximum', async () => {
    const onChange = jest.fn();
    render(<QuantityStepper label="Diavola" value={20} min={1} max={20} onChange={onChange} />);
    await userEvent.press(screen.getByRole('button', {name: 'One more: Diavola'}));
    await userEvent.press(screen.getByRole('button', {name: 'One fewer: Diavola'}));
    expect(onChange.mock.calls).toEqual([[19]]);
});
