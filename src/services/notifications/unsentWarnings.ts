import type {Operation, OutboxEntry} from '../../entities/OutboxEntry';
import {findOpenPoll, listCollectingOrders} from '../../entities/today';
import {i18n} from '../../locales';
import {createFormatters} from '../../locales/createFormatters';
import type {PlannedNotification} from '../../store/notificationsSlice';
import {selectQueuedEntries, selectUnsentEntries} from '../../store/selectors';
import type {RootState} from '../../store/types';
import {WARNING_CHANNEL_ID} from './categories';
import {getDeviceTimestamp} from './getDeviceTimestamp';

const WARNING_LEAD_TIME_MS = 10 * 60_000;

function findDeadline(state: RootState, op: Operation): string | undefined {
    const today = state.snapshot.todayByGroupId[op.groupId];
    if ('orderId' in op && op.orderId) {
        return today?.orders.find(({id}) => id === op.orderId)?.deadline;
    }
    return today && (findOpenPoll(today) ?? listCollectingOrders(today)[0])?.deadline;
}

function buildWarning(id: string, {op}: OutboxEntry, body: string, timestamp: number): PlannedNotification {
    const data = {link: `/today?groupId=${op.groupId}`, groupId: op.groupId};
    return {
        notification: {id, title: i18n.t('outbox:notSentYet'), body, channelId: WARNING_CHANNEL_ID, data},
        timestamp,
    };
}

function planDeadlineWarning(state: RootState, deadline: string): PlannedNotification[] {
    const entries = selectQueuedEntries(state).filter(({op}) => findDeadline(state, op) === deadline);
    const [firstEntry] = entries;
    const deadlineTimestamp = getDeviceTimestamp(state, deadline);
    if (!firstEntry || deadlineTimestamp <= Date.now()) {
        return [];
    }
    const time = createFormatters(i18n.t, i18n.language).formatTime(deadline);
    const body = i18n.t('notifications:unsent.beforeDeadline', {count: entries.length, time});
    const id = `unsent/${firstEntry.clientId}/${deadline}`;
    return [buildWarning(id, firstEntry, body, deadlineTimestamp - WARNING_LEAD_TIME_MS)];
}

/** The user of an action button sees no screen that says "Not sent yet", so that warning is due at once. */
function planActionWarning(state: RootState): PlannedNotification[] {
    return selectUnsentEntries(state)
        .filter(({clientId}) => clientId === state.notifications.actionClientId)
        .map(entry => buildWarning(`unsent/${entry.clientId}`, entry, i18n.t('notifications:unsent.action'), 0));
}

/** One warning ten minutes before each deadline that queued outbox entries have to meet. */
export function planUnsentWarnings(state: RootState): PlannedNotification[] {
    const deadlines = new Set(selectQueuedEntries(state).flatMap(({op}) => findDeadline(state, op) ?? []));
    const warnings = [...deadlines].flatMap(deadline => planDeadlineWarning(state, deadline));
    const futureWarnings = warnings.filter(({timestamp}) => timestamp > Date.now());
    if (selectUnsentEntries(state).length === 0) {
        // The first request is still under way. The system may end the app before it fails.
        return futureWarnings;
    }
    const hasDueWarning = futureWarnings.length < warnings.length;
    return hasDueWarning ? warnings : [...warnings, ...planActionWarning(state)];
}
