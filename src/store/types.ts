import type {ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction} from '@reduxjs/toolkit';
import type {Mutex} from 'async-mutex';
import type {PersistState} from 'redux-persist';

import type {GroupDraft} from '../entities/groupDraft';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import type {api} from '../services/api/api';
import type {ConnectionState} from './connectionSlice';
import type {LockState} from './lockSlice';
import type {NotificationsState} from './notificationsSlice';
import type {OutboxState} from './outboxSlice';
import type {OutboxStorage} from './OutboxStorage';
import type {PreferenceChange} from './preferenceChangesSlice';
import type {SessionState} from './sessionSlice';
import type {SettingsState} from './settingsSlice';
import type {SnapshotState} from './snapshotSlice';

/** The extra argument of thunks, listeners and the base query. */
export interface StoreDependencies {
    adapters: PlatformAdapters;
    tokenMutex: Mutex;
    outboxMutex: Mutex;
    outboxStorage: OutboxStorage;
    preferencesMutex: Mutex;
    feedMutex: Mutex;
    planMutex: Mutex;
    /** Resolves when the persisted slices have been written. */
    flushStorage(): Promise<void>;
}

export type Persisted<State> = State & {_persist: PersistState};

export interface RootState {
    api: ReturnType<typeof api.reducer>;
    connection: ConnectionState;
    groupDraft: GroupDraft;
    lock: LockState;
    preferenceChanges: PreferenceChange[];
    session: Persisted<SessionState>;
    settings: Persisted<SettingsState>;
    snapshot: Persisted<SnapshotState>;
    outbox: Persisted<OutboxState>;
    notifications: Persisted<NotificationsState>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
