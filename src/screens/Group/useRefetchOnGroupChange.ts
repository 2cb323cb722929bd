import {useEffect} from 'react';

import type {QueryState} from '../../definitions/QueryState';
import {useAppSelector} from '../../hooks/useAppSelector';
import {selectServerToday} from '../../store/selectors';

/** Keeps a query live through Today's revision, which every write to the group changes. The screen polls Today. */
export function useRefetchOnGroupChange({refetch}: QueryState<unknown>): void {
    const revision = useAppSelector(state => selectServerToday(state)?.revision);
    useEffect(() => {
        refetch();
    }, [refetch, revision]);
}
