import {getDeadlineAt} from '../../src/entities/deadline';

test.each([
    ['a later time is today', '11:30', '2027-01-12T11:00+01:00', '2027-01-12T10:30:00.000Z'],
    ['a time that has just passed stays in the past', '10:45', '2027-01-12T11:00+01:00', '2027-01-12T09:45:00.000Z'],
    ['an early time before midnight is tomorrow', '00:15', '2027-01-12T23:50+01:00', '2027-01-12T23:15:00.000Z'],
])('%s', (_description, time, now, expectedDeadline) => {
    expect(getDeadlineAt(time, Date.parse(now))).toBe(expectedDeadline);
});
