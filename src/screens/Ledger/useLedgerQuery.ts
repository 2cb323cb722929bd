import type {Balances} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {usePolling} from '../../hooks/usePolling';
import {useTodayQuery} from '../../hooks/useTodayQuery';
import {api} from '../../services/api/api';
import {refreshQueries} from '../../services/api/refreshQueries';

/** The live balances. It also keeps the screen's other ledger queries current. Call it once per screen. */
export function useLedgerQuery(): QueryState<Balances> {
    const dispatch = useAppDispatch();
    const {id: groupId, status} = useCurrentGroup();
    const isActive = status === 'active';
    const todayError = useTodayQuery().error;
    const {currentData, error} = api.endpoints.getBalances.useQuery({groupId});
    const query = {
        currentData,
        error: error ?? (isActive && currentData ? todayError : undefined),
        refetch: () => dispatch(refreshQueries(['ledger', 'settlement'])),
    };
    // Today's ledgerRevision invalidates these queries, but a former member has no Today.
    usePolling(query, !isActive || error !== undefined);
    return query;
}
