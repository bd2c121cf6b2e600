import { describe, expect, it } from 'vitest';
import { simulateRule } from './rule-simulation';
import { buildDelay, createTankParts, NOTIFY } from './tank-rule';

const { isLow, isArmed, turnOn } = createTankParts();
const AT_ONE = { type: 'time', time: '13:01' };
const IS_OFFLINE = { type: 'presence', nodeId: 'tank', online: false };

describe('an activation', () => {
  it('gives one run, whatever is reported or restarted while it lasts', () => {
    const rule = simulateRule({ actions: [NOTIFY] });
    rule.reportLevels(15, 15, 12, null, 14);
    rule.restartServer(600)();
    rule.setPresence('tank', { isOnline: false });
    rule.setPresence('tank', { isOnline: true });
    expect(rule.countNotices('message')).toBe(1);

    rule.reportLevels(20, 19);
    expect(rule.countNotices('message')).toBe(2);
  });

  it('may have begun before the rule was saved or enabled', () => {
    const rule = simulateRule({ actions: [NOTIFY] }, { level: 5 });
    expect(rule.countNotices('message')).toBe(1);
    rule.editRule({ cooldownSeconds: 0 });
    expect(rule.countNotices('message')).toBe(1);

    rule.editRule({ isEnabled: false, triggers: [{ ...isLow, durationSeconds: 600 }] });
    rule.advanceSeconds(600);
    rule.editRule({ isEnabled: true });
    expect(rule.countNotices('message')).toBe(2);
  });

  it('begins after its duration, which only a false value resets', () => {
    const rule = simulateRule({
      triggers: [{ ...isLow, durationSeconds: 600 }],
      actions: [NOTIFY],
    });
    rule.reportLevels(10);
    rule.advanceSeconds(599);
    rule.reportLevels(30, 10);
    rule.advanceSeconds(200);
    rule.reportLevels(10, null, 11);
    rule.restartServer(200)();
    rule.setPresence('tank', { isOnline: false });
    rule.advanceSeconds(199);
    expect(rule.countNotices('message')).toBe(0);

    rule.advanceSeconds(1);
    expect(rule.listRuns()).toMatchObject([{ status: 'succeeded', steps: [{ value: 11 }, {}] }]);
  });

  it.each(['eq', 'ne', 'lt', 'lte', 'gt', 'gte'])('needs a known value for %s', (operator) => {
    const rule = simulateRule({ triggers: [{ ...isLow, operator, value: 0 }] }, { level: null });
    expect(rule.listRuns()).toEqual([]);
  });

  it('still runs if it had ended before a crash let it be evaluated', () => {
    const rule = simulateRule({ actions: [turnOn] });
    rule.isPaused = true;
    rule.reportLevels(10, 50);
    rule.restartServer(20)();
    expect(rule.powerValues).toEqual([true]);
  });

  it('waits for a condition, in one log entry that becomes its run', () => {
    const rule = simulateRule({ conditions: [isArmed], actions: [NOTIFY] });
    rule.reportValue('Armed', false);
    rule.reportLevels(10, 50, 10, 11);
    const skippedRun = { status: 'skipped', reason: 'condition_not_met' };
    expect(rule.listRuns()).toMatchObject([
      { ...skippedRun, isWaiting: false },
      { ...skippedRun, isWaiting: true, steps: [{}, { status: 'skipped', value: false }] },
    ]);

    rule.reportValue('Armed', true);
    expect(rule.listRuns()).toMatchObject([skippedRun, { status: 'succeeded' }]);
  });

  it.each([
    ['cooldown', { cooldownSeconds: 300, actions: [NOTIFY] }],
    ['run_in_progress', { actions: [NOTIFY, buildDelay(300)] }],
  ])('waits for %s', (reason, fields) => {
    const rule = simulateRule(fields);
    rule.reportLevels(10, 50, 10);
    rule.advanceSeconds(299);
    expect(rule.listRuns().at(-1)).toMatchObject({ reason, isWaiting: true });

    rule.advanceSeconds(1);
    expect(rule.countNotices('message')).toBe(2);
  });
});

describe('a presence trigger', () => {
  it('ignores the downtime of the server', () => {
    const triggers = [IS_OFFLINE, { ...IS_OFFLINE, online: true }];
    const rule = simulateRule({ triggers, actions: [NOTIFY] });
    const reconnectNodes = rule.restartServer(3600);
    rule.advanceSeconds(59);
    reconnectNodes();
    expect(rule.listRuns()).toMatchObject([{ steps: [{ trigger: { online: true } }, {}] }]);
  });

  it('fires for a node that does not return after a restart', () => {
    const rule = simulateRule({ triggers: [IS_OFFLINE], actions: [NOTIFY] });
    rule.restartServer(10);
    rule.advanceSeconds(60);
    expect(rule.countNotices('message')).toBe(1);
  });
});

