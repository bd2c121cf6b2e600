import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import * as sceneMigration from '../../src/platform/database/migrations/015-scenes';
import { useNodeFixture } from '../nodes/node-fixture';
import { buildParam, LIGHT_CONFIG } from '../support/node-configs';
import { waitUntil } from '../support/test-node';

const fixture = useNodeFixture();
beforeEach(async () => {
  fixture.owner = await fixture.server.createUser();
  fixture.guest = await fixture.server.createUser();
});

const EVENING = { id: 'b1', name: 'Evening', action: { Light: { Power: true } } };
const NIGHT = { ...EVENING, id: 'b2', name: 'Night' };

function buildValues(...entries) {
  return { Scenes: { Scenes: entries } };
}

function addNode(...entries) {
  return fixture.addNode({ values: buildValues(...entries) });
}

function expectScenes(user, expectedScenes: object[]) {
  return waitUntil(async () => {
    const { scenes } = await user.api.listScenes();
    expect(scenes).toMatchObject(expectedScenes);
    return scenes;
  });
}

/** Returns to the tables of the release without server scenes, and starts the server on them. */
async function repeatUpgrade() {
  await fixture.server.restart();
  await fixture.server.database.transaction().execute(async (transaction) => {
    await sql`drop table scene_imports, scenes cascade`.execute(transaction);
    await sceneMigration.up(transaction);
  });
  await fixture.server.restart();
}

it('joins the entries with one id, without services and whatever else a node reports', async () => {
  const action = {
    Light: { Brightness: 150, Power: 'yes', Temperature: 1 },
    System: { Reboot: true },
  };
  const first = await addNode({ ...EVENING, action }, null, { name: 'No id' }, [], { id: 7 });
  const second = await addNode();
  await second.node.reportValues(buildValues(EVENING, { id: '\0', name: 5, action: [] }));

  await expectScenes(fixture.owner, [
    {
      name: 'Evening',
      actions: [
        { nodeId: first.nodeId, param: 'Brightness', value: 100 },
        { nodeId: second.nodeId, param: 'Power', value: true },
      ],
    },
    { name: 'Scene', actions: [] },
  ]);
});

it('restores neither a deleted scene nor the old content of an edited one', async () => {
  const { api } = fixture.owner;
  const { node } = await addNode(EVENING, NIGHT);
  const [evening, night] = await expectScenes(fixture.owner, [{}, {}]);
  await api.deleteScene({ params: { id: evening.id } });
  await api.updateScene({ params: { id: night.id }, body: { name: 'Sleep', actions: [] } });

  await node.publishBootMessages(LIGHT_CONFIG, buildValues(EVENING, NIGHT));
  await addNode(EVENING);
  await fixture.server.restart();

  await expectScenes(fixture.owner, [{ name: 'Sleep', actions: [] }]);
});

it("keeps a secondary user's entries out of the owner's scene with the same id", async () => {
  await addNode(EVENING);
  const [evening] = await expectScenes(fixture.owner, [{ actions: [{}] }]);

  for (const actions of [[{}], [{}, {}]]) {
    const { nodeId, guestApi } = await addNode();
    await fixture.shareNode(nodeId);
    await guestApi.writeValue('Scenes', [{ ...EVENING, operation: 'add' }], 'Scenes');
    await expectScenes(fixture.owner, [evening, { actions }]);
  }
});

it.each([
  ['a transfer', ({ nodeId }) => fixture.shareNode(nodeId, { kind: 'transfer' })],
  [
    'a removal',
    async ({ node, ownerApi }) => {
      node.isEchoEnabled = false;
      await ownerApi.removeNode();
      await node.associateUser(fixture.guest);
    },
  ],
])(
  "gives the next owner none of the former owner's scenes after %s",
  async (_cause, changeOwner) => {
    const light = await addNode(EVENING);
    await changeOwner(light);
    await light.node.reportValues(buildValues(EVENING, NIGHT));
    await expectScenes(fixture.guest, [{ name: 'Night' }]);
  },
);

it('imports from the offline nodes of an upgraded database, but not from removed ones', async () => {
  await addNode(EVENING);
  await addNode({ ...EVENING, name: 'Dusk' });
  const shared = await addNode();
  await fixture.shareNode(shared.nodeId);
  const operation = { ...EVENING, name: 'Dusk', operation: 'add' };
  await shared.guestApi.writeValue('Scenes', [operation], 'Scenes');
  await expectScenes(fixture.owner, [{}, {}]);
  const { node, ownerApi } = await addNode();
  await ownerApi.removeNode();
  await node.reportValues(buildValues(EVENING));

  await repeatUpgrade();

  const { scenes } = await fixture.owner.api.listScenes();
  expect(scenes).toMatchObject([{ name: 'Dusk', actions: [{}, {}, {}] }]);
  await node.connect();
  await node.reportValues(buildValues(EVENING, NIGHT));
  await node.associateUser(fixture.guest);
  await expectScenes(fixture.guest, [{ name: 'Night' }]);
});

it('continues a scene of more than 1,000 actions in a second one', async () => {
  const names = Array.from({ length: 20 }, (_, index) => `N${index}`);
  const params = names.map((name) => buildParam(name, 'bool'));
  const config = { ...LIGHT_CONFIG, devices: names.map((name) => ({ name, params })) };
  const assignAll = (value) => Object.fromEntries(names.map((name) => [name, value]));
  const values = buildValues({ ...EVENING, action: assignAll(assignAll(true)) });
  for (let count = 0; count < 3; count++) await fixture.addNode({ config, values });

  await expectScenes(fixture.owner, [
    { name: 'Evening', actions: Array(800).fill({}) },
    { name: 'Evening (2)', actions: Array(400).fill({}) },
  ]);
});
