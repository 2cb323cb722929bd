import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import type {Order} from '../../../definitions/api';
import {getMinimumShortfallCents} from '../../../entities/order';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderStatus} from '../../../hooks/useOrderStatus';
import {api} from '../../../services/api/api';
import {useReplayOutbox} from '../useReplayOutbox';

/** The orderer locks a collecting order, and marks a locked one as ordered. */
export function PlacementButton({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const [sendEntries, isSending] = useReplayOutbox();
    const status = useOrderStatus(order);
    const [setStatus, isSaving] = useApiMutation(api.endpoints.setOrderStatus);
    const shortfallCents = getMinimumShortfallCents(order);
    const buttonState = {busy: isSending || isSaving, disabled: order.items.length === 0};

    function confirmShortfall(): Promise<boolean> {
        return navigator.confirm({
            title: t('lockDialog.title'),
            message: t('lockDialog.message', {amount: formatAmount(shortfallCents)}),
            confirmLabel: t('lockDialog.confirm'),
        });
    }

    async function lockOrder(): Promise<void> {
        const isConfirmed = shortfallCents === 0 || (await confirmShortfall());
        // The lock would reject the orderer's own queued items.
        if (isConfirmed && (await sendEntries())) {
            await setStatus({orderId: order.id, orderStatusInput: {status: 'locked'}});
        }
    }

    // The question also keeps a double tap on Lock from placing the order, which cannot be undone.
    async function markOrdered(): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('orderedDialog.title'),
            message: t(order.handover ? 'orderedDialog.handoverMessage' : 'orderedDialog.message'),
            confirmLabel: t('orderedDialog.confirm'),
            cancelLabel: t('orderedDialog.dismiss'),
        });
        if (isConfirmed) {
            await setStatus({orderId: order.id, orderStatusInput: {status: 'ordered'}});
        }
    }

    if (status === 'collecting') {
        return <PrimaryButton {...buttonState} icon="lock" title={t('footer.lock')} onPress={lockOrder} />;
    }
    return <PrimaryButton {...buttonState} icon="check" title={t('footer.markOrdered')} onPress={markOrdered} />;
}
