import {
  areFloatsEqual,
  listRunTimes,
  PARAM_TYPES,
  parsePosixTimeZone,
  type Schedule,
  type UtcOffsetGetter,
} from '@sdc/contracts';
import type { ReportedParam, ReportedState } from './reported-state';
import { parseScheduleList } from './schedule-list';

/** Covers the error of the node's clock and the latency of its report. */
const TOLERANCE_MS = 5000;

interface ParsedSchedules {
  listJson: string;
  timeZoneJson: string;
  enabledSchedules: Schedule[];
  getUtcOffset: UtcOffsetGetter;
}

const parsedSchedulesByState = new WeakMap<ReportedState, ParsedSchedules>();

function parseSchedules(listJson: string, timeZoneJson: string): ParsedSchedules {
  const timeZone: unknown = JSON.parse(timeZoneJson);
  const enabledSchedules = parseScheduleList(listJson).filter(({ enabled }) => enabled);
  const getUtcOffset = parsePosixTimeZone(typeof timeZone === 'string' ? timeZone : '');
  return { listJson, timeZoneJson, enabledSchedules, getUtcOffset };
}

/** The firmware does not report why a param changed, so a run is inferred from its time. */
export function listDueSchedules(state: ReportedState, timeMs: number): Schedule[] {
  const listJson = state.findServiceValueJson(PARAM_TYPES.schedules);
  if (listJson === undefined) return [];
  const timeZoneJson = state.findServiceValueJson(PARAM_TYPES.posixTimeZone) ?? 'null';
  let parsedSchedules = parsedSchedulesByState.get(state);
  if (parsedSchedules?.listJson !== listJson || parsedSchedules.timeZoneJson !== timeZoneJson) {
    parsedSchedules = parseSchedules(listJson, timeZoneJson);
    parsedSchedulesByState.set(state, parsedSchedules);
  }
  const { enabledSchedules, getUtcOffset } = parsedSchedules;
  const range = { startMs: timeMs - TOLERANCE_MS, endMs: timeMs + TOLERANCE_MS };
  return enabledSchedules.filter(
    (schedule) => listRunTimes(schedule, range, getUtcOffset).length > 0,
  );
}

/** A side effect on a param that the action omits is indistinguishable from a button press. */
export function canCauseChange({ action }: Schedule, change: ReportedParam): boolean {
  const values = new Map(Object.entries(action)).get(change.deviceName);
  if (values === undefined || !Object.hasOwn(values, change.paramName)) return false;
  const value = values[change.paramName];
  return typeof value === 'number' && typeof change.value === 'number'
    ? areFloatsEqual(value, change.value)
    : JSON.stringify(value) === change.valueJson;
}
