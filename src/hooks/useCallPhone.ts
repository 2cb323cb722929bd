import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useNavigator} from './useNavigator';

/** Returns a function that opens the dialler. On a device without one, a snackbar shows the number. */
export function useCallPhone(): (phone: string) => Promise<void> {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    return async phone => {
        // The "(0)" of "+49 (0)30" is dialled only without the country code.
        const number = phone.replace(/(\d\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
        try {
            await Linking.openURL(`tel:${number}`);
        } catch {
            navigator.showSnackbar({message: t('callFailed', {phone})});
        }
    };
}
