import { z } from 'zod';

/** Keeps the valid items of a list, so that one malformed item never hides the others. */
export function createLenientListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .catch([])
    .transform((items) => items.filter((item) => item !== null));
}

export const optionalTextSchema = z.string().nullable().catch(null);
