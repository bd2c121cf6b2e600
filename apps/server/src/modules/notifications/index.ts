import { endpoints } from '@sdc/contracts';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import { OutboundHttpClient } from '../../platform/outbound/outbound-http-client';
import type { Platform } from '../../platform/platform';
import type { AccountsModule } from '../accounts';
import type { NodesModule } from '../nodes';
import { ChannelDeliveryService } from './channels/channel-delivery.service';
import { registerChannelRoutes } from './channels/channels.routes';
import { ChannelService } from './channels/channels.service';
import { DestinationCodec } from './channels/destinations';
import { disableUrlChannels } from './channels/password-reset';
import { ExpoPushNotifier } from './expo-push-notifier';
import { MailDeliveryService } from './mail/mail-delivery.service';
import { NotificationService } from './notifications.service';
import type { Notifier } from './notifier';
import { PushService } from './push.service';
import { ChannelSender } from './senders/channel-sender';
import { PhoneSender } from './senders/phone-sender';
import { WebPushEncoder } from './senders/web-push-encoder';

export { describeNodes } from './notification-text';
export {
  userEventChannel,
  type NotificationContent,
  type UserEvent,
} from './notifications.service';
export type { NotificationService, Notifier };

interface NotificationsModuleDependencies {
  accounts: AccountsModule;
  nodes: NodesModule;
  notifier?: Notifier;
}

export type NotificationsModule = ReturnType<typeof createNotificationsModule>;

/** The notification feed and its delivery to phones and channels. */
export function createNotificationsModule(
  { clock, config, createRateLimiter, database, eventBus, jobQueue, lifecycle, logger }: Platform,
  {
    accounts,
    nodes: { nodeAccessService },
    notifier = new ExpoPushNotifier({ ...config.expo, logger }),
  }: NotificationsModuleDependencies,
) {
  const { sessionService, userService } = accounts;
  const destinationCodec = new DestinationCodec(config.appSecret);
  const webPushEncoder = new WebPushEncoder({ config, database });
  const channelService = new ChannelService(database, destinationCodec);
  const channelSender = new ChannelSender({
    clock,
    config,
    database,
    destinationCodec,
    httpClient: new OutboundHttpClient(config.outboundAllowedNetworks, clock),
    logger,
    mailService: accounts.mailService,
    webPushEncoder,
  });
  const mailDeliveryService = new MailDeliveryService({
    channelSender,
    clock,
    config,
    database,
    jobQueue,
    nodeAccessService,
  });
  const channelDeliveryService = new ChannelDeliveryService({
    channelSender,
    database,
    jobQueue,
    mailDeliveryService,
    nodeAccessService,
  });
  const phoneSender = new PhoneSender({ clock, database, logger, notifier, sessionService });
  const pushService = new PushService({
    database,
    jobQueue,
    mailDeliveryService,
    nodeAccessService,
    notifier,
    phoneSender,
    sessionService,
  });
  const notificationService = new NotificationService({
    clock,
    database,
    eventBus,
    deliveryServices: [pushService, channelDeliveryService, mailDeliveryService],
  });

  userService.passwordResetEvent.addHandler((scope, userId) =>
    disableUrlChannels(notificationService, scope, userId),
  );
  lifecycle.addRoutes((app) => {
    registerEndpoint(app, endpoints.listNotifications, async ({ userId }) => ({
      notifications: await notificationService.listNotifications(userId),
    }));
    registerEndpoint(app, endpoints.markNotificationsRead, ({ userId, body }) =>
      notificationService.markNotificationsRead(userId, body.ids),
    );
    registerChannelRoutes(app, {
      channelSender,
      channelService,
      createRateLimiter,
      phoneSender,
      webPushEncoder,
    });
  });
  // Stops before the push jobs, so that no request delays the shutdown.
  lifecycle.addComponent({ stop: () => notifier.close?.() });
  lifecycle.addRetentionTask('notifications', (time) =>
    notificationService.deleteExpiredNotifications(time),
  );
  lifecycle.addRetentionTask('push tickets', (time) => pushService.processReceipts(time));
  lifecycle.addRetentionTask('mails', (time) => mailDeliveryService.deleteExpiredRows(time));
  return { notificationService };
}
