import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useCallback, useRef} from 'react';
import type {LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

import {useLatestRef} from '../../../hooks/useLatestRef';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface HeaderAnchor<Item> {
    listProps: {ref: RefObject<FlashListRef<Item> | null>; onScroll: (event: ScrollEvent) => void};
    onHeaderLayout: (event: LayoutChangeEvent) => void;
    /** Keeps the rows in their position on the screen when the header's height changes next. */
    anchorRows: () => void;
}

/** A tap on a row can grow the list's header. Without the anchor, a second tap would hit another row. */
export function useHeaderAnchor<Item>(isEnabled: boolean): HeaderAnchor<Item> {
    const listRef = useRef<FlashListRef<Item>>(null);
    const isEnabledRef = useLatestRef(isEnabled);
    const scrollOffset = useRef(0);
    const headerHeight = useRef(0);
    // The scroll offset to restore, relative to the end of the header.
    const anchorOffset = useRef<number>(undefined);

    function onScroll({nativeEvent}: ScrollEvent): void {
        scrollOffset.current = nativeEvent.contentOffset.y;
    }

    function onHeaderLayout({nativeEvent}: LayoutChangeEvent): void {
        headerHeight.current = nativeEvent.layout.height;
        if (anchorOffset.current !== undefined) {
            const offset = Math.max(0, headerHeight.current + anchorOffset.current);
            listRef.current?.scrollToOffset({offset, animated: false});
            anchorOffset.current = undefined;
        }
    }

    const anchorRows = useCallback(() => {
        anchorOffset.current = isEnabledRef.current ? scrollOffset.current - headerHeight.current : undefined;
    }, [isEnabledRef]);

    return {listProps: {ref: listRef, onScroll}, onHeaderLayout, anchorRows};
}
