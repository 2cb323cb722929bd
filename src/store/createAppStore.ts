import {configureStore, createListenerMiddleware, type Store} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {persistStore} from 'redux-persist';

import type {PlatformAdapters} from '../platform/PlatformAdapters';
import {api} from '../services/api/api';
import {addSyncListeners} from '../services/api/syncListeners';
import {subscribeToDeviceEvents} from '../services/deviceEvents';
import {addCrashReportsListener} from '../services/diagnostics/crashReports';
import {addUsageListeners} from '../services/diagnostics/usageStatistics';
import {startLock} from '../services/lock/startLock';
import {startNotifications} from '../services/notifications/startNotifications';
import {addOutboxListeners} from '../services/outbox/outboxListeners';
import {addLanguageListener} from '../services/session/language';
import {addSessionListeners} from '../services/session/sessionListeners';
import {OutboxStorage} from './OutboxStorage';
import {createRootReducer} from './rootReducer';
import type {AppDispatch, RootState, StoreDependencies} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(adapters: PlatformAdapters): AppStore {
    const extra: StoreDependencies = {
        adapters,
        tokenMutex: new Mutex(),
        outboxMutex: new Mutex(),
        outboxStorage: new OutboxStorage(),
        preferencesMutex: new Mutex(),
        feedMutex: new Mutex(),
        planMutex: new Mutex(),
        flushStorage: () => persistor.flush(),
    };
    const {middleware, startListening} = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({extra});
    const store = configureStore({
        reducer: createRootReducer(extra.outboxStorage),
        middleware: getDefaultMiddleware =>
            // The two development checks traverse every menu on each action.
            getDefaultMiddleware({thunk: {extraArgument: extra}, serializableCheck: false, immutableCheck: false})
                .prepend(middleware)
                .concat(api.middleware),
    });

    addSessionListeners(startListening);
    addLanguageListener(startListening);
    addSyncListeners(startListening);
    addOutboxListeners(startListening);
    addCrashReportsListener(startListening);
    addUsageListeners(startListening);
    startLock(startListening, store.dispatch);
    startNotifications(startListening, store.dispatch, extra);
    subscribeToDeviceEvents(store.dispatch);
    const persistor = persistStore(store);
    return store;
}
