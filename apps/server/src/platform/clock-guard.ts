import type { Logger } from 'pino';
import { DAY_MS, MINUTE_MS, type Clock } from './clock';
import type { Database } from './database/database';
import { PeriodicTask } from './tasks/periodic-task';

/** A server that was off for a weekend needs no confirmation of its clock. */
export const MAX_CLOCK_DEVIATION_MS = 2 * DAY_MS;
/** Running time after which a larger deviation counts as a real pause or a correction. */
export const CLOCK_CONFIRMATION_DURATION_MS = DAY_MS;

interface ClockGuardDependencies {
  clock: Clock;
  database: Database;
  logger: Logger;
}

/**
 * Keeps a wrong system clock from causing irreversible changes. The expected time is the last
 * verified time plus the running time since. While the system clock deviates from it, either of
 * the two may be right, so callers take the one that loses no data.
 */
export class ClockGuard {
  private readonly checkpointTask: PeriodicTask;
  /** The expected time minus the monotonic time. */
  private offsetMs: number;
  /** Monotonic time at which the current deviation began, counting earlier runs. */
  private deviationStartMs: number | null = null;

  constructor(private readonly dependencies: ClockGuardDependencies) {
    const { clock, logger } = dependencies;
    this.offsetMs = clock.getTimeMs() - clock.getMonotonicTimeMs();
    this.checkpointTask = new PeriodicTask({
      name: 'clock checkpoint',
      intervalMs: MINUTE_MS,
      clock,
      logger,
      runTask: () => this.saveCheckpoint(),
    });
  }

  async start(): Promise<void> {
    const { clock, database } = this.dependencies;
    const checkpoint = await database.selectFrom('clockCheckpoint').selectAll().executeTakeFirst();
    if (checkpoint?.expectedAt) {
      this.offsetMs = checkpoint.expectedAt.getTime() - clock.getMonotonicTimeMs();
      this.deviationStartMs = clock.getMonotonicTimeMs() - checkpoint.deviationDurationMs;
    }
    this.checkpointTask.start();
  }

  stop(): Promise<void> {
    return this.checkpointTask.stop();
  }

  /** For deciding that something has expired. */
  getEarliestDate(): Date {
    return new Date(Math.min(...this.listPossibleTimesMs()));
  }

  /** For a stored time from which an expiry is counted. */
  getLatestDate(): Date {
    return new Date(Math.max(...this.listPossibleTimesMs()));
  }

  logDeviation(): void {
    const [systemTime, expectedTime] = this.listPossibleTimesMs().map((timeMs) => new Date(timeMs));
    if (expectedTime === undefined) return;
    this.dependencies.logger.warn(
      { systemTime, expectedTime, confirmationDurationMs: CLOCK_CONFIRMATION_DURATION_MS },
      'System clock deviates from the expected time; retention uses the earlier one until it is confirmed',
    );
  }

  private listPossibleTimesMs(): [systemTimeMs: number, ...expectedTimeMs: number[]] {
    const { clock } = this.dependencies;
    const systemTimeMs = clock.getTimeMs();
    const expectedTimeMs = clock.getMonotonicTimeMs() + this.offsetMs;
    const isDeviating = Math.abs(systemTimeMs - expectedTimeMs) > MAX_CLOCK_DEVIATION_MS;
    return isDeviating ? [systemTimeMs, expectedTimeMs] : [systemTimeMs];
  }

  private async saveCheckpoint(): Promise<void> {
    const { clock, database } = this.dependencies;
    const monotonicTimeMs = clock.getMonotonicTimeMs();
    const [systemTimeMs, expectedTimeMs] = this.listPossibleTimesMs();
    this.deviationStartMs ??= monotonicTimeMs;
    let deviationDurationMs = Math.round(monotonicTimeMs - this.deviationStartMs);
    if (expectedTimeMs === undefined || deviationDurationMs >= CLOCK_CONFIRMATION_DURATION_MS) {
      this.offsetMs = systemTimeMs - monotonicTimeMs;
      this.deviationStartMs = null;
      deviationDurationMs = 0;
    }
    await database
      .updateTable('clockCheckpoint')
      .set({ expectedAt: new Date(monotonicTimeMs + this.offsetMs), deviationDurationMs })
      .execute();
  }
}
