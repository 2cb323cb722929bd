import type {TFunction} from 'i18next';

import type {Order, OrderItem} from '../definitions/api';
import {groupBy, type NonEmptyArray} from './groupBy';
import {countUnits, formatQuantityAndName} from './order';

interface Customer {
    groupName: string;
    deliveryAddress: string | null;
}

function joinLines(text: string | null): string {
    return (text ?? '').replace(/,?\s*[\r\n]\s*/g, ', ').replace(/\s+/g, ' ');
}

function getDishKey({dishNumber, name}: OrderItem): string {
    return JSON.stringify([dishNumber, name.normalize().toLowerCase()]);
}

/** The items of each dish. A dish that was added at two prices gives two groups. */
export function groupByDish(items: OrderItem[]): NonEmptyArray<OrderItem>[] {
    return groupBy(items, item => `${getDishKey(item)}${item.unitPriceCents}`);
}

function formatDishLines(items: OrderItem[], t: TFunction<'order'>): string[] {
    return groupBy(items, getDishKey)
        .flatMap(dishItems => groupBy(dishItems, ({note}) => joinLines(note).normalize().toLowerCase()))
        .map(group => {
            const [{dishNumber, name, note}] = group;
            const dish = dishNumber ? t('text.numberedDish', {number: dishNumber, name}) : name;
            const line = formatQuantityAndName({quantity: countUnits(group), name: dish});
            return note ? `${line} (${joinLines(note)})` : line;
        });
}

function formatModeLine({mode, pickupTime}: Order, deliveryAddress: string | null, t: TFunction<'order'>): string {
    if (mode === 'pickup') {
        return pickupTime ? t('text.pickupAt', {time: pickupTime}) : t('text.pickup');
    }
    return deliveryAddress ? t('text.deliveryTo', {address: joinLines(deliveryAddress)}) : t('text.delivery');
}

/** The message for the restaurant. It names the group and none of its members. */
export function buildOrderText(order: Order, {groupName, deliveryAddress}: Customer, t: TFunction<'order'>): string {
    return [
        t('text.greeting', {restaurant: order.restaurant.name}),
        formatDishLines(order.items, t).join('\n'),
        formatModeLine(order, deliveryAddress, t),
        t('text.closing', {group: groupName}),
    ].join('\n\n');
}
