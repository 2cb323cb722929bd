import notifee, {EventType, type Event, type EventDetail} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationEvent, NotificationEventHandler} from '../../Notifications';
import {BODY_PRESS_ACTION_ID} from './payloads';

const DUPLICATE_INTERVAL_MS = 3000;

function parseEvent({notification, pressAction}: EventDetail): NotificationEvent | null {
    if (notification?.id === undefined) {
        return null;
    }
    const actionId = pressAction?.id ?? BODY_PRESS_ACTION_ID;
    const stringEntries = Object.entries(notification.data ?? {}).filter(
        (entry): entry is [string, string] => typeof entry[1] === 'string',
    );
    return {
        notificationId: notification.id,
        actionId: actionId === BODY_PRESS_ACTION_ID ? null : actionId,
        data: Object.fromEntries(stringEntries),
    };
}

/** Android can report the press that launches the app twice: as an event and as the initial notification. */
function skipDuplicates(handler: NotificationEventHandler): NotificationEventHandler {
    let previous = {key: '', timestamp: 0};
    return async event => {
        const key = `${event.notificationId}/${event.actionId}`;
        if (key === previous.key && Date.now() - previous.timestamp < DUPLICATE_INTERVAL_MS) {
            return;
        }
        previous = {key, timestamp: Date.now()};
        await handler(event);
    };
}

export async function setEventHandler(handler: NotificationEventHandler): Promise<void> {
    const handleOnce = skipDuplicates(handler);

    async function handlePress(detail: EventDetail | null): Promise<void> {
        const event = detail && parseEvent(detail);
        if (event) {
            await handleOnce(event);
        }
    }

    async function handleEvent({type, detail}: Event): Promise<void> {
        if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
            await handlePress(detail);
        }
    }

    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
    // iOS queues the launching press and sends it as an event.
    if (Platform.OS === 'android') {
        await handlePress(await notifee.getInitialNotification());
    }
}
