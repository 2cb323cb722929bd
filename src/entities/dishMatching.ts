import type {MenuItem} from '../definitions/api';
import {normalizeText} from './text';

type Dish = Pick<MenuItem, 'name' | 'category' | 'dishNumber'>;

/** A dish's fields without case, accents, spaces and punctuation. A missing field is empty. */
type DishKey = Record<keyof Dish, string>;

type MatchRule = (imported: DishKey, known: DishKey) => boolean;

function buildKey({name, category, dishNumber}: Dish): DishKey {
    return {name: normalizeText(name), category: normalizeText(category), dishNumber: normalizeText(dishNumber)};
}

function groupNamesByCategory(keys: DishKey[]): Map<string, Set<string>> {
    const namesByCategory = new Map<string, Set<string>>();
    for (const {name, category} of keys) {
        namesByCategory.set(category, (namesByCategory.get(category) ?? new Set<string>()).add(name));
    }
    return namesByCategory;
}

function shareMostNames(first = new Set<string>(), second = new Set<string>()): boolean {
    return [...first].filter(name => second.has(name)).length > Math.min(first.size, second.size) / 2;
}

/** Rules for two dishes with the same name, from the most certain to the least. */
function buildMatchRules(importedKeys: DishKey[], knownKeys: DishKey[]): MatchRule[] {
    const importedNames = groupNamesByCategory(importedKeys);
    const knownNames = groupNamesByCategory(knownKeys);
    const isCompatible = (first: string, second: string): boolean => first === second || !first || !second;
    return [
        (imported, known) => imported.category === known.category && imported.dishNumber === known.dishNumber,
        (imported, known) => imported.dishNumber !== '' && imported.dishNumber === known.dishNumber,
        (imported, known) => imported.category !== '' && imported.category === known.category,
        // "Pizze" and "Pizza" hold mostly the same dishes. "Pasta" and "Pizza" do not, though both may have a "Funghi".
        (imported, known) =>
            isCompatible(imported.dishNumber, known.dishNumber) &&
            (isCompatible(imported.category, known.category) ||
                shareMostNames(importedNames.get(imported.category), knownNames.get(known.category))),
    ];
}

/** Maps each imported dish to the known dish that it repeats, if any. A known dish is matched at most once. */
export function matchDishes<Imported extends Dish, Known extends Dish>(
    importedDishes: Imported[],
    knownDishes: Known[],
): Map<Imported, Known> {
    const unmatchedKeys = new Map(importedDishes.map(dish => [dish, buildKey(dish)]));
    const candidates = knownDishes.map(dish => ({...buildKey(dish), dish}));
    const candidatesByName = new Map<string, Set<(typeof candidates)[number]>>(
        candidates.map(({name}) => [name, new Set()]),
    );
    candidates.forEach(candidate => candidatesByName.get(candidate.name)?.add(candidate));

    const matches = new Map<Imported, Known>();
    for (const isMatch of buildMatchRules([...unmatchedKeys.values()], candidates)) {
        for (const [importedDish, key] of unmatchedKeys) {
            const match = [...(candidatesByName.get(key.name) ?? [])].find(candidate => isMatch(key, candidate));
            if (match) {
                matches.set(importedDish, match.dish);
                unmatchedKeys.delete(importedDish);
                candidatesByName.get(key.name)?.delete(match);
            }
        }
    }
    return matches;
}

/** An import updates the price and the dish number. The name and category stay, as someone may have corrected them. */
export function mergeImportedItem(importedItem: MenuItem, knownItem: MenuItem | undefined): MenuItem {
    if (!knownItem) {
        return importedItem;
    }
    return {
        ...knownItem,
        priceCents: importedItem.priceCents,
        category: knownItem.category ?? importedItem.category,
        dishNumber: importedItem.dishNumber ?? knownItem.dishNumber,
    };
}
