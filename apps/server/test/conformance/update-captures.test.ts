import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { useFirmwareFixture } from '../firmware/firmware-fixture';
import { connectMqttClient } from '../support/mqtt-test-client';
import { claimTestNode, waitUntil } from '../support/test-node';

const fixture = useFirmwareFixture();

/** Replays the node's packets. `causeOffer` runs wherever the recording sent one to the node. */
async function replayCapture(captureName, causeOffer) {
  const { server, owner } = fixture;
  const node = await claimTestNode(server, owner);
  const path = join(process.env.CONFORMANCE_DATA_DIRECTORY!, 'captures', `${captureName}.json`);
  const { records } = JSON.parse((await readFile(path, 'utf8')).replaceAll('NODE_ID', node.nodeId));
  node.client = await connectMqttClient(server, node.identity);
  onTestFinished(() => node.disconnect());
  await node.associateUser(owner);
  const causes = [];
  let offer = {};

  for (const [index, { direction, packet, topic, payload }] of records.entries()) {
    if (packet === 'subscribe') {
      expect(await node.client.subscribeToTopic(topic)).toBe(1);
    } else if (direction === 'from-node') {
      await node.client.publishMessage(topic, payload.replace(/job-\d+/, offer.ota_job_id));
      // In params mode, the status follows its text.
      const text = topic.endsWith('otastatus') ? payload : records[index - 1].payload;
      if (text?.includes('Rebooting')) node.client = await connectMqttClient(server, node.identity);
    } else {
      causes.push(await causeOffer(node));
      const message = await node.client.takeMessage();
      node.client.acknowledgeMessage(message);
      offer = JSON.parse(message.payload);
      expect([message.topic, Object.keys(offer)]).toEqual([
        topic,
        Object.keys(JSON.parse(payload)),
      ]);
      expect(offer.ota_job_id ?? '').toMatch(/^\w{0,12}$/);
      expect(offer.url ?? offer.OTA.URL).toMatch(/^[\w:/.?=-]{1,900}$/);
    }
  }
  return causes;
}

it.for([
  ['ota-success', ['succeeded']],
  ['ota-params', ['same_version', 'succeeded']],
  ['ota-failed-download', ['download_unreachable']],
  ['ota-rejected-project', ['project_mismatch']],
  ['ota-rejected-version', ['same_version']],
])('ends the rollouts of %s as %j', async ([captureName, expectedStates]) => {
  const rollouts = await replayCapture(captureName, (node) =>
    fixture.startRollout([node], { image: { projectName: 'switch', version: '1.1' } }),
  );

  expect(rollouts).toHaveLength(expectedStates.length);
  for (const [index, state] of expectedStates.entries())
    await rollouts[index].expectStates([state]);
});

it('applies a direct write of the URL, which is never echoed', async () => {
  const { api } = fixture.owner;
  const body = { deviceName: 'OTA', param: 'URL', value: 'https://devices.example.com/switch.bin' };

  const [write] = await replayCapture('ota-params', (node) =>
    api.createWrite({ params: node, body }),
  );

  await waitUntil(async () =>
    expect((await api.getWrite({ params: write })).status).toBe('applied'),
  );
});
