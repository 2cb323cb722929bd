import type {Notifications, StatusNotification} from '../../platform/Notifications';
import {addShownIds, type PlannedNotification, setAppliedPlan} from '../../store/notificationsSlice';
import type {AppThunk} from '../../store/types';
import {buildPlan} from './buildPlan';
import {listCategories, listChannels} from './categories';

function isSameJson(left: unknown, right: unknown): boolean {
    return JSON.stringify(left) === JSON.stringify(right);
}

function getId({notification}: PlannedNotification): string {
    return notification.id;
}

async function cancelRemoved(
    adapter: Notifications,
    previous: PlannedNotification[],
    next: PlannedNotification[],
): Promise<void> {
    const nextIds = new Set(next.map(getId));
    const removedIds = previous.map(getId).filter(id => !nextIds.has(id));
    await Promise.all(removedIds.map(id => adapter.cancelNotification(id)));
}

/** Also schedules again what the system has lost, as a browser does on reload. */
async function scheduleChanged(
    adapter: Notifications,
    previous: PlannedNotification[],
    next: PlannedNotification[],
): Promise<void> {
    const scheduledIds = await adapter.getScheduledIds();
    const scheduled = previous.filter(planned => scheduledIds.includes(getId(planned)));
    const scheduledById = new Map(scheduled.map(planned => [getId(planned), planned]));
    for (const planned of next) {
        if (!isSameJson(scheduledById.get(getId(planned)), planned)) {
            await adapter.scheduleNotification(planned.notification, planned.timestamp);
        }
    }
}

async function updateStatus(
    adapter: Notifications,
    previous: StatusNotification | null,
    next: StatusNotification | null,
): Promise<void> {
    if (next && !isSameJson(previous, next)) {
        await adapter.displayStatus(next);
    } else if (previous && !next) {
        await adapter.cancelNotification(previous.id);
    }
}

/** Hands the system the difference between the current plan and the last one. Nothing is displayed twice. */
export function applyPlan(): AppThunk<Promise<void>> {
    return (dispatch, getState, {adapters: {notifications: adapter}, planMutex}) =>
        planMutex.runExclusive(async () => {
            await Promise.all([adapter.setChannels(listChannels()), adapter.setCategories(listCategories())]);
            const {appliedPlan} = getState().notifications;
            dispatch(
                addShownIds(appliedPlan.notifications.filter(({timestamp}) => timestamp <= Date.now()).map(getId)),
            );

            const plan = buildPlan(getState());
            const {shownIds} = getState().notifications;
            const pendingNotifications = plan.notifications.filter(planned => !shownIds.includes(getId(planned)));
            await cancelRemoved(adapter, appliedPlan.notifications, plan.notifications);
            await scheduleChanged(adapter, appliedPlan.notifications, pendingNotifications);
            await updateStatus(adapter, appliedPlan.status, plan.status);
            dispatch(setAppliedPlan(plan));
        });
}

/** Removes every notification from the device, including pushed ones. */
export function clearNotifications(): AppThunk<Promise<void>> {
    return (dispatch, _getState, {adapters: {notifications: adapter}, planMutex}) =>
        planMutex.runExclusive(async () => {
            const ids = [...(await adapter.getScheduledIds()), ...(await adapter.getDisplayedIds())];
            await Promise.all(ids.map(id => adapter.cancelNotification(id)));
            dispatch(setAppliedPlan({notifications: [], status: null}));
        });
}
