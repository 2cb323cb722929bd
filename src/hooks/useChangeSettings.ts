import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../locales/getErrorMessage';
import {changePreferences} from '../services/account/changePreferences';
import type {Preferences} from '../store/preferenceChangesSlice';
import {useAppDispatch} from './useAppDispatch';
import {useNavigator} from './useNavigator';

/** Returns a function that changes the current user at once. If saving fails, it reverts the change and says so. */
export function useChangeSettings(): (values: Partial<Preferences>) => void {
    const {t} = useTranslation('profile');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    return values => {
        dispatch(changePreferences(values)).catch(error =>
            navigator.showSnackbar({message: t('notSaved', {reason: getErrorMessage(error)})}),
        );
    };
}
