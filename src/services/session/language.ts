import {findBestLanguageTag} from 'react-native-localize';

import type {Locale} from '../../definitions/api';
import {i18n} from '../../locales';
import {hasChanged} from '../../store/hasChanged';
import {selectUser} from '../../store/selectors';
import type {StartListening} from '../../store/types';

export const LOCALES: Locale[] = ['en', 'de', 'fr', 'es', 'it', 'nl'];

export function getDeviceLocale(): Locale {
    return findBestLanguageTag(LOCALES)?.languageTag ?? 'en';
}

/** The app speaks the account's language, and the device's while signed out. */
export function addLanguageListener(startListening: StartListening): void {
    i18n.changeLanguage(getDeviceLocale());
    startListening({
        predicate: hasChanged(state => selectUser(state)?.locale),
        async effect(_action, {getState}) {
            await i18n.changeLanguage(selectUser(getState())?.locale ?? getDeviceLocale());
        },
    });
}
