import {sendReminders} from '../../../src/services/notifications/sendReminders';
import {advanceTimers} from '../../../test/device';
import {GROUP_ID, jonas, priya} from '../../../test/factories';
import {ProblemError} from '../../../test/server/routing';
import {startStore} from '../../../test/startStore';

const ROUTE = 'POST /groups/:groupId/reminders';

async function remindMembers(store, members) {
    const userIds = members.map(({id}) => id);
    const request = store.dispatch(sendReminders(userIds, 'payment_waiting', {groupId: GROUP_ID}));
    const [result] = await Promise.allSettled([request, advanceTimers(5000)]);
    return result;
}

test('a failed send is retried three times and then dropped', async () => {
    const {server, store} = await startStore();
    server.setRouteError(ROUTE, 503, 'server_busy');

    expect(await remindMembers(store, [jonas])).toMatchObject({reason: {code: 'server_busy'}});
    expect(server.getRequestBodies(ROUTE)).toHaveLength(4);
});

test('a rate-limited send is not retried', async () => {
    const {server, store} = await startStore();
    server.setRouteError(ROUTE, 429, 'rate_limited');

    expect(await remindMembers(store, [jonas])).toMatchObject({reason: {code: 'rate_limited'}});
    expect(server.getRequestBodies(ROUTE)).toHaveLength(1);
});

test('a refusal for one member does not stop the others', async () => {
    const {server, store} = await startStore();
    server.setRoute(ROUTE, ({body}) => {
        if (body.userId === jonas.id) {
            throw new ProblemError(409, 'reminder_not_needed');
        }
    });

    expect(await remindMembers(store, [jonas, priya])).toMatchObject({value: 1});
});
