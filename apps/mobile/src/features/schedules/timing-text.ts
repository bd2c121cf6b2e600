import {
  buildDateValidity,
  EVERY_DAY_MASK,
  EVERY_MONTH_MASK,
  LEAP_YEAR,
  parseTrigger,
  type Timing,
} from '@sdc/contracts';
import { secondsInMinute } from 'date-fns/constants';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { isValid } from 'date-fns/isValid';
import { t } from '../../i18n';
import { formatDate, formatDateTime, formatDuration, formatTime } from '../../ui';
import { areValuesEqual } from './entry-comparison';
import type { ScheduleEntry } from './schedule-list';

const TEXT_KEY_BY_WEEKDAY_MASK = new Map<number, 'once' | 'everyDay' | 'weekdays' | 'weekends'>([
  [0, 'once'],
  [EVERY_DAY_MASK, 'everyDay'],
  [0b0011111, 'weekdays'],
  [0b1100000, 'weekends'],
]);

/** Monday has the index 0, and 2024 began on a Monday. */
export function formatWeekday(weekdayIndex: number, weekday: 'short' | 'long'): string {
  return new Date(2024, 0, 1 + weekdayIndex, 12).toLocaleDateString(undefined, { weekday });
}

function listBitIndexes(mask: number): number[] {
  return Array.from({ length: 12 }, (_, index) => index).filter((index) => mask & (1 << index));
}

function describeWeekdays(weekdayMask: number): string {
  const textKey = TEXT_KEY_BY_WEEKDAY_MASK.get(weekdayMask);
  if (textKey) return t(`schedules.timing.${textKey}`);
  return listBitIndexes(weekdayMask)
    .map((index) => formatWeekday(index, 'short'))
    .join(', ');
}

function describeMonthDays(day: number, monthMask: number, year: number | null): string {
  if (monthMask === 0) return t('schedules.timing.nextMonthDay', { day });
  const monthNames = listBitIndexes(monthMask).map((index) =>
    new Date(LEAP_YEAR, index, 15).toLocaleDateString(undefined, { month: 'short' }),
  );
  const months =
    monthMask === EVERY_MONTH_MASK ? t('schedules.timing.everyMonth') : monthNames.join(', ');
  const days = t('schedules.timing.monthDays', { day, months });
  return year === null ? days : t('schedules.timing.inYear', { days, year });
}

/** Returns a date that shows `minuteOfDay`, on a day without a daylight saving change. */
export function createTimeOfDay(minuteOfDay: number): Date {
  return new Date(new Date().getFullYear(), 0, 1, 0, minuteOfDay);
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatTime(createTimeOfDay(minuteOfDay));
}

export function formatUtcDate(date: Date): string {
  return formatDate(new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12));
}

function describeDate(timing: Extract<Timing, { monthIndex: number }>): string {
  const year = timing.type === 'date' ? timing.year : LEAP_YEAR;
  const date = new Date(year, timing.monthIndex, timing.dayOfMonth, 12);
  if (timing.type === 'date') return formatDate(date);
  return t('schedules.timing.yearly', {
    date: date.toLocaleDateString(undefined, { month: 'long', day: 'numeric' }),
  });
}

function describeDaysAtTime(days: string, minuteOfDay: number): string {
  return t('schedules.timing.atTime', { days, time: formatMinuteOfDay(minuteOfDay) });
}

export function describeTiming(timing: Timing): string {
  switch (timing.type) {
    case 'weekly':
      return describeDaysAtTime(describeWeekdays(timing.weekdayMask), timing.minuteOfDay);
    case 'date':
    case 'yearly':
      return describeDaysAtTime(describeDate(timing), timing.minuteOfDay);
    case 'monthly': {
      const days = describeMonthDays(timing.dayOfMonth, timing.monthMask, timing.year);
      return describeDaysAtTime(days, timing.minuteOfDay);
    }
    case 'delay':
      return t('schedules.timing.delay', { duration: formatDuration(timing.delaySeconds) });
    case 'sunrise':
    case 'sunset': {
      const { offsetMinutes, weekdayMask, dayOfMonth, monthMask } = timing;
      // Unlike a time of day, a solar event on a day of the month repeats without a month mask.
      const days =
        dayOfMonth > 0
          ? describeMonthDays(dayOfMonth, monthMask || EVERY_MONTH_MASK, null)
          : describeWeekdays(weekdayMask);
      const event = t(`schedules.timing.${timing.type}`);
      if (offsetMinutes === 0) return t('schedules.timing.atTime', { days, time: event });
      const duration = formatDuration(Math.abs(offsetMinutes) * secondsInMinute);
      return t(`schedules.timing.${offsetMinutes < 0 ? 'before' : 'after'}`, {
        days,
        duration,
        event,
      });
    }
    case 'unknown':
      return t('schedules.timing.unknown');
  }
}

/** The firmware leaves such a schedule enabled after its run, and starts it at every boot. */
function isRepeatedAfterRestart(timing: Timing): boolean {
  return 'offsetMinutes' in timing && timing.weekdayMask === 0 && timing.dayOfMonth === 0;
}

/** Returns the timing of `entry`, then the end of a running timer and the limits of its validity. */
export function describeSchedule({
  enabled,
  triggers: [trigger],
  validity,
}: ScheduleEntry): string {
  const timing = parseTrigger(trigger);
  const isDateValidity =
    timing.type === 'date' && areValuesEqual(validity, buildDateValidity(timing));
  const limits = isDateValidity ? undefined : validity;
  const instants = [
    ['nextRun', enabled && timing.type === 'delay' ? trigger?.ts : undefined],
    ['validFrom', limits?.start],
    ['validUntil', limits?.end],
  ] as const;
  const details: string[] = instants.flatMap(([textKey, epochSeconds = 0]) => {
    const time = fromUnixTime(epochSeconds);
    if (epochSeconds === 0 || !isValid(time)) return [];
    return t(`schedules.timing.${textKey}`, { time: formatDateTime(time) });
  });
  if (enabled && isRepeatedAfterRestart(timing)) details.push(t('schedules.timing.afterRestart'));
  return [describeTiming(timing), ...details].join('\n');
}
