import { expect, it } from 'vitest';
import { SnapshotRepository } from '../../src/modules/rules/engine/snapshots.repository';
import { getOutcome } from '../support/sharing-fixtures';
import { useTankFixture } from './rule-fixture';
import { buildDelay } from './tank-rule';

const createFixture = useTankFixture();
/** About 45 KB. */
const LARGE_ACTIONS = Array(50).fill({ type: 'notify', message: '水'.repeat(300) });

it('streams large lists of rules and runs, whole and in order', async () => {
  const { server, owner, createRule } = await createFixture();
  const ruleIds = [];
  const runIds = [];
  while (ruleIds.length < 4) ruleIds.push((await createRule({ actions: LARGE_ACTIONS })).id);
  const params = { id: ruleIds[0] };
  while (runIds.length < 4) runIds.unshift((await owner.api.runRule({ params })).id);

  const headers = { authorization: `Bearer ${await owner.signAccessToken()}` };
  for (const [path, key, expectedIds] of [
    ['/api/rules', 'rules', ruleIds],
    [`/api/rules/${params.id}/runs`, 'runs', runIds],
  ]) {
    const response = await fetch(server.httpUrl + path, { headers });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'transfer-encoding': 'chunked',
    });
    expect((await response.json())[key].map(({ id }) => id)).toEqual(expectedIds);
  }
});

it("refuses a new or larger rule beyond 8 MB of a user's rules", async () => {
  const { server, owner, guest, createRule } = await createFixture();
  const { id } = await createRule();
  const columns = `creator_id, name, is_timed_write, is_deleted, version, saved_at_ms`;
  await server.pool.query(
    `insert into rules (id, definition, is_enabled, node_ids, scene_ids, revision, ${columns})
    select 'large', to_json(repeat('x', 7990000)), false, '{}', '{}', 0, ${columns}
    from rules where id = $1`,
    [id],
  );
  const updateActions = (actions) => owner.api.updateRule({ params: { id }, body: { actions } });

  expect(await getOutcome(createRule({ actions: LARGE_ACTIONS }))).toBe('invalid_request');
  expect(await getOutcome(updateActions(LARGE_ACTIONS))).toBe('invalid_request');
  expect(await getOutcome(updateActions([buildDelay(1)]))).toBe('ok');
  expect(await getOutcome(createRule({ actions: LARGE_ACTIONS }, guest))).toBe('ok');
});

it("reads a scene and its nodes once for a user's rules, each with its creator's access", async () => {
  const { server, owner, guest, tank, pump, parts, createRule } = await createFixture();
  const body = { name: 'Stop', actions: [{ ...parts.power, value: false }] };
  const actions = [{ type: 'scene', sceneId: (await owner.api.createScene({ body })).id }];
  const rules = [
    await createRule({ actions }),
    await createRule({ actions }),
    await createRule({ actions: [buildDelay(1)] }, guest),
  ];

  const repository = new SnapshotRepository(server.pool);
  const [first, second, guestSnapshot] = await repository.listSnapshots(rules.map(({ id }) => id));

  expect(first.nodes).toMatchObject(
    [tank, pump].map(({ nodeId }) => ({ nodeId, access: { role: 'primary' } })),
  );
  expect(second.nodes[1]).toBe(first.nodes[1]);
  expect(second.scenes[0]).toBe(first.scenes[0]);
  expect(guestSnapshot).toMatchObject({ scenes: [], nodes: [{ access: { role: 'secondary' } }] });
});
