import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { HTTP_STATUS_BY_ERROR_CODE } from '@sdc/contracts';
import type { ConnectionError } from 'fastify';
import { ServiceError } from '../errors';

function convertClientError({ code, message }: ConnectionError): ServiceError {
  if (code === 'HPE_HEADER_OVERFLOW') {
    return new ServiceError('headers_too_large', `${message}: maxByteCount=${maxHeaderSize}`);
  }
  const isTimeout = code === 'ERR_HTTP_REQUEST_TIMEOUT';
  return new ServiceError(isTimeout ? 'request_timeout' : 'invalid_request', message);
}

/** Answers a request that Node's HTTP parser has refused, for which there is no reply object. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const serviceError = convertClientError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[serviceError.code];
    const body = JSON.stringify(serviceError.formatResponse());
    const headLines = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
      'Connection: close',
      'Content-Type: application/json',
      'X-Content-Type-Options: nosniff',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write([...headLines, '', body].join('\r\n'));
  }
  socket.destroy();
}
