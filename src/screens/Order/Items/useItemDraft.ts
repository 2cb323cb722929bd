import {useState} from 'react';

import type {Order} from '../../../definitions/api';
import type {DishChoice} from '../../../definitions/screenParams/order';
import {buildCustomItemDraft, buildMenuItemDraft, type ItemDraft} from '../../../entities/itemDraft';
import {useMenuQuery} from '../../../hooks/useMenuQuery';

/** The initial values of a new item. Undefined if the chosen dish is no longer on the menu. */
export function useItemDraft({restaurant}: Order, {menuItemId, customName = ''}: DishChoice): ItemDraft | undefined {
    const menuItem = useMenuQuery(restaurant.id).currentData?.find(({id}) => id === menuItemId);
    // Kept in state, so that a change to the menu does not discard the form.
    const [draft] = useState(() =>
        menuItemId ? menuItem && buildMenuItemDraft(menuItem) : buildCustomItemDraft(customName),
    );
    return draft;
}
