import { setTimeout as waitForTimeout } from 'node:timers/promises';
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
const TEST_TIMEOUT_MS = 400_000;
/** A lost write is repeated once its node has stayed connected, which can take until the last kill. */
const POLL_OPTIONS = { timeout: TEST_TIMEOUT_MS, interval: 20 };
/** A kill follows one of these events at once, or after a few milliseconds. */
const KILL_EVENTS = ['lowReportSent', 'lowReportStored', 'pumpOn', 'fullReportStored', 'pumpOff'];
const bundle = useServerBundle();

/** The revert of a rule with an even index follows its stop condition, and otherwise its timeout. */
async function createTankRule(servers, owner, ruleIndex: number) {
  const [tank, pump] = await Promise.all([
    createTestNode(servers[0], owner, { config: TANK_CONFIG, values: { Tank: { Level: 50 } } }),
    createTestNode(servers[0], owner, { config: { devices: PUMP_CONFIG.devices }, values: {} }),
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

/** Resolves when the pump has been switched on and off. */
async function runActivation(rule, onEvent: (event: string) => void) {
  const { tank, pump, usesStopCondition, listPowerValues } = rule;
  pump.onWrite = ({ Pump }) => onEvent(Pump.Power ? 'pumpOn' : 'pumpOff');
  const lowReport = tank.reportValues({ Tank: { Level: 12 } });
  onEvent('lowReportSent');
  await lowReport;
  onEvent('lowReportStored');
  await expect.poll(listPowerValues, POLL_OPTIONS).toContain(true);
  if (usesStopCondition) {
    await tank.reportValues({ Tank: { Level: 95 } });
    onEvent('fullReportStored');
  }
  await expect.poll(() => listPowerValues().at(-1), POLL_OPTIONS).toBe(false);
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
    const rules = [];
    const activations = [];

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const killedServer = servers[killIndex % 2];
      const [firstRule, secondRule] = await runInParallel(RULES_PER_KILL, (index) =>
        createTankRule(servers, owner, rules.length + index),
      );
      rules.push(firstRule, secondRule);
      const otherServer = servers[(killIndex + 1) % 2];
      // The kill hits the process of the pump, of the tank, or of both.
      const nodeServers = [killedServer, killedServer, otherServer];
      const nodes = [firstRule.tank, firstRule.pump, secondRule.tank, secondRule.pump];
      await Promise.all(
        nodes.map((node, index) =>
          keepNodeConnected(node, nodeServers[(killIndex + index) % 3], servers),
        ),
      );

      const killEvent = KILL_EVENTS[killIndex % KILL_EVENTS.length];
      const delayMs = 2 * Math.floor(killIndex / KILL_EVENTS.length);
      const { signal } = await new Promise<{ signal?: string }>((resolve, reject) => {
        let isKillStarted = false;
        async function handleEvent(event: string) {
          if (event !== killEvent || isKillStarted) return;
          isKillStarted = true;
          if (delayMs > 0) await waitForTimeout(delayMs);
          resolve(killedServer.stopProcess('SIGKILL'));
        }
        for (const rule of [firstRule, secondRule]) {
          const activation = runActivation(rule, (event) => void handleEvent(event));
          activation.catch(reject);
          activations.push(activation);
        }
      });
      expect(signal).toBe('SIGKILL');
      await killedServer.startProcess();
    }

    await Promise.all(activations);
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
