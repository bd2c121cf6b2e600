import type { Database } from '../../../platform/database/database';
import {
  acquireAdvisoryLock,
  runTransaction,
  type TransactionScope,
} from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import { FairQueue } from '../../../platform/tasks/fair-queue';
import type { NodeConfigService } from '../../nodes';
import type { DownloadUrls } from '../downloads/download-urls';
import { ImageRepository } from '../images/images.repository';
import { RolloutRepository } from '../rollouts/rollouts.repository';
import { isStarted, type NodeUpdate, type StartedUpdate, type UpdateChange } from './node-update';
import { loadTargetNodes, type TargetNode } from './target-nodes';
import type { UpdateAnnouncer } from './update-announcer';
import { updatesOfferedChannel, type UpdateOffer } from './update-signals';
import { UpdateRepository, type UpdateRow } from './updates.repository';

interface StoreDependencies extends Pick<Platform, 'clock' | 'config' | 'database' | 'eventBus'> {
  downloadUrls: DownloadUrls;
  nodeConfigService: NodeConfigService;
  updateAnnouncer: UpdateAnnouncer;
}

/** Loads and changes updates. One transaction at a time does so, across all processes. */
export class UpdateStore {
  /** Keeps the transactions that wait for the lock from occupying database connections. */
  private readonly queue = new FairQueue({ name: 'firmware', concurrencyPerClient: 1 });

  constructor(private readonly dependencies: StoreDependencies) {}

  runTransaction<Result>(changeRows: (scope: TransactionScope) => Promise<Result>) {
    const { config, database } = this.dependencies;
    const lockName = `firmware:${config.database.schema}`;
    return this.queue.runTask(lockName, () =>
      runTransaction(database, async (scope) => {
        await acquireAdvisoryLock(scope.transaction, lockName);
        return changeRows(scope);
      }),
    );
  }

  loadNodes(database: Database, nodeIds: string[]): Promise<Map<string, TargetNode>> {
    return loadTargetNodes(database, this.dependencies.nodeConfigService, nodeIds);
  }

  /** Adds to each row that `listRows` returns its rollout, image and node. */
  async loadUpdates(
    database: Database,
    listRows: (repository: UpdateRepository) => Promise<UpdateRow[]>,
  ): Promise<NodeUpdate[]> {
    const rows = await listRows(new UpdateRepository(database));
    if (rows.length === 0) return [];
    const rolloutIds = new Set(rows.map(({ rolloutId }) => rolloutId));
    const rollouts = await new RolloutRepository(database).listRollouts([...rolloutIds]);
    const imageIds = rollouts.map(({ imageId }) => imageId);
    const images = await new ImageRepository(database).listImages(imageIds);
    const nodeIds = rows.map(({ nodeId }) => nodeId);
    const nodes = await this.loadNodes(database, nodeIds);
    return rows.flatMap((row) => {
      const rollout = rollouts.find(({ id }) => id === row.rolloutId);
      const image = images.find(({ id }) => id === rollout?.imageId);
      const node = nodes.get(row.nodeId);
      return rollout && image && node ? { ...row, rollout, image, node } : [];
    });
  }

  /** Stores the changes, tells the owners, and sends an offer for each increased `offerCount`. */
  async changeUpdates(scope: TransactionScope, changes: [NodeUpdate, UpdateChange][]) {
    if (changes.length === 0) return;
    const changedAt = this.dependencies.clock.getDate();
    const transitions = changes.map(([previous, change]) => {
      const current = { ...previous, changedAt, ...change };
      current.isDismissed &&= current.status === previous.status;
      return { previous, current };
    });
    await new UpdateRepository(scope.transaction).saveUpdates(
      transitions.map(({ current: { rollout, image, node, ...columns } }) => columns),
    );
    await this.dependencies.updateAnnouncer.announceTransitions(scope, transitions);
    const offers = transitions.flatMap(({ previous, current }) =>
      isStarted(current) && current.job.offerCount > (previous.job?.offerCount ?? 0)
        ? this.buildOffer(current)
        : [],
    );
    if (offers.length === 0) return;
    const { eventBus } = this.dependencies;
    scope.addCommitCallback(() => eventBus.publishMessage(updatesOfferedChannel, offers));
  }

  private buildOffer({ nodeId, job, image: { version, size, md5 } }: StartedUpdate): UpdateOffer {
    const url = this.dependencies.downloadUrls.formatUrl({ nodeId, jobId: job.id });
    return { nodeId, jobId: job.id, mode: job.mode, url, version, size, md5 };
  }
}
