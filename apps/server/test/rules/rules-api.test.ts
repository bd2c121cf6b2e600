import { ruleSchema, ruleTestResultSchema } from '@sdc/contracts';
import { expect, it } from 'vitest';
import { getOutcome, insertUsers } from '../support/sharing-fixtures';
import { waitUntil } from '../support/test-node';
import { useTankFixture } from './rule-fixture';
import { buildDelay, NOTIFY, TANK_CONFIG } from './tank-rule';

const createFixture = useTankFixture();

it('creates, changes and deletes a rule, and announces each change', async () => {
  const { owner, createRule, parts } = await createFixture();
  const events = await owner.connectEvents();
  const actions = [{ ...parts.turnOn, param: 'Speed', value: 9 }];
  const rule = ruleSchema.parse(await createRule({ actions, idempotencyKey: 'a' }));
  const params = { id: rule.id };
  expect(rule).toMatchObject({ version: 1, isEnabled: true, actions: [{ value: 5 }] });
  expect(await createRule({ actions, idempotencyKey: 'a' })).toMatchObject({ version: 1 });

  const body = { name: 'Refill', version: 1 };
  const changedRule = await owner.api.updateRule({ params, body });
  expect(changedRule).toMatchObject({ name: 'Refill', version: 2, actions: rule.actions });
  expect(await getOutcome(owner.api.updateRule({ params, body }))).toBe('version_conflict');
  expect(await owner.api.listRules()).toEqual({ rules: [changedRule] });
  const event = await events.waitForEvent('rule.updated', (entry) => entry.rule.version === 2);
  expect(event.rule).toEqual(changedRule);

  await owner.api.deleteRule({ params });
  await events.waitForEvent('rule.removed');
  expect(await owner.api.listRules()).toEqual({ rules: [] });
});

it('names the field of bad input, and changes nothing', async () => {
  const { owner, guest, createRule, parts } = await createFixture();
  const { isLow, turnOn, isFull } = parts;
  const buildWrite = (revert, fields = {}) => ({
    actions: [{ ...turnOn, ...fields, revert: { value: false, timeoutSeconds: 5, ...revert } }],
  });
  const unlock = { deviceName: 'Door', param: 'Lock', value: 0 };
  const cases = [
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['triggers', { triggers: Array(11).fill(isLow) }],
    ['conditions', { conditions: Array(11).fill(isLow) }],
    ['actions', { actions: Array(51).fill(NOTIFY) }],
    ['triggers.0', { triggers: [{ ...isLow, duration: 60 }] }],
    ['triggers.0.time', { triggers: [{ type: 'time', time: '24:00' }] }],
    ['triggers.0.date', { triggers: [{ type: 'time', time: '7:00', date: '2027-02-30' }] }],
    ['triggers.0.param', { triggers: [{ ...isLow, param: 'Depth' }] }],
    ['triggers.0.value', { triggers: [{ ...isLow, value: '20' }] }],
    ['conditions.0.operator', { conditions: [{ ...parts.isArmed, operator: 'lt' }] }],
    ['actions.0.durationSeconds', { actions: [buildDelay(30 * 86_400 + 1)] }],
    ['actions.0.value', { actions: [{ ...turnOn, value: 1 }] }],
    ['actions.0.deviceName', { actions: [{ ...turnOn, deviceName: 'System', param: 'Reboot' }] }],
    ['actions.0.revert', buildWrite({}, { param: 'Prime' })],
    ['actions.0.revert.timeoutSeconds', buildWrite({ endTime: '07:00' })],
    [
      'actions.0.revert.stopCondition.param',
      buildWrite({ stopCondition: { ...isFull, param: '' } }),
    ],
    ['actions.0.revert.value', buildWrite({ value: 0 }, { ...unlock, value: 1 })],
    ['actions.0.revert.value', buildWrite({ value: true }, { value: false }), guest],
  ];
  for (const [field, fields, user] of cases) {
    await expect(createRule(fields, user), field).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(`body.${field}: `),
    });
  }
  expect(await owner.api.listRules()).toEqual({ rules: [] });
  await createRule(buildWrite({ value: true }, { value: false }));
  await createRule(buildWrite({ value: 1 }, unlock), guest);
});

it('refuses the rule after the 500th, and the scene of another user', async () => {
  const { server, owner, guest, createRule } = await createFixture();
  const scene = await owner.api.createScene({ body: { name: 'Own', actions: [] } });
  const actions = [{ type: 'scene', sceneId: scene.id }];
  expect(await getOutcome(createRule({ actions }, guest))).toBe('forbidden');

  const { id } = await createRule();
  const columns = `creator_id, name, is_enabled, is_timed_write, is_deleted, definition, node_ids,
    scene_ids, version, revision, saved_at_ms`;
  await server.pool.query(
    `insert into rules (id, ${columns})
    select id || number, ${columns} from rules, generate_series(1, 498) as number where id = $1`,
    [id],
  );
  expect(await getOutcome(createRule())).toBe('ok');
  expect(await getOutcome(createRule())).toBe('invalid_request');
});

