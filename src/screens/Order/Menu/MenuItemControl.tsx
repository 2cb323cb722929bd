import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/buttons/IconButton';
import {QuantityStepper} from '../../../components/controls/QuantityStepper';
import type {MenuItem, Order, OrderItem} from '../../../definitions/api';
import {buildMenuItemDraft} from '../../../entities/itemDraft';
import {countUnits} from '../../../entities/order';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {limits} from '../../../services/api/generated/limits';
import {addItem, updateItem} from '../../../services/outbox/operations';
import {useRemoveOwnItem} from '../Items/useRemoveOwnItem';

interface MenuItemControlProps {
    order: Order;
    menuItem: MenuItem;
    /** The user's items of `menuItem`. Items with different notes are separate. */
    items: OrderItem[];
    /** Called before an item is added or removed. */
    onItemCountChange: () => void;
}

/** Adds a dish in one tap, and then changes the quantity of the item that was added last. */
export function MenuItemControl({order, menuItem, items, onItemCountChange}: MenuItemControlProps): ReactElement {
    const {t} = useTranslation('order');
    const dispatch = useAppDispatch();
    const removeOwnItem = useRemoveOwnItem(order);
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
