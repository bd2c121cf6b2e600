import {
  canRunOnWrongDay,
  parseTrigger,
  type DateTiming,
  type EditableTiming,
  type Node,
  type ScheduleOperation,
} from '@sdc/contracts';
import { minutesInHour } from 'date-fns/constants';
import { t } from '../../i18n';
import { findByName, type NodeTimeZone } from '../../services';
import { buildNodeAction, findPowerOffSetting, listDeviceActions } from '../action-editor';
import type { ScheduleEntry } from './schedule-list';
import { buildTimingChanges, planCountdownRestoration } from './schedule-operations';
import { findSkippedTime, getReplacementMinute, listUpcomingTimes } from './schedule-rules';
import { formatMinuteOfDay, formatUtcDate } from './timing-text';

/** Why a stored schedule will not do what its row says, and the operations that correct it. */
export interface ScheduleFault {
  message: string;
  repairLabel: string;
  repairOperations: ScheduleOperation[];
}

function buildTimingEdit(entry: ScheduleEntry, timing: EditableTiming): ScheduleOperation {
  return { id: entry.id, operation: 'edit', ...buildTimingChanges(timing, entry) };
}

function findWrongDayFault(entry: ScheduleEntry, timeZone: NodeTimeZone): ScheduleFault | null {
  if (!canRunOnWrongDay(entry)) return null;
  const message = t('schedules.faults.wrongDay');
  const [nextTime] = listUpcomingTimes(parseTrigger(entry.triggers[0]), timeZone);
  if (nextTime === undefined) {
    const repairLabel = t('schedules.repairs.disable');
    return { message, repairLabel, repairOperations: [{ id: entry.id, operation: 'disable' }] };
  }
  const timing: DateTiming = {
    type: 'date',
    year: nextTime.getUTCFullYear(),
    monthIndex: nextTime.getUTCMonth(),
    dayOfMonth: nextTime.getUTCDate(),
    minuteOfDay: nextTime.getUTCHours() * minutesInHour + nextTime.getUTCMinutes(),
  };
  return {
    message,
    repairLabel: t('schedules.repairs.runOnce', { date: formatUtcDate(nextTime) }),
    repairOperations: [buildTimingEdit(entry, timing)],
  };
}

function findSkippedTimeFault(entry: ScheduleEntry, timeZone: NodeTimeZone): ScheduleFault | null {
  const timing = parseTrigger(entry.triggers[0]);
  if (timing.type !== 'weekly' && timing.type !== 'date') return null;
  const skippedTime = findSkippedTime(timing, timeZone);
  if (skippedTime === undefined) return null;
  const minuteOfDay = getReplacementMinute(skippedTime);
  return {
    message: t('schedules.faults.skippedTime', { date: formatUtcDate(skippedTime) }),
    repairLabel: t('schedules.repairs.move', { time: formatMinuteOfDay(minuteOfDay) }),
    repairOperations: [buildTimingEdit(entry, { ...timing, minuteOfDay })],
  };
}

function findPowerOffFault(entry: ScheduleEntry, node: Node): ScheduleFault | null {
  const { id, action } = entry;
  const repairedActions = listDeviceActions(node.id, action).flatMap((deviceAction) => {
    const { deviceName, settings } = deviceAction;
    const params = findByName(node.devices, deviceName)?.params ?? [];
    const offSetting = findPowerOffSetting(settings, params);
    return offSetting && settings.length > 1 ? { ...deviceAction, settings: [offSetting] } : [];
  });
  if (repairedActions.length === 0) return null;
  const repairedAction = { ...action, ...buildNodeAction(node.id, repairedActions) };
  return {
    message: t('schedules.faults.powerOff'),
    repairLabel: t('schedules.repairs.keepOff'),
    repairOperations: [
      { id, operation: 'edit', action: repairedAction },
      ...planCountdownRestoration(entry),
    ],
  };
}

export function findScheduleFault(entry: ScheduleEntry, node: Node, timeZone: NodeTimeZone) {
  if (!entry.enabled) return null;
  return (
    findWrongDayFault(entry, timeZone) ??
    findSkippedTimeFault(entry, timeZone) ??
    findPowerOffFault(entry, node)
  );
}
