import {useTranslation} from 'react-i18next';

import type {OrderItem} from '../../../definitions/api';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useNavigator} from '../../../hooks/useNavigator';
import {restoreItem, type OrderReference, removeItem} from '../../../services/outbox/operations';

/** Returns a function that removes one of the user's items and offers Undo, which also restores its note. */
export function useRemoveOwnItem(order: OrderReference): (item: OrderItem) => void {
    const {t} = useTranslation(['order', 'common']);
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    return item => {
        dispatch(removeItem(order, item));
        navigator.showSnackbar({
            message: t('item.removed', {dish: item.name}),
            action: {label: t('common:actions.undo'), onPress: () => dispatch(restoreItem(order, item))},
        });
    };
}
