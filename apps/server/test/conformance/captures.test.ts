import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { nodeSchema } from '@sdc/contracts';
import { describe, expect, it } from 'vitest';
import { createNodeApi, useNodeFixture } from '../nodes/node-fixture';
import { connectMqttClient } from '../support/mqtt-test-client';
import { claimTestNode, waitUntil } from '../support/test-node';

const fixture = useNodeFixture({ settings: { HISTORY_RAW_RETENTION_DAYS: '36500' } });

async function readRecords(captureName: string, nodeId: string) {
  const path = join(process.env.CONFORMANCE_DATA_DIRECTORY!, 'captures', `${captureName}.json`);
  const text = await readFile(path, 'utf8');
  return JSON.parse(text.replaceAll('NODE_ID', nodeId).replaceAll('USER_ID', fixture.owner.id))
    .records;
}

function listParams(payload: string) {
  return Object.entries<object>(JSON.parse(payload)).flatMap(([deviceName, values]) =>
    Object.entries(values).map(([param, value]) => ({ deviceName, param, value })),
  );
}

/**
 * Sends the node's recorded packets up to a factory reset report, and expects the API to show each
 * reported value. It repeats through the API each write of one param that the firmware answered,
 * and expects the recorded payload unless the server clamped the value.
 */
async function replayCapture(captureName: string) {
  const node = await claimTestNode(fixture.server, fixture.owner);
  const nodeApi = createNodeApi(fixture.owner, node.nodeId);
  const client = (node.client = await connectMqttClient(fixture.server, node.identity));
  await node.associateUser(fixture.owner);
  const records = await readRecords(captureName, node.nodeId);
  const resetRecord = records.find(({ payload }) => payload?.includes('"esp-rmaker"'));
  const finishedTimerRecord = records.find(({ payload }) =>
    /"enabled":false.*"rsec"/.test(payload),
  );
  const writes = [];

  for (const [index, record] of records.entries()) {
    const { direction, packet, topic, payload } = record;
    if (record === resetRecord) break;
    if (packet === 'subscribe') {
      expect(await client.subscribeToTopic(topic)).toBe(1);
    } else if (direction === 'from-node') {
      await client.publishMessage(topic, payload);
      for (const { deviceName, param, value } of topic.includes('params/local')
        ? listParams(payload)
        : []) {
        expect(await nodeApi.getValue(param, deviceName)).toEqual(value);
      }
      if (record === finishedTimerRecord) {
        const message = await client.takeMessage();
        expect(listParams(message.payload.toString())).toMatchObject([
          { param: 'Schedules', value: [{ operation: 'disable' }] },
        ]);
        client.acknowledgeMessage(message);
      }
    } else if (
      records[index + 1]?.topic.endsWith('params/local') &&
      listParams(payload).length === 1
    ) {
      const [{ deviceName, param, value }] = listParams(payload);
      const write = await nodeApi.writeValue(param, value, deviceName);
      const message = await client.takeMessage();
      const expectedValue = param === 'Brightness' ? Math.min(100, Math.max(0, value)) : value;
      expect(message).toMatchObject({ topic, qos: 1, retain: false });
      expect(listParams(message.payload.toString())).toEqual([
        { deviceName, param, value: expectedValue },
      ]);
      client.acknowledgeMessage(message);
      writes.push(write);
    }
  }

  await waitUntil(async () => {
    expect(new Set(await Promise.all(writes.map(nodeApi.getWriteStatus)))).toEqual(
      new Set(['applied']),
    );
  });
  return { client, nodeApi, resetRecord, view: nodeSchema.parse(await nodeApi.getNode()) };
}

describe('recorded firmware traffic', () => {
  it('serves the light example up to its factory reset', async () => {
    const { client, nodeApi, resetRecord, view } = await replayCapture('led_light');
    const uiTypes = view.devices[0].params.map(({ uiType }) => uiType);
    expect(uiTypes).toEqual(['text', 'toggle', 'slider', 'hue', 'slider']);
    expect(view).toMatchObject({ name: 'Light', online: true });

    await client.publishMessage(resetRecord.topic, resetRecord.payload);
    await expect(nodeApi.getNode()).rejects.toMatchObject({ status: 403 });
  });

  it('serves the switch example, whose mapping with reset:true keeps its owner', async () => {
    const { view } = await replayCapture('switch');
    expect(view).toMatchObject({
      primaryUserId: fixture.owner.id,
      devices: [{ name: 'Switch', primaryParam: 'Power' }],
    });
  });

  it('serves the sensor example with one history point per reading', async () => {
    const { nodeApi, view } = await replayCapture('temperature_sensor');
    const { points } = await nodeApi.getHistory(
      'Temperature',
      0,
      fixture.server.clock.getTimeMs(),
      view.devices[0].name,
    );
    const minutes = points.map(
      ({ timestamp }) => (Date.parse(timestamp) - Date.UTC(2026, 0)) / 60_000,
    );
    expect(minutes).toEqual([0, 1, 2]);
    expect(points.map(({ value }) => value)).toEqual([25, 25.5, 26]);
  });
});
