import {
  canRunOnWrongDay,
  convertToLocalTime,
  convertToUtc,
  hasDatePassed,
  listLocalTimes,
  parseTrigger,
  type Node,
  type Timing,
} from '@sdc/contracts';
import { millisecondsInDay, minutesInDay, minutesInHour } from 'date-fns/constants';
import { t } from '../../i18n';
import { isNodeActionAllowed, type NodeTimeZone } from '../../services';
import { hasSettings } from '../action-editor';
import { findScheduleList, type ScheduleEntry } from './schedule-list';

/** Reaches the next February 29, and every date that the form accepts. */
const DATE_SEARCH_DAY_COUNT = 12 * 366;
const WEEKLY_SEARCH_DAY_COUNT = 53 * 7;

/** Lists the node's upcoming local times that `timing` names, as dates with those UTC fields. */
export function listUpcomingTimes(timing: Timing, { getUtcOffset }: NodeTimeZone): Date[] {
  const startMs = convertToLocalTime(Date.now(), getUtcOffset);
  const dayCount = timing.type === 'weekly' ? WEEKLY_SEARCH_DAY_COUNT : DATE_SEARCH_DAY_COUNT;
  const range = { startMs, endMs: startMs + dayCount * millisecondsInDay };
  return listLocalTimes(timing, range).map((timeMs) => new Date(timeMs));
}

/** The firmware runs a time that the clock skips an hour early, and does not restart its timer. */
export function findSkippedTime(timing: Timing, timeZone: NodeTimeZone): Date | undefined {
  return listUpcomingTimes(timing, timeZone).find(
    (time) => convertToUtc(time.getTime(), timeZone.getUtcOffset) === undefined,
  );
}

/** Returns a minute of the day next to the hour of `skippedTime`. */
export function getReplacementMinute(skippedTime: Date): number {
  const hourStart = skippedTime.getUTCHours() * minutesInHour;
  // Greenland skips the day's last hour, and midnight would belong to another day.
  return hourStart + minutesInHour < minutesInDay ? hourStart + minutesInHour : hourStart - 1;
}

/** The firmware leaves a date enabled after its run, although `validity` prevents another. */
export function isScheduleActive(entry: ScheduleEntry, timeZone: NodeTimeZone): boolean {
  const timing = parseTrigger(entry.triggers[0]);
  const isFinished =
    hasDatePassed(timing, Date.now(), timeZone.getUtcOffset) && !canRunOnWrongDay(entry);
  return entry.enabled && !isFinished;
}

/** Returns why `entry` must not be enabled with its stored timing, or null if it may be. */
export function describeEnableRestriction(entry: ScheduleEntry, timeZone: NodeTimeZone) {
  const timing = parseTrigger(entry.triggers[0]);
  if (hasDatePassed(timing, Date.now(), timeZone.getUtcOffset)) return t('schedules.datePassed');
  return timing.type !== 'date' && canRunOnWrongDay(entry) ? t('schedules.wrongDays') : null;
}

/** The firmware computes the next run of a one-time trigger only with a set clock. */
export function isClockUnset(entries: ScheduleEntry[]): boolean {
  return entries.some(
    ({ enabled, triggers: [trigger] }) =>
      // A solar trigger also has no next run during a polar night.
      enabled && trigger?.ts === 0 && !('offsetMinutes' in parseTrigger(trigger)),
  );
}

/** False for a sensor, unless another app has stored a schedule on it. */
export function canHaveSchedules(node: Node): boolean {
  const list = findScheduleList(node);
  return list !== undefined && (list.entries.length > 0 || node.devices.some(hasSettings));
}

/** Returns why the user may not change the schedules of `node`, or null if they may. */
export function describeAccessRestriction(node: Node): string | null {
  if (isNodeActionAllowed(node, 'schedule')) return null;
  const isViewOnly = node.access.accessLevel === 'view';
  return t(`schedules.restrictions.${isViewOnly ? 'viewOnly' : 'timeLimited'}`);
}
