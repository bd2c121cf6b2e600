import { expect, it } from 'vitest';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

async function listChangedValues(nodeApi) {
  const entries = await nodeApi.listActivity();
  return entries.flatMap(({ detail }) => (detail.type === 'param.changed' ? [detail.value] : []));
}

/** Returns a node whose last 30 reports were merged into one entry. */
async function addNodeWithOpenEntry() {
  const testNode = await fixture.addNode();
  for (let Brightness = 1; Brightness <= 30; Brightness++) {
    await testNode.node.reportValues({ Light: { Brightness } });
  }
  return testNode;
}

it('stores each entry and each merged value before the report is acknowledged', async () => {
  const { node, ownerApi } = await fixture.addNode();
  await node.reportValues({ Light: { Power: true } });
  for (let Brightness = 1; Brightness <= 30; Brightness++) {
    await node.reportValues({ Light: { Brightness } });
    expect(await listChangedValues(ownerApi)).toEqual([Brightness, true]);
  }
});

it.each([
  ['a boot report', 'params/local/init', 77],
  ['an unknown value', 'params/local', null],
])('keeps the last merged value after %s', async (_cause, topic, Brightness) => {
  const { node, ownerApi } = await addNodeWithOpenEntry();
  await node.publishMessage(topic, { Light: { Brightness } });
  expect(await listChangedValues(ownerApi)).toEqual([30]);
});

it('keeps the last merged value after a write', async () => {
  const { ownerApi } = await addNodeWithOpenEntry();
  await ownerApi.writeValue('Brightness', 80);
  await expect.poll(() => listChangedValues(ownerApi)).toEqual([80, 30]);
});

it('keeps the last merged value when the connection and its memory are lost', async () => {
  const { node, ownerApi } = await addNodeWithOpenEntry();
  await node.disconnect();
  await node.connect();
  await node.reportValues({ Light: { Brightness: 90 } });
  expect(await listChangedValues(ownerApi)).toEqual([90, 30]);
});
