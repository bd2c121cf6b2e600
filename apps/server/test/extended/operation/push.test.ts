import { expect, it } from 'vitest';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTenant, RECOVERY_POLL_OPTIONS } from '../faults/fault-fixtures';

const bundle = useServerBundle();
const PUSH_TOKENS = ['OtherProject', 'phone', 'tablet'].map((name) => `ExponentPushToken[${name}]`);

/** Raises an alert for a user with three phones, whose requests fail with `failures`. */
async function raiseAlert(failures: (number | string)[]) {
  const server = await startServerProcess(bundle);
  const { pushServer } = server;
  const { owner, node } = await createTenant(server);
  const sessions = [owner, await server.signIn(owner), await server.signIn(owner)];
  for (const [index, pushToken] of PUSH_TOKENS.entries()) {
    await sessions[index].api.setPushToken({ body: { pushToken } });
    pushServer.failuresByToken.set(pushToken, failures[index]);
  }
  await node.publishMessage('alert', { 'esp.alert.str': 'Leak' });
  const countRows = async (source) => (await server.pool.query(`select from ${source}`)).rowCount;
  const waitForJobCount = (jobCount: number) =>
    expect.poll(() => countRows(`jobs where type = 'push'`), RECOVERY_POLL_OPTIONS).toBe(jobCount);
  await expect.poll(() => new Set(pushServer.failedTokens).size).toBe(failures.length);
  await waitForJobCount(failures.length);
  const listRecipients = () => pushServer.messages.map(({ to }) => to).toSorted();
  return { server, pushServer, sessions, listRecipients, waitForJobCount };
}

it('delivers an alert to the phones of two Expo projects', async () => {
  const { pushServer, listRecipients } = await raiseAlert([]);

  expect(listRecipients()).toEqual(PUSH_TOKENS);
  expect(pushServer.messages[0]).toMatchObject({ body: 'Leak', channelId: 'default' });
});

it('repeats only the failed messages, also after a crash', async () => {
  const { server, pushServer, listRecipients, waitForJobCount } = await raiseAlert([503, 'reset']);
  expect(listRecipients()).toEqual(PUSH_TOKENS.slice(2));

  const { stdout } = await server.stopProcess('SIGKILL');
  pushServer.failuresByToken.clear();
  await server.startProcess();

  await waitForJobCount(0);
  expect(listRecipients()).toEqual(PUSH_TOKENS);
  expect(stdout).not.toContain('ExponentPushToken');
});

it('stops during a request, and repeats no message for a phone that has signed out', async () => {
  const scenario = await raiseAlert([503, 503]);
  const { server, pushServer, sessions, listRecipients, waitForJobCount } = scenario;
  pushServer.failuresByToken.set(PUSH_TOKENS[1], 'silence');
  pushServer.failedTokens.length = 0;
  await expect.poll(() => pushServer.failedTokens).toContain(PUSH_TOKENS[1]);

  await sessions[0].api.signOut();
  expect(await server.stopProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
  pushServer.failuresByToken.clear();
  await server.pool.query('update jobs set due_at = now()');
  await server.startProcess();

  await waitForJobCount(0);
  expect(listRecipients()).toEqual(PUSH_TOKENS.slice(1));
});

it('removes the push token that a receipt reports as unregistered', async () => {
  const { server, sessions } = await raiseAlert([]);
  await server.stopProcess('SIGTERM');
  await server.pool.query(`update push_tickets set created_at = now() - interval '1 hour'`);
  await server.pool.query(
    `update push_tickets set id = 'DeviceNotRegistered' where push_token = $1`,
    [PUSH_TOKENS[0]],
  );

  await server.startProcess();

  await expect
    .poll(() => Promise.all(sessions.map(async ({ api }) => (await api.getAccount()).pushToken)))
    .toEqual([null, ...PUSH_TOKENS.slice(1)]);
});
