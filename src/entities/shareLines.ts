import type {DiffMode, Order, Share} from '../definitions/api';
import {calculateBill} from './bill';
import {getCorrectedShareCents} from './corrections';
import {moveToFront} from './moveToFront';
import {findShare, listUserItems} from './order';
import {getChargedCents} from './orderArrival';

interface Line<Kind> {
    kind: Kind;
    cents: number;
}

type FeeLine = Line<'fees' | 'discount' | 'splitDifference' | 'explainedDifference'>;
type DebtLine = Line<'share' | 'reimbursement' | 'otherEntries'>;

/** What `share` adds to the price of its items. */
export function listFeeLines({feesCents, discountCents, differenceCents}: Share, diffMode: DiffMode): FeeLine[] {
    const lines: FeeLine[] = [
        {kind: 'fees', cents: feesCents + discountCents},
        {kind: 'discount', cents: -discountCents},
        {kind: diffMode === 'split' ? 'splitDifference' : 'explainedDifference', cents: differenceCents},
    ];
    return lines.filter(({cents}) => cents !== 0);
}

/** The parts of `debtCents`, the net amount that `userId` owes the orderer of the settled `order`. */
export function listDebtLines(order: Order, userId: string, debtCents: number): DebtLine[] {
    const shareCents = getCorrectedShareCents(order, userId);
    const isReimbursed = order.paidById === userId && order.shares.length > 0;
    const reimbursementCents = isReimbursed ? calculateBill(order.items, order).totalCents : 0;
    const lines: DebtLine[] = [
        {kind: 'reimbursement', cents: -reimbursementCents},
        {kind: 'otherEntries', cents: debtCents - shareCents + reimbursementCents},
    ];
    return [{kind: 'share', cents: shareCents}, ...lines.filter(({cents}) => cents !== 0)];
}

/** Everyone with an item, a share or a correction: the orderer first, then in the order of their first item. */
export function listShareUserIds({ordererId, items, corrections}: Order, shares: Share[]): string[] {
    const userIds = new Set([...items, ...shares, ...corrections].map(({userId}) => userId));
    return moveToFront([...userIds], userId => userId === ordererId);
}

/** True while the server's share lags behind the items, to which the outbox is applied. */
export function isShareOutdated(order: Order, userId: string): boolean {
    return getChargedCents(listUserItems(order, userId)) !== (findShare(order, userId)?.itemsCents ?? 0);
}
