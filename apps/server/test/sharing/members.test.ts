import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { HOUR_MS } from '../../src/platform/clock';
import {
  formatFutureTime,
  getOutcome,
  insertNodes,
  listNodeIds,
  requestShare,
  shareNodes,
} from '../support/sharing-fixtures';
import { createTestNode, waitUntil } from '../support/test-node';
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
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createMembership(nodeCount?, body?) {
  const household = await createHousehold(server, nodeCount);
  await addMember(household.owner, household.guest, body);
  return household;
}

describe('a member with all nodes', () => {
  it('gets a node that is added later, on the same terms and until they end', async () => {
    const terms = { accessLevel: 'view', accessExpiresAt: formatFutureTime(server, HOUR_MS) };
    const { owner, guest } = await createMembership(0, { ...ALL_NODES, ...terms });
    const events = await guest.connectEvents();

    const node = await createTestNode(server, owner);
    expect((await events.waitForEvent('node.updated')).node).toMatchObject({
      id: node.nodeId,
      access: terms,
    });

    await node.disconnect();
    server.clock.jumpTime(HOUR_MS);
    const { nodeId } = await createTestNode(server, owner);
    expect((await owner.api.getNode({ params: { nodeId } })).shares).toEqual([]);
    expect(await owner.api.listMembers()).toEqual({ members: [] });
  });

  it.each([
    ['removed', ({ owner }, params) => owner.api.removeShare({ params })],
    ['left', ({ guest }, params) => guest.api.removeShare({ params })],
    [
      'restricted',
      ({ owner }, params) => owner.api.updateShare({ params, body: { accessLevel: 'view' } }),
    ],
  ])('does not regain a %s node when it is reset and added again', async (_state, changeShare) => {
    const household = await createMembership(0);
    const { owner, guest } = household;
    const [lock, light] = [
      await createTestNode(server, owner),
      await createTestNode(server, owner),
    ];
    await changeShare(household, { nodeId: lock.nodeId, userId: guest.id });

    for (const node of [lock, light]) {
      await node.reportFactoryReset();
      await node.associateUser(owner);
    }
    expect(await listNodeIds(guest)).toEqual([light.nodeId]);
  });

  it('never gets a node that the invitation excludes, until the owner adds it', async () => {
    const { owner, guest, nodeIds, params } = await createHousehold(server);
    await addMember(owner, guest, { ...ALL_NODES, excludedNodeIds: [nodeIds[0]] });
    expect(await listNodeIds(guest)).toEqual([nodeIds[1]]);

    await owner.api.updateMember({ params, body: { addNodeIds: [nodeIds[0]] } });
    expect(await listNodeIds(guest)).toEqual(nodeIds);
  });

  it('gains nothing from a second link, which stays open for someone else', async () => {
    const { owner, guest, otherUser, nodeIds } = await createHousehold(server);
    await addMember(owner, guest, { ...ALL_NODES, excludedNodeIds: [nodeIds[0]] });
    const invitation = await createInvitation(owner);

    expect(await getOutcome(acceptInvitation(guest, invitation))).toBe('already_shared');
    expect(await listNodeIds(guest)).toEqual([nodeIds[1]]);
    await acceptInvitation(otherUser, invitation);
    expect(await listNodeIds(otherUser)).toEqual(nodeIds);
  });

  it("loses a transferred node to the new owner's members", async () => {
    const { owner, guest, nodeIds } = await createMembership();
    const buyer = await createMembership(0);
    await shareNodes(owner, buyer.owner, [nodeIds[0]], { kind: 'transfer' });

    expect(await listNodeIds(guest)).toEqual([nodeIds[1]]);
    expect(await listNodeIds(buyer.guest)).toEqual([nodeIds[0]]);
  });
});

describe('changing a member', () => {
  it('lists people who were invited by e-mail, and can give them all nodes but one', async () => {
    const { owner, guest, nodeIds, params } = await createHousehold(server, 4);
    await shareNodes(owner, guest, [nodeIds[0]]);
    await shareNodes(owner, guest, [nodeIds[1]], { accessLevel: 'view' });
    expect((await owner.api.listMembers()).members).toEqual([
      {
        id: guest.id,
        email: guest.email,
        nodeIds: nodeIds.slice(0, 2),
        includesAllNodes: false,
        accessLevel: 'view',
        accessExpiresAt: null,
        hasMixedTerms: true,
      },
    ]);

    await owner.api.updateMember({ params, body: { ...ALL_NODES, removeNodeIds: [nodeIds[3]] } });
    const { nodeId } = await createTestNode(server, owner);
    await owner.api.updateMember({ params, body: { includesAllNodes: false } });
    await createTestNode(server, owner);
    expect(await listNodeIds(guest)).toEqual([...nodeIds.slice(0, 3), nodeId]);
  });

  it('changes the terms of all present and future shares with one notification', async () => {
    const { owner, guest, params } = await createMembership();
    await owner.api.updateMember({ params, body: { accessLevel: 'view' } });
    await createTestNode(server, owner);

    const { nodes } = await guest.api.listNodes();
    expect(nodes.map(({ access }) => access.accessLevel)).toEqual(['view', 'view', 'view']);
    expect(await listNotificationBodies(guest)).toEqual([
      'You can still view Node 1 and Node 2, but no longer control them.',
    ]);
  });

  it('refuses a node that the caller only uses, and a user who has not accepted anything', async () => {
    const { owner, otherUser, params } = await createMembership();
    const addNodeIds = await insertNodes(server, otherUser, 1);
    await shareNodes(otherUser, owner, addNodeIds);

    expect(await getOutcome(owner.api.updateMember({ params, body: { addNodeIds } }))).toBe(
      'forbidden',
    );
    expect(
      await getOutcome(owner.api.updateMember({ params: { id: otherUser.id }, body: ALL_NODES })),
    ).toBe('forbidden');
  });
});

