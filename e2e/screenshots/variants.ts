import {ok} from 'node:assert';

import type {ViewportSize} from '@playwright/test';

import type {AccountOptions} from '../scenes/support/fixtures';

export type Variant = {name: string; viewport: ViewportSize; colorScheme: 'light' | 'dark'};
/** One run through the scenes. Opening a scene is slow, so variants that differ only in browser settings share it. */
type Pass = {options: Partial<AccountOptions> & {locale?: string}; variants: Variant[]};

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

function createLanguagePass(name: string, language: AccountOptions['language']): Pass {
    return {options: {language, locale: language}, variants: [{name, viewport: SMALL_PHONE, colorScheme: 'light'}]};
}

const PASSES: Pass[] = [
    {
        options: {},
        variants: [
            {name: 'light', viewport: PHONE, colorScheme: 'light'},
            {name: 'dark', viewport: PHONE, colorScheme: 'dark'},
            {name: 'tablet', viewport: {width: 1180, height: 820}, colorScheme: 'light'},
        ],
    },
    {options: {theme: 'retro'}, variants: [{name: 'retro', viewport: PHONE, colorScheme: 'light'}]},
    createLanguagePass('german', 'de'),
    createLanguagePass('french', 'fr'),
    createLanguagePass('spanish', 'es'),
    createLanguagePass('italian', 'it'),
    createLanguagePass('dutch', 'nl'),
];
const VARIANT_NAMES = PASSES.flatMap(({variants}) => variants.map(({name}) => name));
const DEFAULT_VARIANT_NAMES = ['light', 'dark', 'tablet', 'retro', 'german'];

/** Returns every pass, with only the variants in `variantNames`. */
export function listPasses(variantNames = DEFAULT_VARIANT_NAMES): Pass[] {
    for (const name of variantNames) {
        ok(VARIANT_NAMES.includes(name), `unknown variant "${name}"; expected one of ${VARIANT_NAMES.join(', ')}`);
    }
    return PASSES.map(pass => ({...pass, variants: pass.variants.filter(({name}) => variantNames.includes(name))}));
}
