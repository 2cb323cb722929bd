import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/buttons/TextButton';
import {Banner} from '../../../components/feedback/Banner';
import {MoneyField} from '../../../components/forms/MoneyField';
import type {BoundFieldProps} from '../../../components/forms/useFormField';
import {Stack} from '../../../components/layout/Stack';
import {LabeledAmount} from '../../../components/money/LabeledAmount';
import {useFormatters} from '../../../hooks/useFormatters';
import {makeStyles} from '../../../styles/makeStyles';
import {getDefaultPaymentCents} from '../paymentForm';

interface PaymentAmountProps {
    name: string;
    debtCents: number;
    /** Undefined while the field is invalid. */
    amountCents?: number;
    field: BoundFieldProps;
}

export function PaymentAmount({name, debtCents, amountCents, field}: PaymentAmountProps): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatAmount} = useFormatters();
    const styles = useStyles();
    const [isEditing, setIsEditing] = useState(false);
    const debtText = t(debtCents > 0 ? 'pay.debt' : 'pay.noDebt.message', {name, amount: formatAmount(debtCents)});
    if (isEditing || amountCents === undefined) {
        return (
            <MoneyField
                {...field}
                autoFocus
                compact={false}
                textAlign="left"
                textVariant="amountLarge"
                label={t('pay.amountPaid')}
                hint={debtText}
            />
        );
    }
    const currentCents = getDefaultPaymentCents(debtCents);
    const updateAction = {
        label: t('pay.useCurrentDebt'),
        onPress: () => field.onChangeText(formatAmount(currentCents)),
    };
    return (
        <>
            {amountCents !== currentCents && (
                <Banner
                    tone="warning"
                    title={t('pay.debtChanged')}
                    message={debtText}
                    action={debtCents > 0 ? updateAction : undefined}
                />
            )}
            <Stack gap="none" align="center" style={styles.amount}>
                <LabeledAmount
                    large
                    align="center"
                    color="negative"
                    label={t(amountCents === debtCents ? 'totals.negative' : 'pay.amountPaid')}
                    cents={amountCents}
                />
                <TextButton icon="pencil" title={t('pay.changeAmount')} onPress={() => setIsEditing(true)} />
            </Stack>
        </>
    );
}

// The text button's touch target already leaves space below it.
const useStyles = makeStyles(({spacing}) => ({amount: {marginTop: -spacing.sm, marginBottom: -spacing.sm}}));
