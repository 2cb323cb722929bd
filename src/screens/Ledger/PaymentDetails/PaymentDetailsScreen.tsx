import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {Banner} from '../../../components/feedback/Banner';
import {Screen} from '../../../components/layout/Screen';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import {api} from '../../../services/api/api';
import {PaymentDetailsFields} from './PaymentDetailsFields';
import {fieldsByErrorCode, getDefaultValues, paymentDetailsSchema} from './paymentDetailsForm';

export function PaymentDetailsScreen(): ReactElement {
    const {t} = useTranslation(['ledger', 'common']);
    const navigator = useNavigator();
    const {control, formState, handleSubmit, setError} = useForm({
        resolver: zodResolver(paymentDetailsSchema),
        defaultValues: getDefaultValues(useCurrentUser()),
    });
    const [updateUser, isPending] = useApiMutation(api.endpoints.updateCurrentUser, {
        onError: (message, code) => setError(fieldsByErrorCode[code] ?? 'root', {message}, {shouldFocus: true}),
    });
    useTopBar({title: t('details.title')});
    useDiscardConfirmation(formState.isDirty);

    const submitForm = handleSubmit(async userUpdate => {
        if (await updateUser({userUpdate})) {
            navigator.close();
            navigator.showSnackbar({message: t('details.saved')});
        }
    });

    return (
        <Screen
            footer={<PrimaryButton title={t('common:actions.save')} busy={isPending} onPress={submitForm} />}
            footerError={formState.errors.root?.message}>
            <Banner icon="lock" message={t('details.privacy')} />
            <PaymentDetailsFields control={control} />
        </Screen>
    );
}
