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

/** Returns the number after the highest one that `pattern` has produced in `existingNames`. */
export function findNextSequenceNumber(pattern: string, existingNames: string[]): number {
  const label = normalizeLabel(pattern);
  const template = label.search(PLACEHOLDER_PATTERN) === -1 ? `${label} {n}` : label;
  // `split` puts the placeholders' keys at the odd indexes.
  const sources = template.split(PLACEHOLDER_PATTERN).map((part, index) => {
    if (index % 2 === 0) return part.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return part.toLowerCase() === 'name' ? '.+?' : '(\\d{1,9})';
  });
  const namePattern = new RegExp(`^${sources.join('')}$`, 'i');
  return existingNames.reduce(
    (nextNumber, name) => Math.max(nextNumber, Number(namePattern.exec(name)?.[1] ?? 0) + 1),
    1,
  );
}
