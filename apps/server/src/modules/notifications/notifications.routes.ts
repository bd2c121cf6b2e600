import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { NotificationService } from './notifications.service';

export function registerNotificationRoutes(app: HttpApp, service: NotificationService): void {
  registerEndpoint(app, endpoints.listNotifications, async ({ userId }) => ({
    notifications: await service.listNotifications(userId),
  }));
  registerEndpoint(app, endpoints.markNotificationsRead, ({ userId, body }) =>
    service.markNotificationsRead(userId, body.ids),
  );
}
