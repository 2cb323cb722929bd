import {advanceTimers, POLL_INTERVAL_MS, setNetworkConnected} from '../../../test/device';
import {expectTodayOf} from '../../../test/expectTodayOf';
import {buildGroupSummary, mia} from '../../../test/factories';
import {createJoinServer} from '../../../test/joinServer';
import {overlay, pressButton, pressTopBarButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';

test('a user without a group sees the groups on their domain', async () => {
    await renderApp(createJoinServer());

    expect(await visibleScreen.findByText('These groups use @studionord.example.')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Friday club')).toBeOnTheScreen();
    expect(visibleScreen.getByText('3 members')).toBeOnTheScreen();
});

test('a request leads to Today once it is approved', async () => {
    const {server, setClubStatus} = createJoinServer();
    await renderApp({server});
    await pressButton('Request to join Friday club');
    await visibleScreen.findByText('Request sent');

    setClubStatus('active');
    await advanceTimers(POLL_INTERVAL_MS);

    await expectTodayOf('Friday club');
});

test('a sent request is marked as pending in the list', async () => {
    await renderApp(createJoinServer());
    await pressButton('Request to join Friday club');

    await pressButton('Find another group');

    expect(await visibleScreen.findByText('Pending')).toBeOnTheScreen();
});

test('a sent request whose status fails to load offers a retry', async () => {
    const {server} = await renderApp(createJoinServer());
    await visibleScreen.findByText('Friday club');
    server.setRouteError('GET /groups', 500, 'internal_error');

    await pressButton('Request to join Friday club');

    expect(await visibleScreen.findByText('That didn’t load')).toBeOnTheScreen();
});

test('a decline shows while the request is open', async () => {
    const {server, setClubStatus} = createJoinServer({clubStatus: 'pending'});
    await renderApp({server});
    await pressButton(/Friday club/);

    setClubStatus('declined');
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('Request declined')).toBeOnTheScreen();
});

test.each([
    ['pending', 'Withdraw request'],
    ['declined', 'Remove request'],
] as const)('deleting a %s request makes the group available again', async (clubStatus, buttonName) => {
    await renderApp(createJoinServer({clubStatus}));
    await pressButton(/Friday club/);

    await pressButton(buttonName);

    expect(await visibleScreen.findByRole('button', {name: 'Request to join Friday club'})).toBeOnTheScreen();
});

test('a pending request stays listed after discovery is disabled', async () => {
    const {server} = createJoinServer({clubStatus: 'pending'});
    server.setRoute('GET /groups/discoverable', () => []);

    await renderApp({server});

    expect(await visibleScreen.findByText('Pending')).toBeOnTheScreen();
});

test('the groups are not polled without a pending request', async () => {
    const {server} = await renderApp(createJoinServer());
    await visibleScreen.findByText('Friday club');
    const requestCount = server.getRequestBodies('GET /groups').length;

    await advanceTimers(3 * POLL_INTERVAL_MS);

    expect(server.getRequestBodies('GET /groups')).toHaveLength(requestCount);
});

test('a request without a connection is reported', async () => {
    const {server} = await renderApp(createJoinServer());
    await visibleScreen.findByText('Friday club');
    await setNetworkConnected(server, false);

    await pressButton('Request to join Friday club');

    expect(await overlay.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test.each([
    ['studionord.example', /We found no group to join on @studionord.example/],
    [null, /With a work address/],
])('an empty list for companyDomain %s says what to do', async (companyDomain, expectedText) => {
    const {server} = createJoinServer();
    server.state.users = [{...mia, companyDomain}];
    server.setRoute('GET /groups/discoverable', () => []);

    await renderApp({server});

    expect(await visibleScreen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed search for groups can be repeated', async () => {
    const {server} = createJoinServer();
    server.setRouteError('GET /groups/discoverable', 500, 'internal_error');
    await renderApp({server});
    await visibleScreen.findByText('We couldn’t look for groups on @studionord.example.');
    server.setRoute('GET /groups/discoverable', () => []);

    await pressButton('Try again');

    expect(await visibleScreen.findByText(/We found no group/)).toBeOnTheScreen();
});

test('a search that fails offline adds no error to the offline banner', async () => {
    const {server} = createJoinServer();
    server.setRouteError('GET /groups/discoverable', 500, 'internal_error');
    await renderApp({server});
    await visibleScreen.findByRole('alert');

    await setNetworkConnected(server, false);

    expect(visibleScreen.getByText('You’re offline.')).toBeOnTheScreen();
    expect(visibleScreen.queryByRole('alert')).toBeNull();
});

test('a user whose memberships fail to load is not asked to create a group', async () => {
    const {server} = createJoinServer();
    server.setRouteError('GET /groups', 500, 'internal_error');

    await renderApp({server});

    expect(await visibleScreen.findByText('That didn’t load')).toBeOnTheScreen();
    expect(visibleScreen.queryByRole('button', {name: 'Create group'})).toBeNull();
});

test('a user without a group can sign out', async () => {
    await renderApp(createJoinServer());

    await pressTopBarButton('Sign out');

    expect(await visibleScreen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('a group that becomes discoverable appears without a refresh', async () => {
    const {server} = createJoinServer();
    server.setRoute('GET /groups/discoverable', () => []);
    await renderApp({server});
    await visibleScreen.findByText(/^We found no group/);

    server.setRoute('GET /groups/discoverable', () => [buildGroupSummary({status: null})]);
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('Studio Nord')).toBeOnTheScreen();
});
