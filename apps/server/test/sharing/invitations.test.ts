import { hash } from 'node:crypto';
import { INVITATION_LIFETIME_MS, MAX_OPEN_INVITATION_COUNT } from '@sdc/contracts';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/platform/clock';
import {
  formatFutureTime,
  getOutcome,
  insertUsers,
  listNodeIds,
  shareNodes,
} from '../support/sharing-fixtures';
import { startTestServer } from '../support/test-server';
import {
  acceptInvitation,
  addMember,
  ALL_NODES,
  createHousehold,
  createInvitation,
  listNotificationBodies,
} from './invitation-fixtures';

let server;
const logLines: string[] = [];
beforeAll(async () => {
  const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
  server = await startTestServer({ logger });
});
afterAll(() => server.stop());

const previewInvitation = ({ token }) => server.api.previewInvitation({ body: { token } });

it('shows who invites to what, gives access only on acceptance, and tells the inviter', async () => {
  const { owner, guest, nodeIds } = await createHousehold(server);
  await owner.api.updateAccount({ body: { displayName: 'Owner' } });
  await guest.api.updateAccount({ body: { displayName: 'Guest' } });
  const invitation = await createInvitation(owner, {
    nodeIds: [nodeIds[0]],
    accessLevel: 'view',
    label: 'Private note',
  });

  expect(await previewInvitation(invitation)).toEqual({
    inviter: { email: owner.email, displayName: 'Owner' },
    nodes: [{ id: nodeIds[0], name: 'Node 1', deviceNames: [] }],
    nodeCount: 1,
    includesAllNodes: false,
    accessLevel: 'view',
    accessExpiresAt: null,
    email: null,
    expiresAt: invitation.expiresAt,
    signupMethod: 'code',
  });
  expect(await listNodeIds(guest)).toEqual([]);

  await acceptInvitation(guest, invitation);
  expect((await guest.api.listNodes()).nodes).toMatchObject([
    { id: nodeIds[0], access: { role: 'secondary', accessLevel: 'view' } },
  ]);
  expect(await listNotificationBodies(owner)).toEqual([
    `Guest (${guest.email}) accepted access to Node 1.`,
  ]);
  expect(await owner.api.listInvitations()).toEqual({ invitations: [] });
});

it('shows the token once, and neither stores nor logs it', async () => {
  const { owner, guest } = await createHousehold(server);
  const { token, url, ...invitation } = await createInvitation(owner);
  expect(url).toBe(`${server.config.publicUrl}/invite#${token}`);
  const headers = { authorization: `Bearer ${await owner.signAccessToken()}` };
  const response = await server.sendRequest('/api/invitations', { headers });
  expect(await response.json()).toEqual({ invitations: [invitation] });

  const { rows } = await server.pool.query(
    'select token_hash, invitations::text as text from invitations where id = $1',
    [invitation.id],
  );
  expect(rows[0].token_hash).toEqual(hash('sha256', token, 'buffer'));
  await acceptInvitation(guest, { token });
  await getOutcome(acceptInvitation(guest, { token }));
  expect(logLines.join()).toContain('/api/invitations/accept');
  expect(logLines.join() + rows[0].text).not.toContain(token);
});

it.each([
  ['used', ({ otherUser }, invitation) => acceptInvitation(otherUser, invitation)],
  ['cancelled', ({ owner }, { id }) => owner.api.cancelInvitation({ params: { id } })],
  ['expired', () => server.clock.jumpTime(INVITATION_LIFETIME_MS)],
  [
    'of a disabled user',
    ({ owner }) =>
      server.pool.query('update users set is_disabled = true where id = $1', [owner.id]),
  ],
])('refuses a link that is %s', async (_state, closeInvitation) => {
  const household = await createHousehold(server);
  const invitation = await createInvitation(household.owner);
  await closeInvitation(household, invitation);

  await expect(previewInvitation(invitation)).rejects.toMatchObject({ status: 403 });
  await expect(acceptInvitation(household.guest, invitation)).rejects.toMatchObject({
    status: 403,
  });
  expect(await listNodeIds(household.guest)).toEqual([]);
});

