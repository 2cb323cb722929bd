import {
    calculateBill,
    getDefaultDiffMode,
    getRemainingDifferenceCents,
    isTipOmitted,
    isTotalUnusual,
} from '../../src/entities/bill';
import {buildOrder, buildOrderItem} from '../../test/factories';

/** One of two units of 800 cents is missing and the tip is 200, so 1000 cents are expected. */
function buildBill(receiptTotalCents: number | null) {
    const items = [buildOrderItem({unitPriceCents: 800, quantity: 2, arrivedQuantity: 1})];
    return calculateBill(items, buildOrder({tipCents: 200, receiptTotalCents}));
}

test.each([
    [null, 'split'],
    [900, 'split'],
    [1400, 'explain'],
    [1800, 'explain'],
])('for a receipt total of %s, preselects %s', (receiptTotalCents, expected) => {
    expect(getDefaultDiffMode(buildBill(receiptTotalCents))).toBe(expected);
});

test.each([
    [1400, 0],
    [1800, 0],
    [1850, 50],
])('for a receipt total of %i, leaves %i cents after the missing items', (receiptTotalCents, expected) => {
    expect(getRemainingDifferenceCents(buildBill(receiptTotalCents))).toBe(expected);
});

test.each([
    [800, true],
    [1600, true],
    [801, false],
    [1000, false],
])('for a receipt total of %i, detects an omitted tip: %s', (receiptTotalCents, expected) => {
    expect(isTipOmitted(buildBill(receiptTotalCents))).toBe(expected);
});

test.each([
    ['ordinary fees', {deliveryFeeCents: 390, tipCents: 500}, false],
    ['a receipt that charges for the missing items', {receiptTotalCents: 8000}, false],
    ['a fee without its decimal separator', {deliveryFeeCents: 29000}, true],
    ['a receipt total that is ten times too high', {receiptTotalCents: 41000}, true],
    ['a receipt total that is ten times too low', {receiptTotalCents: 410}, true],
])('with %s, checks whether the total is unusual', (_description, amounts, expected) => {
    const items = [buildOrderItem({unitPriceCents: 4000, quantity: 2, arrivedQuantity: 1})];

    expect(isTotalUnusual(calculateBill(items, buildOrder(amounts)))).toBe(expected);
});

test('fees above the price of a small order are not unusual', () => {
    const items = [buildOrderItem({unitPriceCents: 500})];

    expect(isTotalUnusual(calculateBill(items, buildOrder({deliveryFeeCents: 490, tipCents: 200})))).toBe(false);
});
