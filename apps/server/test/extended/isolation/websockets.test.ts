import { EVENT_CLOSE_CODES } from '@sdc/contracts';
import { countOutcomes } from '@sdc/dev/stack/floods/http-floods';
import { openFloodSocket, openUnreadSocket } from '@sdc/dev/stack/floods/websocket-floods';
import { expect, it } from 'vitest';
import { useServerBundle } from '../../support/server-bundle';
import { RECOVERY_POLL_OPTIONS } from '../faults/fault-fixtures';
import { createFloodController, startFloodScenario } from './isolation-fixtures';

const { tooManySockets } = EVENT_CLOSE_CODES;
const bundle = useServerBundle();

it('closes unread WebSockets that send pings, and buffers no unread snapshot', async () => {
  const { server, owner, signal, socketTarget, addLargeNodes, expectIsolation } =
    await startFloodScenario(bundle);
  await addLargeNodes(60);
  const openSockets = (options) =>
    countOutcomes(100, () => openUnreadSocket({ ...socketTarget, ...options }, signal));

  await expectIsolation(async () => {
    expect(await openSockets({ isPinging: true })).toEqual({ sent: 100 });
    await expect
      .poll(() => server.readMetric('sdc_websocket_connections'), RECOVERY_POLL_OPTIONS)
      .toBe(0);

    expect(await openSockets({ isPinging: false })).toEqual({ sent: 100 });
    // The batches of this list alternate with those of the snapshots, which therefore end first.
    expect((await owner.api.listNodes()).nodes).toHaveLength(61);
  });
});

it('accepts 32 of 3,000 WebSockets of a session, and 100 of a user', async () => {
  const { server, owner, signal, socketTarget, expectIsolation, stopFlood } =
    await startFloodScenario(bundle);
  const openSockets = (count, { accessToken }) =>
    countOutcomes(count, () => openFloodSocket({ ...socketTarget, accessToken }, signal));

  await expectIsolation(async () => {
    expect(await openSockets(200, owner)).toEqual({ snapshot: 32, [tooManySockets]: 168 });
    for (let count = 200; count < 3000; count += 200) {
      expect(await openSockets(200, owner)).toEqual({ [tooManySockets]: 200 });
    }
  });

  for (const expectedCount of [32, 32, 4]) {
    expect((await openSockets(32, await server.signIn(owner))).snapshot).toBe(expectedCount);
  }
  stopFlood();
  const { signal: nextSignal } = createFloodController();
  await expect
    .poll(() => openFloodSocket(socketTarget, nextSignal), RECOVERY_POLL_OPTIONS)
    .toBe('snapshot');
});
