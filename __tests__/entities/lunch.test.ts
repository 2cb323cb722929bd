import {findDefaultLunch, listEarlierOrders, listLunches} from '../../src/entities/lunch';
import {buildOrder, buildOrderItem, buildPoll, buildToday, jonas, mia} from '../../test/factories';

const poll = buildPoll();
const collectingOrder = buildOrder();
const cancelledOrder = buildOrder({status: 'cancelled'});
const ownPlacedOrder = buildOrder({status: 'ordered', items: [buildOrderItem()]});
const ownSettledOrder = buildOrder({status: 'settled', items: [buildOrderItem()]});

test.each([
    ['an own unsettled order to the poll', {poll, orders: [ownPlacedOrder]}, ownPlacedOrder],
    ['the poll to another member’s order', {poll, orders: [collectingOrder]}, poll],
    ['a collecting order to an own settled order', {orders: [ownSettledOrder, collectingOrder]}, collectingOrder],
    [
        'an own settled order to a locked order',
        {orders: [buildOrder({status: 'locked'}), ownSettledOrder]},
        ownSettledOrder,
    ],
    ['a cancelled order to nothing', {orders: [cancelledOrder]}, cancelledOrder],
])('the default prefers %s', (_description, fields, expectedLunch) => {
    expect(findDefaultLunch(buildToday(fields), mia.id)).toBe(expectedLunch);
});

test('beside another lunch, a cancelled order is listed only for its members', () => {
    const today = buildToday({orders: [cancelledOrder, collectingOrder]});

    expect(listLunches(today, mia.id)).toEqual([collectingOrder]);
    expect(listLunches(today, jonas.id)).toEqual([cancelledOrder, collectingOrder]);
});

test('an order that collects past midnight stays in the switcher', () => {
    const today = buildToday({date: '2027-01-13', orders: [collectingOrder, ownPlacedOrder]});

    expect(listLunches(today, jonas.id)).toEqual([collectingOrder]);
    expect(listEarlierOrders(today, jonas.id)).toEqual([ownPlacedOrder]);
});
