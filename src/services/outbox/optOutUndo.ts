import type {Today} from '../../definitions/api';
import {findOpenPoll, listCollectingOrders} from '../../entities/today';
import {selectToday, selectUserId} from '../../store/selectors';
import type {AppThunk} from '../../store/types';
import {addVote, restoreItem, restoreVolunteer, setOptOut} from './operations';

/** The operations that restore what an opt-out removes from `today`: of `orderId`, or of the whole date without it. */
function listUndoOperations(today: Today, userId: string, orderId?: string): AppThunk[] {
    const options = orderId ? [] : (findOpenPoll(today)?.options ?? []);
    const orders = listCollectingOrders(today).filter(({id}) => !orderId || id === orderId);
    return [
        ...options.filter(({voterIds}) => voterIds.includes(userId)).map(({id}) => addVote(today.groupId, id)),
        ...options.filter(({volunteerId}) => volunteerId === userId).map(({id}) => restoreVolunteer(today.groupId, id)),
        ...orders.flatMap(({id, groupId, items}) =>
            items.filter(item => item.userId === userId).map(item => restoreItem({id, groupId}, item)),
        ),
    ];
}

/** Sets the opt-out for `orderId`, or for Today's date, and returns the operations that restore what it removes. */
export function setOptOutWithUndo(optedOut: boolean, orderId?: string): AppThunk<AppThunk[]> {
    return (dispatch, getState) => {
        const state = getState();
        const today = selectToday(state);
        const userId = selectUserId(state);
        if (!today || !userId) {
            return [];
        }
        dispatch(setOptOut({groupId: today.groupId, date: today.date, orderId, optedOut}));
        return optedOut ? listUndoOperations(today, userId, orderId) : [];
    };
}
