import { SHARE_REQUEST_LIFETIME_MS, shareRequestSchema } from '@sdc/contracts';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { UserService } from '../../src/modules/accounts/users/users.service';
import { HOUR_MS } from '../../src/platform/clock';
import {
  formatFutureTime,
  getOutcome,
  insertNodes,
  insertUsers,
  listActivityDetails,
  listNodeIds,
  requestShare,
  shareNodes,
  type FixtureUser,
} from '../support/sharing-fixtures';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../support/test-server';

const NO_REQUESTS = { incoming: [], outgoing: [] };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

let owner: FixtureUser, guest: FixtureUser, otherUser: FixtureUser, nodeIds: string[];
beforeEach(async () => {
  [owner, guest, otherUser] = await insertUsers(server, 3);
  nodeIds = await insertNodes(server, owner, 2);
});

describe('creating a request', () => {
  it('lists it for both parties with the default terms, and gives no access yet', async () => {
    const request = shareRequestSchema.strict().parse(await requestShare(owner, guest, nodeIds));

    expect(request).toMatchObject({
      kind: 'share',
      status: 'pending',
      nodeIds,
      nodes: [{ name: 'Node 1' }, { name: 'Node 2' }],
      fromUserId: owner.id,
      fromEmail: owner.email,
      toEmail: guest.email,
      accessLevel: 'control',
      accessExpiresAt: null,
      expiresAt: formatFutureTime(server, SHARE_REQUEST_LIFETIME_MS),
    });
    expect(await owner.api.listShareRequests()).toEqual({ incoming: [], outgoing: [request] });
    expect(await guest.api.listShareRequests()).toEqual({ incoming: [request], outgoing: [] });
    expect(await otherUser.api.listShareRequests()).toEqual(NO_REQUESTS);
    expect(await listNodeIds(guest)).toEqual([]);
  });

  it('normalizes the address, repeated node ids and the offset of the end time', async () => {
    const recipient = { email: ` ${guest.email.toUpperCase()} ` };
    const terms = { accessExpiresAt: '2100-01-01T05:30:00+05:30' };

    expect(await requestShare(owner, recipient, [...nodeIds, ...nodeIds], terms)).toMatchObject({
      toEmail: guest.email,
      nodeIds,
      accessExpiresAt: '2100-01-01T00:00:00.000Z',
    });
  });

  it("treats an unregistered, an unverified and the sender's own address alike", async () => {
    await server.api.signUp({ body: { email: 'unverified@example.com', password: TEST_PASSWORD } });

    for (const email of ['unregistered@example.com', 'unverified@example.com', owner.email]) {
      await expect(requestShare(owner, { email }, nodeIds)).rejects.toMatchObject({
        status: 404,
        userMessage: 'No user with this e-mail',
      });
    }
    expect(await owner.api.listShareRequests()).toEqual(NO_REQUESTS);
  });

  it('refuses a recipient whose account is deleted after the lookup', async () => {
    await server.database.deleteFrom('users').where('id', '=', guest.id).execute();
    const lookupSpy = vi
      .spyOn(UserService.prototype, 'findUserByEmail')
      .mockResolvedValueOnce({ id: guest.id, email: guest.email, createdAt: new Date() });
    onTestFinished(() => lookupSpy.mockRestore());

    expect(await getOutcome(requestShare(owner, guest, nodeIds))).toBe('user_not_found');
    expect(await owner.api.listShareRequests()).toEqual(NO_REQUESTS);
  });

  it("refuses the whole request if one node is unknown or not the sender's", async () => {
    for (const foreignId of ['unknown', ...(await insertNodes(server, otherUser, 1))]) {
      expect(await getOutcome(requestShare(owner, guest, [...nodeIds, foreignId]))).toBe(
        'forbidden',
      );
    }
    expect(await guest.api.listShareRequests()).toEqual(NO_REQUESTS);
  });

  it.each([
    [{ accessExpiresAt: '2020-01-01T00:00:00Z' }, 'in the future'],
    [{ accessExpiresAt: '9999-12-31T23:59:59-12:00' }, 'within 100 years'],
    [{ kind: 'transfer', accessLevel: 'view' }, "transfer can't"],
    [{ kind: 'transfer', accessExpiresAt: '2100-01-01T00:00:00Z' }, "transfer can't"],
  ] as const)('refuses the terms %j', async (terms, expectedText) => {
    await expect(requestShare(owner, guest, nodeIds, terms)).rejects.toMatchObject({
      status: 400,
      userMessage: expect.stringContaining(expectedText),
    });
  });

  it('refuses a duplicate, and names the node if only part of it is one', async () => {
    const { id } = await requestShare(owner, guest, [nodeIds[1]]);
    await expect(requestShare(owner, guest, [nodeIds[1]])).rejects.toMatchObject({
      status: 409,
      userMessage: 'This person already has a pending request',
    });

    await guest.api.acceptShareRequest({ params: { id } });
    await expect(requestShare(owner, guest, nodeIds)).rejects.toMatchObject({
      status: 409,
      userMessage: 'This person already has access to Node 2',
    });
  });

  it('creates one request from parallel duplicates', async () => {
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, (_value, index) =>
        getOutcome(requestShare(owner, guest, index % 2 ? nodeIds : nodeIds.toReversed())),
      ),
    );

    expect(outcomes.toSorted()).toEqual(['ok', ...Array(19).fill('share_request_pending')]);
    expect((await guest.api.listNotifications()).notifications).toHaveLength(1);
  });

  it('limits each user to 100 requests an hour, counting refused ones', async () => {
    for (let index = 0; index < 100; index++) {
      const response = requestShare(owner, { email: 'unregistered@example.com' }, nodeIds);
      expect(await getOutcome(response)).toBe('user_not_found');
    }

    expect(await getOutcome(requestShare(owner, guest, nodeIds))).toBe('rate_limited');
    const guestNodeIds = await insertNodes(server, guest, 1);
    expect(await getOutcome(requestShare(guest, owner, guestNodeIds))).toBe('ok');
  });

  it('shares and transfers 1,000 nodes in one request, and refuses 1,001', async () => {
    const manyNodeIds = await insertNodes(server, owner, 1000);
    const guestEvents = await guest.connectEvents();
    const oversizedResponse = requestShare(owner, guest, [...manyNodeIds, nodeIds[0]]);
    expect(await getOutcome(oversizedResponse)).toBe('invalid_request');

    await shareNodes(owner, guest, manyNodeIds);
    await guestEvents.waitForEvent('node.updated', (_event, index) => index === 999);
    await shareNodes(owner, otherUser, manyNodeIds, { kind: 'transfer' });
    await guestEvents.waitForEvent('node.removed', (_event, index) => index === 999);

    expect(await listNodeIds(otherUser)).toEqual(manyNodeIds);
    const [notification] = (await guest.api.listNotifications()).notifications;
    expect(notification.body).toContain('Node 1, Node 2 and 998 more');
  });
});

