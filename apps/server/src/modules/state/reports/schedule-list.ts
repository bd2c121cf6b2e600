import { scheduleSchema, type Schedule } from '@sdc/contracts';

/** Bounds the work per report. The firmware holds 10 schedules by default. */
const MAX_SCHEDULE_COUNT = 100;
const CLOCK_TOLERANCE_SECONDS = 2;
/** A countdown follows the board's oscillator instead of its synchronized clock. */
const MAX_DRIFT_RATIO = 1e-4;

export function parseScheduleList(listJson: string): Schedule[] {
  const list: unknown = JSON.parse(listJson);
  const entries: unknown[] = Array.isArray(list) ? list : [];
  return entries
    .slice(0, MAX_SCHEDULE_COUNT)
    .flatMap((entry) => scheduleSchema.safeParse(entry).data ?? []);
}

/** A timer that is disabled before it is due was paused, and may be about to be enabled again. */
function isTimerDue({ enabled, triggers: [trigger] }: Schedule, timeMs: number): boolean {
  if (!enabled || trigger?.rsec === undefined || !trigger.ts) return false;
  return trigger.ts - timeMs / 1000 <= CLOCK_TOLERANCE_SECONDS + trigger.rsec * MAX_DRIFT_RATIO;
}

/**
 * RainMaker before November 2023, as in Arduino 2.x, reports a finished timer as disabled but starts
 * its countdown again. A `disable` stops that, and changes nothing on later firmware.
 */
export function listTimerStopOperations(previousJson: string, listJson: string, timeMs: number) {
  const dueTimerIds = parseScheduleList(previousJson)
    .filter((schedule) => isTimerDue(schedule, timeMs))
    .map(({ id }) => id);
  if (dueTimerIds.length === 0) return [];
  return parseScheduleList(listJson)
    .filter(({ id, enabled }) => !enabled && dueTimerIds.includes(id))
    .map(({ id }) => ({ id, operation: 'disable' }));
}
