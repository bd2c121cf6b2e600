import type { Notification } from '@sdc/contracts';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { ExpoPushNotifier } from '../../src/modules/notifications/expo-push-notifier';
import { startPushServer } from '../support/push-server';

const NOTIFICATION: Notification = {
  id: 'notification-1',
  type: 'node.alert',
  title: 'Cellar',
  body: 'Pipe 2" leak',
  nodeId: 'node-1',
  shareRequestId: null,
  createdAt: '2030-01-01T00:00:00.000Z',
  isRead: false,
};
const VALID_TOKEN = 'ExponentPushToken[valid]';
const UNREGISTERED_TOKEN = 'ExponentPushToken[DeviceNotRegistered]';
const THROTTLED_TOKEN = 'ExponentPushToken[MessageRateExceeded]';

async function createNotifier() {
  const pushServer = await startPushServer();
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => void logLines.push(line) });
  const notifier = new ExpoPushNotifier({ baseUrl: pushServer.url, accessToken: 'secret', logger });
  onTestFinished(() => notifier.close());
  const sendMessage = (pushToken) =>
    notifier.sendMessage({ pushToken, notification: NOTIFICATION });
  return { pushServer, logLines, notifier, sendMessage };
}

it('sends the text, the data that the app needs to open it, and the access token', async () => {
  const { pushServer, sendMessage } = await createNotifier();

  expect(await sendMessage(VALID_TOKEN)).toEqual({
    status: 'accepted',
    ticketId: expect.any(String),
  });

  const data = { id: 'notification-1', type: 'node.alert', nodeId: 'node-1', shareRequestId: null };
  expect(pushServer.authorization).toBe('Bearer secret');
  expect(pushServer.messages).toMatchObject([
    { to: VALID_TOKEN, title: 'Cellar', body: 'Pipe 2" leak', channelId: 'default', data },
  ]);
});

it('finds the unregistered tokens in tickets and receipts', async () => {
  const { notifier, sendMessage } = await createNotifier();
  const pushTokens = [VALID_TOKEN, UNREGISTERED_TOKEN, THROTTLED_TOKEN];
  const tickets = pushTokens.map((pushToken) => ({ id: pushToken, pushToken }));

  expect(await sendMessage(UNREGISTERED_TOKEN)).toEqual({ status: 'unregistered' });
  expect(await notifier.findUnregisteredTokens(tickets)).toEqual([UNREGISTERED_TOKEN]);
});

it('logs a permanent refusal without the token', async () => {
  const { pushServer, logLines, sendMessage } = await createNotifier();
  pushServer.failuresByToken.set(VALID_TOKEN, 401);

  expect(await sendMessage(VALID_TOKEN)).toEqual({ status: 'refused' });
  expect(await sendMessage('ExponentPushToken[InvalidCredentials]')).toEqual({ status: 'refused' });

  expect(logLines.join()).toMatch(/"statusCode":401.+InvalidCredentials/s);
  expect(logLines.join()).not.toContain('ExponentPushToken');
});

it.each([
  [VALID_TOKEN, 503, /statusCode=503$/],
  [VALID_TOKEN, 'reset', 'fetch failed'],
  [THROTTLED_TOKEN, undefined, 'MessageRateExceeded'],
])('rejects a message that can succeed later: %s, %s', async (pushToken, failure, message) => {
  const { pushServer, sendMessage } = await createNotifier();
  pushServer.failuresByToken.set(pushToken, failure);

  await expect(sendMessage(pushToken)).rejects.toThrow(message);
});
