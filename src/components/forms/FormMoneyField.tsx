import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {MoneyField, type MoneyFieldProps} from './MoneyField';
import {useFormField, type BoundFieldProps, type FormFieldProps} from './useFormField';

export function FormMoneyField<Values extends FieldValues, Output>({
    control,
    name,
    ...fieldProps
}: FormFieldProps<Values, Output> & Omit<MoneyFieldProps, keyof BoundFieldProps>): ReactElement {
    const boundProps = useFormField({control, name});
    return <MoneyField {...fieldProps} {...boundProps} />;
}
