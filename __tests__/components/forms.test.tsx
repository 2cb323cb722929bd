import {zodResolver} from '@hookform/resolvers/zod';
import {act, fireEvent, render, screen, userEvent} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {PrimaryButton} from '../../src/components/buttons/PrimaryButton';
import {CodeInput} from '../../src/components/forms/CodeInput';
import {
    createAmountSchema,
    createOptionalAmountSchema,
    createOptionalTextSchema,
    createTextSchema,
} from '../../src/components/forms/fieldSchemas';
import {FormMoneyField} from '../../src/components/forms/FormMoneyField';
import {FormTextField} from '../../src/components/forms/FormTextField';
import {SearchField} from '../../src/components/forms/SearchField';
import {TextField} from '../../src/components/forms/TextField';
import {Screen} from '../../src/components/layout/Screen';

const schema = z.object({
    name: createTextSchema(120),
    note: createOptionalTextSchema(200),
    price: createAmountSchema(1_000_000),
    tip: createOptionalAmountSchema(1_000_000),
});

function ItemForm({onSubmit}: {onSubmit: (values: z.output<typeof schema>) => void}) {
    const {control, handleSubmit} = useForm({
        resolver: zodResolver(schema),
        defaultValues: {name: 'Pizza', note: '', price: '€9.50', tip: ''},
    });
    return (
        <Screen footer={<PrimaryButton title="Save" onPress={handleSubmit(values => onSubmit(values))} />}>
            <FormTextField control={control} name="name" label="Name" />
            <FormTextField control={control} name="note" label="Note" counterLimit={200} />
            <FormMoneyField control={control} name="price" label="Price" />
            <FormMoneyField control={control} name="tip" label="Tip" />
        </Screen>
    );
}

async function submitForm(label: string, text: string) {
    const onSubmit = jest.fn();
    render(<ItemForm onSubmit={onSubmit} />);
    await userEvent.paste(screen.getByLabelText(label), text);
    await userEvent.press(screen.getByRole('button', {name: 'Save'}));
    return onSubmit;
}

describe('form fields', () => {
    test('submit trimmed text, cents, and null for empty optional fields', async () => {
        const onSubmit = await submitForm('Name', ' Diavola ');
        expect(onSubmit).toHaveBeenCalledWith({name: 'Diavola', note: null, price: 950, tip: null});
    });

    test('refuse required text that is only whitespace', async () => {
        await submitForm('Name', '  ');
        expect(screen.getByRole('alert')).toHaveTextContent('Fill this in');
    });

    test('count an emoji as one character', async () => {
        const onSubmit = await submitForm('Note', '🍕'.repeat(200));
        expect(screen.getByText('200/200')).toBeOnTheScreen();
        expect(onSubmit).toHaveBeenCalled();
    });

    test('refuse text beyond the limit', async () => {
        await submitForm('Note', '🍕'.repeat(201));
        expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters');
    });

    test('format a valid amount on blur', async () => {
        await submitForm('Price', '2,5');
        expect(screen.getByLabelText('Price')).toHaveDisplayValue('€2.50');
    });

    test('keep an ambiguous amount and name the ambiguity', async () => {
        await submitForm('Price', '1,234');
        expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,234');
        expect(screen.getByRole('alert')).toHaveTextContent(/Thousands or cents/);
    });

    test('name the maximum amount', async () => {
        await submitForm('Tip', '10001');
        expect(screen.getByRole('alert')).toHaveTextContent(/€10,000\.00/);
    });
});

test('TextField applies its mask', () => {
    const onChangeText = jest.fn();
    render(<TextField label="Number" value="" mask={[/\d/, /\d/, ' ', /\d/]} onChangeText={onChangeText} />);
    fireEvent.changeText(screen.getByLabelText('Number'), '123');
    expect(onChangeText).toHaveBeenCalledWith('12 3');
});

describe('TextField with selectTextOnFocus', () => {
    const getInput = () => screen.getByLabelText('Price');
    const moveCaret = () => fireEvent(getInput(), 'selectionChange', {nativeEvent: {selection: {start: 2, end: 2}}});

    beforeEach(() => {
        render(<TextField selectTextOnFocus label="Price" value="9.50" onChangeText={jest.fn()} />);
        // A phone delivers the focus and the caret position of one tap in one batch of events.
        act(() => {
            fireEvent(getInput(), 'focus');
            moveCaret();
        });
    });

    test('selects its text on a tap', () => {
        expect(getInput()).toHaveProp('selection', {start: 0, end: 4});
    });

    test('lets a second tap place the caret', () => {
        moveCaret();

        expect(getInput().props.selection).toBeUndefined();
    });
});

test('SearchField clears its text', () => {
    const onChangeText = jest.fn();
    render(<SearchField label="Search menu" value="pizza" onChangeText={onChangeText} />);
    fireEvent.press(screen.getByRole('button', {name: 'Clear search'}));
    expect(onChangeText).toHaveBeenCalledWith('');
});

test.each([
    ['drops separators from a pasted code', '', ' 012 345\n', '012345'],
    ['replaces earlier digits with a pasted code', '99', '99012345', '012345'],
    ['starts a new code with a seventh digit', '012345', '0123456', '6'],
])('CodeInput %s', (_description, value, text, expectedCode) => {
    const onChangeText = jest.fn();
    render(<CodeInput label="Code" length={6} value={value} onChangeText={onChangeText} />);
    fireEvent.changeText(screen.getByLabelText('Code'), text);
    expect(onChangeText).toHaveBeenCalledWith(expectedCode);
});
