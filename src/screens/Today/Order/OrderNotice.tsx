import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {NoOrdererBanner} from '../../../components/order/NoOrdererBanner';
import type {Order, OrderStatus} from '../../../definitions/api';
import {isOrderActionable} from '../../../entities/orderMember';
import {getNextStep} from '../../../entities/orderStep';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

interface OrderNoticeProps {
    order: Order;
    status: OrderStatus;
}

/** Explains an unusual state of the order. Empty otherwise. */
export function OrderNotice({order, status}: OrderNoticeProps): ReactElement | null {
    const {t} = useTranslation('today');
    const userId = useCurrentUser().id;
    if (status === 'cancelled') {
        return <Banner message={t(order.items.length > 0 ? 'notices.cancelled' : 'notices.cancelledEmpty')} />;
    }
    if (order.ordererId === null) {
        return <NoOrdererBanner order={order} hasAction={getNextStep(order, status, userId) !== 'claim'} />;
    }
    return isOrderActionable(order, userId) ? null : <Banner message={t('notices.notMember')} />;
}
