import fastifyWebsocket from '@fastify/websocket';
import { EVENTS_PATH } from '@sdc/contracts';
import { Gauge } from 'prom-client';
import type { Modules } from '../create-modules';
import { ConcurrencyLimiter } from '../platform/concurrency-limiter';
import { ServiceError } from '../platform/errors';
import type { HttpApp } from '../platform/http/register-endpoint';
import type { Platform } from '../platform/platform';
import { EventConnection, type ConnectionDependencies } from './event-connection';
import { EventRouter } from './event-router';
import { COMPRESSION_OPTIONS } from './event-socket';

/** The tabs of a browser share one session. */
const MAX_SOCKETS_PER_CREDENTIAL = 32;
const MAX_SOCKETS_PER_USER = 100;
const MAX_CLIENT_MESSAGE_BYTES = 8 * 1024;
const GOING_AWAY_CLOSE_CODE = 1001;

/** The route is public, because a browser cannot add a header; the first message authenticates. */
export async function registerEventRoutes(
  app: HttpApp,
  { bulkScheduler, clock, eventBus, logger, metrics }: Platform,
  { accounts, nodes, state, notifications, sharing, scenes, preferences }: Modules,
): Promise<void> {
  const dependencies: ConnectionDependencies = {
    bulkScheduler,
    clock,
    eventBus,
    logger,
    eventRouter: new EventRouter(eventBus),
    credentialSocketLimiter: new ConcurrencyLimiter(MAX_SOCKETS_PER_CREDENTIAL),
    userSocketLimiter: new ConcurrencyLimiter(MAX_SOCKETS_PER_USER),
    authenticator: accounts.authenticator,
    nodeAccessService: nodes.nodeAccessService,
    nodeConfigService: nodes.nodeConfigService,
    nodeViewService: state.nodeViewService,
    notificationService: notifications.notificationService,
    sceneService: scenes.sceneService,
    preferenceService: preferences.preferenceService,
    shareRequestService: sharing.shareRequestService,
  };
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES, perMessageDeflate: COMPRESSION_OPTIONS },
    errorHandler(error, webSocket, request) {
      request.log.debug({ err: error }, 'WebSocket failed');
      webSocket.terminate();
    },
    preClose(finishHook: () => void) {
      for (const webSocket of app.websocketServer.clients) {
        webSocket.close(GOING_AWAY_CLOSE_CODE);
        // An unresponsive client would otherwise delay the shutdown by 30 s.
        webSocket.terminate();
      }
      app.websocketServer.close(finishHook);
    },
  });
  app.route({
    method: 'GET',
    url: EVENTS_PATH,
    wsHandler(webSocket, request) {
      new EventConnection(webSocket, request.socket, dependencies);
    },
    handler() {
      throw new ServiceError(
        'route_not_found',
        `Route needs a WebSocket upgrade: url=${EVENTS_PATH}`,
      );
    },
  });
  new Gauge({
    name: 'sdc_websocket_connections',
    help: 'Open WebSocket connections.',
    registers: [metrics],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
}
