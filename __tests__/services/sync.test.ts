import {refreshQueries} from '../../src/services/api/refreshQueries';
import {selectCurrentGroup, selectRootName, selectToday} from '../../src/store/selectors';
import {advanceTimers, setAppState} from '../../test/device';
import {buildPoll, buildToday, mia, pizzeria} from '../../test/factories';
import {InMemoryServer} from '../../test/server/InMemoryServer';
import {startStore} from '../../test/startStore';

test('an unchanged response keeps the identity of Today', async () => {
    const {store} = await startStore();
    const today = selectToday(store.getState());

    await store.dispatch(refreshQueries(['today']));

    expect(selectToday(store.getState())).toBe(today);
});

test('returning to the foreground refreshes Today', async () => {
    const {server, store} = await startStore();
    server.updateToday({groupName: 'Renamed'});

    await setAppState('active');
    await advanceTimers(50);

    expect(selectToday(store.getState()).groupName).toBe('Renamed');
});

test('a promotion in Today updates the role in the list of groups', async () => {
    const {server, store} = await startStore();
    server.updateToday({members: [{id: mia.id, displayName: mia.displayName, role: 'admin'}]});

    await store.dispatch(refreshQueries(['today']));
    await advanceTimers(50);

    expect(selectCurrentGroup(store.getState()).role).toBe('admin');
});

test('a member who was removed from their only group returns to Join', async () => {
    const {server, store} = await startStore();
    server.updateToday({members: []});

    await store.dispatch(refreshQueries(['today']));
    await advanceTimers(50);

    expect(selectRootName(store.getState())).toBe('join');
});

test('the menus of the poll are available after a restart without a network', async () => {
    const app = await startStore({server: new InMemoryServer({today: buildToday({poll: buildPoll()})})});
    app.server.isReachable = false;

    const {store} = await startStore({...app, user: null});

    expect(store.getState().snapshot.menuItemsByRestaurantId[pizzeria.id]).toEqual(pizzeria.menuItems);
});

test('the clock offset follows the Date header', async () => {
    const server = new InMemoryServer();
    server.clock.advanceMinutes(7);

    const {store} = await startStore({server});

    expect(store.getState().settings.clockOffsetMs / 60_000).toBeCloseTo(7, 1);
});

test('the clock offset ignores the Date header of a cached response', async () => {
    const {server, store} = await startStore();
    const headers = {Date: new Date(Date.now() - 600_000).toUTCString(), ETag: '"1"'};
    jest.mocked(fetch).mockResolvedValueOnce(new Response(JSON.stringify(server.state.today), {headers}));

    await store.dispatch(refreshQueries(['today']));

    expect(store.getState().settings.clockOffsetMs).toBe(0);
});
