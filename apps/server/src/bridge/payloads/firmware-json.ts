import { z } from 'zod';
import { findExceededJsonLimit } from '../../platform/json-limits';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** Matches every escape sequence, and captures those of NUL and of an unpaired surrogate. */
const ESCAPE_PATTERN =
  /\\(?:ud[89ab][\da-f]{2}\\ud[c-f][\da-f]{2}|(u0000|ud[89a-f][\da-f]{2})|.)/gis;
/** Matches a string, or captures what C's printf makes of a number that is not finite. */
const TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"?|(-?(?:nan|inf(?:inity)?))/gis;

/** The message is acknowledged and dropped, because the node would only send it again. */
export class InvalidPayloadError extends Error {
  override readonly name = 'InvalidPayloadError';
}

/** Returns text that PostgreSQL can store: invalid UTF-8 and NUL become U+FFFD. */
export function decodePayload(payload: Buffer | string): string {
  const text = payload.toString();
  if (!text.includes('\0')) return text;
  // A final NUL is the terminator of a C string.
  return text.replace(/\0$/, '').replaceAll('\0', REPLACEMENT_CHARACTER);
}

/** Firmware before 2.0.0 prints `nan` and `inf`, and does not escape control characters. */
function repairJson(text: string): string {
  return text.replace(TOKEN_PATTERN, (token, nonFiniteNumber?: string) =>
    nonFiniteNumber === undefined
      ? token.replace(/\p{Cc}/gu, (character) => JSON.stringify(character).slice(1, -1))
      : 'null',
  );
}

/** Parses the result of `decodePayload`. No string of the result holds an unstorable character. */
export function parseFirmwareJson(text: string): unknown {
  const exceededLimit = findExceededJsonLimit(text);
  if (exceededLimit !== null) {
    throw new InvalidPayloadError(`JSON exceeds a limit: ${exceededLimit}`);
  }
  const storableText = text.includes('\\u')
    ? text.replace(ESCAPE_PATTERN, (escape, unstorableEscape?: string) =>
        unstorableEscape === undefined ? escape : REPLACEMENT_CHARACTER,
      )
    : text;
  try {
    return JSON.parse(storableText);
  } catch {
    try {
      return JSON.parse(repairJson(storableText));
    } catch {
      // The SyntaxError is no cause of this error, because it quotes a payload that may be secret.
      throw new InvalidPayloadError(`Payload is not JSON: length=${text.length}`);
    }
  }
}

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
