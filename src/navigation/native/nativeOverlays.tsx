import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {type ActiveDialog, activeDialog, type ActiveSnackbar, activeSnackbar, closeDialog} from '../overlays';
import {DialogView} from '../views/DialogView';
import {SnackbarView} from '../views/SnackbarView';
import {TRANSPARENT_OPTIONS} from './layouts';
import {activeLock} from './nativeLock';
import {useHardwareBack} from './useHardwareBack';

export function NativeDialog({overlay}: {overlay: ActiveDialog}): ReactElement {
    useHardwareBack(true, () => closeDialog(false));
    return <DialogView dialog={overlay} />;
}

export function NativeSnackbar({overlay}: {overlay: ActiveSnackbar}): ReactElement {
    const bottomInset = Keyboard.metrics()?.height ?? initialWindowMetrics?.insets.bottom;
    return <SnackbarView snackbar={overlay} bottomInset={bottomInset} />;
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

export function startOverlays(): void {
    [updateLockOverlay, updateDialogOverlay, updateSnackbarOverlay].forEach(activeLock.subscribe);
    activeDialog.subscribe(updateDialogOverlay);
    activeSnackbar.subscribe(updateSnackbarOverlay);
}
