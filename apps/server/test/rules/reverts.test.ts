import { describe, expect, it } from 'vitest';
import { PublishBudget } from '../../src/modules/rules/engine/publish-budget';
import { simulateRule } from './rule-simulation';
import { createTankParts } from './tank-rule';

const { power, turnOn, fill } = createTankParts();
const SCHEDULES = { nodeId: 'pump', deviceName: 'Schedule', param: 'Schedules' };

function startFilling(fields = {}) {
  return simulateRule(fields, { level: 5 });
}

function getRevertStep(rule) {
  return rule.listRuns()[0].steps.at(-1);
}

describe('a revert', () => {
  it.each([
    ['stop_condition_met', (rule) => rule.reportLevels(90, 91)],
    ['time_reached', (rule) => rule.advanceSeconds(1800)],
    ['time_reached', (rule) => rule.restartServer(86_400)()],
    ['sensor_unavailable', (rule) => rule.reportLevels(null)],
    ['rule_changed', (rule) => rule.editRule({ isEnabled: false })],
  ])('is sent for %s, which ends the run', (cause, causeRevert) => {
    const rule = startFilling();
    expect(rule.listRuns()).toMatchObject([{ status: 'running' }]);
    causeRevert(rule);
    expect(rule.powerValues).toEqual([true, false]);
    expect(rule.listRuns()).toMatchObject([{ status: 'succeeded' }]);
    expect(getRevertStep(rule)).toMatchObject({ type: 'revert', cause });
  });

  it('is sent when its sensor has been offline for 60 s, not counting downtime', () => {
    const rule = startFilling();
    rule.restartServer(600);
    rule.setPresence('pump', { isOnline: true });
    rule.advanceSeconds(59);
    expect(rule.powerValues).toEqual([true]);
    rule.advanceSeconds(1);
    expect(rule.powerValues).toEqual([true, false]);
  });

  it('is sent at its end time, and when a share expires', () => {
    const actions = [{ ...turnOn, revert: { value: false, endTime: '01:00' } }];
    const [rule, sharedRule] = [startFilling({ actions }), startFilling({ actions })];
    const accessExpiresAt = '2027-01-04T12:10:07Z';
    Object.assign(sharedRule.nodes.pump.access, { role: 'secondary', accessExpiresAt });

    rule.advanceUntil('2027-01-05T00:00:00Z');
    sharedRule.advanceUntil(accessExpiresAt);
    expect(getRevertStep(rule)).toMatchObject({ updatedAt: '2027-01-05T00:00:00.000Z' });
    expect(getRevertStep(sharedRule)).toMatchObject({ status: 'succeeded', cause: 'access_ended' });
  });

  it('holds back the first write while its sensor is unavailable', () => {
    const rule = simulateRule({ triggers: [{ ...createTankParts().isLow, durationSeconds: 90 }] });
    rule.reportLevels(5);
    rule.setPresence('tank', { isOnline: false });
    rule.advanceSeconds(600);
    expect(rule.listRuns()).toMatchObject([{ status: 'running', reason: 'sensor_unavailable' }]);
    expect(rule.powerValues).toEqual([]);

    rule.setPresence('tank', { isOnline: true });
    expect(rule.powerValues).toEqual([true]);
  });

  it('prevents the first write if its stop condition already holds', () => {
    const rule = simulateRule({}, { level: 95 });
    rule.evaluate({ type: 'manualRun', runId: 'manual', timeMs: rule.timeMs });
    expect(rule.sentWrites).toEqual([]);
    expect(rule.listRuns()).toMatchObject([{ status: 'skipped', reason: 'stop_condition_met' }]);
  });

  it('is repeated within the publish budget, and the creator is told once after a minute', () => {
    const rule = startFilling();
    rule.network = 'losesWrites';
    rule.reportLevels(95);
    rule.advanceSeconds(59);
    expect(rule.notices).toEqual([]);
    rule.advanceSeconds(541);
    expect(rule.sentWrites.filter(({ value }) => value === false)).toHaveLength(1 + 600 / 5);
    expect(rule.notices).toMatchObject([{ type: 'overdueRevert' }]);

    rule.network = 'reliable';
    rule.advanceSeconds(600);
    expect(rule.powerValues).toEqual([true, false]);
  });

  it('follows a first write whose fate is unknown', () => {
    const rule = simulateRule();
    rule.network = 'losesWrites';
    rule.reportLevels(5);
    rule.network = 'reliable';
    rule.editRule({ isEnabled: false });
    rule.advanceSeconds(60);
    expect(rule.powerValues).toEqual([false]);
  });

  it('does not hide the report of a first write whose acknowledgement was lost', () => {
    const rule = simulateRule();
    rule.network = 'losesWrites';
    rule.reportLevels(5);
    rule.network = 'reliable';
    for (const value of [true, false]) rule.storeValue({ ...createTankParts().power, value });
    rule.evaluate();
    rule.advanceSeconds(60);
    expect(rule.powerValues).toEqual([]);
  });

  it('follows a lost first write once the node has stayed connected long enough to report it', () => {
    const rule = simulateRule();
    rule.network = 'losesWrites';
    rule.reportLevels(5);
    rule.network = 'reliable';
    for (let index = 0; index < 40; index++) {
      rule.restartServer(0)();
      rule.advanceSeconds(2);
    }
    expect(rule.powerValues).toEqual([]);
    rule.advanceSeconds(1);
    rule.reportLevels(95);
    expect(rule.powerValues).toEqual([true, false]);
  });

  it('waits for an offline node until that has a new owner', () => {
    const rule = startFilling();
    rule.setPresence('pump', { isOnline: false });
    rule.advanceSeconds(3600);
    Object.assign(rule.nodes.pump, { primaryUserId: 'recipient', access: null });
    rule.setPresence('pump', { isOnline: true });
    expect(rule.powerValues).toEqual([true]);
    expect(getRevertStep(rule)).toMatchObject({ status: 'skipped', reason: 'new_owner' });
  });

  it('is cancelled, with its timer, by a delivered write of another value', () => {
    const rule = startFilling();
    rule.writePower(false);
    rule.writePower(true);
    rule.advanceSeconds(3600);
    expect(rule.powerValues).toEqual([true, false, true]);
    expect(rule.timerOperations).toMatchObject([{ operation: 'add' }, { operation: 'remove' }]);
    expect(rule.listRuns()).toMatchObject([{ status: 'succeeded' }]);
  });

  it('outlasts an undelivered write, one of the same value and a change at the device', () => {
    const rule = startFilling();
    rule.network = 'losesWrites';
    rule.writePower(false);
    rule.network = 'reliable';
    rule.storeValue({ ...power, value: false });
    rule.evaluate();
    rule.writePower(true);
    rule.advanceSeconds(1800);
    expect(rule.powerValues).toEqual([true, true, false]);
  });

  it('turns off what was turned on, and never turns on what is off again', () => {
    const rule = simulateRule({
      triggers: [{ type: 'param', ...power, operator: 'eq', value: true }],
      actions: [{ ...turnOn, revert: { value: false, timeoutSeconds: 1200 } }],
    });
    for (const value of [true, false]) rule.storeValue({ ...power, value });
    rule.evaluate();
    expect([rule.powerValues, rule.notices]).toEqual([[], []]);

    rule.storeValue({ ...power, value: true });
    rule.evaluate();
    rule.advanceSeconds(1200);
    expect(rule.powerValues).toEqual([true, false]);
  });

  it('precedes the new run that an edit gives an interrupted activation', () => {
    const rule = startFilling();
    rule.editRule({ actions: [{ ...fill, revert: { value: false, timeoutSeconds: 60 } }] });
    expect(rule.powerValues).toEqual([true, false, true]);
    rule.advanceSeconds(60);
    expect(rule.powerValues).toEqual([true, false, true, false]);
  });
});

