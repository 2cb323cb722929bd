import {AppState, type AppStateStatus} from 'react-native';

import {hasChanged} from '../../store/hasChanged';
import {selectIsLockEnabled, selectLockStatus} from '../../store/lockSelectors';
import {type LockStatus, setLockStatus} from '../../store/lockSlice';
import {selectIsRehydrated, selectUserId} from '../../store/selectors';
import {setHasBiometrics} from '../../store/sessionSlice';
import type {AppDispatch, AppThunk, StartListening} from '../../store/types';
import {enterForeground} from '../deviceEvents';
import {unlockApp} from './unlockApp';

/** The next status, by app state and current status. `prompting` has none: the prompt itself changes the app state. */
const TRANSITIONS: Partial<Record<AppStateStatus, Partial<Record<LockStatus, LockStatus>>>> = {
    active: {covered: 'unlocked'},
    // iOS shows an inactive app in its app switcher.
    inactive: {unlocked: 'covered'},
    background: {unlocked: 'locked', covered: 'locked', failed: 'locked'},
};

function applyAppState(appState: AppStateStatus): AppThunk {
    return (dispatch, getState) => {
        const status = selectLockStatus(getState());
        const nextStatus = TRANSITIONS[appState]?.[status];
        if (appState === 'active' && status === 'locked') {
            dispatch(unlockApp());
        } else if (nextStatus && selectIsLockEnabled(getState())) {
            dispatch(setLockStatus(nextStatus));
        }
    };
}

function detectBiometrics(): AppThunk<Promise<void>> {
    return async (dispatch, getState, {adapters}) => {
        const isAvailable = await adapters.biometrics.isAvailable();
        // Repeated failures make the sensor unavailable, which must not remove the lock.
        dispatch(setHasBiometrics(isAvailable || selectIsLockEnabled(getState())));
    };
}

export function startLock(startListening: StartListening, dispatch: AppDispatch): void {
    AppState.addEventListener('change', appState => dispatch(applyAppState(appState)));
    startListening({
        predicate: hasChanged(selectIsRehydrated),
        effect: () => dispatch(applyAppState(AppState.currentState)),
    });
    // Signing in, or enabling the lock, leaves the app open until it is next in the background.
    startListening({
        predicate: (_action, state) => selectIsRehydrated(state) && state.lock.status !== selectLockStatus(state),
        effect() {
            dispatch(setLockStatus('unlocked'));
        },
    });
    startListening({predicate: hasChanged(selectUserId), effect: () => dispatch(detectBiometrics())});
    startListening({actionCreator: enterForeground, effect: () => dispatch(detectBiometrics())});
}
