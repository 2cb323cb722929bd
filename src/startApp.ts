import {Navigation} from 'react-native-navigation';

import {startVisibilityTracking} from './navigation/native/componentVisibility';
import {createRootLayout} from './navigation/native/layouts';
import {pendingLinkTarget} from './navigation/native/linkTarget';
import {setLockVisible} from './navigation/native/nativeLock';
import {startOverlays} from './navigation/native/nativeOverlays';
import {registerComponents} from './navigation/native/registerComponents';
import {startSystemLinks} from './navigation/native/systemLinks';
import {closeDialog} from './navigation/overlays';
import {subscribeToSelector} from './navigation/subscribeToSelector';
import {startLinkHandling} from './navigation/startLinkHandling';
import type {PlatformAdapters} from './platform/PlatformAdapters';
import {type AppStore, createAppStore} from './store/createAppStore';
import {selectIsContentHidden} from './store/lockSelectors';
import {selectRootName} from './store/selectors';

/** Starts the phone app. A background task runs this too; no screen is shown until the launch event. */
export function startApp(adapters: PlatformAdapters): AppStore {
    const store = createAppStore(adapters);
    let isLaunched = false;

    function showRoot(): void {
        if (isLaunched) {
            closeDialog(false);
            Navigation.setRoot({root: createRootLayout(selectRootName(store.getState()))});
        }
    }

    function updateLock(): void {
        setLockVisible(isLaunched && selectIsContentHidden(store.getState()));
    }

    registerComponents({store, adapters});
    startVisibilityTracking();
    startOverlays();
    subscribeToSelector(store, selectRootName, showRoot);
    subscribeToSelector(store, selectIsContentHidden, updateLock);
    startLinkHandling(store, pendingLinkTarget.setValue);
    startSystemLinks();

    // Android sends this event again whenever it recreates the activity.
    Navigation.events().registerAppLaunchedListener(() => {
        isLaunched = true;
        showRoot();
        updateLock();
    });
    return store;
}
