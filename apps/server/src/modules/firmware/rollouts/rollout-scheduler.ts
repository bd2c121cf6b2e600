import type { RolloutStopReason } from '@sdc/contracts';
import type { Timer } from '../../../platform/clock';
import type { TransactionScope } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import { PeriodicTask } from '../../../platform/tasks/periodic-task';
import {
  findStartObstacle,
  isInTimeWindow,
  isStarted,
  type NodeUpdate,
  type UpdateChange,
} from '../updates/node-update';
import { findIncompatibility } from '../updates/target-nodes';
import type { UpdateStore } from '../updates/update-store';
import { applyTimeout, buildStartChange, MIN_TIMEOUT_MS } from '../updates/update-transitions';
import { UpdateRepository } from '../updates/updates.repository';
import { countFreeSlots, findStopReason, getCanaryEndMs, type RolloutState } from './rollout-gates';
import { RolloutRepository, type RolloutRow } from './rollouts.repository';

/** Covers what no event announces: timeouts, time windows and the end of a revert. */
const INTERVAL_MS = 5000;
const PAGE_SIZE = 100;

export function formatShutdownWarning(runningUpdateCount: number): string | null {
  if (runningUpdateCount === 0) return null;
  return `Firmware updates are running; a node rolls back if it finds no server within 90 s of its restart: nodeCount=${runningUpdateCount}`;
}

interface SchedulerDependencies extends Pick<Platform, 'clock' | 'database' | 'logger'> {
  updateStore: UpdateStore;
}

/** Advances the rollouts from their stored state alone, so that any process can continue them. */
export class RolloutScheduler {
  private readonly task: PeriodicTask;
  private readonly startTimeMs: number;
  private readonly observationTimers: Timer[] = [];
  /** As of the latest run, so that a shutdown does not wait for the database. */
  private runningUpdateCount = 0;

  constructor(private readonly dependencies: SchedulerDependencies) {
    const { clock, logger } = dependencies;
    const runTask = () => this.advanceRollouts();
    this.task = new PeriodicTask({
      name: 'rollouts',
      intervalMs: INTERVAL_MS,
      runTask,
      clock,
      logger,
    });
    this.startTimeMs = clock.getMonotonicTimeMs();
  }

  start(): void {
    this.task.start();
  }

  async stop(): Promise<void> {
    const warning = formatShutdownWarning(this.runningUpdateCount);
    if (warning !== null) this.dependencies.logger.warn(warning);
    await this.task.stop();
    for (const timer of this.observationTimers) timer.cancel();
  }

  readonly requestRun = (): void => this.task.requestRun();

  readonly advanceRollouts = async (): Promise<void> => {
    const { database, updateStore } = this.dependencies;
    if (!(await new RolloutRepository(database).hasUnfinishedWork())) {
      this.runningUpdateCount = 0;
      return;
    }
    await updateStore.runTransaction(async (scope) => {
      for (const timer of this.observationTimers.splice(0)) timer.cancel();
      await this.expireUpdates(scope);
      for (const rollout of await new RolloutRepository(scope.transaction).listRunningRollouts()) {
        await this.advanceRollout(scope, rollout);
      }
      this.runningUpdateCount = await new UpdateRepository(scope.transaction).countRunningUpdates();
    });
  };

  async stopRollout(scope: TransactionScope, rolloutId: string, stopReason: RolloutStopReason) {
    const { updateStore } = this.dependencies;
    const fields = { status: 'stopped', stopReason } as const;
    await new RolloutRepository(scope.transaction).updateRollout(rolloutId, fields);
    const updates = await updateStore.loadUpdates(scope.transaction, (repository) =>
      repository.listRolloutUpdates(rolloutId),
    );
    await updateStore.changeUpdates(
      scope,
      updates
        .filter(({ status }) => status === 'waiting')
        .map((update) => [update, { status: 'cancelled', reason: 'rollout_stopped' }]),
    );
  }

  private getUptimeMs(): number {
    return this.dependencies.clock.getMonotonicTimeMs() - this.startTimeMs;
  }

  private async expireUpdates(scope: TransactionScope): Promise<void> {
    const { clock, updateStore } = this.dependencies;
    const updates = await updateStore.loadUpdates(scope.transaction, (repository) =>
      repository.listRunningUpdates(new Date(clock.getTimeMs() - MIN_TIMEOUT_MS)),
    );
    const changes: [NodeUpdate, UpdateChange][] = [];
    for (const update of updates.filter(isStarted)) {
      // A node cannot report while the server is down.
      const silenceMs = Math.min(
        clock.getTimeMs() - update.changedAt.getTime(),
        this.getUptimeMs(),
      );
      const change = applyTimeout(update, silenceMs);
      if (change) changes.push([update, change]);
    }
    await updateStore.changeUpdates(scope, changes);
  }

  private async advanceRollout(scope: TransactionScope, rollout: RolloutRow): Promise<void> {
    const { clock, updateStore } = this.dependencies;
    const rolloutRepository = new RolloutRepository(scope.transaction);
    const updates = await updateStore.loadUpdates(scope.transaction, (repository) =>
      repository.listDecisiveUpdates(rollout.id),
    );
    const state = {
      rollout,
      updates,
      currentTimeMs: clock.getTimeMs(),
      uptimeMs: this.getUptimeMs(),
    };
    const stopReason = findStopReason(state);
    if (stopReason !== null) return this.stopRollout(scope, rollout.id, stopReason);

    const remainingMs = rollout.canariesPassedAt
      ? Infinity
      : getCanaryEndMs(state) - state.currentTimeMs;
    if (remainingMs <= 0) {
      const fields = { canariesPassedAt: clock.getDate() };
      await rolloutRepository.updateRollout(rollout.id, fields);
      state.rollout = { ...rollout, ...fields };
    } else if (remainingMs < INTERVAL_MS) {
      this.observationTimers.push(clock.startTimeout(remainingMs, this.requestRun));
    }
    await this.startUpdates(scope, state);
    await rolloutRepository.completeIfFinished(rollout.id);
  }

  private async startUpdates(scope: TransactionScope, state: RolloutState): Promise<void> {
    const { clock, updateStore } = this.dependencies;
    const { rollout, currentTimeMs } = state;
    let slotCount = isInTimeWindow(rollout.timeWindow, currentTimeMs) ? countFreeSlots(state) : 0;
    let afterId: number | undefined = 0;
    while (slotCount > 0 && afterId !== undefined) {
      const page = { afterId, limit: PAGE_SIZE };
      const updates: NodeUpdate[] = await updateStore.loadUpdates(scope.transaction, (repository) =>
        repository.listDecidableUpdates(rollout.id, page),
      );
      const changes: [NodeUpdate, UpdateChange][] = [];
      for (const update of updates) {
        const { node, image } = update;
        const reason = findIncompatibility(node, image, currentTimeMs);
        if (reason === 'same_version') {
          // The node got this version while it waited, as from an earlier offer.
          changes.push([update, { status: 'succeeded' }]);
        } else if (reason !== null) {
          changes.push([update, { status: 'failed', reason }]);
        } else if (slotCount > 0 && node.mode && !findStartObstacle(update, currentTimeMs)) {
          changes.push([update, buildStartChange(update, node.mode, clock.getDate())]);
          slotCount--;
        }
      }
      await updateStore.changeUpdates(scope, changes);
      afterId = updates[PAGE_SIZE - 1]?.id;
    }
  }
}
