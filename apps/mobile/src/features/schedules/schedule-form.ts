import type { Node } from '@sdc/contracts';
import { addDays } from 'date-fns/addDays';
import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';
import { z } from 'zod';
import { t } from '../../i18n';
import type { NodeTimeZone } from '../../services';
import {
  actionsFieldSchema,
  capturePrimarySetting,
  hasSettings,
  listDeviceActions,
  nameFieldSchema,
  type AutomationEntry,
} from '../action-editor';
import {
  EVERY_DAY_MASK,
  hasDatePassed,
  parseTrigger,
  type DateTiming,
  type EditableTiming,
  type Timing,
} from './schedule-timing';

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
  isYearly: boolean;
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
    case 'date': {
      const year = fields.isYearly ? null : date.getFullYear();
      return {
        type: mode,
        minuteOfDay,
        dayOfMonth: date.getDate(),
        monthIndex: date.getMonth(),
        year,
      };
    }
    case 'delay': {
      const minutes =
        parseCount(fields.delayHours) * minutesInHour + parseCount(fields.delayMinutes);
      return { type: mode, delaySeconds: minutes * secondsInMinute };
    }
  }
}

/** Returns a yearly date in the first year that has it, which matters for February 29. */
function createFormDate({ year, monthIndex, dayOfMonth }: DateTiming): Date {
  let dateYear = year ?? new Date().getFullYear();
  while (!isExists(dateYear, monthIndex, dayOfMonth)) dateYear += 1;
  return new Date(dateYear, monthIndex, dayOfMonth, 12);
}

export function createTimingFields(timing?: Timing): TimingFields {
  const defaults: TimingFields = {
    mode: timing ? 'unchanged' : 'weekly',
    minuteOfDay: 7 * minutesInHour,
    weekdayMask: EVERY_DAY_MASK,
    date: addDays(new Date().setHours(12, 0, 0, 0), 1),
    isYearly: false,
    delayHours: '0',
    delayMinutes: '30',
  };
  if (timing?.type === 'weekly') {
    const { type, ...fields } = timing;
    return { ...defaults, mode: type, ...fields };
  }
  if (timing?.type === 'date') {
    const { type, minuteOfDay, year } = timing;
    return {
      ...defaults,
      mode: type,
      minuteOfDay,
      date: createFormDate(timing),
      isYearly: year === null,
    };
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
  if (hasDatePassed(timing, timeZone, Date.now())) return t('schedules.form.errors.past');
  if (timing.type === 'date' && (timing.year ?? 0) >= CLOCK_OVERFLOW_YEAR) {
    return t('schedules.form.errors.distant', { year: CLOCK_OVERFLOW_YEAR });
  }
  if (timing.type !== 'delay') return undefined;
  if (Number.isNaN(timing.delaySeconds)) return t('schedules.form.errors.notInteger');
  if (timing.delaySeconds === 0) return t('schedules.form.errors.noDelay');
  const isTooLong = timing.delaySeconds > MAX_DELAY_HOURS * secondsInHour;
  return isTooLong ? t('schedules.form.errors.longDelay', { count: MAX_DELAY_HOURS }) : undefined;
}

export function createScheduleFormSchema(timeZone: NodeTimeZone) {
  return z.object({
    name: nameFieldSchema,
    actions: actionsFieldSchema,
    timing: z
      .custom<TimingFields>()
      .transform(buildTiming)
      .superRefine((timing, context) => {
        const message = timing && findTimingError(timing, timeZone);
        if (message) context.addIssue(message);
      }),
  });
}

export type ScheduleValues = z.output<ReturnType<typeof createScheduleFormSchema>>;

export function createDefaultValues(node: Node, entry: AutomationEntry | undefined) {
  if (entry) {
    const timing = createTimingFields(parseTrigger(entry.triggers[0]));
    return { name: entry.name, actions: listDeviceActions(node.id, entry.action), timing };
  }
  const devices = node.devices.filter(hasSettings);
  const actions = devices.length === 1 ? devices.map(capturePrimarySetting) : [];
  return { name: '', actions, timing: createTimingFields() };
}
