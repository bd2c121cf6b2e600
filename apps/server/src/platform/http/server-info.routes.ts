import { endpoints, PRODUCT_ID, type ServerInfo } from '@sdc/contracts';
import { SERVER_VERSION } from '../config/config';
import { ServiceError } from '../errors';
import type { Platform } from '../platform';
import { registerEndpoint, type HttpApp } from './register-endpoint';

export function registerServerInfoRoutes(
  app: HttpApp,
  { config, pool }: Pick<Platform, 'config' | 'pool'>,
): void {
  registerEndpoint(app, endpoints.getHealth, async () => {
    try {
      await pool.query('SELECT');
    } catch (error) {
      throw new ServiceError('service_unavailable', 'Database is unavailable', { cause: error });
    }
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
