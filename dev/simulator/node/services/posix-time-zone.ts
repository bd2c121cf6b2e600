import { millisecondsInHour } from 'date-fns/constants';

/** Returns local time minus UTC at `time`, both in milliseconds. */
export type UtcOffsetGetter = (time: number) => number;

const ABBREVIATION = '(?:[A-Za-z]{3,}|<[^>]+>)';
const DURATION = String.raw`[+-]?\d+(?::\d+){0,2}`;
const RULE = String.raw`M\d+\.\d\.\d(?:/${DURATION})?`;
const POSIX_TIME_ZONE = new RegExp(
  `^${ABBREVIATION}(${DURATION})(?:${ABBREVIATION}(${DURATION})?,(${RULE}),(${RULE}))?$`,
);

function parseDuration(text: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = text.replace(/^[+-]/, '').split(':').map(Number);
  return (text.startsWith('-') ? -1000 : 1000) * (hours * 3600 + minutes * 60 + seconds);
}

/** `rule` is `M<month>.<week>.<weekday>[/<time of day>]`, where week 5 is the last of the month. */
function getLocalTransitionTime(rule: string, year: number): number {
  const [date = '', timeOfDay = '2'] = rule.slice(1).split('/');
  const [month = 1, week = 1, weekday = 0] = date.split('.').map(Number);
  const firstWeekday = new Date(Date.UTC(year, month - 1, 1)).getUTCDay();
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = 1 + ((weekday - firstWeekday + 7) % 7) + (week - 1) * 7;
  return Date.UTC(year, month - 1, day > dayCount ? day - 7 : day) + parseDuration(timeOfDay);
}

/** Like the C library, reads a string that it cannot parse as UTC. */
export function parsePosixTimeZone(text: string): UtcOffsetGetter {
  const [, standard = '0', daylight, startRule, endRule] = POSIX_TIME_ZONE.exec(text) ?? [];
  // POSIX offsets are positive west of Greenwich.
  const standardOffset = 0 - parseDuration(standard);
  if (!startRule || !endRule) return () => standardOffset;
  const daylightOffset = daylight
    ? 0 - parseDuration(daylight)
    : standardOffset + millisecondsInHour;

  return (time) => {
    const year = new Date(time).getUTCFullYear();
    const startTime = getLocalTransitionTime(startRule, year) - standardOffset;
    const endTime = getLocalTransitionTime(endRule, year) - daylightOffset;
    const isDaylightTime =
      startTime < endTime
        ? time >= startTime && time < endTime
        : time >= startTime || time < endTime;
    return isDaylightTime ? daylightOffset : standardOffset;
  };
}