describe('expiry', () => {
  it.each([
    ['after 7 days', SHARE_REQUEST_LIFETIME_MS, false],
    ['when the offered access ends', HOUR_MS, true],
  ])('closes a request %s', async (_description, lifetimeMs, hasEndTime) => {
    const accessExpiresAt = hasEndTime ? formatFutureTime(server, lifetimeMs) : null;
    const { id } = await requestShare(owner, guest, nodeIds, { accessExpiresAt });
    const guestEvents = await guest.connectEvents();
    server.clock.jumpTime(lifetimeMs - 1);
    expect((await guest.api.listShareRequests()).incoming).toHaveLength(1);

    server.clock.jumpTime(1);

    expect(await guest.api.listShareRequests()).toEqual(NO_REQUESTS);
    expect(await owner.api.listShareRequests()).toEqual(NO_REQUESTS);
    const acceptance = guest.api.acceptShareRequest({ params: { id } });
    expect(await getOutcome(acceptance)).toBe('share_request_closed');
    expect(await getOutcome(requestShare(owner, guest, nodeIds))).toBe('ok');
    server.clock.jumpTime(HOUR_MS);
    await guestEvents.waitForEvent(
      'shareRequest.updated',
      ({ shareRequest }) => shareRequest.id === id && shareRequest.status === 'expired',
    );
  });

  it.each(['share', 'transfer'] as const)(
    'records an unanswered %s once in the activity of each node',
    async (kind) => {
      await requestShare(owner, guest, nodeIds, { kind });
      const ownerEvents = await owner.connectEvents();

      server.clock.jumpTime(SHARE_REQUEST_LIFETIME_MS);
      await ownerEvents.waitForEvent('shareRequest.updated');

      for (const nodeId of nodeIds) {
        const { entries } = await owner.api.listNodeActivity({ params: { nodeId }, query: {} });
        expect(entries).toMatchObject([
          { actor: null, detail: { type: 'share.unanswered', email: guest.email } },
          { detail: { type: `${kind}.requested` } },
        ]);
      }
      expect(await listActivityDetails(guest)).toEqual([]);
    },
  );
});
