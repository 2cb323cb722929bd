/** Android's channels, and the action buttons of each category, in the app's current language. */
import type {NotificationCategory as CategoryId, NotificationKind} from '../../definitions/api';
import {i18n} from '../../locales';
import type {NotificationAction, NotificationCategory, NotificationChannel} from '../../platform/Notifications';

export const NOTIFICATION_KINDS: NotificationKind[] = [
    'poll_start',
    'deadline_reminder',
    'order_closed',
    'order_update',
    'payment_waiting',
    'membership',
];
export const STATUS_CHANNEL_ID = 'status';
export const WARNING_CHANNEL_ID = 'warning';

const PRIVATE_KINDS: NotificationKind[] = ['payment_waiting', 'membership'];

const ACTIONS_BY_CATEGORY = {
    poll: [{id: 'vote', opensApp: true}, {id: 'optOut'}],
    order: [{id: 'addItems', opensApp: true}, {id: 'optOut'}],
    reorder: [{id: 'addPreviousItems'}, {id: 'optOut'}],
    volunteer: [{id: 'volunteer'}, {id: 'optOut'}],
    handover: [{id: 'acceptHandover'}],
    arrival: [{id: 'confirmArrivals'}],
    payment_request: [{id: 'pay', opensApp: true, requiresUnlock: true}],
    payment_confirmation: [{id: 'confirmPayment', requiresUnlock: true}],
    join_request: [{id: 'approveMember', requiresUnlock: true}],
} as const satisfies Record<CategoryId, Omit<NotificationAction, 'title'>[]>;

export function listCategories(): NotificationCategory[] {
    return Object.entries(ACTIONS_BY_CATEGORY).map(([id, actions]) => ({
        id,
        actions: actions.map(action => ({...action, title: i18n.t(`notifications:actions.${action.id}`)})),
    }));
}

export function listChannels(): NotificationChannel[] {
    const kindChannels = NOTIFICATION_KINDS.map<NotificationChannel>(kind => ({
        id: kind,
        name: i18n.t(`notifications:kinds.${kind}`),
        visibility: PRIVATE_KINDS.includes(kind) ? 'private' : 'public',
    }));
    return [
        ...kindChannels,
        {id: WARNING_CHANNEL_ID, name: i18n.t('notifications:channels.warning'), visibility: 'public'},
        {id: STATUS_CHANNEL_ID, name: i18n.t('notifications:channels.status'), visibility: 'public', isSilent: true},
    ];
}
