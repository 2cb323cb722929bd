import {z} from 'zod';

import {createAmountSchema} from '../../components/forms/fieldSchemas';
import {limits} from '../../services/api/generated/limits';

export const paymentSchema = z.object({amountCents: createAmountSchema(limits.amountCents, {allowZero: false})});

/** A debt is a sum, and can exceed the limit of one payment. */
export function getDefaultPaymentCents(debtCents: number): number {
    return Math.min(debtCents, limits.amountCents);
}
