import { MAX_WRITES_PER_SECOND } from '@sdc/contracts';
import { waitForDelay, type NodeStore } from '../../services';

// Three writes per second and worker stay within the server's limit, also with a late fourth one.
export const MAX_CONCURRENT_WRITES = MAX_WRITES_PER_SECOND / 4;
const MIN_WRITE_INTERVAL_MS = 350;

/** Must not reject. */
type WriteTask = () => Promise<void>;

/**
 * Starts writes in order, each only when an earlier one has settled. On a slow connection a write
 * would otherwise spend its timeout in the queue of the HTTP client.
 */
class WriteQueue {
  private readonly tasks: WriteTask[] = [];
  private workerCount = 0;

  addTask(task: WriteTask): void {
    this.tasks.push(task);
    if (this.workerCount < MAX_CONCURRENT_WRITES) void this.runWorker();
  }

  private async runWorker(): Promise<void> {
    this.workerCount++;
    for (let runTask = this.tasks.shift(); runTask; runTask = this.tasks.shift()) {
      await Promise.all([runTask(), waitForDelay(MIN_WRITE_INTERVAL_MS)]);
    }
    this.workerCount--;
  }
}

const queueByStore = new WeakMap<NodeStore, WriteQueue>();

/** The server's limit applies to the user, so all scenes and schedules share one queue. */
export function getWriteQueue(nodeStore: NodeStore): WriteQueue {
  const queue = queueByStore.get(nodeStore) ?? new WriteQueue();
  queueByStore.set(nodeStore, queue);
  return queue;
}
