export const MINUTE_MS = 60_000;

/** Returns local time minus UTC at `timeMs`, in minutes. */
export type UtcOffsetGetter = (timeMs: number) => number;

export function createUtcOffsetGetter(timeZone: string): UtcOffsetGetter {
  // Hermes does not implement `timeZoneName: 'longOffset'` on every platform.
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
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
