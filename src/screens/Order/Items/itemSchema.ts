import type {Control} from 'react-hook-form';
import {z} from 'zod';

import {createAmountSchema, createOptionalTextSchema, createTextSchema} from '../../../components/forms/fieldSchemas';
import {limits} from '../../../services/api/generated/limits';

export const itemSchema = z.object({
    name: createTextSchema(limits.nameLength),
    unitPriceCents: createAmountSchema(limits.amountCents),
    quantity: z.number(),
    note: createOptionalTextSchema(limits.noteLength),
});

export type ItemControl = Control<z.input<typeof itemSchema>, unknown, z.output<typeof itemSchema>>;
