import type {ReactElement} from 'react';
import {Platform, type ViewProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** On Android, react-native-navigation shrinks each screen by the keyboard's height. A browser shrinks its page. */
export const KEYBOARD_COVERS_SCREEN = Platform.OS === 'ios';

interface KeyboardAvoiderProps extends ViewProps {
    behavior: 'padding' | 'position';
    isActive?: boolean;
}

/** Keeps `children` above the keyboard, except for their safe-area padding at the bottom. */
export function KeyboardAvoider({isActive = true, ...viewProps}: KeyboardAvoiderProps): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            {...viewProps}
            automaticOffset
            enabled={KEYBOARD_COVERS_SCREEN}
            // A view that is disabled while the keyboard is open would keep its last offset.
            keyboardVerticalOffset={isActive ? -insets.bottom : -Infinity}
        />
    );
}
