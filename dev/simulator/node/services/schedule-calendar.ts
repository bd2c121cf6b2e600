import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getTimes } from 'suncalc';
import type { UtcOffsetGetter } from './posix-time-zone';
import type { CalendarTrigger, SolarTrigger, Trigger } from './schedule-trigger';

// A local time is held as the epoch time at which UTC shows the same date and time of day.

/** Long enough to reach the next February 29. */
const MAX_SEARCH_DAYS = 8 * 366;

function convertLocalToUtc(localTime: number, getUtcOffset: UtcOffsetGetter): number {
  return localTime - getUtcOffset(localTime - getUtcOffset(localTime));
}

function matchesMask(mask: number, bitIndex: number): boolean {
  return mask === 0 || (mask & (1 << bitIndex)) !== 0;
}

function matchesDay(trigger: CalendarTrigger, day: Date): boolean {
  if (trigger.type === 'weekly' || (trigger.type !== 'date' && trigger.dayOfMonth === 0)) {
    return matchesMask(trigger.weekdayMask, (day.getUTCDay() + 6) % 7);
  }
  return (
    day.getUTCDate() === trigger.dayOfMonth && matchesMask(trigger.monthMask, day.getUTCMonth())
  );
}

function getSolarTime(trigger: SolarTrigger, noonTime: number): number {
  const times = getTimes(new Date(noonTime), trigger.latitude, trigger.longitude);
  return Number(times[trigger.type]) + trigger.offsetMinutes * millisecondsInMinute;
}

/** Returns the first occurrence after `startTime`, or undefined if the date does not exist. */
export function findNextOccurrence(
  trigger: CalendarTrigger,
  startTime: number,
  getUtcOffset: UtcOffsetGetter,
): number | undefined {
  const startDay =
    Math.floor((startTime + getUtcOffset(startTime)) / millisecondsInDay) * millisecondsInDay;
  const firstDay = Math.max(startDay, trigger.type === 'date' ? Date.UTC(trigger.year, 0) : 0);

  for (let dayIndex = 0; dayIndex < MAX_SEARCH_DAYS; dayIndex += 1) {
    const day = firstDay + dayIndex * millisecondsInDay;
    if (!matchesDay(trigger, new Date(day))) continue;
    const time =
      'minuteOfDay' in trigger
        ? convertLocalToUtc(day + trigger.minuteOfDay * millisecondsInMinute, getUtcOffset)
        : getSolarTime(trigger, convertLocalToUtc(day + millisecondsInDay / 2, getUtcOffset));
    if (time > startTime) return time;
  }
  return undefined;
}

/** Whether a trigger for months of one year has had its last occurrence. */
export function hasLastDatePassed(
  trigger: Trigger,
  time: number,
  getUtcOffset: UtcOffsetGetter,
): boolean {
  if (trigger.type !== 'date' || trigger.monthMask === 0 || trigger.isYearly) return false;
  const { year, monthMask, dayOfMonth, minuteOfDay } = trigger;
  const lastMonthIndex = Math.floor(Math.log2(monthMask));
  const lastLocalTime = Date.UTC(year, lastMonthIndex, dayOfMonth, 0, minuteOfDay);
  return convertLocalToUtc(lastLocalTime, getUtcOffset) <= time;
}
