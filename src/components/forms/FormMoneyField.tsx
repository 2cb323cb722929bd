import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {MoneyField} from './MoneyField';
import type {TextFieldProps} from './TextField';
import {useFormField, type BoundFieldProps, type FormFieldProps} from './useFormField';

export function FormMoneyField<Values extends FieldValues, Output>({
    control,
    name,
    ...fieldProps
}: FormFieldProps<Values, Output> & Omit<TextFieldProps, keyof BoundFieldProps>): ReactElement {
    const boundProps = useFormField({control, name});
    return <MoneyField {...fieldProps} {...boundProps} />;
}
