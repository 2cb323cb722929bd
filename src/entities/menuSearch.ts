import {lruMemoize} from '@reduxjs/toolkit';
import Fuse from 'fuse.js';

import type {MenuItem} from '../definitions/api';

/** A keystroke changes only the last word of the search text, so the matches of the others are reused. */
const CACHED_WORD_COUNT = 16;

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

function splitWords(text: string): string[] {
    return text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Indexes a menu. The search ignores case, accents, word order and small typos, and lists dish numbers first. */
export function createMenuSearch(menuItems: MenuItem[]): (searchText: string) => MenuItem[] {
    const entries = menuItems.map(menuItem => ({
        menuItem,
        words: splitWords(`${menuItem.name} ${menuItem.category ?? ''}`),
    }));
    // Dishes share most of their words, so matching each distinct word once is several times faster.
    const wordIndex = new Fuse([...new Set(entries.flatMap(({words}) => words))], {
        threshold: 0.25,
        ignoreDiacritics: true,
        includeScore: true,
    });

    /** Maps the menu's words that match `searchWord` to their score. Lower is better. */
    const scoreWords = lruMemoize(
        (searchWord: string) => new Map(wordIndex.search(searchWord).map(({item, score}) => [item, score])),
        {maxSize: CACHED_WORD_COUNT},
    );

    function findByWords(searchWords: string[]): MenuItem[] {
        let matches = searchWords.length > 0 ? entries.map(entry => ({...entry, score: 0})) : [];
        for (const searchWord of searchWords) {
            const scores = scoreWords(searchWord);
            for (const match of matches) {
                match.score += Math.min(...match.words.map(word => scores.get(word) ?? Infinity));
            }
            matches = matches.filter(({score}) => score < Infinity);
        }
        return matches.sort((first, second) => first.score - second.score).map(({menuItem}) => menuItem);
    }

    return searchText => [
        ...new Set([...findByDishNumber(menuItems, searchText), ...findByWords(splitWords(searchText))]),
    ];
}
