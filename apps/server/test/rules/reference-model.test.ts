import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ReferenceModel } from './reference-model';
import { simulateRule } from './rule-simulation';
import { buildDelay, createTankParts, NOTIFY } from './tank-rule';

const { isLow, isArmed, fill } = createTankParts();
const levels = fc.array(fc.constantFrom(5, 10, 19, 20, 50, 90, 95, null), { maxLength: 3 });
const seconds = fc.constantFrom(1, 5, 29, 30, 59, 60, 61, 200);

const settingsArbitrary = fc.record({
  durationSeconds: fc.constantFrom(0, 0, 30, 90),
  cooldownSeconds: fc.constantFrom(0, 45, 300),
  timeoutSeconds: fc.constantFrom(20, 120, 400),
  delaySeconds: fc.constantFrom(3, 70),
});

const eventArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.tuple(fc.constant('reportLevels'), levels) },
  { weight: 6, arbitrary: fc.tuple(fc.constant('advanceTime'), seconds) },
  fc.tuple(fc.constant('setArmed'), fc.constantFrom(true, true, false)),
  fc.tuple(fc.constant('setPumpPresence'), fc.constantFrom(true, true, false)),
  fc.tuple(fc.constant('setTankPresence'), fc.constantFrom(true, true, false)),
  fc.tuple(fc.constant('stepClock'), fc.constantFrom(-86_400, -45, 45, 3600)),
  fc.tuple(fc.constant('crashAfterReports'), levels, seconds),
);

/** Applies each kind of event to both the engine and the model. */
function createEventHandlers(engine, model: ReferenceModel) {
  function commitReports(values) {
    engine.isPaused = true;
    engine.reportLevels(...values);
    engine.isPaused = false;
    for (const value of values) model.recordLevel(value);
  }

  return {
    reportLevels(values) {
      commitReports(values);
      engine.evaluate();
    },
    advanceTime(duration) {
      engine.advanceSeconds(duration);
      for (let second = 0; second < duration; second++) {
        model.advanceSeconds(1);
        model.decideActions();
      }
    },
    setArmed(value) {
      engine.reportValue('Armed', value);
      model.isArmed = value;
    },
    setPumpPresence(isOnline) {
      engine.setPresence('pump', { isOnline });
      model.isPumpOnline = isOnline;
    },
    setTankPresence(isOnline) {
      engine.setPresence('tank', { isOnline });
      model.tankOfflineSeconds = isOnline ? null : (model.tankOfflineSeconds ?? 0);
    },
    stepClock(offset) {
      // The length of an outage that spans a backward step is unknown, and the engine assumes the worse.
      if (offset < 0 && model.tankOfflineSeconds !== null) return;
      engine.stepClock(offset);
      model.advanceSeconds(Math.max(offset, 0));
    },
    crashAfterReports(values, downtime) {
      const { isPumpOnline } = model;
      commitReports(values);
      engine.restartServer(downtime)();
      model.advanceSeconds(downtime);
      model.isPumpOnline &&= null;
      model.decideActions();
      model.isPumpOnline = isPumpOnline;
    },
  };
}

it('agrees with the reference model over reports, outages, clock steps and restarts', () => {
  let writeCount = 0;
  const events = fc.array(eventArbitrary, { minLength: 1, maxLength: 80, size: 'max' });
  const property = fc.property(settingsArbitrary, events, (settings, generatedEvents) => {
    const { durationSeconds, cooldownSeconds, timeoutSeconds, delaySeconds } = settings;
    const revert = { ...fill.revert, timeoutSeconds };
    const engine = simulateRule({
      triggers: [{ ...isLow, durationSeconds }],
      conditions: [isArmed],
      actions: [{ ...fill, revert }, buildDelay(delaySeconds), NOTIFY],
      cooldownSeconds,
    });
    const model = new ReferenceModel(settings);
    const handlers = createEventHandlers(engine, model);
    const finalEvents = [
      ['reportLevels', [50]],
      ['setPumpPresence', true],
      ['advanceTime', 500],
    ];

    for (const [name, ...eventArguments] of [...generatedEvents, ...finalEvents]) {
      handlers[name](...eventArguments);
      model.decideActions();
      expect([engine.powerValues, engine.countNotices('message')]).toEqual([
        model.powerValues,
        model.messageCount,
      ]);
    }
    expect(engine.powerValues.at(-1)).not.toBe(true);
    writeCount += engine.powerValues.length;
  });

  fc.assert(property, { seed: 17, numRuns: 300 });
  expect(writeCount).toBeGreaterThan(300);
});
