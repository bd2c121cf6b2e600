import { describe, expect, it } from 'vitest';
import {
  pendingAssociationSchema,
  resumePendingAssociations,
  selectIsOnHotspot,
  selectIsWaitingForServer,
  selectUnfinishedStep,
} from '../src';
import { buildApiError, CLOSE_MS } from './support/fake-environment';
import { advanceClock, buildCredentials, createFlow, FLOW_MS } from './support/provisioning-flow';

/** The poll that sees the Wi-Fi connection, plus closing the session. */
const RADIO_PHASE_MS = 3_000 + CLOSE_MS;
const METHODS = ['secret', 'challenge'];

describe('associating', () => {
  it('registers the secret before the credentials, so it finishes without the phone', async () => {
    const flow = createFlow();
    await flow.provisionDevice(0);
    flow.actor.stop();
    await advanceClock(FLOW_MS);
    expect(flow.environment.getAssociation('association-0').status).toBe('confirmed');
  });

  it('provisions offline and starts the 30 s timeout when the server is reachable', async () => {
    const flow = createFlow({ mqttConnectMs: 400_000 });
    flow.environment.isPhoneOnline = false;
    await flow.provisionDevice(300_000);
    expect(selectIsWaitingForServer(flow.actor.getSnapshot())).toBe(true);

    flow.environment.isPhoneOnline = true;
    await advanceClock(30_000);
    expect(flow.getSession().state).toBe('associating');
    await advanceClock(1_000);
    expect(flow.getSession().error).toBe('association_timeout');

    await advanceClock(100_000);
    await flow.retryStep();
    expect(flow.getSession().state).toBe('done');
  });

  it('suspends the timeout when the server becomes unreachable', async () => {
    const flow = createFlow();
    await flow.provisionDevice(RADIO_PHASE_MS);
    flow.environment.isPhoneOnline = false;
    await advanceClock(120_000);
    flow.environment.isPhoneOnline = true;
    await advanceClock(2_000);
    expect(flow.getSession().state).toBe('done');
  });

  it('says that challenge-response needs the server and sends no credentials', async () => {
    const flow = createFlow({ associationMethod: 'challenge' });
    flow.environment.isPhoneOnline = false;
    await flow.provisionDevice();
    expect(flow.getSession().error).toBe('challenge_requires_server');
    expect(flow.device.credentials).toBeNull();
  });

  it.each(METHODS)("detects another server's device before credentials (%s)", async (method) => {
    const flow = createFlow({ associationMethod: method, isNodeKnown: false });
    await flow.provisionDevice();
    expect(flow.getSession().error).toBe('server_mismatch');
    expect(flow.device.credentials).toBeNull();
  });

  it("refuses another account's device before credentials, until it is released", async () => {
    const flow = createFlow({ associationMethod: 'challenge', hasOtherOwner: true });
    await flow.provisionDevice();
    expect(flow.getSession().error).toBe('association_conflict');
    expect(flow.device.credentials).toBeNull();
    flow.device.hasOtherOwner = false;
    await flow.retryStep();
    expect(flow.getSession().state).toBe('done');
  });

  it('offers no retry for a conflict that arrives after the device joined Wi-Fi', async () => {
    const flow = createFlow({ hasOtherOwner: true });
    await flow.provisionDevice();
    expect(flow.getSession().error).toBe('association_conflict');
    expect(flow.actor.getSnapshot().can({ type: 'retry' })).toBe(false);
  });

  it('reports an association that expired on the server', async () => {
    const flow = createFlow();
    await flow.provisionDevice(0);
    flow.environment.associationsById.get('association-0').isExpired = true;
    await advanceClock(FLOW_MS);
    expect(flow.getSession().error).toBe('association_expired');
  });

  it('submits the signature later if the server is lost right after signing', async () => {
    const flow = createFlow({ associationMethod: 'challenge' });
    const error = buildApiError('server_unreachable');
    flow.environment.backend.submitChallengeResponse.mockRejectedValueOnce(error);
    await flow.provisionDevice();
    expect(flow.getSession().state).toBe('done');
  });

  it('succeeds although the storage fails', async () => {
    const flow = createFlow();
    const { associationStore } = flow.environment.dependencies;
    associationStore.saveAssociation = () => Promise.reject(new Error('Disk is full'));
    await flow.provisionDevice();
    expect(flow.getSession().state).toBe('done');
  });
});

