import type { z } from 'zod';
import { ServiceError } from '../../platform/errors';

/** Returns undefined for the first page. */
export function parseCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new ServiceError('invalid_request', 'cursor is not the nextCursor of a page', { cause });
  }
}

/** `rows` is the result of a query for `limit + 1` rows. */
export function splitPage<Row>(rows: Row[], limit: number, getPosition: (row: Row) => unknown) {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const position = lastRow && JSON.stringify(getPosition(lastRow));
  const nextCursor = position ? Buffer.from(position).toString('base64url') : null;
  return { rows: rows.slice(0, limit), nextCursor };
}
