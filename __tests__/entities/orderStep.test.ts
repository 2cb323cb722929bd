import type {Order, User} from '../../src/definitions/api';
import {getNextStep, type OrderStep} from '../../src/entities/orderStep';
import {buildOrder, buildOrderItem, jonas, mia, priya} from '../../test/factories';

const unchecked = [buildOrderItem()];
const checked = [buildOrderItem({arrivedQuantity: 1})];

test.each<[string, Partial<Order>, User, OrderStep]>([
    ['a member of a collecting order', {items: unchecked}, mia, 'addItems'],
    ['an orderer without items', {items: unchecked}, jonas, 'addItems'],
    ['an orderer with items', {items: unchecked, ordererId: mia.id}, mia, 'review'],
    ['a member whose order has no orderer', {items: unchecked, ordererId: null}, mia, 'claim'],
    ['the orderer of a locked order', {status: 'locked'}, jonas, 'place'],
    ['the orderer of a placed order', {status: 'ordered'}, jonas, 'markDelivered'],
    ['a member with unchecked items', {status: 'delivered', items: unchecked}, mia, 'confirmArrival'],
    ['the orderer with others’ unchecked items', {status: 'delivered', items: unchecked}, jonas, 'confirmArrival'],
    ['a member with checked items', {status: 'delivered', items: checked}, mia, 'viewShare'],
    ['the orderer of a checked order', {status: 'delivered', items: checked}, jonas, 'settle'],
    ['the orderer of a settled order', {status: 'settled', items: checked}, jonas, 'viewShare'],
    ['a member without items after delivery', {status: 'delivered', items: unchecked}, priya, 'viewOrder'],
    ['a member of a cancelled order', {status: 'cancelled', items: unchecked, ordererId: null}, mia, 'viewOrder'],
])('the next step of %s', (_description, fields, user, expectedStep) => {
    const order = buildOrder(fields);

    expect(getNextStep(order, order.status, user.id)).toBe(expectedStep);
});
