import type { ShareRequest } from '@sdc/contracts';
import type { EventBus } from '../../realtime/event-bus';
import { userEventChannel } from '../../realtime/user-event-channel';
import type { NodeTransaction } from '../nodes/node-transaction';
import { describeNodes } from '../notifications/notification-text';
import type {
  NotificationContent,
  NotificationService,
} from '../notifications/notifications.service';
import type { StoredShareRequest } from './share-requests.repository';

export function formatShareRequest({ toUserId, ...request }: StoredShareRequest): ShareRequest {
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
      const body = `${fromEmail} wants to ${offer}.`;
      return { type: 'shareRequest.received', title: subject, body, nodeId: null, shareRequestId };
    }
    case 'accepted':
    case 'declined':
      return {
        type: `shareRequest.${status}`,
        title: `${subject} ${status}`,
        body: `${toEmail} ${status} ${kind === 'transfer' ? 'ownership of' : 'access to'} ${nameList}.`,
        // The sender of an accepted transfer can no longer open the node.
        nodeId: kind === 'transfer' && status === 'accepted' ? null : nodeId,
        shareRequestId,
      };
    default:
      return null;
  }
}

/** Tells the two parties of a request about its changes, once the transaction commits. */
export class ShareRequestPublisher {
  constructor(
    private readonly dependencies: { eventBus: EventBus; notificationService: NotificationService },
  ) {}

  publishUpdate(nodeTransaction: NodeTransaction, request: StoredShareRequest): void {
    nodeTransaction.addCommitCallback(() => {
      this.dependencies.eventBus.publishMessage(userEventChannel, {
        userIds: [request.fromUserId, request.toUserId],
        event: { type: 'shareRequest.updated', shareRequest: formatShareRequest(request) },
      });
    });
  }

  /** Also notifies the recipient of a new request, or the sender of an answered one. */
  async publishStatus(nodeTransaction: NodeTransaction, request: StoredShareRequest) {
    this.publishUpdate(nodeTransaction, request);
    const content = buildNotification(request);
    if (content === null) return;
    const userId = request.status === 'pending' ? request.toUserId : request.fromUserId;
    await this.dependencies.notificationService.notifyUsers(nodeTransaction, [userId], content);
  }
}
