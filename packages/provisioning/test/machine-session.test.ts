import { describe, expect, it } from 'vitest';
import { ProvisioningError, selectIsRadioInUse, selectState } from '../src';
import { CSR, POP, WIFI_SSID } from './support/fake-device';
import { buildApiError, CERTIFICATE_RESPONSE, CLOSE_MS } from './support/fake-environment';
import { advanceClock, createFlow, STOCK_FIRMWARE } from './support/provisioning-flow';

describe('complete flow', () => {
  const profiles = ['ble', 'softap'].flatMap((transport) =>
    ['secret', 'challenge'].flatMap((associationMethod) =>
      [true, false].map((requiresClaim) => ({ transport, associationMethod, requiresClaim })),
    ),
  );

  it.each(profiles)('provisions a device with %o', async (profile) => {
    const flow = createFlow(profile);
    await flow.connectDevice({}, 1_000);
    expect(flow.getPrompt().networks.map(({ ssid }) => ssid)).toEqual(flow.device.ssids);
    await flow.submitCredentials();

    expect(flow.getSession().state).toBe('done');
    expect(flow.getContext().node).toMatchObject({ id: flow.device.nodeId, online: true });
    expect(flow.environment.connectedDevices.size).toBe(0);
    expect(flow.environment.storedAssociations.size).toBe(0);
    expect(flow.environment.storedClaims.size).toBe(0);
    expect(flow.environment.connector.clearCachedDevice).toHaveBeenCalledWith(flow.device.name);
  });

  it('exposes the session with the 32-character secret that the device received', async () => {
    const flow = createFlow();
    expect(flow.getSession()).toBeNull();
    await flow.provisionDevice();

    expect(flow.device.mapping.userId).toBe('user-1');
    expect(flow.device.mapping.secretKey).toMatch(/^[0-9a-f]{32}$/);
    expect(flow.getSession()).toEqual({
      transport: 'ble',
      deviceName: flow.device.name,
      pop: POP,
      ssid: WIFI_SSID,
      state: 'done',
      error: null,
      secretKey: flow.device.mapping.secretKey,
    });
  });

  it('tracks steps and failures without names or secrets', async () => {
    const flow = createFlow();
    await flow.connectDevice();
    await flow.submitCredentials({ password: 'mistyped' });
    await flow.submitCredentials();

    const buildStepEvent = (step) => ({ type: 'provisioning_step', step, transport: 'ble' });
    expect(flow.environment.dependencies.trackEvent.mock.calls.flat()).toEqual([
      ...['connecting', 'secured', 'scanning', 'sending', 'applying'].map(buildStepEvent),
      {
        ...buildStepEvent('applying'),
        type: 'provisioning_failed',
        errorCode: 'wifi_authentication_failed',
      },
      ...['scanning', 'sending', 'applying', 'associating', 'confirming', 'done'].map(
        buildStepEvent,
      ),
    ]);
  });

  it('reports the radio as free once the session has closed, before the node is online', async () => {
    const flow = createFlow();
    await flow.provisionDevice(3_000);
    expect(selectIsRadioInUse(flow.actor.getSnapshot())).toBe(true);
    await advanceClock(CLOSE_MS);
    expect(selectIsRadioInUse(flow.actor.getSnapshot())).toBe(false);
    expect(flow.getSession().state).toBe('associating');
  });
});

