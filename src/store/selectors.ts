import {createSelector} from '@reduxjs/toolkit';

import type {GroupSummary, Order, Today, User} from '../definitions/api';
import {applyOperation} from '../entities/applyOperation';
import {filterByStatus, haveSameOperations} from '../entities/OutboxEntry';
import type {RootState} from './types';

export function selectIsRehydrated({session, settings, snapshot, outbox, notifications}: RootState): boolean {
    // `_persist` is missing until `persistStore` has been called.
    return [session, settings, snapshot, outbox, notifications].every(slice => slice._persist?.rehydrated);
}

const selectChangedUser = createSelector(
    [(state: RootState) => state.session.user, (state: RootState) => state.preferenceChanges],
    (user, changes) => user && changes.reduce<User>((changedUser, {values}) => ({...changedUser, ...values}), user),
);

/** Null while signed out, and until the stored state has been read. */
export function selectUser(state: RootState): User | null {
    return selectIsRehydrated(state) ? selectChangedUser(state) : null;
}

export function selectUserId(state: RootState): string | undefined {
    return selectUser(state)?.id;
}

export function selectIsOnline(state: RootState): boolean {
    return state.connection.isOnline;
}

/** All memberships, including pending and declined ones. Null until they have been loaded once. */
export function selectGroups(state: RootState): GroupSummary[] | null {
    return selectUser(state) && state.snapshot.groups;
}

/** The groups that the tabs can show: the active ones, then former groups with open amounts. */
export const selectAccessibleGroups = createSelector([selectGroups], groups => [
    ...(groups ?? []).filter(group => group.status === 'active'),
    ...(groups ?? []).filter(group => group.status !== 'active' && group.hasOpenAmounts),
]);

export function selectCurrentGroup(state: RootState): GroupSummary | undefined {
    const groups = selectAccessibleGroups(state);
    return groups.find(group => group.id === state.settings.selectedGroupId) ?? groups[0];
}

export function selectGroupId(state: RootState): string | undefined {
    return selectCurrentGroup(state)?.id;
}

/** Changes when the group's open screens become invalid: with the current group, and when the membership in it ends. */
export function selectMembershipKey(state: RootState): string | undefined {
    const group = selectCurrentGroup(state);
    return group && `${group.id}:${group.status === 'active'}`;
}

export function selectRootName(state: RootState): 'loading' | 'auth' | 'displayName' | 'invite' | 'join' | 'main' {
    const user = selectUser(state);
    if (!user) {
        return selectIsRehydrated(state) && !state.connection.isRestoringSession ? 'auth' : 'loading';
    }
    if (!user.displayNameConfirmed) {
        return 'displayName';
    }
    if (state.settings.pendingInviteToken) {
        return 'invite';
    }
    return selectCurrentGroup(state) ? 'main' : 'join';
}

export const selectOwnEntries = createSelector(
    [(state: RootState) => state.outbox.entries, selectUserId],
    (entries, userId) => entries.filter(entry => entry.userId === userId),
);

export const selectQueuedEntries = createSelector([selectOwnEntries], entries => filterByStatus(entries, 'queued'));

/** The queued entries once sending is delayed. An entry that is only waiting for its first response is not among them. */
export const selectUnsentEntries = createSelector([selectQueuedEntries, selectIsOnline], (entries, isOnline) => {
    const isDelayed = !isOnline || entries.some(entry => entry.delivery.attemptCount > 0);
    return isDelayed ? [...entries] : [];
});

export const selectRejectedEntries = createSelector([selectOwnEntries], entries => filterByStatus(entries, 'rejected'));

/** The current group's Today as the server last sent it. */
export function selectServerToday(state: RootState): Today | undefined {
    const groupId = selectGroupId(state);
    return groupId ? state.snapshot.todayByGroupId[groupId] : undefined;
}

/** Keeps its identity when only an entry's delivery changes, so that a response does not render Today again. */
const selectAppliedEntries = createSelector(
    [selectOwnEntries],
    entries => entries.filter(({delivery}) => delivery.status !== 'rejected'),
    {memoizeOptions: {resultEqualityCheck: haveSameOperations}},
);

/** The current group's Today with the outbox's operations applied. */
export const selectToday = createSelector(
    [selectServerToday, selectAppliedEntries],
    (today, entries) => today && entries.filter(({op}) => op.groupId === today.groupId).reduce(applyOperation, today),
);

export function selectTodayOrder(state: RootState, orderId: string | undefined): Order | undefined {
    return selectToday(state)?.orders.find(({id}) => id === orderId);
}
