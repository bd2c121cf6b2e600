import { EventEmitter } from 'node:events';
import { findFreePort } from '@sdc/dev/stack/free-port';
import { expect, it } from 'vitest';
import { createTankParts, NOTIFY, PUMP_CONFIG, TANK_CONFIG } from '../../rules/tank-rule';
import { startRedisServer } from '../../support/redis-server';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTestNode } from '../../support/test-node';
import { RECOVERY_POLL_OPTIONS, runInParallel } from './fault-fixtures';
import { keepNodeConnected } from './reconnecting-node';

const KILL_COUNT = 20;
/** Each kill interrupts rules of its own, so that the next need not wait for their recovery. */
const RULES_PER_KILL = 2;
const TEST_TIMEOUT_MS = 300_000;
/** A kill follows one of these events at once, or after a few milliseconds. */
const KILL_EVENTS = ['lowReportSent', 'lowReportStored', 'pumpOn', 'fullReportStored', 'pumpOff'];
const bundle = useServerBundle();

/** The revert of a rule with an even index follows its stop condition, and otherwise its timeout. */
async function createTankRule(server, owner, ruleIndex: number) {
  const [tank, pump] = await Promise.all([
    createTestNode(server, owner, { config: TANK_CONFIG, values: { Tank: { Level: 50 } } }),
    createTestNode(server, owner, { config: { devices: PUMP_CONFIG.devices }, values: {} }),
  ]);
  const { definition, fill } = createTankParts({ tankId: tank.nodeId, pumpId: pump.nodeId });
  const usesStopCondition = ruleIndex % 2 === 0;
  const revert = usesStopCondition ? fill.revert : { value: false, timeoutSeconds: 1 };
  const { id } = await owner.api.createRule({
    body: { ...definition, name: `Tank ${ruleIndex}`, actions: [{ ...fill, revert }, NOTIFY] },
  });
  const listPowerValues = () => pump.receivedWrites.map(({ Pump }) => Pump.Power);
  return { id, tank, pump, usesStopCondition, listPowerValues };
}

/** Reports a low level, and a full tank once the pump runs. */
async function runActivation({ tank, pump, usesStopCondition }, events: EventEmitter) {
  const pumpStart = new Promise<void>((resolve) => {
    pump.onWrite = ({ Pump }) => {
      events.emit(Pump.Power ? 'pumpOn' : 'pumpOff');
      if (Pump.Power) resolve();
    };
  });
  const lowReport = tank.reportValues({ Tank: { Level: 12 } });
  events.emit('lowReportSent');
  await lowReport;
  events.emit('lowReportStored');
  if (!usesStopCondition) return;
  await pumpStart;
  await tank.reportValues({ Tank: { Level: 95 } });
  events.emit('fullReportStored');
}

it(
  'loses no activation, repeats no write and sends every revert in 20 kills',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const redisPort = await findFreePort();
    await startRedisServer(redisPort);
    const firstServer = await startServerProcess(bundle, {
      REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    });
    const servers = [firstServer, await startServerProcess(bundle, firstServer.settings)];
    const owner = await firstServer.createUser();
    const rulesByKillIndex = [];
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      rulesByKillIndex.push(
        await runInParallel(RULES_PER_KILL, (index) => createTankRule(firstServer, owner, index)),
      );
    }

    for (const [killIndex, killedRules] of rulesByKillIndex.entries()) {
      const [killedServer, otherServer] = killIndex % 2 === 0 ? servers : servers.toReversed();
      // The kill hits the process of the pump, of the tank, or of both.
      const nodeServers = [killedServer, killedServer, otherServer];
      const nodes = killedRules.flatMap(({ tank, pump }) => [tank, pump]);
      await Promise.all(
        nodes.map((node, index) =>
          keepNodeConnected(node, nodeServers[(killIndex + index) % 3], servers),
        ),
      );

      const events = new EventEmitter();
      const delayMs = 2 * Math.floor(killIndex / KILL_EVENTS.length);
      const exit = new Promise((resolve) => {
        const killServer = () => resolve(killedServer.stopProcess('SIGKILL'));
        events.once(KILL_EVENTS[killIndex % KILL_EVENTS.length], () =>
          delayMs > 0 ? setTimeout(killServer, delayMs) : killServer(),
        );
      });
      for (const rule of killedRules) void runActivation(rule, events);
      expect(await exit).toMatchObject({ signal: 'SIGKILL' });
      await killedServer.startProcess();
    }

    // Each survivor is killed next, so every node reconnects at every kill. A lost write waits for
    // a stable connection, and so its timeout can start only here.
    const rules = rulesByKillIndex.flat();
    for (const { id, listPowerValues } of rules) {
      await expect
        .poll(() => owner.api.listRuleRuns({ params: { id } }), RECOVERY_POLL_OPTIONS)
        .toMatchObject({ runs: [{ status: 'succeeded' }] });
      expect(listPowerValues().filter(Boolean)).toHaveLength(1);
      expect(listPowerValues().at(-1)).toBe(false);
    }
    const { notifications } = await owner.api.listNotifications();
    expect(notifications.map(({ ruleId }) => ruleId).toSorted()).toEqual(
      rules.map(({ id }) => id).toSorted(),
    );
    // The kills have interrupted writes, and not only idle processes.
    const interruptedWrites = await firstServer.pool.query(
      'select from param_writes where not is_delivered',
    );
    expect(interruptedWrites.rowCount).toBeGreaterThan(0);
  },
);
