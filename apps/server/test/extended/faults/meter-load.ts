import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { createNodeApi } from '../../nodes/node-fixture';
import { buildParam } from '../../support/node-configs';
import type { TestNode } from '../../support/test-node';
import { runInParallel } from './fault-fixtures';

const UNACKNOWLEDGED_REPORT_COUNT = 4;
/** Keeps the writes to 8 nodes below their owner's limit of 200 a second. */
const WRITE_INTERVAL_MS = 50;
const METER_PARAMS = [
  buildParam('Count', 'int', { properties: ['read'] }),
  buildParam('Target', 'int'),
];

export const METER_OPTIONS = {
  config: { devices: [{ name: 'Meter', params: METER_PARAMS }] },
  values: {},
};

/** Every report and write has its own value, which reveals a loss or a repetition. */
let lastValue = 0;

/** Sends reports until the node's current connection closes. */
export function startReportLoad(node: TestNode) {
  const { socket } = node.client;
  const acknowledgedCounts: number[] = [];
  async function sendReports() {
    try {
      for (;;) {
        const count = ++lastValue;
        await node.reportValues({ Meter: { Count: count } });
        acknowledgedCounts.push(count);
      }
    } catch (error) {
      if (!socket.closed) throw error;
    }
  }
  return {
    acknowledgedCounts,
    completion: runInParallel(UNACKNOWLEDGED_REPORT_COUNT, sendReports),
  };
}

/** Sends writes until the node's current connection closes. */
export function startWriteLoad(user, node: TestNode) {
  const { socket } = node.client;
  const { writeValue } = createNodeApi(user, node.nodeId);
  const acceptedWrites = [];
  async function sendWrites() {
    try {
      while (!socket.closed) {
        acceptedWrites.push(await writeValue('Target', ++lastValue, 'Meter'));
        await waitForTimeout(WRITE_INTERVAL_MS);
      }
    } catch (error) {
      if (error.code !== 'server_unreachable') throw error;
    }
  }
  return { acceptedWrites, completion: sendWrites() };
}
