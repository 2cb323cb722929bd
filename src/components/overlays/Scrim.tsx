import type {ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useAppTheme} from '../../styles/useAppTheme';
import {useTransitionValue} from '../../styles/useTransitionValue';

interface ScrimProps {
    onPress: () => void;
}

/** Hidden from assistive technology and the keyboard, which use the overlay's own buttons. */
export function Scrim({onPress}: ScrimProps): ReactElement {
    const {colors} = useAppTheme();
    const opacity = useTransitionValue(1, 'sheet', 0);
    return (
        <Animated.View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onPress()}
            style={[StyleSheet.absoluteFill, {opacity, backgroundColor: colors.scrim}]}
        />
    );
}
