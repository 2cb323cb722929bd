import {ok} from 'node:assert';
import {randomUUID} from 'node:crypto';

import type * as Api from '../../../src/definitions/api';
import type {Office} from '../../support/Office';
import type {TestUser} from '../../support/TestUser';

export const FEES = {deliveryFeeCents: 290, serviceFeeCents: 110, tipCents: 400, discountCents: 200};

/** The IBAN is the published example for Germany. */
export const PAYMENT_DETAILS: Api.UserUpdate = {
    accountHolder: 'Anna Berg',
    iban: 'DE89370400440532013000',
    payLinkProvider: 'paypal',
    payLinkHandle: 'noonish-demo-anna',
    walletProvider: 'wero',
    walletAlias: 'anna@studionord.example',
};

export const SUSHI_BAR = {
    name: 'Sushi Kaito',
    cuisine: 'sushi',
    phone: '+49 30 23125 102',
    website: 'https://kaito.example',
    minOrderCents: 3000,
    favourite: true,
    menuItems: [
        {dishNumber: '1', name: 'Maki set, 18 pieces', priceCents: 1150, category: 'Lunch sets'},
        {dishNumber: '2', name: 'Chicken teriyaki bento', priceCents: 1350, category: 'Lunch sets'},
        {dishNumber: '3', name: 'California roll', priceCents: 690, category: 'Rolls'},
        {dishNumber: '4', name: 'Miso soup', priceCents: 350, category: 'Sides'},
        {dishNumber: '5', name: 'Edamame', priceCents: 450, category: 'Sides'},
    ],
} satisfies Api.RestaurantCreate;

/** Adds three restaurants to the office's pizzeria. Only `sushiBar` has a menu. */
export async function addRestaurants(
    office: Office,
): Promise<Record<'sushiBar' | 'saladBar' | 'curryHouse', Api.Restaurant>> {
    return {
        sushiBar: await office.addRestaurant(SUSHI_BAR),
        saladBar: await office.addRestaurant({name: 'Green Bowl', cuisine: 'salad', favourite: true}),
        curryHouse: await office.addRestaurant({name: 'Curry Mahal', cuisine: 'curry', minOrderCents: 2000}),
    };
}

/** Starts anna's order of €41.50 plus FEES, with items of all three members. */
export async function startPizzaOrder(office: Office): Promise<Api.Order> {
    const {anna, ben, cara} = office;
    const order = await office.startOrder(anna);
    await office.addItem(ben, order, 'Margherita', {note: 'Extra basil'});
    await office.addItem(ben, order, 'Lemonade');
    await office.addItem(anna, order, 'Diavola');
    await office.addItem(cara, order, 'Margherita');
    await office.addItem(cara, order, 'Tiramisù', {quantity: 2});
    return anna.patch(`/orders/${order.id}`, FEES satisfies Api.OrderUpdate);
}

export function getIdByName(records: {id: string; name: string}[], name: string): string {
    const record = records.find(candidate => candidate.name === name);
    ok(record, `records has no element named ${name}`);
    return record.id;
}

export async function addVotes(
    office: Office,
    poll: Api.Poll,
    restaurant: Api.Restaurant,
    {voters, volunteer}: {voters: TestUser[]; volunteer?: TestUser},
): Promise<void> {
    const optionId = poll.options.find(option => option.restaurant.id === restaurant.id)?.id;
    ok(optionId, `the poll has no option for ${restaurant.name}`);
    for (const voter of voters) {
        await office.submitOperation(voter, {type: 'add_vote', groupId: office.group.id, optionId});
    }
    await volunteer?.put(`/poll-options/${optionId}/volunteer`);
}

export function addMessage(author: TestUser, order: Api.Order, text: string): Promise<void> {
    return author.post(`/orders/${order.id}/messages`, {clientId: randomUUID(), text} satisfies Api.MessageInput);
}
