import { createServerClient } from '@sdc/client';
import { GUEST, OWNER, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
import { ACCESS_TOKEN_MAX_AGE_MS } from '../../src/services/gateway/access-token-provider';
import {
  advanceTime,
  createDeferred,
  createTestClient,
  enableFakeTimers,
  failRequest,
  launchConnectedApp,
  replyEmpty,
  replyError,
  replyJson,
} from './support/test-client';

enableFakeTimers();

const CREDENTIALS = { email: OWNER.email, password: 'password1' };
const expireAccessToken = () => jest.setSystemTime(Date.now() + ACCESS_TOKEN_MAX_AGE_MS);

describe('signing in', () => {
  it('keeps the refresh token only in secure storage on a phone', async () => {
    const { client, app } = await launchConnectedApp();
    expect(app.getAuthState()).toEqual({
      status: 'signedIn',
      user: OWNER,
      serverUrl: SAMPLE_SERVER_URL,
    });
    expect(client.secureStorage.items.get('session')).toContain('refresh-');
    expect(client.dumpStorage()).not.toMatch(/refresh-|access-/);
  });

  it('requests a cookie and stores no token in a browser', async () => {
    const client = createTestClient({ isBrowser: true });
    const app = await client.launchApp();
    await app.authService.verifySignUp({ ...CREDENTIALS, code: '004217' });
    expect(client.listRequests('POST /auth/verify')[0].body).toEqual({
      ...CREDENTIALS,
      code: '004217',
      useCookie: true,
      clientName: 'Test client',
    });
    expect(app.getAuthState().status).toBe('signedIn');
    expect(client.dumpStorage()).not.toMatch(/token|access-/i);
  });

  it('requests only the server info for a visitor who never signed in', async () => {
    const client = createTestClient({ isBrowser: true });
    const app = await client.launchApp();
    await advanceTime(60_000);
    expect(app.getAuthState().status).toBe('signedOut');
    expect(client.requests.map(({ route }) => route)).toEqual(['GET /api/server-info']);
    expect(client.sockets).toEqual([]);
  });

  it('distinguishes an unreachable server from a refusal', async () => {
    const client = createTestClient({ isBrowser: true });
    const app = await client.launchApp();
    client.routes['POST /auth/signin'] = () => replyError('invalid_credentials', 'Wrong password');
    await expect(app.signInAs(OWNER)).rejects.toMatchObject({ userMessage: 'Wrong password' });
    client.isOnline = false;
    await expect(app.signInAs(OWNER)).rejects.toMatchObject({ code: 'server_unreachable' });
  });

  it('aborts a request that exceeds its timeout', async () => {
    jest.useRealTimers();
    const api = createServerClient({
      serverUrl: SAMPLE_SERVER_URL,
      timeoutMs: 1,
      fetch: (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    });
    await expect(api.getHealth()).rejects.toMatchObject({ code: 'server_unreachable' });
  });
});

describe('cold start', () => {
  it.each([{ isBrowser: false }, { isBrowser: true }])(
    'knows the user without the network (%j)',
    async (options) => {
      const client = createTestClient(options);
      await client.launchSignedInApp();
      client.isOnline = false;
      expect((await client.launchApp()).getAuthState().user).toEqual(OWNER);
    },
  );

  it('discards a session that the keychain kept through a reinstall', async () => {
    const { client } = await launchConnectedApp();
    client.storage.items.clear();
    expect((await client.launchApp()).getAuthState().status).toBe('signedOut');
    expect(client.secureStorage.items.size).toBe(0);
  });
});

describe('token refresh', () => {
  it('refreshes once for concurrent refused requests and repeats them', async () => {
    const { client, app } = await launchConnectedApp();
    client.routes['GET /api/account/sessions'] = ({ headers }) =>
      headers.authorization === 'Bearer access-1'
        ? replyError('unauthenticated')
        : replyJson({ sessions: [] });
    const results = await Promise.all([1, 2, 3].map(() => app.authService.listSessions()));
    expect(results).toEqual([[], [], []]);
    expect(client.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('refreshes before the token expires, so that no request is refused', async () => {
    const { client, app } = await launchConnectedApp();
    expireAccessToken();
    await app.authService.listSessions();
    expect(client.listRequests('GET /api/account/sessions')).toMatchObject([
      { headers: { authorization: 'Bearer access-2' } },
    ]);
  });

  it.each([
    ['a network failure', failRequest],
    ['a 500', () => replyError('internal_error')],
    ['a 429', () => replyError('rate_limited')],
    ["a proxy's 401", () => new Response('Authorization required', { status: 401 })],
  ])('stays signed in after %s and recovers', async (_title, reply) => {
    const { client, app } = await launchConnectedApp();
    const replyWithToken = client.routes['POST /auth/refresh'];
    client.routes['POST /auth/refresh'] = jest.fn(replyWithToken).mockImplementationOnce(reply);
    expireAccessToken();
    await expect(app.authService.listSessions()).rejects.toMatchObject({ name: 'ApiError' });
    expect(app.getAuthState().status).toBe('signedIn');
    await expect(app.authService.listSessions()).resolves.toEqual([]);
  });

  it('signs out and removes the account data when the server revokes the session', async () => {
    const { client, app } = await launchConnectedApp();
    client.routes['POST /auth/refresh'] = () => replyError('unauthenticated');
    client.getSocket().emitClose(4401);
    await advanceTime(1000);
    expect(app.getAuthState()).toEqual({ status: 'signedOut', user: null, isSessionExpired: true });
    expect([...client.storage.items.keys()]).toEqual(['server']);
    expect(app.getNodeState()).toEqual(app.nodeStore.state.getInitialState());
  });

  it("ignores a late refusal of the previous user's refresh", async () => {
    const { client, app } = await launchConnectedApp();
    const reply = createDeferred();
    client.routes['POST /auth/refresh'] = jest
      .fn(client.routes['POST /auth/refresh'])
      .mockReturnValueOnce(reply.promise);
    expireAccessToken();
    const request = app.authService.listSessions();
    await app.authService.signOut();
    await app.signInAs(GUEST);
    reply.resolve(replyError('unauthenticated'));
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(app.getAuthState().user).toEqual(GUEST);
  });
});

describe('account operations', () => {
  it.each([
    ['signUp', 'POST /auth/signup', CREDENTIALS, 202],
    ['requestPasswordReset', 'POST /auth/reset-request', { email: OWNER.email }, 202],
    ['confirmPasswordReset', 'POST /auth/reset-confirm', { ...CREDENTIALS, code: '004217' }, 204],
    [
      'changePassword',
      'POST /api/account/password',
      { currentPassword: 'a', newPassword: 'b' },
      204,
    ],
  ])('%s sends %s', async (operation, route, body, status) => {
    const { client, app } = await launchConnectedApp();
    client.routes[route] = () => new Response(null, { status });
    await app.authService[operation](body);
    expect(client.listRequests(route)).toMatchObject([{ body }]);
  });

  it('signs out after account deletion, but not after a wrong password', async () => {
    const { client, app } = await launchConnectedApp();
    client.routes['POST /api/account/deletion'] = ({ body }) =>
      body.password === 'password1' ? replyEmpty() : replyError('incorrect_password');
    await expect(app.authService.deleteAccount({ password: 'wrong' })).rejects.toMatchObject({
      code: 'incorrect_password',
    });
    expect(app.getAuthState().status).toBe('signedIn');
    await app.authService.deleteAccount({ password: 'password1' });
    expect(app.getAuthState()).toMatchObject({ status: 'signedOut', isSessionExpired: false });
  });
});
