import { z } from 'zod';

// In these schemas default() spares a missing field the issue that catch() would build and discard.

/** Keeps the valid items of a list, so that one malformed item never hides the others. */
export function createLenientListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .default([])
    .catch([])
    .transform((items) => items.filter((item) => item !== null));
}

export const optionalTextSchema = z.string().nullable().default(null).catch(null);
