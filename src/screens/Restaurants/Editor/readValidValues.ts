import type {FieldValues, UseFormReturn} from 'react-hook-form';

/** Resolves to the parsed values of `form`, or shows its errors and resolves to null. */
export async function readValidValues<Input extends FieldValues, Output>(
    form: UseFormReturn<Input, unknown, Output>,
): Promise<Output | null> {
    let validValues: Output | null = null;
    await form.handleSubmit(values => {
        validValues = values;
    })();
    return validValues;
}
