import type { RuleCondition, RuleTrigger } from '@sdc/contracts';
import { getTimes } from 'suncalc';
import { Temporal } from 'temporal-polyfill';
import { DAY_MS, MINUTE_MS } from '../../../platform/clock';

export type CalendarTrigger = Extract<RuleTrigger, { type: 'time' | 'sun' }>;
type CalendarCondition = Extract<RuleCondition, { type: 'timeRange' | 'sun' }>;

interface Location {
  latitude: number;
  longitude: number;
}

function getLocalDate(timeMs: number, timeZone: string): Temporal.PlainDate {
  return Temporal.Instant.fromEpochMilliseconds(timeMs).toZonedDateTimeISO(timeZone).toPlainDate();
}

/** A time that the clocks skip is the end of the gap, and one that they repeat is its first. */
function resolveLocalTime(date: Temporal.PlainDate, time: string, timeZone: string): number {
  const localTime = date.toPlainDateTime(time);
  const earlierTime = localTime.toZonedDateTime(timeZone, { disambiguation: 'earlier' });
  const isSkipped = !earlierTime.toPlainDateTime().equals(localTime);
  const gapEnd = isSkipped ? earlierTime.getTimeZoneTransition('next') : null;
  return (gapEnd ?? earlierTime).epochMilliseconds;
}

/** Near a pole, the next event can be months away. */
function findNextSunEvent(event: 'sunrise' | 'sunset', location: Location, afterMs: number) {
  const { latitude, longitude } = location;
  // Asking at mean solar noon gives each day once, and always the same time for it.
  const noonMs = (Math.floor(afterMs / DAY_MS) + 0.5 - longitude / 360) * DAY_MS;
  for (let dayOffset = -1; dayOffset <= 367; dayOffset++) {
    const time = getTimes(new Date(noonMs + dayOffset * DAY_MS), latitude, longitude)[event];
    if (time && time.getTime() > afterMs) return time.getTime();
  }
  return null;
}

/** Returns the first time of `trigger` after `afterMs`, or null if it has none. */
export function findNextTime(trigger: CalendarTrigger, timeZone: string, afterMs: number) {
  if (trigger.type === 'sun') {
    const offsetMs = (trigger.offsetMinutes ?? 0) * MINUTE_MS;
    const eventMs = findNextSunEvent(trigger.event, trigger, afterMs - offsetMs);
    return eventMs === null ? null : eventMs + offsetMs;
  }
  if (trigger.date !== undefined) {
    const timeMs = resolveLocalTime(Temporal.PlainDate.from(trigger.date), trigger.time, timeZone);
    return timeMs > afterMs ? timeMs : null;
  }
  return getNextLocalTime(trigger, timeZone, afterMs);
}

export function getNextLocalTime(
  { time, weekdays }: { time: string; weekdays?: number[] },
  timeZone: string,
  afterMs: number,
): number {
  for (let date = getLocalDate(afterMs, timeZone); ; date = date.add({ days: 1 })) {
    if (weekdays?.includes(date.dayOfWeek) === false) continue;
    const timeMs = resolveLocalTime(date, time, timeZone);
    if (timeMs > afterMs) return timeMs;
  }
}

/** `changesAtMs` is the earliest time at which `isMet` can differ. */
export function checkCalendar(condition: CalendarCondition, timeZone: string, timeMs: number) {
  if (condition.type === 'sun') {
    const sunriseMs = findNextSunEvent('sunrise', condition, timeMs) ?? Infinity;
    const sunsetMs = findNextSunEvent('sunset', condition, timeMs) ?? Infinity;
    const isDaylight = sunsetMs < sunriseMs;
    const changesAtMs = Math.min(sunriseMs, sunsetMs);
    return { isMet: isDaylight === condition.isDaylight, changesAtMs };
  }
  const { startTime, endTime, weekdays } = condition;
  const yesterday = getLocalDate(timeMs, timeZone).subtract({ days: 1 });
  for (let date = yesterday; ; date = date.add({ days: 1 })) {
    if (weekdays?.includes(date.dayOfWeek) === false) continue;
    const endDate = endTime > startTime ? date : date.add({ days: 1 });
    const endMs = resolveLocalTime(endDate, endTime, timeZone);
    if (endMs <= timeMs) continue;
    const startMs = resolveLocalTime(date, startTime, timeZone);
    const isMet = startMs <= timeMs;
    return { isMet, changesAtMs: isMet ? endMs : startMs };
  }
}
