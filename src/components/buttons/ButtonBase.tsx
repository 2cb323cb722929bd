import {Button} from '@rneui/themed';
import {useState, type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator, Animated, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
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
                <Button
                    type="clear"
                    role={checked === undefined ? 'button' : 'checkbox'}
                    aria-label={label}
                    aria-checked={checked}
                    aria-busy={busy}
                    disabled={disabled}
                    onPress={busy ? undefined : () => onPress()}
                    onPressIn={() => setIsPressed(true)}
                    onPressOut={() => setIsPressed(false)}
                    android_ripple={null}
                    style={[shape, isPressed && variant !== 'solid' && pressedStyle]}
                    containerStyle={styles.container}
                    buttonStyle={styles.button}>
                    <View style={[styles.content, contentStyle, busy && styles.hidden]}>{children}</View>
                    {busy && (
                        <ActivityIndicator
                            aria-hidden
                            color={theme.colors[foreground]}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                </Button>
            </Animated.View>
        </View>
    );
}

function usePressStyle(isPressed: boolean, shadowOffset: number): Animated.WithAnimatedValue<ViewStyle> {
    const progress = useTransitionValue(isPressed ? 1 : 0, 'press');
    const offset = progress.interpolate({inputRange: [0, 1], outputRange: [0, shadowOffset]});
    const scale = progress.interpolate({inputRange: [0, 1], outputRange: [1, shadowOffset > 0 ? 1 : PRESSED_SCALE]});
    return {transform: [{translateX: offset}, {translateY: offset}, {scale}]};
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
    // RNEUI clips by default, which would hide the keyboard focus ring.
    container: {overflow: 'visible'},
    button: {padding: 0, paddingHorizontal: 0},
    content: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
    },
    hidden: {opacity: 0},
}));
