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

/** The title is the restaurant until the order is placed. From then on, its members see the status there. */
export function useOrderHeadline(order: Order, status: OrderStatus): OrderHeadline {
    const {t} = useTranslation(['today', 'order']);
    const {formatTime} = useFormatters();
    const {getName} = useUserNames(order.users);
    const userId = useCurrentUser().id;
    const {restaurant, ordererId, mode, deliveredAt} = order;
    const modeText = t(`order:mode.${mode}`);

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
        // The pickup time has its own line, which names the mode.
        const modeSuffix = mode === 'pickup' && order.pickupTime ? '' : ` · ${modeText}`;
        return {title: restaurant.name, subtitle: describeStatus(status) + modeSuffix};
    }
    const details = describeStatus(status);
    return isOrderMember(order, userId)
        ? {title: t(`order.titles.${status}`), subtitle: `${restaurant.name} · ${details}`}
        : {title: restaurant.name, subtitle: details};
}
