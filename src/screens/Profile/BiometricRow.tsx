import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ToggleRow} from '../../components/controls/ToggleRow';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useChangeSettings} from '../../hooks/useChangeSettings';
import {useNavigator} from '../../hooks/useNavigator';
import {authenticateUser} from '../../services/lock/unlockApp';
import {selectIsLockEnabled} from '../../store/lockSelectors';

export function BiometricRow(): ReactElement {
    const {t} = useTranslation('profile');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const changeSettings = useChangeSettings();
    const hasBiometrics = useAppSelector(state => state.session.hasBiometrics);
    const isLockEnabled = useAppSelector(selectIsLockEnabled);

    /** Enabling asks for biometrics first, which shows that the user will be able to unlock. */
    async function setLockEnabled(biometricEnabled: boolean): Promise<void> {
        if (biometricEnabled && !(await dispatch(authenticateUser()))) {
            navigator.showSnackbar({message: t('biometrics.notConfirmed')});
            return;
        }
        changeSettings({biometricEnabled});
    }

    return (
        <ToggleRow
            type="switch"
            icon="scan-face"
            title={t('biometrics.title')}
            subtitle={t(hasBiometrics ? 'biometrics.hint' : 'biometrics.unavailable')}
            checked={isLockEnabled}
            disabled={!hasBiometrics}
            onChange={setLockEnabled}
        />
    );
}
