import { DAY_MS } from '../../infrastructure/durations';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { NodeTransaction, NodeTransactionRunner } from '../nodes/node-transaction';
import type { ShareRequestPublisher } from './share-request-publisher';
import { ShareRequestRepository, type StoredShareRequest } from './share-requests.repository';

export const SHARE_REQUEST_RETENTION_MS = 90 * DAY_MS;

interface CleanupDependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  nodeTransactionRunner: NodeTransactionRunner;
  shareRequestPublisher: ShareRequestPublisher;
}

/** Closes the requests that lost their nodes, their recipient or their validity. */
export class ShareRequestCleanupService {
  constructor(private readonly dependencies: CleanupDependencies) {}

  /** Drops the nodes from the pending requests, and cancels a request that has no node left. */
  async removeNodes(nodeTransaction: NodeTransaction, nodeIds: string[]): Promise<void> {
    const repository = new ShareRequestRepository(nodeTransaction.transaction);
    const removedIds = new Set(nodeIds);
    for (const request of await repository.lockNodeRequests(nodeIds)) {
      const nodes = request.nodes.filter(({ id }) => !removedIds.has(id));
      const status = nodes.length === 0 ? 'cancelled' : 'pending';
      await this.saveRequest(nodeTransaction, { ...request, nodes, status });
    }
  }

  cancelIncomingRequests(userId: string): Promise<void> {
    return this.closeRequests('cancelled', (repository) => repository.lockIncomingRequests(userId));
  }

  /** Updates open screens and the activity. Reads and decisions check `expiresAt` themselves. */
  closeExpiredRequests(): Promise<void> {
    const currentTime = this.dependencies.clock.getDate();
    return this.closeRequests('expired', (repository) =>
      repository.lockExpiredRequests(currentTime),
    );
  }

  deleteOldRequests(currentTime: Date): Promise<void> {
    const cutoffTime = new Date(currentTime.getTime() - SHARE_REQUEST_RETENTION_MS);
    return new ShareRequestRepository(this.dependencies.database).deleteRequestsBefore(cutoffTime);
  }

  private closeRequests(
    status: 'cancelled' | 'expired',
    lockRequests: (repository: ShareRequestRepository) => Promise<StoredShareRequest[]>,
  ): Promise<void> {
    return this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const repository = new ShareRequestRepository(nodeTransaction.transaction);
      for (const request of await lockRequests(repository)) {
        const detail = { type: 'share.unanswered' as const, email: request.toEmail };
        const ownershipIds = await repository.listOwnershipIds(request);
        nodeTransaction.addActivityEntries(
          ownershipIds.map((ownershipId) => ({ ownershipId, actorUserId: null, detail })),
        );
        await this.saveRequest(nodeTransaction, { ...request, status });
      }
    });
  }

  private async saveRequest(nodeTransaction: NodeTransaction, request: StoredShareRequest) {
    await new ShareRequestRepository(nodeTransaction.transaction).updateRequest(request);
    this.dependencies.shareRequestPublisher.publishUpdate(nodeTransaction, request);
  }
}
