import type { AccessLevel, ShareRequestDecision } from '@sdc/contracts';

const REQUEST_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export interface ModelTerms {
  accessLevel: AccessLevel;
  accessExpiresAt: string | null;
}

interface ModelShare extends ModelTerms {
  nodeId: string;
  userId: string;
}

interface ModelRequest extends ModelTerms {
  id: string;
  kind: 'share' | 'transfer';
  fromUserId: string;
  toUserId: string;
  nodeIds: string[];
  isDecided?: boolean;
}

/** The sharing rules in their simplest form. Each operation returns "ok" or an error code. */
export class SharingModel {
  readonly requests: ModelRequest[] = [];
  shares: ModelShare[] = [];
  private readonly creationTimesMs = new Map<string, number>();

  constructor(
    readonly ownerIdByNodeId: Map<string, string>,
    private timeMs: number,
  ) {}

  advanceTime(durationMs: number) {
    this.timeMs += durationMs;
    this.shares = this.shares.filter((share) => !this.hasEnded(share));
  }

  createRequest(request: ModelRequest) {
    const { kind, fromUserId, toUserId, nodeIds } = request;
    if (nodeIds.some((id) => this.ownerIdByNodeId.get(id) !== fromUserId)) return 'forbidden';
    if (toUserId === fromUserId) return 'user_not_found';
    if (kind === 'share' && nodeIds.some((id) => this.findShare(id, toUserId)))
      return 'already_shared';
    const requestedIds = this.listOpenRequests('toUserId', toUserId).flatMap(
      (open) => open.nodeIds,
    );
    if (nodeIds.some((id) => requestedIds.includes(id))) return 'share_request_pending';
    this.requests.unshift(request);
    this.creationTimesMs.set(request.id, this.timeMs);
    return 'ok';
  }

  decideRequest(callerId: string, request: ModelRequest, decision: ShareRequestDecision) {
    const { kind, fromUserId, toUserId, nodeIds, accessLevel, accessExpiresAt } = request;
    if (callerId !== (decision === 'cancel' ? fromUserId : toUserId)) return 'forbidden';
    if (!this.isOpen(request)) return 'share_request_closed';
    request.isDecided = true;
    if (decision !== 'accept') return 'ok';
    for (const nodeId of nodeIds) {
      if (kind === 'share') {
        this.shares.push({ nodeId, userId: toUserId, accessLevel, accessExpiresAt });
      } else {
        this.removeNode(fromUserId, nodeId);
        this.ownerIdByNodeId.set(nodeId, toUserId);
      }
    }
    return 'ok';
  }

  updateShare(callerId: string, nodeId: string, userId: string, terms: ModelTerms) {
    const share = this.findShare(nodeId, userId);
    if (!share || callerId !== this.ownerIdByNodeId.get(nodeId)) return 'forbidden';
    Object.assign(share, terms);
    return 'ok';
  }

  removeShare(callerId: string, nodeId: string, userId: string) {
    const share = this.findShare(nodeId, userId);
    if (!share || ![userId, this.ownerIdByNodeId.get(nodeId)].includes(callerId))
      return 'forbidden';
    this.shares = this.shares.filter((other) => other !== share);
    return 'ok';
  }

  removeNode(callerId: string, nodeId: string) {
    if (callerId !== this.ownerIdByNodeId.get(nodeId)) return 'forbidden';
    this.ownerIdByNodeId.delete(nodeId);
    this.shares = this.shares.filter((share) => share.nodeId !== nodeId);
    for (const request of this.requests) {
      request.nodeIds = request.nodeIds.filter((id) => id !== nodeId);
    }
    return 'ok';
  }

  /** Returns what the server must show to `userId`. */
  describeUser(userId: string) {
    const nodeEntries = [...this.ownerIdByNodeId].flatMap(([nodeId, primaryUserId]) => {
      const share = this.findShare(nodeId, userId);
      if (!share && primaryUserId !== userId) return [];
      const { accessLevel = 'control', accessExpiresAt = null } = share ?? {};
      const access = { role: share ? 'secondary' : 'primary', accessLevel, accessExpiresAt };
      const shares = this.shares.filter((other) => other.nodeId === nodeId);
      const secondaryUserIds = new Set(shares.map((other) => other.userId));
      return [[nodeId, { primaryUserId, access, secondaryUserIds }] as const];
    });
    const describeRequests = (party: 'fromUserId' | 'toUserId') =>
      new Map(this.listOpenRequests(party, userId).map(({ id, nodeIds }) => [id, nodeIds]));
    return {
      nodes: new Map(nodeEntries),
      incoming: describeRequests('toUserId'),
      outgoing: describeRequests('fromUserId'),
    };
  }

  private listOpenRequests(party: 'fromUserId' | 'toUserId', userId: string) {
    return this.requests.filter((request) => request[party] === userId && this.isOpen(request));
  }

  private isOpen(request: ModelRequest) {
    if (request.isDecided || request.nodeIds.length === 0 || this.hasEnded(request)) return false;
    return this.timeMs < this.creationTimesMs.get(request.id)! + REQUEST_LIFETIME_MS;
  }

  private hasEnded({ accessExpiresAt }: ModelTerms) {
    return accessExpiresAt !== null && Date.parse(accessExpiresAt) <= this.timeMs;
  }

  private findShare(nodeId: string, userId: string) {
    return this.shares.find((share) => share.nodeId === nodeId && share.userId === userId);
  }
}
