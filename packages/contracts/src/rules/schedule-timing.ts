import type { ScheduleTrigger } from './automations';

export const EVERY_DAY_MASK = 0b1111111;
export const EVERY_MONTH_MASK = 0xfff;
export const LEAP_YEAR = 2000;

export interface DateTiming {
  type: 'date';
  minuteOfDay: number;
  dayOfMonth: number;
  monthIndex: number;
  year: number;
}

/** The timings that the app writes. */
export type EditableTiming =
  /** Monday is bit 0 of `weekdayMask`. A mask of 0 runs once. */
  | { type: 'weekly'; minuteOfDay: number; weekdayMask: number }
  | DateTiming
  | { type: 'delay'; delaySeconds: number };

export type Timing =
  | EditableTiming
  | { type: 'yearly'; minuteOfDay: number; dayOfMonth: number; monthIndex: number }
  | {
      type: 'monthly';
      minuteOfDay: number;
      dayOfMonth: number;
      /** January is bit 0. A mask of 0 runs once. */
      monthMask: number;
      /** Null for every year. */
      year: number | null;
    }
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
  const fields = { minuteOfDay: m, dayOfMonth: dd };
  const year = isYearly || yy === 0 ? null : yy;
  const monthIndex = Math.log2(mm);
  if (new Date(Date.UTC(year ?? LEAP_YEAR, monthIndex, dd)).getUTCMonth() === monthIndex) {
    if (isYearly) return { type: 'yearly', monthIndex, ...fields };
    if (yy >= LEAP_YEAR) return { type: 'date', monthIndex, year: yy, ...fields };
  }
  return { type: 'monthly', monthMask: mm, year, ...fields };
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
      return { m: minuteOfDay, dd: dayOfMonth, mm: 1 << monthIndex, yy: year, r: 0 };
    }
  }
}
