import {buildOrder, buildPoll, buildPollOption, buildToday, formerGroup, jonas} from '../../../test/factories';
import {pressButton, pressTopBarButton, topBar, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {publishToday, renderToday, sushiBar} from '../../../test/renderToday';
import {InMemoryServer} from '../../../test/server/InMemoryServer';

function buildOccurrence(date, fixedRestaurantId = null) {
    return {date, opensAt: `${date}T11:00:00Z`, deadline: `${date}T11:30:00Z`, fixedRestaurantId};
}

test('a day without lunch shows the next poll', async () => {
    await renderToday({nextOccurrence: buildOccurrence('2027-01-13')});

    expect(await visibleScreen.findByText('No lunch planned today')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Next poll')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Tomorrow, 12:00 to 12:30')).toBeOnTheScreen();
});

test('a fixed restaurant is announced as the next order', async () => {
    await renderToday({nextOccurrence: buildOccurrence('2027-01-15', 'restaurant-id')});

    expect(await visibleScreen.findByText('Next order')).toBeOnTheScreen();
});

test('a member can opt out before the scheduled poll opens', async () => {
    await renderToday({nextOccurrence: buildOccurrence('2027-01-12')});

    expect(await visibleScreen.findByText('The poll opens at 12:00')).toBeOnTheScreen();
    expect(visibleScreen.getByRole('switch', {name: 'Not joining today'})).toBeOnTheScreen();
});

test('a poll that closed without a volunteer shows "No order today"', async () => {
    await renderToday({poll: buildPoll({status: 'closed'})});

    expect(await visibleScreen.findByText('No order today')).toBeOnTheScreen();
});

test('an order started after a poll without a volunteer begins with the restaurant that won', async () => {
    const options = [buildPollOption({restaurant: sushiBar}), buildPollOption({voterIds: [jonas.id]})];
    await renderToday({poll: buildPoll({status: 'closed', options})});

    await pressButton('Start an order');

    expect(await visibleScreen.findByRole('heading', {name: 'Pizzeria Lucia'})).toBeOnTheScreen();
});

test('a member has no admin actions', async () => {
    await renderToday({orderCount: 0, pendingMemberCount: 1});

    await visibleScreen.findByText('No lunch planned today');
    expect(visibleScreen.queryByRole('button', {name: /Start poll|wants to join|Set order days/})).toBeNull();
});

test.each([
    ['no lunch', {}],
    ['the setup guide', {orderCount: 0}],
    ['an open poll', {poll: buildPoll()}],
    ['a closed poll', {poll: buildPoll({status: 'closed'})}],
    ['a collecting order', {orders: [buildOrder()]}],
    ['a cancelled order', {orders: [buildOrder({status: 'cancelled'})]}],
])('one button starts an order with %s', async (_state, fields) => {
    await renderToday(fields, {user: jonas});

    await pressButton('Start an order');

    expect(await topBar.findByText('Start an order')).toBeOnTheScreen();
});

test('an admin starts a poll that closes in 30 minutes', async () => {
    const {server} = await renderToday({}, {user: jonas});
    server.setRoute('POST /groups/:groupId/polls', ({body}) => server.updateToday({poll: buildPoll(body)}));

    await pressButton('Start poll');
    await visibleScreen.findByLabelText('Voting closes at');
    await pressButton('Start poll');

    expect(await visibleScreen.findByRole('timer', {name: '30 min left to vote'})).toBeOnTheScreen();
});

test('starting a poll says that it replaces the scheduled poll', async () => {
    await renderToday({nextOccurrence: buildOccurrence('2027-01-12')}, {user: jonas});

    await pressButton('Start poll');

    expect(await visibleScreen.findByText('This replaces the poll planned for 12:00 today.')).toBeOnTheScreen();
});

test('a refused poll shows the reason in the sheet', async () => {
    const {server} = await renderToday({}, {user: jonas});
    server.setRouteError('POST /groups/:groupId/polls', 409, 'poll_already_open');

    await pressButton('Start poll');
    await visibleScreen.findByLabelText('Voting closes at');
    await pressButton('Start poll');

    expect(await visibleScreen.findByRole('alert', {name: 'A poll is already open.'})).toBeOnTheScreen();
});

test('the setup guide pins its first open step, and ends after the last', async () => {
    const {members} = buildToday();
    const {server} = await renderToday(
        {orderCount: 0, restaurantCount: 0, members: members.slice(0, 1)},
        {user: jonas},
    );
    expect(await visibleScreen.findByLabelText('Add a restaurant')).toBeOnTheScreen();

    await publishToday(server, {restaurantCount: 1});
    expect(await visibleScreen.findByLabelText('Invite colleagues')).toBeOnTheScreen();

    await publishToday(server, {members});
    expect(await visibleScreen.findByLabelText('Set order days')).toBeOnTheScreen();

    await publishToday(server, {nextOccurrence: buildOccurrence('2027-01-13')});
    expect(await visibleScreen.findByText('Next poll')).toBeOnTheScreen();
});

test('pending join requests lead an admin to Members', async () => {
    await renderToday({pendingMemberCount: 2}, {user: jonas});

    await pressButton(/2 people want to join/);

    expect(await topBar.findByText('Members')).toBeOnTheScreen();
});

test('the top bar opens the group settings', async () => {
    await renderToday({});

    await pressTopBarButton('Group settings');

    expect(await visibleScreen.findByRole('button', {name: /Leave/})).toBeOnTheScreen();
});

test('the top bar opens the group switcher', async () => {
    await renderToday({});

    await pressTopBarButton('Switch group');

    expect(await visibleScreen.findByRole('radio', {name: /Studio Nord/})).toBeChecked();
});

test('a former member is led to the Ledger', async () => {
    const server = new InMemoryServer();
    server.setRoute('GET /groups', () => [formerGroup]);
    await renderApp({server});
    await visibleScreen.findByText('You’re no longer in Studio Nord');

    await pressButton('Open the Ledger');

    expect(await topBar.findByText('Ledger')).toBeOnTheScreen();
});

test('a former member sees their request to join again', async () => {
    const server = new InMemoryServer();
    server.setRoute('GET /groups', () => [{...formerGroup, status: 'pending'}]);

    await renderApp({server});

    expect(await visibleScreen.findByText('You’re in as soon as an admin of Studio Nord approves.')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
    const server = new InMemoryServer();
    server.setRouteError('GET /groups/:groupId/today', 500, 'internal_error');
    await renderApp({server});
    await visibleScreen.findByText('That didn’t load');
    server.setRoute('GET /groups/:groupId/today', () => server.state.today);

    await pressButton('Try again');

    expect(await visibleScreen.findByText('No lunch planned today')).toBeOnTheScreen();
});
