/** Routes that serve the test's data and hold no rules. */
import type {GroupSummary, LedgerEntryPage, Member, OrderHistoryPage, SchedulePreview, User} from '../../src/definitions/api';
import {ProblemError, requireFound, type RouteRequest, type Routes} from './routing';
import type {ServerState} from './ServerState';

function listGroups({today}: ServerState, user: User): GroupSummary[] {
    const {groupId: id, groupName: name, members} = today;
    const member = members.find(({id: memberId}) => memberId === user.id);
    return member ? [{id, name, memberCount: members.length, status: 'active', role: member.role, hasOpenAmounts: false}] : [];
}

function updateUser(state: ServerState, user: User, changes: Partial<User>): User {
    const updatedUser = {...user, ...changes, displayNameConfirmed: user.displayNameConfirmed || 'displayName' in changes};
    state.users = state.users.map(other => (other.id === user.id ? updatedUser : other));
    return updatedUser;
}

export function createDataRoutes(state: ServerState): Routes {
    return {
        'GET /me': ({getUser}) => getUser(),
        'PATCH /me': ({getUser, body}: RouteRequest<Partial<User>>) => updateUser(state, getUser(), body),
        'GET /me/notifications': () => state.notificationFeed,
        'GET /groups': ({getUser}) => listGroups(state, getUser()),
        'GET /groups/discoverable': () => [],
        'GET /groups/:groupId': () => state.group,
        'GET /groups/:groupId/members': (): Member[] => state.today.members.map(member => ({...member, status: 'active', email: null})),
        'POST /groups/:groupId/schedule/preview': (): SchedulePreview => ({nextOccurrence: state.today.nextOccurrence, restaurants: []}),
        'GET /groups/:groupId/restaurants': () => state.restaurants,
        'GET /restaurants/:restaurantId': ({params}) => requireFound(state.restaurants.find(({id}) => id === params.restaurantId)),
        'GET /restaurants/:restaurantId/previous-items': () => state.previousItems,
        'GET /groups/:groupId/orders': (): OrderHistoryPage => ({orders: [], nextCursor: null}),
        'GET /orders/:orderId': ({params}) => requireFound([...state.today.orders, ...state.pastOrders].find(({id}) => id === params.orderId)),
        'GET /groups/:groupId/balances': () => state.balances,
        'GET /groups/:groupId/ledger-entries': (): LedgerEntryPage => ({entries: [], nextCursor: null}),
        'GET /groups/:groupId/monthly-spending': () => [],
        'POST /menus/import': () => {
            if (state.importedMenu.items.length === 0) {
                throw new ProblemError(422, 'menu_not_found');
            }
            return state.importedMenu;
        },
    };
}
