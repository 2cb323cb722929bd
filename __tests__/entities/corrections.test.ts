import {getCorrectedShareCents, getRefundCents, listRefundableItems} from '../../src/entities/corrections';
import {buildOrder, buildOrderItem, buildShare, jonas, mia, START_TIME} from '../../test/factories';

const item = buildOrderItem({unitPriceCents: 400, quantity: 3, arrivedQuantity: 2});

function buildRefundedOrder(refundCount: number) {
    const refund = {userId: mia.id, amountCents: -400, note: 'Missing', itemId: item.id, createdAt: START_TIME};
    return buildOrder({
        items: [item],
        shares: [buildShare({itemsCents: 800, feesCents: 150, differenceCents: 25, totalCents: 975})],
        corrections: Array.from({length: refundCount}, (_, index) => ({...refund, id: `c${index}`})),
    });
}

test('refunds only the unit price while the member has another unit', () => {
    expect(getRefundCents(buildRefundedOrder(0), item)).toBe(400);
});

test('refunds the fees and the split difference with the last unit', () => {
    expect(getRefundCents(buildRefundedOrder(1), item)).toBe(575);
});

test('does not list an item whose arrived units are all refunded', () => {
    expect(listRefundableItems(buildRefundedOrder(2), mia.id)).toEqual([]);
});

test('adds a refund to the share of the orderer', () => {
    expect(getCorrectedShareCents(buildRefundedOrder(1), jonas.id)).toBe(400);
});
