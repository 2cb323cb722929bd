import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import type {AppTheme} from './AppTheme';
import {createTransition} from './motion';
import {useAppTheme} from './useAppTheme';

/** An animated value that follows `target`. Pass `initialValue` to animate on mount too. */
export function useTransitionValue(
    target: number,
    duration: keyof AppTheme['durationsMs'],
    initialValue: number = target,
): Animated.Value {
    const theme = useAppTheme();
    const [value] = useState(() => new Animated.Value(initialValue));
    const previousTarget = useRef(initialValue);

    useEffect(() => {
        if (previousTarget.current !== target) {
            previousTarget.current = target;
            createTransition(theme, value, target, theme.durationsMs[duration]).start();
        }
    }, [duration, target, theme, value]);

    return value;
}
