import {useState, type ReactElement} from 'react';
import {Animated, View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {useTransitionValue} from '../../styles/useTransitionValue';

const SEGMENT_COUNT = 10;

interface FillProps {
    /** From 0 to 1. Other values are clamped. */
    progress: number;
    color: ColorName;
}

interface ProgressBarProps extends Pick<FillProps, 'progress'> {
    label: string;
    color?: ColorName;
}

export function ProgressBar({progress, label, color = 'accent'}: ProgressBarProps): ReactElement {
    const {isPixelated} = useAppTheme();
    const fraction = Math.min(1, Math.max(0, progress || 0));
    const Fill = isPixelated ? SegmentedFill : ContinuousFill;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(fraction * 100)}>
            <Fill progress={fraction} color={color} />
        </View>
    );
}

function ContinuousFill({progress, color}: FillProps): ReactElement {
    const {colors} = useAppTheme();
    const styles = useStyles();
    const [width, setWidth] = useState(0);
    const translateX = useTransitionValue(progress, 'stateChange').interpolate({
        inputRange: [0, 1],
        outputRange: [-width, 0],
    });
    return (
        <View style={styles.track} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
            <Animated.View style={[styles.fill, {width, backgroundColor: colors[color], transform: [{translateX}]}]} />
        </View>
    );
}

function SegmentedFill({progress, color}: FillProps): ReactElement {
    const {colors} = useAppTheme();
    const styles = useStyles();
    const filledCount = Math.floor(progress * SEGMENT_COUNT);
    return (
        <View style={styles.segments}>
            {Array.from({length: SEGMENT_COUNT}, (_, index) => (
                <View key={index} style={[styles.segment, index < filledCount && {backgroundColor: colors[color]}]} />
            ))}
        </View>
    );
}

const useStyles = makeStyles(theme => ({
    track: {
        height: theme.spacing.sm,
        overflow: 'hidden',
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.track,
    },
    fill: {flex: 1, borderRadius: theme.radii.pill},
    segments: {
        ...getTileStyle(theme, 'pill'),
        flexDirection: 'row',
        height: theme.spacing.lg,
        gap: theme.spacing.xxs,
        padding: theme.spacing.xxs,
        backgroundColor: theme.colors.surface,
    },
    segment: {flex: 1, backgroundColor: theme.colors.track},
}));
