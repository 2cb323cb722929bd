import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {createTransition, isMotionReduced} from '../styles/motion';
import {useAppTheme} from '../styles/useAppTheme';
import {AppText, type AppTextProps} from './AppText';

/** Large amounts with more characters than "€100.00" shrink to about its width. */
const FULL_SIZE_LENGTH = 7;
const FADE_START_OPACITY = 0.2;

interface AmountProps extends Pick<AppTextProps, 'variant' | 'color' | 'align'> {
    cents: number;
    /** Also prints the sign of a positive amount. */
    signed?: boolean;
}

export function Amount({cents, signed, variant = 'amount', ...textProps}: AmountProps): ReactElement {
    const {typography} = useAppTheme();
    const {formatAmount, formatSignedAmount} = useFormatters();
    const opacity = useFadeOnChange(cents);
    const text = signed ? formatSignedAmount(cents) : formatAmount(cents);
    const isLarge = variant === 'amountHero' || variant === 'amountLarge';
    const fontSize = typography[variant].fontSize * (isLarge ? Math.min(1, FULL_SIZE_LENGTH / text.length) : 1);
    return (
        <Animated.View style={[styles.container, {opacity}]}>
            <AppText
                {...textProps}
                variant={variant}
                numberOfLines={1}
                adjustsFontSizeToFit={isLarge}
                maxFontSizeMultiplier={isLarge ? 1.3 : undefined}
                style={[styles.text, {fontSize}]}>
                {text}
            </AppText>
        </Animated.View>
    );
}

function useFadeOnChange(cents: number): Animated.Value {
    const theme = useAppTheme();
    const [opacity] = useState(() => new Animated.Value(1));
    const previousCents = useRef(cents);

    useEffect(() => {
        if (previousCents.current !== cents && !isMotionReduced()) {
            opacity.setValue(FADE_START_OPACITY);
            createTransition(theme, opacity, 1, theme.durationsMs.amountChange).start();
        }
        previousCents.current = cents;
    }, [cents, opacity, theme]);

    return opacity;
}

const styles = StyleSheet.create({container: {maxWidth: '100%'}, text: {fontVariant: ['tabular-nums']}});
