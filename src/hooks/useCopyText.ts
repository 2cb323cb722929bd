import {useTranslation} from 'react-i18next';

import {useNavigator} from './useNavigator';
import {usePlatform} from './usePlatform';

/** Returns a function that writes `text` to the clipboard and reports the result in a snackbar. */
export function useCopyText(): (text: string) => Promise<void> {
    const {t} = useTranslation();
    const {clipboard} = usePlatform();
    const navigator = useNavigator();
    return async text => {
        try {
            await clipboard.writeText(text);
            navigator.showSnackbar({message: t('copied')});
        } catch {
            navigator.showSnackbar({message: t('copyFailed')});
        }
    };
}
