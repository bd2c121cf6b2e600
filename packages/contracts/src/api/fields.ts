import { z } from 'zod';

export const MAX_LABEL_LENGTH = 64;

/** Ids are opaque text, so a malformed id and an unknown id get the same response. */
export const idSchema = z
  .string()
  .max(128)
  .regex(/^\P{Cc}+$/u);

/** Adds the seconds and the parts of an offset that ISO 8601 makes optional and zod requires. */
function normalizeTimestamp(timestamp: string): string {
  return timestamp
    .replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2')
    .replace(/([+-]\d\d)$/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export const timestampSchema = z
  .string()
  .overwrite(normalizeTimestamp)
  .check(z.iso.datetime({ offset: true }));

export const idPathSchema = z.object({ id: idSchema });
export const nodePathSchema = z.object({ nodeId: idSchema });

/** Unicode normalization sorts a run of combining marks in quadratic time. UAX #15 allows 30. */
const EXCESS_MARKS_PATTERN = /(\p{M}{30})\p{M}+/gu;

/** Collapses whitespace and control characters, so that " Living  room" equals "Living room". */
export function normalizeLabel(label: string): string {
  return label
    .replace(EXCESS_MARKS_PATTERN, '$1')
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** A name that a user gives to a node, a device or a room. */
export const labelSchema = z
  .string()
  .overwrite(normalizeLabel)
  .min(1, 'Enter a name')
  .max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters`);

/** Both conversions are needed for "ß", "ẞ" and "SS" to be equal. */
function getRoomKey(room: string): string {
  return normalizeLabel(room).toLowerCase().toUpperCase();
}

/**
 * Returns the name of an existing room that differs from `room` only in case, or else `room`. The
 * node `nodeId` does not count, so that a room's only node can change its letter case.
 */
export function resolveRoomName(
  room: string,
  nodeId: string,
  nodes: readonly { id: string; room: string | null }[],
): string {
  const roomKey = getRoomKey(room);
  const match = nodes.find((node) => node.id !== nodeId && getRoomKey(node.room ?? '') === roomKey);
  return match?.room ?? room;
}

export const idempotencyKeySchema = idSchema
  .optional()
  .describe('A request that repeats a key replaces what the earlier request created.');
