import { endpoints } from '@sdc/contracts';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import type { AccountsModule } from '../accounts';
import { ExpoPushNotifier } from './expo-push-notifier';
import { NotificationService } from './notifications.service';
import type { Notifier } from './notifier';
import { PushService } from './push.service';

export { describeNodes } from './notification-text';
export {
  userEventChannel,
  type NotificationContent,
  type UserEvent,
} from './notifications.service';
export type { NotificationService, Notifier };

export type NotificationsModule = ReturnType<typeof createNotificationsModule>;

/** The notification feed and its delivery to phones. */
export function createNotificationsModule(
  { clock, config, database, eventBus, jobQueue, lifecycle, logger }: Platform,
  {
    accounts,
    notifier = new ExpoPushNotifier({ ...config.expo, logger }),
  }: { accounts: AccountsModule; notifier?: Notifier },
) {
  const pushService = new PushService({
    clock,
    database,
    jobQueue,
    notifier,
    sessionService: accounts.sessionService,
  });
  const notificationService = new NotificationService({
    clock,
    database,
    eventBus,
    pushService,
  });

  lifecycle.addRoutes((app) => {
    registerEndpoint(app, endpoints.listNotifications, async ({ userId }) => ({
      notifications: await notificationService.listNotifications(userId),
    }));
    registerEndpoint(app, endpoints.markNotificationsRead, ({ userId, body }) =>
      notificationService.markNotificationsRead(userId, body.ids),
    );
  });
  // Stops before the push jobs, so that no request delays the shutdown.
  lifecycle.addComponent({ stop: () => notifier.close?.() });
  lifecycle.addRetentionTask('notifications', (time) =>
    notificationService.deleteExpiredNotifications(time),
  );
  lifecycle.addRetentionTask('push tickets', (time) => pushService.processReceipts(time));
  return { notificationService };
}
