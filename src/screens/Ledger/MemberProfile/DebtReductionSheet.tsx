import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {AppText} from '../../../components/AppText';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {Banner} from '../../../components/feedback/Banner';
import {FormMoneyField} from '../../../components/forms/FormMoneyField';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import type {ScreenParams} from '../../../definitions/screenParams';
import {findRequestByDebtor, getBalanceCents} from '../../../entities/ledger';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {getDefaultPaymentCents, paymentSchema} from '../paymentForm';
import {type CounterpartData, useCounterpartQuery} from '../useCounterpartQuery';

type DebtReductionParams = ScreenParams['DebtReduction'];

/** A creditor records cash or waives a debt. It opens from the debtor's profile, whose data is therefore cached. */
export function DebtReductionSheet(params: DebtReductionParams): ReactElement | null {
    const {currentData} = useCounterpartQuery(params.userId);
    return currentData ? <DebtReductionForm {...params} {...currentData} /> : null;
}

function DebtReductionForm({userId, kind, ledger, names}: DebtReductionParams & CounterpartData): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const groupId = useCurrentGroup().id;
    const [clientId] = useState(() => createUuid());
    const name = names.getName(userId);
    const debtCents = Math.max(0, getBalanceCents(ledger, userId));
    const request = findRequestByDebtor(ledger, userId);
    const {control, formState, handleSubmit, setError} = useForm({
        resolver: zodResolver(paymentSchema),
        defaultValues: {amountCents: formatAmount(getDefaultPaymentCents(debtCents))},
    });
    const [reduceDebt, isPending] = useApiMutation(
        api.endpoints[kind === 'cash' ? 'recordCashPayment' : 'writeOffDebt'],
        {
            onError: message => setError('amountCents', {message}),
        },
    );
    useDiscardConfirmation(formState.isDirty);

    const submitForm = handleSubmit(async ({amountCents}) => {
        if (await reduceDebt({groupId, debtReductionInput: {clientId, debtorId: userId, amountCents}})) {
            navigator.close();
            navigator.showSnackbar({
                message: t(`debtReduction.${kind}.saved`, {name, amount: formatAmount(amountCents)}),
            });
        }
    });

    return (
        <BottomSheet
            title={t(`debtReduction.${kind}.title`)}
            onClose={navigator.requestClose}
            footer={<PrimaryButton title={t(`debtReduction.${kind}.action`)} busy={isPending} onPress={submitForm} />}>
            <AppText color="textSecondary">{t(`debtReduction.${kind}.message`, {name})}</AppText>
            {request?.status === 'marked_paid' && (
                <Banner
                    tone="warning"
                    message={t('debtReduction.replacesPayment', {name, amount: formatAmount(request.amountCents)})}
                />
            )}
            <FormMoneyField
                control={control}
                name="amountCents"
                compact={false}
                textAlign="left"
                textVariant="amountLarge"
                label={t('pay.amount')}
                hint={t('debtReduction.debt', {name, amount: formatAmount(debtCents)})}
            />
        </BottomSheet>
    );
}
