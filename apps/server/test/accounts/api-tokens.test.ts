import { EVENT_CLOSE_CODES, MAX_API_TOKEN_COUNT } from '@sdc/contracts';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/platform/clock';
import {
  formatFutureTime,
  getOutcome,
  insertNodes,
  insertUsers,
  listActivityDetails,
  listNodeIds,
  shareNodes,
} from '../support/sharing-fixtures';
import { createTestNode, waitUntil } from '../support/test-node';
import { startTestServer, TEST_PASSWORD } from '../support/test-server';
import { createTokenClient } from '../support/token-fixtures';

const POWER_WRITE = { deviceName: 'Light', param: 'Power', value: true };

let server, owner, guest;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void ([owner, guest] = await insertUsers(server, 2)));

const createToken = (fields?) => createTokenClient(server, owner, fields);
const writePower = ({ api }, nodeId) =>
  getOutcome(api.createWrite({ params: { nodeId }, body: POWER_WRITE }));

describe('creation', () => {
  it('returns the secret once and stores only its hash', async () => {
    const [nodeId] = await insertNodes(server, owner, 1);
    const expiresAt = formatFutureTime(server, DAY_MS);
    const body = { name: ' Grafana  2 ', scopes: ['read'], nodeIds: [nodeId, nodeId], expiresAt };

    const { token, ...apiToken } = await owner.api.createApiToken({ body });

    expect(token).toMatch(/^sdc_[\da-f]{60}$/);
    expect(apiToken).toMatchObject({ name: 'Grafana 2', nodeIds: [nodeId], expiresAt });
    expect(await owner.api.listApiTokens()).toEqual({ tokens: [apiToken] });
    expect(await owner.api.getApiToken({ params: apiToken })).toEqual(apiToken);
    expect(await guest.api.listApiTokens()).toEqual({ tokens: [] });
    const { rows } = await server.pool.query(
      `select api_tokens::text as text, token_hash = sha256($1) as "isHash" from api_tokens`,
      [token],
    );
    expect(rows).toEqual([{ text: expect.not.stringContaining(token.slice(4, 20)), isHash: true }]);
  });

  it.each([
    ['no scope', { scopes: [] }, 'invalid_request'],
    ['an unknown scope', { scopes: ['manage'] }, 'invalid_request'],
    ['an empty node list', { nodeIds: [] }, 'invalid_request'],
    ['an expiry in the past', { expiresAt: '2020-01-01T00:00:00Z' }, 'invalid_request'],
    ['the firmware scope of an ordinary user', { scopes: ['read', 'firmware'] }, 'forbidden'],
    ['a node list for firmware', { scopes: ['firmware'], nodeIds: ['node'] }, 'invalid_request'],
    ['a node without access', { nodeIds: ['unknown'] }, 'forbidden'],
  ])('refuses %s', async (_description, fields, expectedCode) => {
    expect(await getOutcome(createToken(fields))).toBe(expectedCode);
    expect(await owner.api.listApiTokens()).toEqual({ tokens: [] });
  });

  it('limits the tokens of a user, also under concurrent requests', async () => {
    await server.pool.query(
      `insert into api_tokens (user_id, token_hash, name, scopes, created_at)
      select $1, int4send(number), 'Old', '{read}', now() from generate_series(2, $2) as number`,
      [owner.id, MAX_API_TOKEN_COUNT],
    );
    const outcomes = await Promise.all([createToken(), createToken()].map(getOutcome));
    expect(outcomes.sort()).toEqual(['invalid_request', 'ok']);
  });
});

