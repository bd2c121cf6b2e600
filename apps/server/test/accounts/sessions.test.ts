import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { AuthenticationCache } from '../../src/modules/accounts/authentication-cache';
import { DAY_MS, MINUTE_MS } from '../../src/platform/clock';
import { connectEventClient } from '../support/event-client';
import { createManualClock } from '../support/manual-clock';
import { waitUntil } from '../support/test-node';
import { startTestServer, type TestServer } from '../support/test-server';

const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

describe('tokens', () => {
  it('expires an access token after 30 minutes, and refreshes it concurrently', async () => {
    const user = await server.createUser();
    server.clock.jumpTime(30 * MINUTE_MS - 1000);
    await user.api.getAccount();
    server.clock.jumpTime(1000);
    await expect(user.api.getAccount()).rejects.toMatchObject(UNAUTHENTICATED);

    await Promise.all([user.refreshAccessToken(), user.refreshAccessToken()]);
    await expect(user.api.getAccount()).resolves.toMatchObject({ id: user.id });
  });

  it('expires a refresh token 90 days after its last use, and deletes the session', async () => {
    const user = await server.createUser();
    for (let index = 0; index < 2; index++) {
      server.clock.jumpTime(89 * DAY_MS);
      await user.refreshAccessToken();
    }
    server.clock.jumpTime(90 * DAY_MS);
    await expect(user.refreshAccessToken()).rejects.toMatchObject(UNAUTHENTICATED);
    await expect
      .poll(() => server.pool.query('SELECT FROM sessions'))
      .toMatchObject({ rowCount: 0 });
  });

  it('refuses a missing, unsigned or altered token, and a refresh token', async () => {
    const { accessToken, refreshToken } = await server.createUser();
    const unsignedToken = new UnsecuredJWT(decodeJwt(accessToken)).encode();
    for (const token of ['', unsignedToken, accessToken.slice(0, -4), refreshToken]) {
      const headers = { authorization: `Bearer ${token}` };
      expect((await server.sendRequest('/api/account', { headers })).status).toBe(401);
    }
  });
});

describe('sessions', () => {
  it('signs out only the current session', async () => {
    const user = await server.createUser();
    const otherSession = await server.signIn(user);
    await user.api.signOut();

    await expect(user.api.getAccount()).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(user.refreshAccessToken()).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(otherSession.api.getAccount()).resolves.toMatchObject({ id: user.id });
  });

  it('lists sessions, and lets only their user revoke one', async () => {
    const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    server.clock.jumpTime(1000);
    const { email, password } = user;
    await server.api.signIn({ body: { email, password, clientName: ' Kitchen\0tablet\ud800' } });
    const { sessions } = await user.api.listSessions();
    expect(sessions).toMatchObject([
      { clientName: 'Kitchen tablet', isCurrent: false },
      { clientName: null, isCurrent: true },
    ]);

    const params = { id: sessions[0].id };
    await expect(otherUser.api.revokeSession({ params })).rejects.toMatchObject({ status: 403 });
    await user.api.revokeSession({ params });
    expect(await user.api.listSessions()).toEqual({ sessions: [sessions[1]] });
  });

  it('counts a request and an open socket as use of a session', async () => {
    const user = await server.createUser();
    const tablet = await server.signIn(user);
    async function expectTabletUsedNow() {
      const { sessions } = await user.api.listSessions();
      const lastUsedAt = server.clock.getDate().toISOString();
      expect(sessions.find(({ isCurrent }) => !isCurrent)).toMatchObject({ lastUsedAt });
    }

    server.clock.jumpTime(10 * MINUTE_MS);
    await tablet.api.listNodes();
    await expectTabletUsedNow();

    onTestFinished((await connectEventClient(server, tablet)).close);
    server.clock.jumpTime(10 * MINUTE_MS);
    await waitUntil(expectTabletUsedNow);
  });

  it('keeps one push token per session, and moves a token to its newest session', async () => {
    const [phone, nextUser] = await Promise.all([server.createUser(), server.createUser()]);
    const tablet = await server.signIn(phone);
    const setPushToken = ({ api }, pushToken) => api.setPushToken({ body: { pushToken } });
    const getPushTokens = () =>
      Promise.all(
        [phone, tablet, nextUser].map(async ({ api }) => (await api.getAccount()).pushToken),
      );

    await setPushToken(phone, 'ExpoPushToken[phone]');
    await setPushToken(tablet, 'ExpoPushToken[tablet]');
    expect(await getPushTokens()).toEqual(['ExpoPushToken[phone]', 'ExpoPushToken[tablet]', null]);

    await setPushToken(nextUser, 'ExpoPushToken[phone]');
    await setPushToken(tablet, null);
    expect(await getPushTokens()).toEqual([null, null, 'ExpoPushToken[phone]']);
  });
});