describe('connecting', () => {
  it('asks for a code when the device needs one and none is known', async () => {
    const flow = createFlow();
    await flow.connectDevice({ pop: null }, 60_000);
    expect(flow.getPrompt()).toEqual({ type: 'pop' });
    await flow.sendEvent({ type: 'submitPop', pop: POP });
    expect(flow.getPrompt().type).toBe('credentials');
  });

  it('does not ask for a code when the device has none', async () => {
    const flow = createFlow({ requiresPop: false });
    await flow.connectDevice({ pop: null });
    expect(flow.getPrompt().type).toBe('credentials');
  });

  it('never repeats a failed handshake automatically and accepts a corrected code', async () => {
    const flow = createFlow();
    await flow.connectDevice({ pop: 'mistyped' }, 600_000);
    expect(flow.getSession()).toMatchObject({ error: 'handshake_failed', pop: 'mistyped' });
    expect(flow.environment.connector.openSession).toHaveBeenCalledOnce();
    await flow.sendEvent({ type: 'retry', pop: POP });
    expect(flow.getPrompt().type).toBe('credentials');
  });

  it.each([
    [new ProvisioningError('bluetooth_off', 'state=off'), 'bluetooth_off'],
    [new ProvisioningError('device_not_found', 'resultCount=0'), 'device_not_found'],
    [new TypeError('Adapter defect'), 'unexpected_error'],
  ])('fails on %s and succeeds on retry', async (error, expectedCode) => {
    const flow = createFlow();
    flow.environment.connector.openSession.mockRejectedValueOnce(error);
    await flow.provisionDevice();
    expect(flow.getContext()).toMatchObject({ step: 'connecting', error: { code: expectedCode } });
    await flow.retryStep();
    expect(flow.getSession()).toMatchObject({ state: 'done', error: null });
  });

  it('offers no retry for an unsupported device', async () => {
    const flow = createFlow();
    const error = new ProvisioningError('unsupported_device', 'cap=thread_prov');
    flow.environment.connector.openSession.mockRejectedValueOnce(error);
    await flow.connectDevice();
    expect(flow.actor.getSnapshot().can({ type: 'retry' })).toBe(false);
  });

  it('times out after 20 s and aborts the connector', async () => {
    const flow = createFlow();
    const { openSession } = flow.environment.connector;
    openSession.mockReturnValueOnce(new Promise(() => {}));
    await flow.connectDevice({}, 19_999);
    expect(flow.getSession().state).toBe('connecting');
    await advanceClock(1);
    expect(flow.getSession()).toMatchObject({ state: 'failed', error: 'connection_timeout' });
    expect(openSession.mock.calls[0][1].aborted).toBe(true);
  });

  it('leaves 60 s for a connection that starts with a system prompt', async () => {
    const flow = createFlow();
    flow.environment.connector.requiresUserGesture = () => true;
    flow.environment.connector.openSession.mockReturnValueOnce(new Promise(() => {}));
    await flow.connectDevice({}, 59_999);
    expect(flow.getSession().state).toBe('connecting');
    await advanceClock(1);
    expect(flow.getSession().error).toBe('connection_timeout');
  });

  it('closes a session that opens after Start over and leaves the new attempt alone', async () => {
    const flow = createFlow();
    let resolveSession;
    let isLateSessionClosed = false;
    const opening = new Promise((resolve) => (resolveSession = resolve));
    flow.environment.connector.openSession.mockReturnValueOnce(opening);
    await flow.connectDevice();
    await flow.sendEvent({ type: 'cancel' });
    await flow.connectDevice();

    resolveSession({ close: async () => (isLateSessionClosed = true) });
    await flow.submitCredentials();
    expect(isLateSessionClosed).toBe(true);
    expect(flow.getSession().state).toBe('done');
  });

  it('disconnects and clears the code and password on cancel', async () => {
    const flow = createFlow();
    await flow.provisionDevice(0);
    await flow.sendEvent({ type: 'cancel' }, 5_000);
    expect(flow.environment.connectedDevices.size).toBe(0);
    expect(selectState(flow.actor.getSnapshot())).toBe('idle');
    expect(flow.getContext()).toMatchObject({ target: null, credentials: null });
  });

  it('does not relay a response that arrives after Start over', async () => {
    const flow = createFlow(STOCK_FIRMWARE);
    const handleRequest = flow.device.handleRequest.bind(flow.device);
    flow.device.handleRequest = (...request) =>
      new Promise((resolve) => setTimeout(() => resolve(handleRequest(...request)), 1_000));
    await flow.connectDevice();
    await flow.sendEvent({ type: 'cancel' }, 5_000);
    expect(flow.device.requestNames).toHaveLength(1);
    expect(flow.environment.backend.initiateClaim).not.toHaveBeenCalled();
  });

  it('releases the radio after 5 s if closing never settles', async () => {
    const flow = createFlow();
    const session = { capabilities: {}, close: () => new Promise(() => {}) };
    flow.environment.connector.openSession.mockResolvedValueOnce(session);
    await flow.connectDevice();
    await flow.sendEvent({ type: 'cancel' }, 5_000);
    expect(selectIsRadioInUse(flow.actor.getSnapshot())).toBe(false);
  });

  it('disconnects when the actor stops', async () => {
    const flow = createFlow();
    await flow.connectDevice();
    flow.actor.stop();
    await advanceClock(CLOSE_MS);
    expect(flow.environment.connectedDevices.size).toBe(0);
  });
});

