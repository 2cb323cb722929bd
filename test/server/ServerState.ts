import type {Balances, Group, ImportedMenu, NotificationFeed, Order, PreviousItem, Restaurant, Today, User} from '../../src/definitions/api';
import {buildGroup, buildToday, jonas, mia, pizzeria, priya} from '../factories';

/** The data of one group, whose active members are those of `today`. */
export interface ServerState {
    users: User[];
    group: Group;
    today: Today;
    pastOrders: Order[];
    restaurants: Restaurant[];
    previousItems: PreviousItem[];
    balances: Balances;
    importedMenu: ImportedMenu;
    notificationFeed: NotificationFeed;
}

export function buildServerState(fields: Partial<ServerState>): ServerState {
    return {
        users: [jonas, mia, priya],
        group: buildGroup(),
        today: buildToday(),
        pastOrders: [],
        restaurants: [pizzeria],
        previousItems: [],
        balances: {balances: [], paymentRequests: []},
        importedMenu: {items: []},
        notificationFeed: {notifications: [], status: null, hasPushRelay: false},
        ...fields,
    };
}
