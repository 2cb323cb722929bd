import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import {Touchable} from '../buttons/Touchable';
import {OptionGroup} from './OptionGroup';
import {OptionLabel} from './OptionLabel';
import type {OptionProps} from './OptionProps';

const MIN_SEGMENT_WIDTH = 80;
/** Leaves part of the adjacent segments visible on a small phone. */
const MAX_SCROLLING_SEGMENT_WIDTH = 200;

interface SegmentedControlProps<Value> extends OptionProps<Value> {
    /** Scrolls the segments instead of shrinking them. */
    scrollable?: boolean;
}

export function SegmentedControl<Value extends string | number | null>({
    label,
    options,
    value,
    onChange,
    scrollable,
}: SegmentedControlProps<Value>): ReactElement {
    const styles = useStyles();
    const [selectedView, setSelectedView] = useState<View | null>(null);
    return (
        <OptionGroup
            role="radiogroup"
            label={label}
            style={styles.track}
            scrollable={scrollable}
            selectedView={selectedView}>
            {options.map((option, index) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={String(option.value)}
                        ref={isSelected ? setSelectedView : undefined}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            scrollable && styles.scrollingSegment,
                            index > 0 && styles.sharedBorder,
                        ]}>
                        <View style={[styles.background, isSelected && styles.selected]} />
                        <OptionLabel option={option} color={isSelected ? 'textPrimary' : 'textSecondary'} />
                    </Touchable>
                );
            })}
        </OptionGroup>
    );
}

const useStyles = makeStyles(({borderWidths, colors, isPixelated, radii, sizes, spacing}) => {
    const inset = isPixelated ? 0 : 3;
    return {
        track: {
            flexShrink: 1,
            borderRadius: radii.md,
            backgroundColor: colors.surfaceMuted,
        },
        segment: {
            flexGrow: 1,
            flexShrink: 1,
            justifyContent: 'center',
            minWidth: MIN_SEGMENT_WIDTH,
            minHeight: sizes.segmentedControl,
            paddingHorizontal: spacing.md,
            paddingVertical: spacing.xs,
            borderRadius: radii.md,
        },
        scrollingSegment: {maxWidth: MAX_SCROLLING_SEGMENT_WIDTH},
        sharedBorder: {marginLeft: -borderWidths.tile},
        background: {
            position: 'absolute',
            inset,
            borderRadius: radii.md - inset,
            borderWidth: borderWidths.tile,
            borderColor: colors.borderStrong,
            backgroundColor: isPixelated ? colors.surface : undefined,
        },
        selected: {borderWidth: borderWidths.input, backgroundColor: colors.surfaceSelected},
    };
});
