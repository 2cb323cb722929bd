import {useEffect} from 'react';

import type {QueryState} from '../../definitions/QueryState';
import {useTodayQuery} from '../../hooks/useTodayQuery';

/** Keeps a query live through Today's revision, which every write to the group changes and which is cheap to poll. */
export function useRefetchOnGroupChange({refetch}: QueryState<unknown>): void {
    const revision = useTodayQuery().currentData?.revision;
    useEffect(() => {
        refetch();
    }, [refetch, revision]);
}
