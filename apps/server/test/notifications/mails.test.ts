import { describe, expect, it } from 'vitest';
import {
  HOURLY_MAIL_COUNT,
  SUMMARY_INTERVAL_MS,
} from '../../src/modules/notifications/mail/mail-delivery.service';
import { formatFutureTime, shareNodes } from '../support/sharing-fixtures';
import { useChannelScenario } from './channel-scenario';

const scenario = useChannelScenario();
const { notifyGuest, waitForDeliveries } = scenario;

async function listMails(user = scenario.guest) {
  await waitForDeliveries();
  return scenario.server.mailbox.unreadMails.filter(({ to }) => to.text === user.email);
}

/** Uses up the guest's immediate mails, and leaves `deferredCount` notifications waiting. */
async function floodGuest(deferredCount) {
  for (let index = 1; index < HOURLY_MAIL_COUNT + deferredCount; index++) {
    await notifyGuest();
    await waitForDeliveries();
  }
}

describe('mail', () => {
  it('brings a request without any setting, and says how to stop such mails', async () => {
    const { text, headerLines } = scenario.invitationMail;

    expect(text).toMatch(/wants to share Node 1.+home.test\/sharing-requests.+To stop these/s);
    const { line } = headerLines.find(({ key }) => key === 'list-unsubscribe');
    expect(line).toContain('<http://home.test/settings/notifications>');
    expect(await scenario.listChannels()).toMatchObject([
      { type: 'email', isFallback: true, lastResult: { isDelivered: true } },
    ]);
    expect(await listMails(scenario.owner)).toEqual([]);
  });

  it.each([
    [{ isFallback: true }, true, 0],
    [{}, true, 1],
    [{ isEnabled: false }, false, 0],
  ])('with %o and hasPush=%s sends %i mails', async (fields, hasPush, expectedCount) => {
    const { api, sessionId } = scenario.guest;
    await api.createChannel({ body: { type: 'email', ...fields } });
    if (hasPush) await api.setPushToken({ body: { pushToken: `ExpoPushToken[${sessionId}]` } });

    await notifyGuest();

    expect(await listMails()).toHaveLength(expectedCount);
  });

  it('is repeated after a refusal', async () => {
    scenario.server.mailbox.refuseNextMails(1);
    await notifyGuest();
    expect(await listMails()).toEqual([]);

    await scenario.server.clock.advanceTime(10_000);

    expect(await listMails()).toHaveLength(1);
  });

  it('summarizes a flood, also across a restart', async () => {
    await floodGuest(3);
    expect(await listMails()).toHaveLength(HOURLY_MAIL_COUNT - 1);

    await scenario.server.restart();
    scenario.server.clock.jumpTime(SUMMARY_INTERVAL_MS);

    const mails = await listMails();
    expect(mails).toHaveLength(HOURLY_MAIL_COUNT);
    expect(mails.at(-1).subject).toBe('3 notifications');
    expect(mails.at(-1).text).toMatch(/no longer control it\. \(3 times\).+To stop these/s);
  });

  it('omits from a summary the nodes to which the access has ended', async () => {
    await floodGuest(2);
    await scenario.removeShare();
    await waitForDeliveries();

    scenario.server.clock.jumpTime(SUMMARY_INTERVAL_MS);

    expect((await listMails()).at(-1).subject).toBe('Access removed');
  });
});

describe('a change of access', () => {
  async function listAccessTexts() {
    const { notifications } = await scenario.guest.api.listNotifications();
    return notifications.filter(({ type }) => type.startsWith('access.')).map(({ body }) => body);
  }

  it('is announced when it gets an earlier end, and when that has come', async () => {
    const { server, updateShare } = scenario;
    await updateShare({ accessExpiresAt: formatFutureTime(server, 4000) });
    await updateShare({ accessExpiresAt: formatFutureTime(server, 5000) });

    await server.clock.advanceTime(20_000);

    await expect
      .poll(listAccessTexts)
      .toEqual([
        'Your access to Node 1 has reached its end time.',
        expect.stringMatching(/^Your access to Node 1 now ends on .+ UTC\.$/),
      ]);
  });

  it('is announced when the owner removes the node', async () => {
    await scenario.owner.api.removeNode({ params: { nodeId: scenario.nodeId } });
    expect(await listAccessTexts()).toEqual(['Your access to Node 1 was removed.']);
  });

  it('is not announced to a user who leaves or becomes the owner', async () => {
    const { guest, owner, nodeId } = scenario;
    await guest.api.removeShare({ params: { nodeId, userId: guest.id } });
    await shareNodes(owner, guest, [nodeId]);
    await shareNodes(owner, guest, [nodeId], { kind: 'transfer' });

    expect(await listAccessTexts()).toEqual([]);
  });
});
