import type {AppThunk} from '../../store/types';
import {api} from './api';
import type {addTagTypes} from './generated/client';

type Tag = (typeof addTagTypes)[number];

/** Fetches the queries with `tags` again, and resolves when all running queries have finished. */
export function refreshQueries(tags: readonly Tag[]): AppThunk<Promise<void>> {
    return async dispatch => {
        // A query that is already running may return the state from before the change, and is not restarted.
        await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
        dispatch(api.util.invalidateTags([...tags]));
        await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    };
}
