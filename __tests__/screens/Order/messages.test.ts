import type {MessageInput} from '../../../src/definitions/api';
import {jonas, mia, priya, START_TIME} from '../../../test/factories';
import {fillField, pressBack, pressButton, visibleScreen} from '../../../test/navigation';
import type {RouteRequest} from '../../../test/server/routing';
import {openOrder} from './orderApp';

const MESSAGE_ROUTE = 'POST /orders/:orderId/messages';
const messages = [
    {id: 'first', userId: priya.id, text: 'Extra napkins, please', createdAt: START_TIME},
    {id: 'second', userId: jonas.id, text: 'They’re out of tiramisu', createdAt: START_TIME},
];
const subpath = '/messages';

test('a sent message joins the thread and clears the field', async () => {
    const {server, order} = await openOrder({}, {subpath});
    server.setRoute(MESSAGE_ROUTE, ({body}: RouteRequest<MessageInput>) =>
        server.updateOrder(order.id, {
            messages: [{id: body.clientId, userId: mia.id, text: body.text, createdAt: START_TIME}],
        }),
    );
    await fillField('Message', 'On my way');

    await pressButton('Send');

    expect(await visibleScreen.findByText('On my way')).toBeOnTheScreen();
    expect(visibleScreen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a failed message stays in the field, and its retry repeats the request', async () => {
    const {server} = await openOrder({}, {subpath});
    server.setRouteError(MESSAGE_ROUTE, 500, 'internal_error');
    await fillField('Message', 'On my way');

    await pressButton('Send');
    await pressButton('Send');

    const bodies = server.getRequestBodies(MESSAGE_ROUTE);
    expect(bodies).toEqual([expect.objectContaining({text: 'On my way'}), bodies[0]]);
    expect(visibleScreen.getByText('Something went wrong. Please try again.')).toBeVisible();
});

test('a message of 501 characters cannot be sent', async () => {
    await openOrder({}, {subpath});

    await fillField('Message', 'a'.repeat(501));

    expect(visibleScreen.getByText('Use at most 500 characters')).toBeVisible();
    expect(visibleScreen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('the messages of a blocked member are hidden', async () => {
    await openOrder({messages}, {subpath, users: [{...mia, blockedUserIds: [priya.id]}]});

    expect(await visibleScreen.findByText('They’re out of tiramisu')).toBeOnTheScreen();
    expect(visibleScreen.queryByText('Extra napkins, please')).toBeNull();
});

test('the order previews a message until the thread has shown it', async () => {
    await openOrder({messages});

    await pressButton(/Message from Jonas/);
    await pressBack();

    expect(visibleScreen.queryByText('Message from Jonas')).toBeNull();
});
