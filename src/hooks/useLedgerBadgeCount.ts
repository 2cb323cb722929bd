import {skipToken} from '@reduxjs/toolkit/query';

import {listRequestsAwaitingUser} from '../entities/ledger';
import {api} from '../services/api/api';
import {selectGroupId, selectUserId} from '../store/selectors';
import {useAppSelector} from './useAppSelector';

/** The number of payment requests that wait for the user: to be paid, or to be confirmed. */
export function useLedgerBadgeCount(): number {
    const userId = useAppSelector(selectUserId);
    const groupId = useAppSelector(selectGroupId);
    const {requests} = api.endpoints.getBalances.useQuery(groupId ? {groupId} : skipToken, {
        selectFromResult: ({currentData}) => ({requests: currentData?.paymentRequests}),
    });
    return requests && userId ? listRequestsAwaitingUser(requests, userId).length : 0;
}
