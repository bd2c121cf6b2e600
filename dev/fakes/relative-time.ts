import { millisecondsInHour } from 'date-fns/constants';

/** Returns the ISO 8601 time `offsetHours` from now. */
export function getTimestamp(offsetHours = 0): string {
  return new Date(Date.now() + offsetHours * millisecondsInHour).toISOString();
}
