import { afterAll, beforeAll, expect, it } from 'vitest';
import { provisionBoard } from '../../stack/provision-board';
import { startStack, type Stack } from '../../stack/start-stack';

const TIMEOUT_SECONDS = 300;
let stack: Stack;
beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.stop());

it.each(['esp-idf', 'arduino'] as const)(
  'stops the pump of an %s board that has lost its connection',
  async (profile) => {
    const user = await stack.createUser();
    const board = await stack.simulator.addBoard({ profile, model: 'tank' });
    const { id: nodeId } = await provisionBoard(user, board);
    const isPumping = () => board.getParamValue('Water Tank', 'Pump');
    // The float switch would stop the pump after 17 minutes.
    board.node.reportValue('Water Tank', 'Level', 0);
    const revert = { value: false, timeoutSeconds: TIMEOUT_SECONDS };
    await user.api.createTimedWrite({
      body: { nodeId, deviceName: 'Water Tank', param: 'Pump', value: true, revert },
    });
    await expect
      .poll(() => user.api.listTimedWrites({ query: {} }))
      .toMatchObject({ timedWrites: [{ hasNodeTimer: true }] });

    board.setInternetAccess(false);
    await board.clock.advanceTime((TIMEOUT_SECONDS - 60) * 1000);
    expect(isPumping()).toBe(true);
    await board.clock.advanceTime(65_000);
    expect(isPumping()).toBe(false);
  },
);
