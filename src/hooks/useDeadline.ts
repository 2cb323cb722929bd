import {useCallback, useSyncExternalStore} from 'react';

import {useIsInForeground} from './useIsInForeground';
import {useServerClock} from './useServerClock';

const MS_PER_MINUTE = 60_000;

/** Evaluates `getValue` with the server's time, each second while the app is in the foreground. */
function useClockValue<Value>(getValue: (nowMs: number) => Value): Value {
    const getServerTime = useServerClock();
    const isInForeground = useIsInForeground();
    const subscribe = useCallback(
        (listener: () => void) => {
            if (!isInForeground) {
                return () => {};
            }
            const intervalId = setInterval(listener, 1000);
            return () => clearInterval(intervalId);
        },
        [isInForeground],
    );
    return useSyncExternalStore(subscribe, () => getValue(getServerTime()));
}

/** The started minutes until `deadline`. It renders its component once a minute, so call it in a small one. */
export function useMinutesLeft(deadline: string): number {
    return useClockValue(nowMs => Math.max(0, Math.ceil((Date.parse(deadline) - nowMs) / MS_PER_MINUTE)));
}

/** Renders its component once, when `deadline` passes. */
export function useHasPassed(deadline: string | undefined): boolean {
    return useClockValue(nowMs => deadline !== undefined && Date.parse(deadline) <= nowMs);
}
