import type {ReactElement} from 'react';
import {useController, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {FieldError} from '../../../components/forms/FieldError';
import {FormMoneyField} from '../../../components/forms/FormMoneyField';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {LabeledAmount} from '../../../components/money/LabeledAmount';
import {AmountWithControl} from './AmountWithControl';
import type {SettleForm} from './settleForm';

const FIELD_PAIRS = [
    ['deliveryFeeCents', 'serviceFeeCents'],
    ['tipCents', 'discountCents'],
] as const;
const SPLIT_MODES = ['per_head', 'by_value'] as const;
const MIN_PAIR_WIDTH = 156;

interface FeesCardProps {
    control: SettleForm['control'];
    /** Undefined while an amount is invalid. */
    feesCents?: number;
}

export function FeesCard({control, feesCents}: FeesCardProps): ReactElement {
    const {t} = useTranslation('settlement');
    const {fontScale} = useWindowDimensions();
    const {errors} = useFormState({control});
    const {field: splitMode} = useController({control, name: 'splitMode'});
    const errorMessage = FIELD_PAIRS.flat()
        .map(name => errors[name]?.message)
        .find(Boolean);
    return (
        <Card>
            <Row wrap align="flex-end">
                {FIELD_PAIRS.map(names => (
                    <Row key={names[0]} grow align="flex-end" minWidth={MIN_PAIR_WIDTH * Math.min(fontScale, 1.5)}>
                        {names.map(name => (
                            <Stack key={name} grow>
                                <FormMoneyField
                                    control={control}
                                    name={name}
                                    label={t(`fees.${name}`)}
                                    hideErrorMessage
                                />
                            </Stack>
                        ))}
                    </Row>
                ))}
            </Row>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
            <AmountWithControl
                amount={feesCents !== undefined && <LabeledAmount label={t('fees.total')} cents={feesCents} />}>
                <SegmentedControl
                    label={t('fees.splitMode')}
                    options={SPLIT_MODES.map(value => ({value, label: t(`fees.splitModes.${value}`)}))}
                    value={splitMode.value}
                    onChange={splitMode.onChange}
                />
            </AmountWithControl>
        </Card>
    );
}
