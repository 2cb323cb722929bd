import {expect, test} from './support/fixtures';
import {addReceiptPhoto} from './support/photos';

test('nobody but the orderer pays for a missing dish that the receipt charges', async ({office, openApp}) => {
    const {anna, ben, cara} = office;
    const order = await office.createDeliveredOrder(anna, [
        [ben, 800],
        [cara, 1000],
    ]);
    await ben.put(`/orders/${order.id}/arrivals`, {items: [{itemId: order.items[0]?.id, arrivedQuantity: 0}]});
    await cara.post(`/orders/${order.id}/arrivals/confirm`);
    const page = await openApp(anna, {path: `/orders/${order.id}/settle`});

    await page.getByRole('textbox', {name: 'Total paid, including tip'}).fill('18,50');
    await page.getByRole('button', {name: 'Move the other €0.50 into the service fee'}).click();
    await page.getByRole('button', {name: 'Settle €18.50'}).click();

    await expect(page.getByRole('button', {name: 'Request from Cara €10.50'})).toBeVisible();
    expect(await office.getBalances(anna)).toEqual({[cara.id]: 1050});
});

test('a correction for the only dish of a member also refunds their fees', async ({office, openApp}) => {
    const {anna, ben, cara} = office;
    const order = await office.createSettledOrder(
        anna,
        [
            [ben, 'Diavola'],
            [cara, 800],
        ],
        {deliveryFeeCents: 300},
    );
    const page = await openApp(anna, {path: `/orders/${order.id}/share`});

    await page.getByRole('button', {name: 'Add a correction'}).click();
    await page.getByRole('combobox', {name: 'Whose share?'}).selectOption('Ben Okafor');
    await page.getByRole('checkbox', {name: 'Diavola'}).click();
    await page.getByRole('button', {name: 'Save correction'}).click();

    await expect(page.getByText('Correction saved')).toBeVisible();
    expect(await office.getBalances(anna)).toEqual({[cara.id]: 950});
});

test('a member sees the receipt photo that the orderer adds after settling', async ({office, openApp}) => {
    const order = await office.createSettledOrder(office.anna, [[office.ben, 800]]);
    const path = `/orders/${order.id}/share`;
    const ordererPage = await openApp(office.anna, {path});

    await addReceiptPhoto(ordererPage, {width: 60, height: 80});

    const memberPage = await openApp(office.ben, {path});
    await memberPage.getByRole('button', {name: 'Receipt photos'}).click();
    await expect(memberPage.getByRole('button', {name: 'Photo 1'}).locator('img')).toHaveJSProperty('naturalWidth', 60);
});
