import { once } from 'node:events';
import { NOTIFICATION_FEED_SIZE } from '@sdc/contracts';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_BACKLOG_LENGTH } from '../../src/modules/notifications/delivery';
import { formatNotificationText } from '../../src/modules/notifications/notification-text';
import { NOTIFICATION_RETENTION_MS } from '../../src/modules/notifications/notifications.service';
import { HOUR_MS } from '../../src/platform/clock';
import { FakeNotifier } from '../support/fake-notifier';
import {
  insertNodes,
  insertSession,
  insertUsers,
  requestShare,
  type FixtureUser,
} from '../support/sharing-fixtures';
import { waitUntil } from '../support/test-node';
import { startTestServer, type TestServer } from '../support/test-server';

const notifier = new FakeNotifier();
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ notifier })));
afterAll(() => server.stop());

let owner: FixtureUser, guest: FixtureUser, nodeIds: string[];
beforeEach(async () => {
  vi.restoreAllMocks();
  [owner, guest] = await insertUsers(server, 2);
  nodeIds = await insertNodes(server, owner, 1);
});

async function listFeed(user: FixtureUser) {
  return (await user.api.listNotifications()).notifications;
}

async function registerPushToken(session: FixtureUser) {
  const pushToken = `ExponentPushToken[${session.sessionId}]`;
  await session.api.setPushToken({ body: { pushToken } });
  return pushToken;
}

function waitForTokenRemoval(session: FixtureUser) {
  return waitUntil(async () => expect((await session.api.getAccount()).pushToken).toBeNull());
}

describe('feed', () => {
  it('tells the recipient about a request, also on an open socket', async () => {
    const guestEvents = await guest.connectEvents();

    const { id } = await requestShare(owner, guest, nodeIds);

    const { notification } = await guestEvents.waitForEvent('notification.created');
    expect(notification).toMatchObject({
      type: 'shareRequest.received',
      body: `${owner.email} wants to share Node 1 with you.`,
      shareRequestId: id,
      isRead: false,
    });
    expect(await listFeed(guest)).toEqual([notification]);
    expect(await listFeed(owner)).toEqual([]);
  });

  it.each([
    ['share', 'accept', 'shareRequest.accepted', 'accepted access to', true],
    ['share', 'decline', 'shareRequest.declined', 'declined access to', true],
    ['transfer', 'accept', 'shareRequest.accepted', 'accepted ownership of', false],
  ] as const)('tells the sender of a %s about %s', async (kind, decision, type, text, hasNode) => {
    const { id } = await requestShare(owner, guest, nodeIds, { kind });

    await guest.api[`${decision}ShareRequest`]({ params: { id } });

    expect(await listFeed(owner)).toMatchObject([
      { type, body: `${guest.email} ${text} Node 1.`, nodeId: hasNode ? nodeIds[0] : null },
    ]);
  });

  it("marks only the user's own notifications as read, on every phone", async () => {
    await requestShare(owner, guest, nodeIds);
    const tabletEvents = await (await insertSession(server, guest)).connectEvents();
    const [{ id }] = await listFeed(guest);

    await owner.api.markNotificationsRead({ body: { ids: [id] } });
    await guest.api.markNotificationsRead({ body: { ids: [] } });
    expect(await listFeed(guest)).toMatchObject([{ isRead: false }]);
    await guest.api.markNotificationsRead({ body: { ids: [id, 'unknown'] } });

    expect(await listFeed(guest)).toMatchObject([{ isRead: true }]);
    expect((await tabletEvents.waitForEvent('notifications.read')).ids).toEqual([id]);
  });

  it('lists the newest 100 notifications, deletes the others, and these after 90 days', async () => {
    await server.pool.query(
      `insert into notifications (id, user_id, type, title, body, created_at, is_read)
      select generate_series(1, $1), $2, 'node.alert', 'Cellar', 'Leak', $3, false`,
      [NOTIFICATION_FEED_SIZE, guest.id, server.clock.getDate()],
    );
    server.clock.jumpTime(HOUR_MS);
    await requestShare(owner, guest, nodeIds);
    const feed = await listFeed(guest);
    expect(feed).toHaveLength(NOTIFICATION_FEED_SIZE);
    expect([feed[0].type, feed.at(-1)!.id]).toEqual(['shareRequest.received', '2']);

    server.clock.jumpTime(HOUR_MS);
    const unlistedQuery = server.database
      .selectFrom('notifications')
      .select('id')
      .where('id', '=', '1');
    await expect.poll(() => unlistedQuery.execute()).toEqual([]);
    expect(await listFeed(guest)).toEqual(feed);
    server.clock.jumpTime(NOTIFICATION_RETENTION_MS - HOUR_MS);

    await waitUntil(async () => expect(await listFeed(guest)).toEqual([feed[0]]));
  });

  it('turns any text into storable text within the length limit', () => {
    const unit = fc.constantFrom('a', ' ', '\n', '\0', '😀', '\ud83d', 'é');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
        const formattedText = formatNotificationText(text, 5);
        expect([...formattedText].length).toBeLessThanOrEqual(5);
        expect(formattedText).not.toMatch(/[\p{Cc}\p{Cs}]/u);
        expect(formatNotificationText(formattedText, 5)).toBe(formattedText);
      }),
    );
  });
});

