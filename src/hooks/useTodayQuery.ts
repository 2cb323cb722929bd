import type {Today} from '../definitions/api';
import type {QueryState} from '../definitions/QueryState';
import {api} from '../services/api/api';
import {selectToday} from '../store/selectors';
import {useAppDispatch} from './useAppDispatch';
import {useAppSelector} from './useAppSelector';
import {useCurrentGroup} from './useCurrentGroup';
import {usePolling} from './usePolling';

const {getToday} = api.endpoints;

/** The current group's Today, with the outbox applied, polled while the screen is visible. Call it once per screen. */
export function useTodayQuery(): QueryState<Today> {
    const dispatch = useAppDispatch();
    const {id: groupId, status} = useCurrentGroup();
    const query = {
        currentData: useAppSelector(selectToday),
        // Selecting only the error keeps a response without changes from rendering the screen.
        error: useAppSelector(state => getToday.select({groupId})(state).error),
        refetch: () => dispatch(getToday.initiate({groupId}, {subscribe: false, forceRefetch: true})),
    };
    usePolling(query, status === 'active');
    return query;
}
