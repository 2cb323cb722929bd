import {readFileSync} from 'node:fs';

import {i18n} from '../../src/locales';
import {LOCALES} from '../../src/services/session/language';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object | string, path: string[] = []): [string, string][] {
    return typeof node === 'string'
        ? [[path.join('.'), node]]
        : Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}

function getCatalog(language: string) {
    return new Map(flattenTexts(i18n.getDataByLanguage(language) ?? {}));
}

function listPlaceholders(text = '') {
    return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishCatalog = getCatalog('en');

function listExpectedKeys(language: string) {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    return [...englishCatalog.keys()].flatMap(key =>
        PLURAL_SUFFIX.test(key) ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)) : [key],
    );
}

function getEnglishText(key: string) {
    return englishCatalog.get(key) ?? englishCatalog.get(key.replace(PLURAL_SUFFIX, '_other'));
}

describe.each(LOCALES)('the %s catalog', language => {
    const catalog = getCatalog(language);

    test('has every English key, in each plural form of the language', () => {
        expect(listExpectedKeys(language).filter(key => !catalog.get(key))).toEqual([]);
    });

    test('has no extra key', () => {
        const expectedKeys = new Set(listExpectedKeys(language));
        expect([...catalog.keys()].filter(key => !expectedKeys.has(key))).toEqual([]);
    });

    test('uses the placeholders of the English texts', () => {
        for (const [key, text] of catalog) {
            expect({[key]: listPlaceholders(text)}).toEqual({[key]: listPlaceholders(getEnglishText(key))});
        }
    });

    test('has no straight apostrophes or quotation marks', () => {
        expect([...catalog].filter(([, text]) => /['"]/.test(text))).toEqual([]);
    });

    test('names the notification kinds as the server quotes them in e-mails', () => {
        const serverCatalog = JSON.parse(readFileSync(`server/noonish/locales/${language}.json`, 'utf8'));
        const kindNames = flattenTexts(i18n.getResource(language, 'notifications', 'kinds'), ['kind']);
        expect(serverCatalog).toMatchObject(Object.fromEntries(kindNames));
    });
});

test('French punctuation cannot wrap onto a line of its own', () => {
    expect([...getCatalog('fr')].filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([]);
});