describe('use', () => {
  it('is recorded for requests and for an open socket', async () => {
    const apiToken = await createToken();
    const getLastUse = async () => (await owner.api.listApiTokens()).tokens[0].lastUsedAt;
    expect(await getLastUse()).toBeNull();

    await apiToken.api.listNodes();
    expect(await getLastUse()).toBe(formatFutureTime(server, 0));

    await apiToken.connectEvents();
    server.clock.jumpTime(MINUTE_MS);
    await waitUntil(async () => expect(await getLastUse()).toBe(formatFutureTime(server, 0)));
  });

  it('refuses a truncated secret', async () => {
    const { token } = await createToken();
    const api = server.createApi(() => token.slice(0, -1));
    expect(await getOutcome(api.listNodes())).toBe('unauthenticated');
  });

  it('names the token in the activity of its write', async () => {
    const { nodeId } = await createTestNode(server, owner);
    const apiToken = await createToken({ name: 'Node-RED' });

    await writePower(apiToken, nodeId);

    const source = { type: 'apiToken', id: apiToken.id, name: 'Node-RED' };
    const expectedDetail = { type: 'param.changed', ...POWER_WRITE, source };
    await waitUntil(async () =>
      expect(await listActivityDetails(owner)).toContainEqual(expectedDetail),
    );
  });

  it('shares no cached grant with a session or with another token', async () => {
    const { nodeId } = await createTestNode(server, owner);
    const otherNodeToken = await createToken({ nodeIds: await insertNodes(server, owner, 1) });

    expect(await writePower(await createToken(), nodeId)).toBe('ok');
    expect(await writePower(otherNodeToken, nodeId)).toBe('forbidden');
    expect(await writePower(owner, nodeId)).toBe('ok');
    expect(await writePower(otherNodeToken, nodeId)).toBe('forbidden');
  });

  it('decides each assignment of a write group', async () => {
    const [node, otherNode] = await Promise.all([0, 1].map(() => createTestNode(server, owner)));
    const { nodeId } = node;
    const apiToken = await createToken({ nodeIds: [nodeId] });
    const writes = [
      { nodeId, ...POWER_WRITE },
      { nodeId, deviceName: 'System', param: 'Reboot', value: true },
      { nodeId: otherNode.nodeId, ...POWER_WRITE },
    ];

    const { results } = await apiToken.api.createWriteGroup({ body: { writes } });

    expect(results.map(({ error }) => error?.code)).toEqual([undefined, 'forbidden', 'forbidden']);
    await waitUntil(() => expect(node.receivedWrites).toEqual([{ Light: { Power: true } }]));
  });

  it("follows its user's access as that begins and ends", async () => {
    const apiToken = await createToken();
    const client = await apiToken.connectEvents();
    const { nodeId } = await createTestNode(server, guest);

    await shareNodes(guest, owner, [nodeId]);
    await client.waitForEvent('node.updated');
    expect(await writePower(apiToken, nodeId)).toBe('ok');

    await guest.api.removeShare({ params: { nodeId, userId: owner.id } });
    await client.waitForEvent('node.removed');
    expect(await writePower(apiToken, nodeId)).toBe('forbidden');
    expect(await listNodeIds(apiToken)).toEqual([]);
  });
});

describe('end', () => {
  const LIFETIME_MS = 5000;

  async function resetPassword({ email }) {
    await server.api.requestPasswordReset({ body: { email } });
    const code = await server.mailbox.takeCode(email);
    await server.api.confirmPasswordReset({ body: { email, code, password: 'new password 2' } });
  }

  it.each([
    ['revocation', ({ id }) => owner.api.revokeApiToken({ params: { id } })],
    ['expiry', () => server.clock.jumpTime(LIFETIME_MS)],
    ['a password reset', () => resetPassword(owner)],
    ['account deletion', () => owner.api.deleteAccount({ body: { password: TEST_PASSWORD } })],
  ])('follows %s at once, also on an open socket', async (_cause, endToken) => {
    const apiToken = await createToken({ expiresAt: formatFutureTime(server, LIFETIME_MS) });
    const client = await apiToken.connectEvents();
    const otherClient = await (await createTokenClient(server, guest)).connectEvents();

    await endToken(apiToken);

    expect(await getOutcome(apiToken.api.listNodes())).toBe('unauthenticated');
    expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
    await otherClient.exchangePing();
  });

  it('does not follow a password change or a sign-out', async () => {
    const apiToken = await createToken();
    const body = { currentPassword: TEST_PASSWORD, newPassword: 'new password 2' };
    await owner.api.changePassword({ body });
    await owner.api.signOut();
    expect(await getOutcome(apiToken.api.listNodes())).toBe('ok');
  });
});

it('marks the routes that are open to tokens in the OpenAPI document', async () => {
  const { paths } = await (await server.sendRequest('/api/openapi.json')).json();
  expect(paths['/api/writes'].post.security).toContainEqual({ apiToken: ['control'] });
  expect(paths['/api/account/tokens'].post.security).toEqual([{ accessToken: [] }]);
});
