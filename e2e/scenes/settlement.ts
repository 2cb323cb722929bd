import {randomUUID} from 'node:crypto';

import type {Route} from '../../src/definitions/Route';
import type {Order} from '../../src/definitions/api';
import {drawFlyer} from '../support/drawFlyer';
import type {Office} from '../support/Office';
import type {SceneContext} from './support/fixtures';
import {FEES, getIdByName, PAYMENT_DETAILS, startPizzaOrder} from './support/sampleData';
import type {ScenePage} from './support/ScenePage';

type SettlementContext = {office: Office; order: Order; orderer: ScenePage; member: ScenePage};

export async function showSettlementScenes({office, openPage}: SceneContext): Promise<void> {
    await office.anna.patch('/me', PAYMENT_DETAILS);
    const order = await startPizzaOrder(office);
    const [orderer, member] = await Promise.all([openPage(office.anna), openPage(office.ben)]);
    const context = {office, order, orderer, member};
    await showUnsettledOrder(context);
    await showSettledOrder(context);
    await showReceipts(context);

    const emptyOrder = await office.startOrder(office.anna);
    await member.showScene({name: 'MyShare', params: {orderId: emptyOrder.id}}, 'empty', {reload: true});
    for (const name of ['MyShare', 'Settle'] as const) {
        await orderer.showRequestStates({name, params: {orderId: randomUUID()}}, '/orders/*');
    }
}

async function showUnsettledOrder({office, order, orderer, member}: SettlementContext): Promise<void> {
    const settle: Route = {name: 'Settle', params: {orderId: order.id}};
    await member.showScene({name: 'MyShare', params: {orderId: order.id}}, 'estimate', {
        expected: 'settlement:myShare.estimateNotice',
    });
    await orderer.showScene(settle, 'fees-only', {expected: 'settlement:fees.hint'});
    await office.setStatus(office.anna, order, 'locked', 'delivered');
    await orderer.showScene(settle, 'unchecked-items', {reload: true, expected: 'settlement:unchecked.message'});

    await office.anna.post(`/orders/${order.id}/arrivals/confirm`);
    await orderer.showScene(settle, 'ready', {reload: true});
    await orderer.showScene(settle, 'difference', {
        fill: {'settlement:receiptTotal.label': '48.50'},
        expected: 'settlement:shares.matchesReceipt',
    });
    await orderer.showScene(settle, 'invalid', {
        fill: {'settlement:fees.tipCents': '4.5.0', 'settlement:receiptTotal.label': '48.50'},
        expected: orderer.page.locator('[aria-invalid=true]'),
    });

    const items = [{itemId: getIdByName(order.items, 'Lemonade'), arrivedQuantity: 0}];
    await office.anna.put(`/orders/${order.id}/arrivals`, {items});
    await orderer.showScene(settle, 'missing-item-charged', {
        reload: true,
        fill: {'settlement:receiptTotal.label': '47.50'},
        expected: 'settlement:shares.matchesReceipt',
    });
}

async function showSettledOrder({office, order, orderer, member}: SettlementContext): Promise<void> {
    const {anna, ben} = office;
    const myShare: Route = {name: 'MyShare', params: {orderId: order.id}};
    const params = {orderId: order.id, userId: ben.id};
    await office.settleOrder(anna, order, {
        ...FEES,
        receiptTotalCents: 4750,
        diffMode: 'explain',
        diffNote: 'They charged for the missing lemonade.',
    });
    await member.showScene(myShare, 'settled-member', {reload: true, expected: 'settlement:receipt.settled'});
    await orderer.showScene(myShare, 'settled-orderer', {reload: true, expected: 'settlement:receipt.settled'});
    await orderer.showScene({name: 'MemberShare', params}, 'content');
    await orderer.showScene({name: 'Correction', params}, 'empty', {below: myShare});
    await orderer.showScene({name: 'Correction', params}, 'invalid', {
        below: myShare,
        press: ['settlement:correction.save'],
        expected: 'common:validation.required',
    });
    await anna.post(`/orders/${order.id}/corrections`, {
        clientId: randomUUID(),
        userId: ben.id,
        amountCents: -200,
        note: 'The pizza was cold',
    });
    await member.showScene(myShare, 'corrected', {reload: true, expected: 'settlement:receipt.corrections'});
    await member.showScene(myShare, 'report-note', {press: ['moderation:report.action.note']});
}

async function showReceipts({order, orderer, member}: SettlementContext): Promise<void> {
    const route: Route = {name: 'Receipts', params: {orderId: order.id}};
    await orderer.showScene(route, 'empty', {expected: 'settlement:receipts.empty.title'});
    await orderer.showScene(route, 'orderer', {
        interact: () => uploadReceipt(orderer),
        expected: 'settlement:receipts.photo',
    });
    await member.showScene(route, 'member', {reload: true, expected: 'settlement:receipts.zoomHint'});
}

async function uploadReceipt(orderer: ScenePage): Promise<void> {
    const photoPage = await orderer.page.context().newPage();
    const photo = await drawFlyer(photoPage, {
        'Pizzeria Lucia': {Food: '41,50 €', 'Fees and tip': '6,00 €', Total: '47,50 €'},
    });
    await photoPage.close();
    await orderer.pressButton('settlement:receipts.add');
    const [fileChooser] = await Promise.all([
        orderer.page.waitForEvent('filechooser'),
        orderer.pressButton('common:photo.choose'),
    ]);
    await fileChooser.setFiles(photo);
}
