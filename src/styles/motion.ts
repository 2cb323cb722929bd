import {AccessibilityInfo, Animated, Easing} from 'react-native';
import type {AppTheme} from './AppTheme';

export const pressedStyle = {opacity: 0.6};

const STEP_COUNT = 4;
const smoothEasing = Easing.bezier(0.2, 0, 0, 1);
const steppedEasing = (progress: number): number => Math.ceil(progress * STEP_COUNT) / STEP_COUNT;

// Read when an animation starts, so that no component subscribes to the setting.
let isReduceMotionEnabled = true;

function setReduceMotion(isEnabled: boolean): void {
    isReduceMotionEnabled = isEnabled;
}

AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);

export function isMotionReduced(): boolean {
    return isReduceMotionEnabled;
}

/** Animates opacity or a transform with the theme's easing. Under reduced motion the change is instant. */
export function createTransition(
    theme: AppTheme,
    value: Animated.Value,
    toValue: number,
    durationMs: number,
): Animated.CompositeAnimation {
    return Animated.timing(value, {
        toValue,
        duration: isReduceMotionEnabled ? 0 : durationMs,
        easing: theme.isPixelated ? steppedEasing : smoothEasing,
        useNativeDriver: true,
    });
}
