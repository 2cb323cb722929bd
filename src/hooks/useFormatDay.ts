import {useFormatters} from './useFormatters';
import {useServerClock} from './useServerClock';

/** Returns a function that formats an instant as "Today", "Friday" or "12 Jan". */
export function useFormatDay(): (instant: string) => string {
    const {formatRelativeDay} = useFormatters();
    const getServerTime = useServerClock();
    return instant => formatRelativeDay(instant, getServerTime());
}
