import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { generate } from 'mqtt-packet';
import { expect, it } from 'vitest';
import { connectEventClient } from '../../support/event-client';
import { buildParam, LIGHT_CONFIG } from '../../support/node-configs';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import {
  createTenant,
  expectWriteRoundTrip,
  MAX_MEMORY_MIB,
  runInParallel,
} from './fault-fixtures';
import { floodStream } from './flood-stream';

const FLOOD_DURATION_MS = 5000;
const ROUND_TRIP_INTERVAL_MS = 250;
const ABNORMAL_CLOSE_CODE = 1006;
const RELAY_NAMES = Array.from({ length: 500 }, (_value, index) => `Relay ${index}`);
const PANEL = {
  name: 'Panel',
  params: [buildParam('Log', 'string'), ...RELAY_NAMES.map((name) => buildParam(name, 'bool'))],
};
const CONFIG = { ...LIGHT_CONFIG, devices: [...LIGHT_CONFIG.devices, PANEL] };
const bundle = useServerBundle();

function buildPublishPacket(topic: string, payload: object, qos = 1) {
  return { cmd: 'publish', topic, payload: JSON.stringify(payload), qos, messageId: 1 };
}

function buildLargeReport(value: unknown) {
  return { Panel: { Log: String(value).padEnd(100_000, '.') } };
}

/** Each flood alternates between the packets for `isOn` true and false, so each is a change. */
const PACKET_BUILDERS = {
  'reports at QoS 0': (prefix, isOn) =>
    buildPublishPacket(`${prefix}/params/local`, { Light: { Power: isOn } }, 0),
  'reports of 100 KB': (prefix, isOn) =>
    buildPublishPacket(`${prefix}/params/local`, buildLargeReport(isOn)),
  'reports of 500 params': (prefix, isOn) =>
    buildPublishPacket(`${prefix}/params/local`, {
      Panel: Object.fromEntries(RELAY_NAMES.map((name) => [name, isOn])),
    }),
  configs: (prefix, isOn) =>
    buildPublishPacket(`${prefix}/config`, { ...CONFIG, config_version: String(isOn) }),
  alerts: (prefix, isOn) => buildPublishPacket(`${prefix}/alert`, { Light: { Power: isOn } }),
  subscriptions: (prefix, isOn) => ({
    cmd: isOn ? 'subscribe' : 'unsubscribe',
    messageId: 1,
    subscriptions: [{ topic: `${prefix}/params/remote`, qos: 1 }],
    unsubscriptions: [`${prefix}/params/remote`],
  }),
  pings: () => ({ cmd: 'pingreq' }),
};

async function startServerWithTenants() {
  const server = await startServerProcess(bundle);
  const tenant = await createTenant(server, { config: CONFIG });
  return { server, tenant, otherTenant: await createTenant(server) };
}

it.each(Object.entries(PACKET_BUILDERS))(
  'serves other users while a node floods %s and reads nothing',
  async (_name, buildPacket) => {
    const { server, tenant, otherTenant } = await startServerWithTenants();
    const { node } = tenant;
    const packets = [true, false].map((isOn) => generate(buildPacket(`node/${node.nodeId}`, isOn)));

    const peakMemoryMib = await server.measurePeakMemoryMib(async () => {
      const flood = floodStream(node.client.socket.pause(), Buffer.concat(packets));
      const floodSignal = AbortSignal.timeout(FLOOD_DURATION_MS);
      while (!floodSignal.aborted) {
        await waitForTimeout(ROUND_TRIP_INTERVAL_MS);
        await expectWriteRoundTrip(server, otherTenant);
      }
      await node.disconnect();
      await flood;
    });

    expect(peakMemoryMib).toBeLessThan(MAX_MEMORY_MIB);
    await node.connect();
    await expectWriteRoundTrip(server, tenant);
  },
);

it('closes a WebSocket that stops reading, and sends another one every event', async () => {
  const { server, tenant, otherTenant } = await startServerWithTenants();
  const { owner, node } = tenant;
  const [stalledClient, client] = await runInParallel(2, () => connectEventClient(server, owner));
  stalledClient.webSocket.pause();
  let reportCount = 0;

  const peakMemoryMib = await server.measurePeakMemoryMib(async () => {
    while ((await server.readMetric('sdc_websocket_connections')) === 2) {
      // 50 MB: the limit of 4 MB, and ample room for the socket buffers of the kernel.
      expect(reportCount).toBeLessThan(500);
      await runInParallel(10, () => node.reportValues(buildLargeReport(reportCount++)));
    }
  });

  expect(peakMemoryMib).toBeLessThan(MAX_MEMORY_MIB);
  await client.exchangePing();
  expect(client.listEvents('params.reported')).toHaveLength(reportCount);
  stalledClient.webSocket.resume();
  expect(await stalledClient.closeCode).toBe(ABNORMAL_CLOSE_CODE);
  await expectWriteRoundTrip(server, tenant);
  await expectWriteRoundTrip(server, otherTenant);
});
