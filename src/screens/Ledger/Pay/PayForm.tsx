import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {Banner} from '../../../components/feedback/Banner';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {useFormField} from '../../../components/forms/useFormField';
import {Screen} from '../../../components/layout/Screen';
import {findRequestByCreditor, getBalanceCents} from '../../../entities/ledger';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {getDefaultPaymentCents, paymentSchema} from '../paymentForm';
import type {CounterpartData} from '../useCounterpartQuery';
import {PaymentAmount} from './PaymentAmount';
import {PaymentMethods} from './PaymentMethods';

/** The amount starts as the debt and does not follow it, because the user may already have transferred that amount. */
export function PayForm({profile, ledger, names, error}: CounterpartData & {error: unknown}): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const groupId = useCurrentGroup().id;
    const [clientId] = useState(() => createUuid());
    const [reportPayment, isPending] = useApiMutation(api.endpoints.reportPayment);
    const {id: creditorId, paymentDetails} = profile;
    const name = names.getName(creditorId);
    const debtCents = -getBalanceCents(ledger, creditorId);
    const {control, formState, handleSubmit} = useForm({
        resolver: zodResolver(paymentSchema),
        defaultValues: {amountCents: formatAmount(getDefaultPaymentCents(debtCents))},
        mode: 'onTouched',
    });
    const field = useFormField({control, name: 'amountCents'});
    const validCents = paymentSchema.shape.amountCents.safeParse(field.value).data;
    useDiscardConfirmation(formState.isDirty);

    function confirmOverpayment(amountCents: number): Promise<boolean> {
        return navigator.confirm({
            title: t('pay.overpayment.title', {amount: formatAmount(amountCents)}),
            message: t('pay.overpayment.message', {name, amount: formatAmount(amountCents - debtCents)}),
            confirmLabel: t('pay.overpayment.confirm'),
        });
    }

    const submitForm = handleSubmit(async ({amountCents}) => {
        if (amountCents <= debtCents || (await confirmOverpayment(amountCents))) {
            const result = await reportPayment({groupId, paymentInput: {clientId, creditorId, amountCents}});
            // After a lost response, the creditor can have resolved the payment before this retry.
            if (result && result.data.status !== 'marked_paid') {
                navigator.close();
            }
        }
    });

    return (
        <Screen
            footer={<PrimaryButton icon="check" title={t('pay.markPaid')} busy={isPending} onPress={submitForm} />}
            footerHint={t(validCents === debtCents ? 'pay.clearsHint' : 'pay.changesHint', {name})}>
            <ConnectionBanner error={error} />
            {findRequestByCreditor(ledger, creditorId)?.wasRejected && (
                <Banner tone="warning" title={t('pay.rejected.title', {name})} message={t('pay.rejected.message')} />
            )}
            <PaymentAmount name={name} debtCents={debtCents} amountCents={validCents} field={field} />
            {paymentDetails && validCents !== undefined && (
                <PaymentMethods name={name} details={paymentDetails} amountCents={validCents} />
            )}
        </Screen>
    );
}
