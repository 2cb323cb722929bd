import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useEffect} from 'react';
import {Keyboard} from 'react-native';

/** A list shrinks when the keyboard opens. This scrolls the row at `index` back into view; -1 means no row. */
export function useRowAboveKeyboard<Item>(listRef: RefObject<FlashListRef<Item> | null>, index: number): void {
    useEffect(() => {
        if (index < 0) {
            return undefined;
        }
        const subscription = Keyboard.addListener('keyboardDidShow', () =>
            listRef.current?.scrollToIndex({index, viewPosition: 0.5, animated: true}),
        );
        return () => subscription.remove();
    }, [index, listRef]);
}
