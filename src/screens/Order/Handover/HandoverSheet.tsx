import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {MemberPicker} from '../../../components/forms/MemberPicker';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import type {Order} from '../../../definitions/api';
import type {ScreenParams} from '../../../definitions/screenParams';
import {isPlaced} from '../../../entities/order';
import {hasOptedOut} from '../../../entities/orderMember';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useFormMutation} from '../../../hooks/useFormMutation';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {selectToday} from '../../../store/selectors';
import {OrderSheet} from '../OrderSheet';
import {AlreadyPaidQuestion} from './AlreadyPaidQuestion';

export function HandoverSheet({orderId}: ScreenParams['OrderHandover']): ReactElement {
    return <OrderSheet orderId={orderId}>{order => <HandoverForm order={order} />}</OrderSheet>;
}

function HandoverForm({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    const today = useAppSelector(selectToday);
    const candidates = today?.members.filter(({id}) => id !== order.ordererId) ?? [];
    const [recipientId, setRecipientId] = useState('');
    const [alreadyPaid, setAlreadyPaid] = useState<boolean>();
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [offerHandover, isOffering, error] = useFormMutation(api.endpoints.offerHandover);
    const isPaymentUnknown = isPlaced(order.status) && order.paidById === null;
    const isAnswerMissing = isPaymentUnknown && alreadyPaid === undefined;
    const isRecipientOptedOut = today && hasOptedOut(today, recipientId, order);

    async function submitOffer(): Promise<void> {
        setIsSubmitted(true);
        if (!recipientId || isAnswerMissing) {
            return;
        }
        if (await offerHandover({orderId: order.id, handoverInput: {recipientId, alreadyPaid}})) {
            navigator.close();
            navigator.showSnackbar({message: t('handover.sent')});
        }
    }

    if (candidates.length === 0) {
        return (
            <BottomSheet title={t('handover.title')} onClose={navigator.requestClose}>
                <EmptyState
                    compact
                    illustration="noLunch"
                    title={t('handover.empty.title')}
                    message={t('handover.empty.message')}
                />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet
            title={t('handover.title')}
            onClose={navigator.requestClose}
            footerHint={t('handover.timeoutHint')}
            footerError={error}
            footer={
                <PrimaryButton
                    icon="user-round-check"
                    title={t('handover.submit')}
                    busy={isOffering}
                    onPress={submitOffer}
                />
            }>
            <MemberPicker
                label={t('handover.recipient')}
                members={candidates}
                value={recipientId}
                onChange={setRecipientId}
                hint={isRecipientOptedOut ? t('handover.optedOut') : undefined}
                error={isSubmitted && !recipientId ? t('handover.recipientRequired') : undefined}
            />
            {isPaymentUnknown && (
                <AlreadyPaidQuestion
                    order={order}
                    value={alreadyPaid}
                    onChange={setAlreadyPaid}
                    hasError={isSubmitted && isAnswerMissing}
                />
            )}
        </BottomSheet>
    );
}
