import { runTransaction } from '../../platform/database/transaction';
import type { Platform } from '../../platform/platform';
import type { NotificationService } from '../notifications';
import type { NodeViewService } from '../state';
import { MAX_DAILY_SAMPLE_COUNT } from './sample-quota';

const NOTIFICATION_TYPE = 'node.historyLimited';

interface QuotaNotificationDependencies extends Pick<Platform, 'database'> {
  nodeViewService: NodeViewService;
  notificationService: NotificationService;
}

/** Does nothing while an earlier notification is stored, since a fast node exceeds it every day. */
export async function notifyOwnerOfQuota(
  { database, nodeViewService, notificationService }: QuotaNotificationDependencies,
  nodeId: string,
): Promise<void> {
  const owner = await database
    .selectFrom('nodeAccesses')
    .select('userId')
    .where('nodeId', '=', nodeId)
    .where('role', '=', 'primary')
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('notifications')
            .whereRef('notifications.userId', '=', 'nodeAccesses.userId')
            .where('notifications.nodeId', '=', nodeId)
            .where('type', '=', NOTIFICATION_TYPE),
        ),
      ),
    )
    .executeTakeFirst();
  if (owner === undefined) return;
  const { userId } = owner;
  const { name } = await nodeViewService.getNode({ userId, nodeId });
  await runTransaction(database, (scope) =>
    notificationService.notifyUsers(scope, [userId], {
      type: NOTIFICATION_TYPE,
      title: `${name} reports very often`,
      body: `After ${MAX_DAILY_SAMPLE_COUNT.toLocaleString('en')} readings in a day, its history keeps only the average, low and high of every 5 minutes. To keep each reading, make it report less often.`,
      nodeId,
      shareRequestId: null,
    }),
  );
}
