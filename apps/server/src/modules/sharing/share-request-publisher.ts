import { formatNameWithEmail, type ShareRequest } from '@sdc/contracts';
import type { TransactionScope } from '../../platform/database/transaction';
import { DomainEvent } from '../../platform/events/domain-event';
import type { EventBus } from '../../platform/events/event-bus';
import {
  describeNodes,
  userEventChannel,
  type NotificationContent,
  type NotificationService,
} from '../notifications';
import type { StoredShareRequest } from './share-requests.repository';

export function formatShareRequest({
  toUserId,
  toDisplayName,
  ...request
}: StoredShareRequest): ShareRequest {
  return { ...request, nodeIds: request.nodes.map(({ id }) => id) };
}

function buildNotification(request: StoredShareRequest): NotificationContent | null {
  const { id: shareRequestId, kind, status, fromEmail, toEmail } = request;
  const { nodeId, nameList } = describeNodes(request.nodes);
  const subject = kind === 'transfer' ? 'Transfer request' : 'Sharing request';
  switch (status) {
    case 'pending': {
      const offer =
        kind === 'transfer' ? `make you the owner of ${nameList}` : `share ${nameList} with you`;
      const sender = formatNameWithEmail({
        email: fromEmail,
        displayName: request.fromDisplayName,
      });
      const body = `${sender} wants to ${offer}.`;
      return { type: 'shareRequest.received', title: subject, body, nodeId: null, shareRequestId };
    }
    case 'accepted':
    case 'declined': {
      // Declining reveals nothing to the sender, who may be a stranger.
      const displayName = status === 'accepted' ? request.toDisplayName : null;
      const recipient = formatNameWithEmail({ email: toEmail, displayName });
      return {
        type: `shareRequest.${status}`,
        title: `${subject} ${status}`,
        body: `${recipient} ${status} ${kind === 'transfer' ? 'ownership of' : 'access to'} ${nameList}.`,
        // The sender of an accepted transfer can no longer open the node.
        nodeId: kind === 'transfer' && status === 'accepted' ? null : nodeId,
        shareRequestId,
      };
    }
    default:
      return null;
  }
}

export interface StatusChange {
  /** Null if the request expired or lost its recipient. */
  actorUserId: string | null;
  /** The ownerships to which the nodes of the request belong after the change. */
  ownerships: { ownershipId: number }[];
}

/** Tells later modules about the changes of a request, and its two parties after the commit. */
export class ShareRequestPublisher {
  readonly statusEvent = new DomainEvent<[TransactionScope, ShareRequest, StatusChange]>();

  constructor(
    private readonly dependencies: { eventBus: EventBus; notificationService: NotificationService },
  ) {}

  publishUpdate(scope: TransactionScope, request: StoredShareRequest): void {
    scope.addCommitCallback(() => {
      this.dependencies.eventBus.publishMessage(userEventChannel, {
        userIds: [request.fromUserId, request.toUserId],
        event: { type: 'shareRequest.updated', shareRequest: formatShareRequest(request) },
      });
    });
  }

  /** Also notifies the recipient of a new request, or the sender of an answered one. */
  async publishStatus(scope: TransactionScope, request: StoredShareRequest, change: StatusChange) {
    await this.statusEvent.runHandlers(scope, formatShareRequest(request), change);
    this.publishUpdate(scope, request);
    const content = buildNotification(request);
    if (content === null) return;
    const userId = request.status === 'pending' ? request.toUserId : request.fromUserId;
    await this.dependencies.notificationService.notifyUsers(scope, [userId], content);
  }
}
