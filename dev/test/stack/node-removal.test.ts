import { expect, it, onTestFinished, vi } from 'vitest';
import { provisionBoard } from '../../stack/provision-board';
import { startStack } from '../../stack/start-stack';

const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 15_000 });

it.each(['esp-idf', 'arduino'] as const)(
  'erases a removed %s board, which its owner can then add again',
  async (profile) => {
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

    await user.api.removeNode({ params });
    await waitUntil(() => expect(board.node.getDevice('Light').getValue('Name')).toBe('Light'));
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
