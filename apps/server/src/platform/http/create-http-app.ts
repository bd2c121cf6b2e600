import { fastify } from 'fastify';
import type { Platform } from '../platform';
import { registerApiReference } from './api-reference';
import { registerAuthentication, type AccessTokenAuthenticator } from './authentication';
import { sendClientError } from './client-error-handler';
import { registerConnectionLimits } from './connection-limits';
import { sendError, throwRouteNotFound } from './error-handler';
import { registerJsonBodyParser } from './json-body-parser';
import { registerMetrics } from './metrics';
import type { HttpApp } from './register-endpoint';
import { RequestLogController } from './request-log';
import { RequestScheduler } from './request-scheduler';
import { createSecurityHeaderSetter, registerHttpsRedirect } from './security-headers';
import { registerServerInfoRoutes } from './server-info.routes';
import { registerWebApp } from './web-app';

const MAX_BODY_BYTE_COUNT = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
/** Ends a response that the client does not read. */
const INACTIVITY_TIMEOUT_MS = 60_000;

export interface RouteAddress {
  method: string;
  url: string;
}

/** Creates the app with the behaviour that all routes share, and the routes that belong to no module. */
export async function createHttpApp(
  { bulkScheduler, clock, config, eventBus, logger, metrics, pool }: Platform,
  authenticateAccessToken: AccessTokenAuthenticator,
): Promise<{ app: HttpApp; routes: RouteAddress[] }> {
  const loggerInstance: HttpApp['log'] = logger;
  const setSecurityHeaders = createSecurityHeaderSetter(config);
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    exposeHeadRoutes: false,
    // The schemas of the endpoints limit the length of path parameters.
    routerOptions: { maxParamLength: Number.MAX_SAFE_INTEGER },
    // No hook runs for these errors, such as a malformed URL.
    frameworkErrors(error, request, reply) {
      setSecurityHeaders(reply, () => sendError(error, request, reply));
    },
    clientErrorHandler: sendClientError,
    // The modules run until the last request has ended, so none has to be refused.
    return503OnClosing: false,
  });
  const routes: RouteAddress[] = [];
  app.addHook('onRoute', ({ method: methods, url }) => {
    // A HEAD route has the hooks and the handler of its GET route.
    for (const method of [methods].flat()) if (method !== 'HEAD') routes.push({ method, url });
  });
  registerConnectionLimits(app, config);
  app.decorate('requestScheduler', new RequestScheduler(bulkScheduler));
  app.addHook('onRequest', (_request, reply, done) => setSecurityHeaders(reply, done));
  app.setErrorHandler(sendError).setNotFoundHandler(throwRouteNotFound);
  registerJsonBodyParser(app);
  registerAuthentication(app, authenticateAccessToken);
  if (config.httpsPort !== null) registerHttpsRedirect(app, config.publicUrl);

  registerServerInfoRoutes(app, { clock, config, eventBus, pool });
  registerApiReference(app);
  if (config.metricsToken !== null) registerMetrics(app, metrics, config.metricsToken);
  if (config.webAppDirectory !== null) await registerWebApp(app, config.webAppDirectory);
  return { app, routes };
}
