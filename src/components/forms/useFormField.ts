import {useController, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';
import type {TextFieldProps} from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
}

export type BoundFieldProps = Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** Connects a text input to a react-hook-form field. */
export function useFormField<Values extends FieldValues, Output>(
    props: FormFieldProps<Values, Output>,
): BoundFieldProps {
    const {field, fieldState} = useController(props);
    return {
        ref: field.ref,
        value: field.value,
        onChangeText: field.onChange,
        onBlur: field.onBlur,
        error: fieldState.error?.message,
    };
}
