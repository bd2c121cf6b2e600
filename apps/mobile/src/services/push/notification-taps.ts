import { notificationSchema } from '@sdc/contracts';
import type { NotificationResponse } from 'expo-notifications';
import type { Unsubscribe } from '../observable';
import type { SystemNotifications } from '../platform/app-platform';
import type { PushTarget } from './push-service';

const pushTargetSchema = notificationSchema.pick({ type: true, ruleId: true }).extend({
  // A push transport may drop null fields.
  nodeId: notificationSchema.shape.nodeId.default(null),
  shareRequestId: notificationSchema.shape.shareRequestId.default(null),
});

export function subscribeToTaps(
  notifications: SystemNotifications,
  listener: (target: PushTarget) => void,
): Unsubscribe {
  function handleResponse(response: NotificationResponse | null) {
    if (response === null) return;
    notifications.clearLastNotificationResponse();
    const target = pushTargetSchema.safeParse(response.notification.request.content.data);
    if (target.success) listener(target.data);
  }

  handleResponse(notifications.getLastNotificationResponse());
  const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
