import type {ReactElement} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A pressable area, such as a row or a card, that dims while it is pressed. */
export function Touchable({role = 'button', style, ...pressableProps}: TouchableProps): ReactElement {
    return <Pressable {...pressableProps} role={role} style={({pressed}) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