describe('push', () => {
  it('reaches every signed-in phone of the recipient and no other', async () => {
    const [tablet, oldPhone] = [
      await insertSession(server, guest),
      await insertSession(server, guest),
    ];
    const pushTokens = await Promise.all([guest, tablet, oldPhone, owner].map(registerPushToken));
    await oldPhone.api.signOut();

    await requestShare(owner, guest, nodeIds);

    const feed = await listFeed(guest);
    await waitUntil(() => {
      expect(pushTokens.map((token) => notifier.listNotifications(token))).toEqual([
        feed,
        feed,
        [],
        [],
      ]);
    });
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Push service is unavailable'))],
    ['never responds', (signal) => once(signal, 'abort').then(() => ({ status: 'refused' }))],
  ])(
    'keeps the request and the feed item when the push service %s',
    async (_description, sendMessage) => {
      await registerPushToken(guest);
      const controller = new AbortController();
      onTestFinished(async () => {
        controller.abort();
        await server.database.deleteFrom('jobs').where('type', '=', 'push').execute();
      });
      const sendSpy = vi
        .spyOn(notifier, 'sendMessage')
        .mockImplementation(() => sendMessage(controller.signal));

      await requestShare(owner, guest, nodeIds);

      await waitUntil(() => expect(sendSpy).toHaveBeenCalledOnce());
      expect((await guest.api.listShareRequests()).incoming).toHaveLength(1);
      expect(await listFeed(guest)).toHaveLength(1);
    },
  );

  it("bounds a user's backlog, and reaches other users meanwhile", async () => {
    const slowTokens = [];
    for (let count = 0; count < 25; count++) {
      slowTokens.push(await registerPushToken(await insertSession(server, owner)));
    }
    const guestToken = await registerPushToken(guest);
    const controller = new AbortController();
    const abortion = once(controller.signal, 'abort');
    onTestFinished(async () => {
      await server.database.deleteFrom('jobs').where('type', '=', 'push').execute();
      controller.abort();
    });
    const sendSpy = vi.spyOn(notifier, 'sendMessage').mockImplementation(async ({ pushToken }) => {
      if (slowTokens.includes(pushToken)) await abortion;
      return { status: 'refused' };
    });
    const { id } = await owner.api.createRule({
      body: {
        name: 'Flood',
        timeZone: 'UTC',
        triggers: [{ type: 'alert', nodeId: nodeIds[0] }],
        actions: Array(50).fill({ type: 'notify', message: 'Again' }),
      },
    });

    await owner.api.runRule({ params: { id } });
    const { rowCount } = await server.pool.query(`select from jobs where type = 'push'`);
    await requestShare(owner, guest, nodeIds);

    expect(rowCount).toBe(MAX_BACKLOG_LENGTH);
    await expect.poll(() => sendSpy.mock.lastCall?.[0].pushToken).toBe(guestToken);
  });

  it('removes the tokens that a ticket or a receipt reports as unregistered', async () => {
    const [tablet, oldPhone] = [
      await insertSession(server, guest),
      await insertSession(server, guest),
    ];
    const pushToken = await registerPushToken(guest);
    notifier.tokensUnregisteredInTicket.add(await registerPushToken(tablet));
    notifier.tokensUnregisteredInReceipt.add(await registerPushToken(oldPhone));

    await requestShare(owner, guest, nodeIds);
    await waitForTokenRemoval(tablet);
    const jobQuery = server.database.selectFrom('jobs').select('id').where('type', '=', 'push');
    await expect.poll(() => jobQuery.execute()).toEqual([]);
    server.clock.jumpTime(HOUR_MS);
    await waitForTokenRemoval(oldPhone);

    expect(await guest.api.getAccount()).toMatchObject({ pushToken });
    await waitUntil(async () => {
      expect(await server.database.selectFrom('pushTickets').selectAll().execute()).toEqual([]);
    });
  });
});
