import { errorCodes, type FastifyInstance } from 'fastify';
import { ServiceError } from '../errors';
import { findExceededJsonLimit } from '../json-limits';

/**
 * Replaces Fastify's parsers, which refuse the key `__proto__` and limit only the size. Accepting
 * only JSON also means that a form on another site cannot post to the API.
 */
export function registerJsonBodyParser(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (_, body, done) => {
    // trim() also removes a byte order mark.
    const text = body.toString().trim();
    const exceededLimit = findExceededJsonLimit(text);
    if (exceededLimit !== null) {
      done(new ServiceError('invalid_request', `body: JSON exceeds a limit: ${exceededLimit}`));
      return;
    }
    let value: unknown;
    try {
      value = text === '' ? undefined : JSON.parse(text);
    } catch {
      // The message of the SyntaxError quotes the body, which may hold a password.
      done(new ServiceError('invalid_request', `body: Invalid JSON: bodyLength=${text.length}`));
      return;
    }
    done(null, value);
  });
  // Clients such as axios and `curl -d ''` declare a form type for a POST without a body.
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_, body, done) => {
    done(body.length === 0 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
  });
}
