import type {Route as NetworkRoute} from '@playwright/test';
import moment from 'moment';

import type {Route} from '../../src/definitions/Route';
import type {Today} from '../../src/definitions/api';
import type {SceneContext} from './support/fixtures';
import {addMessage, FEES, startPizzaOrder, SUSHI_BAR} from './support/sampleData';
import type {ScenePage} from './support/ScenePage';

const TODAY: Route = {name: 'Today'};
const TODAY_URL = '/groups/*/today*';

export async function showTodayScenes(context: SceneContext): Promise<void> {
    const {office, timezone, createUser, openPage} = context;
    const nora = await createUser('Nora Lind');
    await nora.post('/groups', {name: 'Design team', timezone});
    await (await openPage(nora)).showScene(TODAY, 'setup-guide', {expected: 'today:setup.title'});

    const nextWeekday = moment((await office.getToday()).date)
        .add(1, 'day')
        .isoWeekday();
    await office.anna.patch(office.path, {orderWeekdays: [nextWeekday]});
    const [admin, member] = await Promise.all([openPage(office.anna), openPage(office.ben)]);
    await member.showScene(TODAY, 'no-lunch-member', {expected: 'today:empty.noLunch.member'});
    await admin.showScene(TODAY, 'no-lunch-admin', {expected: 'today:empty.noLunch.admin'});
    await member.showRequestStates(TODAY, TODAY_URL);
    await office.anna.patch(office.path, {
        orderWeekdays: [1, 2, 3, 4, 5, 6, 7],
        pollOpenTime: '12:30',
        deadlineTime: '13:00',
    });
    await member.showScene(TODAY, 'upcoming-poll', {reload: true, expected: 'today:empty.upcoming.message'});
    await office.anna.patch(office.path, {orderWeekdays: []});

    await showOrderStatuses(admin, member, context);
    await showOrderNotices(member, context);
}

async function showOrderStatuses(orderer: ScenePage, member: ScenePage, {office}: SceneContext): Promise<void> {
    async function showStatus(status: string): Promise<void> {
        await orderer.showScene(TODAY, `${status}-orderer`, {reload: true});
        await member.showScene(TODAY, `${status}-member`, {reload: true});
    }
    const order = await startPizzaOrder(office);
    await showStatus('collecting');
    await member.showScene(TODAY, 'offline-cached', {offline: true, expected: 'common:stale.offline'});
    for (const status of ['locked', 'ordered', 'delivered'] as const) {
        await office.setStatus(office.anna, order, status);
        await showStatus(status);
    }
    await office.settleOrder(office.anna, order, FEES);
    await showStatus('settled');

    const {id: restaurantId} = await office.addRestaurant(SUSHI_BAR);
    const sushiOrder = await office.startOrder(office.anna, {restaurantId});
    await office.addItem(office.ben, sushiOrder, 'Miso soup');
    await office.setStatus(office.anna, sushiOrder, 'cancelled');
    for (const [role, scenePage] of Object.entries({orderer, member})) {
        await scenePage.showScene(TODAY, `cancelled-${role}`, {
            reload: true,
            interact: () => scenePage.page.getByRole('radio', {name: SUSHI_BAR.name}).click(),
            expected: 'today:order.titles.cancelled',
        });
    }
}

async function showOrderNotices(member: ScenePage, {office}: SceneContext): Promise<void> {
    const {anna, ben, cara} = office;
    const order = await office.startOrder(cara, {mode: 'pickup', pickupTime: '13:00'});
    await member.showScene(TODAY, 'previous-items', {reload: true, expected: 'order:previousItems'});
    await office.submitOperation(ben, {
        type: 'set_opt_out',
        groupId: office.group.id,
        date: order.date,
        optedOut: true,
    });
    await member.showScene(TODAY, 'opted-out', {reload: true, expected: 'today:optOut.active'});

    await office.addItem(ben, order, 'Diavola');
    await addMessage(cara, order, 'My call runs late. Could you take over?');
    await cara.post(`/orders/${order.id}/handover`, {recipientId: ben.id});
    await member.showScene(TODAY, 'handover-offer', {reload: true, expected: 'order:handover.accept'});
    await cara.delete(`${office.path}/membership`);
    await member.showScene(TODAY, 'no-orderer', {reload: true, expected: 'order:steps.claim'});

    await anna.put(`/orders/${order.id}/orderer`);
    await office.setStatus(anna, order, 'locked', 'ordered');
    await member.showScene(TODAY, 'pickup', {reload: true, expected: 'today:order.pickupAt'});
    await member.showScene(TODAY, 'earlier-order', {
        stubs: {[TODAY_URL]: respondWithNextDay},
        expected: 'today:earlierOrders',
    });
    await ben.delete(`${office.path}/membership`);
    await member.showScene(TODAY, 'former-member', {reload: true, expected: 'today:formerMember.message'});
}

async function respondWithNextDay(route: NetworkRoute): Promise<void> {
    const today: Today = await (await route.fetch()).json();
    const date = moment(today.date).add(1, 'day').format('YYYY-MM-DD');
    await route.fulfill({json: {...today, date, orders: today.orders.filter(({status}) => status === 'ordered')}});
}
