import {ok} from 'node:assert';

import type {ParseKeys} from 'i18next';

import {i18n} from '../../../src/locales';
import type {en} from '../../../src/locales/en';
import type {Locale} from '../../../src/definitions/api';

type Namespace = keyof typeof en;

/** A translation key with its namespace, such as `order:footer.lock`. */
export type TextKey = {[Name in Namespace]: `${Name}:${ParseKeys<Name>}`}[Namespace];

/** Matches the translation of `key` in singular or plural, with any text in its placeholders. */
export function createTextPattern(key: TextKey, locale: Locale): RegExp {
    ok(i18n.exists(key, {count: 1}), `the translation key ${key} does not exist`);
    const untypedKey: string = key;
    const patterns = [1, 2].map(count =>
        i18n
            .t(untypedKey, {lng: locale, count, defaultValue: '', skipInterpolation: true})
            .split(/\{\{.*?\}\}/)
            .map(literal => literal.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'))
            .join('.+'),
    );
    return new RegExp(patterns.join('|'));
}
