import type {Order, Today} from '../../definitions/api';
import {findOpenPoll, listCollectingOrders} from '../../entities/today';
import type {AppThunk} from '../../store/types';
import {addVote, restoreItem, restoreVolunteer} from './operations';

/** The operations that restore what an opt-out removes from `today`: of `order`, or of the whole date without it. */
export function listUndoOperations(today: Today, userId: string, order?: Order): AppThunk[] {
    const options = order ? [] : (findOpenPoll(today)?.options ?? []);
    const orders = order ? [order] : listCollectingOrders(today);
    return [
        ...options.filter(({voterIds}) => voterIds.includes(userId)).map(({id}) => addVote(today.groupId, id)),
        ...options.filter(({volunteerId}) => volunteerId === userId).map(({id}) => restoreVolunteer(today.groupId, id)),
        ...orders.flatMap(({id, groupId, items}) =>
            items.filter(item => item.userId === userId).map(item => restoreItem({id, groupId}, item)),
        ),
    ];
}
