import { TLSSocket } from 'node:tls';
import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config/config';

/** Bluetooth is allowed for the own origin by default; browsers without it warn about its name. */
const PERMISSIONS_POLICY = 'camera=(self), microphone=(), geolocation=(self)';

export function createSecurityHeaderSetter(config: Config) {
  const isHttps = config.publicUrl.startsWith('https:');
  const analyticsOrigins = config.analytics ? [new URL(config.analytics.posthogHost).origin] : [];
  // @fastify/helmet would build this middleware again for every request.
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks plain HTTP on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // 'self' includes the WebSocket on the same host.
        connectSrc: ["'self'", ...analyticsOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    // Browsers report these three as errors on an insecure origin.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
  // A hijacked reply sends only the headers of the raw response.
  return ({ request, raw }: FastifyReply, done: () => void) => {
    raw.setHeader('permissions-policy', PERMISSIONS_POLICY);
    setHelmetHeaders(request.raw, raw, done);
  };
}

/** Redirects every unencrypted request to `publicUrl`. */
export function registerHttpsRedirect(app: FastifyInstance, publicUrl: string): void {
  app.addHook('onRequest', ({ socket, url }, reply, done) => {
    if (socket instanceof TLSSocket) done();
    else reply.redirect(publicUrl + (url.startsWith('/') ? url : '/'), 308);
  });
}
