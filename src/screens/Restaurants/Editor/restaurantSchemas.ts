import {z} from 'zod';

import {
    createAmountSchema,
    createOptionalAmountSchema,
    createOptionalTextSchema,
    createTextSchema,
} from '../../../components/forms/fieldSchemas';
import type {ImportedMenuItem} from '../../../definitions/api';
import {cuisines} from '../../../entities/cuisine';
import {formatAmount} from '../../../entities/money';
import {i18n} from '../../../locales';
import {getLocale} from '../../../locales/createFormatters';
import {limits} from '../../../services/api/generated/limits';

export const detailsSchema = z.object({
    name: createTextSchema(limits.nameLength),
    cuisine: z.enum(cuisines),
    phone: createOptionalTextSchema(limits.nameLength),
    website: createOptionalTextSchema(limits.urlLength),
    minOrderCents: createOptionalAmountSchema(limits.amountCents).transform(cents => cents ?? 0),
    favourite: z.boolean(),
    closedWeekdays: z.array(z.number()),
});

export const dishSchema = z.object({
    name: createTextSchema(limits.nameLength),
    priceCents: z
        .string()
        .trim()
        .min(1, {error: () => i18n.t('restaurants:dish.priceRequired')})
        .pipe(createAmountSchema(limits.amountCents)),
    category: createOptionalTextSchema(limits.nameLength),
    dishNumber: createOptionalTextSchema(limits.dishNumberLength),
});

/** A dish as its text fields hold it. */
export type DishFields = z.input<typeof dishSchema>;

export function formatDishFields({name, priceCents, category, dishNumber}: ImportedMenuItem): DishFields {
    return {
        name,
        priceCents: priceCents === null ? '' : formatAmount(priceCents, getLocale(i18n.language)),
        category: category ?? '',
        dishNumber: dishNumber ?? '',
    };
}

export function getMenuLimitError(dishCount: number): string | undefined {
    const excessCount = dishCount - limits.menuItemCount;
    return excessCount > 0
        ? i18n.t('restaurants:menu.tooManyDishes', {count: excessCount, limit: limits.menuItemCount})
        : undefined;
}
