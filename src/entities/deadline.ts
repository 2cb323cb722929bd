import moment from 'moment';

const HALF_DAY_HOURS = 12;

/** The instant `minuteCount` minutes after the start of the minute of `start`. */
export function getDeadlineAfter(start: number | string, minuteCount: number): string {
    return moment(start).startOf('minute').add(minuteCount, 'minutes').toISOString();
}

/** The instant of the device's `HH:mm` today. Late in the evening, an early time means after midnight. */
export function getDeadlineAt(time: string, nowMs: number): string {
    const {hours, minutes} = moment.utc(time, 'HH:mm').toObject();
    const deadline = moment(nowMs).set({hours, minutes}).startOf('minute');
    const isAfterMidnight = moment(nowMs).diff(deadline, 'hours') >= HALF_DAY_HOURS;
    return deadline.add(isAfterMidnight ? 1 : 0, 'day').toISOString();
}
