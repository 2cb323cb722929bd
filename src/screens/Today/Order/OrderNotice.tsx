import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import type {Order, OrderStatus} from '../../../definitions/api';
import {isOrderActionable} from '../../../entities/orderMember';
import {isUnplaced} from '../../../entities/order';
import {getNextStep} from '../../../entities/orderStep';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {api} from '../../../services/api/api';

interface OrderNoticeProps {
    order: Order;
    status: OrderStatus;
    isOptedOut: boolean;
}

/** Explains an unusual state of the order. Empty otherwise. */
export function OrderNotice({order, status, isOptedOut}: OrderNoticeProps): ReactElement | null {
    const {t} = useTranslation(['today', 'order']);
    const userId = useCurrentUser().id;
    const [claimOrder] = useApiMutation(api.endpoints.claimOrder);
    if (status === 'cancelled') {
        return <Banner message={t(order.items.length > 0 ? 'notices.cancelled' : 'notices.cancelledEmpty')} />;
    }
    if (order.ordererId === null) {
        const isClaimPinned = getNextStep(order, status, userId) === 'claim';
        const claimAction = {label: t('order:steps.claim'), onPress: () => claimOrder({orderId: order.id})};
        return (
            <Banner
                tone="warning"
                title={t('notices.needsOrderer.title')}
                message={t('notices.needsOrderer.message')}
                action={isClaimPinned ? undefined : claimAction}
            />
        );
    }
    if (order.ordererId === userId && isOptedOut && isUnplaced(status)) {
        return (
            <Banner
                tone="warning"
                title={t('notices.optedOutOrderer.title')}
                message={t('notices.optedOutOrderer.message')}
            />
        );
    }
    return isOrderActionable(order, userId) ? null : <Banner message={t('notices.notMember')} />;
}
