import {
    applyMenuChanges,
    getNextDishNumber,
    NO_MENU_CHANGES,
    removeMenuItem,
    upsertMenuItems,
} from '../../src/entities/menuChanges';
import {buildMenuItem, margherita, tiramisu} from '../../test/factories';

const savedItems = [margherita, tiramisu];
const cola = buildMenuItem({name: 'Cola'});
const repricedMargherita = {...margherita, priceCents: 990};

test('an updated item keeps its index, and a new item is appended', () => {
    const changes = upsertMenuItems(NO_MENU_CHANGES, savedItems, [cola, repricedMargherita]);

    expect(applyMenuChanges(changes, savedItems)).toEqual([repricedMargherita, tiramisu, cola]);
});

test('reverting an edit leaves no change', () => {
    const changes = upsertMenuItems(NO_MENU_CHANGES, savedItems, [repricedMargherita]);

    expect(upsertMenuItems(changes, savedItems, [{...margherita}])).toEqual(NO_MENU_CHANGES);
});

test('removing an unsaved item leaves no change', () => {
    const changes = upsertMenuItems(NO_MENU_CHANGES, savedItems, [cola]);

    expect(removeMenuItem(changes, savedItems, cola.id)).toEqual(NO_MENU_CHANGES);
});

test('restoring a removed item leaves no change', () => {
    const changes = removeMenuItem(NO_MENU_CHANGES, savedItems, margherita.id);

    expect(upsertMenuItems(changes, savedItems, [margherita])).toEqual(NO_MENU_CHANGES);
});

test('changes apply to a menu that another member has extended', () => {
    const changes = removeMenuItem(NO_MENU_CHANGES, savedItems, margherita.id);

    expect(applyMenuChanges(changes, [...savedItems, cola])).toEqual([tiramisu, cola]);
});

test.each([
    ['9', '10'],
    ['P07', 'P08'],
    ['12a', null],
    [null, null],
])('the dish number after %s is %s', (dishNumber, expectedNumber) => {
    expect(getNextDishNumber(dishNumber)).toBe(expectedNumber);
});
