import type {Occurrence, Order, Poll, Today} from '../definitions/api';

export function findOpenPoll({poll}: Today): Poll | undefined {
    return poll?.status === 'open' ? poll : undefined;
}

export function listCollectingOrders({orders}: Today): Order[] {
    return orders.filter(order => order.status === 'collecting');
}

/** The deadlines of the open poll and the collecting orders, earliest first. */
export function listOpenDeadlines(today: Today): string[] {
    return [findOpenPoll(today), ...listCollectingOrders(today)].flatMap(lunch => lunch?.deadline ?? []).sort();
}

/** The occurrence of the schedule that opens later on the current date. */
export function findUpcomingOccurrence({date, nextOccurrence}: Today): Occurrence | undefined {
    return nextOccurrence?.date === date ? nextOccurrence : undefined;
}

export function getOccurrenceKind({fixedRestaurantId}: Occurrence): 'poll' | 'order' {
    return fixedRestaurantId ? 'order' : 'poll';
}

export function isAdmin({members}: Today, userId: string): boolean {
    return members.some(({id, role}) => id === userId && role === 'admin');
}

/** True if the group would have members but no admin without `userId`. */
export function isLastAdminWithMembers({members}: Today, userId: string): boolean {
    const otherMembers = members.filter(({id}) => id !== userId);
    return otherMembers.length > 0 && otherMembers.every(({role}) => role !== 'admin');
}

/** The number of join requests that `userId` can decide. */
export function countPendingApprovals(today: Today, userId: string): number {
    return isAdmin(today, userId) ? today.pendingMemberCount : 0;
}
