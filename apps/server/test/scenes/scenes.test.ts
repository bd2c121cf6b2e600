import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/platform/clock';
import { useNodeFixture } from '../nodes/node-fixture';
import { LIGHT_CONFIG } from '../support/node-configs';
import { formatFutureTime, getOutcome } from '../support/sharing-fixtures';

const fixture = useNodeFixture();

function buildAction({ nodeId }, param = 'Power', value: unknown = true) {
  return { nodeId, deviceName: 'Light', param, value };
}

async function createScene(user, actions, fields = {}) {
  const scene = await user.api.createScene({ body: { name: 'Evening', actions, ...fields } });
  return { scene, params: { id: scene.id } };
}

async function addOfflineNode() {
  const offline = await fixture.addNode();
  await offline.node.disconnect();
  await offline.node.waitForPresence(fixture.owner, { online: false });
  return offline;
}

it('runs on a node without the scene service, in one message, and is named in the activity', async () => {
  const light = await fixture.addNode({ config: { ...LIGHT_CONFIG, services: [] } });
  const { params } = await createScene(fixture.owner, [
    buildAction(light),
    buildAction(await addOfflineNode()),
    buildAction(light, 'Brightness', 150),
  ]);

  const { results } = await fixture.owner.api.runScene({ params });

  expect(results.map(({ write, error }) => error?.code ?? write.value)).toEqual([
    true,
    'node_offline',
    100,
  ]);
  await expect.poll(() => light.ownerApi.getWriteStatus(results[0].write)).toBe('applied');
  expect(light.node.receivedWrites).toEqual([{ Light: { Power: true, Brightness: 100 } }]);
  const [{ detail }] = await light.ownerApi.listActivity();
  expect(detail.source).toEqual({ type: 'scene', id: params.id, name: 'Evening' });
});

it('keeps a new name and the action of a node that was offline at both saves', async () => {
  const { api } = fixture.owner;
  const [online, offline] = [await fixture.addNode(), await addOfflineNode()];
  const actions = [buildAction(online), buildAction(offline)];
  const { params } = await createScene(fixture.owner, actions, { icon: 'film' });
  await api.updateScene({ params, body: { name: ' Late  film', version: 1 } });
  await offline.node.connect();
  await offline.node.waitForPresence(fixture.owner, { online: true });

  const scene = await api.updateScene({ params, body: { actions } });
  expect(scene).toMatchObject({ name: 'Late film', icon: 'film', actions, version: 3 });
  await api.runScene({ params, body: { version: 3, actionIndexes: [1] } });
  await expect.poll(() => offline.node.receivedWrites).toEqual([{ Light: { Power: true } }]);
  expect(online.node.receivedWrites).toEqual([]);
});

it('accepts one of two edits of a version, and runs no older version', async () => {
  const { api } = fixture.owner;
  const { params } = await createScene(fixture.owner, []);
  const outcomes = await Promise.all(
    ['A', 'B'].map((name) => getOutcome(api.updateScene({ params, body: { name, version: 1 } }))),
  );
  expect(outcomes.sort()).toEqual(['ok', 'version_conflict']);
  await expect(api.runScene({ params, body: { version: 1 } })).rejects.toMatchObject({
    status: 409,
  });
});

it('creates one scene per user for a repeated idempotencyKey', async () => {
  const fields = { idempotencyKey: 'key' };
  const { scene } = await createScene(fixture.owner, [], fields);
  const repetition = await createScene(fixture.owner, [], { ...fields, name: 'Night' });
  expect(repetition.scene).toMatchObject({ id: scene.id, name: 'Night' });
  expect((await createScene(fixture.guest, [], fields)).scene.id).not.toBe(scene.id);
});

it('refuses services, unwritable params, bad values and more than 1,000 actions', async () => {
  const light = await fixture.addNode();
  for (const actions of [
    [{ ...buildAction(light, 'Reboot'), deviceName: 'System' }],
    [buildAction(light, 'Temperature', 20)],
    [buildAction(light, 'Unknown')],
    [buildAction(light, 'Power', 'yes')],
    Array(1001).fill(buildAction(light)),
  ]) {
    await expect(createScene(fixture.owner, actions)).rejects.toMatchObject({ status: 400 });
  }
});

it('refuses the 501st scene of a user', async () => {
  const user = await fixture.server.createUser();
  await fixture.server.pool.query(
    `insert into scenes (id, creator_id, name, actions, node_ids, version)
    select gen_random_uuid(), $1, 'A', '[]', '{}', 1 from generate_series(1, 499)`,
    [user.id],
  );
  expect(await getOutcome(createScene(user, []))).toBe('ok');
  expect(await getOutcome(createScene(user, []))).toBe('invalid_request');
  expect((await user.api.listScenes()).scenes).toHaveLength(500);
});

it('shows a scene to an open app for as long as all its nodes are shared', async () => {
  const { owner, guest } = fixture;
  const [first, second] = [await fixture.addNode(), await fixture.addNode()];
  const { scene, params } = await createScene(owner, [buildAction(first), buildAction(second)]);
  await fixture.shareNode(first.nodeId);
  const client = await fixture.connectEvents(guest);
  expect(client.snapshot.scenes).not.toContainEqual(scene);
  expect(await getOutcome(guest.api.runScene({ params }))).toBe('forbidden');

  await fixture.shareNode(second.nodeId);
  expect((await client.waitForEvent('scene.updated')).scene).toEqual(scene);
  expect((await fixture.connectEvents(guest)).snapshot.scenes).toContainEqual(scene);
  await owner.api.removeShare({ params: { nodeId: second.nodeId, userId: guest.id } });
  expect((await client.waitForEvent('scene.removed')).sceneId).toBe(scene.id);
});

it("keeps the owner from adding a node that the scene's creator may not see", async () => {
  const [shared, unshared] = [await fixture.addNode(), await fixture.addNode()];
  await fixture.shareNode(shared.nodeId);
  const { params } = await createScene(fixture.guest, [buildAction(shared)]);
  const body = { actions: [buildAction(unshared)] };
  expect(await getOutcome(fixture.owner.api.updateScene({ params, body }))).toBe('forbidden');
});

it.each([
  [
    'a removed share',
    ({ nodeId }) => fixture.owner.api.removeShare({ params: { nodeId, userId: fixture.guest.id } }),
  ],
  ['a removed node', ({ ownerApi }) => ownerApi.removeNode()],
  ['an expired share', () => fixture.jumpTime(2 * HOUR_MS)],
])(
  "ends the creator's actions at %s, and refuses to save them again",
  async (_cause, endAccess) => {
    const { owner, guest, server } = fixture;
    const light = await fixture.addNode();
    await fixture.shareNode(light.nodeId, { accessExpiresAt: formatFutureTime(server, HOUR_MS) });
    const actions = [buildAction(light)];
    const { params } = await createScene(guest, actions);

    await endAccess(light);

    await expect
      .poll(() => guest.api.getScene({ params }), { timeout: 15_000 })
      .toMatchObject({ actions: [] });
    expect(await getOutcome(guest.api.updateScene({ params, body: { actions } }))).toBe(
      'forbidden',
    );
    expect(await getOutcome(owner.api.getScene({ params }))).toBe('forbidden');
    expect(await getOutcome(owner.api.deleteScene({ params }))).toBe('forbidden');
  },
);
