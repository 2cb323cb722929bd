import type {NotificationFeed} from '../../definitions/api';
import {addShownIds, setFeed, setPermission} from '../../store/notificationsSlice';
import {selectUserId} from '../../store/selectors';
import type {AppThunk} from '../../store/types';
import {api} from '../api/api';
import {FETCH_ONCE} from '../api/requestOptions';
import {applyPlan} from './applyPlan';
import {getDeviceTimestamp} from './getDeviceTimestamp';

function storeFeed(feed: NotificationFeed): AppThunk {
    return (dispatch, getState) => {
        const {deviceToken, feed: previousFeed} = getState().notifications;
        const isPushed = feed.hasPushRelay && deviceToken !== null;
        const dueContents = feed.notifications.filter(({dueAt}) => getDeviceTimestamp(getState(), dueAt) <= Date.now());
        // The first feed holds the backlog from before the sign-in or the permission.
        if (isPushed || previousFeed === null) {
            dispatch(addShownIds(dueContents.map(({id}) => id)));
        }
        // Pushed notifications stay in the plan only to be removed once they no longer apply.
        dispatch(setFeed(isPushed ? {...feed, notifications: dueContents} : feed));
    };
}

/** Fetches the feed and updates the device. Without a connection, the last feed stays in effect. */
export function syncNotifications(): AppThunk<Promise<void>> {
    return (dispatch, getState, {adapters, feedMutex}) =>
        feedMutex.runExclusive(async () => {
            const userId = selectUserId(getState());
            if (!userId) {
                return;
            }
            const permission = await adapters.notifications.getPermission();
            dispatch(setPermission(permission));
            if (permission === 'granted') {
                const {data: feed, isSuccess} = await dispatch(
                    api.endpoints.getNotificationFeed.initiate(undefined, FETCH_ONCE),
                );
                if (isSuccess && selectUserId(getState()) === userId) {
                    dispatch(storeFeed(feed));
                }
            }
            await dispatch(applyPlan());
        });
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {adapters}) => {
        dispatch(setPermission(await adapters.notifications.requestPermission()));
    };
}