it('tests a rule without switching anything', async () => {
  const { server, owner, pump, createRule, parts, listRuns } = await createFixture({ level: 10 });
  const { id } = await createRule({ isEnabled: false });

  expect(ruleTestResultSchema.parse(await owner.api.testRule({ params: { id } }))).toMatchObject({
    wouldRun: true,
    triggers: [{ isMet: true, value: 10 }],
    actions: [{ isMet: true, protection: 'protected' }],
  });
  await pump.disconnect();
  await pump.waitForPresence(owner, { online: false });
  const secret = { ...parts.isLow, nodeId: pump.nodeId, deviceName: 'Local Control', param: 'POP' };
  const body = { ...parts.definition, conditions: [{ type: 'param', ...parts.isFull }, secret] };
  expect(await owner.api.testRuleDraft({ body })).toMatchObject({
    wouldRun: false,
    conditions: [{ reason: 'condition_not_met', value: 10 }, { reason: 'device_missing' }],
    actions: [{ isMet: false, reason: 'node_offline' }],
  });
  expect([pump.receivedWrites, await listRuns({ id })]).toEqual([[], []]);

  const [unrelatedUser] = await insertUsers(server, 1);
  const refusal = { isMet: false, reason: 'node_unavailable' };
  const { triggers, conditions, actions } = await unrelatedUser.api.testRuleDraft({ body });
  expect([...triggers, ...conditions, ...actions]).toEqual(Array(4).fill(refusal));
});

it('runs a rule by hand, one run at a time, and lists the newest 100 runs', async () => {
  const { server, owner, createRule, parts, listRuns } = await createFixture();
  const runRule = ({ id }) => owner.api.runRule({ params: { id } });
  const slowRule = await createRule({ conditions: [parts.isLow], actions: [buildDelay(60)] });
  expect(await runRule(slowRule)).toMatchObject({ status: 'running' });
  expect(await runRule(slowRule)).toMatchObject({ status: 'skipped', reason: 'run_in_progress' });

  await server.pool.query(
    `insert into rule_runs select rule_id, number, -number, run
    from rule_runs, generate_series(1, 300) as number where rule_id = $1 and sequence_number = 1`,
    [slowRule.id],
  );
  const runIds = [];
  for (let index = 0; index < 16; index++) runIds.unshift((await runRule(slowRule)).id);
  const listedIds = (await listRuns(slowRule)).map(({ id }) => id);
  expect([listedIds.length, listedIds.slice(0, 16)]).toEqual([100, runIds]);
  const query = 'select from rule_runs where rule_id = $1';
  expect((await server.pool.query(query, [slowRule.id])).rowCount).toBeLessThan(220);
});

it('says that a param or a scene is gone, and tells the creator once', async () => {
  const { owner, tank, createRule, listRuleNotifications } = await createFixture();
  const scene = await owner.api.createScene({ body: { name: 'Own', actions: [] } });
  const { id } = await createRule({ actions: [{ type: 'scene', sceneId: scene.id }] });
  const expectProblems = (problems) =>
    waitUntil(async () =>
      expect(await owner.api.getRule({ params: { id } })).toMatchObject({ problems }),
    );

  await tank.publishBootMessages({ devices: [{ name: 'Tank', params: [] }] }, {});
  await expectProblems([{ code: 'param_missing', field: 'triggers.0.param' }]);
  await owner.api.updateRule({ params: { id }, body: { name: 'Renamed' } });
  await tank.publishBootMessages(TANK_CONFIG, {});
  await expectProblems([]);
  await owner.api.deleteScene({ params: { id: scene.id } });
  await expectProblems([{ code: 'scene_missing', field: 'actions.0.sceneId' }]);

  expect(await listRuleNotifications()).toMatchObject([
    { type: 'rule.problem', ruleId: id, body: "A scene was deleted, or isn't yours." },
    { type: 'rule.problem', title: 'Fill the tank' },
  ]);
});

it('shows the primary user the rules that write to a node', async () => {
  const { owner, guest, tank, pump, createRule, parts } = await createFixture();
  const actions = [{ ...parts.power, deviceName: 'Door', param: 'Lock', value: 1 }];
  const scene = await owner.api.createScene({ body: { name: 'Lock', actions } });
  await createRule({}, guest);
  await createRule({ actions: [{ type: 'scene', sceneId: scene.id }] });
  const listRules = async ({ nodeId }) =>
    (await owner.api.listNodeRules({ params: { nodeId } })).rules;

  expect(await listRules(pump)).toMatchObject([
    { name: 'Fill the tank', creatorEmail: guest.email, deviceNames: ['Pump'] },
    { creatorId: owner.id, deviceNames: ['Door'] },
  ]);
  expect(await listRules(tank)).toEqual([]);
});