describe('refresh cookie', () => {
  async function signInWithCookie({ email, password }, headers) {
    const response = await server.sendRequest('/auth/signin', {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ email, password, useCookie: true }),
    });
    const [cookie, ...attributes] = response.headers.get('set-cookie').split('; ');
    return { cookie, attributes, body: await response.json() };
  }

  it('replaces the refresh token in the response, and is renewed by a refresh', async () => {
    const { cookie, attributes, body } = await signInWithCookie(await server.createUser());
    expect(body).not.toHaveProperty('refreshToken');
    expect(attributes.sort()).toEqual([
      'HttpOnly',
      'Max-Age=7776000',
      'Path=/auth',
      'SameSite=Strict',
    ]);

    const response = await server.sendRequest('/auth/refresh', {
      method: 'POST',
      headers: { cookie },
    });
    expect(await response.json()).toEqual({ accessToken: expect.any(String) });
    expect(response.headers.get('set-cookie')).toContain(cookie);
  });

  it('loses its session when a new sign-in replaces it', async () => {
    const user = await server.createUser();
    const { cookie: oldCookie } = await signInWithCookie(user);
    const { cookie: newCookie } = await signInWithCookie(user, { cookie: oldCookie });
    const refreshSession = (cookie) =>
      server.sendRequest('/auth/refresh', { method: 'POST', headers: { cookie } });

    expect(await refreshSession(oldCookie)).toHaveProperty('status', 401);
    expect(await refreshSession(newCookie)).toHaveProperty('status', 200);
  });

  it('is cleared by the sign-out of its own session only', async () => {
    const user = await server.createUser();
    const { cookie, body } = await signInWithCookie(user);
    async function signOut({ accessToken }) {
      const headers = { cookie, authorization: `Bearer ${accessToken}` };
      const response = await server.sendRequest('/auth/signout', { method: 'POST', headers });
      return [response.status, response.headers.get('set-cookie')];
    }

    expect(await signOut(user)).toEqual([204, null]);
    expect(await signOut(body)).toEqual([204, expect.stringContaining('Max-Age=0')]);
  });
});

describe('AuthenticationCache', () => {
  const verifiedToken = { principal: { userId: 'u', sessionId: 's' }, expiresAtMs: Infinity };

  it('verifies a token again after 10 seconds', async () => {
    const clock = createManualClock();
    const cache = new AuthenticationCache(clock);
    const verifyToken = vi.fn().mockResolvedValue(verifiedToken);
    for (const durationMs of [0, 9999, 1]) {
      clock.jumpTime(durationMs);
      await cache.getPrincipal('token', verifyToken);
    }
    expect(verifyToken).toHaveBeenCalledTimes(2);
  });

  it('discards a result if a revocation arrived during the verification', async () => {
    const cache = new AuthenticationCache(createManualClock());
    const verifyToken = vi
      .fn()
      .mockResolvedValueOnce(verifiedToken)
      .mockRejectedValue(new Error('revoked'));
    const principal = cache.getPrincipal('token', verifyToken);
    cache.invalidateEntries();
    await expect(principal).rejects.toThrow('revoked');
  });
});
