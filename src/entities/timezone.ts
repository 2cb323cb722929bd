import type {TimezoneOption} from '../definitions/api';
import {moveToFront} from './moveToFront';

/** A device without a named zone reports an offset such as `GMT+01:00`, or `Etc/Unknown`, which the server refuses. */
export function getIanaTimezone(deviceTimezone: string): string {
    return /:|Unknown/.test(deviceTimezone) ? 'UTC' : deviceTimezone;
}

/** "New York", from the IANA name `America/New_York`. */
export function getTimezoneCity(timezone: string): string {
    return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Moves the options with one of `preferredIds` to the start. */
export function sortTimezones(options: TimezoneOption[], preferredIds: string[]): TimezoneOption[] {
    return moveToFront(options, ({id}) => preferredIds.includes(id));
}
