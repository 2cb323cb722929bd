import AsyncStorage from '@react-native-async-storage/async-storage';
import {Mutex} from 'async-mutex';
import {KEY_PREFIX, type Storage} from 'redux-persist';

import type {OutboxEntry} from '../entities/OutboxEntry';
import {outboxSlice} from './outboxSlice';

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
function parseEntries(value: string | null): OutboxEntry[] {
    return value ? JSON.parse(JSON.parse(value).entries) : [];
}

/** The outbox's storage engine. Browser tabs share its key, so a write keeps the entries of the other tabs. */
export class OutboxStorage implements Storage {
    private readonly mutex = new Mutex();
    /** The clientIds of all entries that this store has held. */
    private readonly knownIds = new Set<string>();

    async getItem(key: string): Promise<string | null> {
        const value = await AsyncStorage.getItem(key);
        this.addKnownIds(parseEntries(value));
        return value;
    }

    setItem(key: string, value: string): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const ownEntries = parseEntries(value);
            const earlierEntries = ownEntries.filter(({clientId}) => this.knownIds.has(clientId));
            const newEntries = ownEntries.filter(({clientId}) => !this.knownIds.has(clientId));
            this.addKnownIds(newEntries);
            const entries = [...earlierEntries, ...(await this.readOtherTabsEntries()), ...newEntries];
            await AsyncStorage.setItem(key, JSON.stringify({...JSON.parse(value), entries: JSON.stringify(entries)}));
        });
    }

    removeItem(key: string): Promise<void> {
        return AsyncStorage.removeItem(key);
    }

    async readOtherTabsEntries(): Promise<OutboxEntry[]> {
        const storedEntries = parseEntries(await AsyncStorage.getItem(KEY_PREFIX + outboxSlice.name));
        return storedEntries.filter(({clientId}) => !this.knownIds.has(clientId));
    }

    private addKnownIds(entries: OutboxEntry[]): void {
        entries.forEach(({clientId}) => this.knownIds.add(clientId));
    }
}
