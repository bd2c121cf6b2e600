import { expect, it, onTestFinished } from 'vitest';
import { provisionBoard } from '../../stack/provision-board';
import { startStack } from '../../stack/start-stack';

const DELAY_SECONDS = 1;

it.each(['esp-idf-4', 'esp-idf'] as const)('runs a timer once on an %s board', async (profile) => {
  const stack = await startStack();
  onTestFinished(() => stack.stop());
  const user = await stack.createUser();
  const board = await stack.simulator.addBoard({ profile });
  const params = { nodeId: (await provisionBoard(user, board)).id };
  const writeParam = (deviceName, param, value) =>
    user.api.createWrite({ params, body: { deviceName, param, value } });
  const getNodeText = async () => JSON.stringify(await user.api.getNode({ params }));
  const getBrightness = () => board.getParamValue('Light', 'Brightness');
  const timer = { triggers: [{ rsec: DELAY_SECONDS }], action: { Light: { Brightness: 7 } } };
  await writeParam('Schedule', 'Schedules', [
    { id: 't1', name: 'Dim', operation: 'add', ...timer },
  ]);
  await expect.poll(getNodeText).toContain('"enabled":false');
  expect(getBrightness()).toBe(7);

  await writeParam('Light', 'Brightness', 90);
  await expect.poll(getBrightness).toBe(90);
  await board.clock.advanceTime(3 * DELAY_SECONDS * 1000);

  expect(getBrightness()).toBe(90);
});
