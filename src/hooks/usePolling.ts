import {useEffect} from 'react';

import type {QueryState} from '../definitions/QueryState';
import {getErrorCode} from '../entities/RequestError';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useLatestRef} from './useLatestRef';

const POLL_INTERVAL_MS = 4000;
const MAX_POLL_INTERVAL_MS = 32_000;

/** Fetches `query` when the screen becomes visible and repeatedly while it is. It backs off while the server fails. */
export function usePolling(query: QueryState<unknown>, isEnabled = true): void {
    const isPolling = useIsScreenVisible() && isEnabled;
    const queryRef = useLatestRef(query);

    useEffect(() => {
        if (!isPolling) {
            return undefined;
        }
        let timeoutId: ReturnType<typeof setTimeout>;
        function pollQuery(previousIntervalMs: number): void {
            const {error, refetch} = queryRef.current;
            const isServerFailing = error !== undefined && getErrorCode(error) !== 'network_error';
            const intervalMs = isServerFailing
                ? Math.min(previousIntervalMs * 2, MAX_POLL_INTERVAL_MS)
                : POLL_INTERVAL_MS;
            refetch();
            timeoutId = setTimeout(() => pollQuery(intervalMs), intervalMs);
        }
        pollQuery(POLL_INTERVAL_MS);
        return () => clearTimeout(timeoutId);
    }, [isPolling, queryRef]);
}
