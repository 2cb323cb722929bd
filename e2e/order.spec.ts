import {expect, test} from './support/fixtures';

test('an item added offline reaches the orderer exactly once', async ({office, openApp}) => {
    const path = `/orders/${(await office.startOrder(office.anna)).id}`;
    const ordererPage = await openApp(office.anna, {path});
    const memberPage = await openApp(office.ben, {path});
    const addButton = memberPage.getByRole('button', {name: 'Add Diavola'});
    await ordererPage.getByRole('tab', {name: 'By dish'}).click();
    await expect(addButton).toBeVisible();

    await memberPage.context().setOffline(true);
    await addButton.click();
    await memberPage.getByRole('button', {name: 'Try sending now'}).click();
    await expect(memberPage.getByRole('button', {name: /Diavola.*Not sent yet/})).toBeVisible();
    await expect(ordererPage.getByRole('heading', {name: 'No dishes yet'})).toBeVisible();
    await memberPage.context().setOffline(false);

    await expect(memberPage.getByRole('button', {name: 'Done · 1 dish'})).toBeVisible();
    await expect(ordererPage.getByRole('button', {name: '1× No. 2 Diavola Ben €11.50'})).toBeVisible();
    expect((await office.getToday()).orders[0]?.items).toHaveLength(1);
});

test('closing the tab with an unsent item asks first', async ({office, openApp}) => {
    const page = await openApp(office.ben, {path: `/orders/${(await office.startOrder(office.anna)).id}`});
    const addButton = page.getByRole('button', {name: 'Add Diavola'});
    await expect(addButton).toBeVisible();
    await page.context().setOffline(true);
    await addButton.click();
    await expect(page.getByRole('button', {name: /Diavola.*Not sent yet/})).toBeVisible();

    const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({runBeforeUnload: true})]);

    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
});

for (const hasPreviousItems of [false, true]) {
    test(`a double tap adds one dish twice while the header ${hasPreviousItems ? 'shrinks' : 'grows'}`, async ({
        office,
        openApp,
    }) => {
        if (hasPreviousItems) {
            await office.createSettledOrder(office.anna, [[office.ben, 'Margherita']]);
        }
        const path = `/orders/${(await office.startOrder(office.anna)).id}`;
        const page = await openApp(office.ben, {path, viewport: {width: 390, height: 1400}});
        const addButton = page.getByRole('button', {name: 'Add Diavola'});
        await expect(addButton).toBeVisible();
        await expect(page.getByRole('button', {name: 'Add my usual'})).toBeVisible({visible: hasPreviousItems});

        await addButton.dblclick({delay: 150});

        await expect(page.getByRole('button', {name: /^2× Diavola/})).toBeVisible();
    });
}

test('pressing Enter twice on a dish’s plus button adds two', async ({office, openApp}) => {
    const page = await openApp(office.ben, {path: `/orders/${(await office.startOrder(office.anna)).id}`});

    await page.getByRole('button', {name: 'Add Diavola'}).press('Enter');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('button', {name: /^2× Diavola/})).toBeVisible();
});

test('a member’s item makes the order reach its minimum', async ({office, openApp}) => {
    const order = await office.startOrder(office.anna);
    await office.addItem(office.cara, order, 1200);
    const ordererPage = await openApp(office.anna, {path: `/orders/${order.id}`});
    const memberPage = await openApp(office.ben, {path: `/orders/${order.id}`});
    await ordererPage.getByRole('tab', {name: 'By person'}).click();
    await expect(ordererPage.getByText('€3.00 to go').filter({visible: true})).toBeVisible();

    await memberPage.getByRole('searchbox').fill('tiramisu');
    await memberPage.getByRole('button', {name: 'Add Tiramisù'}).click();

    await expect(ordererPage.getByText('Minimum reached').filter({visible: true})).toBeVisible();
});

test('a paid order is handed over, and its payer is reimbursed', async ({office, openApp}) => {
    const {anna, ben, cara} = office;
    const order = await office.createDeliveredOrder(anna, [[cara, 'Diavola']]);
    const ordererPage = await openApp(anna, {path: `/orders/${order.id}`});
    const recipientPage = await openApp(ben);

    await ordererPage.getByRole('button', {name: 'More options'}).click();
    await ordererPage.getByRole('button', {name: 'Hand over'}).click();
    await ordererPage.getByRole('combobox', {name: 'Who takes over?'}).selectOption('Ben Okafor');
    await ordererPage.getByRole('radio', {name: 'Yes, it’s paid'}).click();
    await ordererPage.getByRole('button', {name: 'Send offer'}).click();
    await recipientPage.getByRole('button', {name: 'Accept'}).click();
    await expect(ordererPage.getByText('Ben settles the bill once every dish is checked.')).toBeVisible();
    await office.settleOrder(ben, order);

    expect(await office.getBalances(ben)).toEqual({[anna.id]: -1150, [cara.id]: 1150});
});

test('the orderer gets from delivered to settled in three taps on Today', async ({office, openApp}) => {
    await office.createDeliveredOrder(office.anna, [[office.ben, 'Diavola']]);
    const page = await openApp(office.anna);

    await page.getByRole('button', {name: 'Everything arrived'}).click();
    await page.getByRole('button', {name: 'Settle the bill', exact: true}).click();
    await page.getByRole('button', {name: /^Settle.*€11.50/}).click();

    await expect.poll(() => office.getBalances(office.anna)).toEqual({[office.ben.id]: 1150});
});

test('a dish stays under the finger when adding it grows the list above', async ({office, openApp}) => {
    const menuItems = Array.from({length: 30}, (_, index) => ({name: `Roll ${index + 10}`, priceCents: 500}));
    const restaurant = await office.addRestaurant({name: 'Sushi Kaito', menuItems});
    const order = await office.startOrder(office.anna, {restaurantId: restaurant.id});
    await office.addItem(office.ben, order, 'Roll 10');
    const page = await openApp(office.ben, {path: `/orders/${order.id}`});
    const getRowTop = async () => (await page.getByRole('button', {name: /^Roll 12/}).boundingBox())?.y;
    const addButton = page.getByRole('button', {name: 'Add Roll 12'});
    await addButton.hover();
    const expectedTop = await getRowTop();

    await addButton.click();

    await expect(page.getByRole('button', {name: 'Done · 2 dishes'})).toBeVisible();
    await expect.poll(getRowTop).toBe(expectedTop);
});
