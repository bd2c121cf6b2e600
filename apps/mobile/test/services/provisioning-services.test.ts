import { createFakeServices } from '@sdc/dev/fakes/fake-services';
import { createMemoryStorage } from '@sdc/dev/fakes/memory-storage';
import { WRONG_WIFI_PASSWORD } from '@sdc/dev/fakes/fake-board';
import { buildDevice, buildNode } from '@sdc/dev/fakes/node-builders';
import { GUEST, OWNER, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
import {
  createWifiFormSchema,
  provisioningMachine,
  resumePendingAssociations,
} from '@sdc/provisioning';
import { mock } from 'jest-mock-extended';
import { createActor } from 'xstate';
import type { NodeStore } from '../../src/services/nodes/node-store';
import { applyNodeSettings } from '../../src/services/provisioning/apply-node-settings';
import { HEALTH_POLL_INTERVAL_MS } from '../../src/services/provisioning/provisioning-backend';
import { buildProvisioningDependencies } from '../../src/services/provisioning/provisioning-dependencies';
import { createSearchPrefixStore } from '../../src/services/provisioning/search-prefix-store';
import {
  advanceTime,
  createTestClient,
  enableFakeTimers,
  launchConnectedApp,
  replyJson,
} from './support/test-client';

enableFakeTimers();

const NETWORK = {
  ssid: 'H\uFFFD',
  ssidBytes: Uint8Array.of(72, 255),
  password: ' wifi-secret ',
  isRemembered: true,
};
const getLastNetwork = (app) => app.wifiCredentialStore.state.getState().lastNetwork;

function buildAssociation(nodeId, associationId = null) {
  return {
    method: 'secret',
    nodeId,
    deviceName: 'PROV_1',
    transport: 'ble',
    secretKey: 'key',
    associationId,
  };
}

describe('Wi-Fi credentials', () => {
  it('restores a remembered network byte for byte from secure storage only', async () => {
    const { client, app } = await launchConnectedApp();
    await app.wifiCredentialStore.saveNetwork(NETWORK);
    expect(getLastNetwork(await client.launchApp())).toEqual(NETWORK);
    expect(client.dumpStorage() + JSON.stringify(client.requests)).not.toContain('wifi-secret');
  });

  it('keeps a network only in memory once the user stops remembering it', async () => {
    const { client, app } = await launchConnectedApp();
    await app.wifiCredentialStore.saveNetwork(NETWORK);
    await app.wifiCredentialStore.saveNetwork({ ...NETWORK, isRemembered: false });
    expect(getLastNetwork(app).password).toBe(NETWORK.password);
    expect(getLastNetwork(await client.launchApp())).toBeNull();
  });

  it('never stores the password in a browser', async () => {
    const client = createTestClient({ isBrowser: true });
    const app = await client.launchSignedInApp();
    await app.wifiCredentialStore.saveNetwork(NETWORK);
    expect(getLastNetwork(app)).toEqual({ ...NETWORK, isRemembered: false });
    expect(client.dumpStorage()).not.toContain('wifi-secret');
  });

  it('does not offer another account a network that the keychain kept through a reinstall', async () => {
    const { client, app } = await launchConnectedApp();
    await app.wifiCredentialStore.saveNetwork(NETWORK);
    client.storage.items.clear();
    const reinstalledApp = await client.launchApp();
    await reinstalledApp.serverService.selectServer(SAMPLE_SERVER_URL);
    await reinstalledApp.signInAs(GUEST);
    expect(getLastNetwork(reinstalledApp)).toBeNull();
  });
});

it('remembers the last search prefix, also an empty one', async () => {
  const storage = createMemoryStorage();
  const store = createSearchPrefixStore(storage);
  expect(store.state.getState().prefix).toBe('PROV_');
  store.savePrefix('');
  await advanceTime();
  const restoredStore = createSearchPrefixStore(storage);
  await advanceTime();
  expect(restoredStore.state.getState().prefix).toBe('');
});

it('keeps one association per node across overlapping calls and a restart', async () => {
  const { client, app } = await launchConnectedApp();
  await Promise.all([
    ...['a', 'b', 'c'].map((nodeId) =>
      app.associationStore.saveAssociation(buildAssociation(nodeId)),
    ),
    app.associationStore.saveAssociation(buildAssociation('a', 'registered')),
    app.associationStore.removeAssociation('b'),
  ]);
  const { associationStore } = await client.launchApp();
  expect(await associationStore.listAssociations()).toEqual([
    buildAssociation('c'),
    buildAssociation('a', 'registered'),
  ]);
});

it('waits for a response from the server although the WebSocket looks open', async () => {
  const { client, app } = await launchConnectedApp();
  client.routes['GET /api/health'] = () => replyJson({ status: 'ok' });
  client.isOnline = false;
  const onReachable = jest.fn();
  app.provisioningBackend.waitUntilReachable(new AbortController().signal).then(onReachable);
  await advanceTime(3 * HEALTH_POLL_INTERVAL_MS);
  expect(onReachable).not.toHaveBeenCalled();
  client.isOnline = true;
  await advanceTime(HEALTH_POLL_INTERVAL_MS);
  expect(onReachable).toHaveBeenCalled();
});

it('keeps the device names of a multi-device node, and sends no empty update', async () => {
  const nodeStore = mock<NodeStore>();
  const node = buildNode({ devices: [buildDevice('Light'), buildDevice('Fan')] });
  await applyNodeSettings(nodeStore, node, {});
  await applyNodeSettings(nodeStore, node, { name: 'Hall' });
  expect(nodeStore.updateNode.mock.calls).toEqual([[node.id, { name: 'Hall' }]]);
});

describe('provisioning dependencies on the fakes', () => {
  it('adds a device after a wrong and then a correct Wi-Fi password', async () => {
    const { services, trackedEvents } = createFakeServices();
    const actor = createActor(provisioningMachine, {
      input: buildProvisioningDependencies(services, OWNER.id),
    }).start();
    actor.send({ type: 'start', target: { name: 'PROV_1', transport: 'ble', pop: 'abcd1234' } });
    for (const password of [WRONG_WIFI_PASSWORD, 'correct-password']) {
      await advanceTime(5000);
      const credentials = createWifiFormSchema(null).parse({ ssid: 'Home', password });
      actor.send({ type: 'submitCredentials', credentials });
    }
    await advanceTime(10_000);
    expect(actor.getSnapshot().matches('done')).toBe(true);
    expect(trackedEvents).toContainEqual(
      expect.objectContaining({ errorCode: 'wifi_authentication_failed' }),
    );
    expect(services.nodeStore.state.getState().directory).toMatchObject([{ id: 'node-PROV_1' }]);
  });

  it('finishes a stored association', async () => {
    const { services } = createFakeServices();
    await services.associationStore.saveAssociation(buildAssociation('node-7'));
    resumePendingAssociations(
      buildProvisioningDependencies(services, OWNER.id),
      new AbortController().signal,
    );
    await advanceTime(10_000);
    expect(services.nodeStore.state.getState().directory).toMatchObject([{ id: 'node-7' }]);
    expect(await services.associationStore.listAssociations()).toEqual([]);
  });
});
