import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {de} from './de';
import {en} from './en';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: {en, de},
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: {escapeValue: false},
});
