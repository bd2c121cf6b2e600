import { setMaxListeners } from 'node:events';
import { readdir } from 'node:fs/promises';
import { countOutcomes, sendFloodRequest } from '@sdc/dev/stack/floods/http-floods';
import { buildPanelConfig, LARGE_PARAM_COUNT } from '@sdc/dev/stack/floods/panel-config';
import { expect, onTestFinished } from 'vitest';
import type { ServerBundle } from '../../support/server-bundle';
import { startServerProcess, type ServerProcess } from '../../support/server-process';
import { createTestNode } from '../../support/test-node';
import { createTenant, expectWriteRoundTrip, MAX_MEMORY_MIB } from '../faults/fault-fixtures';

/** Its signal closes the connections of a flood, at the latest when the current test ends. */
export function createFloodController() {
  const controller = new AbortController();
  setMaxListeners(Infinity, controller.signal);
  onTestFinished(() => controller.abort());
  return controller;
}

export async function countDescriptors(server: ServerProcess) {
  return (await readdir(`/proc/${server.processId}/fd`)).length;
}

/** Starts a server behind a simulated proxy, with a user who floods it and one who does not. */
export async function startFloodScenario(bundle: ServerBundle, processOptions = {}) {
  const server = await startServerProcess(bundle, { TRUST_PROXY: 'loopback' }, processOptions);
  const tenant = await createTenant(server);
  const otherTenant = await createTenant(server);
  const controller = createFloodController();
  const { signal } = controller;

  return {
    ...tenant,
    server,
    otherTenant,
    signal,
    socketTarget: { httpUrl: server.httpUrl, accessToken: tenant.owner.accessToken },
    stopFlood: () => controller.abort(),

    /** Sends `count` requests at once as the flooding user, and counts their statuses. */
    sendRequests: (count: number, path: string, buildOptions?: (index: number) => object) =>
      countOutcomes(count, (index) => {
        const defaults = { accessToken: tenant.owner.accessToken, clientAddress: '192.0.2.1' };
        return sendFloodRequest(
          { url: server.httpUrl + path, ...defaults, ...buildOptions?.(index) },
          signal,
        );
      }),

    /** Adds offline nodes with different configs of 110 KB, and returns their ids. */
    async addLargeNodes(count: number) {
      const nodeIds: string[] = [];
      while (nodeIds.length < count) {
        const config = buildPanelConfig(`model-${nodeIds.length}`, LARGE_PARAM_COUNT);
        const node = await createTestNode(server, tenant.owner, { config, values: {} });
        await node.disconnect();
        nodeIds.push(node.nodeId);
      }
      return nodeIds;
    },

    /** Checks that memory is bounded, and that the other user is served during and after a flood. */
    async expectIsolation(runFlood: () => Promise<unknown>, maxMemoryMib = MAX_MEMORY_MIB) {
      async function serveOtherUser() {
        await expectWriteRoundTrip(server, otherTenant);
        await server.signIn(otherTenant.owner);
      }
      const peakMemoryMib = await server.measurePeakMemoryMib(async () => {
        await Promise.all([runFlood(), serveOtherUser()]);
        await serveOtherUser();
      });
      expect(peakMemoryMib).toBeLessThan(maxMemoryMib);
    },
  };
}
