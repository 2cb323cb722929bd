import {useState, type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator, Animated, Pressable, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import type {Radii} from '../../styles/metrics';
import {pressedStyle} from '../../styles/motion';
import {useAppTheme} from '../../styles/useAppTheme';
import {useTransitionValue} from '../../styles/useTransitionValue';
import {getButtonColors, type ButtonAppearance} from './getButtonColors';

const PRESSED_SCALE = 0.98;

export interface CommonButtonProps extends ButtonAppearance {
    onPress: () => void;
    /** Shows a spinner at the same size and ignores presses. */
    busy?: boolean;
    /** Makes the button a toggle with the checkbox role. */
    checked?: boolean;
    /** Shares the width of a `Row` with its siblings. */
    grow?: boolean;
}

interface ButtonBaseProps extends CommonButtonProps {
    label: string;
    /** Lets touches pass through, without a change of appearance. */
    ignoresTouches?: boolean;
    radius: keyof Radii;
    contentStyle: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function ButtonBase(props: ButtonBaseProps): ReactElement {
    const {
        label,
        onPress,
        variant,
        disabled = false,
        busy = false,
        checked,
        grow,
        radius,
        contentStyle,
        children,
    } = props;
    const theme = useAppTheme();
    const styles = useStyles();
    const [isPressed, setIsPressed] = useState(false);
    const {background, foreground} = getButtonColors(props, isPressed);
    const shadowOffset = background && !disabled ? theme.hardShadowOffset : 0;
    const pressStyle = usePressStyle(isPressed, shadowOffset);
    const shape = {borderRadius: theme.radii[radius]};
    const fill = background && {...shape, backgroundColor: theme.colors[background]};
    const checkedBorder = {borderWidth: theme.borderWidths.selected, borderColor: theme.colors[foreground]};

    function handlePress(): void {
        if (!busy) {
            onPress();
        }
    }

    return (
        <View style={[styles.root, grow && styles.grow, props.ignoresTouches && styles.ignoringTouches]}>
            {shadowOffset > 0 && <View style={[StyleSheet.absoluteFill, styles.shadow]} />}
            <Animated.View style={pressStyle}>
                {fill && (
                    <View
                        style={[
                            StyleSheet.absoluteFill,
                            styles.border,
                            fill,
                            checked && variant !== 'solid' && checkedBorder,
                        ]}
                    />
                )}
                <Pressable
                    role={checked === undefined ? 'button' : 'checkbox'}
                    aria-label={label}
                    aria-checked={checked}
                    aria-busy={busy}
                    disabled={disabled}
                    onPress={handlePress}
                    onPressIn={() => setIsPressed(true)}
                    onPressOut={() => setIsPressed(false)}
                    style={[styles.content, contentStyle, shape, isPressed && variant !== 'solid' && pressedStyle]}>
                    {busy ? <BusyContent color={theme.colors[foreground]}>{children}</BusyContent> : children}
                </Pressable>
            </Animated.View>
        </View>
    );
}

/** A spinner above the invisible `children`, which keep the button's size. */
function BusyContent({color, children}: {color: string; children: ReactNode}): ReactElement {
    const styles = useStyles();
    return (
        <>
            <View style={[styles.content, styles.hidden]}>{children}</View>
            <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />
        </>
    );
}

function usePressStyle(isPressed: boolean, shadowOffset: number): Animated.WithAnimatedValue<ViewStyle> {
    const progress = useTransitionValue(isPressed ? 1 : 0, 'press');
    if (shadowOffset > 0) {
        const offset = progress.interpolate({inputRange: [0, 1], outputRange: [0, shadowOffset]});
        return {transform: [{translateX: offset}, {translateY: offset}]};
    }
    return {transform: [{scale: progress.interpolate({inputRange: [0, 1], outputRange: [1, PRESSED_SCALE]})}]};
}

const useStyles = makeStyles(({borderWidths, hardShadowOffset, colors, sizes, spacing}) => ({
    root: {minWidth: sizes.touchTarget, maxWidth: '100%'},
    grow: {flexGrow: 1, flexShrink: 1, minWidth: '45%'},
    ignoringTouches: {pointerEvents: 'none'},
    shadow: {
        backgroundColor: colors.shadow,
        transform: [{translateX: hardShadowOffset}, {translateY: hardShadowOffset}],
    },
    border: {borderWidth: borderWidths.button, borderColor: colors.border},
    content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
    hidden: {flexGrow: 1, flexShrink: 1, opacity: 0},
}));
