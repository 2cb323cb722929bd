import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {OutboxEntry} from '../entities/OutboxEntry';
import {api} from '../services/api/api';

export interface OutboxState {
    /** In the order of their creation, which is the order of sending. */
    entries: OutboxEntry[];
}

const initialState: OutboxState = {entries: []};

export const outboxSlice = createSlice({
    name: 'outbox',
    initialState,
    reducers: {
        addEntry(state, {payload}: PayloadAction<Omit<OutboxEntry, 'delivery'>>) {
            state.entries.push({...payload, delivery: {status: 'queued', attemptCount: 0}});
        },
        mergeEntries(state, {payload: entries}: PayloadAction<OutboxEntry[]>) {
            const clientIds = state.entries.map(entry => entry.clientId);
            state.entries.push(...entries.filter(entry => !clientIds.includes(entry.clientId)));
        },
        setEntryDelivery(
            state,
            {payload: {clientId, delivery}}: PayloadAction<Pick<OutboxEntry, 'clientId' | 'delivery'>>,
        ) {
            state.entries = state.entries.map(entry => (entry.clientId === clientId ? {...entry, delivery} : entry));
            if (delivery.status === 'rejected') {
                // Changes to an item that was never added would repeat its rejection.
                state.entries = state.entries.filter(({op}) => !('itemId' in op && op.itemId === clientId));
            }
        },
        removeEntries(state, {payload: clientIds}: PayloadAction<string[]>) {
            state.entries = state.entries.filter(entry => !clientIds.includes(entry.clientId));
        },
    },
    extraReducers: builder =>
        builder.addMatcher(api.endpoints.getToday.matchFulfilled, (state, {payload: today}) => {
            const isInToday = ({op, delivery}: OutboxEntry): boolean =>
                op.groupId === today.groupId && delivery.status === 'accepted' && delivery.revision <= today.revision;
            if (state.entries.some(isInToday)) {
                state.entries = state.entries.filter(entry => !isInToday(entry));
            }
        }),
});

export const {addEntry, mergeEntries, setEntryDelivery, removeEntries} = outboxSlice.actions;
