import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { OfflineAlertService } from './offline-alerts.service';

export function registerAlertRoutes(app: HttpApp, service: OfflineAlertService): void {
  registerEndpoint(app, endpoints.setOfflineAlert, ({ userId, params, body }) =>
    service.setOfflineAlert({ userId, ...params, ...body }),
  );
}
