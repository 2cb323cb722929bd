import AsyncStorage from '@react-native-async-storage/async-storage';
import {clearAllListeners} from '@reduxjs/toolkit';
import {act, cleanupAsync} from '@testing-library/react-native';

import type {User} from '../src/definitions/api';
import type {PlatformAdapters} from '../src/platform/PlatformAdapters';
import {signIn} from '../src/services/session/session';
import {type AppStore, createAppStore} from '../src/store/createAppStore';
import {advanceTimers, resetDevice} from './device';
import {mia, START_TIME} from './factories';
import {createFakeAdapters} from './fakeAdapters';
import {InMemoryServer} from './server/InMemoryServer';

/** Long enough for redux-persist to read or write, and for the requests that are under way. */
const SETTLE_MS = 50;

export interface StartOptions {
    server?: InMemoryServer;
    adapters?: ReturnType<typeof createFakeAdapters>;
    /** Who signs in. With null the app starts as it was left, which is signed out on a first start. */
    user?: User | null;
}

let runningStore: AppStore | undefined;

beforeEach(async () => {
    jest.useFakeTimers({now: Date.parse(START_TIME), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
    await AsyncStorage.clear();
});

afterEach(stopRunningApp);

/** Ends the app as the system does: only its storage remains. */
async function stopRunningApp(): Promise<void> {
    if (runningStore) {
        await advanceTimers(SETTLE_MS);
        await cleanupAsync();
        runningStore.dispatch(clearAllListeners());
        runningStore = undefined;
        jest.clearAllTimers();
    }
}

/** Starts the store without screens. A second call in a test restarts the app: pass `{...firstResult, user: null}`. */
export async function startStore(
    {server = new InMemoryServer(), adapters = createFakeAdapters(), user = mia}: StartOptions = {},
    createStore: (adapters: PlatformAdapters) => AppStore | Promise<AppStore> = createAppStore,
) {
    await stopRunningApp();
    resetDevice();
    jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
    const store = await createStore(adapters);
    runningStore = store;
    await advanceTimers(SETTLE_MS);
    if (user) {
        server.authentication.createCode({email: user.email, ageConfirmed: true});
        await act(() => store.dispatch(signIn(user.email, server.authentication.getCode(user.email) ?? '')));
        await advanceTimers(SETTLE_MS);
    }
    return {server, adapters, store};
}
