/** The totals of an order against its receipt. The shares come only from the server. */
import type {DiffMode, OrderItem, SettlementTerms} from '../definitions/api';
import {getTotalCents} from './order';
import {getChargedCents} from './orderArrival';

type BillAmounts = Required<Omit<SettlementTerms, 'splitMode' | 'diffMode'>>;

/** On a small order, ordinary fees exceed half the price of the items. */
const MIN_UNUSUAL_DEVIATION_CENTS = 1000;

export interface Bill extends BillAmounts {
    /** The price of the charged units. */
    itemsCents: number;
    missingItemsCents: number;
    /** Delivery + service + tip - discount. */
    feesCents: number;
    /** The charged items and the fees. */
    expectedTotalCents: number;
    /** The receipt total, or the expected total without one. */
    totalCents: number;
    differenceCents: number;
}

export function calculateBill(items: OrderItem[], amounts: BillAmounts): Bill {
    const itemsCents = getChargedCents(items);
    const feesCents = amounts.deliveryFeeCents + amounts.serviceFeeCents + amounts.tipCents - amounts.discountCents;
    const expectedTotalCents = itemsCents + feesCents;
    const totalCents = amounts.receiptTotalCents ?? expectedTotalCents;
    return {
        ...amounts,
        itemsCents,
        missingItemsCents: getTotalCents(items) - itemsCents,
        feesCents,
        expectedTotalCents,
        totalCents,
        differenceCents: totalCents - expectedTotalCents,
    };
}

export function isChargingMissingItems({missingItemsCents, differenceCents}: Bill): boolean {
    return missingItemsCents > 0 && differenceCents > 0;
}

/** Splitting a difference that comes from missing items would charge the members for them. */
export function getDefaultDiffMode(bill: Bill): DiffMode {
    return isChargingMissingItems(bill) ? 'explain' : 'split';
}

/** The part of the difference that exceeds the price of the missing items. */
export function getRemainingDifferenceCents(bill: Bill): number {
    return isChargingMissingItems(bill) ? Math.max(0, bill.differenceCents - bill.missingItemsCents) : 0;
}

/** True if the receipt total plus the tip is the expected total, with or without the missing items. */
export function isTipOmitted({differenceCents, missingItemsCents, tipCents}: Bill): boolean {
    return tipCents > 0 && differenceCents !== 0 && [0, missingItemsCents].includes(differenceCents + tipCents);
}

/** True if the total deviates from the price of the items by more than half, as after a mistyped decimal separator. */
export function isTotalUnusual({itemsCents, missingItemsCents, totalCents}: Bill): boolean {
    const toleranceCents = Math.max(MIN_UNUSUAL_DEVIATION_CENTS, itemsCents / 2);
    return totalCents < itemsCents - toleranceCents || totalCents > itemsCents + missingItemsCents + toleranceCents;
}
