import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useMemo, useRef} from 'react';
import {useDebounce} from 'use-debounce';

import type {MenuItem} from '../definitions/api';
import {buildCategoryRows, buildMatchRows, type MenuRow} from '../entities/menuRows';
import {createMenuSearch} from '../entities/menuSearch';

/** Drawing rows costs far more than searching, so a keystroke draws only the matches that fit above a keyboard. */
const TYPING_MATCH_COUNT = 6;
const TYPING_PAUSE_MS = 400;

/** The matches of `searchText` in the whole menu. Without text, the rows of `category`, or of all categories. */
export function useMenuRows(
    menuItems: MenuItem[] | undefined,
    searchText: string,
    category: string | null = null,
): MenuRow[] {
    const searchMenu = useMemo(() => createMenuSearch(menuItems ?? []), [menuItems]);
    const previousRows = useRef<MenuRow[]>([]);
    const pattern = searchText.trim();
    const [pausedPattern] = useDebounce(pattern, TYPING_PAUSE_MS);
    const maxMatchCount = pattern === pausedPattern ? undefined : TYPING_MATCH_COUNT;
    return useMemo(() => {
        const rows = pattern
            ? buildMatchRows(searchMenu(pattern).slice(0, maxMatchCount))
            : buildCategoryRows((menuItems ?? []).filter(item => category === null || item.category === category));
        // A list renders a row again unless it keeps its identity.
        previousRows.current = copyWithStructuralSharing(previousRows.current, rows);
        return previousRows.current;
    }, [category, maxMatchCount, menuItems, pattern, searchMenu]);
}
