import { endpoints, PRODUCT_ID, type ServerInfo } from '@sdc/contracts';
import { SERVER_VERSION } from '../config/config';
import { HealthCheck, type HealthDependencies } from '../health-check';
import type { Platform } from '../platform';
import { registerEndpoint, type HttpApp } from './register-endpoint';

export function registerServerInfoRoutes(
  app: HttpApp,
  { config, ...healthDependencies }: Pick<Platform, 'config'> & HealthDependencies,
): void {
  const healthCheck = new HealthCheck(healthDependencies);
  registerEndpoint(app, endpoints.getHealth, async () => {
    await healthCheck.requireHealth();
    return { status: 'ok' as const };
  });

  const serverInfo: ServerInfo = {
    product: PRODUCT_ID,
    version: SERVER_VERSION,
    canSendEmail: config.mail !== null,
    analytics: config.analytics,
  };
  registerEndpoint(app, endpoints.getServerInfo, () => serverInfo);
}
