import type { Platform } from '../../platform/platform';
import { addAccessNotifications } from './access-notifications';
import { registerMembers, type SharingModuleDependencies } from './register-members';
import { ShareDecisionService } from './share-decisions.service';
import { ShareRequestCleanupService } from './share-request-cleanup.service';
import { ShareRequestPublisher } from './share-request-publisher';
import { ShareRequestService } from './share-requests.service';
import { registerSharingRoutes } from './sharing.routes';

export type { ShareRequestService };

const REQUEST_EXPIRY_INTERVAL_MS = 10_000;

export type SharingModule = ReturnType<typeof createSharingModule>;

/** Requests to share or transfer nodes, invitations and members. */
export function createSharingModule(platform: Platform, modules: SharingModuleDependencies) {
  const { clock, clockGuard, createRateLimiter, database, eventBus, lifecycle } = platform;
  const { accounts, nodes, state, notifications } = modules;
  const { userService } = accounts;
  const { nodeAccessService, nodeTransactionRunner, ownershipService, shareService } = nodes;
  const { nodeViewService } = state;
  const { notificationService } = notifications;
  const shareRequestPublisher = new ShareRequestPublisher({ eventBus, notificationService });
  const shareRequestService = new ShareRequestService({
    clock,
    createRateLimiter,
    database,
    nodeAccessService,
    nodeTransactionRunner,
    nodeViewService,
    shareRequestPublisher,
    shareService,
    userService,
  });
  const shareDecisionService = new ShareDecisionService({
    clock,
    nodeAccessService,
    nodeTransactionRunner,
    ownershipService,
    shareRequestPublisher,
    shareService,
  });
  const cleanupService = new ShareRequestCleanupService({ database, shareRequestPublisher });
  const { grantEvent } = registerMembers(platform, modules, cleanupService);

  addAccessNotifications(nodes, nodeViewService, notificationService);
  userService.deletionEvent.addHandler((userId) => cleanupService.cancelIncomingRequests(userId));
  nodes.events.ownershipsEnding.addHandler((scope, ownerships) => {
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    return cleanupService.removeNodes(scope, nodeIds);
  });
  lifecycle.addRoutes((app) =>
    registerSharingRoutes(app, { shareRequestService, shareDecisionService }),
  );
  lifecycle.addPeriodicTask({
    name: 'share request expiry',
    intervalMs: REQUEST_EXPIRY_INTERVAL_MS,
    runTask: () => cleanupService.closeExpiredRequests(clockGuard.getEarliestDate()),
  });
  lifecycle.addRetentionTask('share requests', (time) => cleanupService.deleteOldRequests(time));
  return { grantEvent, requestStatusEvent: shareRequestPublisher.statusEvent, shareRequestService };
}
