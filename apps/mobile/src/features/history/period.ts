import { add } from 'date-fns/add';
import { sub } from 'date-fns/sub';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { getCalendars } from 'expo-localization';
import type { Interval } from './intervals';

export const HISTORY_RANGES = ['day', 'week', 'month', 'year'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

export interface Period {
  range: HistoryRange;
  /** The start of a past calendar period. Null follows the current time. */
  startMs: number | null;
}

// The calendar counts from Sunday as 1, and has no value in some browsers.
const [{ firstWeekday }] = getCalendars();
const weekStartsOn = ([0, 5, 6] as const).find((day) => day + 1 === Number(firstWeekday)) ?? 1;

/** Calendar units in the viewer's zone, where a day has 23 to 25 hours. */
const UNITS_BY_RANGE = {
  day: { duration: { days: 1 }, getStart: startOfDay },
  week: { duration: { weeks: 1 }, getStart: (time: Date) => startOfWeek(time, { weekStartsOn }) },
  month: { duration: { months: 1 }, getStart: startOfMonth },
  year: { duration: { years: 1 }, getStart: startOfYear },
};

/** Returns the calendar period that contains `timeMs`. */
export function getCalendarInterval(range: HistoryRange, timeMs: number): Interval {
  const getStart: (time: Date) => Date = UNITS_BY_RANGE[range].getStart;
  const start = getStart(new Date(timeMs));
  // A day starts at 01:00 where daylight saving time skips midnight.
  const end = getStart(add(start, UNITS_BY_RANGE[range].duration));
  return { startMs: start.getTime(), endMs: end.getTime() };
}

/** Returns the same time of the day, week, month or year before. */
export function subtractRange(range: HistoryRange, timeMs: number): number {
  return sub(timeMs, UNITS_BY_RANGE[range].duration).getTime();
}

export function getEarlierPeriod({ range, startMs }: Period): Period {
  const interval = getCalendarInterval(range, startMs ?? Date.now());
  return { range, startMs: getCalendarInterval(range, interval.startMs - 1).startMs };
}

/** Returns the period that contains `timeMs`. */
export function findPeriod(range: HistoryRange, timeMs: number | null): Period {
  const { startMs, endMs } = getCalendarInterval(range, timeMs ?? Date.now());
  return { range, startMs: endMs > Date.now() ? null : startMs };
}

export function getLaterPeriod({ range, startMs }: Period): Period {
  return findPeriod(range, getCalendarInterval(range, startMs ?? Date.now()).endMs);
}

/** Divides a day into hours, a week or a month into days, and a year into months. */
export function splitInterval(range: HistoryRange, interval: Interval): Interval[] {
  const parts: Interval[] = [];
  let { startMs } = interval;
  while (startMs < interval.endMs) {
    const endMs =
      range === 'day'
        ? Math.min(add(startMs, { hours: 1 }).getTime(), interval.endMs)
        : getCalendarInterval(range === 'year' ? 'month' : 'day', startMs).endMs;
    parts.push({ startMs, endMs });
    startMs = endMs;
  }
  return parts;
}
