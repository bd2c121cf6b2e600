import { MAX_WRITES_PER_SECOND } from '@sdc/contracts';
import { waitForDelay } from '../../services';

// Three writes per second and worker stay within the server's limit, also with a late fourth one.
export const MAX_CONCURRENT_WRITES = MAX_WRITES_PER_SECOND / 4;
const MIN_WRITE_INTERVAL_MS = 350;

/**
 * A write starts only when an earlier one has settled. On a slow connection it would otherwise
 * spend its timeout in the queue of the HTTP client.
 */
export function startPacedWrites(nodeIds: string[], writeNode: (nodeId: string) => Promise<void>) {
  const remainingIds = nodeIds.values();
  async function runWorker() {
    for (const nodeId of remainingIds) {
      await Promise.all([writeNode(nodeId), waitForDelay(MIN_WRITE_INTERVAL_MS)]);
    }
  }
  for (let index = 0; index < MAX_CONCURRENT_WRITES; index++) void runWorker();
}