describe("the node's timer", () => {
  const timer = { id: 'a', name: 'a', action: {}, enabled: true, triggers: [{ rsec: 9, ts: 1 }] };

  it.each([
    ['a full list', [timer, timer, timer], null],
    ['an unset clock', [{ ...timer, triggers: [{ rsec: 9, ts: 0 }] }], null],
    ['a share that expires', [], '2028-01-01T00:00:00Z'],
  ])('is left out for %s', (_name, value, accessExpiresAt) => {
    const rule = simulateRule();
    Object.assign(rule.nodes.pump.access, { role: 'secondary', accessExpiresAt });
    rule.storeValue({ ...SCHEDULES, value });
    rule.reportLevels(5, 95);
    expect(rule.powerValues).toEqual([true, false]);
    expect(rule.timerOperations).toEqual([]);
  });

  it('takes only the free entries, in one write', () => {
    const speed = { ...turnOn, param: 'Speed', value: 3, revert: { value: 0, timeoutSeconds: 9 } };
    const rule = simulateRule({ actions: [fill, speed] });
    rule.storeValue({ ...SCHEDULES, value: [timer, timer] });
    rule.reportLevels(5);
    expect(rule.timerOperations).toMatchObject([{ action: { Pump: { Power: false } } }]);
  });
});

it('paces the writes to a node once they have used most of its publish budget', () => {
  let timeMs = 0;
  const budget = new PublishBudget({ getMonotonicTimeMs: () => timeMs });
  for (let index = 0; index < 191; index++) {
    timeMs += budget.getDelayMs('pump');
    budget.recordWrites([{ write: { nodeId: 'pump' }, source: { type: 'rule' } }]);
  }
  expect(timeMs).toBe(100 * 5000);
  expect(budget.getDelayMs('lamp')).toBe(0);
});
