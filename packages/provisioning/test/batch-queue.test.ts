import { expect, it, vi } from 'vitest';
import { formatBatchResults, MAX_BATCH_ROW_COUNT } from '../src';
import { createBatch } from './support/batch-fixture';
import { FakeDevice, POP, WIFI_PASSWORD } from './support/fake-device';
import { CLOSE_MS } from './support/fake-environment';
import {
  advanceClock,
  buildCredentials,
  FLOW_MS,
  STOCK_FIRMWARE,
} from './support/provisioning-flow';

it('provisions 30 mixed devices on one radio and retries the three faulty ones', async () => {
  const { queue, devices, environment, getResults } = createBatch(
    Array.from({ length: 30 }, (_value, index) => ({
      ...(index % 2 === 0 && STOCK_FIRMWARE),
      transport: index % 7 === 3 ? 'softap' : 'ble',
    })),
  );
  devices[4].isPowered = false;
  devices[11].fault = { requestName: 'prov-config/setRequest', kind: 'hang' };
  devices[20].ssids = [];
  await advanceClock(150_000);
  expect(getResults().filter((result) => result !== 'online')).toEqual([
    'device_not_found',
    'connection_lost',
    'wifi_network_not_found',
  ]);

  devices[4].isPowered = true;
  devices[20].ssids = devices[0].ssids;
  queue.retryFailedRows();
  await advanceClock(30_000);
  expect(getResults()).toEqual(Array(30).fill('online'));
  expect(environment.maxConnectionCount).toBe(1);
});

it('overlaps devices only after the first one is online', async () => {
  const { queue, getResults } = createBatch([{}, {}, {}]);
  await advanceClock(10_000);
  expect(getResults()).toEqual(['running', 'queued', 'queued']);
  await advanceClock(5_000);
  expect(queue.getSnapshot().rows).toMatchObject([
    { status: 'online', durationMs: 11_100, nodeId: 'node-PROV_1', fwVersion: '1.10' },
    { status: 'running', step: 'associating', durationMs: null },
    { status: 'running', step: 'applying' },
  ]);
});

it('finishes the running device but starts no other while it is paused', async () => {
  const { queue, getResults } = createBatch([{}, {}]);
  await advanceClock(0);
  const resumeQueue = queue.pauseQueue();
  expect(queue.getSnapshot().isRadioInUse).toBe(true);
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['online', 'queued']);
  expect(queue.getSnapshot().isRadioInUse).toBe(false);

  resumeQueue();
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['online', 'online']);
});

it('pauses at the first device for a wrong password and asks once', async () => {
  const credentials = buildCredentials({ password: 'mistyped' });
  const { queue, getResults } = createBatch([{}, {}, {}], { credentials });
  await advanceClock(120_000);
  expect(getResults()).toEqual(['running', 'queued', 'queued']);
  expect(queue.getSnapshot().prompt).toMatchObject({
    deviceName: 'PROV_1',
    errorCode: 'wifi_authentication_failed',
  });

  queue.submitCredentials(buildCredentials());
  await advanceClock(30_000);
  expect(getResults()).toEqual(['online', 'online', 'online']);
});

it('does not send a rejected password to the next device after a skip', async () => {
  const credentials = buildCredentials({ password: 'mistyped' });
  const { queue, devices, getResults } = createBatch([{ isPowered: false }, {}], { credentials });
  await advanceClock(FLOW_MS);
  devices[0].isPowered = true;
  queue.retryFailedRows();
  queue.dismissPrompt();
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['running', 'wifi_authentication_failed']);
  expect(devices[0].credentials).toBeNull();
});

it('asks for a verified password when two devices in a row reject it', async () => {
  const changedRouter = { routerPassword: 'changed password' };
  const { queue, getResults } = createBatch([
    {},
    changedRouter,
    {},
    ...Array(3).fill(changedRouter),
  ]);
  await advanceClock(120_000);
  const rejection = 'wifi_authentication_failed';
  expect(getResults()).toEqual(['online', rejection, 'online', rejection, 'running', 'queued']);

  queue.submitCredentials(buildCredentials({ password: changedRouter.routerPassword }));
  queue.retryFailedRows();
  await advanceClock(60_000);
  expect(getResults()).toEqual(Array(6).fill('online'));
});

it('joins a hotspot only when no other device needs the server', async () => {
  const hotspot = { transport: 'softap' };
  const { getResults } = createBatch([{}, hotspot, hotspot, {}]);
  await advanceClock(20_000);
  expect(getResults()).toEqual(['online', 'running', 'queued', 'running']);
  await advanceClock(30_000);
  expect(getResults()).toEqual(Array(4).fill('online'));
});

it("offers the first device's networks if none was chosen", async () => {
  const { queue, devices } = createBatch([{ ssids: [] }, {}], { credentials: null });
  await advanceClock(0);
  devices[0].ssids = ['Attic'];
  queue.rescanNetworks();
  await advanceClock(0);
  expect(queue.getSnapshot().prompt.networks).toMatchObject([{ ssid: 'Attic' }]);
});

it('applies one answer to the claim confirmation to all devices, and asks again on retry', async () => {
  const { queue, environment, getResults } = createBatch(Array(3).fill(STOCK_FIRMWARE));
  environment.claimProblems = ['certificate_not_trusted'];
  await advanceClock(FLOW_MS);
  queue.declineClaim();
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(Array(3).fill('claim_declined'));

  queue.retryFailedRows();
  await advanceClock(FLOW_MS);
  expect(queue.getSnapshot().prompt).toMatchObject({
    type: 'claimConfirmation',
    deviceName: 'PROV_1',
  });
  queue.confirmClaim();
  await advanceClock(30_000);
  expect(getResults()).toEqual(Array(3).fill('online'));
});

