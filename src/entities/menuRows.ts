import type {MenuItem} from '../definitions/api';
import {groupBy} from './groupBy';

export type MenuRow =
    | {type: 'category'; key: string; category: string | null}
    | {type: 'item'; key: string; menuItem: MenuItem; isFirst: boolean; isLast: boolean};

export function listCategories(menuItems: MenuItem[]): string[] {
    return [...new Set(menuItems.flatMap(({category}) => category ?? []))];
}

function buildItemRows(menuItems: MenuItem[]): MenuRow[] {
    return menuItems.map((menuItem, index) => ({
        type: 'item',
        key: menuItem.id,
        menuItem,
        isFirst: index === 0,
        isLast: index === menuItems.length - 1,
    }));
}

/** Keyed by rank, so that a new search updates the list's cells and does not move or mount them. */
export function buildMatchRows(matches: MenuItem[]): MenuRow[] {
    return buildItemRows(matches).map((row, index) => ({...row, key: `match:${index}`}));
}

/** The rows of a menu, with a heading above each category if there are several. */
export function buildCategoryRows(menuItems: MenuItem[]): MenuRow[] {
    const groups = groupBy(menuItems, ({category}) => category);
    if (groups.length < 2) {
        return buildItemRows(menuItems);
    }
    return groups.flatMap(group => {
        const [{id, category}] = group;
        return [{type: 'category', key: `category:${id}`, category}, ...buildItemRows(group)];
    });
}
