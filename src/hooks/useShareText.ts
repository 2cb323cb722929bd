import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../locales/getErrorMessage';
import {useNavigator} from './useNavigator';
import {usePlatform} from './usePlatform';

/** Returns a function that opens the share sheet. A browser without one copies the text, which a snackbar reports. */
export function useShareText(): (text: string) => Promise<void> {
    const {t} = useTranslation();
    const {sharing} = usePlatform();
    const navigator = useNavigator();

    return async text => {
        try {
            if ((await sharing.shareText(text)) === 'copied') {
                navigator.showSnackbar({message: t('copied')});
            }
        } catch (error) {
            navigator.showSnackbar({message: getErrorMessage(error)});
        }
    };
}
