import {act} from '@testing-library/react-native';

import type {Balances, Order} from '../../../src/definitions/api';
import {addItem} from '../../../src/services/outbox/operations';
import {setNetworkConnected} from '../../../test/device';
import {buildShare, jonas, mia, priya, START_TIME} from '../../../test/factories';
import {buildBalance, buildPaymentRequest} from '../../../test/ledgerFactories';
import {overlay, pressButton, visibleScreen} from '../../../test/navigation';
import {miaItem, openOrderScreen, priyaItem} from './openOrderScreen';

function openAsMember(fields: Partial<Order> = {}, ledger: Partial<Balances> = {}) {
    return openOrderScreen('share', fields, {user: mia, balances: {balances: [], paymentRequests: [], ...ledger}});
}

/** The accessible element that holds `title` and its amount. */
async function findLine(title: string) {
    let element = (await visibleScreen.findAllByText(title)).at(-1);
    do {
        element = element?.parent ?? undefined;
    } while (element && !element.props.accessible);
    return element;
}

describe('a member', () => {
    test('sees the discount apart from the fees', async () => {
        await openAsMember({shares: [buildShare({feesCents: 150, discountCents: 50, totalCents: 1100})]});

        expect(await findLine('Delivery, service and tip')).toHaveTextContent(/€2\.00$/);
        expect(await findLine('Discount')).toHaveTextContent(/-€0\.50$/);
    });

    test('sees a missing unit at no cost', async () => {
        await openAsMember({items: [{...miaItem, quantity: 3, arrivedQuantity: 2}]});

        expect(await findLine('2× Margherita')).toHaveTextContent(/€19\.00$/);
        expect(await findLine('1× Margherita · Didn’t arrive')).toHaveTextContent(/€0\.00$/);
    });

    test('sees a correction and the corrected total', async () => {
        await openAsMember({
            corrections: [
                {id: 'c1', userId: mia.id, amountCents: -5, note: 'Cold', itemId: null, createdAt: START_TIME},
            ],
        });

        expect(await findLine('Cold')).toHaveTextContent(/-€0\.05$/);
        expect(await findLine('This lunch')).toHaveTextContent(/€9\.45$/);
    });

    test('sees the explanation of a difference', async () => {
        await openAsMember({receiptTotalCents: 1450, diffMode: 'explain', diffNote: 'Bag fee'});

        expect(visibleScreen.getByText('The receipt was €1.00 higher. Jonas covers that.')).toBeOnTheScreen();
        expect(visibleScreen.getByText('Bag fee')).toBeOnTheScreen();
    });

    test('is offered to pay the net debt', async () => {
        await openAsMember({}, {balances: [buildBalance(jonas, -550)]});

        expect(await findLine('Other lunches and payments')).toHaveTextContent(/-€4\.00$/);
        expect(visibleScreen.getByRole('button', {name: 'Pay Jonas €5.50'})).toBeEnabled();
    });

    test('is not offered to pay twice', async () => {
        const paymentRequests = [buildPaymentRequest({status: 'marked_paid', amountCents: 950})];
        await openAsMember({}, {balances: [buildBalance(jonas, -950)], paymentRequests});

        expect(await visibleScreen.findByText('€9.50 not confirmed yet')).toBeOnTheScreen();
        expect(visibleScreen.queryByRole('button', {name: /^Pay/})).toBeNull();
    });

    test('who paid the restaurant sees the total as owed to them', async () => {
        await openAsMember({paidById: mia.id}, {balances: [buildBalance(jonas, 400)]});

        expect(await findLine('You paid the restaurant')).toHaveTextContent(/-€13\.50$/);
        expect(await findLine('Jonas owes you')).toHaveTextContent(/€4\.00/);
    });

    test('who paid the restaurant is offered to request the money from the orderer', async () => {
        await openAsMember({paidById: mia.id}, {balances: [buildBalance(jonas, 400)]});

        expect(await visibleScreen.findByRole('button', {name: 'Request from Jonas €4.00'})).toBeEnabled();
    });

    test('sees an estimate before the settlement', async () => {
        await openAsMember({status: 'ordered'});

        expect(await findLine('My share so far')).toHaveTextContent(/€9\.50$/);
    });

    test('sees no total while an item is unsent', async () => {
        const {server, store, order} = await openAsMember({status: 'collecting'});
        await setNetworkConnected(server, false);

        await act(async () => store.dispatch(addItem(order, priyaItem)));

        expect(await visibleScreen.findByText('Your total follows once your dishes are sent.')).toBeOnTheScreen();
        expect(visibleScreen.queryByText('My share so far')).toBeNull();
    });

    test.each<[Partial<Order>, string]>([
        [{status: 'cancelled'}, 'This order was cancelled.'],
        [{items: []}, 'You have no dishes in this order.'],
    ])('has nothing to pay for an order with %j', async (fields, expectedMessage) => {
        await openAsMember(fields);

        expect(visibleScreen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('the orderer', () => {
    test('opens the share of another member', async () => {
        await openOrderScreen('share');

        await pressButton(/Priya/);

        expect(await findLine('1× Tiramisù')).toHaveTextContent(/€4\.00$/);
    });

    test('requests payment from the members of the order', async () => {
        const route = 'POST /groups/:groupId/payment-requests';
        const balances = {balances: [buildBalance(mia, 950), buildBalance(priya, 400)], paymentRequests: []};
        const {server} = await openOrderScreen('share', {items: [miaItem], shares: [buildShare()]}, {balances});
        server.setRoute(route, () => []);

        await pressButton('Request from Mia €9.50');

        expect(await overlay.findByText('Payment requested from Mia')).toBeOnTheScreen();
        expect(server.getRequestBodies(route)).toEqual([{debtorIds: [mia.id]}]);
    });

    test('sees who still has to pay', async () => {
        const paymentRequests = [buildPaymentRequest({amountCents: 950})];
        await openOrderScreen('share', {}, {balances: {balances: [buildBalance(mia, 950)], paymentRequests}});

        expect(await findLine('Mia')).toHaveTextContent(/requested/);
        expect(await findLine('Priya')).toHaveTextContent(/nothing open/);
    });

    test('is offered to pay the member who paid the restaurant', async () => {
        await openOrderScreen(
            'share',
            {paidById: mia.id},
            {balances: {balances: [buildBalance(mia, -400)], paymentRequests: []}},
        );

        expect(await visibleScreen.findByRole('button', {name: 'Pay Mia €4.00'})).toBeEnabled();
    });

    test('reaches the fees before delivery', async () => {
        await openOrderScreen('share', {status: 'ordered'});

        await pressButton('Edit fees');

        expect(await visibleScreen.findByRole('button', {name: 'Save fees'})).toBeEnabled();
    });
});
