import {signOut} from '../../../src/services/session/session';
import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {createFakeAdapters} from '../../../test/fakeAdapters';
import {buildContent, publishFeed} from '../../../test/feedFactories';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {startStore} from '../../../test/startStore';

const TOKEN_PATH = '/me/device-tokens/a1b2';
const notifications = [buildContent(), buildContent({dueAt: '2027-01-12T10:20:00Z'})];

function startIphone(registerToken = () => undefined) {
    const server = new InMemoryServer();
    server.setRoute(`PUT ${TOKEN_PATH}`, registerToken);
    server.setRoute(`DELETE ${TOKEN_PATH}`, () => undefined);
    const adapters = createFakeAdapters();
    adapters.pushTokenSource.token = 'a1b2';
    return startStore({server, adapters});
}

function countLocalNotifications({adapters}) {
    return adapters.notifications.displayed.size + adapters.notifications.scheduled.size;
}

test('a phone that the server pushes to displays and schedules nothing itself', async () => {
    const app = await startIphone();

    await publishFeed(app, {notifications, hasPushRelay: true});

    expect(countLocalNotifications(app)).toBe(0);
});

test('a phone with a token uses the feed if the server has no relay', async () => {
    const app = await startIphone();

    await publishFeed(app, {notifications, hasPushRelay: false});

    expect(countLocalNotifications(app)).toBe(2);
});

test('a phone uses the feed while its registration fails', async () => {
    const app = await startIphone(() => {
        throw new TypeError('Network request failed');
    });

    await publishFeed(app, {notifications, hasPushRelay: true});

    expect(countLocalNotifications(app)).toBe(2);
});

test('signing out removes the token from the server', async () => {
    const {server, store} = await startIphone();

    await store.dispatch(signOut());

    expect(server.getRequestBodies(`DELETE ${TOKEN_PATH}`)).toHaveLength(1);
});

test('signing out without a connection revokes the token on the device', async () => {
    const {adapters, server, store} = await startIphone();
    await setNetworkConnected(server, false);

    await store.dispatch(signOut());
    await advanceTimers(50);

    expect(adapters.pushTokenSource.token).toBeNull();
});
