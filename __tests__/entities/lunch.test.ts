import {findDefaultLunch, listEarlierOrders, listLunches, listUndecidedMembers} from '../../src/entities/lunch';
import {
    buildOrder,
    buildOrderItem,
    buildPoll,
    buildPollOption,
    buildRestaurant,
    buildToday,
    jonas,
    mia,
    priya,
} from '../../test/factories';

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

describe('after a poll with two orders', () => {
    function listUndecidedIdsForPizza(pizzaVoterIds, sushiVoterIds) {
        const restaurant = buildRestaurant({name: 'Sushi Kaito'});
        const options = [
            buildPollOption({voterIds: pizzaVoterIds}),
            buildPollOption({restaurant, voterIds: sushiVoterIds}),
        ];
        const pizzaOrder = buildOrder({pollId: poll.id});
        const orders = [pizzaOrder, buildOrder({pollId: poll.id, restaurant, ordererId: priya.id})];
        const today = buildToday({poll: {...poll, status: 'closed', options}, orders});
        return listUndecidedMembers(today, pizzaOrder).map(({id}) => id);
    }

    test('an order does not wait for the orderer of the other', () => {
        expect(listUndecidedIdsForPizza([], [])).toEqual([mia.id]);
    });

    test('an order does not wait for a member who voted only for the other', () => {
        expect(listUndecidedIdsForPizza([], [mia.id])).toEqual([]);
    });

    test('an order waits for a member who voted for both', () => {
        expect(listUndecidedIdsForPizza([mia.id], [mia.id])).toEqual([mia.id]);
    });
});
