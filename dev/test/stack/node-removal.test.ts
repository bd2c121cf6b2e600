import { expect, it, onTestFinished, vi } from 'vitest';
import { provisionBoard } from '../../stack/provision-board';
import { startStack } from '../../stack/start-stack';

const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 15_000 });

it.each([
  ['esp-idf', true],
  ['arduino', true],
  ['esp-idf', false],
  ['arduino', false],
] as const)(
  'erases a removed %s board (hasPower=%s), which its owner can then add again',
  async (profile, hasPower) => {
    const stack = await startStack();
    onTestFinished(() => stack.stop());
    const user = await stack.createUser();
    const board = await stack.simulator.addBoard({ profile });
    const params = { nodeId: (await provisionBoard(user, board)).id };
    const entry = { id: 'a1', name: 'Wake', operation: 'add', action: { Light: { Power: true } } };
    const value = [{ ...entry, triggers: [{ m: 420, d: 127 }] }];
    await user.api.updateNode({
      params,
      body: { devices: [{ name: 'Light', displayName: 'Porch' }] },
    });
    await user.api.createWrite({
      params,
      body: { deviceName: 'Schedule', param: 'Schedules', value },
    });
    const getNodeText = async () => JSON.stringify(await user.api.getNode({ params }));
    await waitUntil(async () => expect(await getNodeText()).toContain('Wake'));
    expect(board.getParamValue('Light', 'Name')).toBe('Porch');

    if (!hasPower) await board.setPower(false);
    await user.api.removeNode({ params });
    if (!hasPower) await board.setPower(true);
    await waitUntil(() => expect(board.getParamValue('Light', 'Name')).toBe('Light'));
    await board.resetWifi();
    await provisionBoard(user, board);

    await waitUntil(async () => {
      const { devices, services } = await user.api.getNode({ params });
      expect(devices[0].params.map(({ value }) => value)).not.toContain(null);
      expect(services.find(({ name }) => name === 'Schedule')?.params[0].value).toEqual([]);
    });
    expect(await getNodeText()).not.toContain('Porch');
  },
);
