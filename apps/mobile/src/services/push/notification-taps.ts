import { notificationSchema } from '@sdc/contracts';
import * as Notifications from 'expo-notifications';
import type { Unsubscribe } from '../observable';
import type { PushTarget } from './push-service';

const pushTargetSchema = notificationSchema.pick({ type: true }).extend({
  // A push transport may drop null fields.
  nodeId: notificationSchema.shape.nodeId.default(null),
  shareRequestId: notificationSchema.shape.shareRequestId.default(null),
});

export function subscribeToTaps(listener: (target: PushTarget) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (response === null) return;
    Notifications.clearLastNotificationResponse();
    const target = pushTargetSchema.safeParse(response.notification.request.content.data);
    if (target.success) listener(target.data);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
