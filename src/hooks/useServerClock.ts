import {useCallback} from 'react';

import {useAppSelector} from './useAppSelector';

/** Returns `Date.now` corrected for a wrong device clock. */
export function useServerClock(): () => number {
    const clockOffsetMs = useAppSelector(state => state.settings.clockOffsetMs);
    return useCallback(() => Date.now() + clockOffsetMs, [clockOffsetMs]);
}
