import {useCallback, useSyncExternalStore} from 'react';

import {useIsScreenVisible} from './useIsScreenVisible';
import {useServerClock} from './useServerClock';

const MS_PER_MINUTE = 60_000;

/** Evaluates `getValue` with the server's time, each second while the screen is visible. */
function useClockValue<Value>(getValue: (nowMs: number) => Value): Value {
    const getServerTime = useServerClock();
    const isVisible = useIsScreenVisible();
    const subscribe = useCallback(
        (listener: () => void) => {
            if (!isVisible) {
                return () => {};
            }
            const intervalId = setInterval(listener, 1000);
            return () => clearInterval(intervalId);
        },
        [isVisible],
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
