import { describe, expect, it } from 'vitest';
import { exportHistoryRows } from '../history/history-export';
import { buildParam } from '../support/node-configs';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

function buildDevice(name, typeName, params) {
  return { name, type: `esp.device.${typeName}`, params };
}

const READ_ONLY = { properties: ['read'] };
const POWER = buildParam('Power', 'bool', { type: 'esp.param.power' });
const config = {
  devices: [
    buildDevice('Relay', 'switch', [POWER]),
    buildDevice('Humidity', 'temperature-sensor', [
      buildParam('Temperature', 'float', { type: 'esp.param.temperature', ...READ_ONLY }),
    ]),
    buildDevice('Input 2', 'other', [buildParam('Open', 'bool', READ_ONLY)]),
    buildDevice('Light', 'lightbulb', [
      POWER,
      buildParam('Brightness', 'int', { type: 'esp.param.brightness' }),
    ]),
    buildDevice('Garage', 'garage-door', [
      buildParam('Position', 'int', { type: 'esp.param.garage-position' }),
      buildParam('Bolt', 'int', { type: 'esp.param.lockstate' }),
    ]),
  ],
};
const GARAGE_DOOR = { name: 'Relay', kind: 'garageDoor', icon: 'gate', isInverted: true };

async function addNode() {
  const context = await fixture.addNode({ config, values: {} });
  const updateDevices = async (...devices) =>
    (await context.ownerApi.updateNode({ devices })).devices;
  return { ...context, updateDevices };
}

it('gives a standard light without them a primary param and bounds, also for writes', async () => {
  const { ownerApi } = await addNode();
  expect((await ownerApi.getNode()).devices[3]).toMatchObject({
    kind: 'light',
    primaryParam: 'Power',
    params: [{}, { uiType: 'slider', unit: '%' }],
  });
  expect(await ownerApi.writeValue('Brightness', 500)).toMatchObject({ value: 100 });
});

describe('overrides', () => {
  it('hold for everyone with access, and only the owner sets them', async () => {
    const { nodeId, guestApi, updateDevices } = await addNode();
    await fixture.shareNode(nodeId);
    const events = await fixture.connectEvents(fixture.guest);
    await updateDevices(GARAGE_DOOR);
    await expect
      .poll(() => events.events.findLast(({ type }) => type === 'node.updated')?.node.devices[0])
      .toMatchObject({ ...GARAGE_DOOR, roles: { position: 'Power' } });
    await expect(
      guestApi.updateNode({ devices: [{ name: 'Relay', kind: 'switch' }] }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it('survive a reflash, also one that lacks the device for a time', async () => {
    const { node, ownerApi, updateDevices } = await addNode();
    await updateDevices(GARAGE_DOOR);
    await node.publishMessage('config', { devices: config.devices.slice(1) });
    await updateDevices({ name: 'Humidity', icon: 'water' });
    await node.publishMessage('config', config);
    expect((await ownerApi.getNode()).devices[0]).toMatchObject(GARAGE_DOOR);
  });

  it('change field by field, and a reset keeps the name and room', async () => {
    const { updateDevices } = await addNode();
    const labels = { name: 'Humidity', displayName: 'Fern', room: 'Porch' };
    await updateDevices({
      ...labels,
      params: [{ name: 'Temperature', label: ' Air ', unit: 'º f' }],
    });
    const [, device] = await updateDevices({
      name: 'Humidity',
      params: [{ name: 'Temperature', decimalCount: 0 }],
    });
    expect(device.params).toMatchObject([{ label: 'Air', unit: '°F', decimalCount: 0 }]);
    const [, resetDevice] = await updateDevices({ name: 'Humidity', isReset: true });
    expect(resetDevice).toMatchObject({
      ...labels,
      params: [{ label: 'Humidity', unit: '%', decimalCount: null }],
    });
  });

  it("put a device in its own room, in the existing spelling, or else in its node's", async () => {
    const { ownerApi, updateDevices } = await addNode();
    await ownerApi.updateNode({ room: 'Cellar' });
    const devices = await updateDevices(
      { name: 'Relay', room: 'Yard' },
      { name: 'Humidity', room: ' YARD' },
      { name: 'Light', room: 'cellar' },
    );
    expect(devices.map(({ room }) => room)).toEqual(['Yard', 'Yard', 'Cellar', 'Cellar', 'Cellar']);
    expect((await updateDevices({ name: 'Relay', room: null }))[0].room).toBe('Cellar');
  });

  it.each([
    ['an older version', { version: 0, kind: 'lock' }, 409],
    ['an unknown kind', { kind: 'kettle' }, 400],
    ['an unknown param', { params: [{ name: 'Speed\0', label: 'A' }] }, 400],
    ['a param that cannot play the role', { roles: { level: 'Power' } }, 400],
  ])('change nothing for %s', async (_title, fields, status) => {
    const { ownerApi, updateDevices } = await addNode();
    const devices = await updateDevices({ ...GARAGE_DOOR, version: 0 });
    await expect(
      updateDevices({ name: 'Light', kind: 'fan' }, { name: 'Relay', ...fields }),
    ).rejects.toMatchObject({ status });
    expect((await ownerApi.getNode()).devices).toEqual(devices);
  });

  it('go to a new owner without the room', async () => {
    const { nodeId, guestApi, updateDevices } = await addNode();
    await updateDevices({ ...GARAGE_DOOR, room: 'Drive' });
    await fixture.shareNode(nodeId, { kind: 'transfer' });
    expect((await guestApi.getNode()).devices[0]).toMatchObject({ ...GARAGE_DOOR, room: null });
  });
});

it.each([
  [{ 'Input 2': { Open: true } }, 'Back door is open'],
  [{ Relay: { Power: true } }, 'Gate is closed'],
  [{ Garage: { Position: 40, Bolt: 2 } }, 'Garage is 40% open, Garage is jammed'],
  [{ Humidity: { Temperature: 63.4 } }, 'Humidity is 63.4%'],
  [
    { Light: { Power: true, Brightness: 5, Other: [] } },
    'Light: Lamp is on, Light: Brightness is 5%, Light: Other changed',
  ],
])('words the alert %j as "%s"', async (values, expectedText) => {
  const { node, nodeId, updateDevices } = await addNode();
  await updateDevices(
    { ...GARAGE_DOOR, displayName: 'Gate' },
    { name: 'Input 2', displayName: 'Back door' },
    { name: 'Light', params: [{ name: 'Power', label: 'Lamp' }] },
  );
  await node.publishMessage('alert', values);
  const { notifications } = await fixture.owner.api.listNotifications();
  expect(notifications.find((item) => item.nodeId === nodeId).body).toBe(expectedText);
});

it.each([
  ['config', ',Humidity,Temperature,63'],
  ['given', `,Fern,"'=Air (%)",63`],
])('exports history with the %s names', async (names, expectedCells) => {
  const { node, nodeId, updateDevices } = await addNode();
  await node.reportValues({ Humidity: { Temperature: 63 } });
  await updateDevices({
    name: 'Humidity',
    displayName: 'Fern',
    params: [{ name: 'Temperature', label: '=Air' }],
  });
  const range = { startMs: 0, endMs: fixture.server.clock.getTimeMs() + 1000 };
  const query = { nodeId, deviceName: 'Humidity', param: 'Temperature', ...range, names };
  expect((await exportHistoryRows(fixture.server, fixture.owner, query))[1]).toContain(
    expectedCells,
  );
});
