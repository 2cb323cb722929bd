/** API responses with defaults. A test overrides only the fields that it is about. */
import {randomUUID} from 'node:crypto';

import type {
    Group,
    GroupSummary,
    MenuItem,
    Order,
    OrderItem,
    Poll,
    PollOption,
    Restaurant,
    Share,
    Today,
    User,
} from '../src/definitions/api';

/** Tuesday, 11:00 in Berlin, which is the time zone of the test process. */
export const START_TIME = '2027-01-12T10:00:00Z';
export const GROUP_ID = randomUUID();

export function buildUser(fields: Partial<User> & Pick<User, 'email' | 'displayName'>): User {
    return {
        id: randomUUID(),
        displayNameConfirmed: true,
        companyDomain: 'studionord.example',
        locale: 'en',
        theme: null,
        biometricEnabled: false,
        analyticsEnabled: false,
        crashReportsEnabled: false,
        blockedUserIds: [],
        quietWeekdays: [],
        pushKinds: ['poll_start', 'deadline_reminder', 'order_closed', 'order_update', 'payment_waiting', 'membership'],
        emailKinds: ['payment_waiting', 'membership'],
        iban: null,
        accountHolder: null,
        payLinkProvider: null,
        payLinkHandle: null,
        payLinkUrl: null,
        walletProvider: null,
        walletAlias: null,
        ...fields,
    };
}

export const mia = buildUser({email: 'mia@studionord.example', displayName: 'Mia Keller'});
/** The group's admin, and the default orderer. */
export const jonas = buildUser({email: 'jonas@studionord.example', displayName: 'Jonas Weber'});
export const priya = buildUser({email: 'priya@studionord.example', displayName: 'Priya Nair'});

const userSummaries = [jonas, mia, priya].map(({id, displayName}) => ({id, displayName}));

export function buildGroup(fields: Partial<Group> = {}): Group {
    return {
        id: GROUP_ID,
        name: 'Studio Nord',
        deliveryAddress: null,
        inviteToken: '0123456789abcdef01234567',
        inviteUrl: 'https://noonish.example/j/0123456789abcdef01234567',
        domain: null,
        domainDiscovery: false,
        timezone: 'Europe/Berlin',
        voteMode: 'single',
        orderWeekdays: [],
        pollOpenTime: '10:00',
        deadlineTime: '11:30',
        orderWindowMinutes: 20,
        skippedDates: [],
        fixedRestaurantId: null,
        fixedWeekdays: [],
        ...fields,
    };
}

export function buildGroupSummary(fields: Partial<GroupSummary> = {}): GroupSummary {
    return {
        id: GROUP_ID,
        name: 'Studio Nord',
        memberCount: 3,
        status: 'active',
        role: 'member',
        hasOpenAmounts: false,
        ...fields,
    };
}

export const formerGroup = buildGroupSummary({status: 'removed', hasOpenAmounts: true});

export function buildMenuItem(fields: Partial<MenuItem> = {}): MenuItem {
    return {id: randomUUID(), name: 'Margherita', priceCents: 950, category: 'Pizza', dishNumber: null, ...fields};
}

export function buildRestaurant(fields: Partial<Restaurant> = {}): Restaurant {
    return {
        id: randomUUID(),
        groupId: GROUP_ID,
        name: 'Pizzeria Lucia',
        cuisine: 'pizza',
        phone: null,
        website: null,
        minOrderCents: 0,
        favourite: false,
        closedWeekdays: [],
        archived: false,
        menuRevision: 1,
        menuItems: [],
        menuItemCount: fields.menuItems?.length ?? 0,
        averageRating: null,
        ratingCount: 0,
        ownRating: null,
        ...fields,
    };
}

export const margherita = buildMenuItem();
export const tiramisu = buildMenuItem({name: 'Tiramisù', priceCents: 400, category: 'Desserts'});
export const pizzeria = buildRestaurant({menuItems: [margherita, tiramisu]});

export function buildPollOption(fields: Partial<PollOption> = {}): PollOption {
    return {id: randomUUID(), restaurant: pizzeria, voterIds: [], volunteerId: null, ...fields};
}

export function buildPoll(fields: Partial<Poll> = {}): Poll {
    return {
        id: randomUUID(),
        date: '2027-01-12',
        deadline: '2027-01-12T10:30:00Z',
        status: 'open',
        voteMode: 'single',
        options: [buildPollOption()],
        ...fields,
    };
}

export function buildOrderItem(fields: Partial<OrderItem> = {}): OrderItem {
    return {
        id: randomUUID(),
        userId: mia.id,
        menuItemId: margherita.id,
        name: margherita.name,
        dishNumber: null,
        unitPriceCents: margherita.priceCents,
        quantity: 1,
        note: null,
        arrivedQuantity: null,
        ...fields,
    };
}

export function buildShare(fields: Partial<Share> = {}): Share {
    return {
        userId: mia.id,
        itemsCents: 950,
        feesCents: 0,
        discountCents: 0,
        differenceCents: 0,
        totalCents: 950,
        ...fields,
    };
}

export function buildOrder(fields: Partial<Order> = {}): Order {
    return {
        id: randomUUID(),
        groupId: GROUP_ID,
        pollId: null,
        restaurant: pizzeria,
        ordererId: jonas.id,
        paidById: null,
        status: 'collecting',
        mode: 'delivery',
        pickupTime: null,
        date: '2027-01-12',
        deadline: '2027-01-12T10:50:00Z',
        deliveredAt: null,
        optedOutUserIds: [],
        itemsVersion: 0,
        deliveryFeeCents: 0,
        serviceFeeCents: 0,
        tipCents: 0,
        discountCents: 0,
        splitMode: 'per_head',
        receiptTotalCents: null,
        diffMode: 'split',
        diffNote: null,
        items: [],
        itemChanges: [],
        messages: [],
        receipts: [],
        handover: null,
        shares: [],
        corrections: [],
        users: userSummaries,
        ...fields,
    };
}

export function buildToday(fields: Partial<Today> = {}): Today {
    return {
        groupId: GROUP_ID,
        revision: 1,
        ledgerRevision: 0,
        date: '2027-01-12',
        groupName: 'Studio Nord',
        deliveryAddress: null,
        members: userSummaries.map(user => ({...user, role: user.id === jonas.id ? 'admin' : 'member'})),
        pendingMemberCount: 0,
        restaurantCount: 1,
        orderCount: 1,
        optedOutUserIds: [],
        nextOccurrence: null,
        poll: null,
        orders: [],
        ...fields,
    };
}
