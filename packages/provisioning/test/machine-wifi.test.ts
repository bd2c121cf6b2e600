import { describe, expect, it } from 'vitest';
import { advanceClock, createFlow } from './support/provisioning-flow';

const STATUS_FAULT = { requestName: 'prov-config/statusRequest', kind: 'dropRequest' };

it.each([
  [{ password: 'mistyped' }, 'wifi_authentication_failed'],
  [{ ssid: 'Elsewhere' }, 'wifi_network_not_found'],
])('returns to the list after %o and succeeds in the same session', async (input, errorCode) => {
  const flow = createFlow();
  await flow.connectDevice();
  const { networks } = flow.getPrompt();
  await flow.submitCredentials(input);
  expect(flow.getPrompt()).toMatchObject({
    type: 'credentials',
    networks,
    canScan: true,
    errorCode,
  });
  expect(flow.environment.storedAssociations.size).toBe(0);

  await flow.submitCredentials();
  expect(flow.getSession()).toMatchObject({ state: 'done', error: null });
  expect(flow.environment.connector.openSession).toHaveBeenCalledOnce();
});

it('offers Rescan for an empty list', async () => {
  const flow = createFlow({ ssids: [] });
  await flow.connectDevice();
  expect(flow.getPrompt()).toMatchObject({ networks: [], canScan: true });
  flow.device.ssids = ['Attic'];
  await flow.sendEvent({ type: 'rescan' });
  expect(flow.getPrompt().networks).toMatchObject([{ ssid: 'Attic' }]);
});

it('keeps the prompt and its networks during a rescan', async () => {
  const flow = createFlow();
  await flow.connectDevice();
  const { networks } = flow.getPrompt();
  flow.actor.send({ type: 'rescan' });
  expect(flow.getPrompt()).toMatchObject({ networks, canScan: true, isRescanning: true });
});

it('goes straight to manual entry if the device cannot scan', async () => {
  const flow = createFlow({ canScanWifi: false });
  await flow.connectDevice();
  expect(flow.getPrompt()).toMatchObject({ networks: [], canScan: false });
  expect(flow.device.requestNames).toEqual([]);
});

it.each([
  { ssid: 'é'.repeat(16), password: '100%s%d+a&b=c' },
  { ssid: 'Home ', password: ` ${'p'.repeat(62)}` },
])('sends %o byte for byte', async ({ ssid, password }) => {
  const flow = createFlow();
  await flow.connectDevice();
  await flow.submitCredentials({ ssid, password }, 0);
  expect(Buffer.from(flow.device.credentials.ssid)).toEqual(Buffer.from(ssid));
  expect(Buffer.from(flow.device.credentials.passphrase)).toEqual(Buffer.from(password));
});

it.each([
  ['new credentials', (flow) => flow.submitCredentials()],
  ['a rescan', (flow) => flow.sendEvent({ type: 'rescan' }, 1_000)],
])('asks for a manual reset if old firmware refuses %s', async (_title, continueFlow) => {
  const flow = createFlow({ hasControlEndpoint: false });
  await flow.connectDevice();
  await flow.submitCredentials({ password: 'mistyped' });
  expect(flow.getPrompt().errorCode).toBe('wifi_authentication_failed');
  await continueFlow(flow);
  expect(flow.getSession()).toMatchObject({ state: 'failed', error: 'wifi_reset_required' });
});

it('reconnects to old firmware that has reset itself after a wrong password', async () => {
  const flow = createFlow({ hasControlEndpoint: false });
  await flow.connectDevice();
  await flow.submitCredentials({ password: 'mistyped' });
  flow.device.acceptsCredentials = true;
  await flow.submitCredentials();
  expect(flow.getSession().state).toBe('done');
});

it('resets a device that failed during a cancelled attempt before it scans', async () => {
  const flow = createFlow();
  await flow.connectDevice();
  await flow.submitCredentials({ password: 'mistyped' }, 0);
  await flow.sendEvent({ type: 'cancel' }, 5_000);
  await flow.connectDevice();
  expect(flow.getPrompt().networks).toHaveLength(flow.device.ssids.length);
});

it('times out after 60 s, and a retry asks the server about a device that joined late', async () => {
  const flow = createFlow({ wifiJoinMs: 70_000 });
  await flow.provisionDevice(59_999);
  expect(flow.getSession().state).toBe('applying');
  await advanceClock(1);
  expect(flow.getContext()).toMatchObject({ step: 'applying', error: { code: 'wifi_timeout' } });

  await advanceClock(30_000);
  await flow.retryStep(0);
  expect(flow.getSession().state).toBe('done');
  expect(flow.environment.connector.openSession).toHaveBeenCalledOnce();
});

it.each(['secret', 'challenge'])(
  'succeeds if the hotspot drops before any status reply (%s)',
  async (associationMethod) => {
    const flow = createFlow({ transport: 'softap', associationMethod, fault: STATUS_FAULT });
    await flow.provisionDevice();
    expect(flow.getSession().state).toBe('done');
    expect(flow.getContext().node.online).toBe(true);
  },
);

it.each(['secret', 'challenge'])(
  'does not report success if the link drops and the password was wrong (%s)',
  async (associationMethod) => {
    const flow = createFlow({ transport: 'softap', associationMethod });
    await flow.connectDevice();
    flow.device.fault = STATUS_FAULT;
    await flow.submitCredentials({ password: 'mistyped' }, 91_000);
    expect(flow.getSession()).toMatchObject({ state: 'failed', error: 'connection_lost' });

    await flow.retryStep();
    expect(flow.getPrompt().errorCode).toBe('wifi_authentication_failed');
    await flow.submitCredentials();
    expect(flow.getSession().state).toBe('done');
  },
);

it('keeps waiting on a retry while the device is still joining', async () => {
  const fault = { requestName: 'prov-config/applyRequest', kind: 'dropResponse' };
  const flow = createFlow({ fault });
  await flow.provisionDevice(0);
  expect(flow.getContext()).toMatchObject({ step: 'sending', error: { code: 'connection_lost' } });
  await flow.retryStep();
  expect(flow.getSession().state).toBe('done');
});

describe.each(['dropRequest', 'dropResponse', 'hang'])('link fault %s', (kind) => {
  // Claim (7), Wi-Fi status, scan (4), association, set, apply and four status polls.
  const requestIndexes = Array.from({ length: 19 }, (_value, index) => index);
  const cases = ['secret', 'challenge'].flatMap((method) =>
    requestIndexes.map((requestIndex) => [requestIndex, method]),
  );

  it.each(cases)('at request %i (%s) needs at most one retry', async (requestIndex, method) => {
    const fault = { requestIndex, kind };
    const flow = createFlow({ requiresClaim: true, associationMethod: method, fault });
    const answerPrompt = async () => flow.getPrompt() && (await flow.submitCredentials({}, 31_000));
    await flow.connectDevice({}, 31_000);
    await answerPrompt();
    if (flow.getSession().error === 'claim_failed') flow.device.cyclePower();
    await flow.retryStep();
    await answerPrompt();

    expect(flow.device.fault).toBeNull();
    expect(flow.getSession().state).toBe('done');
    expect(flow.getContext().node.online).toBe(true);
  });
});
