import {shallowEqual} from 'react-redux';

import type {MenuItem} from '../definitions/api';

/** Unsaved edits to a menu. Only these are sent, so another member's edits to other dishes are kept. */
export interface MenuChanges {
    menuItems: MenuItem[];
    removedMenuItemIds: string[];
}

export const NO_MENU_CHANGES: MenuChanges = {menuItems: [], removedMenuItemIds: []};

/** A repeated id keeps its first index and takes its last value. */
function indexById(items: MenuItem[]): Map<string, MenuItem> {
    return new Map(items.map(item => [item.id, item]));
}

export function hasMenuChanges({menuItems, removedMenuItemIds}: MenuChanges): boolean {
    return menuItems.length > 0 || removedMenuItemIds.length > 0;
}

export function applyMenuChanges(changes: MenuChanges, savedItems: MenuItem[]): MenuItem[] {
    const itemsById = indexById([...savedItems, ...changes.menuItems]);
    changes.removedMenuItemIds.forEach(id => itemsById.delete(id));
    return [...itemsById.values()];
}

/** Adds, updates or restores `items`. An item that equals its saved version is not a change. */
export function upsertMenuItems(changes: MenuChanges, savedItems: MenuItem[], items: MenuItem[]): MenuChanges {
    const savedItemsById = indexById(savedItems);
    const editedItemsById = indexById([...changes.menuItems, ...items]);
    return {
        menuItems: [...editedItemsById.values()].filter(item => !shallowEqual(item, savedItemsById.get(item.id))),
        removedMenuItemIds: changes.removedMenuItemIds.filter(id => !editedItemsById.has(id)),
    };
}

export function removeMenuItem(changes: MenuChanges, savedItems: MenuItem[], itemId: string): MenuChanges {
    const isSaved = savedItems.some(({id}) => id === itemId);
    return {
        menuItems: changes.menuItems.filter(({id}) => id !== itemId),
        removedMenuItemIds: isSaved ? [...changes.removedMenuItemIds, itemId] : changes.removedMenuItemIds,
    };
}

/** `9` gives `10` and `P07` gives `P08`. A dish number that does not end in a digit has no successor. */
export function getNextDishNumber(dishNumber: string | null): string | null {
    const [, prefix = '', digits] = /^(.*?)(\d+)$/.exec(dishNumber ?? '') ?? [];
    return digits ? prefix + String(Number(digits) + 1).padStart(digits.length, '0') : null;
}
