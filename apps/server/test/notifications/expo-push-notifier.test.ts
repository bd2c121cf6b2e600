import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { Notification } from '@sdc/contracts';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { ExpoPushNotifier } from '../../src/modules/notifications/expo-push-notifier';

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

const requests: { authorization?: string; body: unknown }[] = [];
const logLines: string[] = [];
const logger = pino({}, { write: (line) => void logLines.push(line) });
const notifier = new ExpoPushNotifier({ accessToken: 'expo-access-token', logger });

/** Builds a ticket or a receipt. The push token names its error and serves as the ticket id. */
function buildOutcome(pushToken: string) {
  const [error] = /DeviceNotRegistered|MessageRateExceeded/.exec(pushToken) ?? [];
  if (error === undefined) return { status: 'ok', id: pushToken };
  return { status: 'error', message: `Cannot deliver to ${pushToken}`, details: { error } };
}

const pushServer = createServer(async (request, response) => {
  const { authorization, 'content-encoding': contentEncoding } = request.headers;
  const body = await json(contentEncoding === 'gzip' ? request.pipe(createGunzip()) : request);
  requests.push({ authorization, body });
  if (authorization === undefined) {
    const errors = [{ code: 'UNAUTHORIZED', message: 'An access token is required' }];
    response.writeHead(401).end(JSON.stringify({ errors }));
    return;
  }
  const data = request.url?.endsWith('/push/send')
    ? (body as { to: string }[]).map(({ to }) => buildOutcome(to))
    : Object.fromEntries((body as { ids: string[] }).ids.map((id) => [id, buildOutcome(id)]));
  response.end(JSON.stringify({ data }));
});

beforeAll(async () => {
  await once(pushServer.listen(0, '127.0.0.1'), 'listening');
  // The SDK reads this variable when the notifier first imports it.
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${(pushServer.address() as AddressInfo).port}`);
});
beforeEach(() => {
  requests.length = 0;
  logLines.length = 0;
});
afterAll(() => void pushServer.close());

function buildMessages(pushTokens: string[]) {
  return pushTokens.map((pushToken) => ({ pushToken, notification: NOTIFICATION }));
}

it('sends the text, the data that the app needs to open it, and the access token', async () => {
  await notifier.sendMessages(buildMessages([VALID_TOKEN]));

  const data = { id: 'notification-1', type: 'node.alert', nodeId: 'node-1', shareRequestId: null };
  expect(requests).toMatchObject([
    {
      authorization: 'Bearer expo-access-token',
      body: [{ to: VALID_TOKEN, title: 'Cellar', body: 'Pipe 2" leak', data }],
    },
  ]);
});

it('matches tickets to tokens across several requests', async () => {
  const validTokens = Array.from({ length: 150 }, (_value, index) => `ExponentPushToken[${index}]`);

  const result = await notifier.sendMessages(buildMessages([...validTokens, UNREGISTERED_TOKEN]));

  expect(requests).toHaveLength(2);
  expect(result).toEqual({
    tickets: validTokens.map((pushToken) => ({ id: pushToken, pushToken })),
    unregisteredTokens: [UNREGISTERED_TOKEN],
  });
});

it('keeps a token after another kind of refusal, and logs the refusal without it', async () => {
  const result = await notifier.sendMessages(buildMessages([THROTTLED_TOKEN]));

  expect(result).toEqual({ tickets: [], unregisteredTokens: [] });
  expect(logLines.join()).toContain('MessageRateExceeded');
  expect(logLines.join()).not.toContain('ExponentPushToken');
});

it('finds the unregistered tokens in the receipts', async () => {
  const pushTokens = [VALID_TOKEN, UNREGISTERED_TOKEN, THROTTLED_TOKEN];
  const tickets = pushTokens.map((pushToken) => ({ id: pushToken, pushToken }));

  await expect(notifier.findUnregisteredTokens(tickets)).resolves.toEqual([UNREGISTERED_TOKEN]);
});

it('rejects when the service refuses the request', async () => {
  const anonymousNotifier = new ExpoPushNotifier({ accessToken: null, logger });

  await expect(anonymousNotifier.sendMessages(buildMessages([VALID_TOKEN]))).rejects.toThrow(
    'An access token is required',
  );
});
