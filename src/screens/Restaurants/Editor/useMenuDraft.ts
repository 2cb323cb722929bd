import {useMemo, useState} from 'react';

import type {MenuItem} from '../../../definitions/api';
import {
    applyMenuChanges,
    hasMenuChanges,
    type MenuChanges,
    NO_MENU_CHANGES,
    removeMenuItem,
    upsertMenuItems,
} from '../../../entities/menuChanges';

const NO_ITEMS: MenuItem[] = [];

export interface MenuDraft {
    /** The saved menu with the changes applied. */
    items: MenuItem[];
    isDirty: boolean;
    upsertItems: (items: MenuItem[]) => void;
    removeItem: (itemId: string) => void;
    /** The changes to send, including `additionalItems`. */
    buildChanges: (additionalItems: MenuItem[]) => MenuChanges;
}

export function useMenuDraft(savedItems = NO_ITEMS): MenuDraft {
    const [changes, setChanges] = useState(NO_MENU_CHANGES);
    return {
        items: useMemo(() => applyMenuChanges(changes, savedItems), [changes, savedItems]),
        isDirty: hasMenuChanges(changes),
        upsertItems: items => setChanges(current => upsertMenuItems(current, savedItems, items)),
        removeItem: itemId => setChanges(current => removeMenuItem(current, savedItems, itemId)),
        buildChanges: additionalItems => upsertMenuItems(changes, savedItems, additionalItems),
    };
}
