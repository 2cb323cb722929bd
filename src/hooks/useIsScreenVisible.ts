import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {selectIsLocked} from '../store/lockSelectors';
import {useAppSelector} from './useAppSelector';
import {useScreenContext} from './useScreenContext';

function subscribeToAppState(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/** False behind another screen or the lock, in an unselected tab, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
    const {isVisible} = useScreenContext();
    const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
    const isLocked = useAppSelector(selectIsLocked);
    return isVisible && isInForeground && !isLocked;
}
