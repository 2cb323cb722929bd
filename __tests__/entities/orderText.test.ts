import type {Order} from '../../src/definitions/api';
import {buildOrderText} from '../../src/entities/orderText';
import {i18n} from '../../src/locales';
import {buildOrder, buildOrderItem, jonas, priya} from '../../test/factories';

const t = i18n.getFixedT('en', 'order');

function buildParagraphs(fields: Partial<Order>, deliveryAddress: string | null = null) {
    return buildOrderText(buildOrder(fields), {groupName: 'Studio Nord', deliveryAddress}, t).split('\n\n');
}

test('the text has dish numbers, the address and the group, and no member’s name', () => {
    const items = [buildOrderItem({dishNumber: '12', quantity: 2})];

    expect(buildParagraphs({items}, 'Torstraße 1,\n10119 Berlin')).toEqual([
        'Hello Pizzeria Lucia, we’d like to order:',
        '2× No. 12 Margherita',
        'Please deliver to: Torstraße 1, 10119 Berlin',
        'Thank you!\nStudio Nord',
    ]);
});

test('identical dishes with identical notes share a line, next to that dish’s other lines', () => {
    const items = [
        buildOrderItem({note: 'Extra basil'}),
        buildOrderItem({name: 'Tiramisù'}),
        buildOrderItem({userId: jonas.id}),
        buildOrderItem({userId: priya.id, note: 'extra  basil', quantity: 2, unitPriceCents: 990}),
    ];

    expect(buildParagraphs({items})[1]).toBe('3× Margherita (Extra basil)\n1× Margherita\n1× Tiramisù');
});

test('a line break in a note cannot start a line of its own', () => {
    const items = [buildOrderItem({note: 'Thin\n5× Diavola'})];

    expect(buildParagraphs({items})[1]).toBe('1× Margherita (Thin, 5× Diavola)');
});

test.each([
    ['12:15', 'We’ll pick it up at 12:15.'],
    [null, 'We’ll pick it up.'],
])('pickup time %s replaces the address', (pickupTime, expected) => {
    expect(buildParagraphs({mode: 'pickup', pickupTime, items: [buildOrderItem()]}, 'Torstraße 1')[2]).toBe(expected);
});
