import type {Route} from '../../src/definitions/Route';
import type {Order} from '../../src/definitions/api';
import type {SceneContext} from './support/fixtures';
import {addMessage, PAYMENT_DETAILS} from './support/sampleData';
import type {ScenePage} from './support/ScenePage';

const PROFILE: Route = {name: 'Profile'};
const DELETION: Route = {name: 'AccountDeletion'};
const BLOCKED_MEMBERS: Route = {name: 'BlockedMembers'};
const REPORTS: Route = {name: 'Reports'};

export async function showProfileScenes(context: SceneContext): Promise<void> {
    const {office, openPage} = context;
    const {anna, ben, cara} = office;
    await anna.patch('/me', {...PAYMENT_DETAILS, quietWeekdays: [6, 7]});
    const [admin, member] = await Promise.all([
        openPage(anna, {tabName: 'Profile'}),
        openPage(ben, {tabName: 'Profile'}),
    ]);
    await member.showScene(PROFILE, 'no-payment-details', {expected: 'profile:payment.add'});
    await member.showScene(REPORTS, 'member', {expected: 'moderation:reports.adminsOnly.title'});
    await member.page.context().clearPermissions();
    await member.page.context().grantPermissions([]);
    await member.showScene(PROFILE, 'notifications-denied', {reload: true, expected: 'notifications:denied.title'});
    await showSettings(admin);

    await admin.showScene(DELETION, 'ready', {expected: 'profile:deletion.ready.title'});
    await admin.showScene(DELETION, 'dialog', {
        press: ['profile:deletion.submit'],
        expected: 'profile:deletion.confirm.message',
    });
    await admin.showRequestStates(DELETION, '/me/deletion-blockers');
    await office.createSettledOrder(anna, [[ben, 'Diavola']]);
    const order = await office.createDeliveredOrder(anna, [[cara, 'Margherita']]);
    await admin.showScene(DELETION, 'blocked', {reload: true, expected: 'profile:deletion.blockedHint'});
    await showModeration(admin, order, context);
}

async function showSettings(user: ScenePage): Promise<void> {
    for (const name of [
        'Profile',
        'Language',
        'QuietDays',
        'DataExport',
        'NameChange',
        'EmailChange',
        'Help',
    ] as const) {
        await user.showScene({name}, 'content');
    }
    await user.showScene({name: 'HelpArticle', params: {articleId: 'privacy'}}, 'privacy');
    await user.showScene({name: 'EmailChangeCode', params: {email: 'anna@berg.example'}}, 'empty', {
        below: {name: 'EmailChange'},
    });
    await user.showScene({name: 'Help'}, 'no-match', {fill: {'help:search': 'qqqq'}, expected: 'help:noResults.title'});
    await user.showScene({name: 'Help'}, 'search-results', {fill: {'help:search': 'IBAN'}});
    await user.showScene({name: 'NameChange'}, 'invalid', {
        fill: {'auth:displayName.label': ''},
        press: ['common:actions.save'],
        expected: 'common:validation.required',
    });
    await user.showScene({name: 'EmailChange'}, 'invalid', {
        fill: {'profile:email.new': 'anna@'},
        press: ['profile:email.submit'],
        expected: 'auth:email.invalid',
    });
    await user.showScene({name: 'DataExport'}, 'offline', {
        offline: true,
        press: ['profile:export.submit'],
        expected: 'errors:network_error',
    });
    await user.showScene(PROFILE, 'offline-snackbar', {
        offline: true,
        interact: () => user.getControl('switch', 'profile:theme.system').click(),
        expected: 'profile:notSaved',
    });
}

async function showModeration(admin: ScenePage, order: Order, {office}: SceneContext): Promise<void> {
    const {anna, ben, cara} = office;
    const author = {id: cara.id, displayName: 'Cara Rossi'};
    const report: Route = {
        name: 'Report',
        params: {targetType: 'member', targetId: cara.id, text: author.displayName, author},
    };
    await admin.showScene(BLOCKED_MEMBERS, 'empty', {expected: 'moderation:blocked.empty.title'});
    await admin.showScene(REPORTS, 'empty', {expected: 'moderation:reports.empty.title'});
    await admin.showScene(report, 'empty');
    await admin.showScene(report, 'invalid', {
        press: ['moderation:report.submit'],
        expected: 'moderation:report.reasonRequired',
    });
    await admin.showRequestStates(REPORTS, '/groups/*/reports');
    await admin.showRequestStates(BLOCKED_MEMBERS, '/me/blocked-users');

    await addMessage(cara, order, 'Half price on my online course, today only!');
    const {messages} = await ben.get<Order>(`/orders/${order.id}`);
    await ben.post(`${office.path}/reports`, {targetType: 'message', targetId: messages[0]?.id, reason: 'spam'});
    await ben.post(`${office.path}/reports`, {
        targetType: 'restaurant',
        targetId: office.restaurant.id,
        reason: 'other',
        comment: 'The phone number belongs to a private person.',
    });
    await anna.put(`/me/blocked-users/${cara.id}`);
    await admin.showScene(BLOCKED_MEMBERS, 'content', {reload: true, expected: 'moderation:unblock.button'});
    await admin.showScene(REPORTS, 'admin', {expected: 'moderation:reasons.spam'});
    await admin.showScene(REPORTS, 'remove-dialog', {
        press: ['moderation:removal.message.action'],
        expected: 'moderation:removal.message.message',
    });
}
