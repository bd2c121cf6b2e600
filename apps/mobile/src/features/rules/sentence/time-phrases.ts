import { RULE_LIMITS, type RuleTrigger } from '@sdc/contracts';
import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { t } from '../../../i18n';
import { formatDate, formatDuration, formatTime } from '../../../ui';
import { createTimeOfDay, formatWeekday } from '../../schedules';
import { buildChoicePhrase, type Coordinates, type Days, type Phrase } from './phrase';

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
/** Fails validation until the user sets a location. */
export const UNSET_COORDINATES: Coordinates = { latitude: NaN, longitude: NaN };
const DEFAULT_SUN_OFFSET_MINUTES = 30;
const SIGN_BY_RELATION = { at: 0, before: -1, after: 1 };

/** `time` is `HH:mm`. */
export function parseLocalTime(time: string): Date {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return createTimeOfDay(hours * minutesInHour + minutes);
}

/** `date` is `yyyy-MM-dd`. */
export function parseLocalDate(date: string): Date {
  return new Date(`${date}T12:00`);
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return Number.isNaN(latitude) ? '' : `${latitude}, ${longitude}`;
}

export function buildDurationPhrase<Result>(
  value: number,
  applyValue: (seconds: number) => Result,
  options: { title?: string; minSeconds?: number; maxSeconds?: number } = {},
): Phrase<Result> {
  const title = t('rules.fields.duration');
  return {
    text: formatDuration(value),
    input: { type: 'duration', title, value, applyValue, ...options },
  };
}

export function buildTimePhrase<Result>(
  field: 'time' | 'startTime' | 'endTime',
  value: string,
  applyValue: (time: string) => Result,
): Phrase<Result> {
  return {
    text: formatTime(parseLocalTime(value)),
    input: { type: 'time', title: t(`rules.fields.${field}`), value, applyValue },
  };
}

function describeDays({ weekdays = EVERY_WEEKDAY, date }: Days): string | undefined {
  if (date !== undefined) return formatDate(parseLocalDate(date));
  const days = EVERY_WEEKDAY.filter((weekday) => weekdays.includes(weekday));
  if (days.length === EVERY_WEEKDAY.length) return undefined;
  return days.map((weekday) => formatWeekday(weekday - 1, 'short')).join(', ');
}

export function buildDaysPhrase<Part extends Days & { type: 'time' | 'timeRange' }>(
  part: Part,
): Phrase<Part> {
  const days = describeDays(part);
  const isTrigger = part.type === 'time';
  return {
    text: days === undefined ? t('rules.sentence.everyDay') : t('rules.sentence.onDays', { days }),
    role: days === undefined && !isTrigger ? 'detail' : undefined,
    input: {
      type: 'days',
      title: t('rules.fields.days'),
      value: part,
      canHaveDate: isTrigger,
      applyValue: (newDays) => ({ ...part, ...newDays }),
    },
  };
}

export function buildLocationPhrase<Part extends Coordinates>(part: Part): Phrase<Part> {
  const text = formatCoordinates(part);
  return {
    ...(text === ''
      ? { role: 'offer', text: t('rules.sentence.addLocation') }
      : { role: 'detail', word: 'near', text }),
    input: {
      type: 'location',
      title: t('rules.fields.location'),
      value: part,
      applyValue: (coordinates) => ({ ...part, ...coordinates }),
    },
  };
}

export function buildSunPhrases(
  trigger: Extract<RuleTrigger, { type: 'sun' }>,
): Phrase<RuleTrigger>[] {
  const sign = Math.sign(trigger.offsetMinutes ?? 0);
  const minuteCount = Math.abs(trigger.offsetMinutes ?? 0) || DEFAULT_SUN_OFFSET_MINUTES;
  const choices = (['sunrise', 'sunset'] as const).flatMap((event) =>
    (['before', 'at', 'after'] as const).map((relation) => ({
      label: t(`rules.sentence.${event}.${relation}`),
      result: { ...trigger, event, offsetMinutes: SIGN_BY_RELATION[relation] * minuteCount },
      isSelected: event === trigger.event && SIGN_BY_RELATION[relation] === sign,
    })),
  );
  const offsetPhrase = buildDurationPhrase(
    minuteCount * secondsInMinute,
    (seconds) => ({ ...trigger, offsetMinutes: sign * Math.round(seconds / secondsInMinute) }),
    { minSeconds: secondsInMinute, maxSeconds: RULE_LIMITS.maxSunOffsetMinutes * secondsInMinute },
  );
  return [
    ...(sign === 0 ? [] : [offsetPhrase]),
    buildChoicePhrase(t('rules.fields.sunEvent'), choices),
    buildLocationPhrase(trigger),
  ];
}
