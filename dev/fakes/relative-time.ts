export const HOUR_MS = 60 * 60 * 1000;

/** Returns the ISO 8601 time `offsetHours` from now. */
export function getTimestamp(offsetHours = 0): string {
  return new Date(Date.now() + offsetHours * HOUR_MS).toISOString();
}
