import type {PropsWithChildren, ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

/** The outermost view of every native screen, sheet and dialog, and of the browser's page. */
export function RootView({children}: PropsWithChildren): ReactElement {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider preload={false}>{children}</KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
