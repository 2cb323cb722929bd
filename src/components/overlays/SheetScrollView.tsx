import {type ReactElement, useEffect, useRef} from 'react';
import {Keyboard, ScrollView, TextInput, View, type ViewProps} from 'react-native';

import {spacing} from '../../styles/metrics';

const FIELD_LABEL_HEIGHT = spacing.xxxl;

/** The body of a sheet. It shrinks when the keyboard opens, so it then scrolls to the focused field. */
export function SheetScrollView(contentProps: Pick<ViewProps, 'style' | 'children'>): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            if (contentRef.current) {
                TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
                    scrollRef.current?.scrollTo({y: top - FIELD_LABEL_HEIGHT}),
                );
            }
        });
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View {...contentProps} ref={contentRef} collapsable={false} />
        </ScrollView>
    );
}
