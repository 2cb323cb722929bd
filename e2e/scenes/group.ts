import type {Route} from '../../src/definitions/Route';
import {formatInstantAfter} from '../support/Office';
import type {SceneContext} from './support/fixtures';
import {addRestaurants} from './support/sampleData';
import type {ScenePage} from './support/ScenePage';

const SETTINGS: Route = {name: 'GroupSettings'};
const MEMBERS: Route = {name: 'Members'};
const INVITE: Route = {name: 'GroupInvite'};

export async function showGroupScenes(context: SceneContext): Promise<void> {
    const {office, timezone, createUser, createMember, openPage} = context;
    await addRestaurants(office);
    // The poll opens after the scenes' local time, so no weekday has an automatic poll in progress.
    await office.anna.patch(office.path, {
        domainDiscovery: true,
        orderWeekdays: [2, 5],
        pollOpenTime: '12:30',
        deadlineTime: '13:00',
    });
    await createMember('Priya Nair');
    await (await createUser('Nora Lind')).post(`${office.path}/join-requests`);

    const admin = await openPage(office.anna);
    await showSettingsSheets(admin, context);
    await showSettings(admin);
    await admin.showRequestStates(SETTINGS, office.path);
    await admin.showRequestStates(INVITE, office.path);
    await showMembers(admin);
    await office.anna.post('/groups', {name: 'Thursday breakfast club', timezone});
    await admin.showScene({name: 'GroupSwitcher'}, 'two-groups', {reload: true});

    const member = await openPage(office.ben);
    await member.showScene(SETTINGS, 'member', {expected: 'group:settings.readOnly'});
    await member.showScene(MEMBERS, 'member');
    await member.showScene(INVITE, 'member', {below: MEMBERS});
    await member.showScene(SETTINGS, 'leave-dialog', {press: ['group:leave.action'], expected: 'group:leave.message'});

    await office.anna.patch(office.path, {fixedRestaurantId: office.restaurant.id, fixedWeekdays: [5]});
    await admin.showScene(SETTINGS, 'fixed-restaurant', {reload: true, expected: 'schedule:fixedRestaurant.someDays'});
}

async function showSettingsSheets(admin: ScenePage, {office, timezone}: SceneContext): Promise<void> {
    const below = SETTINGS;
    const initialDates = [7, 8, 9, 21].map(dayCount => formatInstantAfter(dayCount * 24 * 60).slice(0, 10));
    const timezoneSheet: Route = {name: 'Timezone', params: {timezone}};
    await admin.showScene({name: 'FixedRestaurant', params: {restaurantId: office.restaurant.id}}, 'selected', {below});
    await admin.showScene({name: 'OrderWindow', params: {orderWindowMinutes: 20}}, 'content', {below});
    await admin.showScene({name: 'SkippedDates', params: {initialDates: []}}, 'empty', {below});
    await admin.showScene({name: 'SkippedDates', params: {initialDates}}, 'content', {below});
    await admin.showScene(timezoneSheet, 'content', {below});
    await admin.showScene(timezoneSheet, 'no-match', {
        below,
        fill: {'schedule:timezone.search': 'qqqq'},
        expected: 'schedule:timezone.noMatch',
    });
    await admin.showScene(INVITE, 'admin', {below});
    await admin.showScene(INVITE, 'regenerate-dialog', {
        below,
        press: ['group:invite.regenerate.action'],
        expected: 'group:invite.regenerate.title',
    });
}

async function showSettings(admin: ScenePage): Promise<void> {
    const editor: Route = {name: 'GroupEditor'};
    await admin.showScene(SETTINGS, 'admin');
    await admin.showScene(SETTINGS, 'invalid', {
        fill: {'schedule:deadlineTime': '09:00'},
        expected: 'errors:schedule_deadline_too_early',
    });
    await admin.showScene(editor, 'content', {below: SETTINGS});
    await admin.showScene(editor, 'invalid', {
        fill: {'group:details.name': ''},
        press: ['common:actions.save'],
        expected: 'common:validation.required',
    });
    await admin.showScene(editor, 'discard-dialog', {
        fill: {'group:details.name': 'Studio Süd'},
        press: ['navigation:close'],
        expected: 'navigation:discard.title',
    });
}

async function showMembers(admin: ScenePage): Promise<void> {
    await admin.showScene(MEMBERS, 'admin', {expected: 'group:requests.title'});
    await admin.showScene(MEMBERS, 'actions', {
        press: ['group:members.manage'],
        expected: 'group:members.remove.action',
    });
    await admin.showScene(MEMBERS, 'remove-dialog', {
        press: ['group:members.manage', 'group:members.remove.action'],
        expected: 'group:members.remove.message',
    });
    await admin.showRequestStates(MEMBERS, '/groups/*/members');
}
