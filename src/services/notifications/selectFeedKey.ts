import {createSelector} from '@reduxjs/toolkit';

import type {Order, Today} from '../../definitions/api';
import {selectGroups, selectServerToday, selectUser} from '../../store/selectors';
import type {RootState} from '../../store/types';

function listOrderValues(order: Order, userId: string): unknown[] {
    const {status, deadline, ordererId, mode, pickupTime, handover, messages, itemChanges} = order;
    // The orderer's reminder names the amount that is missing to the minimum.
    const itemsVersion = ordererId === userId && order.itemsVersion;
    return [status, deadline, ordererId, mode, pickupTime, handover, messages.length, itemChanges.length, itemsVersion];
}

function listTodayValues(today: Today, userId: string): unknown[] {
    const {nextOccurrence, ledgerRevision, pendingMemberCount, poll, orders} = today;
    const pollValues = poll && [poll.status, poll.deadline, poll.options.flatMap(({volunteerId}) => volunteerId ?? [])];
    const orderValues = orders.map(order => listOrderValues(order, userId));
    return [nextOccurrence, ledgerRevision, pendingMemberCount, pollValues, orderValues];
}

/** Changes when the feed should be fetched again. Other members' votes and items, the most frequent changes, do not count. */
export const selectFeedKey = createSelector(
    [
        selectUser,
        selectGroups,
        selectServerToday,
        (state: RootState) => state.notifications.permission,
        (state: RootState) => state.notifications.deviceToken,
    ],
    (user, groups, today, permission, deviceToken) =>
        user &&
        JSON.stringify([
            [user.id, user.locale, user.pushKinds, user.quietWeekdays, permission, deviceToken],
            groups?.map(({id, status}) => [id, status]),
            today && listTodayValues(today, user.id),
        ]),
);
