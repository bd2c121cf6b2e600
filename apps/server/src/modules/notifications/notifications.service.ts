import { randomUUID } from 'node:crypto';
import type { Notification, ServerEventOfType } from '@sdc/contracts';
import { DAY_MS } from '../../platform/clock';
import type { TransactionScope } from '../../platform/database/transaction';
import { defineChannel } from '../../platform/events/event-bus';
import type { Platform } from '../../platform/platform';
import type { Delivery } from './delivery';
import { formatNotificationText } from './notification-text';
import { NotificationRepository } from './notifications.repository';

export const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

// At 4 bytes per code point, these lengths fit the 4 KB limit of a push message.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 600;

export type UserEvent = ServerEventOfType<
  | 'shareRequest.updated'
  | 'notification.created'
  | 'notifications.read'
  | 'preferences.updated'
  | 'rule.updated'
  | 'rule.removed'
  | 'timedWrites.changed'
  | 'firmware.changed'
>;

/** Carries the events whose recipients do not depend on access to a node. */
export const userEventChannel = defineChannel<{ userIds: string[]; event: UserEvent }>(
  'user-event',
);

export interface NotificationContent extends Omit<Notification, 'id' | 'createdAt' | 'isRead'> {
  /** No channel gets the notification after access to one of these has ended. Default: `nodeId`. */
  nodeIds?: string[];
}

interface DeliveryService {
  enqueueDeliveries(scope: TransactionScope, deliveries: Delivery[]): Promise<void>;
}

interface NotificationDependencies extends Pick<Platform, 'database' | 'eventBus' | 'clock'> {
  deliveryServices: DeliveryService[];
}

export class NotificationService {
  private readonly repository: NotificationRepository;

  constructor(private readonly dependencies: NotificationDependencies) {
    this.repository = new NotificationRepository(dependencies.database);
  }

  /** Adds `content` to the feed of each user, and delivers it once the transaction commits. */
  async notifyUsers(
    scope: TransactionScope,
    userIds: string[],
    content: NotificationContent,
  ): Promise<void> {
    if (userIds.length === 0) return;
    const { nodeIds = content.nodeId === null ? [] : [content.nodeId], ...feedContent } = content;
    const fields = {
      ...feedContent,
      title: formatNotificationText(content.title, MAX_TITLE_LENGTH),
      body: formatNotificationText(content.body, MAX_BODY_LENGTH),
      createdAt: this.dependencies.clock.getDate().toISOString(),
      isRead: false,
    };
    const notifications = userIds.map((userId) => ({
      userId,
      nodeIds,
      notification: { id: randomUUID(), ...fields },
    }));
    const repository = new NotificationRepository(scope.transaction);
    await repository.insertNotifications(notifications);
    for (const deliveryService of this.dependencies.deliveryServices) {
      await deliveryService.enqueueDeliveries(scope, notifications);
    }
    scope.addCommitCallback(() => {
      for (const { userId, notification } of notifications) {
        this.publishEvent(userId, { type: 'notification.created', notification });
      }
    });
  }

  listNotifications(userId: string): Promise<Notification[]> {
    return this.repository.listNotifications(userId);
  }

  /** Ignores unknown ids and those of other users. */
  async markNotificationsRead(userId: string, notificationIds: string[]): Promise<void> {
    const ids = await this.repository.markNotificationsRead(userId, notificationIds);
    if (ids.length > 0) this.publishEvent(userId, { type: 'notifications.read', ids });
  }

  deleteExpiredNotifications(currentTime: Date): Promise<void> {
    const cutoffTime = new Date(currentTime.getTime() - NOTIFICATION_RETENTION_MS);
    return this.repository.deleteOldNotifications(cutoffTime);
  }

  private publishEvent(userId: string, event: UserEvent): void {
    this.dependencies.eventBus.publishMessage(userEventChannel, { userIds: [userId], event });
  }
}
