import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, type Storage} from 'redux-persist';

import {api} from '../services/api/api';
import {connectionSlice} from './connectionSlice';
import {groupDraftSlice} from './groupDraftSlice';
import {lockSlice} from './lockSlice';
import {notificationsSlice} from './notificationsSlice';
import {outboxSlice} from './outboxSlice';
import {preferenceChangesSlice} from './preferenceChangesSlice';
import {sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import {snapshotSlice} from './snapshotSlice';
import type {Persisted, RootState} from './types';

/** A change to the shape of a persisted slice needs a new version and a `migrate` function. */
const STORAGE_VERSION = 1;

/** Each slice has its own storage key, so a change to the outbox does not rewrite the menus. */
function persistSlice<State>(
    slice: {name: string; reducer: Reducer<State>},
    storage: Storage = AsyncStorage,
): Reducer<Persisted<State>> {
    // Without `timeout: 0`, a slow read is abandoned and the stored state overwritten.
    return persistReducer({key: slice.name, storage, version: STORAGE_VERSION, timeout: 0}, slice.reducer);
}

/** A persisted reducer holds the state of its rehydration, so each store needs its own. */
export function createRootReducer(outboxStorage: Storage): Reducer<RootState> {
    return combineReducers({
        api: api.reducer,
        connection: connectionSlice.reducer,
        groupDraft: groupDraftSlice.reducer,
        lock: lockSlice.reducer,
        preferenceChanges: preferenceChangesSlice.reducer,
        session: persistSlice(sessionSlice),
        settings: persistSlice(settingsSlice),
        snapshot: persistSlice(snapshotSlice),
        outbox: persistSlice(outboxSlice, outboxStorage),
        notifications: persistSlice(notificationsSlice),
    });
}
