import {randomUUID} from 'node:crypto';

import {act} from '@testing-library/react-native';

import type {NotificationContent, NotificationFeed} from '../src/definitions/api';
import {GROUP_ID, START_TIME} from './factories';
import type {startStore} from './startStore';

export function buildContent({data, ...fields}: Partial<NotificationContent> = {}): NotificationContent {
    return {
        id: randomUUID(),
        kind: 'poll_start',
        category: 'poll',
        title: 'Lunch poll in Studio Nord',
        body: 'Vote by 11:30.',
        dueAt: START_TIME,
        data: {link: `/app/poll?groupId=${GROUP_ID}`, groupId: GROUP_ID, date: '2027-01-12', ...data},
        ...fields,
    };
}

/** Changes the server's feed, and lets the app fetch it in the background. */
export async function publishFeed(
    {server, adapters}: Awaited<ReturnType<typeof startStore>>,
    changes: Partial<NotificationFeed>,
): Promise<void> {
    Object.assign(server.state.notificationFeed, changes);
    await act(() => adapters.backgroundFetch.runTask());
}
