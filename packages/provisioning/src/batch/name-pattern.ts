import { MAX_LABEL_LENGTH, normalizeLabel } from '@sdc/contracts';

const PLACEHOLDER_PATTERN = /\{\s*(name|n+)\s*\}/gi;

/**
 * Replaces `{n}` with `sequenceNumber` (`{nn}` pads to two digits) and `{name}` with `deviceName`.
 * A pattern without a placeholder gets the number appended, so that names differ.
 */
export function formatNodeName(
  pattern: string,
  { sequenceNumber, deviceName }: { sequenceNumber: number; deviceName: string },
): string {
  const suffix = pattern.search(PLACEHOLDER_PATTERN) === -1 ? ` ${sequenceNumber}` : '';
  const name = pattern.replace(PLACEHOLDER_PATTERN, (_placeholder, key: string) =>
    key.toLowerCase() === 'name' ? deviceName : String(sequenceNumber).padStart(key.length, '0'),
  );
  // The second pass removes a space or half a surrogate pair that the cut leaves at the end.
  return normalizeLabel(normalizeLabel(name).slice(0, MAX_LABEL_LENGTH - suffix.length) + suffix);
}
