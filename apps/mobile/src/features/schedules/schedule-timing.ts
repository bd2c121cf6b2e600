import type { ScheduleTrigger } from '@sdc/contracts';
import { millisecondsInMinute } from 'date-fns/constants';
import type { NodeTimeZone } from '../../services';

export const EVERY_DAY_MASK = 0b1111111;
export const LEAP_YEAR = 2000;

export interface DateTiming {
  type: 'date';
  minuteOfDay: number;
  dayOfMonth: number;
  monthIndex: number;
  /** Null for every year. */
  year: number | null;
}

/** The timings that the form can express. */
export type EditableTiming =
  /** Monday is bit 0 of `weekdayMask`. A mask of 0 runs once. */
  | { type: 'weekly'; minuteOfDay: number; weekdayMask: number }
  | DateTiming
  | { type: 'delay'; delaySeconds: number };

export type Timing =
  | EditableTiming
  /** January is bit 0 of `monthMask`. A mask of 0 runs once. */
  | ({ type: 'monthly'; monthMask: number } & Omit<DateTiming, 'type' | 'monthIndex'>)
  | {
      type: 'sunrise' | 'sunset';
      offsetMinutes: number;
      weekdayMask: number;
      dayOfMonth: number;
      monthMask: number;
    }
  | { type: 'unknown' };

function parseDateTrigger({ m = 0, dd = 1, mm = 0, yy = 0, r }: ScheduleTrigger): Timing {
  const isYearly = r === 1 || r === true;
  const fields = { minuteOfDay: m, dayOfMonth: dd, year: isYearly || yy === 0 ? null : yy };
  const monthIndex = Math.log2(mm);
  const isExistingDate =
    new Date(fields.year ?? LEAP_YEAR, monthIndex, dd).getMonth() === monthIndex;
  return isExistingDate && (isYearly || yy >= LEAP_YEAR)
    ? { type: 'date', monthIndex, ...fields }
    : { type: 'monthly', monthMask: mm, ...fields };
}

/** Reads a trigger with the firmware's precedence among its fields. */
export function parseTrigger(trigger: ScheduleTrigger = {}): Timing {
  const { m = 0, d, dd, mm = 0, rsec, sr, ss } = trigger;
  const days = { weekdayMask: d ?? 0, dayOfMonth: dd ?? 0, monthMask: mm };
  if (sr !== undefined) return { type: 'sunrise', offsetMinutes: sr, ...days };
  if (ss !== undefined) return { type: 'sunset', offsetMinutes: ss, ...days };
  if (rsec !== undefined) return { type: 'delay', delaySeconds: rsec };
  if (dd !== undefined) return parseDateTrigger(trigger);
  return d === undefined ? { type: 'unknown' } : { type: 'weekly', minuteOfDay: m, weekdayMask: d };
}

export function buildTrigger(timing: EditableTiming): ScheduleTrigger {
  switch (timing.type) {
    case 'weekly':
      return { m: timing.minuteOfDay, d: timing.weekdayMask };
    case 'delay':
      return { rsec: timing.delaySeconds };
    case 'date': {
      const { minuteOfDay, dayOfMonth, monthIndex, year } = timing;
      // The firmware refuses a trigger that has both a year and yearly repetition.
      const recurrence = year === null ? { yy: 0, r: 1 } : { yy: year, r: 0 };
      return { m: minuteOfDay, dd: dayOfMonth, mm: 1 << monthIndex, ...recurrence };
    }
  }
}

/** Whether `timing` is a single date and time that the node's clock has passed. */
export function hasDatePassed(
  timing: Timing,
  timeZone: NodeTimeZone,
  currentTimeMs: number,
): boolean {
  if (timing.type !== 'date' || timing.year === null) return false;
  const localTimeMs = currentTimeMs + timeZone.getUtcOffset(currentTimeMs) * millisecondsInMinute;
  const { year, monthIndex, dayOfMonth, minuteOfDay } = timing;
  return Date.UTC(year, monthIndex, dayOfMonth, 0, minuteOfDay) <= localTimeMs;
}

/** Returns a date that shows `minuteOfDay`, on a day without a daylight saving change. */
export function createTimeOfDay(minuteOfDay: number): Date {
  return new Date(new Date().getFullYear(), 0, 1, 0, minuteOfDay);
}
