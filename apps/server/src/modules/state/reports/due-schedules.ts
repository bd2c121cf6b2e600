import { areFloatsEqual, PARAM_TYPES, scheduleSchema, type Schedule } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import type { ReportedParam, ReportedState } from './reported-state';

/** Covers the error of the node's clock and the latency of its report. */
const TOLERANCE_MS = 5000;
/** Bounds the work per report. The firmware holds 10 schedules by default. */
const MAX_SCHEDULE_COUNT = 100;

const parsedListsByState = new WeakMap<ReportedState, { json: string; schedules: Schedule[] }>();

function listEnabledSchedules(state: ReportedState): Schedule[] {
  const json = state.findServiceValueJson(PARAM_TYPES.schedules);
  if (json === undefined) return [];
  const parsedList = parsedListsByState.get(state);
  if (parsedList?.json === json) return parsedList.schedules;

  const value: unknown = JSON.parse(json);
  const entries: unknown[] = Array.isArray(value) ? value : [];
  const schedules = entries
    .slice(0, MAX_SCHEDULE_COUNT)
    .flatMap((entry) => scheduleSchema.safeParse(entry).data ?? [])
    .filter(({ enabled }) => enabled);
  parsedListsByState.set(state, { json, schedules });
  return schedules;
}

/**
 * Returns a date whose UTC fields are the node's local time, or null unless `timeMs` is the start
 * of a minute and the node has reported a known time zone.
 */
function findLocalMinuteStart(state: ReportedState, timeMs: number): Date | null {
  const minuteStartMs = Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
  if (Math.abs(minuteStartMs - timeMs) > TOLERANCE_MS) return null;
  const timeZone: unknown = JSON.parse(state.findServiceValueJson(PARAM_TYPES.timeZone) ?? 'null');
  if (typeof timeZone !== 'string') return null;
  try {
    // This locale formats a time as "2027-01-31 07:30:00".
    return new Date(`${new Date(minuteStartMs).toLocaleString('sv-SE', { timeZone })}Z`);
  } catch {
    return null;
  }
}

function matchesMask(mask: number | undefined, bitIndex: number): boolean {
  return mask === undefined || mask === 0 || (mask & (1 << bitIndex)) !== 0;
}

/** The firmware does not report why a param changed, so a run is inferred from its time. */
export function listDueSchedules(state: ReportedState, timeMs: number): Schedule[] {
  const schedules = listEnabledSchedules(state);
  const localTime = schedules.length === 0 ? null : findLocalMinuteStart(state, timeMs);
  return schedules.filter(({ triggers }) => {
    const { ts, m, d, dd, mm } = triggers[0] ?? {};
    if (ts !== undefined && Math.abs(ts * 1000 - timeMs) <= TOLERANCE_MS) return true;
    return (
      localTime !== null &&
      localTime.getUTCHours() * 60 + localTime.getUTCMinutes() === m &&
      matchesMask(d, (localTime.getUTCDay() + 6) % 7) &&
      matchesMask(mm, localTime.getUTCMonth()) &&
      (dd === undefined || dd === localTime.getUTCDate())
    );
  });
}

/** A param that the action omits can be a side effect of another param of the same device. */
export function canCauseChange({ action }: Schedule, change: ReportedParam): boolean {
  const values = new Map(Object.entries(action)).get(change.deviceName);
  if (values === undefined) return false;
  if (!Object.hasOwn(values, change.paramName)) return true;
  const value = values[change.paramName];
  return typeof value === 'number' && typeof change.value === 'number'
    ? areFloatsEqual(value, change.value)
    : JSON.stringify(value) === change.valueJson;
}
