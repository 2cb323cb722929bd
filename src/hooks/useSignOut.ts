import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../locales/getErrorMessage';
import {signOut} from '../services/session/session';
import {selectQueuedEntries} from '../store/selectors';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';
import {useNavigator} from './useNavigator';

/** Returns a function that signs out. It asks first if the outbox holds unsent entries. */
export function useSignOut(): () => Promise<void> {
    const {t} = useTranslation('auth');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const unsentCount = useAppSelector(selectQueuedEntries).length;

    return async () => {
        const isConfirmed =
            unsentCount === 0 ||
            (await navigator.confirm({
                title: t('signOut.title'),
                message: t('signOut.message', {count: unsentCount}),
                confirmLabel: t('signOut.confirm'),
                destructive: true,
            }));
        if (isConfirmed) {
            await dispatch(signOut()).catch(error => navigator.showSnackbar({message: getErrorMessage(error)}));
        }
    };
}
