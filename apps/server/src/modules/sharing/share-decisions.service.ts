import type { ShareRequest, ShareRequestDecision } from '@sdc/contracts';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type {
  NodeAccessService,
  NodeTransaction,
  NodeTransactionRunner,
  Ownership,
  OwnershipService,
  ShareService,
} from '../nodes';
import { formatShareRequest, type ShareRequestPublisher } from './share-request-publisher';
import { ShareRequestRepository, type StoredShareRequest } from './share-requests.repository';

const RULE_BY_DECISION = {
  accept: { party: 'toUserId', status: 'accepted' },
  decline: { party: 'toUserId', status: 'declined' },
  cancel: { party: 'fromUserId', status: 'cancelled' },
} as const;

interface DecisionInput {
  userId: string;
  requestId: string;
  decision: ShareRequestDecision;
}

interface ShareDecisionDependencies extends Pick<Platform, 'clock'> {
  nodeAccessService: NodeAccessService;
  nodeTransactionRunner: NodeTransactionRunner;
  ownershipService: OwnershipService;
  shareRequestPublisher: ShareRequestPublisher;
  shareService: ShareService;
}

/** Accepts, declines and cancels requests. Of several concurrent decisions, exactly one succeeds. */
export class ShareDecisionService {
  constructor(private readonly dependencies: ShareDecisionDependencies) {}

  decideRequest(input: DecisionInput): Promise<ShareRequest> {
    const { nodeAccessService, nodeTransactionRunner, shareRequestPublisher } = this.dependencies;
    return nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const openRequest = await this.lockOpenRequest(nodeTransaction, input);
      const request = { ...openRequest, status: RULE_BY_DECISION[input.decision].status };
      // Saved before a transfer ends the ownerships, which cancels their pending requests.
      await new ShareRequestRepository(nodeTransaction.transaction).updateRequest(request);

      let ownerships: Ownership[] = await nodeAccessService.lockAccessibleNodes(nodeTransaction, {
        userId: request.fromUserId,
        nodeIds: request.nodes.map(({ id }) => id),
        action: 'manage',
      });
      if (request.status === 'accepted') {
        ownerships = await this.grantAccess(nodeTransaction, request, ownerships);
      }
      const change = { actorUserId: input.userId, ownerships };
      await shareRequestPublisher.publishStatus(nodeTransaction, request, change);
      return formatShareRequest(request);
    });
  }

  private async lockOpenRequest(
    nodeTransaction: NodeTransaction,
    { userId, requestId, decision }: DecisionInput,
  ): Promise<StoredShareRequest> {
    const repository = new ShareRequestRepository(nodeTransaction.transaction);
    const request = await repository.findRequest(requestId);
    if (request?.[RULE_BY_DECISION[decision].party] !== userId) {
      throw new ServiceError(
        'forbidden',
        `Share request access denied: userId=${userId}, id=${requestId}, decision=${decision}`,
      );
    }
    if (request.status === 'pending') {
      // Nodes are locked before requests. A request can only lose nodes between the two reads.
      await nodeTransaction.lockNodes(request.nodes.map(({ id }) => id));
      const currentTime = this.dependencies.clock.getDate();
      const openRequest = await repository.lockOpenRequest(requestId, currentTime);
      if (openRequest !== undefined) return openRequest;
    }
    const { status } = RULE_BY_DECISION[decision];
    const isRepetition = (await repository.findRequest(requestId))?.status === status;
    throw new ServiceError('share_request_closed', `Share request is closed: id=${requestId}`, {
      userMessage: isRepetition ? `This request was already ${status}` : undefined,
    });
  }

  /** Returns the ownerships to which the nodes belong afterwards. */
  private async grantAccess(
    nodeTransaction: NodeTransaction,
    request: StoredShareRequest,
    ownerships: Ownership[],
  ): Promise<Ownership[]> {
    const { ownershipService, shareService } = this.dependencies;
    const { kind, toUserId } = request;
    if (kind === 'transfer') {
      return ownershipService.transferOwnerships(nodeTransaction, ownerships, toUserId);
    }
    await shareService.addShares(nodeTransaction, ownerships, { userId: toUserId, terms: request });
    return ownerships;
  }
}
