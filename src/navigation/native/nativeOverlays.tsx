import type {ReactElement} from 'react';
import {AccessibilityInfo, Keyboard, Platform} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {
    type ActiveDialog,
    activeDialog,
    type ActiveSnackbar,
    activeSnackbar,
    closeDialog,
    closeSnackbar,
} from '../overlays';
import {DialogView} from '../views/DialogView';
import {SnackbarView} from '../views/SnackbarView';
import {TRANSPARENT_OPTIONS} from './layouts';
import {useModalLayer} from './modalLayers';
import {activeLock} from './nativeLock';
import {useHardwareBack} from './useHardwareBack';

export function NativeDialog({overlay}: {overlay: ActiveDialog}): ReactElement {
    // On iOS an overlay already hides the app's window from VoiceOver.
    useModalLayer(overlay.id, Platform.OS === 'android');
    useHardwareBack(true, () => closeDialog(false));
    return <DialogView dialog={overlay} />;
}

export function NativeSnackbar({overlay}: {overlay: ActiveSnackbar}): ReactElement {
    const bottomInset = Keyboard.metrics()?.height ?? initialWindowMetrics?.insets.bottom;
    // On Android an overlay already ends above the keyboard and the navigation bar.
    return <SnackbarView snackbar={overlay} bottomInset={Platform.OS === 'ios' ? bottomInset : 0} />;
}

/** Returns a listener that shows, replaces or dismisses the native overlay `name` to match `getOverlay()`. */
function createOverlayListener(
    name: 'Dialog' | 'Lock' | 'Snackbar',
    getOverlay: () => {id: string} | undefined,
): () => void {
    // The lock keeps the default opaque background, which Android draws before React has rendered.
    const options = {
        ...(name !== 'Lock' && TRANSPARENT_OPTIONS),
        overlay: {interceptTouchOutside: name !== 'Snackbar'},
    };
    let shownId: string | undefined;

    return () => {
        const overlay = getOverlay();
        if (shownId) {
            Navigation.dismissOverlay(shownId);
        }
        shownId = overlay?.id;
        if (overlay) {
            if (name === 'Dialog') {
                Keyboard.dismiss();
            }
            Navigation.showOverlay({component: {id: overlay.id, name, passProps: {overlay}, options}});
        }
    };
}

const updateLockOverlay = createOverlayListener('Lock', activeLock.getValue);
// A later overlay would be drawn above the lock, so these two wait until it has gone.
const updateDialogOverlay = createOverlayListener('Dialog', () =>
    activeLock.getValue() ? undefined : activeDialog.getValue(),
);
const updateSnackbarOverlay = createOverlayListener('Snackbar', () =>
    activeLock.getValue() ? undefined : activeSnackbar.getValue(),
);

let isVoiceOverRunning = false;

function setScreenReaderEnabled(isEnabled: boolean): void {
    isVoiceOverRunning = isEnabled && Platform.OS === 'ios';
}

/** An overlay hides the whole app from VoiceOver, so a message without an action is only announced. */
function handleSnackbarChange(): void {
    const options = activeSnackbar.getValue()?.options;
    if (isVoiceOverRunning && options && !options.action) {
        AccessibilityInfo.announceForAccessibilityWithOptions(options.message, {queue: true});
        closeSnackbar();
    } else {
        updateSnackbarOverlay();
    }
}

export function startOverlays(): void {
    AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled);
    AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReaderEnabled);
    [updateLockOverlay, updateDialogOverlay, updateSnackbarOverlay].forEach(activeLock.subscribe);
    activeDialog.subscribe(updateDialogOverlay);
    activeSnackbar.subscribe(handleSnackbarChange);
}
