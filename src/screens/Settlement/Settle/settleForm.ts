import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {createOptionalAmountSchema} from '../../../components/forms/fieldSchemas';
import type {Order, OrderItem, SettlementTerms} from '../../../definitions/api';
import {type Bill, calculateBill, getDefaultDiffMode, isChargingMissingItems} from '../../../entities/bill';
import {limits} from '../../../services/api/generated/limits';

const feeSchema = createOptionalAmountSchema(limits.amountCents).transform(cents => cents ?? 0);

export const settleSchema = z.object({
    deliveryFeeCents: feeSchema,
    serviceFeeCents: feeSchema,
    tipCents: feeSchema,
    // Receipts print a discount with a minus sign.
    discountCents: createOptionalAmountSchema(limits.amountCents, {allowNegative: true}).transform(cents =>
        Math.abs(cents ?? 0),
    ),
    splitMode: z.enum(['per_head', 'by_value']),
    receiptTotalCents: createOptionalAmountSchema(limits.amountCents),
    // These two are null until the orderer edits them, and meanwhile follow the bill.
    diffMode: z.enum(['split', 'explain']).nullable(),
    diffNote: z.string().nullable(),
});

type SettleValues = z.input<typeof settleSchema>;

export type SettleOutput = z.output<typeof settleSchema>;
export type SettleForm = UseFormReturn<SettleValues, unknown, SettleOutput>;

/** The result of the form while all its amounts are valid. */
export interface SettleDraft {
    terms: Required<SettlementTerms>;
    bill: Bill;
    /** Null unless there is a difference to explain. */
    diffNote: string | null;
}

export function getDefaultValues(order: Order, formatAmount: (cents: number) => string): SettleValues {
    const formatFee = (cents: number): string => (cents === 0 ? '' : formatAmount(cents));
    return {
        deliveryFeeCents: formatFee(order.deliveryFeeCents),
        serviceFeeCents: formatFee(order.serviceFeeCents),
        tipCents: formatFee(order.tipCents),
        discountCents: formatFee(order.discountCents),
        splitMode: order.splitMode,
        receiptTotalCents: '',
        diffMode: null,
        diffNote: null,
    };
}

/** `missingItemsNote` is the default explanation of a difference that comes from missing items. */
export function parseDraft(
    values: Partial<SettleValues>,
    items: OrderItem[],
    missingItemsNote: string,
): SettleDraft | undefined {
    const {data} = settleSchema.safeParse(values);
    if (!data) {
        return undefined;
    }
    const {splitMode, diffMode, diffNote, ...amounts} = data;
    const bill = calculateBill(items, amounts);
    const terms = {...amounts, splitMode, diffMode: diffMode ?? getDefaultDiffMode(bill)};
    const needsNote = terms.diffMode === 'explain' && bill.differenceCents !== 0;
    const defaultNote = isChargingMissingItems(bill) ? missingItemsNote : '';
    return {terms, bill, diffNote: needsNote ? (diffNote ?? defaultNote) : null};
}
