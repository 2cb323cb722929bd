import {getIanaTimezone} from '../../src/entities/timezone';

test.each([
    ['Europe/Berlin', 'Europe/Berlin'],
    ['Etc/GMT-1', 'Etc/GMT-1'],
    ['GMT+01:00', 'UTC'],
    ['Etc/Unknown', 'UTC'],
])('the device time zone %s becomes %s', (deviceTimezone, expectedTimezone) => {
    expect(getIanaTimezone(deviceTimezone)).toBe(expectedTimezone);
});
