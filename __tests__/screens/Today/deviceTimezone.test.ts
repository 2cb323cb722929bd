/**
 * @jest-environment <rootDir>/test/TimezoneEnvironment.js
 * @jest-environment-options {"timezone": "America/New_York"}
 */
import {buildOrder, buildOrderItem, buildPoll, buildToday} from '../../../test/factories';
import {topBar, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';

/** Monday 00:30 for the group in Berlin, and Sunday 18:30 on the device. */
const NOW_MS = Date.parse('2027-01-31T23:30:00Z');

async function renderAfterGroupMidnight(fields) {
    const server = new InMemoryServer({today: buildToday({date: '2027-02-01', ...fields})});
    server.clock.now = NOW_MS;
    jest.setSystemTime(NOW_MS);
    await renderApp({server});
}

test('the date is the group’s date', async () => {
    await renderAfterGroupMidnight({});

    expect(new Date().getDate()).toBe(31);
    expect(await topBar.findByText('Monday, 1 February')).toBeOnTheScreen();
});

test('relative days count from the group’s date', async () => {
    await renderAfterGroupMidnight({
        orders: [buildOrder({date: '2027-01-31', status: 'ordered', items: [buildOrderItem()]})],
    });

    expect(await visibleScreen.findByText('Yesterday · Ordered')).toBeOnTheScreen();
});

test('a deadline is shown in the device’s time zone', async () => {
    await renderAfterGroupMidnight({poll: buildPoll({date: '2027-02-01', deadline: '2027-02-01T00:00:00Z'})});

    expect(await visibleScreen.findByText('Closes at 19:00')).toBeOnTheScreen();
    expect(visibleScreen.getByRole('timer', {name: '30 min left to vote'})).toBeOnTheScreen();
});
