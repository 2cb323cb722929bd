import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';

import {QuantityStepper} from '../../../components/controls/QuantityStepper';
import type {MenuItem, OrderItem} from '../../../definitions/api';
import {buildMenuItemDraft} from '../../../entities/itemDraft';
import {countUnits, listUserItems} from '../../../entities/order';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {limits} from '../../../services/api/generated/limits';
import {addItem, type OrderReference, updateItem} from '../../../services/outbox/operations';
import {selectTodayOrder} from '../../../store/selectors';
import {useRemoveOwnItem} from '../Items/useRemoveOwnItem';

interface MenuItemControlProps {
    order: OrderReference;
    menuItem: MenuItem;
    /** Called before an item is added or removed. */
    onItemCountChange: () => void;
}

/** The user's items of one menu item. Items with different notes are separate. */
function useOwnItems(orderId: string, menuItemId: string): OrderItem[] {
    const userId = useCurrentUser().id;
    return useAppSelector(state => {
        const order = selectTodayOrder(state, orderId);
        return order ? listUserItems(order, userId).filter(item => item.menuItemId === menuItemId) : [];
    }, shallowEqual);
}

/** Adds a dish in one tap, and then changes the quantity of the item that was added last. */
export function MenuItemControl({order, menuItem, onItemCountChange}: MenuItemControlProps): ReactElement {
    const {t} = useTranslation('order');
    const dispatch = useAppDispatch();
    const removeOwnItem = useRemoveOwnItem(order);
    const items = useOwnItems(order.id, menuItem.id);
    const lastItem = items.at(-1);
    const otherCount = countUnits(items.slice(0, -1));

    function setQuantity(quantity: number): void {
        if (!lastItem) {
            onItemCountChange();
            dispatch(addItem(order, buildMenuItemDraft(menuItem)));
        } else if (quantity > 0) {
            dispatch(updateItem(order, {...lastItem, quantity}));
        } else {
            onItemCountChange();
            removeOwnItem(lastItem);
        }
    }

    return (
        <QuantityStepper
            label={menuItem.name}
            addLabel={t('menu.add', {dish: menuItem.name})}
            value={countUnits(items)}
            min={0}
            max={otherCount + limits.quantity}
            onChange={count => setQuantity(count - otherCount)}
        />
    );
}