describe('a Wi-Fi failure after the signature has added the node', () => {
  async function submitWrongPassword(flow) {
    await flow.connectDevice();
    await flow.submitCredentials({ password: 'mistyped' });
    expect(flow.getPrompt().errorCode).toBe('wifi_authentication_failed');
  }

  it.each([
    ['removes a new node', {}, 1],
    ['keeps a node that has connected before', { devices: [{ name: 'Light' }] }, 0],
    ['keeps a shared node', { secondaryUserIds: ['user-2'] }, 0],
  ])('%s', async (_title, nodeFields, expectedCallCount) => {
    const flow = createFlow({ associationMethod: 'challenge', nodeFields });
    await submitWrongPassword(flow);
    expect(flow.environment.backend.removeNode).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('is shown although the server hangs, and a late response removes nothing', async () => {
    const flow = createFlow({ associationMethod: 'challenge' });
    const { getNode, removeNode } = flow.environment.backend;
    let resolveNode;
    getNode.mockReturnValueOnce(new Promise((resolve) => (resolveNode = resolve)));
    await submitWrongPassword(flow);
    resolveNode({ devices: [], services: [], secondaryUserIds: [] });
    await advanceClock(0);
    expect(removeNode).not.toHaveBeenCalled();
  });
});

describe('hotspot', () => {
  const HOTSPOT_DEVICE = { transport: 'softap', associationMethod: 'challenge' };

  it('fetches the challenge first and joins once, also after a wrong password', async () => {
    const flow = createFlow(HOTSPOT_DEVICE);
    await flow.connectDevice();
    expect(selectIsOnHotspot(flow.actor.getSnapshot())).toBe(true);
    await flow.submitCredentials({ password: 'mistyped' });
    await flow.submitCredentials();
    expect(flow.getSession().state).toBe('done');
    expect(selectIsOnHotspot(flow.actor.getSnapshot())).toBe(false);
    expect(flow.environment.connector.openSession).toHaveBeenCalledOnce();
  });

  it('uses a challenge fetched before the user joined, also after Start over', async () => {
    const flow = createFlow(HOTSPOT_DEVICE);
    await flow.sendEvent({ type: 'prepareHotspot' });
    flow.environment.isPhoneOnline = false;
    await flow.connectDevice({ isHotspotJoined: true });
    await flow.sendEvent({ type: 'cancel' }, CLOSE_MS);
    await flow.connectDevice({ isHotspotJoined: true });
    await flow.submitCredentials();
    flow.environment.isPhoneOnline = true;
    await advanceClock(1_000);
    expect(flow.getSession().state).toBe('done');
  });

  it('leaves the hotspot to replace a challenge that is about to expire', async () => {
    const flow = createFlow(HOTSPOT_DEVICE);
    await flow.connectDevice({}, 9 * 60_000);
    await flow.submitCredentials();
    expect(flow.getSession().state).toBe('done');
    expect(flow.getContext().association.associationId).toBe('association-1');
  });

  it('connects after 5 s if the prefetch hangs', async () => {
    const flow = createFlow({ transport: 'softap' });
    flow.environment.backend.createAssociation.mockReturnValueOnce(new Promise(() => {}));
    await flow.connectDevice({}, 5_000);
    expect(flow.getPrompt().type).toBe('credentials');
  });
});

describe('confirming', () => {
  it('ends in done with an offline node after 90 s', async () => {
    const flow = createFlow({ associationMethod: 'challenge', mqttConnectMs: 600_000 });
    await flow.provisionDevice(RADIO_PHASE_MS + 89_999);
    expect(flow.getSession().state).toBe('confirming');
    await advanceClock(1);
    expect(flow.getSession()).toMatchObject({ state: 'done', error: null });
    expect(flow.getContext().node.online).toBe(false);
  });

  it('keeps polling while the server is unreachable', async () => {
    const flow = createFlow();
    flow.environment.backend.getNode.mockRejectedValueOnce(buildApiError('service_unavailable'));
    await flow.provisionDevice();
    expect(flow.getContext().node.online).toBe(true);
  });

  it('finishes after an outage that outlasts the confirmation', async () => {
    const flow = createFlow({ associationMethod: 'challenge' });
    flow.environment.backend.getNode.mockReturnValueOnce(new Promise(() => {}));
    await flow.provisionDevice(RADIO_PHASE_MS + 90_000);
    expect(flow.getSession().state).toBe('done');
  });
});

describe.each(METHODS)('a device that loses power while it joins (%s)', (associationMethod) => {
  it('stays at the Wi-Fi step, and Retry names the Wi-Fi reset', async () => {
    const fault = { requestName: 'prov-config/statusRequest', kind: 'dropRequest' };
    const flow = createFlow({ associationMethod, fault, wifiJoinMs: 3_600_000 });
    await flow.provisionDevice();
    flow.device.isPowered = false;
    expect(selectUnfinishedStep(flow.actor.getSnapshot())).toBe('applying');

    await advanceClock(90_000);
    expect(flow.getSession().error).toBe('connection_lost');
    expect(selectUnfinishedStep(flow.actor.getSnapshot())).toBe('applying');
    await flow.retryStep();
    expect(flow.getSession().error).toBe('wifi_result_unknown');
  });
});

describe('resumePendingAssociations', () => {
  const nodeSettings = { name: 'Lamp 7', room: 'Lab' };

  async function interruptFlow(associationMethod) {
    const flow = createFlow({ transport: 'softap', associationMethod });
    const { target } = flow.device;
    await flow.sendEvent({ type: 'start', target, credentials: buildCredentials(), nodeSettings });
    flow.actor.stop();
    await advanceClock(FLOW_MS);
    return flow.environment;
  }

  it.each(METHODS)(
    'finishes and names a %s association after the app was closed',
    async (method) => {
      const environment = await interruptFlow(method);
      const { dependencies, storedAssociations } = environment;
      const [association] = storedAssociations.values();
      expect(pendingAssociationSchema.parse(association)).toEqual(association);

      await resumePendingAssociations(dependencies, new AbortController().signal);
      expect(environment.listSubmittedSettings()).toEqual([
        { ...nodeSettings, timeZone: 'Europe/Berlin' },
      ]);
      expect(storedAssociations.size).toBe(0);
    },
  );

  it('keeps the association if it is aborted while offline', async () => {
    const environment = await interruptFlow('secret');
    environment.isPhoneOnline = false;
    const controller = new AbortController();
    const resumption = resumePendingAssociations(environment.dependencies, controller.signal);
    await advanceClock(60_000);
    controller.abort();
    await resumption;
    expect(environment.storedAssociations.size).toBe(1);
  });
});
