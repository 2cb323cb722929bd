import {Appearance} from 'react-native';
import {Navigation} from 'react-native-navigation';

import {startVisibilityTracking} from './navigation/native/componentVisibility';
import {createRootLayout} from './navigation/native/layouts';
import {pendingLinkTarget} from './navigation/native/linkTarget';
import {setLockVisible} from './navigation/native/nativeLock';
import {startOverlays} from './navigation/native/nativeOverlays';
import {registerComponents} from './navigation/native/registerComponents';
import {startSystemAppearance} from './navigation/native/systemAppearance';
import {startSystemLinks} from './navigation/native/systemLinks';
import {setDefaultTheme} from './navigation/native/themeOptions';
import {closeDialog} from './navigation/overlays';
import {subscribeToSelector} from './navigation/subscribeToSelector';
import {startLinkHandling} from './navigation/startLinkHandling';
import type {PlatformAdapters} from './platform/PlatformAdapters';
import {type AppStore, createAppStore} from './store/createAppStore';
import {selectIsContentHidden} from './store/lockSelectors';
import {selectRootName, selectUser} from './store/selectors';
import {resolveThemeName, themes} from './styles/themes';

/** Starts the phone app. A background task runs this too; no screen is shown until the launch event. */
export function startApp(adapters: PlatformAdapters): AppStore {
    const store = createAppStore(adapters);
    let isLaunched = false;

    function showRoot(): void {
        if (isLaunched) {
            closeDialog(false);
            // Android reads some options, such as the size of tab labels, only when it creates the root.
            setDefaultTheme(themes[resolveThemeName(selectUser(store.getState())?.theme, Appearance.getColorScheme())]);
            Navigation.setRoot({root: createRootLayout(selectRootName(store.getState()))});
        }
    }

    function updateLock(): void {
        setLockVisible(isLaunched && selectIsContentHidden(store.getState()));
    }

    registerComponents({store, adapters});
    startVisibilityTracking();
    startOverlays();
    startSystemAppearance(store);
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
