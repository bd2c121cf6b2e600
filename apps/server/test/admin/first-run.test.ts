import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/platform/logger';
import { startServer } from '../../src/start-server';
import { getOutcome } from '../support/sharing-fixtures';
import { startTestServer, TEST_PASSWORD } from '../support/test-server';

async function startNewServer(options?) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  const token = new URL(server.firstRunUrl!).hash.slice(1);
  const completeFirstRun = (fields = {}) => {
    const body = {
      token,
      email: 'admin@example.com',
      password: TEST_PASSWORD,
      signupPolicy: 'invitedOnly' as const,
    };
    return getOutcome(server.api.completeFirstRun({ body: { ...body, ...fields } }));
  };
  return { server, token, completeFirstRun };
}

it('appoints one of several visitors, and nobody without the link', async () => {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => void logLines.push(line) });
  const { server, token, completeFirstRun } = await startNewServer({ logger });
  const otherProcess = await startServer(server.config);
  await otherProcess.stop();
  expect(otherProcess.firstRunUrl).toBe(server.firstRunUrl);
  for (const wrongToken of ['', token.slice(1), (await startNewServer()).token]) {
    expect(await completeFirstRun({ token: wrongToken })).toBe('forbidden');
  }

  const emails = ['a', 'b', 'c'].map((name) => `${name}@example.com`);
  const outcomes = await Promise.all(emails.map((email) => completeFirstRun({ email })));

  expect(outcomes.toSorted()).toEqual(['forbidden', 'forbidden', 'ok']);
  const { rows } = await server.pool.query('select email, is_admin from users');
  expect(rows).toEqual([{ email: emails[outcomes.indexOf('ok')], is_admin: true }]);
  expect(await server.api.getFirstRun()).toEqual({ isPending: false });
  expect(logLines.join()).not.toContain(token);
  const laterProcess = await startServer(server.config);
  await laterProcess.stop();
  expect(laterProcess.firstRunUrl).toBeNull();
});

it('promotes an existing account by its password, and then applies the policy', async () => {
  const { server, completeFirstRun } = await startNewServer();
  const operator = await server.createUser('admin@example.com');
  const stranger = { email: 'stranger@example.com', password: TEST_PASSWORD };
  await server.api.signUp({ body: stranger });
  const code = await server.mailbox.takeCode(stranger.email);

  expect(await completeFirstRun({ password: 'another password 2' })).toBe('incorrect_password');
  expect(await completeFirstRun({ email: ' Admin@Example.com' })).toBe('ok');

  expect(await operator.api.getAccount()).toMatchObject({ isAdmin: true });
  expect(await getOutcome(server.api.signUp({ body: stranger }))).toBe('signup_not_allowed');
  expect(await getOutcome(server.api.verifySignUp({ body: { ...stranger, code } }))).toBe(
    'signup_not_allowed',
  );
  await operator.api.setSignupPolicy({ body: { signupPolicy: 'open' } });
  expect(await getOutcome(server.createUser())).toBe('ok');
});
