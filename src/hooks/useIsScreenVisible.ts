import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {useScreenContext} from './useScreenContext';

function subscribeToAppState(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/** False behind another screen, in an unselected tab, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
    const {isVisible} = useScreenContext();
    const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
    return isVisible && isInForeground;
}
