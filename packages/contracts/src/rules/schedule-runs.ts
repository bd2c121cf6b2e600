import type { Schedule } from './automations';
import type { UtcOffsetGetter } from './posix-time-zone';
import { EVERY_MONTH_MASK, parseTrigger, type DateTiming, type Timing } from './schedule-timing';

// A local time is the epoch time at which UTC shows the date and time of the node's clock.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** The firmware's timer has 32 bits, which is 49.7 days. */
const MAX_TIMER_MS = 2 ** 32 - 1;
/** Both defects of a date trigger fire at least 28 days from its date. */
const MAX_DATE_VALIDITY_MARGIN_MS = 27 * DAY_MS;

export type ScheduleTimingFields = Pick<Schedule, 'triggers' | 'validity'>;

/** Includes both ends. */
interface TimeRange {
  startMs: number;
  endMs: number;
}

function getLocalTimeMs({ year, monthIndex, dayOfMonth, minuteOfDay }: DateTiming): number {
  return Date.UTC(year, monthIndex, dayOfMonth, 0, minuteOfDay);
}

export function convertToLocalTime(timeMs: number, getUtcOffset: UtcOffsetGetter): number {
  return timeMs + getUtcOffset(timeMs) * MINUTE_MS;
}

/** Returns the first of a repeated local time, and undefined for one that the clock skips. */
export function convertToUtc(localTimeMs: number, getUtcOffset: UtcOffsetGetter) {
  return [-DAY_MS, DAY_MS]
    .map((shiftMs) => localTimeMs - getUtcOffset(localTimeMs + shiftMs) * MINUTE_MS)
    .find((timeMs) => convertToLocalTime(timeMs, getUtcOffset) === localTimeMs);
}

function matchesMask(mask: number, bitIndex: number): boolean {
  return mask === 0 || (mask & (1 << bitIndex)) !== 0;
}

function matchesDay(timing: Extract<Timing, { minuteOfDay: number }>, day: Date): boolean {
  if (timing.type === 'weekly') return matchesMask(timing.weekdayMask, (day.getUTCDay() + 6) % 7);
  const monthMask = timing.type === 'monthly' ? timing.monthMask : 1 << timing.monthIndex;
  return (
    day.getUTCDate() === timing.dayOfMonth &&
    matchesMask(monthMask, day.getUTCMonth()) &&
    (timing.type === 'yearly' || timing.year === null || timing.year === day.getUTCFullYear())
  );
}

/** Lists the local times within a range of local time that `timing` names. */
export function listLocalTimes(timing: Timing, { startMs, endMs }: TimeRange): number[] {
  if (!('minuteOfDay' in timing)) return [];
  const isInRange = (timeMs: number) => timeMs >= startMs && timeMs <= endMs;
  if (timing.type === 'date') return [getLocalTimeMs(timing)].filter(isInRange);
  const localTimes: number[] = [];
  for (let dayMs = startMs - (startMs % DAY_MS); dayMs <= endMs; dayMs += DAY_MS) {
    const timeMs = dayMs + timing.minuteOfDay * MINUTE_MS;
    if (isInRange(timeMs) && matchesDay(timing, new Date(dayMs))) localTimes.push(timeMs);
  }
  const isSingleRun =
    (timing.type === 'weekly' && timing.weekdayMask === 0) ||
    (timing.type === 'monthly' && timing.monthMask === 0);
  return isSingleRun ? localTimes.slice(0, 1) : localTimes;
}

function listCalendarTimes(timing: Timing, range: TimeRange, getUtcOffset: UtcOffsetGetter) {
  // The server asks for a few seconds around each report, which rarely include a full minute.
  if (Math.ceil(range.startMs / MINUTE_MS) * MINUTE_MS > range.endMs) return [];
  return listLocalTimes(timing, {
    startMs: convertToLocalTime(range.startMs, getUtcOffset),
    endMs: convertToLocalTime(range.endMs, getUtcOffset),
  }).flatMap((localTimeMs) => convertToUtc(localTimeMs, getUtcOffset) ?? []);
}

/** Lists the intended runs of an enabled schedule. Of a solar one, only the next run is known. */
export function listRunTimes(
  { triggers: [trigger], validity }: ScheduleTimingFields,
  range: TimeRange,
  getUtcOffset: UtcOffsetGetter,
): number[] {
  const startMs = Math.max(range.startMs, (validity?.start ?? 0) * 1000);
  const endMs = validity?.end ? Math.min(range.endMs, validity.end * 1000) : range.endMs;
  const times =
    trigger?.ts === undefined
      ? listCalendarTimes(parseTrigger(trigger), range, getUtcOffset)
      : [trigger.ts * 1000];
  return times.filter((timeMs) => timeMs >= startMs && timeMs <= endMs);
}

/** Whether `timing` is a single date and time that the node's clock has passed. */
export function hasDatePassed(timing: Timing, timeMs: number, getUtcOffset: UtcOffsetGetter) {
  return (
    timing.type === 'date' && getLocalTimeMs(timing) <= convertToLocalTime(timeMs, getUtcOffset)
  );
}

/**
 * The firmware's timer overflows after 49.7 days, and restarts for the next month after its run.
 * This `validity` suppresses both. A day's margin covers every time zone and the timer's drift.
 */
export function buildDateValidity(timing: DateTiming): { start: number; end: number } {
  const localTimeMs = getLocalTimeMs(timing);
  return { start: (localTimeMs - DAY_MS) / 1000, end: (localTimeMs + DAY_MS) / 1000 };
}

/** Whether the firmware can run an enabled schedule on a day that its trigger does not name. */
export function canRunOnWrongDay({ triggers, validity }: ScheduleTimingFields): boolean {
  const timing = parseTrigger(triggers[0]);
  switch (timing.type) {
    case 'date':
      return [validity?.start ?? 0, validity?.end ?? 0].some(
        (limit) => Math.abs(limit * 1000 - getLocalTimeMs(timing)) > MAX_DATE_VALIDITY_MARGIN_MS,
      );
    case 'delay':
      return timing.delaySeconds * 1000 > MAX_TIMER_MS;
    case 'yearly':
      return true;
    case 'monthly':
    case 'sunrise':
    case 'sunset': {
      const { dayOfMonth, monthMask } = timing;
      const hasYear = Boolean(triggers[0]?.yy);
      const skipsMonths = monthMask !== 0 && monthMask !== EVERY_MONTH_MASK;
      // A day that a month lacks overflows into the next month.
      return dayOfMonth !== 0 && (hasYear || skipsMonths || dayOfMonth > 28);
    }
    default:
      return false;
  }
}
