import {fireEvent} from '@testing-library/react-native';

import type {Member} from '../../../src/definitions/api';
import {advanceTimers, POLL_INTERVAL_MS, setNetworkConnected} from '../../../test/device';
import {jonas, mia, priya} from '../../../test/factories';
import {overlay, pressButton, pressOverlayButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {requireFound} from '../../../test/server/routing';

const UPDATE_ROUTE = 'PATCH /groups/:groupId/members/:userId';

function buildMember(displayName: string, fields: Partial<Member> = {}): Member {
    return {id: displayName.replace(' ', '-'), displayName, role: 'member', status: 'active', email: null, ...fields};
}

const buildPendingMember = (displayName = 'Nora Lind') =>
    buildMember(displayName, {status: 'pending', email: 'nora@studionord.example'});

async function renderMembers(otherMembers: Member[] = [], {user = jonas, link = '/members'} = {}) {
    const members = [
        buildMember('Jonas Weber', {id: jonas.id, role: 'admin'}),
        buildMember('Mia Keller', {id: mia.id}),
        buildMember('Priya Nair', {id: priya.id}),
        ...otherMembers,
    ];
    const server = new InMemoryServer();
    server.updateToday({pendingMemberCount: members.filter(({status}) => status === 'pending').length});
    server.setRoute('GET /groups/:groupId/members', () =>
        members.filter(({status}) => status === 'active' || status === 'pending'),
    );
    server.setRoute(UPDATE_ROUTE, ({params, body}) => {
        Object.assign(requireFound(members.find(({id}) => id === params.userId)), body);
    });
    await renderApp({server, user, link});
    return {server, members};
}

test('Group Settings leads to the pending requests, which come first', async () => {
    await renderMembers([buildPendingMember()], {link: '/group'});

    await pressButton('Review 1 request to join');

    expect(await visibleScreen.findByText('nora@studionord.example')).toBeOnTheScreen();
    expect(visibleScreen.getAllByText(/Nora Lind|Jonas Weber/)[0]).toHaveTextContent('Nora Lind');
});

test.each([
    ['Approve Nora Lind', 'Nora Lind is in', '4 members'],
    ['Decline Nora Lind', 'Request from Nora Lind declined', '3 members'],
])('"%s" resolves the request', async (buttonName, expectedMessage, expectedCount) => {
    await renderMembers([buildPendingMember()]);

    await pressButton(buttonName);

    expect(await overlay.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await visibleScreen.findByText(expectedCount)).toBeOnTheScreen();
    expect(visibleScreen.queryByText('Waiting for approval')).toBeNull();
});

test('a new request appears while the list is open', async () => {
    const {server, members} = await renderMembers();
    await visibleScreen.findByText('3 members');

    members.push(buildPendingMember());
    server.updateToday({pendingMemberCount: 1});
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('Waiting for approval')).toBeOnTheScreen();
});

test('a request that another admin has decided is reported, and the list is refreshed', async () => {
    const nora = buildPendingMember();
    const {server} = await renderMembers([nora]);
    await visibleScreen.findByText('Waiting for approval');
    nora.status = 'active';
    server.updateToday({pendingMemberCount: 0});
    server.setRouteError(UPDATE_ROUTE, 409, 'join_request_resolved');

    await pressButton('Decline Nora Lind');

    expect(await overlay.findByText('That request has already been answered.')).toBeOnTheScreen();
    expect(await visibleScreen.findByText('4 members')).toBeOnTheScreen();
});

test('requests beyond the first ten are shown on demand', async () => {
    await renderMembers(Array.from({length: 11}, (_value, index) => buildPendingMember(`Applicant ${index}`)));
    await visibleScreen.findByText('11 requests');
    expect(visibleScreen.queryByText('Applicant 10')).toBeNull();

    await pressButton('Show more requests');

    expect(visibleScreen.getByText('Applicant 10')).toBeOnTheScreen();
});

test.each([
    ['Make admin', 'member', 'admin'],
    ['Remove admin rights', 'admin', 'member'],
] as const)('"%s" changes the role', async (actionName, role, expectedRole) => {
    const omar = buildMember('Omar Haddad', {role});
    await renderMembers([omar]);

    await pressButton('Manage Omar Haddad');
    await pressOverlayButton(actionName);

    await overlay.findByText(/^Omar Haddad is .* an admin$/);
    expect(omar.role).toBe(expectedRole);
});

test('a member is removed after a confirmation', async () => {
    await renderMembers();

    await pressButton('Manage Priya Nair');
    await pressOverlayButton('Remove from group');
    await pressOverlayButton('Remove');

    expect(await visibleScreen.findByText('2 members')).toBeOnTheScreen();
});

test('the last admin is told why they cannot step down', async () => {
    const {server} = await renderMembers();
    server.setRouteError(UPDATE_ROUTE, 409, 'last_admin');

    await pressButton('Manage Jonas Weber');
    await pressOverlayButton('Step down as admin');
    await pressOverlayButton('Step down');

    expect(await overlay.findByText(/A group needs an admin/)).toBeOnTheScreen();
});

test('a member sees themselves first, and no admin controls', async () => {
    await renderMembers([], {user: mia});

    const [firstName] = await visibleScreen.findAllByText(/Keller|Weber/);

    expect(firstName).toHaveTextContent('Mia Keller (you)');
    expect(visibleScreen.queryByRole('button', {name: /^Manage/})).toBeNull();
});

test('a row opens the member’s profile', async () => {
    const {server} = await renderMembers();

    await pressButton(/^Priya Nair/);
    await advanceTimers(0);

    expect(server.getRequestBodies(`GET /groups/:groupId/members/${priya.id}`)).not.toEqual([]);
});

test('the list stays readable offline', async () => {
    const {server} = await renderMembers();
    await visibleScreen.findByText('3 members');

    await setNetworkConnected(server, false);

    expect(await visibleScreen.findByText('You’re offline.')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('the last of 1,000 members is rendered only once the search finds them', async () => {
    const members = Array.from({length: 996}, (_value, index) => buildMember(`Member ${index}`));
    await renderMembers([...members, buildMember('Zoë Janssen')]);
    const searchField = await visibleScreen.findByLabelText('Search members');
    expect(visibleScreen.queryByText('Zoë Janssen')).toBeNull();

    fireEvent.changeText(searchField, 'zoe');

    expect(await visibleScreen.findByText('Zoë Janssen')).toBeOnTheScreen();
});
