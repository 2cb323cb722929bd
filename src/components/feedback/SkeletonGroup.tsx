import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated} from 'react-native';
import {createTransition, isMotionReduced} from '../../styles/motion';
import {useAppTheme} from '../../styles/useAppTheme';

const DIMMED_OPACITY = 0.5;

interface SkeletonGroupProps {
    children: ReactNode;
}

export function SkeletonGroup({children}: SkeletonGroupProps): ReactElement {
    const {t} = useTranslation();
    const theme = useAppTheme();
    const [phase] = useState(() => new Animated.Value(0));
    const opacity = phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, DIMMED_OPACITY, 1]});

    useEffect(() => {
        if (isMotionReduced()) {
            return undefined;
        }
        const pulse = Animated.loop(createTransition(theme, phase, 1, theme.durationsMs.skeletonPulse));
        pulse.start();
        return () => pulse.stop();
    }, [phase, theme]);

    return (
        <Animated.View accessible role="progressbar" aria-label={t('loading')} style={{opacity}}>
            {children}
        </Animated.View>
    );
}
