import {type ReactElement, type ReactNode, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {isMotionReduced} from '../../styles/motion';

const MAX_FIXED_OPTION_COUNT = 3;

interface OptionGroupProps {
    role: 'radiogroup' | 'tablist';
    label: string;
    style: StyleProp<ViewStyle>;
    /** Also scrolls with three options or fewer. */
    scrollable?: boolean;
    /** The child that a scrolling row keeps in its centre. */
    selectedView?: View | null;
    children: ReactElement[];
}

/** A row of options that scrolls when it has more than three. */
export function OptionGroup({role, label, style, scrollable, selectedView, children}: OptionGroupProps): ReactElement {
    const options = (
        <View role={role} aria-label={label} style={styles.options}>
            {children}
        </View>
    );
    return (
        <View style={style}>
            {scrollable || children.length > MAX_FIXED_OPTION_COUNT ? (
                <CenteringScrollView targetView={selectedView}>{options}</CenteringScrollView>
            ) : (
                options
            )}
        </View>
    );
}

function CenteringScrollView({targetView, children}: {targetView?: View | null; children: ReactNode}): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const [visibleWidth, setVisibleWidth] = useState(0);

    useEffect(() => {
        if (contentRef.current && visibleWidth > 0) {
            targetView?.measureLayout(contentRef.current, (left, _top, width) =>
                scrollRef.current?.scrollTo({x: left - (visibleWidth - width) / 2, animated: !isMotionReduced()}),
            );
        }
    }, [targetView, visibleWidth]);

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.options}
            onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}>
            <View ref={contentRef} collapsable={false} style={styles.options}>
                {children}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({options: {flexDirection: 'row', flexGrow: 1}});
