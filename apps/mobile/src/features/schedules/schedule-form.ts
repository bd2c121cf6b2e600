import {
  EVERY_DAY_MASK,
  hasDatePassed,
  parseTrigger,
  type EditableTiming,
  type Node,
  type Timing,
} from '@sdc/contracts';
import { addDays } from 'date-fns/addDays';
import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { t } from '../../i18n';
import type { NodeTimeZone } from '../../services';
import {
  actionsFieldSchema,
  capturePrimarySetting,
  hasSettings,
  listDeviceActions,
} from '../action-editor';
import { areValuesEqual } from './entry-comparison';
import type { ScheduleEntry } from './schedule-list';
import { nameFieldSchema } from './schedule-name';
import { describeEnableRestriction, findSkippedTime, getReplacementMinute } from './schedule-rules';
import { formatMinuteOfDay, formatUtcDate } from './timing-text';

const MAX_DELAY_HOURS = 168;
/** Older firmware has a 32-bit clock, which ends in January of this year. */
const CLOCK_OVERFLOW_YEAR = 2038;

export interface TimingFields {
  /** `unchanged` keeps a timing that the other fields cannot express. */
  mode: EditableTiming['type'] | 'unchanged';
  minuteOfDay: number;
  weekdayMask: number;
  /** Only its calendar date in the viewer's zone counts. */
  date: Date;
  delayHours: string;
  delayMinutes: string;
}

function parseCount(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

export function buildTiming(fields: TimingFields): EditableTiming | null {
  const { mode, minuteOfDay, weekdayMask, date } = fields;
  switch (mode) {
    case 'unchanged':
      return null;
    case 'weekly':
      return { type: mode, minuteOfDay, weekdayMask };
    case 'date':
      return {
        type: mode,
        minuteOfDay,
        dayOfMonth: date.getDate(),
        monthIndex: date.getMonth(),
        year: date.getFullYear(),
      };
    case 'delay': {
      const minutes =
        parseCount(fields.delayHours) * minutesInHour + parseCount(fields.delayMinutes);
      return { type: mode, delaySeconds: minutes * secondsInMinute };
    }
  }
}

export function createTimingFields(timing?: Timing): TimingFields {
  const defaults: TimingFields = {
    mode: timing ? 'unchanged' : 'weekly',
    minuteOfDay: 7 * minutesInHour,
    weekdayMask: EVERY_DAY_MASK,
    date: addDays(new Date().setHours(12, 0, 0, 0), 1),
    delayHours: '0',
    delayMinutes: '30',
  };
  if (timing?.type === 'weekly') {
    const { type, ...fields } = timing;
    return { ...defaults, mode: type, ...fields };
  }
  if (timing?.type === 'date') {
    const { type, minuteOfDay, year, monthIndex, dayOfMonth } = timing;
    const date = new Date(year, monthIndex, dayOfMonth, 12);
    return { ...defaults, mode: type, minuteOfDay, date };
  }
  if (timing?.type !== 'delay' || timing.delaySeconds % secondsInMinute !== 0) return defaults;
  return {
    ...defaults,
    mode: 'delay',
    delayHours: String(Math.floor(timing.delaySeconds / secondsInHour)),
    delayMinutes: String((timing.delaySeconds % secondsInHour) / secondsInMinute),
  };
}

function findTimingError(timing: EditableTiming, timeZone: NodeTimeZone): string | undefined {
  if (hasDatePassed(timing, Date.now(), timeZone.getUtcOffset)) {
    return t('schedules.form.errors.past');
  }
  if (timing.type === 'date' && timing.year >= CLOCK_OVERFLOW_YEAR) {
    return t('schedules.form.errors.distant', { year: CLOCK_OVERFLOW_YEAR });
  }
  const skippedTime = findSkippedTime(timing, timeZone);
  if (skippedTime) {
    const time = formatMinuteOfDay(getReplacementMinute(skippedTime));
    return t('schedules.form.errors.skipped', { date: formatUtcDate(skippedTime), time });
  }
  if (timing.type !== 'delay') return undefined;
  if (Number.isNaN(timing.delaySeconds)) return t('schedules.form.errors.notInteger');
  if (timing.delaySeconds === 0) return t('schedules.form.errors.noDelay');
  const isTooLong = timing.delaySeconds > MAX_DELAY_HOURS * secondsInHour;
  return isTooLong ? t('schedules.form.errors.longDelay', { count: MAX_DELAY_HOURS }) : undefined;
}

/** A timing that the stored `entry` already has is checked only if saving enables it. */
export function createScheduleFormSchema(timeZone: NodeTimeZone, entry?: ScheduleEntry) {
  const isNewTiming = (timing: EditableTiming | null): timing is EditableTiming =>
    timing !== null && !areValuesEqual(timing, parseTrigger(entry?.triggers[0]));
  return z
    .object({
      name: nameFieldSchema,
      actions: actionsFieldSchema,
      timing: z
        .custom<TimingFields>()
        .transform(buildTiming)
        .superRefine((timing, context) => {
          const message = isNewTiming(timing) && findTimingError(timing, timeZone);
          if (message) context.addIssue(message);
        }),
      shouldEnable: z.boolean(),
    })
    .superRefine(({ timing, shouldEnable }, context) => {
      if (entry?.enabled !== false || !shouldEnable || isNewTiming(timing)) return;
      const message = describeEnableRestriction(entry, timeZone);
      if (message !== null) context.addIssue({ code: 'custom', path: ['timing'], message });
    });
}

export type ScheduleValues = z.output<ReturnType<typeof createScheduleFormSchema>>;

export function createDefaultValues(node: Node, entry: ScheduleEntry | undefined) {
  if (entry) {
    const timing = createTimingFields(parseTrigger(entry.triggers[0]));
    const actions = listDeviceActions(node.id, entry.action);
    return { name: entry.name, actions, timing, shouldEnable: false };
  }
  const devices = node.devices.filter(hasSettings);
  const actions = devices.length === 1 ? devices.map(capturePrimarySetting) : [];
  return { name: '', actions, timing: createTimingFields(), shouldEnable: false };
}
