/** Returns local time minus UTC at `timeMs`, in minutes. */
export type UtcOffsetGetter = (timeMs: number) => number;

/** Asia/Shanghai, which the firmware uses while `TZ-POSIX` is empty. */
const FIRMWARE_DEFAULT_TIME_ZONE = 'CST-8';
const NAME = '(?:<[^>]+>|[a-z]{3,})';
const TIME = String.raw`[+-]?\d{1,3}(?::\d\d?){0,2}`;
const TRANSITION = String.raw`,M(\d\d?\.\d\.\d)(?:/(${TIME}))?`;
const TIME_ZONE_PATTERN = new RegExp(
  `^${NAME}(${TIME})(?:${NAME}(${TIME})?${TRANSITION}${TRANSITION})?`,
  'i',
);

function parseMinutes(text: string): number {
  const [hours = 0, minutes = 0] = text.split(':').map((part) => Math.abs(Number(part)));
  return (text.startsWith('-') ? -1 : 1) * (hours * 60 + minutes);
}

/** `date` is `<month>.<week>.<weekday>`, with week 5 as the last of the month. */
function parseTransition(date: string, time: string, previousOffset: number) {
  const [month = 1, week = 1, weekday = 0] = date.split('.').map(Number);
  const minute = parseMinutes(time) - previousOffset;
  return (year: number): number => {
    const weekEnd = new Date(
      week === 5 ? Date.UTC(year, month, 0) : Date.UTC(year, month - 1, week * 7),
    );
    const day = weekEnd.getUTCDate() - ((weekEnd.getUTCDay() - weekday + 7) % 7);
    return Date.UTC(year, month - 1, day, 0, minute);
  };
}

/**
 * Parses the `TZ-POSIX` param, which alone sets a node's local time: a write to it leaves the former
 * name in `TZ`. Like the C library, reads invalid text as UTC.
 */
export function parsePosixTimeZone(text: string): UtcOffsetGetter {
  const [, standard = '0', daylight, startDate, startTime = '2', endDate, endTime = '2'] =
    TIME_ZONE_PATTERN.exec(text || FIRMWARE_DEFAULT_TIME_ZONE) ?? [];
  // POSIX offsets are positive west of Greenwich.
  const standardOffset = 0 - parseMinutes(standard);
  if (startDate === undefined || endDate === undefined) return () => standardOffset;

  const daylightOffset = daylight === undefined ? standardOffset + 60 : 0 - parseMinutes(daylight);
  const getStartMs = parseTransition(startDate, startTime, standardOffset);
  const getEndMs = parseTransition(endDate, endTime, daylightOffset);
  return (timeMs) => {
    const year = new Date(timeMs).getUTCFullYear();
    const [startMs, endMs] = [getStartMs(year), getEndMs(year)];
    const isMidYear = timeMs >= Math.min(startMs, endMs) && timeMs < Math.max(startMs, endMs);
    const isNorthern = startMs < endMs;
    return isMidYear === isNorthern ? daylightOffset : standardOffset;
  };
}
