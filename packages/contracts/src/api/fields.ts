import { z } from 'zod';

export const MAX_LABEL_LENGTH = 64;

/** Ids are opaque text, so a malformed id and an unknown id get the same response. */
export const idSchema = z
  .string()
  .max(128)
  .regex(/^\P{Cc}+$/u);

export const timestampSchema = z.iso.datetime({ offset: true });

export const idPathSchema = z.object({ id: idSchema });
export const nodePathSchema = z.object({ nodeId: idSchema });

/** Collapses whitespace and control characters, so that " Living  room" equals "Living room". */
export function normalizeLabel(label: string): string {
  return label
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