describe('a write to an offline node', () => {
  function startOfflineRun(fields) {
    const rule = simulateRule({ conditions: [isArmed], actions: [turnOn, NOTIFY], ...fields });
    rule.setPresence('pump', { isOnline: false });
    rule.reportLevels(10);
    return rule;
  }

  it('waits while the activation lasts, and holds up no other action', () => {
    const rule = startOfflineRun({});
    rule.advanceSeconds(7200);
    expect(rule.countNotices('message')).toBe(1);
    expect(rule.listRuns()).toMatchObject([{ status: 'running', reason: 'node_offline' }]);

    rule.setPresence('pump', { isOnline: true });
    expect(rule.powerValues).toEqual([true]);
  });

  it.each([
    ['Level', 50],
    ['Armed', false],
  ])('is skipped once %s is %s, and the creator is told', (param, value) => {
    const rule = startOfflineRun({});
    rule.reportValue(param, value);
    rule.setPresence('pump', { isOnline: true });

    expect(rule.powerValues).toEqual([]);
    expect(rule.countNotices('writeFailure')).toBe(1);
    const step = { status: 'skipped', nodeId: 'pump', offlineSince: '2027-01-04T12:00:00.000Z' };
    expect(rule.listRuns()).toMatchObject([{ status: 'failed', steps: [{}, {}, step, {}] }]);
  });

  it.each([
    [60, [true]],
    [61, []],
  ])('of a time trigger, %i s late, gives %j', (lateSeconds, expectedValues) => {
    const rule = startOfflineRun({ triggers: [AT_ONE] });
    rule.advanceSeconds(60 + lateSeconds);
    rule.setPresence('pump', { isOnline: true });
    expect(rule.powerValues).toEqual(expectedValues);
  });

  it('is replaced by a later write to its param', () => {
    const rule = startOfflineRun({ actions: [turnOn, buildDelay(5), { ...turnOn, value: false }] });
    rule.advanceSeconds(10);
    rule.setPresence('pump', { isOnline: true });
    expect(rule.powerValues).toEqual([false]);
  });
});

describe('a run', () => {
  it('skips its late writes after a downtime, and sends its notification', () => {
    const rule = simulateRule({
      triggers: [AT_ONE],
      actions: [turnOn, buildDelay(30), turnOn, NOTIFY],
    });
    rule.restartServer(3.5 * 86_400)();
    rule.advanceSeconds(60);
    expect(rule.powerValues).toEqual([]);
    expect(rule.countNotices('message')).toBe(1);
    expect(rule.listRuns()).toMatchObject([{ status: 'failed', reason: 'too_late' }]);
  });

  it('skips a write whose delay ended during a downtime, although the activation lasts', () => {
    const rule = simulateRule({ actions: [buildDelay(30), turnOn] }, { level: 5 });
    rule.restartServer(91)();
    expect([rule.powerValues, rule.countNotices('writeFailure')]).toEqual([[], 1]);
  });

  it('keeps the length of a delay across a restart and a clock that is set back', () => {
    const rule = simulateRule({ actions: [buildDelay(300), NOTIFY] }, { level: 5 });
    rule.restartServer(100)();
    rule.stepClock(-3600);
    rule.advanceSeconds(199);
    expect(rule.countNotices('message')).toBe(0);
    rule.advanceSeconds(1);
    expect(rule.countNotices('message')).toBe(1);
  });

  it('starts its actions in order, also after a failed step', () => {
    const missingScene = { type: 'scene', sceneId: 'deleted' };
    const actions = [missingScene, turnOn, { ...turnOn, value: false }];
    const rule = simulateRule({ actions }, { level: 5 });
    expect(rule.powerValues).toEqual([true, false]);
    expect(rule.listRuns()).toMatchObject([{ status: 'failed', reason: 'scene_missing' }]);
  });

  it.each([
    ['losesWrites', 'Power', 2],
    ['losesAcknowledgements', 'Power', 1],
    ['losesWrites', 'Prime', 1],
  ])('whose network %s sends %s %i times', (network, param, expectedCount) => {
    const rule = simulateRule({ actions: [{ ...turnOn, param }] });
    rule.network = network;
    rule.reportLevels(10);
    rule.network = 'reliable';
    rule.advanceSeconds(120);
    expect(rule.sentWrites).toHaveLength(expectedCount);
  });
});

it('fails the scene that exceeds 2,000 unfinished writes, and continues', () => {
  const { power } = createTankParts();
  const scene = { type: 'scene', sceneId: 'large' };
  const rule = simulateRule({ actions: [scene, scene, scene, turnOn] });
  rule.scenesById.set('large', Array(1000).fill({ ...power, param: 'Speed', value: 1 }));
  rule.setPresence('pump', { isOnline: false });

  rule.reportLevels(5);

  const reasons = rule.listRuns()[0].steps.map(({ reason }) => reason);
  expect(reasons).toEqual([
    null,
    'node_offline',
    'node_offline',
    'too_many_writes',
    'node_offline',
  ]);
  expect(rule.notices).toMatchObject([{ reason: 'too_many_writes' }]);
});
