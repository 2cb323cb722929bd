import type {Page} from '@playwright/test';

import type {Restaurant, RestaurantListItem} from '../src/definitions/api';
import {drawFlyer} from './support/drawFlyer';
import {expect, test} from './support/fixtures';
import type {Office} from './support/Office';
import {choosePhoto, type Photo} from './support/photos';

const IMPORT_TIMEOUT_MS = 60_000;

async function openNewMenu(page: Page, name: string) {
    await page.getByRole('button', {name: 'Add restaurant'}).click();
    await page.getByLabel('Restaurant name').fill(name);
    await page.getByRole('button', {name: 'Continue to the menu'}).click();
}

async function importPhoto(page: Page, photo: Photo) {
    await choosePhoto(page, photo);
    await expect(page.getByRole('heading', {name: 'Review menu'})).toBeVisible({timeout: IMPORT_TIMEOUT_MS});
}

async function getMenuItems(office: Office, restaurantName: string) {
    const restaurants = await office.anna.get<RestaurantListItem[]>(`${office.path}/restaurants`);
    const restaurantId = restaurants.find(({name}) => name === restaurantName)?.id;
    return (await office.anna.get<Restaurant>(`/restaurants/${restaurantId}`)).menuItems;
}

test('a flyer photo becomes the menu of a new restaurant', async ({office, openApp, page: flyerPage}) => {
    const photo = await drawFlyer(flyerPage, {
        Curries: {'Butter chicken': '11,90 €', 'Chana masala': '9,50 €', 'Lamb korma': '13,50 €'},
        Sides: {'Garlic naan': '3,20 €', Samosa: '4,50 €'},
    });
    const page = await openApp(office.ben, {path: '/restaurants'});
    await openNewMenu(page, 'Curry Corner');

    await importPhoto(page, photo);
    await page.getByRole('checkbox', {name: 'Lamb korma'}).click();
    await page.getByLabel('Price of Samosa').fill('4,8');
    await page.getByRole('button', {name: 'Save 4 dishes'}).click();

    await expect(page.getByRole('button', {name: /Curry Corner.*4 dishes/})).toBeVisible();
    expect(await getMenuItems(office, 'Curry Corner')).toMatchObject([
        {name: 'Butter chicken', priceCents: 1190, category: 'Curries'},
        {name: 'Chana masala', priceCents: 950, category: 'Curries'},
        {name: 'Garlic naan', priceCents: 320, category: 'Sides'},
        {name: 'Samosa', priceCents: 480, category: 'Sides'},
    ]);
});

test('a newer flyer updates prices and adds no duplicates', async ({office, openApp, page: flyerPage}) => {
    const photo = await drawFlyer(flyerPage, {Pizze: {MARGHERITA: '9,90 €', DIAVOLA: '11,50 €', MARINARA: '8,00 €'}});
    const [margherita, ...otherItems] = office.restaurant.menuItems;
    const page = await openApp(office.ben, {path: `/restaurants/${office.restaurant.id}`});
    await page.getByRole('button', {name: 'Edit menu'}).click();

    await importPhoto(page, photo);
    await page.getByRole('button', {name: 'Save 3 dishes'}).click();

    await expect(page.getByText('Pizzeria Lucia is saved')).toBeVisible();
    expect(await getMenuItems(office, 'Pizzeria Lucia')).toEqual([{...margherita, priceCents: 990}, ...otherItems]);
});

test('consecutive dishes are entered with the keyboard alone', async ({office, openApp}) => {
    const page = await openApp(office.ben, {path: '/restaurants'});
    await openNewMenu(page, 'Taquería Sol');
    await page.getByRole('button', {name: 'Type dishes'}).click();

    for (const [name, price] of Object.entries({Taco: '4,5', Burrito: '9', Nachos: '6.20'})) {
        await expect(page.getByLabel('Dish', {exact: true})).toBeFocused();
        await page.keyboard.type(`${name}\n`);
        await expect(page.getByLabel('Price')).toBeFocused();
        await page.keyboard.type(`${price}\n`);
        await expect(page.getByText(`${name} added`)).toBeVisible();
    }
    await page.getByRole('button', {name: 'Save restaurant'}).click();

    await expect(page.getByText('Taquería Sol is saved')).toBeVisible();
    expect(await getMenuItems(office, 'Taquería Sol')).toMatchObject([
        {name: 'Taco', priceCents: 450},
        {name: 'Burrito', priceCents: 900},
        {name: 'Nachos', priceCents: 620},
    ]);
});

test('a price keeps the digits that are typed before the timers of its focus event run', async ({office, openApp}) => {
    const page = await openApp(office.ben, {path: '/restaurants'});
    await openNewMenu(page, 'Taquería Sol');
    await page.getByRole('button', {name: 'Type dishes'}).click();
    await expect(page.getByLabel('Dish', {exact: true})).toBeFocused();
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);

    await page.getByLabel('Price').focus();
    await page.keyboard.type('6.');
    await page.clock.runFor(10);
    await page.keyboard.type('20');

    await expect(page.getByLabel('Price')).toHaveValue('6.20');
});

test('typing into a pressed price replaces it', async ({office, openApp}) => {
    const page = await openApp(office.ben, {path: '/restaurants'});
    await openNewMenu(page, 'Taquería Sol');
    await page.getByRole('button', {name: 'Type dishes'}).click();
    await page.getByLabel('Price').fill('9.50');
    await page.getByLabel('Dish', {exact: true}).click();

    await page.getByLabel('Price').click();
    await page.keyboard.type('6.20');

    await expect(page.getByLabel('Price')).toHaveValue('6.20');
});
