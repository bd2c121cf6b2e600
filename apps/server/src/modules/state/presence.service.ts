import type { Timer } from '../../platform/clock';
import { isDiskFullError, isReadOnlyError } from '../../platform/database/database-errors';
import type { Platform } from '../../platform/platform';
import { BatchQueue } from '../../platform/tasks/batch-queue';
import type { NodeTransactionRunner, PresenceUpdate } from '../nodes';
import { FlapDetector } from './flap-detector';
import { PresenceRepository } from './presence.repository';
import type { ReportGapDetector } from './reports/report-gaps';
import { nodesConnectedChannel, type StateEvents } from './state-events';
import type { UnsavedDisconnections } from './unsaved-disconnections';

const MAX_BATCH_SIZE = 500;
/** A node in a reboot or subscribe loop returns within this time, and so causes no transition. */
const FLAPPING_OFFLINE_DELAY_MS = 30_000;

interface PresenceDependencies extends Pick<
  Platform,
  'clock' | 'database' | 'eventBus' | 'logger' | 'processLock'
> {
  events: StateEvents;
  nodeTransactionRunner: NodeTransactionRunner;
  reportGapDetector: ReportGapDetector;
  unsavedDisconnections: UnsavedDisconnections;
}

/** Stores presence. Only the process with a node's latest connection can change it. */
export class PresenceService {
  private readonly repository: PresenceRepository;
  private readonly flapDetector: FlapDetector;
  private readonly offlineTimersByNodeId = new Map<string, Timer>();
  private readonly onlineNodeIds = new Set<string>();
  /** Nodes whose stored presence may be wrong because a database write failed. */
  private readonly unsavedNodeIds = new Set<string>();
  private readonly repairedNodeIds = new Set<string>();
  private isShuttingDown = false;
  private readonly connectionQueue = new BatchQueue<string>(MAX_BATCH_SIZE, (nodeIds) =>
    this.assignNodes([...new Set(nodeIds)]),
  );
  private readonly presenceQueue = new BatchQueue<string>(MAX_BATCH_SIZE, (nodeIds) =>
    this.saveOwnPresence(nodeIds),
  );

  constructor(private readonly dependencies: PresenceDependencies) {
    this.repository = new PresenceRepository(dependencies.database);
    this.flapDetector = new FlapDetector(dependencies.clock);
  }

  /** Makes this process responsible for the node, without changing its presence. */
  registerConnection(nodeId: string): Promise<void> {
    return this.connectionQueue.processItem(nodeId);
  }

  /** Never rejects: `repairOwnPresence` repeats a failed write. */
  async setPresence(nodeId: string, presence: { isOnline: boolean }): Promise<void> {
    const isGoingOffline = !presence.isOnline && this.onlineNodeIds.has(nodeId);
    if (isGoingOffline && this.offlineTimersByNodeId.has(nodeId)) return;
    if (!isGoingOffline || !this.flapDetector.recordDisconnection(nodeId)) {
      return this.applyPresence(nodeId, presence);
    }
    const timer = this.dependencies.clock.startTimeout(
      FLAPPING_OFFLINE_DELAY_MS,
      () => void this.applyPresence(nodeId, presence),
    );
    this.offlineTimersByNodeId.set(nodeId, timer);
  }

  /** Another process may have marked the nodes offline while this one did not hold its lock. */
  invalidateOwnPresence(): void {
    for (const nodeId of this.onlineNodeIds) this.unsavedNodeIds.add(nodeId);
  }

  async repairOwnPresence(): Promise<void> {
    const nodeIds = [...this.unsavedNodeIds];
    this.unsavedNodeIds.clear();
    for (const nodeId of nodeIds) this.repairedNodeIds.add(nodeId);
    await Promise.all(nodeIds.map((nodeId) => this.presenceQueue.processItem(nodeId)));
    this.repairedNodeIds.clear();
  }

  /** The disconnections that follow are the server's own downtime. */
  beginShutdown(): void {
    this.isShuttingDown = true;
  }

  async markNodesOfDeadProcessesOffline(): Promise<void> {
    const processIds = await this.repository.listProcessIdsOfOnlineNodes();
    for (const processId of await this.dependencies.processLock.selectDeadProcessIds(processIds)) {
      const nodeIds = await this.repository.listOnlineNodeIds(processId);
      await this.savePresence({ processId, nodeIds, onlineNodeIds: [], isServerDowntime: true });
    }
  }

  async stop(): Promise<void> {
    for (const nodeId of this.offlineTimersByNodeId.keys())
      void this.applyPresence(nodeId, { isOnline: false });
    await this.connectionQueue.waitUntilIdle();
    await this.presenceQueue.waitUntilIdle();
  }

  private applyPresence(nodeId: string, { isOnline }: { isOnline: boolean }): Promise<void> {
    this.offlineTimersByNodeId.get(nodeId)?.cancel();
    this.offlineTimersByNodeId.delete(nodeId);
    if (isOnline) this.onlineNodeIds.add(nodeId);
    else this.onlineNodeIds.delete(nodeId);
    return this.presenceQueue.processItem(nodeId);
  }

  private async assignNodes(nodeIds: string[]): Promise<void> {
    const { clock, eventBus, events, nodeTransactionRunner, processLock } = this.dependencies;
    const { processId } = processLock;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      await nodeTransaction.nodeStates.assignProcess(nodeIds, processId, clock.getDate());
      await this.dependencies.reportGapDetector.markValuesAfterGap(nodeTransaction, nodeIds);
      await events.nodesConnected.runHandlers(nodeTransaction, nodeIds);
    });
    eventBus.publishMessage(nodesConnectedChannel, { processId, nodeIds });
  }

  private async saveOwnPresence(nodeIds: string[]): Promise<void> {
    const { processLock, logger } = this.dependencies;
    const onlineNodeIds = nodeIds.filter((nodeId) => this.onlineNodeIds.has(nodeId));
    const isServerDowntime =
      this.isShuttingDown || nodeIds.some((nodeId) => this.repairedNodeIds.has(nodeId));
    try {
      const { processId } = processLock;
      await this.savePresence({ processId, nodeIds, onlineNodeIds, isServerDowntime });
    } catch (error) {
      logger.warn({ err: error, nodeCount: nodeIds.length }, 'Presence was not saved');
      for (const nodeId of nodeIds) this.unsavedNodeIds.add(nodeId);
    }
  }

  private async savePresence(update: PresenceUpdate): Promise<void> {
    const { unsavedDisconnections } = this.dependencies;
    try {
      await this.commitPresence(update);
    } catch (error) {
      // After another failure, a node may have connected to a process that can still write.
      if (isReadOnlyError(error) || isDiskFullError(error)) {
        const offlineNodeIds = update.nodeIds.filter((id) => !update.onlineNodeIds.includes(id));
        unsavedDisconnections.announceResult(offlineNodeIds, { isSaved: false });
      }
      throw error;
    }
    unsavedDisconnections.announceResult(update.nodeIds, { isSaved: true });
  }

  private async commitPresence(update: PresenceUpdate): Promise<void> {
    const { clock, events, nodeTransactionRunner } = this.dependencies;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      await nodeTransaction.lockNodes(update.nodeIds);
      const transitions = await nodeTransaction.nodeStates.updatePresence(update, clock.getDate());
      nodeTransaction.markNodesChanged(transitions.map(({ nodeId }) => nodeId));
      await events.presenceChanged.runHandlers(nodeTransaction, transitions);
    });
  }
}
