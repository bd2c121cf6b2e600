import { PeriodicTask } from '../concurrency/periodic-task';
import { HOUR_MS } from './durations';
import type { Infrastructure } from './infrastructure';

export interface RetentionTask {
  name: string;
  deleteExpiredRows(now: Date): Promise<void>;
}

/** Runs `tasks` one after another, so that they occupy a single database connection. */
export function createRetentionSchedule(
  tasks: RetentionTask[],
  { clock, logger }: Pick<Infrastructure, 'clock' | 'logger'>,
): PeriodicTask {
  async function runTask(): Promise<void> {
    for (const task of tasks) {
      await task.deleteExpiredRows(clock.getDate()).catch((error: unknown) => {
        logger.warn({ err: error, task: task.name }, 'Retention task failed');
      });
    }
  }
  return new PeriodicTask({ name: 'retention', intervalMs: HOUR_MS, runTask, clock, logger });
}
