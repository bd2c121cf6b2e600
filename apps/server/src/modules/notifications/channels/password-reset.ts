import type { TransactionScope } from '../../../platform/database/transaction';
import type { NotificationService } from '../notifications.service';
import { ChannelRepository } from './channels.repository';

/** Whoever had the account may have added a channel. The user is told, since alerts stop there. */
export async function disableUrlChannels(
  notificationService: NotificationService,
  scope: TransactionScope,
  userId: string,
): Promise<void> {
  if (!(await new ChannelRepository(scope.transaction).disableUrlChannels(userId))) return;
  await notificationService.notifyUsers(scope, [userId], {
    type: 'account.channelsDisabled',
    title: 'ntfy and webhooks were turned off',
    body: 'Your password was reset. Check their addresses under Settings, Notifications, and turn on those that are yours.',
    nodeId: null,
    shareRequestId: null,
  });
}
