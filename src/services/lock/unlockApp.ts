import {i18n} from '../../locales';
import {setLockStatus} from '../../store/lockSlice';
import type {AppThunk} from '../../store/types';

export function authenticateUser(): AppThunk<Promise<boolean>> {
    return (_dispatch, _getState, {adapters}) =>
        adapters.biometrics.authenticateUser({
            title: i18n.t('profile:lock.prompt'),
            cancelLabel: i18n.t('actions.cancel'),
        });
}

export function unlockApp(): AppThunk<Promise<void>> {
    return async dispatch => {
        dispatch(setLockStatus('prompting'));
        dispatch(setLockStatus((await dispatch(authenticateUser())) ? 'unlocked' : 'failed'));
    };
}
