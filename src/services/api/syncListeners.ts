/** Keeps the snapshot and the query cache current without a screen having to ask. */
import type {Today} from '../../definitions/api';
import {listOpenRestaurants} from '../../entities/openRestaurants';
import {getErrorCode} from '../../entities/RequestError';
import {hasChanged} from '../../store/hasChanged';
import {selectCurrentGroup, selectServerToday, selectUserId} from '../../store/selectors';
import type {AppThunk, RootState, StartListening} from '../../store/types';
import {isResumed} from '../deviceEvents';
import {api} from './api';
import {addTagTypes} from './generated/client';
import {FETCH_ONCE} from './requestOptions';

const {getCurrentUser, getRestaurant, getToday, listGroups, listPreviousItems} = api.endpoints;
const RESUME_THROTTLE_MS = 3000;

function selectActiveGroupId(state: RootState): string | undefined {
    const group = selectCurrentGroup(state);
    return group?.status === 'active' ? group.id : undefined;
}

function selectMenuRevisionsKey(state: RootState): string | undefined {
    const today = selectServerToday(state);
    return (
        today &&
        [today.orderCount, ...listOpenRestaurants(today).map(({id, menuRevision}) => `${id}:${menuRevision}`)].join()
    );
}

/** True if Today, which is polled, contradicts the list of groups, which is not. */
function isGroupSummaryStale(state: RootState, {groupId, groupName, members}: Today): boolean {
    const group = state.snapshot.groups?.find(({id}) => id === groupId);
    const role = members.find(({id}) => id === selectUserId(state))?.role;
    return group?.name !== groupName || group.role !== role || group.memberCount !== members.length;
}

function addSubscriptionListeners(startListening: StartListening): void {
    startListening({
        predicate: hasChanged(selectUserId),
        async effect(_action, {getState, dispatch, condition}) {
            if (selectUserId(getState())) {
                const subscriptions = [dispatch(listGroups.initiate()), dispatch(getCurrentUser.initiate())];
                await condition(hasChanged(selectUserId));
                subscriptions.forEach(subscription => subscription.unsubscribe());
            }
        },
    });
    startListening({
        predicate: hasChanged(selectActiveGroupId),
        async effect(_action, {getState, dispatch, condition}) {
            const groupId = selectActiveGroupId(getState());
            if (groupId) {
                const subscription = dispatch(getToday.initiate({groupId}));
                await condition(hasChanged(selectActiveGroupId));
                subscription.unsubscribe();
            }
        },
    });
}

function addInvalidationListeners(startListening: StartListening): void {
    startListening({
        predicate: isResumed,
        async effect(_action, {dispatch, unsubscribe, delay, subscribe}) {
            // Throttled: on an unstable connection, these requests change the online state themselves.
            unsubscribe();
            dispatch(api.util.invalidateTags([...addTagTypes]));
            dispatch(prefetchMenus());
            await delay(RESUME_THROTTLE_MS);
            subscribe();
        },
    });
    startListening({
        matcher: getToday.matchFulfilled,
        effect({payload: today}, {getOriginalState, dispatch}) {
            const previousState = getOriginalState();
            const previousToday = previousState.snapshot.todayByGroupId[today.groupId];
            if (previousToday && previousToday.ledgerRevision !== today.ledgerRevision) {
                dispatch(api.util.invalidateTags(['ledger', 'settlement']));
            }
            if (isGroupSummaryStale(previousState, today)) {
                dispatch(api.util.invalidateTags(['members']));
            }
        },
    });
    startListening({
        matcher: getToday.matchRejected,
        effect({payload}, {dispatch}) {
            // The user is no longer a member.
            if (getErrorCode(payload) === 'not_found') {
                dispatch(api.util.invalidateTags(['members']));
            }
        },
    });
}

/** Stores the menus of today's restaurants before they are needed, so that ordering works offline. */
function prefetchMenus(): AppThunk {
    return (dispatch, getState) => {
        const today = selectServerToday(getState());
        for (const {id: restaurantId} of today ? listOpenRestaurants(today) : []) {
            dispatch(getRestaurant.initiate({restaurantId}, FETCH_ONCE));
            dispatch(listPreviousItems.initiate({restaurantId}, FETCH_ONCE));
        }
    };
}

export function addSyncListeners(startListening: StartListening): void {
    addSubscriptionListeners(startListening);
    addInvalidationListeners(startListening);
    startListening({
        predicate: hasChanged(selectMenuRevisionsKey),
        effect: (_action, {dispatch}) => dispatch(prefetchMenus()),
    });
}
