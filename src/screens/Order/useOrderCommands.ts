import {useTranslation} from 'react-i18next';

import type {Order} from '../../definitions/api';
import type {MenuAction} from '../../definitions/AppNavigator';
import {isPlaced} from '../../entities/order';
import {listOrderCommands, type OrderCommand} from '../../entities/orderCommands';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCallPhone} from '../../hooks/useCallPhone';
import {useCopyText} from '../../hooks/useCopyText';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {useOrderStatus} from '../../hooks/useOrderStatus';
import {api} from '../../services/api/api';
import {useOrderText} from './useOrderText';

/** The commands that the current user can run on `order`, as the entries of an action list. */
export function useOrderCommands(order: Order): Map<OrderCommand, MenuAction> {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    const group = useCurrentGroup();
    const orderText = useOrderText(order);
    const copyText = useCopyText();
    const callPhone = useCallPhone();
    const [setStatus] = useApiMutation(api.endpoints.setOrderStatus);
    const {id: orderId, restaurant} = order;
    const commands = listOrderCommands(order, useOrderStatus(order), {
        isOrderer: useCurrentUser().id === order.ordererId,
        isAdmin: group.role === 'admin',
        isActiveMember: group.status === 'active',
    });

    async function cancelOrder(): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('cancelDialog.title'),
            message: t(isPlaced(order.status) ? 'cancelDialog.placedMessage' : 'cancelDialog.message'),
            confirmLabel: t('cancelDialog.confirm'),
            cancelLabel: t('cancelDialog.dismiss'),
            destructive: true,
        });
        if (isConfirmed) {
            await setStatus({orderId, orderStatusInput: {status: 'cancelled'}});
        }
    }

    const actions: Record<OrderCommand, Omit<MenuAction, 'label'>> = {
        extend: {icon: 'timer', onPress: () => navigator.showSheet('OrderDeadline', {orderId})},
        reopen: {icon: 'lock-open', onPress: () => navigator.showSheet('OrderDeadline', {orderId})},
        markDelivered: {icon: 'utensils', onPress: () => setStatus({orderId, orderStatusInput: {status: 'delivered'}})},
        checkArrival: {icon: 'list-checks', onPress: () => navigator.push('Arrival', {orderId})},
        addMemberItem: {
            icon: 'user-plus',
            onPress: () => navigator.showModal('MemberItemMenu', {orderId, restaurantId: restaurant.id}),
        },
        editFees: {icon: 'euro', onPress: () => navigator.push('Settle', {orderId})},
        copyText: {icon: 'copy', onPress: () => copyText(orderText)},
        callRestaurant: {icon: 'phone', onPress: () => restaurant.phone && callPhone(restaurant.phone)},
        offerHandover: {icon: 'user-round-check', onPress: () => navigator.showSheet('OrderHandover', {orderId})},
        viewRestaurant: {icon: 'store', onPress: () => navigator.push('Restaurant', {restaurantId: restaurant.id})},
        cancel: {icon: 'ban', destructive: true, onPress: cancelOrder},
    };
    return new Map(commands.map(command => [command, {...actions[command], label: t(`commands.${command}`)}]));
}
