import AsyncStorage from '@react-native-async-storage/async-storage';

import {refreshQueries} from '../../src/services/api/refreshQueries';
import {signOut} from '../../src/services/session/session';
import {selectRootName, selectToday} from '../../src/store/selectors';
import {markMessageRead} from '../../src/store/settingsSlice';
import {advanceTimers, setAppState} from '../../test/device';
import {jonas} from '../../test/factories';
import {createFakeAdapters} from '../../test/fakeAdapters';
import {startStore} from '../../test/startStore';

test('a restart keeps the user signed in', async () => {
    const app = await startStore();

    const {store} = await startStore({...app, user: null});

    expect(selectRootName(store.getState())).toBe('main');
});

test('a restart without a network keeps the user signed in', async () => {
    const app = await startStore();
    app.server.isReachable = false;

    const {store} = await startStore({...app, user: null});

    expect(selectRootName(store.getState())).toBe('main');
});

test('a request with an expired access token is repeated with a new one', async () => {
    const {server, store} = await startStore();
    server.clock.advanceMinutes(16);
    server.updateToday({groupName: 'Renamed'});

    await store.dispatch(refreshQueries(['today']));

    expect(selectToday(store.getState()).groupName).toBe('Renamed');
});

test('simultaneous requests renew the access token once', async () => {
    const {server, store} = await startStore();
    server.clock.advanceMinutes(16);

    await store.dispatch(refreshQueries(['today', 'groups', 'users']));

    expect(server.getRequestBodies('POST /auth/refresh')).toHaveLength(1);
});

test('a server error during renewal keeps the user signed in', async () => {
    const {server, store} = await startStore();
    server.clock.advanceMinutes(16);
    server.setRouteError('POST /auth/refresh', 503, 'server_busy');

    await store.dispatch(refreshQueries(['today']));

    expect(selectRootName(store.getState())).toBe('main');
});

test('an empty response of a proxy keeps the user signed in', async () => {
    const app = await startStore();
    app.server.fetch = async () => new Response('');

    const {store} = await startStore({...app, user: null});

    expect(selectRootName(store.getState())).toBe('main');
});

test('a revoked refresh token signs the user out', async () => {
    const {server, store} = await startStore();
    server.clock.advanceMinutes(16);
    server.setRouteError('POST /auth/refresh', 401, 'unauthorized');

    await store.dispatch(refreshQueries(['today']));

    expect(selectRootName(store.getState())).toBe('auth');
});

test('a renewal that returns another account signs the user out', async () => {
    const {server, store} = await startStore();
    server.clock.advanceMinutes(16);
    server.setRoute('POST /auth/refresh', () => ({accessToken: 'other', refreshToken: null, user: jonas}));

    await store.dispatch(refreshQueries(['today']));

    expect(selectRootName(store.getState())).toBe('auth');
});

describe('device storage', () => {
    async function readStorage() {
        await advanceTimers(50);
        return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    }

    test('holds no token', async () => {
        const {adapters, store} = await startStore();

        const storedText = await readStorage();

        expect(storedText).toContain('Mia Keller');
        expect(storedText).not.toContain(store.getState().connection.accessToken);
        expect(storedText).not.toContain(adapters.secureStorage.refreshToken);
    });

    test('holds nothing of the account or its group after signing out', async () => {
        const {adapters, store} = await startStore();

        await store.dispatch(signOut());

        expect(await readStorage()).not.toMatch(/Mia Keller|Studio Nord/);
        expect(adapters.secureStorage.refreshToken).toBeNull();
    });
});

test('a phone signs out although its keychain cannot read the token', async () => {
    const {adapters, store} = await startStore();
    jest.spyOn(adapters.secureStorage, 'getRefreshToken').mockRejectedValue(new Error('Decryption failed'));

    await store.dispatch(signOut());

    expect(selectRootName(store.getState())).toBe('auth');
});

test('a browser stays signed in while the server cannot remove its cookie', async () => {
    const {server, store} = await startStore({adapters: createFakeAdapters({refreshTokenTransport: 'cookie'})});
    server.isReachable = false;

    await expect(store.dispatch(signOut())).rejects.toMatchObject({code: 'network_error'});

    expect(selectRootName(store.getState())).toBe('main');
});

test('a browser tab signs out in the foreground if another tab has removed the cookie', async () => {
    const {server, store} = await startStore({adapters: createFakeAdapters({refreshTokenTransport: 'cookie'})});
    server.setRouteError('POST /auth/refresh', 401, 'unauthorized');

    await setAppState('active');
    await advanceTimers(50);

    expect(selectRootName(store.getState())).toBe('auth');
});

test('signing out forgets which messages were read', async () => {
    const {store} = await startStore();
    store.dispatch(markMessageRead('message-1'));

    await store.dispatch(signOut());

    expect(store.getState().settings.readMessageIds).toEqual([]);
});
