import { DAY_MS } from '../../platform/clock';
import { runTransaction, type TransactionScope } from '../../platform/database/transaction';
import type { Platform } from '../../platform/platform';
import type { ShareRequestPublisher } from './share-request-publisher';
import { ShareRequestRepository, type StoredShareRequest } from './share-requests.repository';

export const SHARE_REQUEST_RETENTION_MS = 90 * DAY_MS;

interface CleanupDependencies extends Pick<Platform, 'database'> {
  shareRequestPublisher: ShareRequestPublisher;
}

/** Closes the requests that lost their nodes, their recipient or their validity. */
export class ShareRequestCleanupService {
  constructor(private readonly dependencies: CleanupDependencies) {}

  /** Drops the nodes from the pending requests, and cancels a request that has no node left. */
  async removeNodes(scope: TransactionScope, nodeIds: string[]): Promise<void> {
    const repository = new ShareRequestRepository(scope.transaction);
    const removedIds = new Set(nodeIds);
    for (const request of await repository.lockNodeRequests(nodeIds)) {
      const nodes = request.nodes.filter(({ id }) => !removedIds.has(id));
      const status = nodes.length === 0 ? 'cancelled' : 'pending';
      const changedRequest: StoredShareRequest = { ...request, nodes, status };
      await repository.updateRequest(changedRequest);
      this.dependencies.shareRequestPublisher.publishUpdate(scope, changedRequest);
    }
  }

  cancelIncomingRequests(userId: string): Promise<void> {
    return this.closeRequests('cancelled', (repository) => repository.lockIncomingRequests(userId));
  }

  /** Updates open screens and the activity. Reads and decisions check `expiresAt` themselves. */
  closeExpiredRequests(currentTime: Date): Promise<void> {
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
    const { database, shareRequestPublisher } = this.dependencies;
    return runTransaction(database, async (scope) => {
      const repository = new ShareRequestRepository(scope.transaction);
      for (const openRequest of await lockRequests(repository)) {
        const request = { ...openRequest, status };
        const change = { actorUserId: null, ownerships: await repository.listOwnerships(request) };
        await repository.updateRequest(request);
        await shareRequestPublisher.publishStatus(scope, request, change);
      }
    });
  }
}
