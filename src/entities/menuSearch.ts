import Fuse from 'fuse.js';

import type {MenuItem} from '../definitions/api';

/** "No. 012 a" and "12A" both give "12a". */
function normalizeDishNumber(text: string): string {
    return text
        .toLowerCase()
        .replace(/[\s.#-]/g, '')
        .replace(/^(n[ro°º])?0*(?=\d)/, '');
}

function findByDishNumber(menuItems: MenuItem[], searchText: string): MenuItem[] {
    const number = normalizeDishNumber(searchText);
    return menuItems.filter(({dishNumber}) => {
        const itemNumber = dishNumber && normalizeDishNumber(dishNumber);
        // "12" also finds its variant "12a", but not "120".
        return itemNumber && (itemNumber === number || itemNumber.replace(/(\d)[a-z]$/, '$1') === number);
    });
}

/** Indexes a menu. The search ignores case, accents, word order and small typos, and lists dish numbers first. */
export function createMenuSearch(menuItems: MenuItem[]): (searchText: string) => MenuItem[] {
    const index = new Fuse(menuItems, {
        // Each key costs one pass over the menu, so the name and the category share one.
        keys: [{name: 'text', getFn: ({name, category}) => `${name} ${category ?? ''}`}],
        threshold: 0.25,
        ignoreDiacritics: true,
        useTokenSearch: true,
        tokenMatch: 'all',
    });
    return searchText => [
        ...new Set([...findByDishNumber(menuItems, searchText), ...index.search(searchText).map(({item}) => item)]),
    ];
}
