import type {ReactElement, ReactNode} from 'react';

import type {QueryState} from '../../definitions/QueryState';
import {Screen} from '../layout/Screen';
import {LoadErrorScreen} from './LoadErrorScreen';

interface QueryScreenProps<Data> {
    query: QueryState<Data>;
    skeleton: ReactNode;
    children: (data: Data) => ReactElement;
}

/** Shows `children` once there is data, and the loading, error or offline screen until then. */
export function QueryScreen<Data>({query, skeleton, children}: QueryScreenProps<Data>): ReactElement {
    if (query.currentData !== undefined) {
        return children(query.currentData);
    }
    return query.error ? <LoadErrorScreen error={query.error} refetch={query.refetch} /> : <Screen>{skeleton}</Screen>;
}
