import type { Readable } from 'node:stream';
import type { Endpoint, EndpointResult, ParsedEndpointInput } from '@sdc/contracts';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../actor';
import { authenticateRequest, type Principal } from './authentication';
import type { ResponseChunks } from './request-scheduler';
import { parseRequestPart } from './request-validation';

export type HttpApp = FastifyInstance;

/** A route that is open to API tokens gets no bare `userId`, which would drop a token's limits. */
type CallerContext<Target extends Endpoint> = Target extends { isPublic: true }
  ? unknown
  : { actor: Actor } & (Target extends { tokenScope: string } ? unknown : Principal);

type EndpointContext<Target extends Endpoint> = ParsedEndpointInput<Target> &
  CallerContext<Target> & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

/** Chunks are sent as JSON, unless the handler sets a content type, as it must for a stream. */
type HandlerResult<Target extends Endpoint> =
  Awaited<EndpointResult<Target>> | Readable | ResponseChunks;

/**
 * Adds the route of `endpoint`, with authentication unless it is public. The result of `handler`
 * is checked by the type system only, because validating a large response is expensive.
 */
export function registerEndpoint<Target extends Endpoint>(
  app: HttpApp,
  endpoint: Target,
  handler: (
    context: EndpointContext<Target>,
  ) => HandlerResult<Target> | Promise<HandlerResult<Target>>,
): void {
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    // Uptime monitors send HEAD.
    exposeHeadRoute: endpoint.isPublic ?? false,
    onRequest: endpoint.isPublic ? [] : [(request) => authenticateRequest(request, endpoint)],
    handler: async (request, reply) => {
      // Releases the unknown fields, whose parsed form can occupy megabytes while a request waits.
      request.body = parseRequestPart('body', endpoint.body, request.body);
      // The schemas of `endpoint` produce the parts that EndpointContext derives from them.
      const context = {
        ...request.principal,
        actor: request.principal,
        params: parseRequestPart('params', endpoint.params, request.params),
        query: parseRequestPart('query', endpoint.query, request.query),
        body: request.body,
        request,
        reply,
      } as unknown as EndpointContext<Target>;
      const result = await app.requestScheduler.runHandler(reply, () => handler(context));
      return reply.code(endpoint.successStatus).header('cache-control', 'no-store').send(result);
    },
  });
}
