import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {NoOrdererBanner} from '../../../components/order/NoOrdererBanner';
import type {Order, OrderStatus} from '../../../definitions/api';
import {isOrderActionable} from '../../../entities/orderMember';
import {getNextStep} from '../../../entities/orderStep';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';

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
    if (isOrderActionable(order, userId)) {
        return null;
    }
    return status === 'locked' ? (
        <LateMemberNotice order={order} ordererId={order.ordererId} />
    ) : (
        <Banner message={t('notices.notMember')} />
    );
}

function LateMemberNotice({order, ordererId}: {order: Order; ordererId: string}): ReactElement {
    const {t} = useTranslation(['order', 'today']);
    const navigator = useNavigator();
    const {getName} = useUserNames(order.users);
    return (
        <Banner
            title={t('today:notices.notMember')}
            message={t('lateNotice', {name: getName(ordererId)})}
            action={{
                label: t('messages.placeholder'),
                onPress: () => navigator.openDetail('OrderMessages', {orderId: order.id}),
            }}
        />
    );
}
