import type {ReactElement} from 'react';
import {Animated, View} from 'react-native';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';
import {useTransitionValue} from '../../styles/useTransitionValue';

const TRACK_WIDTH = 51;
const TRACK_HEIGHT = 31;

interface SwitchMarkProps {
    checked: boolean;
    disabled?: boolean;
}

/** The drawing of a switch. The pressable around it carries role and state. */
export function SwitchMark({checked, disabled}: SwitchMarkProps): ReactElement {
    const styles = useStyles();
    const translateX = useTransitionValue(checked ? TRACK_WIDTH - TRACK_HEIGHT : 0, 'stateChange');
    return (
        <View style={[styles.track, checked && styles.checkedTrack, disabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, checked && styles.checkedThumb, {transform: [{translateX}]}]} />
        </View>
    );
}

const useStyles = makeStyles(theme => {
    const {borderWidths, colors, radii, spacing} = theme;
    const thumbSize = TRACK_HEIGHT - 2 * (spacing.xxs + borderWidths.tile);
    return {
        track: {
            ...getTileStyle(theme, 'pill'),
            width: TRACK_WIDTH,
            padding: spacing.xxs,
            backgroundColor: colors.switchTrack,
        },
        checkedTrack: {backgroundColor: colors.accent},
        thumb: {width: thumbSize, height: thumbSize, borderRadius: radii.pill, backgroundColor: colors.switchThumb},
        checkedThumb: {backgroundColor: colors.switchThumbChecked},
        disabled: {opacity: 0.4},
    };
});
