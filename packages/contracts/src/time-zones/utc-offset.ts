import type { UtcOffsetGetter } from '../rules/posix-time-zone';
import { getPortableZoneName } from './time-zone-names';

export const MINUTE_MS = 60_000;

export function createUtcOffsetGetter(timeZone: string): UtcOffsetGetter {
  // Hermes does not implement `timeZoneName: 'longOffset'` on every platform.
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: getPortableZoneName(timeZone),
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (timeMs) => {
    const fields = format.format(timeMs).split(/\D+/).map(Number);
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields;
    const localTimeMs = Date.UTC(year, month - 1, day, hour, minute);
    return localTimeMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
  };
}
