import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface HeaderAnchor<Item> {
    listRef: RefObject<FlashListRef<Item> | null>;
    onHeaderLayout: (event: LayoutChangeEvent) => void;
    /** Keeps the rows in their position on the screen when the header's height changes next. */
    anchorRows: () => void;
}

/** A tap on a row can grow the list's header. Without the anchor, a second tap would hit another row. */
export function useHeaderAnchor<Item>(): HeaderAnchor<Item> {
    const listRef = useRef<FlashListRef<Item>>(null);
    const header = useRef({height: 0, isAnchored: false});

    function onHeaderLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
        const list = listRef.current;
        if (list && header.current.isAnchored) {
            const offset = list.getAbsoluteLastScrollOffset() + layout.height - header.current.height;
            list.scrollToOffset({offset: Math.max(0, offset), animated: false});
        }
        header.current = {height: layout.height, isAnchored: false};
    }

    function anchorRows(): void {
        header.current.isAnchored = true;
    }

    return {listRef, onHeaderLayout, anchorRows};
}
