import { expect, it, vi } from 'vitest';
import { FakeNotifier } from '../support/fake-notifier';
import { useChannelScenario } from './channel-scenario';

const notifier = new FakeNotifier();
const scenario = useChannelScenario({ notifier });

async function registerPhone() {
  const { api, sessionId } = scenario.guest;
  const pushToken = `ExponentPushToken[${sessionId}]`;
  await api.setPushToken({ body: { pushToken } });
  return pushToken;
}

it("sends a test to the session's phone, and keeps the result for that token", async () => {
  const { api } = scenario.guest;
  expect(await api.testPhone()).toMatchObject({ isDelivered: false });
  const pushToken = await registerPhone();

  expect(await api.testPhone()).toEqual({ isDelivered: true });

  expect(notifier.listNotifications(pushToken)).toMatchObject([{ type: 'channel.test' }]);
  expect((await api.getPhoneResult()).lastResult).toMatchObject({ isTest: true });
  await api.setPushToken({ body: { pushToken: 'ExponentPushToken[renewed]' } });
  expect(await api.getPhoneResult()).toEqual({ lastResult: null });
});

it('mails a notification that the push service refuses', async () => {
  const { guest, server } = scenario;
  await registerPhone();
  vi.spyOn(notifier, 'sendMessage').mockResolvedValueOnce({ status: 'refused' });

  await scenario.notifyGuest();

  expect((await server.mailbox.takeMail(guest.email)).subject).toBe('Access changed');
  expect((await guest.api.getPhoneResult()).lastResult).toMatchObject({ isDelivered: false });
});