it('fails only the row that lacks a code, and retries it with one', async () => {
  const { queue, devices, getResults } = createBatch([]);
  devices.push(new FakeDevice({ name: 'PROV_A' }), new FakeDevice({ name: 'PROV_B' }));
  queue.addTarget({ ...devices[0].target, pop: null });
  queue.addTarget(devices[1].target);
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['pop_required', 'online']);
  queue.retryRow('PROV_A', POP);
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['online', 'online']);
});

it('retries a row whose code was refused when it is added with another code', async () => {
  const { queue, devices, getResults } = createBatch([]);
  devices.push(new FakeDevice());
  const mistypedTarget = { ...devices[0].target, pop: 'mistyped' };
  queue.addTarget(mistypedTarget);
  await advanceClock(FLOW_MS);
  expect(queue.addTarget(mistypedTarget)).toBe('duplicate');
  expect(queue.addTarget(devices[0].target)).toBe('corrected');
  await advanceClock(FLOW_MS);
  expect(queue.addTarget(mistypedTarget)).toBe('duplicate');
  expect(getResults()).toEqual(['online']);
});

it('restarts a row that cannot continue from its failed step', async () => {
  const { queue, devices, getResults } = createBatch([{ hasOtherOwner: true }]);
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['association_conflict']);
  devices[0] = new FakeDevice({ name: 'PROV_1' });
  queue.retryFailedRows();
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['online']);
});

it('continues after a device that was added but stays offline', async () => {
  const { getResults } = createBatch([{ ...STOCK_FIRMWARE, mqttConnectMs: 600_000 }, {}]);
  await advanceClock(120_000);
  expect(getResults()).toEqual(['added', 'online']);
});

it('runs unattended rows first, then waits for a tap per row', async () => {
  const hotspot = { transport: 'softap' };
  const { queue, environment, getResults } = createBatch([hotspot, {}, hotspot]);
  environment.connector.requiresUserGesture = ({ transport }) => transport === 'softap';
  await advanceClock(60_000);
  expect(getResults()).toEqual(['awaitingGesture', 'online', 'queued']);
  queue.startNextRow();
  queue.startNextRow();
  await advanceClock(FLOW_MS);
  expect(getResults()).toEqual(['online', 'online', 'awaitingGesture']);
});

it('applies the name pattern and the room, and exports no secret', async () => {
  const { queue, environment } = createBatch([{}, {}], { namePattern: 'Lamp', room: ' Lab ' });
  await advanceClock(30_000);
  expect(environment.listSubmittedSettings()).toMatchObject([
    { name: 'Lamp 1', room: 'Lab' },
    { name: 'Lamp 2', room: 'Lab' },
  ]);
  const csv = formatBatchResults(queue.getSnapshot().rows);
  expect(csv).toContain('"Lamp 2","node-PROV_2"');
  expect(csv).not.toMatch(new RegExp(`${POP}|${WIFI_PASSWORD}`));
});

it('ignores a repeated read and refuses rows past the limit', () => {
  const { queue, devices } = createBatch(Array(MAX_BATCH_ROW_COUNT).fill({}));
  expect(queue.addTarget(devices[0].target)).toBe('duplicate');
  expect(queue.addTarget({ ...devices[0].target, name: 'PROV_X' })).toBe('limit_reached');
  queue.clearRows();
});

it('removes a queued row but not a running one', async () => {
  const { queue } = createBatch([{}, {}]);
  await advanceClock(0);
  queue.removeRow('PROV_1');
  queue.removeRow('PROV_2');
  await advanceClock(FLOW_MS);
  expect(queue.getSnapshot().rows).toMatchObject([{ deviceName: 'PROV_1', status: 'online' }]);
});

it('disconnects and notifies subscribers when it is cleared', async () => {
  const { queue, environment } = createBatch([{}, {}]);
  await advanceClock(0);
  const [listener, removedListener] = [vi.fn(), vi.fn()];
  queue.subscribe(listener);
  queue.subscribe(removedListener)();
  queue.clearRows();
  await advanceClock(CLOSE_MS);
  expect(environment.connectedDevices.size).toBe(0);
  expect(queue.getSnapshot()).toEqual({ rows: [], prompt: null, isRadioInUse: false });
  expect(listener).toHaveBeenCalledOnce();
  expect(removedListener).not.toHaveBeenCalled();
});

it('provisions devices of the same name in turn if the user says that they differ', async () => {
  const { queue, devices, getResults } = createBatch([
    {},
    { name: 'PROV_1234', nodeId: 'first-node', requiresClaim: true },
    { name: 'PROV_1234', nodeId: 'second-node', requiresClaim: true },
  ]);
  expect(queue.addTarget(devices[2].target)).toBe('duplicate');
  expect(queue.addTarget(devices[2].target, { isAnotherDevice: true })).toBe('added');
  await advanceClock(20_000);
  expect(getResults()).toEqual(['online', 'running', 'queued']);
  await advanceClock(FLOW_MS);
  expect(queue.getSnapshot().rows.slice(1)).toMatchObject([
    { deviceName: 'PROV_1234', nodeId: 'first-node', status: 'online' },
    { deviceName: 'PROV_1234 (2)', nodeId: 'second-node', status: 'online' },
  ]);
});
