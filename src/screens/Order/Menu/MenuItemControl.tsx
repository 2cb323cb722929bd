import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';

import {IconButton} from '../../../components/buttons/IconButton';
import {QuantityStepper} from '../../../components/controls/QuantityStepper';
import type {MenuItem, OrderItem} from '../../../definitions/api';
import {buildMenuItemDraft} from '../../../entities/itemDraft';
import {countUnits, listUserItems} from '../../../entities/order';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {limits} from '../../../services/api/generated/limits';
import {addItem, type OrderReference, updateItem} from '../../../services/outbox/operations';
import {selectToday} from '../../../store/selectors';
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
        const order = selectToday(state)?.orders.find(({id}) => id === orderId);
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

    function addMenuItem(): void {
        onItemCountChange();
        dispatch(addItem(order, buildMenuItemDraft(menuItem)));
    }

    function setQuantity(item: OrderItem, quantity: number): void {
        if (quantity > 0) {
            dispatch(updateItem(order, {...item, quantity}));
        } else {
            onItemCountChange();
            removeOwnItem(item);
        }
    }

    if (!lastItem) {
        return (
            <IconButton
                icon="plus"
                variant="soft"
                tone="accent"
                label={t('menu.add', {dish: menuItem.name})}
                onPress={addMenuItem}
            />
        );
    }
    const otherCount = countUnits(items) - lastItem.quantity;
    return (
        <QuantityStepper
            label={menuItem.name}
            value={countUnits(items)}
            min={0}
            max={otherCount + limits.quantity}
            onChange={count => setQuantity(lastItem, count - otherCount)}
        />
    );
}
