import type {Order, OrderMessage} from '../definitions/api';
import {isUnsettled} from '../entities/order';
import {useAppSelector} from './useAppSelector';
import {useCurrentUser} from './useCurrentUser';

interface OrderMessages {
    /** Without those of blocked members. */
    messages: OrderMessage[];
    /** The last message of an unsettled order, if another member wrote it and the thread has not shown it yet. */
    unreadMessage: OrderMessage | undefined;
}

export function useOrderMessages(order: Order): OrderMessages {
    const {id: userId, blockedUserIds} = useCurrentUser();
    const messages = order.messages.filter(message => !blockedUserIds.includes(message.userId));
    const lastMessage = messages.at(-1);
    const isRead = useAppSelector(state => state.settings.readMessageIds.some(id => id === lastMessage?.id));
    const isUnread = !isRead && lastMessage?.userId !== userId && isUnsettled(order.status);
    return {messages, unreadMessage: isUnread ? lastMessage : undefined};
}
