import { randomUUID } from 'node:crypto';
import {
  SHARE_REQUEST_LIFETIME_MS,
  type NewShareRequest,
  type PendingShareRequests,
  type ShareRequest,
} from '@sdc/contracts';
import { HOUR_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { isForeignKeyViolation } from '../../platform/database/database-errors';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type { RateLimiter } from '../../platform/rate-limiter';
import type { UserService } from '../accounts';
import {
  normalizeShareTerms,
  type NodeAccessService,
  type NodeTransactionRunner,
  type ShareService,
} from '../nodes';
import { describeNodes } from '../notifications';
import type { NodeViewService } from '../state';
import { formatShareRequest, type ShareRequestPublisher } from './share-request-publisher';
import { ShareRequestRepository, type StoredShareRequest } from './share-requests.repository';

/** Refused requests count too, because `user_not_found` reveals who is registered. */
const SHARE_REQUEST_LIMIT = { name: 'share-requests', limit: 100, windowMs: HOUR_MS };

const PARTIAL_CONFLICT_MESSAGE_BY_CODE = {
  already_shared: 'This person already has access to',
  share_request_pending: 'This person already has a pending request for',
};

type RequestInput = Required<NewShareRequest>;

interface ShareRequestDependencies extends Pick<
  Platform,
  'database' | 'clock' | 'createRateLimiter'
> {
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
  nodeViewService: NodeViewService;
  shareRequestPublisher: ShareRequestPublisher;
  shareService: ShareService;
  userService: UserService;
}

/** Returns the fields of a new request that do not depend on its parties or nodes. */
function buildRequestFields(input: RequestInput, currentTimeMs: number) {
  const { kind } = input;
  const { accessLevel, accessExpiresAt } = normalizeShareTerms(input, currentTimeMs);
  if (kind === 'transfer' && (accessLevel !== 'control' || accessExpiresAt !== null)) {
    throw new ServiceError(
      'invalid_request',
      `A transfer has no terms: accessLevel=${accessLevel}, accessExpiresAt=${String(accessExpiresAt)}`,
      { userMessage: "A transfer can't be view-only or have an end time" },
    );
  }
  // A request cannot outlast the access that it offers.
  const endTimeMs = accessExpiresAt === null ? Infinity : Date.parse(accessExpiresAt);
  const expiryTimeMs = Math.min(currentTimeMs + SHARE_REQUEST_LIFETIME_MS, endTimeMs);
  return {
    id: randomUUID(),
    status: 'pending' as const,
    kind,
    accessLevel,
    accessExpiresAt,
    createdAt: new Date(currentTimeMs).toISOString(),
    expiresAt: new Date(expiryTimeMs).toISOString(),
  };
}

/** Throws `code` if `request` has one of `nodeIds`, and names those nodes if it also has others. */
function refuseConflictingNodes(
  request: StoredShareRequest,
  nodeIds: string[],
  code: keyof typeof PARTIAL_CONFLICT_MESSAGE_BY_CODE,
): void {
  const conflictingIds = new Set(nodeIds);
  const nodes = request.nodes.filter(({ id }) => conflictingIds.has(id));
  const [firstNode] = nodes;
  if (firstNode === undefined) return;
  const partialMessage = `${PARTIAL_CONFLICT_MESSAGE_BY_CODE[code]} ${describeNodes(nodes).nameList}`;
  throw new ServiceError(
    code,
    `Share request conflicts: conflictCount=${nodes.length}, firstNodeId=${firstNode.id}`,
    { userMessage: nodes.length < request.nodes.length ? partialMessage : undefined },
  );
}

/** Creates and lists requests. `ShareDecisionService` closes them. */
export class ShareRequestService {
  private readonly repository: ShareRequestRepository;
  private readonly rateLimiter: RateLimiter;

  constructor(private readonly dependencies: ShareRequestDependencies) {
    this.repository = new ShareRequestRepository(dependencies.database);
    this.rateLimiter = dependencies.createRateLimiter(SHARE_REQUEST_LIMIT);
  }

  async createShareRequest(userId: string, input: RequestInput): Promise<ShareRequest> {
    const { clock, userService, shareRequestPublisher } = this.dependencies;
    const { nodeAccessService, nodeTransactionRunner, nodeViewService } = this.dependencies;
    await this.rateLimiter.consumeQuota(userId);
    const fields = buildRequestFields(input, clock.getTimeMs());
    const nodeIds = [...new Set(input.nodeIds)];
    const [sender, recipient, labels] = await Promise.all([
      userService.findUserById(userId),
      userService.findUserByEmail(input.toEmail),
      nodeViewService.loadNodeLabels(nodeIds),
    ]);

    return nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      // The node locks also serialize parallel duplicates of this request.
      const accessRequest = { userId, nodeIds, action: 'manage' as const };
      const ownerships = await nodeAccessService.lockAccessibleNodes(
        nodeTransaction,
        accessRequest,
      );
      if (sender === undefined || recipient === undefined || recipient.id === sender.id) {
        throw new ServiceError('user_not_found', 'toEmail is not the address of another user');
      }
      const request = {
        ...fields,
        fromUserId: sender.id,
        fromEmail: sender.email,
        fromDisplayName: sender.displayName ?? undefined,
        toUserId: recipient.id,
        toEmail: recipient.email,
        toDisplayName: recipient.displayName,
        nodes: nodeIds.map((id) => ({ id, name: id, deviceNames: [], ...labels.get(id) })),
      };
      await this.refuseDuplicate(nodeTransaction.transaction, request);

      const repository = new ShareRequestRepository(nodeTransaction.transaction);
      await repository.insertRequest(request).catch((error: unknown) => {
        if (!isForeignKeyViolation(error)) throw error;
        throw new ServiceError(
          'user_not_found',
          `The user of toEmail or the sender was deleted: toEmail=${recipient.email}, userId=${userId}`,
        );
      });
      const change = { actorUserId: userId, ownerships };
      await shareRequestPublisher.publishStatus(nodeTransaction, request, change);
      return formatShareRequest(request);
    });
  }

  async listPendingRequests(userId: string): Promise<PendingShareRequests> {
    const currentTime = this.dependencies.clock.getDate();
    const [incoming, outgoing] = await Promise.all([
      this.repository.listOpenRequests({ toUserId: userId }, currentTime),
      this.repository.listOpenRequests({ fromUserId: userId }, currentTime),
    ]);
    return {
      incoming: incoming.map(formatShareRequest),
      outgoing: outgoing.map(formatShareRequest),
    };
  }

  private async refuseDuplicate(transaction: Database, request: StoredShareRequest): Promise<void> {
    const { clock, shareService } = this.dependencies;
    const { kind, fromUserId, toUserId } = request;
    if (kind === 'share') {
      const sharedNodeIds = await shareService.listSharedNodeIds(transaction, toUserId);
      refuseConflictingNodes(request, sharedNodeIds, 'already_shared');
    }
    const openRequests = await new ShareRequestRepository(transaction).listOpenRequests(
      { fromUserId, toUserId },
      clock.getDate(),
    );
    const requestedNodeIds = openRequests.flatMap(({ nodes }) => nodes.map(({ id }) => id));
    refuseConflictingNodes(request, requestedNodeIds, 'share_request_pending');
  }
}
