import type {TimezoneOption} from '../definitions/api';

/** "New York", from the IANA name `America/New_York`. */
export function getTimezoneCity(timezone: string): string {
    return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Moves the options with one of `preferredIds` to the start. */
export function sortTimezones(options: TimezoneOption[], preferredIds: string[]): TimezoneOption[] {
    return [
        ...options.filter(({id}) => preferredIds.includes(id)),
        ...options.filter(({id}) => !preferredIds.includes(id)),
    ];
}
