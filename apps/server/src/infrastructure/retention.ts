import type { Logger } from 'pino';
import type { Clock } from './clock';
import { HOUR_MS } from './durations';

export interface RetentionTask {
  name: string;
  deleteExpiredRows(now: Date): Promise<void>;
}

/** Runs `tasks` now and every hour. Returns a function that stops the schedule. */
export function scheduleRetention(
  tasks: RetentionTask[],
  { clock, logger }: { clock: Clock; logger: Logger },
): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;

  async function runTasks(): Promise<void> {
    while (isRunRequested) {
      isRunRequested = false;
      for (const task of tasks) {
        await task.deleteExpiredRows(new Date(clock.getTimeMs())).catch((error: unknown) => {
          logger.warn({ err: error, task: task.name }, 'Retention task failed');
        });
      }
    }
  }

  function requestRun(): void {
    isRunRequested = true;
    activeRun ??= runTasks().finally(() => (activeRun = null));
  }

  requestRun();
  const timer = clock.startInterval(HOUR_MS, requestRun);
  return async () => {
    timer.cancel();
    isRunRequested = false;
    await activeRun;
  };
}
