import * as Notifications from 'expo-notifications';
import { createPushService } from '../../src/services/push/create-push-service';
import { advanceTime, createTestClient, enableFakeTimers, replyEmpty } from './support/test-client';

jest.mock('expo-notifications', () => {
  const { mock } = require('jest-mock-extended');
  return mock({ __esModule: true, AndroidImportance: { HIGH: 6 } });
});

enableFakeTimers();

const PUSH_TOKEN = 'ExponentPushToken[abc]';
const TOKEN_ROUTE = 'PUT /api/account/push-token';
const GRANTED = { granted: true, canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: PUSH_TOKEN });
  Notifications.unregisterForNotificationsAsync.mockResolvedValue();
  Notifications.dismissAllNotificationsAsync.mockResolvedValue();
});

async function createFixture({ isOnline = true } = {}) {
  const client = createTestClient();
  client.routes[TOKEN_ROUTE] = replyEmpty;
  const app = await client.launchSignedInApp();
  client.isOnline = isOnline;
  const pushService = createPushService(Notifications, app.sessionScope, app.lifecycle.subscribe);
  await advanceTime();
  return {
    client,
    app,
    pushService,
    getStatus: () => pushService.state.getState().status,
    listSentTokens: () => client.listRequests(TOKEN_ROUTE).map(({ body }) => body.pushToken),
  };
}

it('prompts only on request, after creating the Android channel, and registers the token', async () => {
  const { pushService, getStatus, listSentTokens } = await createFixture();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'default',
    expect.anything(),
  );
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await pushService.enablePush();
  expect(getStatus()).toBe('enabled');
  expect(listSentTokens()).toEqual([PUSH_TOKEN]);
});

it.each([
  [true, 'disabled'],
  [false, 'blocked'],
])('maps a denial with canAskAgain=%s to %s', async (canAskAgain, expectedStatus) => {
  const { pushService, getStatus, listSentTokens } = await createFixture();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  await pushService.enablePush();
  expect(getStatus()).toBe(expectedStatus);
  expect(listSentTokens()).toEqual([]);
});

it('registers a session that has the permission once the server is reachable', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  const { client, app, getStatus, listSentTokens } = await createFixture({ isOnline: false });
  expect(getStatus()).toBe('disabled');
  client.isOnline = true;
  app.lifecycle.emit('networkChanged');
  await advanceTime();
  expect(getStatus()).toBe('enabled');
  expect(listSentTokens()).toEqual([PUSH_TOKEN]);
});

it('does not register again after the user disables push', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  const { app, pushService, getStatus, listSentTokens } = await createFixture();
  await pushService.disablePush();
  app.lifecycle.emit('foreground');
  await advanceTime();
  expect(getStatus()).toBe('disabled');
  expect(listSentTokens()).toEqual([PUSH_TOKEN, null]);
});

it('unregisters the phone and dismisses its notifications at an offline sign-out', async () => {
  const { client, app, pushService, getStatus } = await createFixture();
  await pushService.enablePush();
  client.isOnline = false;
  await app.authService.signOut();
  expect(getStatus()).toBe('disabled');
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('delivers the tap that launched the app and later taps, and ignores unknown data', async () => {
  const buildResponse = (data) => ({ notification: { request: { content: { data } } } });
  const { pushService } = await createFixture();
  Notifications.getLastNotificationResponse.mockReturnValue(
    buildResponse({ type: 'node.alert', nodeId: 'node-1' }),
  );
  const onTap = jest.fn();
  pushService.subscribeToTaps(onTap);

  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  const requestTarget = {
    type: 'shareRequest.received',
    nodeId: null,
    shareRequestId: 'request-1',
  };
  handleResponse(buildResponse(requestTarget));
  handleResponse(buildResponse({ type: 'unknown' }));
  expect(onTap.mock.calls).toEqual([
    [{ type: 'node.alert', nodeId: 'node-1', shareRequestId: null }],
    [requestTarget],
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
