import { createUtcOffsetGetter, MINUTE_MS } from './utc-offset';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
/** Within this many years every date falls on every weekday, which identifies a yearly rule. */
const SAMPLE_YEAR_COUNT = 12;
/** Shorter than any period of daylight saving time or of its suspension. */
const SCAN_STEP_MINUTES = 28 * MINUTES_PER_DAY;
/** A rule may count from a neighbouring day, as in "the fourth Thursday at 26:00". */
const DAY_SHIFTS = [0, 1, -1, 2];
const DEFAULT_TRANSITION_MINUTE = 2 * MINUTES_PER_HOUR;
const ABBREVIATION_PATTERN = /<[^>]*>|[A-Za-z]{3,}/g;

/** Offsets are minutes east of UTC. */
interface Transition {
  epochMinute: number;
  previousOffset: number;
  offset: number;
}

function listTransitions(timeZone: string, startTimeMs: number): Transition[] {
  const getUtcOffset = createUtcOffsetGetter(timeZone);
  const getOffset = (epochMinute: number) => getUtcOffset(epochMinute * MINUTE_MS);
  const transitions: Transition[] = [];
  let lowMinute = Math.floor(startTimeMs / MINUTE_MS);
  let previousOffset = getOffset(lowMinute);
  const endMinute = lowMinute + SAMPLE_YEAR_COUNT * 366 * MINUTES_PER_DAY;

  while (lowMinute < endMinute) {
    let highMinute = lowMinute + SCAN_STEP_MINUTES;
    const offset = getOffset(highMinute);
    if (offset !== previousOffset) {
      while (highMinute - lowMinute > 1) {
        const middleMinute = Math.floor((lowMinute + highMinute) / 2);
        if (getOffset(middleMinute) === previousOffset) lowMinute = middleMinute;
        else highMinute = middleMinute;
      }
      transitions.push({ epochMinute: highMinute, previousOffset, offset });
    }
    lowMinute = highMinute;
    previousOffset = offset;
  }
  return transitions;
}

function formatMinutes(totalMinutes: number): string {
  const minutes = Math.abs(totalMinutes) % MINUTES_PER_HOUR;
  const hours = `${totalMinutes < 0 ? '-' : ''}${Math.floor(Math.abs(totalMinutes) / MINUTES_PER_HOUR)}`;
  return minutes === 0 ? hours : `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** Returns `M<month>.<week>.<weekday>[/<time>]`, in which week 5 is the last of the month. */
function formatRule(transition: Transition, dayShift: number, prefersLastWeek: boolean): string {
  const localMinute = transition.epochMinute + transition.previousOffset;
  const getDate = (dayCount: number) =>
    new Date((localMinute + dayCount * MINUTES_PER_DAY) * MINUTE_MS);
  const date = getDate(-dayShift);
  const isLastWeek = getDate(7 - dayShift).getUTCMonth() !== date.getUTCMonth();
  const week = prefersLastWeek && isLastWeek ? 5 : Math.ceil(date.getUTCDate() / 7);
  const minute = (localMinute % MINUTES_PER_DAY) + dayShift * MINUTES_PER_DAY;
  const time = minute === DEFAULT_TRANSITION_MINUTE ? '' : `/${formatMinutes(minute)}`;
  return `M${date.getUTCMonth() + 1}.${week}.${date.getUTCDay()}${time}`;
}

/** Returns the rule that holds for the most consecutive `transitions`, starting with the first. */
function fitRule(transitions: Transition[]): string {
  const candidates = DAY_SHIFTS.flatMap((dayShift) =>
    [true, false].map((prefersLastWeek) => {
      const rules = transitions.map((item) => formatRule(item, dayShift, prefersLastWeek));
      const [rule = ''] = rules;
      const mismatchIndex = rules.findIndex((otherRule) => otherRule !== rule);
      return { rule, matchCount: mismatchIndex < 0 ? rules.length : mismatchIndex };
    }),
  );
  return candidates.reduce((best, next) => (next.matchCount > best.matchCount ? next : best)).rule;
}

/**
 * Derives the POSIX `TZ` string of an IANA zone from the runtime's zone data. The abbreviations are
 * alphabetic, because the C library of older firmware does not parse the form `<+03>`.
 */
export function buildPosixTimeZone(timeZone: string, currentTimeMs: number): string {
  const transitions = listTransitions(timeZone, currentTimeMs);
  const starts = transitions.filter(({ offset, previousOffset }) => offset > previousOffset);
  const ends = transitions.filter(({ offset, previousOffset }) => offset < previousOffset);
  if (starts[0] === undefined || ends.length === 0) {
    const offset = createUtcOffsetGetter(timeZone)(currentTimeMs);
    return offset === 0 ? 'UTC0' : `STD${formatMinutes(-offset)}`;
  }
  const { offset, previousOffset } = starts[0];
  const daylightOffset = offset - previousOffset === MINUTES_PER_HOUR ? '' : formatMinutes(-offset);
  return `STD${formatMinutes(-previousOffset)}DST${daylightOffset},${fitRule(starts)},${fitRule(ends)}`;
}

export function arePosixTimeZonesEqual(first: string, second: string): boolean {
  return first.replace(ABBREVIATION_PATTERN, ' ') === second.replace(ABBREVIATION_PATTERN, ' ');
}
