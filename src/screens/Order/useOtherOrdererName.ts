import type {Order} from '../../definitions/api';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useUserNames} from '../../hooks/useUserNames';

/** The orderer's name. Undefined if the order has no orderer, or if it is the current user. */
export function useOtherOrdererName({ordererId, users}: Order): string | undefined {
    const {getName} = useUserNames(users);
    const userId = useCurrentUser().id;
    return ordererId && ordererId !== userId ? getName(ordererId) : undefined;
}
