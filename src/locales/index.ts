import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Locale} from '../definitions/api';
import {de} from './de';
import {en} from './en';
import {es} from './es';
import {fr} from './fr';
import {it} from './it';
import {nl} from './nl';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: {en, de, fr, es, it, nl} satisfies Record<Locale, typeof en>,
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: {escapeValue: false},
});
