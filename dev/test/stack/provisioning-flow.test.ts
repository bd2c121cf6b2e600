import { parseQrPayload, selectPrompt } from '@sdc/provisioning';
import { getRandomValues } from 'node:crypto';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { waitFor } from 'xstate';
import { createSimulatorConnector } from '../../radio/simulator-connector';
import { provisionBoard } from '../../stack/provision-board';
import { startStack } from '../../stack/start-stack';
import { buildCredentials, runProvisioning, startProvisioning } from './provisioning-actor';

vi.mock('expo-crypto', () => ({ getRandomValues }));

let stack;
let user;

beforeAll(async () => {
  stack = await startStack();
  user = await stack.createUser();
});

afterAll(() => stack.stop());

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
    const snapshot = await runProvisioning({ stack, user }, board);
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

it.concurrent.for(['esp-idf', 'arduino'])(
  'leaves no node after a wrong password, and adds the %s board after an app restart',
  async (profile, { expect }) => {
    const board = await stack.simulator.addBoard({ profile });
    const actor = startProvisioning({ stack, user }, board, buildCredentials('mistyped'));
    await waitFor(actor, selectPrompt);
    actor.send({ type: 'cancel' });
    await waitFor(actor, (snapshot) => snapshot.matches({ idle: 'ready' }));
    const params = { nodeId: board.flash.credentials.nodeId };
    await expect(user.api.getNode({ params })).rejects.toMatchObject({ status: 403 });

    const snapshot = await runProvisioning({ stack, user }, board);
    expect(snapshot.context).toMatchObject({
      error: null,
      node: { id: params.nodeId, online: true },
    });
  },
);

it.concurrent.for([
  ['scans', null, (snapshot) => selectPrompt(snapshot)?.networks.length > 0],
  ['joins', buildCredentials(), (snapshot) => snapshot.matches('done')],
])(
  '%s after a failure that Arduino firmware reports as still connecting',
  async ([, credentials, isFinished], { expect }) => {
    const board = await stack.simulator.addBoard({ profile: 'arduino' });
    const actor = startProvisioning({ stack, user }, board, buildCredentials(''));
    await waitFor(actor, (snapshot) => snapshot.matches('applying'));
    actor.send({ type: 'cancel' });
    actor.send({ type: 'start', target: parseQrPayload(board.qrPayload), credentials });
    expect((await waitFor(actor, isFinished)).context.error).toBeNull();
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
