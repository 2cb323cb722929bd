import {useTranslation} from 'react-i18next';

import type {Order, OrderItem} from '../../../definitions/api';
import {formatQuantityAndName} from '../../../entities/order';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';
import {api} from '../../../services/api/api';

/** Returns a function that offers the orderer to correct the price of an item, or to remove it. */
export function useItemActions(order: Order): (item: OrderItem) => void {
    const {t} = useTranslation(['order', 'common']);
    const navigator = useNavigator();
    const {getName} = useUserNames(order.users);
    const [removeMemberItem] = useApiMutation(api.endpoints.removeMemberItem);
    const orderId = order.id;

    async function confirmRemoval({id: itemId, name, userId}: OrderItem): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('memberItem.removeTitle', {dish: name}),
            message: userId === order.ordererId ? undefined : t('memberItem.removeMessage', {name: getName(userId)}),
            confirmLabel: t('common:actions.remove'),
            destructive: true,
        });
        if (isConfirmed) {
            await removeMemberItem({orderId, itemId});
        }
    }

    return item =>
        navigator.showActions({
            title: `${formatQuantityAndName(item)} · ${getName(item.userId)}`,
            actions: [
                {
                    label: t('price.title'),
                    icon: 'euro',
                    onPress: () => navigator.showSheet('OrderItemPrice', {orderId, itemIds: [item.id]}),
                },
                {
                    label: t('memberItem.remove'),
                    icon: 'trash-2',
                    destructive: true,
                    onPress: () => confirmRemoval(item),
                },
            ],
        });
}
