import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/platform/clock';
import {
  formatFutureTime,
  getOutcome,
  insertNodes,
  insertUsers,
  listActivityDetails,
  listNodeIds,
  shareNodes,
  type FixtureUser,
} from '../support/sharing-fixtures';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

let owner: FixtureUser, guest: FixtureUser, params: { nodeId: string; userId: string };
beforeEach(async () => {
  [owner, guest] = await insertUsers(server, 2);
  const [nodeId] = await insertNodes(server, owner, 1);
  params = { nodeId, userId: guest.id };
  await shareNodes(owner, guest, [nodeId]);
});

function limitAccess(durationMs: number) {
  const body = { accessExpiresAt: formatFutureTime(server, durationMs) };
  return owner.api.updateShare({ params, body });
}

describe('changing the terms', () => {
  it('changes only the given term and updates the open screens of both users', async () => {
    const { accessExpiresAt } = await limitAccess(HOUR_MS);
    const [ownerEvents, guestEvents] = [await owner.connectEvents(), await guest.connectEvents()];

    const share = await owner.api.updateShare({ params, body: { accessLevel: 'view' } });

    const terms = { accessLevel: 'view', accessExpiresAt };
    expect(share).toEqual({ userId: guest.id, email: guest.email, ...terms });
    expect((await ownerEvents.waitForEvent('node.updated')).node.shares).toEqual([share]);
    expect((await guestEvents.waitForEvent('node.updated')).node.access).toMatchObject(terms);
    const lastDetail = (await listActivityDetails(owner)).at(-1);
    expect(lastDetail).toEqual({ type: 'share.updated', email: guest.email, terms });
  });

  it('changes nothing for the same terms or an end time that is not in the future', async () => {
    const node = await owner.api.getNode({ params });

    await owner.api.updateShare({ params, body: { accessLevel: 'control' } });
    expect(await getOutcome(limitAccess(0))).toBe('invalid_request');

    expect(await owner.api.getNode({ params })).toEqual(node);
  });
});

describe('removal', () => {
  it.each(['share.removed', 'share.left'])('ends access at once and records %s', async (type) => {
    const [ownerEvents, guestEvents] = [await owner.connectEvents(), await guest.connectEvents()];

    await (type === 'share.left' ? guest : owner).api.removeShare({ params });

    expect((await guestEvents.waitForEvent('node.removed')).nodeId).toBe(params.nodeId);
    expect((await ownerEvents.waitForEvent('node.updated')).node.secondaryUserIds).toEqual([]);
    expect(await listNodeIds(guest)).toEqual([]);
    expect((await listActivityDetails(owner)).at(-1)).toMatchObject({ type });
    await expect(owner.api.removeShare({ params })).rejects.toMatchObject({
      status: 403,
      userMessage: 'This person no longer has access',
    });
  });

  it('does not restore the offline alert when the node is shared again', async () => {
    await guest.api.setOfflineAlert({ params, body: { isEnabled: true } });
    await guest.api.removeShare({ params });

    await shareNodes(owner, guest, [params.nodeId]);

    expect((await guest.api.getNode({ params })).isOfflineAlertEnabled).toBe(false);
  });
});

describe('end time', () => {
  it.each([
    ['one hour', HOUR_MS],
    ['40 days, which exceeds the range of a timer', 40 * DAY_MS],
  ])(
    'ends access on routes and open sockets after exactly %s',
    async (_description, durationMs) => {
      await limitAccess(durationMs);
      const [ownerEvents, guestEvents] = [await owner.connectEvents(), await guest.connectEvents()];

      server.clock.jumpTime(durationMs - 1);
      expect(await listNodeIds(guest)).toEqual([params.nodeId]);
      await guestEvents.exchangePing();
      expect(guestEvents.listEvents('node.removed')).toEqual([]);
      server.clock.jumpTime(1);

      expect(await getOutcome(guest.api.getNode({ params }))).toBe('forbidden');
      await guestEvents.waitForEvent('node.removed');
      await ownerEvents.waitForEvent('node.updated', ({ node }) => node.shares.length === 0);
      expect(await getOutcome(limitAccess(HOUR_MS))).toBe('forbidden');
      await shareNodes(owner, guest, [params.nodeId]);
      expect(await listNodeIds(guest)).toEqual([params.nodeId]);
    },
  );

  it('keeps access after the owner has removed the end time', async () => {
    await limitAccess(HOUR_MS);
    const guestEvents = await guest.connectEvents();
    await owner.api.updateShare({ params, body: { accessExpiresAt: null } });
    await guestEvents.waitForEvent('node.updated');

    server.clock.jumpTime(DAY_MS);
    await owner.api.updateNode({ params, body: { name: 'Porch' } });

    await guestEvents.waitForEvent('node.updated', ({ node }) => node.name === 'Porch');
    expect(guestEvents.listEvents('node.removed')).toEqual([]);
  });

  it('records the expiry in the activity', async () => {
    await limitAccess(HOUR_MS);
    const ownerEvents = await owner.connectEvents();

    server.clock.jumpTime(HOUR_MS);

    expect((await ownerEvents.waitForEvent('activity.updated')).entry).toMatchObject({
      actor: null,
      detail: { type: 'share.expired', email: guest.email },
    });
  });
});
