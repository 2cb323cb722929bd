import {useTranslation} from 'react-i18next';

import type {Order, OrderItem} from '../../../definitions/api';
import type {MenuAction} from '../../../definitions/AppNavigator';
import {formatQuantityAndName} from '../../../entities/order';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useModerationActions} from '../../../hooks/useModerationActions';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';
import {api} from '../../../services/api/api';

/** Returns a function that gives the handler that opens an item's actions, or undefined if the item has none. */
export function useItemActions(order: Order, canEdit: boolean): (item: OrderItem) => (() => void) | undefined {
    const {t} = useTranslation(['order', 'common']);
    const navigator = useNavigator();
    const listModerationActions = useModerationActions();
    const {getName, getUser} = useUserNames(order.users);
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

    function listEditActions(item: OrderItem): MenuAction[] {
        return [
            {
                label: t('price.title'),
                icon: 'euro',
                onPress: () => navigator.showSheet('OrderItemPrice', {orderId, itemIds: [item.id]}),
            },
            {label: t('memberItem.remove'), icon: 'trash-2', destructive: true, onPress: () => confirmRemoval(item)},
        ];
    }

    function listNoteActions({id: targetId, note: text, userId}: OrderItem): MenuAction[] {
        return text ? listModerationActions({targetType: 'note', targetId, text, author: getUser(userId)}) : [];
    }

    return item => {
        const title = `${formatQuantityAndName(item)} · ${getName(item.userId)}`;
        const actions = [...(canEdit ? listEditActions(item) : []), ...listNoteActions(item)];
        return actions.length > 0 ? () => navigator.showActions({title, actions}) : undefined;
    };
}
