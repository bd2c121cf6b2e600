import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line per request, after the response. Query, headers and body are never logged. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {
    // requestCompleted() logs the same fields.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      path: request.url.split('?', 1)[0],
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      ip: request.ip,
      userId: request.principal?.userId,
      err: error ?? undefined,
    };
    request.log.info(fields, 'Request completed');
  }
}
