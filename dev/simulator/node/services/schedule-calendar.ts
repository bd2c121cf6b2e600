import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getTimes } from 'suncalc';
import type { UtcOffsetGetter } from './posix-time-zone';
import type { CalendarTrigger, DateTrigger, SolarTrigger, Trigger } from './schedule-trigger';

// A local time is held as the epoch time at which UTC shows the same date and time of day.

/** Long enough to reach the next February 29. */
const MAX_SEARCH_DAYS = 8 * 366;

/**
 * esp_schedule reads `localTime` with the offset at `currentTime`, and then corrects for daylight
 * saving time. A time that the clock skips thereby becomes the one an hour earlier.
 */
function convertLocalToUtc(localTime: number, currentTime: number, getUtcOffset: UtcOffsetGetter) {
  return localTime - getUtcOffset(localTime - getUtcOffset(currentTime));
}

function matchesMask(mask: number, bitIndex: number): boolean {
  return mask === 0 || (mask & (1 << bitIndex)) !== 0;
}

function matchesDay(trigger: Exclude<CalendarTrigger, DateTrigger>, day: Date): boolean {
  if (trigger.type === 'weekly' || trigger.dayOfMonth === 0) {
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

/** A day that its month lacks overflows into the next month, as in `mktime`. */
function findNextLocalDate(trigger: DateTrigger, localTime: number): number {
  const { year, monthMask, dayOfMonth, minuteOfDay, isYearly } = trigger;
  const currentDate = new Date(localTime);
  const firstYear = Math.max(year, currentDate.getUTCFullYear());
  const firstMonthIndex = year > currentDate.getUTCFullYear() ? 0 : currentDate.getUTCMonth();
  const getTime = (monthIndex: number) =>
    Date.UTC(firstYear, monthIndex, dayOfMonth, 0, minuteOfDay);

  const monthCount = isYearly || monthMask === 0 ? 24 : 12;
  for (let monthIndex = firstMonthIndex; monthIndex < monthCount; monthIndex += 1) {
    const time = getTime(monthIndex);
    if (matchesMask(monthMask, monthIndex % 12) && time > localTime) return time;
  }
  // With no month left in the mask, esp_schedule falls back to the next month.
  return getTime(firstMonthIndex + 1);
}

/** Returns the time that the firmware computes at `startTime`, or undefined if there is none. */
export function findNextOccurrence(
  trigger: CalendarTrigger,
  startTime: number,
  getUtcOffset: UtcOffsetGetter,
): number | undefined {
  const localStartTime = startTime + getUtcOffset(startTime);
  const convertToUtc = (localTime: number) => convertLocalToUtc(localTime, startTime, getUtcOffset);
  if (trigger.type === 'date') return convertToUtc(findNextLocalDate(trigger, localStartTime));

  const firstDay = Math.floor(localStartTime / millisecondsInDay) * millisecondsInDay;
  for (let dayIndex = 0; dayIndex < MAX_SEARCH_DAYS; dayIndex += 1) {
    const day = firstDay + dayIndex * millisecondsInDay;
    if (!matchesDay(trigger, new Date(day))) continue;
    if (trigger.type === 'weekly') {
      const localTime = day + trigger.minuteOfDay * millisecondsInMinute;
      if (localTime > localStartTime) return convertToUtc(localTime);
    } else {
      const time = getSolarTime(trigger, convertToUtc(day + millisecondsInDay / 2));
      if (time > startTime) return time;
    }
  }
  return undefined;
}

/** Whether a trigger for months of one year has had its last occurrence. False at that very time. */
export function hasLastDatePassed(
  trigger: Trigger,
  time: number,
  getUtcOffset: UtcOffsetGetter,
): boolean {
  if (trigger.type !== 'date' || trigger.monthMask === 0 || trigger.isYearly) return false;
  const { year, monthMask, dayOfMonth, minuteOfDay } = trigger;
  const lastMonthIndex = Math.floor(Math.log2(monthMask));
  const lastLocalTime = Date.UTC(year, lastMonthIndex, dayOfMonth, 0, minuteOfDay);
  return lastLocalTime < time + getUtcOffset(time);
}
