import type {AnyListenerPredicate} from '@reduxjs/toolkit';
import {AppState} from 'react-native';

import type {UsageEvent} from '../../definitions/api';
import {hasChanged} from '../../store/hasChanged';
import {addEntry} from '../../store/outboxSlice';
import {selectIsRehydrated, selectUser} from '../../store/selectors';
import type {RootState, StartListening} from '../../store/types';
import {api} from '../api/api';
import {UNTRACKED} from '../api/requestOptions';
import {enterForeground} from '../deviceEvents';

/** A running mutation delays all refetching, so an event waits until the action that caused it has finished. */
const SEND_DELAY_MS = 2000;

const isAppOpened: AnyListenerPredicate<RootState> = (action, ...states) =>
    AppState.currentState === 'active' &&
    (enterForeground.match(action) || hasChanged(selectIsRehydrated)(action, ...states));

const EVENT_PREDICATES: [UsageEvent, AnyListenerPredicate<RootState>][] = [
    ['app_opened', isAppOpened],
    ['vote_added', action => addEntry.match(action) && action.payload.op.type === 'add_vote'],
    ['item_added', action => addEntry.match(action) && action.payload.op.type === 'add_item'],
    ['order_started', api.endpoints.startOrder.matchFulfilled],
    ['order_settled', api.endpoints.settleOrder.matchFulfilled],
    ['menu_imported', api.endpoints.uploadMenuSource.matchFulfilled],
];

function selectAnalyticsEnabled(state: RootState): boolean {
    return selectUser(state)?.analyticsEnabled === true;
}

/** An event that cannot be sent is dropped. */
export function addUsageListeners(startListening: StartListening): void {
    for (const [event, isEvent] of EVENT_PREDICATES) {
        startListening({
            predicate: (action, state, previousState) =>
                selectAnalyticsEnabled(state) && isEvent(action, state, previousState),
            async effect(_action, {delay, dispatch, getState}) {
                await delay(SEND_DELAY_MS);
                if (selectAnalyticsEnabled(getState())) {
                    await dispatch(api.endpoints.recordUsageEvent.initiate({usageEventInput: {event}}, UNTRACKED));
                }
            },
        });
    }
}
