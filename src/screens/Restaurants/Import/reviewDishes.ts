import {v4 as createUuid} from 'uuid';

import type {ImportedMenuItem, MenuItem} from '../../../definitions/api';
import {matchDishes, mergeImportedItem} from '../../../entities/dishMatching';
import {type DishFields, dishSchema, formatDishFields} from '../Editor/restaurantSchemas';

/** A suggested dish while the user reviews it. */
export interface ReviewDish extends DishFields {
    id: string;
    isSelected: boolean;
    /** Groups the dishes, so that they stay in place while `category` is edited. */
    importedCategory: string | null;
    /** The price of the menu's dish that matched the imported name. */
    menuPriceCents?: number;
    /** Stored, so that a keystroke validates one dish instead of all. */
    parseResult: ReturnType<typeof dishSchema.safeParse>;
}

export function validateDish(dish: Omit<ReviewDish, 'parseResult'>): ReviewDish {
    return {...dish, parseResult: dishSchema.safeParse(dish)};
}

export function isBlocking({isSelected, parseResult}: ReviewDish): boolean {
    return isSelected && !parseResult.success;
}

/** A dish that is not selected has no errors, because it is not saved. */
export function getFieldError({isSelected, parseResult}: ReviewDish, fieldName: keyof DishFields): string | undefined {
    return isSelected ? parseResult.error?.issues.find(({path}) => path[0] === fieldName)?.message : undefined;
}

export function isPriceMissing({priceCents}: ReviewDish): boolean {
    return priceCents.trim() === '';
}

/** Appends the dishes of a page. One that an earlier page also showed only fills in a missing price. */
export function appendPage(dishes: ReviewDish[], page: ImportedMenuItem[], menuItems: MenuItem[]): ReviewDish[] {
    const menuMatches = matchDishes(page, menuItems);
    const editedCategories = new Map(dishes.map(dish => [dish.importedCategory, dish.category]));
    const pageDishes = page.map(item =>
        validateDish({
            ...formatDishFields(item),
            id: createUuid(),
            importedCategory: item.category,
            category: editedCategories.get(item.category) ?? item.category ?? '',
            isSelected: true,
            menuPriceCents: menuMatches.get(item)?.priceCents,
        }),
    );
    const duplicates = matchDishes(dishes, pageDishes);
    const duplicateDishes = new Set(duplicates.values());
    return [
        ...dishes.map(dish =>
            isPriceMissing(dish) ? validateDish({...dish, priceCents: duplicates.get(dish)?.priceCents ?? ''}) : dish,
        ),
        ...pageDishes.filter(dish => !duplicateDishes.has(dish)),
    ];
}

/** The selected dishes as menu items. One that is on the menu already keeps its id, so it is updated. */
export function buildConfirmedItems(dishes: ReviewDish[], menuItems: MenuItem[]): MenuItem[] {
    const menuMatches = matchDishes(dishes, menuItems);
    return dishes.flatMap(dish =>
        dish.isSelected && dish.parseResult.success
            ? mergeImportedItem({id: dish.id, ...dish.parseResult.data}, menuMatches.get(dish))
            : [],
    );
}
