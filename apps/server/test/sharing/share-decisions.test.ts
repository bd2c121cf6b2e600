import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { SHARE_REQUEST_RETENTION_MS } from '../../src/modules/sharing/share-request-cleanup.service';
import {
  getOutcome,
  insertNodes,
  insertUsers,
  listActivityDetails,
  listNodeIds,
  requestShare,
  shareNodes,
  type FixtureUser,
} from '../support/sharing-fixtures';
import { createTestNode, waitUntil } from '../support/test-node';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

let owner: FixtureUser, guest: FixtureUser, otherUser: FixtureUser, nodeIds: string[];
beforeEach(async () => {
  [owner, guest, otherUser] = await insertUsers(server, 3);
  nodeIds = await insertNodes(server, owner, 2);
});

function decideRequest(id: string, decision: 'accept' | 'decline' | 'cancel') {
  return (decision === 'cancel' ? owner : guest).api[`${decision}ShareRequest`]({ params: { id } });
}

describe('decisions', () => {
  it.each([
    ['accept', 'accepted', 'already_shared'],
    ['decline', 'declined', 'ok'],
    ['cancel', 'cancelled', 'ok'],
  ] as const)('%s closes the request for both parties', async (decision, status, repeatOutcome) => {
    const { id } = await requestShare(owner, guest, [nodeIds[0]]);
    const clients = [await owner.connectEvents(), await guest.connectEvents()];

    const shareRequest = await decideRequest(id, decision);

    expect(shareRequest.status).toBe(status);
    for (const client of clients) {
      expect(await client.waitForEvent('shareRequest.updated')).toMatchObject({ shareRequest });
    }
    expect((await guest.api.listShareRequests()).incoming).toEqual([]);
    expect(await listNodeIds(guest)).toEqual(decision === 'accept' ? [nodeIds[0]] : []);
    expect(await listActivityDetails(owner)).toMatchObject([
      { type: 'share.requested', email: guest.email },
      { type: `share.${status}`, email: guest.email },
    ]);
    await expect(decideRequest(id, decision)).rejects.toMatchObject({
      code: 'share_request_closed',
      userMessage: `This request was already ${status}`,
    });
    const otherDecision = decision === 'accept' ? 'cancel' : 'accept';
    await expect(decideRequest(id, otherDecision)).rejects.toMatchObject({
      status: 409,
      userMessage: 'This request is no longer available',
    });
    expect(await getOutcome(requestShare(owner, guest, nodeIds))).toBe(repeatOutcome);
  });

  it('lets exactly one of several concurrent decisions succeed', async () => {
    for (const [index, nodeId] of (await insertNodes(server, owner, 6)).entries()) {
      const { id } = await requestShare(owner, guest, [nodeId]);
      const decisions = (['cancel', 'decline', 'accept', 'accept', 'cancel'] as const).slice(
        index % 3,
      );

      const outcomes = await Promise.all(
        decisions.map((decision) => getOutcome(decideRequest(id, decision))),
      );

      const refusals = Array(decisions.length - 1).fill('share_request_closed');
      expect(outcomes.toSorted()).toEqual(['ok', ...refusals]);
      const isAccepted = decisions[outcomes.indexOf('ok')] === 'accept';
      expect((await listNodeIds(guest)).includes(nodeId)).toBe(isAccepted);
    }
  });

  it.each([
    ['share', { acceptance: 'ok', removal: 'ok', hasAccess: false }],
    ['transfer', { acceptance: 'ok', removal: 'forbidden', hasAccess: true }],
  ] as const)('serializes the acceptance of a %s and a removal', async (kind, acceptedResult) => {
    const removedResult = { acceptance: 'share_request_closed', removal: 'ok', hasAccess: false };
    for (const nodeId of await insertNodes(server, owner, 5)) {
      const { id } = await requestShare(owner, guest, [nodeId], { kind });

      const [acceptance, removal] = await Promise.all([
        getOutcome(decideRequest(id, 'accept')),
        getOutcome(owner.api.removeNode({ params: { nodeId } })),
      ]);

      const hasAccess = (await listNodeIds(guest)).includes(nodeId);
      expect([acceptedResult, removedResult]).toContainEqual({ acceptance, removal, hasAccess });
    }
  });
});

