import { hash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, type Registry } from 'prom-client';
import { ServiceError } from '../errors';
import { readBearerToken } from './authentication';

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Adds process and request metrics to `registry`, and serves it to the bearer of `metricsToken`. */
export function registerMetrics(app: FastifyInstance, registry: Registry, metricsToken: string) {
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'sdc_http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  app.get('/metrics', async (request, reply) => {
    if (!timingSafeEqual(hashToken(readBearerToken(request)), hashToken(metricsToken))) {
      throw new ServiceError('unauthenticated', 'Bearer token does not match METRICS_TOKEN');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
