import { expect, it } from 'vitest';
import { useNodeFixture } from '../nodes/node-fixture';
import { cycleSubscription } from '../support/subscription-loop';
import { waitUntil } from '../support/test-node';

const fixture = useNodeFixture();

it('stores a bounded number of transitions for a loop, and the outage that follows it', async () => {
  const { node, ownerApi } = await fixture.addNode();
  const { clock, database } = fixture.server;
  const countIntervals = async () =>
    (await database.selectFrom('offlineIntervals').selectAll().execute()).length;
  await cycleSubscription(node, 25);
  const [intervalCount, entries] = [await countIntervals(), await ownerApi.listActivity()];
  expect(intervalCount).toBeGreaterThan(0);

  await cycleSubscription(node, 25);
  for (let index = 0; index < 5; index++) {
    await node.disconnect();
    await node.connect();
  }
  expect([await countIntervals(), await ownerApi.listActivity()]).toEqual([intervalCount, entries]);

  await node.disconnect();
  await waitUntil(async () => {
    await clock.advanceTime(10_000);
    expect((await ownerApi.getNode()).online).toBe(false);
  });
});

it('marks a flapping node offline when the server stops', async () => {
  const { node, ownerApi } = await fixture.addNode();
  await cycleSubscription(node, 25);
  await fixture.server.restart();
  expect((await ownerApi.getNode()).online).toBe(false);
});
