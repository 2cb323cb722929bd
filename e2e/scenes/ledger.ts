import {randomUUID} from 'node:crypto';

import type {Route as NetworkRoute} from '@playwright/test';

import type {Route} from '../../src/definitions/Route';
import type {MonthlySpending, PaymentRequest} from '../../src/definitions/api';
import type {SceneContext} from './support/fixtures';
import {FEES, PAYMENT_DETAILS} from './support/sampleData';
import type {ScenePage} from './support/ScenePage';

const LEDGER: Route = {name: 'Ledger'};
const ENTRIES: Route = {name: 'LedgerEntries'};
const DETAILS: Route = {name: 'PaymentDetails'};
const MONTHLY_CENTS = [8420, 10_350, 6180, 11_240, 9470];

export async function showLedgerScenes(context: SceneContext): Promise<void> {
    const {office, createMember, openPage} = context;
    const {anna, ben, cara} = office;
    const debtor = await openPage(ben, {tabName: 'Ledger'});
    await debtor.showScene(LEDGER, 'empty', {expected: 'ledger:empty.title'});
    await debtor.showScene(ENTRIES, 'empty', {expected: 'ledger:entries.empty.title'});
    await debtor.showScene({name: 'MemberProfile', params: {userId: anna.id}}, 'no-balance', {
        expected: 'ledger:pairBalance.zero',
    });
    await debtor.showScene({name: 'Pay', params: {userId: anna.id}}, 'no-debt', {expected: 'ledger:pay.noDebt.title'});
    await debtor.showScene(DETAILS, 'empty');
    await debtor.showScene(DETAILS, 'invalid', {
        fill: {'ledger:details.iban': 'DE8937040044'},
        press: ['common:actions.save'],
        expected: debtor.page.locator('[aria-invalid=true]').first(),
    });
    await debtor.showRequestStates(LEDGER, '/groups/*/balances');
    await debtor.showRequestStates(ENTRIES, '/groups/*/ledger-entries*');
    for (const name of ['MemberProfile', 'Pay'] as const) {
        await debtor.showRequestStates({name, params: {userId: anna.id}}, '/groups/*/members/*');
    }

    const priya = await createMember('Priya Nair');
    await anna.patch('/me', PAYMENT_DETAILS);
    await office.createSettledOrder(
        anna,
        [
            [ben, 'Diavola'],
            [cara, 'Margherita'],
            [priya, 'Marinara'],
        ],
        FEES,
    );
    await office.createSettledOrder(ben, [
        [anna, 'Tiramisù'],
        [priya, 'Diavola'],
    ]);
    await office.createSettledOrder(cara, [[ben, 'Insalata mista']]);
    await ben.post(`${office.path}/cash-payments`, {clientId: randomUUID(), debtorId: priya.id, amountCents: 500});
    await anna.post(`${office.path}/payment-requests`, {debtorIds: [ben.id]});
    await priya.post(`${office.path}/payments`, {creditorId: anna.id, amountCents: 1000});
    await showCreditorViews(await openPage(anna, {tabName: 'Ledger'}), ben.id);
    await showDebtorViews(debtor, context);
}

async function showCreditorViews(creditor: ScenePage, userId: string): Promise<void> {
    const below: Route = {name: 'MemberProfile', params: {userId}};
    const cash: Route = {name: 'DebtReduction', params: {userId, kind: 'cash'}};
    await creditor.showScene(LEDGER, 'creditor', {expected: 'ledger:requests.question'});
    await creditor.showScene(DETAILS, 'content');
    await creditor.showScene(below, 'creditor', {expected: 'ledger:pairBalance.positive'});
    await creditor.showScene({name: 'DebtReduction', params: {userId, kind: 'writeOff'}}, 'write-off', {below});
    await creditor.showScene(cash, 'cash', {below});
    await creditor.showScene(cash, 'invalid', {
        below,
        fill: {'ledger:pay.amount': '99'},
        press: ['ledger:debtReduction.cash.action'],
        expected: creditor.page.locator('[aria-invalid=true]'),
    });
}

async function showDebtorViews(debtor: ScenePage, {office}: SceneContext): Promise<void> {
    const {anna, ben, cara} = office;
    const pay: Route = {name: 'Pay', params: {userId: anna.id}};
    await debtor.showScene(ENTRIES, 'content', {reload: true});
    await debtor.showScene(LEDGER, 'debtor', {
        stubs: {'/groups/*/monthly-spending': respondWithEarlierMonths},
        expected: 'ledger:requests.title',
    });
    await debtor.showScene({name: 'MemberProfile', params: {userId: anna.id}}, 'debtor', {
        expected: 'ledger:pairBalance.negative',
    });
    await debtor.showScene({name: 'Pay', params: {userId: cara.id}}, 'no-details', {
        expected: 'ledger:pay.noDetails.title',
    });
    await debtor.showScene(pay, 'content', {expected: 'ledger:pay.qrCode.title'});
    await debtor.showScene(pay, 'partial-amount', {
        interact: () => debtor.pressButton('ledger:pay.changeAmount'),
        fill: {'ledger:pay.amountPaid': '5'},
    });

    const request = await ben.post<PaymentRequest>(`${office.path}/payments`, {creditorId: anna.id, amountCents: 950});
    await debtor.showScene(pay, 'unconfirmed', {reload: true, expected: 'ledger:pay.waiting.title'});
    await anna.put(`/payment-requests/${request.id}/status`, {status: 'rejected', amountCents: request.amountCents});
    await debtor.showScene(pay, 'rejected', {reload: true, expected: 'ledger:pay.rejected.message'});
}

async function respondWithEarlierMonths(route: NetworkRoute): Promise<void> {
    const months: MonthlySpending[] = await (await route.fetch()).json();
    await route.fulfill({
        json: months.map(({month, amountCents}, index) => ({month, amountCents: MONTHLY_CENTS[index] ?? amountCents})),
    });
}
