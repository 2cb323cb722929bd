import moment from 'moment';
import {useSyncExternalStore} from 'react';

import {useServerClock} from './useServerClock';

function subscribeToSeconds(listener: () => void): () => void {
    const intervalId = setInterval(listener, 1000);
    return () => clearInterval(intervalId);
}

/** The started minutes until `deadline`. It renders its component once a minute, so call it in a small one. */
export function useMinutesLeft(deadline: string): number {
    const getServerTime = useServerClock();
    return useSyncExternalStore(subscribeToSeconds, () =>
        Math.max(0, Math.ceil(moment(deadline).diff(getServerTime(), 'minutes', true))),
    );
}

/** Renders its component once, when `deadline` passes. */
export function useHasPassed(deadline: string | undefined): boolean {
    const getServerTime = useServerClock();
    return useSyncExternalStore(
        subscribeToSeconds,
        () => deadline !== undefined && moment(deadline).isSameOrBefore(getServerTime()),
    );
}
