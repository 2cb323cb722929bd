import Fuse, {type FuseOptionKey} from 'fuse.js';
import {useMemo} from 'react';

const FUSE_OPTIONS = {threshold: 0.25, ignoreDiacritics: true, ignoreLocation: true};

/** The items whose `keys` match `searchText`, best match first. Accents and small typos are ignored. */
export function useSearchResults<Item>(items: Item[], keys: FuseOptionKey<Item>[], searchText: string): Item[] {
    const pattern = searchText.trim();
    return useMemo(
        () => (pattern ? new Fuse(items, {...FUSE_OPTIONS, keys}).search(pattern).map(({item}) => item) : items),
        [items, keys, pattern],
    );
}
