/** The action buttons whose operations go through the outbox, and so work without a connection. */
import type {Order, PreviousItem} from '../../definitions/api';
import type {RequestError, RequestErrorCode} from '../../entities/RequestError';
import {listCollectingOrders} from '../../entities/today';
import {setActionClientId} from '../../store/notificationsSlice';
import {selectIsOnline, selectQueuedEntries, selectRejectedEntries} from '../../store/selectors';
import type {AppThunk} from '../../store/types';
import {api} from '../api/api';
import {FETCH_ONCE} from '../api/requestOptions';
import {addItem, setOptOut} from '../outbox/operations';
import {replayOutbox} from '../outbox/replayOutbox';
import {type ActionData, requireValue} from './ActionData';

function buildError(code: RequestErrorCode): RequestError {
    return {code, status: null};
}

/** Rejects if the server refuses an operation. An operation that could not be sent stays queued. */
function submitOperations(operations: AppThunk[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, {flushStorage}) => {
        operations.forEach(operation => dispatch(operation));
        const newEntries = selectQueuedEntries(getState()).slice(-operations.length);
        const clientIds = newEntries.map(({clientId}) => clientId);
        dispatch(setActionClientId(clientIds.at(-1) ?? null));
        // The system may suspend the app before a slow request has finished.
        await flushStorage();
        await dispatch(replayOutbox());
        const rejectedEntry = selectRejectedEntries(getState()).find(({clientId}) => clientIds.includes(clientId));
        if (rejectedEntry) {
            throw buildError(rejectedEntry.delivery.errorCode);
        }
    };
}

/** Returns the stored items if the request fails. */
function loadPreviousItems(restaurantId: string): AppThunk<Promise<PreviousItem[]>> {
    return async (dispatch, getState) => {
        const {data} = await dispatch(api.endpoints.listPreviousItems.initiate({restaurantId}, FETCH_ONCE));
        return data ?? getState().snapshot.previousItemsByRestaurantId[restaurantId] ?? [];
    };
}

function findCollectingOrder(groupId: string, restaurantId: string): AppThunk<Promise<Order | undefined>> {
    return async (dispatch, getState) => {
        await dispatch(api.endpoints.getToday.initiate({groupId}, FETCH_ONCE));
        const today = getState().snapshot.todayByGroupId[groupId];
        return today && listCollectingOrders(today).find(({restaurant}) => restaurant.id === restaurantId);
    };
}

export function submitOptOut(data: ActionData): AppThunk<Promise<void>> {
    const [groupId, date] = [requireValue(data, 'groupId'), requireValue(data, 'date')];
    return submitOperations([setOptOut({groupId, date, orderId: data.orderId, optedOut: true})]);
}

export function addPreviousItems(data: ActionData): AppThunk<Promise<void>> {
    const [groupId, restaurantId] = [requireValue(data, 'groupId'), requireValue(data, 'restaurantId')];
    return async (dispatch, getState) => {
        // A notification that was scheduled before its order opened has no orderId.
        const orderId = data.orderId ?? (await dispatch(findCollectingOrder(groupId, restaurantId)))?.id;
        const items = await dispatch(loadPreviousItems(restaurantId));
        if (!orderId || items.length === 0) {
            const code = orderId ? 'menu_item_unavailable' : 'order_locked';
            throw buildError(selectIsOnline(getState()) ? code : 'network_error');
        }
        await dispatch(submitOperations(items.map(item => addItem({id: orderId, groupId}, item))));
    };
}
