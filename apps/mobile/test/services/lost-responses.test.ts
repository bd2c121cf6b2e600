import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { OWNER, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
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
} from './support/test-client';

enableFakeTimers();

const CONFIRMATION = { email: OWNER.email, password: 'new password 1', code: '004217' };

function getOutcome(command) {
  return command.then(
    () => 'ok',
    ({ code }) => code,
  );
}

/** Runs `sendCommand` without a response, and then again with `replyToRetry`. */
async function retryCommand(client, route, replyToRetry, sendCommand) {
  client.routes[route] = failRequest;
  expect(await getOutcome(sendCommand())).toBe('server_unreachable');
  client.routes[route] = replyToRetry;
  return getOutcome(sendCommand());
}

describe.each([
  ['verifySignUp', 'POST /auth/verify', 'signUp', 'signedIn', 0],
  ['confirmPasswordReset', 'POST /auth/reset-confirm', 'reset', 'signedOut', 1],
])('%s', (commandName, route, flow, expectedStatus, expectedSignOutCount) => {
  const refuseCode = () => replyError('invalid_code');
  const sendCommand = () => app.authService[commandName](CONFIRMATION);
  let client, app;
  beforeEach(async () => {
    client = createTestClient({ isBrowser: true });
    app = await client.launchApp();
  });

  it('succeeds on a retry if the unanswered request has used the code', async () => {
    expect(await retryCommand(client, route, refuseCode, sendCommand)).toBe('ok');
    expect(app.getAuthState().status).toBe(expectedStatus);
    expect(client.listRequests('POST /auth/signout')).toHaveLength(expectedSignOutCount);
  });

  it('succeeds if the code was used before a reload', async () => {
    const request = { flow, serverUrl: SAMPLE_SERVER_URL, email: OWNER.email };
    app.pendingCodeStore.setPendingCode({ ...request, sentAtMs: Date.now() });
    await advanceTime();
    app = await client.launchApp();
    client.routes[route] = refuseCode;
    expect(await getOutcome(sendCommand())).toBe('ok');
  });

  it('reports a wrong code, and tries a sign-in only on a retry', async () => {
    client.routes['POST /auth/signin'] = () => replyError('invalid_credentials');
    client.routes[route] = refuseCode;
    expect(await getOutcome(sendCommand())).toBe('invalid_code');
    expect(client.listRequests('POST /auth/signin')).toEqual([]);

    expect(await retryCommand(client, route, refuseCode, sendCommand)).toBe('invalid_code');
  });
});

it.each([
  ['new', 'ok'],
  ['another', 'incorrect_password'],
])('retries a password change while the server has the %s password', async (password, outcome) => {
  const { client, app } = await launchConnectedApp();
  const checkPassword = ({ body }) =>
    body.currentPassword === password ? replyEmpty() : replyError('incorrect_password');
  expect(
    await retryCommand(client, 'POST /api/account/password', checkPassword, () =>
      app.authService.changePassword({ currentPassword: 'old', newPassword: 'new' }),
    ),
  ).toBe(outcome);
});

describe('deleteAccount', () => {
  const ROUTE = 'POST /api/account/deletion';
  const DELETED_STATE = { status: 'signedOut', isSessionExpired: false, isAccountDeleted: true };
  const deleteAccount = () => app.authService.deleteAccount({ password: 'password1' });
  let client, app;
  beforeEach(async () => void ({ client, app } = await launchConnectedApp()));

  async function revokeSession() {
    client.routes['POST /auth/refresh'] = () => replyError('unauthenticated');
    client.routes['GET /api/account/sessions'] = () => replyError('unauthenticated');
    await getOutcome(app.authService.listSessions());
  }

  it('reports the deletion if the session ends after the response was lost', async () => {
    client.routes[ROUTE] = failRequest;
    expect(await getOutcome(deleteAccount())).toBe('server_unreachable');
    await revokeSession();
    expect(app.getAuthState()).toMatchObject(DELETED_STATE);
  });

  it('reports the deletion if the session ends before the response is lost', async () => {
    const timeout = createDeferred();
    client.routes[ROUTE] = () => timeout.promise.then(failRequest);
    const outcome = getOutcome(deleteAccount());
    await revokeSession();
    timeout.resolve();
    expect(await outcome).toBe('ok');
    expect(app.getAuthState()).toMatchObject(DELETED_STATE);
  });

  it('reports no deletion if the session has outlasted the request', async () => {
    client.routes[ROUTE] = failRequest;
    await getOutcome(deleteAccount());
    jest.setSystemTime(Date.now() + ACCESS_TOKEN_MAX_AGE_MS);
    await app.authService.listSessions();
    await revokeSession();
    expect(app.getAuthState()).toEqual({ status: 'signedOut', user: null, isSessionExpired: true });
  });
});

describe('a deletion that the server forbids', () => {
  const refuseAccess = () => replyError('forbidden');

  it('succeeds only as the retry of an unanswered one', async () => {
    const { client, app } = await launchConnectedApp([buildLightNode({ id: 'node-1' })]);
    const route = 'DELETE /api/nodes/node-1';
    const removeNode = () => app.nodeStore.removeNode('node-1');
    client.routes[route] = refuseAccess;
    expect(await getOutcome(removeNode())).toBe('forbidden');

    expect(await retryCommand(client, route, refuseAccess, removeNode)).toBe('ok');
  });

  it.each([
    ['revokeSession', 'sessions'],
    ['revokeApiToken', 'tokens'],
  ])('succeeds for %s, whose object has already ended', async (commandName, collection) => {
    const { client, app } = await launchConnectedApp();
    client.routes[`DELETE /api/account/${collection}/ended`] = refuseAccess;
    expect(await getOutcome(app.authService[commandName]('ended'))).toBe('ok');
  });
});
