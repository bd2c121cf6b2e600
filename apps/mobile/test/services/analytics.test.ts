import { SAMPLE_SERVER_INFO } from '@sdc/dev/fakes/fake-server-service';
import { GUEST, OWNER, SAMPLE_PASSWORD } from '@sdc/dev/fakes/sample-users';
import { fetchOverNodeHttp, startCaptureServer } from './support/capture-server';
import { advanceTime, createTestClient, enableFakeTimers, replyJson } from './support/test-client';

enableFakeTimers();

const STEP_EVENT = { type: 'provisioning_step', step: 'sending', transport: 'ble' };
const FAILURE_EVENT = {
  type: 'provisioning_failed',
  step: 'applying',
  transport: 'ble',
  errorCode: 'wifi_authentication_failed',
};

let capture;

beforeEach(async () => {
  capture = await startCaptureServer();
  global.fetch = fetchOverNodeHttp;
});

afterEach(() => capture.closeServer());

function createConfiguredClient(loadPostHog = async () => require('posthog-react-native')) {
  const client = createTestClient({ loadPostHog });
  const analytics = { posthogKey: 'phc_test', posthogHost: capture.url };
  client.routes['GET /api/server-info'] = () => replyJson({ ...SAMPLE_SERVER_INFO, analytics });
  return client;
}

async function flushEvents(app) {
  await advanceTime(1000);
  app.lifecycle.emit('networkChanged');
}

it('does not load PostHog unless the server configures it', async () => {
  const loadPostHog = jest.fn();
  const app = await createTestClient({ loadPostHog }).launchSignedInApp();
  app.analytics.trackEvent(STEP_EVENT);
  await flushEvents(app);
  expect(loadPostHog).not.toHaveBeenCalled();
});

it('returns without an error when PostHog fails to load', async () => {
  const app = await createConfiguredClient(() =>
    Promise.reject(new Error('Chunk missing')),
  ).launchSignedInApp();
  expect(app.analytics.trackEvent(STEP_EVENT)).toBeUndefined();
  await flushEvents(app);
});

it('sends the user id and no e-mail address, SSID, password or code', async () => {
  const secrets = { ssid: 'Secret Network', password: 'wifi-secret', pop: 'pop-secret' };
  const app = await createConfiguredClient().launchSignedInApp();
  app.analytics.trackEvent({ ...STEP_EVENT, ...secrets });
  app.analytics.trackEvent({ ...FAILURE_EVENT, ...secrets });
  await flushEvents(app);
  await capture.waitForEvents(2);

  expect(capture.events).toMatchObject(
    [STEP_EVENT, FAILURE_EVENT].map(({ type, ...properties }) => ({
      event: type,
      distinct_id: OWNER.id,
      properties,
    })),
  );
  for (const secret of ['example.com', SAMPLE_PASSWORD, ...Object.values(secrets)]) {
    expect(capture.rawRequests.join()).not.toContain(secret);
  }
});

it('delivers an event that was made offline after a restart, with its original time', async () => {
  const client = createConfiguredClient();
  capture.isReachable = false;
  const app = await client.launchSignedInApp();
  const timestamp = new Date().toISOString();
  app.analytics.trackEvent(STEP_EVENT);
  await Promise.all([capture.waitForRefusal(), flushEvents(app)]);
  expect(capture.events).toEqual([]);

  jest.clearAllTimers();
  await advanceTime(60_000);
  capture.isReachable = true;
  await client.launchApp();
  await capture.waitForEvents(1);
  expect(capture.events).toMatchObject([{ event: 'provisioning_step', timestamp }]);
});

it("uses the next user's id after a sign-out", async () => {
  const app = await createConfiguredClient().launchSignedInApp();
  await app.authService.signOut();
  app.analytics.trackEvent(FAILURE_EVENT);
  await app.signInAs(GUEST);
  app.analytics.trackEvent(STEP_EVENT);
  await flushEvents(app);
  await capture.waitForEvents(1);
  expect(capture.events).toMatchObject([{ event: 'provisioning_step', distinct_id: GUEST.id }]);
  expect(capture.rawRequests.join()).not.toContain(OWNER.id);
});
