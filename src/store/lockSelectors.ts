import type {LockStatus} from './lockSlice';
import {selectUser} from './selectors';
import type {RootState} from './types';

export function selectIsLockEnabled(state: RootState): boolean {
    return selectUser(state)?.biometricEnabled === true && state.session.hasBiometrics;
}

export function selectLockStatus(state: RootState): LockStatus {
    return selectIsLockEnabled(state) ? state.lock.status : 'unlocked';
}

export function selectIsContentHidden(state: RootState): boolean {
    return selectLockStatus(state) !== 'unlocked';
}

/** True while showing the content again needs authentication. */
export function selectIsLocked(state: RootState): boolean {
    return selectIsContentHidden(state) && selectLockStatus(state) !== 'covered';
}
