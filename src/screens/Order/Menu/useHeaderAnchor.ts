import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useCallback, useRef, useState} from 'react';
import type {LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

import {useLatestRef} from '../../../hooks/useLatestRef';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

const NO_MIN_HEIGHTS = {header: 0, footer: 0};

interface HeaderAnchor<Item> {
    listProps: {ref: RefObject<FlashListRef<Item> | null>; onScroll: (event: ScrollEvent) => void};
    /** Hold the rows where scrolling cannot: if the header shrinks at the top, or grows in a list that fits the screen. */
    minHeights: {header: number; footer: number};
    /** Takes the layout of the header's content, without its minimum height. */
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
    // The position of the header's end to restore, relative to the top of the viewport.
    const anchorPosition = useRef<number>(undefined);
    const [minHeights, setMinHeights] = useState(NO_MIN_HEIGHTS);

    function onScroll({nativeEvent}: ScrollEvent): void {
        scrollOffset.current = nativeEvent.contentOffset.y;
    }

    function onHeaderLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
        const position = anchorPosition.current;
        anchorPosition.current = undefined;
        headerHeight.current = Math.max(layout.height, position ?? 0);
        if (position === undefined) {
            setMinHeights(NO_MIN_HEIGHTS);
        } else {
            listRef.current?.scrollToOffset({offset: headerHeight.current - position, animated: false});
        }
    }

    const anchorRows = useCallback(() => {
        const list = listRef.current;
        if (!list || !isEnabledRef.current) {
            return;
        }
        const position = headerHeight.current - scrollOffset.current;
        const heightBelowRows = list.getWindowSize().height - position - list.getChildContainerDimensions().height;
        anchorPosition.current = position;
        setMinHeights({header: Math.max(0, position), footer: Math.max(0, heightBelowRows)});
    }, [isEnabledRef]);

    return {listProps: {ref: listRef, onScroll}, minHeights, onHeaderLayout, anchorRows};
}
