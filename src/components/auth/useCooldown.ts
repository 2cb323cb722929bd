import {useEffect, useState} from 'react';

import {useServerClock} from '../../hooks/useServerClock';

/** Counts down from `durationMs`, starting on mount. It reads the clock, because timers pause in the background. */
export function useCooldown(durationMs: number): {secondsLeft: number; restartCooldown: () => void} {
    const getServerTime = useServerClock();
    const [now, setNow] = useState(getServerTime);
    const [endTime, setEndTime] = useState(now + durationMs);
    const isRunning = now < endTime;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        const intervalId = setInterval(() => setNow(getServerTime()), 1000);
        return () => clearInterval(intervalId);
    }, [getServerTime, isRunning]);

    function restartCooldown(): void {
        const startTime = getServerTime();
        setNow(startTime);
        setEndTime(startTime + durationMs);
    }

    return {secondsLeft: Math.max(0, Math.round((endTime - now) / 1000)), restartCooldown};
}
