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
    return this.closeRequests('cancelled', (repository) =>
      repository.lockPendingRequests({ toUserId: userId }),
    );
  }

  /** Returns the number of cancelled requests. `scope` must have locked the sender's nodes. */
  async cancelSentRequests(scope: TransactionScope, fromUserId: string, toUserId: string) {
    const repository = new ShareRequestRepository(scope.transaction);
    const requests = await repository.lockPendingRequests({ fromUserId, toUserId });
    for (const request of requests) {
      await this.saveClosedRequest(scope, { ...request, status: 'cancelled' }, fromUserId);
    }
    return requests.length;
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
    return runTransaction(this.dependencies.database, async (scope) => {
      for (const request of await lockRequests(new ShareRequestRepository(scope.transaction))) {
        await this.saveClosedRequest(scope, { ...request, status }, null);
      }
    });
  }

  private async saveClosedRequest(
    scope: TransactionScope,
    request: StoredShareRequest,
    actorUserId: string | null,
  ): Promise<void> {
    const repository = new ShareRequestRepository(scope.transaction);
    const change = { actorUserId, ownerships: await repository.listOwnerships(request) };
    await repository.updateRequest(request);
    await this.dependencies.shareRequestPublisher.publishStatus(scope, request, change);
  }
}
