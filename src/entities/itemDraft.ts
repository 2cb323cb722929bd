import type {MenuItem, PreviousItem} from '../definitions/api';

/** The values of an item form. A new custom item has no price yet. */
export type ItemDraft = Omit<PreviousItem, 'unitPriceCents'> & {unitPriceCents: number | null};

export function buildMenuItemDraft({id, name, dishNumber, priceCents}: MenuItem): PreviousItem {
    return {menuItemId: id, name, dishNumber, unitPriceCents: priceCents, quantity: 1, note: null};
}

export function buildCustomItemDraft(name: string): ItemDraft {
    return {menuItemId: null, name, dishNumber: null, unitPriceCents: null, quantity: 1, note: null};
}
