import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';
import {useFormField, type BoundFieldProps, type FormFieldProps} from './useFormField';

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...fieldProps
}: FormFieldProps<Values, Output> & Omit<TextFieldProps, keyof BoundFieldProps>): ReactElement {
    const boundProps = useFormField({control, name});
    return <TextField {...fieldProps} {...boundProps} />;
}
