import type {Locale} from '../../definitions/api';

/** Not translated, so that a user finds their language from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
    en: 'English',
    de: 'Deutsch',
    fr: 'Français',
    es: 'Español',
    it: 'Italiano',
    nl: 'Nederlands',
};
