import {addVote} from '../../../src/services/outbox/operations';
import {signOut} from '../../../src/services/session/session';
import {advanceTimers, setAppState, setNetworkConnected} from '../../../test/device';
import {buildPoll, buildToday, GROUP_ID} from '../../../test/factories';
import {buildContent, publishFeed} from '../../../test/feedFactories';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {startStore} from '../../../test/startStore';

const poll = buildPoll();
const pollStart = buildContent();
const reminder = buildContent({kind: 'deadline_reminder', dueAt: '2027-01-12T10:20:00Z'});
const status = {
    title: 'Pizzeria Lucia',
    body: 'Order closes at 11:50',
    link: '/app/today',
    deadline: '2027-01-12T10:50:00Z',
    expiresAt: '2027-01-12T10:50:00Z',
};

async function startWithFeed(feed) {
    const app = await startStore({server: new InMemoryServer({today: buildToday({poll})})});
    await publishFeed(app, feed);
    return {...app, device: app.adapters.notifications};
}

test('a due notification is displayed with the buttons of its category', async () => {
    const {device} = await startWithFeed({notifications: [pollStart]});

    expect(device.displayed.get(pollStart.id)).toMatchObject({
        title: pollStart.title,
        channelId: 'poll_start',
        category: {actions: [{title: 'Vote'}, {title: 'Not joining'}]},
    });
});

test('an upcoming notification is scheduled on return to the foreground', async () => {
    const {device, server} = await startWithFeed({});
    server.state.notificationFeed.notifications = [reminder];

    await setAppState('active');
    await advanceTimers(50);

    expect(device.scheduled.get(reminder.id)?.timestamp).toBe(Date.parse(reminder.dueAt));
});

test('the schedule is corrected for a device clock that runs five minutes fast', async () => {
    const app = await startWithFeed({});
    jest.setSystemTime(app.server.clock.now + 5 * 60_000);

    await publishFeed(app, {notifications: [reminder]});

    expect(app.device.scheduled.get(reminder.id)?.timestamp).toBe(Date.parse('2027-01-12T10:25:00Z'));
});

test('a dismissed notification does not return after a restart', async () => {
    const app = await startWithFeed({notifications: [pollStart]});
    app.device.displayed.clear();

    await startStore({...app, user: null});

    expect(app.device.displayed.size).toBe(0);
});

test('a notification that the system displayed on schedule is not displayed again', async () => {
    const app = await startWithFeed({notifications: [reminder]});
    app.device.scheduled.clear();
    app.server.clock.now = Date.parse(reminder.dueAt);
    jest.setSystemTime(app.server.clock.now);

    await publishFeed(app, {notifications: [reminder]});

    expect(app.device.displayed.size).toBe(0);
});

test('a sign-in displays no backlog', async () => {
    const notificationFeed = {notifications: [pollStart, reminder], status: null, hasPushRelay: false};

    const {adapters} = await startStore({server: new InMemoryServer({notificationFeed})});

    expect(await adapters.notifications.getDisplayedIds()).toEqual([]);
    expect(await adapters.notifications.getScheduledIds()).toEqual([reminder.id]);
});

test('a vote removes the notifications that the server no longer lists', async () => {
    const {device, server, store} = await startWithFeed({notifications: [pollStart, reminder]});
    server.state.notificationFeed.notifications = [];

    store.dispatch(addVote(GROUP_ID, poll.options[0].id));
    await advanceTimers(50);

    expect([device.displayed.size, device.scheduled.size]).toEqual([0, 0]);
});

test('a lost schedule is restored on a start without a connection', async () => {
    const app = await startWithFeed({notifications: [reminder]});
    app.device.scheduled.clear();
    app.server.isReachable = false;

    await startStore({...app, user: null});

    expect(await app.device.getScheduledIds()).toEqual([reminder.id]);
});

test('the feed is not fetched without permission', async () => {
    const app = await startWithFeed({});
    const requestCount = app.server.getRequestBodies('GET /me/notifications').length;
    app.device.permission = 'denied';

    await publishFeed(app, {notifications: [pollStart]});

    expect(app.server.getRequestBodies('GET /me/notifications')).toHaveLength(requestCount);
});

test('signing out removes everything from the device', async () => {
    const {device, store} = await startWithFeed({notifications: [pollStart, reminder], status});

    await store.dispatch(signOut());
    await advanceTimers(50);

    expect([device.displayed.size, device.scheduled.size]).toEqual([0, 0]);
});

describe('lock-screen status', () => {
    test('counts down to the deadline', async () => {
        const {device} = await startWithFeed({status});

        expect([...device.displayed.values()]).toMatchObject([{countdownTimestamp: Date.parse(status.deadline)}]);
    });

    test('updates in place', async () => {
        const app = await startWithFeed({status});

        await publishFeed(app, {status: {...status, body: 'Ordered', deadline: null}});

        expect([...app.device.displayed.values()]).toMatchObject([{body: 'Ordered', countdownTimestamp: undefined}]);
    });

    test('is not displayed again while it is unchanged', async () => {
        const app = await startWithFeed({status});
        app.device.displayed.clear();

        await publishFeed(app, {status});

        expect(app.device.displayed.size).toBe(0);
    });

    test('is removed after its expiry without a connection', async () => {
        const app = await startWithFeed({status});
        await setNetworkConnected(app.server, false);
        jest.setSystemTime(Date.parse(status.expiresAt));

        await app.adapters.backgroundFetch.runTask();

        expect(app.device.displayed.size).toBe(0);
    });
});
