import type { z } from 'zod';

/** Returns null if `text` is not JSON or does not match `schema`. */
export function parseJson<Output>(text: string, schema: z.ZodType<Output>): Output | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
