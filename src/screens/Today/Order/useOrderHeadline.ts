import {useTranslation} from 'react-i18next';

import type {Order, OrderStatus} from '../../../definitions/api';
import {isOrderMember} from '../../../entities/orderMember';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useUserNames} from '../../../hooks/useUserNames';

interface OrderHeadline {
    title: string;
    subtitle: string;
}

function joinDetails(...details: (string | false)[]): string {
    return details.filter(Boolean).join(' · ');
}

/** The title is the restaurant until the order is placed. From then on, its members see the status there. */
export function useOrderHeadline(order: Order, status: OrderStatus): OrderHeadline {
    const {t} = useTranslation(['today', 'order']);
    const {formatTime, formatTimeOfDay} = useFormatters();
    const {getName} = useUserNames(order.users);
    const userId = useCurrentUser().id;
    const {restaurant, ordererId, mode, pickupTime, deliveredAt} = order;
    const isPickup = mode === 'pickup';
    const modeText =
        isPickup && pickupTime ? t('order.pickupAt', {time: formatTimeOfDay(pickupTime)}) : t(`order:mode.${mode}`);

    function describeStatus(activeStatus: Exclude<OrderStatus, 'cancelled'>): string {
        if (activeStatus === 'delivered') {
            return deliveredAt ? t(`order.deliveredAt.${mode}`, {time: formatTime(deliveredAt)}) : modeText;
        }
        if (!ordererId) {
            return t('order.noOrderer');
        }
        const values = {name: getName(ordererId), time: formatTime(order.deadline)};
        return t(`order.${ordererId === userId ? 'own' : 'member'}.${activeStatus}`, values);
    }

    if (status === 'cancelled') {
        return {title: t('order.titles.cancelled'), subtitle: restaurant.name};
    }
    if (status === 'collecting' || status === 'locked') {
        return {title: restaurant.name, subtitle: joinDetails(describeStatus(status), modeText)};
    }
    const details = joinDetails(describeStatus(status), status === 'ordered' && isPickup && modeText);
    return isOrderMember(order, userId)
        ? {title: t(`order.titles.${status}`), subtitle: joinDetails(restaurant.name, details)}
        : {title: restaurant.name, subtitle: details};
}
