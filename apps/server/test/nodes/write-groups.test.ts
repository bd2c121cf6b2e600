import { expect, it } from 'vitest';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

function buildAssignment(nodeId: string, param: string, value: unknown) {
  return { nodeId, deviceName: 'Light', param, value };
}

async function writeGroup(user, writes) {
  return (await user.api.createWriteGroup({ body: { writes } })).results;
}

it('sends one message to each node, and settles each write', async () => {
  const [first, second] = [await fixture.addNode(), await fixture.addNode()];
  const results = await writeGroup(fixture.owner, [
    buildAssignment(first.nodeId, 'Power', true),
    buildAssignment(second.nodeId, 'Power', true),
    buildAssignment(first.nodeId, 'Brightness', 150),
  ]);

  for (const [index, { ownerApi }] of [first, second, first].entries()) {
    await expect.poll(() => ownerApi.getWriteStatus(results[index].write)).toBe('applied');
  }
  expect(first.node.receivedWrites).toEqual([{ Light: { Power: true, Brightness: 100 } }]);
  expect(second.node.receivedWrites).toEqual([{ Light: { Power: true } }]);
});

it('refuses each invalid assignment independently, in order', async () => {
  const [shared, viewOnly, unshared, offline] = await Promise.all(
    [1, 2, 3, 4].map(() => fixture.addNode()),
  );
  await fixture.shareNode(shared.nodeId);
  await fixture.shareNode(offline.nodeId);
  await fixture.shareNode(viewOnly.nodeId, { accessLevel: 'view' });
  await offline.node.disconnect();
  await offline.node.waitForPresence(fixture.owner, { online: false });

  const results = await writeGroup(fixture.guest, [
    ...[viewOnly, unshared, { nodeId: 'unknown' }, offline].map(({ nodeId }) =>
      buildAssignment(nodeId, 'Power', true),
    ),
    { nodeId: shared.nodeId, deviceName: 'System', param: 'Reboot', value: true },
    buildAssignment(shared.nodeId, 'Power', 'yes'),
    buildAssignment(shared.nodeId, 'Brightness', 1),
    buildAssignment(shared.nodeId, 'Brightness', 2),
  ]);

  expect(results.map(({ write, error }) => error?.code ?? write.value)).toEqual([
    ...['forbidden', 'forbidden', 'forbidden', 'node_offline', 'forbidden'],
    ...['invalid_param_value', 'invalid_param_value', 2],
  ]);
  await expect.poll(() => shared.node.receivedWrites).toEqual([{ Light: { Brightness: 2 } }]);
  expect([...viewOnly.node.receivedWrites, ...unshared.node.receivedWrites]).toEqual([]);
});

it('allows 1,000 assignments in a request and 2,000 in 10 s', async () => {
  const user = await fixture.server.createUser();
  const sendGroup = (length: number) =>
    writeGroup(
      user,
      Array.from({ length }, (_, index) => buildAssignment(`node-${index}`, 'Power', true)),
    );

  await expect(sendGroup(1001)).rejects.toMatchObject({ status: 400 });
  expect(await sendGroup(1000)).toHaveLength(1000);
  expect(await sendGroup(1000)).toHaveLength(1000);
  await expect(sendGroup(1)).rejects.toMatchObject({ status: 429 });
});
