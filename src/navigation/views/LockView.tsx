import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {TextButton} from '../../components/buttons/TextButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {unlockApp} from '../../services/lock/unlockApp';
import {signOut} from '../../services/session/session';
import {selectIsLocked, selectLockStatus} from '../../store/lockSelectors';
import {LaunchView} from './LaunchView';

export function LockView(): ReactElement {
    const {t} = useTranslation('profile');
    const dispatch = useAppDispatch();
    const status = useAppSelector(selectLockStatus);
    const isLocked = useAppSelector(selectIsLocked);
    const signOutAction = useAsyncAction(() => dispatch(signOut()));
    if (!isLocked) {
        return <LaunchView />;
    }

    const footer = (
        <>
            <PrimaryButton
                icon="lock-open"
                title={t('lock.unlock')}
                busy={status === 'prompting'}
                onPress={() => dispatch(unlockApp())}
            />
            <TextButton title={t('lock.signIn')} busy={signOutAction.isPending} onPress={signOutAction.runAction} />
        </>
    );
    return (
        <Screen footer={footer} footerError={signOutAction.errorMessage}>
            <EmptyState compact illustration="logo" title={t('lock.title')} message={t('lock.message')} />
        </Screen>
    );
}
