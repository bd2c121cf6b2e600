import { createHash } from 'node:crypto';
import type { TaskFailure } from '@sdc/contracts';
import { DAY_MS } from '../../platform/clock';
import {
  acquireAdvisoryLock,
  runTransaction,
  type TransactionScope,
} from '../../platform/database/transaction';
import type { Platform } from '../../platform/platform';
import { MaintenanceRepository, type TaskState } from './maintenance.repository';
import { getRetryTimeMs } from './retry-schedule';
import { toTaskError, type TaskError } from './task-error';

const NOTIFICATION_INTERVAL_MS = DAY_MS;
const MAX_CAUSE_LENGTH = 1000;
const INITIAL_STATE = { attemptCount: 0, cause: null, remedy: null, notifiedAt: null };

export interface MaintenanceDependencies extends Pick<
  Platform,
  'clock' | 'database' | 'logger' | 'processLock'
> {
  notifyAdmins: (scope: TransactionScope, text: { title: string; body: string }) => Promise<void>;
}

interface TaskDefinition {
  name: string;
  /** A change of these ends the backoff. */
  settings: unknown;
  failureTitle: string;
  /** For an error that is no `TaskError`. */
  defaultRemedy: string;
  isDue: () => Promise<boolean>;
  runTask: (stopSignal: AbortSignal) => Promise<unknown>;
}

/**
 * Work that one process does whenever it is due. An attempt is stored before it starts, so the
 * backoff also holds across crashes.
 */
export class MaintenanceTask {
  private readonly repository: MaintenanceRepository;
  private readonly settingsHash: string;
  private isRestart = true;

  constructor(
    private readonly definition: TaskDefinition,
    private readonly dependencies: MaintenanceDependencies,
  ) {
    this.repository = new MaintenanceRepository(dependencies.database);
    this.settingsHash = createHash('sha256')
      .update(JSON.stringify(definition.settings))
      .digest('hex');
  }

  async runIfDue(stopSignal: AbortSignal): Promise<void> {
    const { defaultRemedy, isDue, runTask } = this.definition;
    const attempt = (await isDue()) ? await this.claimAttempt() : undefined;
    if (attempt === undefined) return;
    this.isRestart = false;
    try {
      // Another process may have finished between the first check and the claim.
      if (await isDue()) await runTask(stopSignal);
    } catch (error) {
      if (!stopSignal.aborted) await this.recordFailure(attempt, toTaskError(error, defaultRemedy));
      return;
    }
    await this.recordSuccess();
  }

  recordSuccess(): Promise<void> {
    return this.repository.deleteTask(this.definition.name);
  }

  async getFailure(): Promise<TaskFailure | null> {
    const state = await this.repository.findTask(this.definition.name);
    if (state?.settingsHash !== this.settingsHash) return null;
    const { cause, remedy, attemptedAt } = state;
    if (cause === null || remedy === null) return null;
    const retryAt = new Date(getRetryTimeMs(state, { isRestart: this.isRestart }));
    return { cause, remedy, failedAt: attemptedAt.toISOString(), retryAt: retryAt.toISOString() };
  }

  private async isBlocked(state: TaskState): Promise<boolean> {
    const { clock, processLock } = this.dependencies;
    if (state.processId !== null && state.processId !== processLock.processId) {
      const deadProcessIds = await processLock.selectDeadProcessIds([state.processId]);
      if (deadProcessIds.length === 0) return true;
    }
    // An attempt in the future was made under a wrong clock.
    if (state.settingsHash !== this.settingsHash || state.attemptedAt > clock.getDate())
      return false;
    return clock.getTimeMs() < getRetryTimeMs(state, { isRestart: this.isRestart });
  }

  private claimAttempt(): Promise<TaskState | undefined> {
    const { clock, database, processLock } = this.dependencies;
    const { name } = this.definition;
    const { settingsHash } = this;
    return runTransaction(database, async ({ transaction }) => {
      await acquireAdvisoryLock(transaction, `maintenance:${name}`);
      const repository = new MaintenanceRepository(transaction);
      const state = await repository.findTask(name);
      if (state && (await this.isBlocked(state))) return undefined;
      const previousState = state?.settingsHash === settingsHash ? state : INITIAL_STATE;
      const attempt = {
        ...previousState,
        name,
        settingsHash,
        processId: processLock.processId,
        attemptCount: previousState.attemptCount + 1,
        attemptedAt: clock.getDate(),
        minRetryDelayMs: 0,
      };
      await repository.saveTask(attempt);
      return attempt;
    });
  }

  private async recordFailure(attempt: TaskState, error: TaskError): Promise<void> {
    const { clock, database, logger, notifyAdmins } = this.dependencies;
    const { failureTitle: title } = this.definition;
    const { remedy, minRetryDelayMs } = error;
    const cause = error.message.slice(0, MAX_CAUSE_LENGTH);
    const attemptedAt = clock.getDate();
    const state = { ...attempt, processId: null, attemptedAt, cause, remedy, minRetryDelayMs };
    logger.error({ cause, remedy, retryAt: new Date(getRetryTimeMs(state)) }, title);

    const notificationAgeMs = Math.abs(clock.getTimeMs() - (state.notifiedAt?.getTime() ?? 0));
    await runTransaction(database, async (scope) => {
      if (notificationAgeMs >= NOTIFICATION_INTERVAL_MS) {
        state.notifiedAt = attemptedAt;
        await notifyAdmins(scope, { title, body: `${remedy} Cause: ${cause}` });
      }
      await new MaintenanceRepository(scope.transaction).saveTask(state);
    });
  }
}
