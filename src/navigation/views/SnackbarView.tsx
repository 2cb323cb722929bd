import {type ReactElement, useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Snackbar} from '../../components/feedback/Snackbar';
import {useAppTheme} from '../../styles/useAppTheme';
import {type ActiveSnackbar, closeSnackbar} from '../overlays';

/** Clears the tab bar and the action that is pinned above it. */
const BOTTOM_OFFSET = 136;

interface SnackbarViewProps {
    snackbar: ActiveSnackbar;
    bottomInset?: number;
}

export function SnackbarView({snackbar, bottomInset = 0}: SnackbarViewProps): ReactElement {
    const {message, action} = snackbar.options;
    const {durationsMs, sizes, spacing} = useAppTheme();
    const width = Math.min(useWindowDimensions().width - 2 * spacing.screenPadding, sizes.maxSheetWidth);
    const timeoutMs = action ? 2 * durationsMs.snackbar : durationsMs.snackbar;

    useEffect(() => {
        const timeoutId = setTimeout(closeSnackbar, timeoutMs);
        return () => clearTimeout(timeoutId);
    }, [timeoutMs]);

    function runAction(): void {
        closeSnackbar();
        action?.onPress();
    }

    return (
        <View
            onAccessibilityEscape={closeSnackbar}
            style={[styles.container, {width, bottom: BOTTOM_OFFSET + bottomInset}]}>
            <Snackbar message={message} action={action && {label: action.label, onPress: runAction}} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: {position: 'absolute', alignSelf: 'center'},
});
