import proxy from '@fastify/http-proxy';
import { endpoints, type ClaimReadiness } from '@sdc/contracts';
import Fastify from 'fastify';
import { registerSimulatorRoutes } from '../simulator/http/simulator-routes';
import type { Simulator } from '../simulator/simulator';

interface GatewayOptions {
  host: string;
  port: number;
  serverUrl: string;
  /** Without it, the server also serves the app. */
  metroUrl?: string;
  simulator: Simulator;
  mqttAddress: Omit<ClaimReadiness, 'problems'>;
}

/** Serves the app, the API and the simulator from one origin, as cookies require. */
export async function startGateway({
  host,
  port,
  serverUrl,
  metroUrl,
  simulator,
  mqttAddress,
}: GatewayOptions) {
  const gateway = Fastify({ forceCloseConnections: true });
  await gateway.register(registerSimulatorRoutes, { simulator });

  // Simulated boards are built for this port and CA, so stock firmware's limits do not apply.
  gateway.get(endpoints.getClaimReadiness.path, (): ClaimReadiness => ({
    ...mqttAddress,
    problems: [],
  }));

  for (const prefix of metroUrl ? ['/api', '/auth'] : ['']) {
    await gateway.register(proxy, {
      upstream: serverUrl,
      prefix,
      rewritePrefix: prefix,
      websocket: true,
    });
  }
  if (metroUrl) {
    await gateway.register(proxy, {
      upstream: metroUrl,
      websocket: true,
      // Metro refuses an Origin header that differs from its own address.
      replyOptions: { rewriteRequestHeaders: (_request, { origin, ...headers }) => headers },
    });
  }
  await gateway.listen({ host, port });
  return { stop: () => gateway.close() };
}
