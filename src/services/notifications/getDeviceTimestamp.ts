import type {RootState} from '../../store/types';

/** What the device's clock, which may be wrong, shows at the server's `instant`. */
export function getDeviceTimestamp(state: RootState, instant: string): number {
    return Date.parse(instant) - state.settings.clockOffsetMs;
}
