import {createSlice, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {GroupSummary, MenuItem, PreviousItem, Today} from '../definitions/api';
import {listOpenRestaurants} from '../entities/openRestaurants';
import {api} from '../services/api/api';
import {endSession} from './actions';

/** The last responses that the app needs to start without a network. */
export interface SnapshotState {
    groups: GroupSummary[] | null;
    todayByGroupId: Record<string, Today>;
    menuItemsByRestaurantId: Record<string, MenuItem[]>;
    previousItemsByRestaurantId: Record<string, PreviousItem[]>;
}

const initialState: SnapshotState = {
    groups: null,
    todayByGroupId: {},
    menuItemsByRestaurantId: {},
    previousItemsByRestaurantId: {},
};

function pickKeys<Value>(record: Record<string, Value>, keys: string[]): Record<string, Value> {
    return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}

/**
 * Applies `changes` and keeps only the active groups' Today and the menus that can be ordered from.
 * Unchanged parts keep their identity, so an unchanged response causes no render and no write to storage.
 */
function updateSnapshot(
    draft: SnapshotState,
    getChanges: (state: SnapshotState) => Partial<SnapshotState>,
): SnapshotState {
    const state = original(draft) ?? initialState;
    const {groups, ...records} = {...state, ...getChanges(state)};
    const groupIds = (groups ?? []).filter(group => group.status === 'active').map(group => group.id);
    const todayByGroupId = pickKeys(records.todayByGroupId, groupIds);
    const restaurantIds = Object.values(todayByGroupId).flatMap(today => listOpenRestaurants(today).map(({id}) => id));
    return copyWithStructuralSharing(state, {
        groups,
        todayByGroupId,
        menuItemsByRestaurantId: pickKeys(records.menuItemsByRestaurantId, restaurantIds),
        previousItemsByRestaurantId: pickKeys(records.previousItemsByRestaurantId, restaurantIds),
    });
}

export const snapshotSlice = createSlice({
    name: 'snapshot',
    initialState,
    reducers: {},
    extraReducers: builder =>
        builder
            .addCase(endSession, () => initialState)
            .addMatcher(api.endpoints.listGroups.matchFulfilled, (draft, {payload}) =>
                updateSnapshot(draft, () => ({groups: payload})),
            )
            .addMatcher(api.endpoints.getToday.matchFulfilled, (draft, {payload}) =>
                updateSnapshot(draft, state => ({
                    todayByGroupId: {...state.todayByGroupId, [payload.groupId]: payload},
                })),
            )
            .addMatcher(api.endpoints.getRestaurant.matchFulfilled, (draft, {payload}) =>
                updateSnapshot(draft, state => ({
                    menuItemsByRestaurantId: {...state.menuItemsByRestaurantId, [payload.id]: payload.menuItems},
                })),
            )
            .addMatcher(api.endpoints.listPreviousItems.matchFulfilled, (draft, {payload, meta}) =>
                updateSnapshot(draft, state => ({
                    previousItemsByRestaurantId: {
                        ...state.previousItemsByRestaurantId,
                        [meta.arg.originalArgs.restaurantId]: payload,
                    },
                })),
            ),
});