describe('loss of a node or an account', () => {
  it('drops a removed or reset node from a request, and cancels it when it is empty', async () => {
    const node = await createTestNode(server, owner);
    await requestShare(owner, guest, [nodeIds[0], node.nodeId]);
    const guestEvents = await guest.connectEvents();

    await owner.api.removeNode({ params: { nodeId: nodeIds[0] } });
    expect((await guest.api.listShareRequests()).incoming).toMatchObject([
      { nodeIds: [node.nodeId], nodes: [{ deviceNames: ['Light'] }] },
    ]);
    await node.reportFactoryReset();

    expect((await guest.api.listShareRequests()).incoming).toEqual([]);
    await guestEvents.exchangePing();
    expect(guestEvents.listEvents('shareRequest.updated')).toMatchObject([
      { shareRequest: { status: 'pending', nodeIds: [node.nodeId] } },
      { shareRequest: { status: 'cancelled' } },
    ]);
  });

  it.each([
    ['sender', 'node.removed'],
    ['recipient', 'node.updated'],
  ] as const)('ends requests and shares when the %s is deleted', async (party, nodeEventType) => {
    await shareNodes(owner, guest, [nodeIds[0]]);
    await requestShare(owner, guest, [nodeIds[1]]);
    const [deletedUser, remainingUser] = party === 'sender' ? [owner, guest] : [guest, owner];
    const client = await remainingUser.connectEvents();

    await deletedUser.api.deleteAccount({ body: { password: TEST_PASSWORD } });

    await client.waitForEvent(nodeEventType);
    expect((await client.waitForEvent('shareRequest.updated')).shareRequest.status).toBe(
      'cancelled',
    );
    expect(await remainingUser.api.listShareRequests()).toEqual({ incoming: [], outgoing: [] });
    expect(JSON.stringify(await remainingUser.api.listNodes())).not.toContain(deletedUser.id);
  });

  it('records the request to a deleted user as unanswered', async () => {
    await requestShare(owner, guest, [nodeIds[0]]);

    await guest.api.deleteAccount({ body: { password: TEST_PASSWORD } });

    expect(await listActivityDetails(owner)).toMatchObject([
      { type: 'share.requested' },
      { type: 'share.unanswered', email: guest.email },
    ]);
  });
});

describe('transfer', () => {
  it("keeps the node online and passes none of the former owner's data", async () => {
    const node = await createTestNode(server, owner);
    const params = { nodeId: node.nodeId };
    const [invitedUser] = await insertUsers(server, 1);
    await owner.api.updateNode({ params, body: { name: 'Bedside', room: 'Bedroom' } });
    await shareNodes(owner, otherUser, [node.nodeId]);
    await requestShare(owner, invitedUser, [node.nodeId]);
    await node.reportValues({ Light: { Brightness: 70 } });
    const [startTime, endTime] = [-1000, 1000].map((offsetMs) =>
      new Date(server.clock.getTimeMs() + offsetMs).toISOString(),
    );
    const query = { deviceName: 'Light', param: 'Brightness', startTime, endTime };
    expect((await owner.api.getHistory({ params, query })).points).not.toEqual([]);

    await shareNodes(owner, guest, [node.nodeId], { kind: 'transfer' });

    const view = await guest.api.getNode({ params });
    expect(view).toMatchObject({ primaryUserId: guest.id, online: true, room: null, shares: [] });
    expect(view.name).not.toBe('Bedside');
    expect((await guest.api.getHistory({ params, query })).points).toEqual([]);
    expect(await listActivityDetails(guest)).toEqual([
      { type: 'transfer.accepted', email: owner.email },
    ]);
    expect(await listNodeIds(owner)).toEqual(nodeIds);
    expect(await listNodeIds(otherUser)).toEqual([]);
    expect((await invitedUser.api.listShareRequests()).incoming).toEqual([]);
    const repeatedClaim = owner.api.verifyClaim({ body: { csr: node.identity.csr } });
    expect(await getOutcome(repeatedClaim)).toBe('forbidden');

    await guest.api.createWrite({
      params,
      body: { deviceName: 'Light', param: 'Power', value: true },
    });
    await waitUntil(() => expect(node.receivedWrites).toEqual([{ Light: { Power: true } }]));
  });

  it('gives a node that was offered to two users to only one of them', async () => {
    const recipients = [guest, otherUser];
    const requests = await Promise.all(
      recipients.map((recipient) => requestShare(owner, recipient, nodeIds, { kind: 'transfer' })),
    );

    const outcomes = await Promise.all(
      requests.map(({ id }, index) =>
        getOutcome(recipients[index].api.acceptShareRequest({ params: { id } })),
      ),
    );

    expect(outcomes.toSorted()).toEqual(['ok', 'share_request_closed']);
    expect(await listNodeIds(recipients[outcomes.indexOf('ok')])).toEqual(nodeIds);
  });
});

it('deletes requests after the retention period', async () => {
  await requestShare(owner, guest, nodeIds);

  server.clock.jumpTime(SHARE_REQUEST_RETENTION_MS + 1);

  await waitUntil(async () => {
    expect(await server.database.selectFrom('shareRequests').select('id').execute()).toEqual([]);
  });
});
