import type { JsonReader } from '../json-reader';
import { formatFloat, formatObject } from '../json-writer';

export interface DateTrigger {
  type: 'date';
  minuteOfDay: number;
  dayOfMonth: number;
  /** January is 1; 0 runs once. */
  monthMask: number;
  year: number;
  isYearly: boolean;
}

export interface SolarTrigger {
  type: 'sunrise' | 'sunset';
  offsetMinutes: number;
  latitude: number;
  longitude: number;
  weekdayMask: number;
  /** 0 if `weekdayMask` selects the days. */
  dayOfMonth: number;
  monthMask: number;
}

export type CalendarTrigger =
  /** Monday is 1 and Sunday is 64; 0 runs once. */
  { type: 'weekly'; minuteOfDay: number; weekdayMask: number } | DateTrigger | SolarTrigger;

export type Trigger =
  | CalendarTrigger
  | { type: 'relative'; delaySeconds: number }
  | { type: 'invalid'; minuteOfDay: number };

export function parseTrigger(fields: JsonReader): Trigger {
  const hasInt = (name: string) => fields.getInt(name) !== undefined;
  const getInt = (name: string) => fields.getInt(name) ?? 0;
  const minuteOfDay = getInt('m');

  if (hasInt('sr') || hasInt('ss')) {
    return {
      type: hasInt('sr') ? 'sunrise' : 'sunset',
      offsetMinutes: fields.getInt('sr') ?? getInt('ss'),
      latitude: fields.getFloat('lat') ?? 0,
      longitude: fields.getFloat('lon') ?? 0,
      weekdayMask: getInt('d'),
      dayOfMonth: getInt('dd'),
      monthMask: getInt('mm'),
    };
  }
  if (hasInt('rsec')) return { type: 'relative', delaySeconds: getInt('rsec') };
  if (hasInt('dd')) {
    return {
      type: 'date',
      minuteOfDay,
      dayOfMonth: getInt('dd'),
      monthMask: getInt('mm'),
      year: getInt('yy'),
      isYearly: fields.getBool('r') ?? getInt('r') === 1,
    };
  }
  if (hasInt('d')) return { type: 'weekly', minuteOfDay, weekdayMask: getInt('d') };
  return { type: 'invalid', minuteOfDay };
}

export function isOneTimeTrigger(trigger: Trigger): boolean {
  return (
    trigger.type === 'relative' ||
    (trigger.type === 'weekly' && trigger.weekdayMask === 0) ||
    (trigger.type === 'date' && trigger.monthMask === 0)
  );
}

/**
 * esp_schedule does not restart the timer of such a trigger, but RainMaker does not count it as
 * expired. It stays enabled with its past `ts`, and a reboot, an edit or `enable` starts it again.
 */
export function isSingleRunSolarTrigger(trigger: Trigger): boolean {
  return 'offsetMinutes' in trigger && trigger.weekdayMask === 0 && trigger.dayOfMonth === 0;
}

export function formatTrigger(trigger: Trigger, nextRunSeconds: number): string {
  const ts = isOneTimeTrigger(trigger) ? nextRunSeconds : undefined;
  switch (trigger.type) {
    case 'invalid':
      return JSON.stringify({ m: trigger.minuteOfDay });
    case 'relative':
      return JSON.stringify({ rsec: trigger.delaySeconds, ts });
    case 'weekly':
      return JSON.stringify({ m: trigger.minuteOfDay, d: trigger.weekdayMask, ts });
    case 'date': {
      const { minuteOfDay: m, dayOfMonth: dd, monthMask: mm, year: yy, isYearly } = trigger;
      return JSON.stringify({ m, dd, mm, yy, r: Number(isYearly), ts });
    }
    case 'sunrise':
    case 'sunset':
      return formatObject([
        [trigger.type === 'sunrise' ? 'sr' : 'ss', String(trigger.offsetMinutes)],
        ['lat', formatFloat(trigger.latitude)],
        ['lon', formatFloat(trigger.longitude)],
        ['d', trigger.weekdayMask > 0 ? String(trigger.weekdayMask) : undefined],
        ['dd', trigger.dayOfMonth > 0 ? String(trigger.dayOfMonth) : undefined],
        ['mm', trigger.monthMask > 0 ? String(trigger.monthMask) : undefined],
        ['ts', String(nextRunSeconds)],
      ]);
  }
}
