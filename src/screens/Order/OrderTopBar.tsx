import {useTranslation} from 'react-i18next';

import type {Order} from '../../definitions/api';
import type {TopBarButton} from '../../definitions/TopBar';
import {useMinutesLeft} from '../../hooks/useDeadline';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../hooks/useNavigator';
import {useOrderMessages} from '../../hooks/useOrderMessages';
import {useOrderStatus} from '../../hooks/useOrderStatus';
import {useTopBar} from '../../hooks/useTopBar';
import {useOrderCommands} from './useOrderCommands';

/** A component of its own, so that the countdown does not render the menu again. */
export function OrderTopBar({order}: {order: Order}): null {
    const {t} = useTranslation('order');
    const {formatDuration, formatShortDate, formatTime} = useFormatters();
    const navigator = useNavigator();
    const status = useOrderStatus(order);
    const minutesLeft = useMinutesLeft(order.deadline);
    const countdownKey = useIsNarrowLayout() ? 'topBar.shortCountdown' : 'topBar.countdown';
    const commands = useOrderCommands(order);
    const {unreadMessage} = useOrderMessages(order);
    const messagesButton: TopBarButton = {
        icon: 'message-circle',
        label: t('messages.title'),
        hasBadge: unreadMessage !== undefined,
        onPress: () => navigator.push('OrderMessages', {orderId: order.id}),
    };
    const overflowButton: TopBarButton = {
        icon: 'ellipsis',
        label: t('topBar.more'),
        onPress: () => navigator.showActions({title: order.restaurant.name, actions: [...commands.values()]}),
    };
    useTopBar({
        title: order.restaurant.name,
        subtitle:
            status === 'collecting'
                ? t(countdownKey, {time: formatTime(order.deadline), duration: formatDuration(minutesLeft)})
                : `${t(`status.${status}`)} · ${formatShortDate(order.date)}`,
        rightButtons: commands.size > 0 ? [messagesButton, overflowButton] : [messagesButton],
    });
    return null;
}
