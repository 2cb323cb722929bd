import type {Order, Poll, Today, TodayMember} from '../definitions/api';
import {isUnsettled, listUserItems} from './order';
import {hasIncomingHandover, hasOptedOut, isOrderMember} from './orderMember';
import {findOptionOrder, listVotedOptions} from './poll';
import {findOpenPoll} from './today';

/** One entry of Today's switcher. */
export type Lunch = Poll | Order;

export function isPoll(lunch: Lunch): lunch is Poll {
    return 'options' in lunch;
}

/** The open poll and the current orders. Beside another lunch, only its members see a cancelled order. */
export function listLunches(today: Today, userId: string): Lunch[] {
    const poll = findOpenPoll(today);
    const orders = today.orders.filter(order => isCurrentOrder(today, order));
    const relevantOrders = orders.filter(order => order.status !== 'cancelled' || isOrderMember(order, userId));
    const lunches = poll ? [poll, ...relevantOrders] : relevantOrders;
    return lunches.length > 0 ? lunches : orders;
}

/** The unsettled orders of earlier dates that concern the user. */
export function listEarlierOrders(today: Today, userId: string): Order[] {
    return today.orders.filter(
        order => !isCurrentOrder(today, order) && (isOrderMember(order, userId) || hasIncomingHandover(order, userId)),
    );
}

/** The lunch that the switcher opens on. */
export function findDefaultLunch(today: Today, userId: string): Lunch | undefined {
    const orders = today.orders.filter(order => isCurrentOrder(today, order) && order.status !== 'cancelled');
    const ownOrders = [
        ...orders.filter(order => hasIncomingHandover(order, userId)),
        ...orders.filter(order => order.ordererId === userId),
        ...orders.filter(order => listUserItems(order, userId).length > 0),
    ];
    const rankedOrders = [...ownOrders, ...orders.filter(order => hasVotedFor(today, order, userId)), ...orders];
    return (
        ownOrders.find(order => isUnsettled(order.status)) ??
        findOpenPoll(today) ??
        rankedOrders.find(order => order.status === 'collecting') ??
        rankedOrders[0] ??
        listLunches(today, userId).at(-1)
    );
}

/** The members whom `order` waits for: they have not opted out, joined an order of its date or voted for another one. */
export function listUndecidedMembers(today: Today, order: Order): TodayMember[] {
    const orders = today.orders.filter(({date, status}) => date === order.date && status !== 'cancelled');
    const hasDecided = (userId: string): boolean =>
        hasOptedOut(today, userId, order) ||
        orders.some(other => isOrderMember(other, userId)) ||
        (!hasVotedFor(today, order, userId) && orders.some(other => hasVotedFor(today, other, userId)));
    return today.members.filter(({id}) => !hasDecided(id));
}

/** An order that still collects items after midnight stays current. */
function isCurrentOrder(today: Today, order: Order): boolean {
    return order.date === today.date || order.status === 'collecting';
}

function hasVotedFor(today: Today, order: Order, userId: string): boolean {
    const {poll} = today;
    return (
        poll !== null && listVotedOptions(poll, userId).some(option => findOptionOrder(today, poll, option) === order)
    );
}