describe('ending all access', () => {
  it('removes shares, requests and addressed invitations, with one notification', async () => {
    const { owner, guest, otherUser, nodeIds, params } = await createMembership(11);
    const otherNodeIds = await insertNodes(server, otherUser, 1);
    await addMember(otherUser, guest);
    await requestShare(owner, guest, [nodeIds[0]], { kind: 'transfer' });
    await createInvitation(owner, { ...ALL_NODES, email: guest.email });

    await owner.api.removeMember({ params });

    await createTestNode(server, owner);
    expect(await listNodeIds(guest)).toEqual(otherNodeIds);
    expect((await guest.api.listShareRequests()).incoming).toEqual([]);
    expect(await owner.api.listInvitations()).toEqual({ invitations: [] });
    expect((await listNotificationBodies(guest)).slice(1)).toEqual([
      'Your access to Node 1, Node 2 and 9 more was removed.',
    ]);
  });

  it('lets a member leave the present and future nodes of an owner', async () => {
    const { owner, guest, nodeIds } = await createMembership();
    expect((await guest.api.listOwners()).owners).toMatchObject([
      { id: owner.id, email: owner.email, nodeIds, ...ALL_NODES },
    ]);

    await guest.api.leaveOwner({ params: { id: owner.id } });

    await createTestNode(server, owner);
    expect(await listNodeIds(guest)).toEqual([]);
    expect(await owner.api.listMembers()).toEqual({ members: [] });
  });
});

describe.each(['first', 'second'])('in a race that the %s operation leads', (leader) => {
  /** Stops the leader at its first write of a share, until the other operation is blocked too. */
  async function raceOperations(...operations) {
    const client = await server.pool.connect();
    onTestFinished(() => client.release(true));
    await client.query('begin; lock table shares in share mode');
    const results: Promise<unknown>[] = [];
    for (const runOperation of leader === 'first' ? operations : operations.toReversed()) {
      results.push(runOperation());
      await waitUntil(async () => {
        const { rowCount } = await client.query(`
          with recursive blocked (pid) as (
            select pg_backend_pid()
            union
            select locks.pid from pg_locks locks, blocked
            where not granted and blocked.pid = any(pg_blocking_pids(locks.pid))
          )
          select from blocked where pid <> pg_backend_pid()`);
        expect(rowCount).toBeGreaterThanOrEqual(results.length);
      });
    }
    await client.query('commit');
    await Promise.all(results);
  }

  it('a removal and a new node leave no access', async () => {
    const { owner, guest, params } = await createMembership();
    await raceOperations(
      () => owner.api.removeMember({ params }),
      () => createTestNode(server, owner),
    );
    expect(await listNodeIds(owner)).toHaveLength(3);
    expect(await listNodeIds(guest)).toEqual([]);
  });

  it('an acceptance and a new node leave access to every node', async () => {
    const { owner, otherUser } = await createMembership();
    const { token } = await createInvitation(owner);
    await raceOperations(
      () => otherUser.api.acceptInvitation({ body: { token } }),
      () => createTestNode(server, owner),
    );
    expect(await listNodeIds(otherUser)).toHaveLength(3);
  });

  it("an acceptance and a transfer leave the former owner's member without the node", async () => {
    const { owner, guest, otherUser, nodeIds } = await createHousehold(server);
    const { token } = await createInvitation(owner);
    const { id } = await requestShare(owner, otherUser, [nodeIds[0]], { kind: 'transfer' });
    await raceOperations(
      () => guest.api.acceptInvitation({ body: { token } }),
      () => otherUser.api.acceptShareRequest({ params: { id } }),
    );
    expect(await listNodeIds(guest)).toEqual([nodeIds[1]]);
  });
});

it('shows display names, but not that of a person who only received a request', async () => {
  const { owner, guest, otherUser, nodeIds, params } = await createMembership(1);
  for (const [displayName, user] of Object.entries({
    Owner: owner,
    Guest: guest,
    Stranger: otherUser,
  })) {
    await user.api.updateAccount({ body: { displayName } });
  }
  const request = await requestShare(owner, otherUser, nodeIds);
  await otherUser.api.declineShareRequest({ params: { id: request.id } });
  await owner.api.removeMember({ params });

  const { entries } = await owner.api.listActivity({ query: {} });
  expect(entries[0]).toMatchObject({ actor: { displayName: 'Owner' }, subjectName: 'Guest' });
  expect(await listNotificationBodies(otherUser)).toEqual([
    `Owner (${owner.email}) wants to share Node 1 with you.`,
  ]);
  expect(JSON.stringify([request, entries, await listNotificationBodies(owner)])).not.toContain(
    'Stranger',
  );
  expect(await guest.api.updateAccount({ body: { displayName: null } })).not.toHaveProperty(
    'displayName',
  );
});
