import { HTTP_STATUS_BY_ERROR_CODE } from '@sdc/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  isDatabaseUnavailableError,
  isForeignKeyViolation,
  isUnstorableTextError,
} from '../database/database-errors';
import { ServiceError } from '../errors';

type HttpError = Error & { statusCode?: number };

export function convertError(error: HttpError, request: FastifyRequest): ServiceError {
  if (error instanceof ServiceError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ServiceError('payload_too_large', `${message}: maxByteCount=${bodyLimit}`);
  }
  if (statusCode === 415) {
    return new ServiceError(
      'unsupported_media_type',
      `Content-Type must be application/json: contentType=${request.headers['content-type'] ?? 'none'}`,
    );
  }
  if (statusCode < 500) return new ServiceError('invalid_request', message);
  if (isUnstorableTextError(error)) {
    return new ServiceError('invalid_request', 'Text must not contain the character U+0000');
  }
  if (isForeignKeyViolation(error)) {
    return new ServiceError(
      'forbidden',
      `The user or node was deleted during the request: requestId=${request.id}`,
    );
  }
  return isDatabaseUnavailableError(error)
    ? new ServiceError('service_unavailable', `Database is unavailable: requestId=${request.id}`)
    : new ServiceError('internal_error', `Unexpected error: requestId=${request.id}`);
}

export function sendError(error: HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const serviceError = convertError(error, request);
  const { code, message, retryAfterMs } = serviceError;
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) request.log[status === 500 ? 'error' : 'warn']({ err: error }, message);
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.max(1, Math.ceil(retryAfterMs / 1000)));
  }
  // A handler that fails while preparing a download has already set headers for the file.
  reply.removeHeader('content-disposition').type('application/json');
  reply.code(status).send(serviceError.formatResponse());
}

export function throwRouteNotFound({ method, url }: FastifyRequest): never {
  throw new ServiceError('route_not_found', `Route not found: method=${method}, url=${url}`);
}
