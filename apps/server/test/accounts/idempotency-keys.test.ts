import { afterAll, beforeAll, expect, it } from 'vitest';
import { getOutcome, insertUsers } from '../support/sharing-fixtures';
import { startTestServer } from '../support/test-server';
import { createTokenClient } from '../support/token-fixtures';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const listChannels = async (api) => (await api.listChannels()).channels;

it.each([
  [
    'createApiToken',
    { name: 'Script', scopes: ['read'] },
    async (api) => (await api.listApiTokens()).tokens,
  ],
  [
    'createInvitation',
    { includesAllNodes: true },
    async (api) => (await api.listInvitations()).invitations,
  ],
  ['createChannel', { type: 'webhook', url: 'https://hooks.invalid/a' }, listChannels],
  ['createChannel', { type: 'ntfy', url: 'https://ntfy.invalid/a' }, listChannels],
])('%s with %j keeps one object per user and key', async (name, fields, listObjects) => {
  const [user, otherUser] = await insertUsers(server, 2);
  const createObject = ({ api }, idempotencyKey?) =>
    api[name]({ body: { ...fields, idempotencyKey } });

  await Promise.all([user, user, user, otherUser].map((caller) => createObject(caller, 'a')));
  expect(await listObjects(user.api)).toHaveLength(1);
  expect(await listObjects(otherUser.api)).toHaveLength(1);

  for (const idempotencyKey of ['b', undefined, undefined])
    await createObject(user, idempotencyKey);
  expect(await listObjects(user.api)).toHaveLength(4);
});

it('invalidates the secret of the earlier response', async () => {
  const [user] = await insertUsers(server, 1);
  const idempotencyKey = 'a';
  const createToken = () => createTokenClient(server, user, { idempotencyKey });
  const tokens = [await createToken(), await createToken()];
  const tokenOutcomes = tokens.map(({ api }) => getOutcome(api.listNodes()));
  expect(await Promise.all(tokenOutcomes)).toEqual(['unauthenticated', 'ok']);

  const body = { includesAllNodes: true, idempotencyKey };
  const createInvitation = () => user.api.createInvitation({ body });
  const invitations = [await createInvitation(), await createInvitation()];
  const previewOutcomes = invitations.map(({ token }) =>
    getOutcome(server.api.previewInvitation({ body: { token } })),
  );
  expect(await Promise.all(previewOutcomes)).toEqual(['forbidden', 'ok']);
});
