import type { Logger } from 'pino';
import type { Clock, Timer } from '../clock';

export interface PeriodicTaskDefinition {
  name: string;
  intervalMs: number;
  /** `stopSignal` lets a long run end early at shutdown. */
  runTask: (stopSignal: AbortSignal) => Promise<void>;
}

interface PeriodicTaskOptions extends PeriodicTaskDefinition {
  clock: Clock;
  logger: Logger;
}

/** Runs a task at an interval and on request, never concurrently. A failed run is logged. */
export class PeriodicTask {
  private readonly stopController = new AbortController();
  private timer: Timer | null = null;
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private scheduledRun: { timeMs: number; timer: Timer } | undefined;

  constructor(private readonly options: PeriodicTaskOptions) {}

  start(): void {
    const { clock, intervalMs } = this.options;
    this.timer = clock.startInterval(intervalMs, () => this.requestRun());
    this.requestRun();
  }

  /** Has no effect before `start` and after `stop`. */
  requestRun(): void {
    if (this.timer === null) return;
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
  }

  /** Keeps only the earliest of the scheduled runs, so each run must schedule the next one. */
  scheduleRun(delayMs: number): void {
    const { clock, intervalMs } = this.options;
    if (delayMs <= 0) {
      this.requestRun();
      return;
    }
    const timeMs = clock.getMonotonicTimeMs() + delayMs;
    const isEarliest = delayMs < intervalMs && timeMs < (this.scheduledRun?.timeMs ?? Infinity);
    if (this.timer === null || !isEarliest) return;
    this.scheduledRun?.timer.cancel();
    const timer = clock.startTimeout(delayMs, () => {
      this.scheduledRun = undefined;
      this.requestRun();
    });
    this.scheduledRun = { timeMs, timer };
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    this.scheduledRun?.timer.cancel();
    this.timer?.cancel();
    this.timer = null;
    this.isRunRequested = false;
    await this.activeRun;
  }

  private async runWhileRequested(): Promise<void> {
    const { name, logger, runTask } = this.options;
    while (this.isRunRequested) {
      this.isRunRequested = false;
      await runTask(this.stopController.signal).catch((error: unknown) => {
        logger.warn({ err: error, task: name }, 'Periodic task failed');
      });
    }
    this.activeRun = null;
  }
}
