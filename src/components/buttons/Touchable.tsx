import type {ReactElement, Ref} from 'react';
import {Pressable, type PressableProps, type StyleProp, type View, type ViewStyle} from 'react-native';
import {pressedStyle} from '../../styles/motion';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    ref?: Ref<View>;
    style?: StyleProp<ViewStyle>;
}

/** A pressable area, such as a row or a card, that dims while it is pressed. */
export function Touchable({role = 'button', style, ...pressableProps}: TouchableProps): ReactElement {
    return <Pressable {...pressableProps} role={role} style={({pressed}) => [style, pressed && pressedStyle]} />;
}
