import { TLSSocket } from 'node:tls';
import type { FastifyInstance } from 'fastify';

/** Redirects every unencrypted request to `publicUrl`. */
export function registerHttpsRedirect(app: FastifyInstance, publicUrl: string): void {
  app.addHook('onRequest', ({ socket, url }, reply, done) => {
    if (socket instanceof TLSSocket) done();
    else reply.redirect(publicUrl + (url.startsWith('/') ? url : '/'), 308);
  });
}
