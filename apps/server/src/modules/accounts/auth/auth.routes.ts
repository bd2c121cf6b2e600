import cookie, { type CookieSerializeOptions } from '@fastify/cookie';
import { endpoints, type SignInResponse } from '@sdc/contracts';
import type { FastifyReply } from 'fastify';
import { HOUR_MS, MINUTE_MS } from '../../../platform/clock';
import { getClientAddress } from '../../../platform/http/client-address';
import { registerEndpoint, type HttpApp } from '../../../platform/http/register-endpoint';
import type { RateLimiterFactory } from '../../../platform/rate-limiter';
import { SESSION_LIFETIME_MS, type SessionService } from '../sessions/sessions.service';
import type { AuthService, NewSession } from './auth.service';

const COOKIE_NAME = 'sdc_refresh_token';
const REQUEST_LIMIT = { name: 'auth-requests', limit: 300, windowMs: MINUTE_MS };
const CODE_MAIL_LIMIT = { name: 'code-mails', limit: 100, windowMs: HOUR_MS };

interface AuthRouteOptions {
  authService: AuthService;
  sessionService: SessionService;
  createRateLimiter: RateLimiterFactory;
  publicUrl: string;
}

/** A Fastify plugin, so that its rate limit and cookie parsing apply only to these routes. */
export async function registerAuthRoutes(app: HttpApp, options: AuthRouteOptions): Promise<void> {
  const { authService, sessionService, createRateLimiter, publicUrl } = options;
  const cookieOptions: CookieSerializeOptions = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    maxAge: SESSION_LIFETIME_MS / 1000,
  };

  function setRefreshCookie(reply: FastifyReply, refreshToken: string): void {
    const secure = publicUrl.startsWith('https:') || reply.request.protocol === 'https';
    reply.setCookie(COOKIE_NAME, refreshToken, { ...cookieOptions, secure });
  }

  async function moveTokenToCookie(
    reply: FastifyReply,
    session: NewSession,
  ): Promise<SignInResponse> {
    const { refreshToken, ...response } = session;
    // Once its cookie is replaced, the browser can no longer end the previous session.
    const replacedToken = reply.request.cookies[COOKIE_NAME];
    if (replacedToken) await sessionService.revokeRefreshToken(replacedToken);
    setRefreshCookie(reply, refreshToken);
    return response;
  }

  const requestLimiter = createRateLimiter(REQUEST_LIMIT);
  const codeMailLimiter = createRateLimiter(CODE_MAIL_LIMIT);
  app.addHook('onRequest', (request) => requestLimiter.consumeQuota(getClientAddress(request)));
  await app.register(cookie);

  registerEndpoint(app, endpoints.signUp, async ({ body, request }) => {
    await codeMailLimiter.consumeQuota(getClientAddress(request));
    await authService.signUp(body);
  });

  registerEndpoint(app, endpoints.verifySignUp, async ({ body, reply }) => {
    const session = await authService.verifySignUp(body);
    return body.useCookie ? moveTokenToCookie(reply, session) : session;
  });

  registerEndpoint(app, endpoints.signIn, async ({ body, request, reply }) => {
    const session = await authService.signIn({ ...body, ipAddress: getClientAddress(request) });
    return body.useCookie ? moveTokenToCookie(reply, session) : session;
  });

  registerEndpoint(app, endpoints.refreshAccessToken, async ({ body, request, reply }) => {
    const cookieToken = request.cookies[COOKIE_NAME];
    const refreshToken = body?.refreshToken ?? cookieToken ?? '';
    const accessToken = await sessionService.refreshAccessToken(refreshToken);
    // The lifetime of the cookie restarts together with that of the session.
    if (refreshToken === cookieToken) setRefreshCookie(reply, refreshToken);
    return { accessToken };
  });

  registerEndpoint(app, endpoints.requestPasswordReset, async ({ body, request }) => {
    await codeMailLimiter.consumeQuota(getClientAddress(request));
    await authService.requestPasswordReset(body.email);
  });

  registerEndpoint(app, endpoints.confirmPasswordReset, ({ body, request }) =>
    authService.confirmPasswordReset({ ...body, ipAddress: getClientAddress(request) }),
  );

  registerEndpoint(app, endpoints.signOut, async ({ userId, sessionId, request, reply }) => {
    // A sign-out made offline arrives late, when the cookie may belong to a newer session.
    const cookieToken = request.cookies[COOKIE_NAME];
    if (cookieToken && (await sessionService.hasRefreshToken(sessionId, cookieToken))) {
      reply.clearCookie(COOKIE_NAME, cookieOptions);
    }
    await sessionService.revokeSession({ userId, sessionId });
  });
}
