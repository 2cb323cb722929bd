import {endSession} from '../../store/actions';
import {hasChanged} from '../../store/hasChanged';
import {setEntryDelivery} from '../../store/outboxSlice';
import {selectIsOnline, selectIsRehydrated, selectUserId} from '../../store/selectors';
import type {AppDispatch, AppThunk, RootState, StartListening, StoreDependencies} from '../../store/types';
import {enterForeground} from '../deviceEvents';
import {replayOutbox} from '../outbox/replayOutbox';
import {applyPlan, clearNotifications} from './applyPlan';
import {registerDevice} from './deviceRegistration';
import {handleNotificationEvent} from './handleNotificationEvent';
import {selectFeedKey} from './selectFeedKey';
import {syncNotifications} from './syncNotifications';

function selectCanRegister(state: RootState): boolean {
    return selectUserId(state) !== undefined && state.notifications.permission === 'granted';
}

/** No request here follows a change of the online state: requests change that state, so it would cause a loop. */
function addListeners(startListening: StartListening): void {
    startListening({
        predicate: (action, ...states) =>
            enterForeground.match(action) ||
            hasChanged(selectFeedKey)(action, ...states) ||
            (setEntryDelivery.match(action) && action.payload.delivery.status === 'accepted'),
        async effect(_action, {cancelActiveListeners, dispatch, extra, pause}) {
            // All changes during one request lead to one further request.
            cancelActiveListeners();
            await pause(extra.feedMutex.waitForUnlock());
            await dispatch(syncNotifications());
        },
    });
    startListening({
        predicate: (action, state, previousState) =>
            selectCanRegister(state) && (!selectCanRegister(previousState) || enterForeground.match(action)),
        effect: (_action, {dispatch}) => dispatch(registerDevice()),
    });
    startListening({
        predicate: (...change) => hasChanged(state => state.outbox)(...change) || hasChanged(selectIsOnline)(...change),
        async effect(_action, {dispatch, getState}) {
            if (selectUserId(getState())) {
                await dispatch(applyPlan());
            }
        },
    });
    startListening({
        actionCreator: endSession,
        async effect(_action, {dispatch, extra}) {
            extra.adapters.pushTokenSource.revokeToken();
            await dispatch(clearNotifications());
        },
    });
}

function runBackgroundFetch(): AppThunk<Promise<void>> {
    return async dispatch => {
        await dispatch(replayOutbox());
        await dispatch(syncNotifications());
    };
}

/** Call while the entry point loads: Android looks the two handlers up as soon as the bundle has run. */
export function startNotifications(
    startListening: StartListening,
    dispatch: AppDispatch,
    {adapters, flushStorage}: StoreDependencies,
): void {
    const rehydration = new Promise<void>(resolve =>
        startListening({predicate: hasChanged(selectIsRehydrated), effect: () => resolve()}),
    );
    const recordError = (error: Error): void => adapters.crashReporter.recordError(error);

    /** The system can start the app only for `task`, and end it as soon as this function returns. */
    async function runHeadlessTask(task: AppThunk<Promise<void>>): Promise<void> {
        await rehydration;
        await dispatch(task);
        await flushStorage();
    }

    addListeners(startListening);
    adapters.notifications.setEventHandler(event => runHeadlessTask(handleNotificationEvent(event))).catch(recordError);
    adapters.backgroundFetch.registerTask(() => runHeadlessTask(runBackgroundFetch())).catch(recordError);
}
