import {useMemo} from 'react';

import type {MenuItem} from '../definitions/api';
import {buildCategoryRows, buildItemRows, type MenuRow} from '../entities/menuRows';
import {createMenuSearch} from '../entities/menuSearch';

/** The matches of `searchText` in the whole menu. Without text, the rows of `category`, or of all categories. */
export function useMenuRows(
    menuItems: MenuItem[] | undefined,
    searchText: string,
    category: string | null = null,
): MenuRow[] {
    const searchMenu = useMemo(() => createMenuSearch(menuItems ?? []), [menuItems]);
    // Not deferred: FlashList changes its layout while rendering, and throws if that render is interrupted.
    const pattern = searchText.trim();
    return useMemo(() => {
        if (pattern) {
            return buildItemRows(searchMenu(pattern));
        }
        return buildCategoryRows((menuItems ?? []).filter(item => category === null || item.category === category));
    }, [category, menuItems, pattern, searchMenu]);
}
