import { PARAM_WRITE_TIMEOUT_MS } from '@sdc/contracts';
import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { millisecondsInDay } from 'date-fns/constants';
import {
  advanceTime,
  BRIGHTNESS,
  createDeferred,
  enableFakeTimers,
  launchConnectedApp,
  POWER,
  replyJson,
} from './support/test-client';

enableFakeTimers();

const WRITE_ROUTE = 'POST /api/nodes/node-1/writes';

it('marks a cache as stale within a second, also one whose params have no isUnconfirmed', async () => {
  const node = buildLightNode();
  const { client } = await launchConnectedApp([node]);
  for (const [key, text] of client.storage.items) {
    client.storage.items.set(key, text.replaceAll(',"isUnconfirmed":false', ''));
  }
  expect(client.dumpStorage()).not.toContain('isUnconfirmed');
  jest.clearAllTimers();
  const app = await client.launchApp();
  await advanceTime(1000);
  expect(app.getNodeState()).toMatchObject({ dataStatus: 'cached', isStale: true });
  expect([...app.getNodeState().nodesById.values()]).toEqual([node]);

  client.getSocket().openWithSnapshot([node]);
  await advanceTime(1000);
  expect(app.getNodeState()).toMatchObject({ dataStatus: 'live', isStale: false });
});

it('marks data as stale, with its real age, within a second of a resume', async () => {
  const { client, app } = await launchConnectedApp([buildLightNode()]);
  client.getSocket().emitEvent({ type: 'pong' });
  const syncedAt = new Date().toISOString();
  app.lifecycle.emit('background');
  jest.setSystemTime(Date.now() + 3 * millisecondsInDay);
  app.lifecycle.emit('foreground');
  await advanceTime(1000);
  expect(app.getNodeState()).toMatchObject({ dataStatus: 'cached', isStale: true, syncedAt });
});

it.each([WRITE_ROUTE, 'GET /api/nodes/node-1/writes/own'])(
  'does not blame the device if %s stays unanswered',
  async (route) => {
    const { client, app } = await launchConnectedApp([buildLightNode()]);
    client.routes[WRITE_ROUTE] = () => replyJson({ id: 'own', status: 'pending' }, 202);
    client.routes[route] = () => createDeferred().promise;
    const outcome = app.nodeStore.writeParam(POWER, true);
    await advanceTime(PARAM_WRITE_TIMEOUT_MS);
    expect(await outcome).toEqual({ status: 'failed', failure: { reason: 'server_unreachable' } });
  },
);

it.each([
  [
    'the response to the slider',
    (reply) => reply.resolve(replyJson({ id: 'a', status: 'pending' }, 202)),
  ],
  ['2 s without that response', () => advanceTime(2000)],
])("sends a slider's waiting write at once, and Power after %s", async (_title, endWait) => {
  const { client, app } = await launchConnectedApp([buildLightNode()]);
  const listSentParams = () => client.listRequests(WRITE_ROUTE).map(({ body }) => body.param);
  const reply = createDeferred();
  client.routes[WRITE_ROUTE] = () => reply.promise;
  app.nodeStore.writeParam(BRIGHTNESS, 40);
  await advanceTime(100);
  app.nodeStore.writeParam(POWER, false);
  await advanceTime();
  expect(listSentParams()).toEqual(['Brightness']);

  await endWait(reply);
  await advanceTime();
  expect(listSentParams()).toEqual(['Brightness', 'Power']);
});
