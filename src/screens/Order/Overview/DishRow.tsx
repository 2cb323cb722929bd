import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {ListItem} from '../../../components/layout/ListItem';
import {QuantityTile} from '../../../components/QuantityTile';
import type {Order, OrderItem} from '../../../definitions/api';
import type {NonEmptyArray} from '../../../entities/groupBy';
import {countUnits, formatItemNames, getTotalCents} from '../../../entities/order';
import {useUserNames} from '../../../hooks/useUserNames';

interface DishRowProps {
    order: Order;
    /** The items of one dish. */
    items: NonEmptyArray<OrderItem>;
    onPress?: () => void;
}

export function DishRow({order, items, onPress}: DishRowProps): ReactElement {
    const {t} = useTranslation('order');
    const {getName} = useUserNames(order.users);
    const [{name: dishName, dishNumber}] = items;
    const owners = items.map(({userId, note, quantity}) => ({
        name: note ? t('overview.ownerWithNote', {name: getName(userId), note}) : getName(userId),
        quantity: items.length > 1 ? quantity : 1,
    }));
    return (
        <ListItem
            leading={<QuantityTile quantity={countUnits(items)} />}
            title={dishNumber ? t('text.numberedDish', {number: dishNumber, name: dishName}) : dishName}
            subtitle={formatItemNames(owners)}
            trailing={<Amount cents={getTotalCents(items)} />}
            chevron={false}
            onPress={onPress}
        />
    );
}
