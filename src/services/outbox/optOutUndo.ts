import type {Today} from '../../definitions/api';
import {listUserItems} from '../../entities/order';
import {findOpenPoll, listCollectingOrders} from '../../entities/today';
import {selectToday, selectUserId} from '../../store/selectors';
import type {AppThunk} from '../../store/types';
import {addVote, removeItem, restoreItem, restoreVolunteer, setOptOut} from './operations';

/** The operations that restore what an opt-out removes from `today`: of `orderId`, or of the whole date without it. */
function listUndoOperations(today: Today, userId: string, orderId?: string): AppThunk[] {
    const options = orderId ? [] : (findOpenPoll(today)?.options ?? []);
    const orders = listCollectingOrders(today).filter(({id}) => !orderId || id === orderId);
    return [
        ...options.filter(({voterIds}) => voterIds.includes(userId)).map(({id}) => addVote(today.groupId, id)),
        ...options.filter(({volunteerId}) => volunteerId === userId).map(({id}) => restoreVolunteer(today.groupId, id)),
        ...orders.flatMap(order => listUserItems(order, userId).map(item => restoreItem(order, item))),
    ];
}

/** The opt-out of a date skips an order that was locked while it was queued. These operations report its items. */
function listItemRemovals(today: Today, userId: string): AppThunk[] {
    return listCollectingOrders(today).flatMap(order =>
        listUserItems(order, userId).map(item => removeItem(order, item)),
    );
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
        if (optedOut && !orderId) {
            listItemRemovals(today, userId).forEach(operation => dispatch(operation));
        }
        dispatch(setOptOut({groupId: today.groupId, date: today.date, orderId, optedOut}));
        return optedOut ? listUndoOperations(today, userId, orderId) : [];
    };
}
