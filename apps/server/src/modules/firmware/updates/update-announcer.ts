import { getFirmwareName, type ActivityDetail } from '@sdc/contracts';
import type { TransactionScope } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import type { ActivityLog } from '../../activity';
import {
  describeNodes,
  userEventChannel,
  type NotificationContent,
  type NotificationService,
} from '../../notifications';
import type { NodeViewService } from '../../state';
import { isApproved, type NodeUpdate } from './node-update';
import { getReasonText } from './update-reasons';

interface UpdateTransition {
  previous: NodeUpdate;
  current: NodeUpdate;
}

type FirmwareActivityType = Extract<ActivityDetail['type'], `firmware.${string}`>;
type NotificationText = Pick<NotificationContent, 'type' | 'title' | 'body'>;

interface AnnouncerDependencies extends Pick<Platform, 'eventBus'> {
  activityLog: ActivityLog;
  nodeViewService: NodeViewService;
  notificationService: NotificationService;
}

function getActivityType({ previous, current }: UpdateTransition): FirmwareActivityType | null {
  if (isApproved(current) && !isApproved(previous)) return 'firmware.approved';
  if (current.job === null || current.status === previous.status) return null;
  if (current.status === 'succeeded' || current.status === 'failed') {
    return `firmware.${current.status}`;
  }
  return previous.job === null ? 'firmware.started' : null;
}

function describeFailures(nameList: string, updates: NodeUpdate[]): NotificationText {
  const reasons = new Set(updates.flatMap(({ reason }) => reason ?? []));
  return {
    type: 'firmware.failed',
    title: `The update of ${nameList} didn't finish`,
    body: [...reasons].map(getReasonText).join(' '),
  };
}

/** Tells primary users about the updates of their nodes: by event, activity entry and notification. */
export class UpdateAnnouncer {
  constructor(private readonly dependencies: AnnouncerDependencies) {}

  /** `updates` are the waiting updates of one new rollout. */
  async announceRollout(scope: TransactionScope, updates: NodeUpdate[]): Promise<void> {
    const [firstUpdate] = updates;
    if (firstUpdate === undefined) return;
    const { requiresApproval, creatorEmail, releaseNotes } = firstUpdate.rollout;
    const administrator = creatorEmail ?? 'An administrator';
    const firmwareName = getFirmwareName(firstUpdate.image);
    this.publishChanges(scope, updates);
    await this.notifyOwners(scope, updates, (nameList) =>
      requiresApproval
        ? {
            type: 'firmware.available',
            title: `Update available for ${nameList}`,
            body: `You choose when to install ${firmwareName}. ${releaseNotes}`,
          }
        : {
            type: 'firmware.scheduled',
            title: `${nameList} will be updated`,
            body: `${administrator} started the update to ${firmwareName}. ${releaseNotes}`,
          },
    );
  }

  async announceTransitions(scope: TransactionScope, transitions: UpdateTransition[]) {
    const failedUpdates: NodeUpdate[] = [];
    const entries = transitions.flatMap((transition) => {
      const { image, node } = transition.current;
      const type = getActivityType(transition);
      if (type === null || node.ownershipId === null) return [];
      if (type === 'firmware.failed') failedUpdates.push(transition.current);
      return {
        ownershipId: node.ownershipId,
        actorUserId: type === 'firmware.approved' ? node.primaryUserId : null,
        detail: { type, firmwareName: getFirmwareName(image) },
      };
    });
    await this.dependencies.activityLog.addEntries(scope, entries);
    await this.notifyOwners(scope, failedUpdates, describeFailures);
    const updates = transitions.map(({ current }) => current);
    this.publishChanges(scope, updates);
  }

  private publishChanges(scope: TransactionScope, updates: NodeUpdate[]): void {
    scope.addCommitCallback(() => {
      for (const { nodeId, node } of updates) {
        if (node.primaryUserId === null) continue;
        this.dependencies.eventBus.publishMessage(userEventChannel, {
          userIds: [node.primaryUserId],
          event: { type: 'firmware.changed', nodeId },
        });
      }
    });
  }

  /** Sends each owner one notification about all of their nodes among `updates`. */
  private async notifyOwners(
    scope: TransactionScope,
    updates: NodeUpdate[],
    buildText: (nameList: string, ownerUpdates: NodeUpdate[]) => NotificationText,
  ): Promise<void> {
    const { nodeViewService, notificationService } = this.dependencies;
    for (const userId of new Set(updates.flatMap(({ node }) => node.primaryUserId ?? []))) {
      const ownerUpdates = updates.filter(({ node }) => node.primaryUserId === userId);
      const nodeIds = ownerUpdates.map(({ nodeId }) => nodeId);
      const labels = await nodeViewService.loadNodeLabels(nodeIds, scope.transaction);
      const { nodeId, nameList } = describeNodes(
        [...labels].map(([id, { name }]) => ({ id, name })),
      );
      const content = {
        ...buildText(nameList, ownerUpdates),
        nodeId,
        nodeIds,
        shareRequestId: null,
      };
      await notificationService.notifyUsers(scope, [userId], content);
    }
  }
}