it('gives access to one of several people who use a link at the same moment', async () => {
  const { owner, nodeIds } = await createHousehold(server);
  const users = await insertUsers(server, 6);
  const invitation = await createInvitation(owner);

  const outcomes = await Promise.all(
    users.map((user) => getOutcome(acceptInvitation(user, invitation))),
  );

  expect(outcomes.toSorted()).toEqual([...Array(5).fill('forbidden'), 'ok']);
  expect((await owner.api.listMembers()).members).toMatchObject([
    { id: users[outcomes.indexOf('ok')].id, nodeIds },
  ]);
  expect(await listNotificationBodies(owner)).toHaveLength(1);
});

it('stays open after the inviter or a person with another address tries it', async () => {
  const { owner, guest, otherUser, nodeIds } = await createHousehold(server);
  const invitation = await createInvitation(owner, {
    nodeIds,
    email: ` ${guest.email.toUpperCase()} `,
  });

  expect(await getOutcome(acceptInvitation(owner, invitation))).toBe('forbidden');
  expect(await getOutcome(acceptInvitation(otherUser, invitation))).toBe('forbidden');
  expect(await acceptInvitation(guest, invitation)).toEqual({ nodeIds, includesAllNodes: false });
});

it('never changes an existing share', async () => {
  const { owner, guest, nodeIds } = await createHousehold(server);
  await shareNodes(owner, guest, [nodeIds[0]], { accessLevel: 'view' });
  await addMember(owner, guest);

  const { nodes } = await guest.api.listNodes();
  expect(nodes.map(({ access }) => access.accessLevel)).toEqual(['view', 'control']);
});

it('loses a node whose ownership ends, even if the node returns', async () => {
  const { owner, guest, otherUser, nodeIds } = await createHousehold(server);
  const invitation = await createInvitation(owner, { nodeIds });
  const emptiedInvitation = await createInvitation(owner, { nodeIds: [nodeIds[0]] });
  await shareNodes(owner, otherUser, [nodeIds[0]], { kind: 'transfer' });
  await shareNodes(otherUser, owner, [nodeIds[0]], { kind: 'transfer' });

  expect(await getOutcome(acceptInvitation(guest, emptiedInvitation))).toBe('forbidden');
  await acceptInvitation(guest, invitation);
  expect(await listNodeIds(guest)).toEqual([nodeIds[1]]);
});

it('expires no later than the access that it offers', async () => {
  const { owner } = await createHousehold(server);
  const accessExpiresAt = formatFutureTime(server, HOUR_MS);
  const { expiresAt } = await createInvitation(owner, { ...ALL_NODES, accessExpiresAt });
  expect(expiresAt).toBe(accessExpiresAt);
});

it.each([
  {},
  { nodeIds: [] },
  { nodeIds: ['a'], includesAllNodes: true },
  { nodeIds: ['a'], excludedNodeIds: ['a'] },
  { includesAllNodes: true, accessExpiresAt: '2020-01-01T00:00:00Z' },
])('refuses to create %j', async (body) => {
  const [owner] = await insertUsers(server, 1);
  expect(await getOutcome(createInvitation(owner, body))).toBe('invalid_request');
});

it('limits the number of open invitations', async () => {
  const [owner] = await insertUsers(server, 1);
  await server.pool.query(
    `insert into invitations (id, token_hash, inviter_id, excluded_node_ids, access_level, created_at, expires_at)
    select index, int4send(index), $1, '{}', 'view', $2, $2 from generate_series(2, $3) index`,
    [owner.id, formatFutureTime(server, HOUR_MS), MAX_OPEN_INVITATION_COUNT],
  );
  await createInvitation(owner);
  await expect(createInvitation(owner)).rejects.toMatchObject({
    userMessage: 'You have 100 open invitations. Cancel one first.',
  });
});
