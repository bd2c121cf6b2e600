import { getRandomValues } from 'node:crypto';
import { afterAll, beforeAll, it, vi } from 'vitest';
import { waitFor } from 'xstate';
import { provisionBoard } from '../../stack/provision-board';
import { startStack } from '../../stack/start-stack';
import { buildCredentials, runProvisioning, startProvisioning } from './provisioning-actor';

vi.mock('expo-crypto', () => ({ getRandomValues }));

const POLL_OPTIONS = { timeout: 20_000 };

let stack;
let user;

beforeAll(async () => {
  stack = await startStack();
  user = await stack.createUser();
});

afterAll(() => stack.stop());

const getNode = (board) => user.api.getNode({ params: { nodeId: board.flash.credentials.nodeId } });

async function abandonSetup(board, nodeSettings) {
  const actor = startProvisioning({ stack, user, nodeSettings }, board, buildCredentials());
  await waitFor(actor, (snapshot) => snapshot.matches('applying'));
  actor.stop();
}

it.concurrent('lets another account add a board whose set-up was cancelled', async ({ expect }) => {
  const board = await stack.simulator.addBoard({ hasInternet: false });
  await abandonSetup(board);
  expect(await getNode(board)).toMatchObject({ isSetupUnfinished: true });

  board.resetToFactory();
  await expect.poll(() => board.flash.nvs.wifi, POLL_OPTIONS).toBeUndefined();
  board.setInternetAccess(true);
  const otherUser = await stack.createUser();
  const { context } = await runProvisioning({ stack, user: otherUser }, board);
  expect(context).toMatchObject({ error: null, node: { primaryUserId: otherUser.id } });
  await expect(getNode(board)).rejects.toMatchObject({ status: 403 });
});

it.concurrent.for(['esp-idf', 'arduino'])(
  'gives a late %s board its name, room and time zone without the phone',
  async (profile, { expect }) => {
    const board = await stack.simulator.addBoard({ profile, hasInternet: false });
    await abandonSetup(board, { name: 'Porch', room: 'Garden' });
    board.setInternetAccess(true);
    await expect.poll(() => board.getParamValue('Time', 'TZ'), POLL_OPTIONS).toBe('Europe/Berlin');
    expect(await getNode(board)).toMatchObject({
      room: 'Garden',
      devices: [{ displayName: 'Porch' }],
    });
    await expect.poll(() => board.getParamValue('Light', 'Name'), POLL_OPTIONS).toBe('Porch');
  },
);

it.concurrent('does not count the connection from before a reset as online', async ({ expect }) => {
  const board = await stack.simulator.addBoard();
  await provisionBoard(user, board);
  board.setInternetAccess(false);
  board.writeFlash({ nvs: { params: {} } });

  const actor = startProvisioning({ stack, user }, board, buildCredentials());
  const { context } = await waitFor(actor, (snapshot) => snapshot.context.node !== null);
  expect(context.node.online).toBe(false);
  board.setInternetAccess(true);
  const snapshot = await waitFor(actor, (nextSnapshot) => nextSnapshot.matches('done'));
  expect(snapshot.context.node.online).toBe(true);
});
