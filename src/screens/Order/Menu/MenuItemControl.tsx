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
export function MenuItemControl(props: MenuItemControlProps): ReactElement {
    const items = useOwnItems(props.order.id, props.menuItem.id);
    const lastItem = items.at(-1);
    return lastItem ? (
        <ItemStepper {...props} item={lastItem} unitCount={countUnits(items)} />
    ) : (
        <AddButton {...props} />
    );
}

function AddButton({order, menuItem, onItemCountChange}: MenuItemControlProps): ReactElement {
    const {t} = useTranslation('order');
    const dispatch = useAppDispatch();

    function addMenuItem(): void {
        onItemCountChange();
        dispatch(addItem(order, buildMenuItemDraft(menuItem)));
    }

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

interface ItemStepperProps extends MenuItemControlProps {
    item: OrderItem;
    /** The total quantity of the user's items of `menuItem`, including `item`. */
    unitCount: number;
}

function ItemStepper({order, menuItem, item, unitCount, onItemCountChange}: ItemStepperProps): ReactElement {
    const dispatch = useAppDispatch();
    const removeOwnItem = useRemoveOwnItem(order);
    const otherCount = unitCount - item.quantity;

    function setQuantity(quantity: number): void {
        if (quantity > 0) {
            dispatch(updateItem(order, {...item, quantity}));
        } else {
            onItemCountChange();
            removeOwnItem(item);
        }
    }

    return (
        <QuantityStepper
            label={menuItem.name}
            value={unitCount}
            min={0}
            max={otherCount + limits.quantity}
            onChange={count => setQuantity(count - otherCount)}
        />
    );
}
