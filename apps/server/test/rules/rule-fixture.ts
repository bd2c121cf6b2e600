import { afterAll, beforeAll, expect } from 'vitest';
import { insertUsers, shareNodes } from '../support/sharing-fixtures';
import { createTestNode, waitUntil } from '../support/test-node';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTankParts, PUMP_CONFIG, TANK_CONFIG } from './tank-rule';

/** Returns a function that creates a tank and a pump, which their owner shares with a guest. */
export function useTankFixture() {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  return async ({ level = 50 } = {}) => {
    const [owner, guest] = await insertUsers(server, 2);
    const values = { Tank: { Level: level, Armed: true } };
    const tank = await createTestNode(server, owner, { config: TANK_CONFIG, values });
    const pump = await createTestNode(server, owner, {
      config: PUMP_CONFIG,
      values: { Pump: { Power: false }, Schedule: { Schedules: [] } },
    });
    await shareNodes(owner, guest, [tank.nodeId, pump.nodeId]);
    const parts = createTankParts({ tankId: tank.nodeId, pumpId: pump.nodeId });
    const listPowerValues = () => pump.receivedWrites.flatMap((write) => write.Pump?.Power ?? []);
    const listRuns = async ({ id }, user = owner) =>
      (await user.api.listRuleRuns({ params: { id } })).runs;

    return {
      ...{ server, owner, guest, tank, pump, parts, listRuns },
      createRule: (fields = {}, user = owner) =>
        user.api.createRule({ body: { name: 'Fill the tank', ...parts.definition, ...fields } }),
      reportLevel: (Level) => tank.reportValues({ Tank: { Level } }),
      expectPowerValues: (expectedValues) =>
        waitUntil(() => expect(listPowerValues()).toEqual(expectedValues)),
      expectRuns: (rule, expectedRuns, user = owner) =>
        waitUntil(async () => expect(await listRuns(rule, user)).toMatchObject(expectedRuns)),
      async listRuleNotifications(user = owner) {
        const { notifications } = await user.api.listNotifications();
        return notifications.filter(({ type }) => type.startsWith('rule.'));
      },
      /** Runs only the timers of the last seconds, so that no node misses a probe. */
      async advanceSeconds(seconds: number) {
        server.clock.shiftSystemTime(seconds * 1000);
        await server.clock.advanceTime(5000);
      },
    };
  };
}
