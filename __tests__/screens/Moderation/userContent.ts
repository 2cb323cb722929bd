import type {MemberProfile, User} from '../../../src/definitions/api';
import {buildOrder, buildOrderItem, buildToday, jonas, mia, priya, START_TIME} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';

const buildMessage = (id: string, author: User, text: string) => ({id, userId: author.id, text, createdAt: START_TIME});

export const item = buildOrderItem({userId: priya.id, note: 'Rude note'});
export const order = buildOrder({
    status: 'locked',
    items: [item],
    messages: [
        buildMessage('m1', priya, 'Buy my course'),
        buildMessage('m2', jonas, 'Hurry up'),
        buildMessage('m3', mia, 'On my way'),
    ],
});

/** Opens `link` as Mia, in a group whose order has a note from Priya and a message from each member. */
export async function renderWithUserContent(link = `/orders/${order.id}/messages`) {
    const server = new InMemoryServer({users: [{...mia}], today: buildToday({orders: [order]})});
    server.setRoute('GET /groups/:groupId/members/:userId', (): MemberProfile => ({
        ...priya,
        role: 'member',
        balanceCents: 0,
        paymentDetails: null,
    }));
    server.setRoute('POST /groups/:groupId/reports', () => undefined);
    server.setRoute('GET /me/blocked-users', ({getUser}) =>
        [priya].filter(({id}) => getUser().blockedUserIds.includes(id)),
    );
    server.setRoute('PUT /me/blocked-users/:userId', ({getUser, params}) => {
        getUser().blockedUserIds = Object.values(params);
    });
    server.setRoute('DELETE /me/blocked-users/:userId', ({getUser}) => {
        getUser().blockedUserIds = [];
    });
    await renderApp({server, link});
    return server;
}
