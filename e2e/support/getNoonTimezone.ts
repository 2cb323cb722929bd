/** Returns a time zone in which the current hour is 12, so that no test runs across midnight. */
export function getNoonTimezone(): string {
    // In the Etc/GMT names, a positive offset is west of UTC.
    const hoursWest = new Date().getUTCHours() - 12;
    return `Etc/GMT${hoursWest < 0 ? '-' : '+'}${Math.abs(hoursWest)}`;
}
