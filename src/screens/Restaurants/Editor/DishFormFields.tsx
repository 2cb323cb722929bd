import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {FieldError} from '../../../components/forms/FieldError';
import {FormMoneyField} from '../../../components/forms/FormMoneyField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import type {DishFields} from './restaurantSchemas';
import type {DishEditor} from './useDishEditor';

const SHORT_FIELD_WIDTH = 92;

interface DishFormFieldsProps {
    form: DishEditor['form'];
    autoFocus?: boolean;
    onSubmit: () => void;
}

/** Return moves from the name to the price, and submits from there, without closing the keyboard. */
export function DishFormFields({form, autoFocus, onSubmit}: DishFormFieldsProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const {fontScale} = useWindowDimensions();
    const longFieldStyle = {flexGrow: 5, flexShrink: 1, flexBasis: 1.5 * SHORT_FIELD_WIDTH * fontScale};
    const shortFieldStyle = {flexGrow: 1, flexShrink: 1, flexBasis: SHORT_FIELD_WIDTH * fontScale};
    const fieldProps = {
        control: form.control,
        compact: true,
        autoCorrect: false,
        // react-native-web does not support its successor, `submitBehavior`.
        blurOnSubmit: false,
        enterKeyHint: 'done',
        onSubmitEditing: onSubmit,
    } as const;
    return (
        <Stack gap="sm">
            <Row wrap align="flex-start">
                <Stack style={longFieldStyle}>
                    <FormTextField
                        {...fieldProps}
                        autoFocus={autoFocus}
                        name="name"
                        label={t('dish.name')}
                        enterKeyHint="next"
                        onSubmitEditing={() => form.setFocus('priceCents')}
                    />
                </Stack>
                <Stack style={shortFieldStyle}>
                    <FormMoneyField {...fieldProps} hideErrorMessage name="priceCents" label={t('dish.price')} />
                </Stack>
            </Row>
            <ShortFieldError form={form} name="priceCents" />
            <Row wrap align="flex-start">
                <Stack style={longFieldStyle}>
                    <FormTextField
                        {...fieldProps}
                        name="category"
                        label={t('dish.category')}
                        placeholder={t('editor.optional')}
                    />
                </Stack>
                <Stack style={shortFieldStyle}>
                    <FormTextField
                        {...fieldProps}
                        hideErrorMessage
                        name="dishNumber"
                        label={t('dish.number')}
                        autoCapitalize="none"
                    />
                </Stack>
            </Row>
            <ShortFieldError form={form} name="dishNumber" />
        </Stack>
    );
}

function ShortFieldError({form, name}: {form: DishEditor['form']; name: keyof DishFields}): ReactElement | null {
    const message = useFormState({control: form.control, name}).errors[name]?.message;
    return message ? <FieldError message={message} /> : null;
}
