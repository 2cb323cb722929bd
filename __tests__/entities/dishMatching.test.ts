import {matchDishes, mergeImportedItem} from '../../src/entities/dishMatching';
import {buildMenuItem, margherita} from '../../test/factories';

function buildDish(name: string, category: string | null = null, dishNumber: string | null = null) {
    return {name, category, dishNumber};
}

type Dish = ReturnType<typeof buildDish>;

/** For each imported dish, the index of its match among `knownDishes`, or -1. */
function getMatchIndexes(importedDishes: Dish[], knownDishes: Dish[]) {
    const matches = matchDishes(importedDishes, knownDishes);
    return importedDishes.map(dish => knownDishes.findIndex(knownDish => knownDish === matches.get(dish)));
}

test.each([
    ['TIRAMISU', 'Tiramisù'],
    ['Cola (0,33 l)', 'Cola 0.33l'],
    ['WEISSWURST', 'Weißwurst'],
])('%s matches %s', (importedName, knownName) => {
    expect(getMatchIndexes([buildDish(importedName)], [buildDish(knownName)])).toEqual([0]);
});

test.each([
    ['Margherita (26 cm)', 'Margherita (32 cm)'],
    ['寿司', '拉麺'],
    ['🍕', '🍔'],
])('%s does not match %s', (importedName, knownName) => {
    expect(getMatchIndexes([buildDish(importedName)], [buildDish(knownName)])).toEqual([-1]);
});

test('dishes with the same name are matched by category', () => {
    const dishes = [buildDish('Funghi', 'Pizza'), buildDish('Funghi', 'Pasta')];

    expect(getMatchIndexes([...dishes].reverse(), dishes)).toEqual([1, 0]);
});

test('dishes with the same name and category are matched by dish number', () => {
    const dishes = [buildDish('Chicken', 'Wok', '12'), buildDish('Chicken', 'Wok', '13')];

    expect(getMatchIndexes([...dishes].reverse(), dishes)).toEqual([1, 0]);
});

test('a dish without a category matches one with a category', () => {
    expect(getMatchIndexes([buildDish('Cola', 'Drinks')], [buildDish('Cola')])).toEqual([0]);
});

test('a renumbered dish matches within its category', () => {
    expect(getMatchIndexes([buildDish('Funghi', 'Pizza', '4')], [buildDish('Funghi', 'Pizza', '3')])).toEqual([0]);
});

test('uncategorized dishes with different numbers do not match', () => {
    expect(getMatchIndexes([buildDish('Chicken', null, '45')], [buildDish('Chicken', null, '12')])).toEqual([-1]);
});

describe('across categories', () => {
    const pizzas = ['Funghi', 'Diavola', 'Marinara'].map(name => buildDish(name, 'Pizza'));

    test('dishes match if the categories share most names', () => {
        const importedDishes = ['Funghi', 'Diavola', 'Bufala'].map(name => buildDish(name, 'Le pizze'));

        expect(getMatchIndexes(importedDishes, pizzas)).toEqual([0, 1, -1]);
    });

    test('dishes do not match if the categories share few names', () => {
        const importedDishes = ['Funghi', 'Carbonara'].map(name => buildDish(name, 'Pasta'));

        expect(getMatchIndexes(importedDishes, pizzas)).toEqual([-1, -1]);
    });
});

test('a known dish is matched at most once', () => {
    expect(getMatchIndexes([buildDish('Cola'), buildDish('Cola')], [buildDish('Cola')])).toEqual([0, -1]);
});

test('merging takes the price and dish number, and keeps the id, name and category', () => {
    const importedItem = buildMenuItem({name: 'MARGHERITA', category: 'Pizze', priceCents: 990, dishNumber: '1'});

    expect(mergeImportedItem(importedItem, margherita)).toEqual({...margherita, priceCents: 990, dishNumber: '1'});
});
