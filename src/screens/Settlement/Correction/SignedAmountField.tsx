import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {FieldError} from '../../../components/forms/FieldError';
import {MoneyField} from '../../../components/forms/MoneyField';
import {useFormField} from '../../../components/forms/useFormField';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {useFormatters} from '../../../hooks/useFormatters';
import {amountSchema, type CorrectionForm, type Direction, DIRECTIONS, findTypedDirection} from './correctionForm';

const MIN_CONTROL_WIDTH = 200;
const MIN_FIELD_WIDTH = 100;

/** The control sets the sign, because a decimal keypad has no minus key. A typed or pasted sign sets the control. */
export function SignedAmountField({form: {control, setValue}}: {form: CorrectionForm}): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const {fontScale} = useWindowDimensions();
    const direction = useWatch({control, name: 'direction'});
    const amount = useFormField({control, name: 'amountCents'});

    function setDirection(newDirection: Direction): void {
        if (newDirection !== direction) {
            setValue('direction', newDirection);
            setValue('itemId', null);
        }
    }

    function selectDirection(newDirection: Direction): void {
        setDirection(newDirection);
        const cents = amountSchema.safeParse(amount.value).data;
        if (cents) {
            amount.onChangeText(formatAmount(Math.abs(cents)));
        }
    }

    function changeText(text: string): void {
        setDirection(findTypedDirection(text) ?? direction);
        amount.onChangeText(text);
    }

    return (
        <Stack gap="xs">
            <Row wrap align="flex-end">
                <Stack grow minWidth={MIN_CONTROL_WIDTH}>
                    <SegmentedControl
                        label={t('correction.direction')}
                        options={DIRECTIONS.map(value => ({value, label: t(`correction.directions.${value}`)}))}
                        value={direction}
                        onChange={selectDirection}
                    />
                </Stack>
                <Stack grow minWidth={MIN_FIELD_WIDTH * Math.min(fontScale, 2)}>
                    <MoneyField {...amount} label={t('correction.amount')} hideErrorMessage onChangeText={changeText} />
                </Stack>
            </Row>
            {amount.error ? <FieldError message={amount.error} /> : null}
        </Stack>
    );
}
