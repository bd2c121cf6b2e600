import { ruleRunSchema } from '@sdc/contracts';
import { parseConfig } from '../../src/bridge/payloads/config-payload';
import { computeParamKey } from '../../src/modules/nodes';
import { evaluateRule } from '../../src/modules/rules/core/evaluate-rule';
import { INITIAL_RULE_STATE } from '../../src/modules/rules/core/rule-state';
import { createTankParts, PUMP_CONFIG, TANK_CONFIG } from './tank-rule';

const CONFIGS = {
  tank: parseConfig(JSON.stringify(TANK_CONFIG)).config,
  pump: parseConfig(JSON.stringify(PUMP_CONFIG)).config,
};

function buildNode(nodeId: 'tank' | 'pump') {
  return {
    access: { role: 'primary', accessLevel: 'control', accessExpiresAt: null },
    ...{ primaryUserId: 'owner', ownershipId: 1, processId: 1, config: CONFIGS[nodeId] },
    ...{ isOnline: true, isServerDowntime: false, presenceChangedAtMs: 0, connectedAtMs: 0 },
    readingsByKey: {},
  };
}

/**
 * Runs the core of the engine against a tank and a pump in memory. The state passes through JSON
 * between evaluations, and time causes an evaluation only when the core has asked for one.
 */
export function simulateRule(fields = {}, { startTime = '2027-01-04T12:00:00Z', level = 50 } = {}) {
  const nodes = { tank: buildNode('tank'), pump: buildNode('pump') };
  const definition = { ...createTankParts().definition, ...fields };
  const rule = { definition, version: 1, isEnabled: true, savedAtMs: 0 };
  const writesById = new Map();
  const runsById = new Map();
  let stateJson = JSON.stringify(INITIAL_RULE_STATE);
  let inputs = [];
  let dueAtMs = Infinity;
  let idCount = 100_000;

  function storeValue({ nodeId, deviceName, param, value }) {
    const paramKey = computeParamKey(deviceName, param);
    nodes[nodeId].readingsByKey[paramKey] = { value, updatedAtMs: simulation.timeMs };
    inputs.push({ type: 'value', timeMs: simulation.timeMs, nodeId, paramKey, value });
  }

  function storePresence(nodeId, isOnline, isServerDowntime = false) {
    const { timeMs } = simulation;
    Object.assign(nodes[nodeId], { isOnline, isServerDowntime, presenceChangedAtMs: timeMs });
    if (isOnline) nodes[nodeId].connectedAtMs = timeMs;
    inputs.push({ type: 'presence', timeMs, nodeId, isOnline: isServerDowntime ? null : isOnline });
  }

  function deliverWrite(write) {
    const isDelivered = simulation.network === 'reliable';
    for (const earlier of writesById.values()) {
      const isOverridden = earlier.param === write.param && earlier.value !== write.value;
      if (isDelivered && isOverridden) earlier.overrideStatus = 'applied';
    }
    const status = isDelivered ? 'applied' : 'rejected';
    writesById.set(write.id, { ...write, status, isDelivered, overrideStatus: null });
    if (simulation.network === 'losesWrites') return;
    if (write.param === 'Schedules') simulation.timerOperations.push(...write.value);
    else storeValue(write);
    if (write.param === 'Power') simulation.powerValues.push(write.value);
  }

  const simulation = {
    nodes,
    scenesById: new Map(),
    timeMs: Date.parse(startTime),
    isPaused: false,
    isTimeOfDayKnown: true,
    network: 'reliable' as 'reliable' | 'losesWrites' | 'losesAcknowledgements',
    /** What the pump has received. */
    powerValues: [],
    timerOperations: [],
    sentWrites: [],
    notices: [],

    evaluate(...addedInputs) {
      inputs.push(...addedInputs);
      if (simulation.isPaused) return;
      const context = {
        timeMs: simulation.timeMs,
        isTimeOfDayKnown: simulation.isTimeOfDayKnown,
        nodesById: new Map(Object.entries(nodes)),
        scenesById: simulation.scenesById,
        writesById,
        getBudgetDelayMs: () => 0,
        createId: () => String(++idCount),
      };
      const request = { rule, state: JSON.parse(stateJson), context, inputs, problems: [] };
      const { state, effects } = evaluateRule(request);
      [stateJson, dueAtMs, inputs] = [JSON.stringify(state), effects.dueAtMs, []];
      for (const [id, entry] of effects.runsById) runsById.set(id, entry);
      simulation.notices.push(...effects.notices);
      simulation.sentWrites.push(...effects.writes);
      effects.writes.forEach(deliverWrite);
      if (effects.writes.length > 0) simulation.evaluate();
    },
    reportValue(param, value) {
      storeValue({ nodeId: 'tank', deviceName: 'Tank', param, value });
      simulation.evaluate();
    },
    reportLevels(...levels) {
      for (const value of levels) simulation.reportValue('Level', value);
    },
    storeValue,
    /** A user's write. */
    writePower(value) {
      deliverWrite({ ...createTankParts().power, id: String(++idCount), value });
      simulation.evaluate();
    },
    setPresence(nodeId, { isOnline }) {
      if (nodes[nodeId].isOnline !== isOnline) storePresence(nodeId, isOnline);
      simulation.evaluate();
    },
    advanceSeconds(seconds: number) {
      const endTimeMs = simulation.timeMs + seconds * 1000;
      while (!simulation.isPaused && dueAtMs <= endTimeMs) {
        simulation.timeMs = Math.max(dueAtMs, simulation.timeMs);
        simulation.evaluate();
      }
      simulation.timeMs = endTimeMs;
    },
    advanceUntil: (time: string) =>
      simulation.advanceSeconds((Date.parse(time) - simulation.timeMs) / 1000),
    stepClock(seconds: number) {
      simulation.evaluate();
      simulation.timeMs += seconds * 1000;
      simulation.evaluate();
    },
    /** Returns a function that reconnects the nodes. */
    restartServer(downtimeSeconds: number) {
      const nodeIds = Object.keys(nodes).filter((nodeId) => nodes[nodeId].isOnline);
      simulation.timeMs += downtimeSeconds * 1000;
      simulation.isPaused = false;
      for (const nodeId of nodeIds) storePresence(nodeId, false, true);
      simulation.evaluate();
      return () => {
        for (const nodeId of nodeIds) storePresence(nodeId, true);
        simulation.evaluate();
      };
    },
    editRule({ isEnabled = rule.isEnabled, ...changes }) {
      Object.assign(rule, { isEnabled, version: rule.version + 1 });
      rule.definition = { ...rule.definition, ...changes };
      simulation.evaluate();
    },
    /** Oldest first. */
    listRuns: () =>
      [...runsById.values()]
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
        .map(({ run }) => ruleRunSchema.parse(run)),
    countNotices: (type: string) =>
      simulation.notices.filter((entry) => entry.type === type).length,
  };
  storeValue({ nodeId: 'tank', deviceName: 'Tank', param: 'Armed', value: true });
  storeValue({ nodeId: 'tank', deviceName: 'Tank', param: 'Level', value: level });
  inputs = [];
  simulation.evaluate();
  return simulation;
}
