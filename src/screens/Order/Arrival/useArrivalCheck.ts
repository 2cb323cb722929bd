import {Mutex} from 'async-mutex';
import {useState} from 'react';

import type {ItemArrival, Order} from '../../../definitions/api';
import {applyArrivals, listCheckableItems, listUncheckedItems} from '../../../entities/orderArrival';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {api} from '../../../services/api/api';

export interface ArrivalCheck {
    /** The order with the changes that the server has not answered yet. */
    order: Order;
    isSaving: boolean;
    setArrival: (arrival: ItemArrival) => void;
    confirmUncheckedItems: () => void;
}

/** Shows each change at once and sends the changes one by one, so the last tap wins. A refused change is reverted. */
export function useArrivalCheck(serverOrder: Order): ArrivalCheck {
    const userId = useCurrentUser().id;
    const [sendArrivals] = useApiMutation(api.endpoints.setArrivals);
    const [sendConfirmation] = useApiMutation(api.endpoints.confirmUncheckedItems);
    const [mutex] = useState(() => new Mutex());
    const [pendingArrivals, setPendingArrivals] = useState<ItemArrival[]>([]);
    const order = applyArrivals(serverOrder, pendingArrivals);
    const orderId = order.id;

    async function enqueueRequest(arrivals: ItemArrival[], runMutation: () => Promise<unknown>): Promise<void> {
        setPendingArrivals(pending => [...pending, ...arrivals]);
        await mutex.runExclusive(runMutation);
        setPendingArrivals(pending => pending.filter(arrival => !arrivals.includes(arrival)));
    }

    function setArrival(arrival: ItemArrival): void {
        enqueueRequest([arrival], () => sendArrivals({orderId, arrivalsInput: {items: [arrival]}}));
    }

    // The server selects the items again, so an item that someone has just marked as missing stays missing.
    function confirmUncheckedItems(): void {
        const items = listUncheckedItems(listCheckableItems(order, userId));
        const arrivals = items.map(({id, quantity}) => ({itemId: id, arrivedQuantity: quantity}));
        enqueueRequest(arrivals, () => sendConfirmation({orderId}));
    }

    return {order, isSaving: pendingArrivals.length > 0, setArrival, confirmUncheckedItems};
}
