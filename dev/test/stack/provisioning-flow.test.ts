import { parseQrPayload, provisioningMachine } from '@sdc/provisioning';
import { getRandomValues, randomBytes } from 'node:crypto';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createActor, waitFor } from 'xstate';
import { createSimulatorConnector } from '../../radio/simulator-connector';
import { HOME_NETWORK } from '../../simulator/board/wifi-networks';
import { provisionBoard } from '../../stack/provision-board';
import { startStack } from '../../stack/start-stack';

vi.mock('expo-crypto', () => ({ getRandomValues }));

let stack;
let user;

beforeAll(async () => {
  stack = await startStack();
  user = await stack.createUser();
});

afterAll(() => stack.stop());

/** Runs the app's state machine over the dev entry's radio, and returns its final snapshot. */
function runProvisioning(board) {
  const doNothing = async () => undefined;
  const actor = createActor(provisioningMachine, {
    input: {
      userId: user.id,
      connector: createSimulatorConnector(() => stack.url),
      backend: {
        ...user.api,
        getClaimReadiness: async () => (await fetch(`${stack.url}/api/claims/readiness`)).json(),
        waitUntilReachable: doNothing,
      },
      associationStore: {
        listAssociations: async () => [],
        saveAssociation: doNothing,
        removeAssociation: doNothing,
      },
      claimedDeviceNames: new Set(),
      getRandomBytes: randomBytes,
      configureNode: doNothing,
      trackEvent: doNothing,
    },
  }).start();
  const credentials = { ...HOME_NETWORK, ssidBytes: Buffer.from(HOME_NETWORK.ssid) };
  actor.send({ type: 'start', target: parseQrPayload(board.qrPayload), credentials });
  return waitFor(actor, (snapshot) => snapshot.matches('done') || snapshot.matches('failed'));
}

it.concurrent.for([
  ['esp-idf', 'ble', {}],
  ['esp-idf', 'ble', { keyType: 'rsa' }],
  ['esp-idf', 'softap', {}],
  ['arduino', 'ble', {}],
  ['arduino', 'softap', {}],
  ['esp-idf-4', 'ble', { securityVersion: 0, hasWifiScan: false }],
])(
  'provisions %s firmware over %s with %j and controls it',
  async ([profile, transport, firmware], { expect }) => {
    const board = await stack.simulator.addBoard({ profile, transport, firmware });
    const snapshot = await runProvisioning(board);
    expect(snapshot.matches('done'), String(snapshot.context.error)).toBe(true);

    const params = { nodeId: board.flash.credentials.nodeId };
    await user.api.createWrite({
      params,
      body: { deviceName: 'Light', param: 'Brightness', value: 40 },
    });
    await expect
      .poll(() => board.getParamValue('Light', 'Brightness'), { timeout: 10_000 })
      .toBe(40);
  },
);

it('lists a Bluetooth board only while no session is open', async () => {
  const board = await stack.simulator.addBoard({ profile: 'arduino' });
  const connector = createSimulatorConnector(() => stack.url);
  const { signal } = new AbortController();
  const session = await connector.openSession(parseQrPayload(board.qrPayload), signal);
  expect(await createSimulatorConnector(() => stack.url).searchDevices(board.name, signal)).toEqual(
    [],
  );

  await session.close();
  expect(await connector.searchDevices(board.name.toLowerCase(), signal)).toEqual([
    { name: board.name },
  ]);
});

it('connects a hotspot that was joined in system settings to the board with the entered code', async () => {
  await stack.simulator.addBoard({ transport: 'softap' });
  const { flash } = await stack.simulator.addBoard({
    transport: 'softap',
    firmware: { securityVersion: 1 },
  });
  const target = { name: 'Hotspot', transport: 'softap', pop: flash.pop, isHotspotJoined: true };
  const session = await createSimulatorConnector(() => stack.url).openSession(
    target,
    new AbortController().signal,
  );
  expect(session.capabilities.securityVersion).toBe(1);
  await session.close();
});

it('reconnects a board after the server has restarted', async () => {
  const node = await provisionBoard(user, await stack.simulator.addBoard());
  await stack.stopServer();
  await stack.resumeServer();
  const getNode = () => user.api.getNode({ params: { nodeId: node.id } });
  await expect.poll(getNode, { timeout: 10_000 }).toMatchObject({ online: true });
});
