import { MAX_CHANNEL_COUNT } from '@sdc/contracts';
import { createPushSubscription } from '@sdc/dev/stack/push-subscription';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/platform/clock';
import { insertAdmin } from '../support/admin-fixtures';
import { getOutcome, insertSession } from '../support/sharing-fixtures';
import { useChannelScenario } from './channel-scenario';

const scenario = useChannelScenario();
const { addChannel, listChannels, notifyGuest, waitForDeliveries } = scenario;

function listReceivedTypes(path) {
  return scenario.receiver.listRequests(path).map(({ body }) => JSON.parse(body).type);
}

describe('configuration', () => {
  it('returns the secret once, and stores neither it nor the URL as text', async () => {
    const { secret, ...channel } = await addChannel('webhook', '/private-path');

    expect(secret).toMatch(/^whsec_/);
    expect(await scenario.guest.api.getChannel({ params: channel })).toEqual(channel);
    const { rows } = await scenario.server.pool.query('select * from notification_channels');
    expect(JSON.stringify(rows)).not.toMatch(/whsec_|private-path/);
  });

  it('refuses the channels past the limit, also in concurrent requests', async () => {
    const requests = Array.from({ length: MAX_CHANNEL_COUNT + 2 }, () =>
      getOutcome(addChannel('webhook', '/hook', {}, scenario.owner)),
    );
    const refusals = (await Promise.all(requests)).filter((outcome) => outcome !== 'ok');
    expect(refusals).toEqual(['invalid_request', 'invalid_request']);
  });

  it('reports a failed test, and forgets the result when the address changes', async () => {
    const { api } = scenario.guest;
    scenario.receiver.responsesByPath.set('/typo', 404);
    const { id, version } = await addChannel('webhook', '/typo');
    const params = { id };
    const error = 'The address answered “404 Not Found”. Check it for typos.';

    expect(await api.testChannel({ params })).toEqual({ isDelivered: false, error });
    expect((await api.getChannel({ params })).lastResult).toMatchObject({ error, isTest: true });
    const body = { url: `${scenario.receiver.url}/hook`, version };
    expect(await api.updateChannel({ params, body })).toMatchObject({ lastResult: null });
    expect(await getOutcome(api.updateChannel({ params, body }))).toBe('version_conflict');
    expect(await api.testChannel({ params })).toEqual({ isDelivered: true });
  });
});

describe('delivery', () => {
  it('retries first within 10 s and for a day, under one webhook-id', async () => {
    const { receiver, server } = scenario;
    receiver.responsesByPath.set('/hook', 500);
    await addChannel('webhook', '/hook');
    await notifyGuest();
    const startTimeMs = server.clock.getTimeMs();
    const retryOffsetsMs = [];

    for (;;) {
      await waitForDeliveries();
      const [job] = await scenario.listJobs();
      if (job === undefined) break;
      retryOffsetsMs.push(job.dueAt - startTimeMs);
      server.clock.jumpTime(job.dueAt - server.clock.getTimeMs());
    }

    expect(retryOffsetsMs[0]).toBeLessThan(10_000);
    expect(retryOffsetsMs.at(-1) / DAY_MS).toBeCloseTo(1);
    const ids = receiver.requests.map(({ headers }) => headers['webhook-id']);
    expect(ids).toEqual(Array(retryOffsetsMs.length + 1).fill(ids[0]));
  });

  it('is not delayed by a channel that never answers, and skips a disabled one', async () => {
    scenario.receiver.responsesByPath.set('/slow', 'none');
    await addChannel('webhook', '/slow');
    await addChannel('webhook', '/disabled', { isEnabled: false });
    await addChannel('webhook', '/fast');

    for (let index = 0; index < 3; index++) await notifyGuest();

    await expect.poll(() => listReceivedTypes('/fast')).toHaveLength(3);
    expect(listReceivedTypes('/slow')).toHaveLength(1);
    expect(listReceivedTypes('/disabled')).toEqual([]);
  });

  it('ends with a password reset, also that of a disabled account, and says so', async () => {
    const { guest, receiver, server } = scenario;
    const { api } = await insertAdmin(server);
    const params = { id: guest.id };
    await addChannel('webhook', '/hook');
    await addChannel('ntfy', '/topic');

    await api.updateUser({ params, body: { isDisabled: true } });
    await api.resetUserPassword({ params, body: { password: 'Another-password-1' } });
    await api.updateUser({ params, body: { isDisabled: false } });
    await notifyGuest();
    await waitForDeliveries();

    expect(receiver.requests).toEqual([]);
    const { notifications } = await (await insertSession(server, guest)).api.listNotifications();
    expect(notifications.map(({ type }) => type)).toContain('account.channelsDisabled');
  });

  it('retries nothing about a node after the access to it has ended', async () => {
    const { receiver, server } = scenario;
    receiver.responsesByPath.set('/hook', 503);
    await addChannel('webhook', '/hook');
    await notifyGuest();
    await waitForDeliveries();

    receiver.responsesByPath.clear();
    await scenario.removeShare();
    await waitForDeliveries();
    await server.clock.advanceTime(10_000);

    await expect.poll(scenario.listJobs).toEqual([]);
    expect(listReceivedTypes('/hook')).toEqual(['access.reduced', 'access.removed']);
  });
});

describe('Web Push', () => {
  const { keys, decryptMessage } = createPushSubscription();
  const listSubscriptions = async (user) =>
    (await listChannels(user)).filter(({ type }) => type === 'webPush');

  it('sends a message that only the browser can decrypt, until it signs out', async () => {
    const { guest, receiver, server } = scenario;
    const browser = await insertSession(server, guest);
    await addChannel('webPush', '/push', { keys }, browser);
    await notifyGuest();
    await waitForDeliveries();

    const [notification] = (await guest.api.listNotifications()).notifications;
    const [{ body }] = receiver.requests;
    expect(decryptMessage(body)).toEqual({ ...notification, path: '/notifications' });
    expect(await listSubscriptions(guest)).toMatchObject([{ isCurrent: false }]);
    await browser.api.signOut();
    expect(await listSubscriptions(guest)).toEqual([]);
  });

  it('keeps one subscription per session, and one session per subscription', async () => {
    const { guest, owner } = scenario;
    await addChannel('webPush', '/old', { keys });
    const { id } = await addChannel('webPush', '/new', { keys });
    await addChannel('webPush', '/new', { keys });
    expect(await listSubscriptions(guest)).toMatchObject([{ id, isCurrent: true }]);

    await addChannel('webPush', '/new', { keys }, owner);

    expect(await listSubscriptions(guest)).toEqual([]);
  });

  it('refuses a key that is not on the curve', async () => {
    const request = addChannel('webPush', '/push', { keys: { ...keys, p256dh: 'B'.repeat(87) } });
    await expect(request).rejects.toThrow('keys.p256dh');
  });

  it('removes a subscription that has ended, and mails its message instead', async () => {
    const { guest, receiver, server } = scenario;
    receiver.responsesByPath.set('/push', 410);
    await addChannel('webPush', '/push', { keys });

    await notifyGuest();

    expect((await server.mailbox.takeMail(guest.email)).subject).toBe('Access changed');
    expect(await listSubscriptions(guest)).toEqual([]);
  });
});
