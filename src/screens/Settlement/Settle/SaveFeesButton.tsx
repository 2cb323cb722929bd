import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import type {SettleForm, SettleOutput} from './settleForm';

export function SaveFeesButton({orderId, form}: {orderId: string; form: SettleForm}): ReactElement {
    const {t} = useTranslation('settlement');
    const navigator = useNavigator();
    const [updateOrder, isPending] = useApiMutation(api.endpoints.updateOrder);

    async function saveFees(values: SettleOutput): Promise<void> {
        const {deliveryFeeCents, serviceFeeCents, tipCents, discountCents, splitMode} = values;
        const orderUpdate = {deliveryFeeCents, serviceFeeCents, tipCents, discountCents, splitMode};
        if (await updateOrder({orderId, orderUpdate})) {
            navigator.close();
            navigator.showSnackbar({message: t('fees.saved')});
        }
    }

    return <PrimaryButton title={t('fees.save')} busy={isPending} onPress={form.handleSubmit(saveFees)} />;
}