describe('claiming', () => {
  it('relays the fragmented CSR and certificate', async () => {
    const flow = createFlow(STOCK_FIRMWARE);
    await flow.connectDevice();
    expect(flow.environment.backend.verifyClaim).toHaveBeenCalledWith({ body: { csr: CSR } });
    expect(JSON.parse(flow.device.certificateJson)).toEqual(CERTIFICATE_RESPONSE);
  });

  it('asks before it sends anything if the server cannot serve stock firmware', async () => {
    const flow = createFlow(STOCK_FIRMWARE);
    flow.environment.claimProblems = ['port_not_443'];
    await flow.connectDevice({}, 60_000);
    expect(flow.getPrompt()).toMatchObject({ readiness: { problems: ['port_not_443'] } });
    expect(flow.device.requestNames).toEqual([]);
    await flow.sendEvent({ type: 'confirmClaim' });
    expect(flow.getPrompt().type).toBe('credentials');
  });

  it.each(['ble', 'softap'])('says that it needs the server over %s', async (transport) => {
    const flow = createFlow({ ...STOCK_FIRMWARE, transport });
    flow.environment.isPhoneOnline = false;
    await flow.provisionDevice(21_000);
    expect(flow.getSession().error).toBe('claim_requires_server');
    flow.environment.isPhoneOnline = true;
    await flow.retryStep();
    expect(flow.getSession().state).toBe('done');
  });

  it('does not claim again after Start over, although the device still offers it', async () => {
    const flow = createFlow(STOCK_FIRMWARE);
    await flow.connectDevice();
    await flow.sendEvent({ type: 'cancel' });
    await flow.provisionDevice();
    expect(flow.getSession().state).toBe('done');
    expect(flow.environment.backend.initiateClaim).toHaveBeenCalledOnce();
  });

  it.each(['secret', 'challenge'])(
    'claims a device although another one of that name was claimed (%s)',
    async (associationMethod) => {
      const flow = createFlow({ requiresClaim: true, associationMethod });
      const otherClaim = { deviceName: flow.device.name, nodeId: 'other-node' };
      await flow.environment.dependencies.claimStore.saveClaim(otherClaim);
      await flow.provisionDevice();
      expect(flow.getSession().state).toBe('done');
      expect(JSON.parse(flow.device.certificateJson)).toEqual(CERTIFICATE_RESPONSE);
      expect([...flow.environment.storedClaims.values()]).toEqual([otherClaim]);
    },
  );

  it('gives no certificate to firmware that would ignore the broker address', async () => {
    const flow = createFlow({ requiresClaim: true, csrBody: { csr: CSR } });
    await flow.connectDevice();
    expect(flow.getSession().error).toBe('server_mismatch');
    expect(flow.device.certificateJson).toBe('');
  });

  it("keeps the server's refusal as the cause", async () => {
    const flow = createFlow(STOCK_FIRMWARE);
    const cause = buildApiError('rate_limited');
    flow.environment.backend.initiateClaim.mockRejectedValueOnce(cause);
    await flow.connectDevice();
    expect(flow.getContext().error).toMatchObject({ code: 'server_rejected', cause });
  });
});
