import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {createAmountSchema, createTextSchema} from '../../../components/forms/fieldSchemas';
import {limits} from '../../../services/api/generated/limits';

export const DIRECTIONS = ['refund', 'charge'] as const;

export type Direction = (typeof DIRECTIONS)[number];

export const amountSchema = createAmountSchema(limits.amountCents, {allowNegative: true, allowZero: false});

export const correctionSchema = z.object({
    userId: z.string(),
    itemId: z.string().nullable(),
    direction: z.enum(DIRECTIONS),
    amountCents: amountSchema,
    note: createTextSchema(limits.noteLength),
});

export type CorrectionOutput = z.output<typeof correctionSchema>;
export type CorrectionForm = UseFormReturn<z.input<typeof correctionSchema>, unknown, CorrectionOutput>;

/** The direction that a sign in `amountText` states, if it has one. */
export function findTypedDirection(amountText: string): Direction | undefined {
    const sign = /^\D*?([-−–+])/.exec(amountText)?.[1];
    if (!sign) {
        return undefined;
    }
    return sign === '+' ? 'charge' : 'refund';
}

export function applyDirection(cents: number, direction: Direction): number {
    return direction === 'refund' ? -Math.abs(cents) : Math.abs(cents);
}
