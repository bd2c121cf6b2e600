import { randomUUID } from 'node:crypto';
import { ROLLOUT_DEFAULTS, type NewRollout } from '@sdc/contracts';
import type { Actor } from '../../../platform/actor';
import type { TransactionScope } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import type { AdminActionLog } from '../../accounts';
import { ImageRepository, type ImageRow } from '../images/images.repository';
import { requireStoredImage } from '../images/images.service';
import { canRetryUpdate, RETRY_CHANGE } from '../updates/node-update';
import { findIncompatibility } from '../updates/target-nodes';
import type { UpdateAnnouncer } from '../updates/update-announcer';
import type { UpdateStore } from '../updates/update-store';
import { UpdateRepository } from '../updates/updates.repository';
import type { RolloutScheduler } from './rollout-scheduler';
import { requireNode, requireRollout } from './rollout-views.service';
import { RolloutRepository } from './rollouts.repository';

interface RolloutDependencies extends Pick<Platform, 'clock'> {
  adminActionLog: AdminActionLog;
  scheduler: RolloutScheduler;
  updateAnnouncer: UpdateAnnouncer;
  updateStore: UpdateStore;
}

/** Starts, stops and retries rollouts for administrators. */
export class RolloutService {
  constructor(private readonly dependencies: RolloutDependencies) {}

  /** Returns the id of the rollout. */
  createRollout(actor: Actor, { nodeIds, ...settings }: NewRollout): Promise<string> {
    return this.changeRollouts(async (scope) => {
      const repository = new RolloutRepository(scope.transaction);
      const { idempotencyKey, imageId } = settings;
      const original = idempotencyKey && (await repository.findByIdempotencyKey(idempotencyKey));
      if (original) return original.id;

      const image = await requireStoredImage(scope.transaction, imageId);
      const canaryCount =
        settings.canaryCount ??
        ROLLOUT_DEFAULTS[image.isArduino ? 'arduinoCanaryCount' : 'canaryCount'];
      const id = randomUUID();
      await repository.insertRollout({
        ...settings,
        id,
        canaryCount,
        status: 'running',
        creatorId: actor.userId,
        createdAt: this.dependencies.clock.getDate(),
      });
      await this.addUpdates(scope, id, image, nodeIds);
      await this.recordAction(scope, actor, 'rollout.started', imageId);
      return id;
    });
  }

  /** Has no effect on a rollout that has ended. */
  stopRollout(actor: Actor, rolloutId: string): Promise<void> {
    return this.changeRollouts(async (scope) => {
      const { status, imageId } = await requireRollout(scope.transaction, rolloutId);
      if (status !== 'running') return;
      await this.dependencies.scheduler.stopRollout(scope, rolloutId, 'administrator');
      await this.recordAction(scope, actor, 'rollout.stopped', imageId);
    });
  }

  /** Skips the nodes that cannot be retried. The failures so far no longer stop the rollout. */
  retryRollout(actor: Actor, rolloutId: string, nodeIds?: string[]): Promise<void> {
    const { updateStore } = this.dependencies;
    const selectedNodeIds = nodeIds && new Set(nodeIds);
    return this.changeRollouts(async (scope) => {
      const { imageId } = await requireRollout(scope.transaction, rolloutId);
      await requireStoredImage(scope.transaction, imageId);
      const updates = await updateStore.loadUpdates(scope.transaction, (repository) =>
        repository.listRolloutUpdates(rolloutId),
      );
      const retriedUpdates = updates.filter(
        (update) => canRetryUpdate(update) && (selectedNodeIds?.has(update.nodeId) ?? true),
      );
      if (retriedUpdates.length === 0) return;
      await updateStore.changeUpdates(
        scope,
        retriedUpdates.map((update) => [update, RETRY_CHANGE]),
      );
      await new UpdateRepository(scope.transaction).discountFailures(rolloutId);
      const fields = { status: 'running', stopReason: null } as const;
      await new RolloutRepository(scope.transaction).updateRollout(rolloutId, fields);
      await this.recordAction(scope, actor, 'rollout.retried', imageId);
    });
  }

  /** Also advances the rollouts, so that the response shows the updates that the change started. */
  private async changeRollouts<Result>(changeRows: (scope: TransactionScope) => Promise<Result>) {
    const result = await this.dependencies.updateStore.runTransaction(changeRows);
    await this.dependencies.scheduler.advanceRollouts();
    return result;
  }

  private async addUpdates(
    scope: TransactionScope,
    rolloutId: string,
    image: ImageRow,
    nodeIds: string[],
  ): Promise<void> {
    const { clock, updateAnnouncer, updateStore } = this.dependencies;
    const nodes = await updateStore.loadNodes(scope.transaction, nodeIds);
    await new UpdateRepository(scope.transaction).insertUpdates(
      nodeIds.map((nodeId) => {
        const reason = findIncompatibility(requireNode(nodes, nodeId), image, clock.getTimeMs());
        const status = reason === null ? 'waiting' : 'failed';
        return { rolloutId, nodeId, status, reason, changedAt: clock.getDate() };
      }),
    );
    const waitingUpdates = await updateStore.loadUpdates(scope.transaction, (repository) =>
      repository.listNodeUpdates(nodeIds, ['waiting']),
    );
    await updateStore.changeUpdates(
      scope,
      waitingUpdates
        .filter(({ isSuperseded }) => isSuperseded)
        .map((update) => [update, { status: 'cancelled', reason: 'superseded' }]),
    );
    const newUpdates = waitingUpdates.filter((update) => update.rolloutId === rolloutId);
    await updateAnnouncer.announceRollout(scope, newUpdates);
  }

  private async recordAction(
    { transaction }: TransactionScope,
    { userId }: Actor,
    type: `rollout.${'started' | 'stopped' | 'retried'}`,
    imageId: string,
  ): Promise<void> {
    const [image] = await new ImageRepository(transaction).listImages([imageId]);
    const action = { adminUserId: userId, type, target: image?.label ?? imageId };
    await this.dependencies.adminActionLog.recordAction(action, transaction);
  }
}
