import type { z } from 'zod';
import { ServiceError } from '../errors';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Returns the first message that a schema declares for users, as opposed to zod's default text. */
function findUserMessage(schema: z.ZodType, value: unknown): string | undefined {
  const defaultMarker = 'default';
  const { error } = schema.safeParse(value, { error: () => defaultMarker });
  return error?.issues.find(({ message }) => message !== defaultMarker)?.message;
}

export function parseRequestPart(
  partName: 'params' | 'query' | 'body',
  schema: z.ZodType | undefined,
  value: unknown,
): unknown {
  if (schema === undefined) return undefined;
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const detail = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${[partName, ...path.map(String)].join('.')}: ${message}`)
    .join('; ');
  throw new ServiceError('invalid_request', detail, {
    userMessage: findUserMessage(schema, value),
  });
}
