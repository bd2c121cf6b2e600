import { createConcurrencyError } from '../concurrency-limiter';

interface FairQueueOptions {
  name: string;
  concurrencyPerClient: number;
  totalConcurrency?: number;
  /** Further tasks of the client are refused with `rate_limited`. */
  maxWaitingCountPerClient?: number;
  /** A task that has not started after this time is refused with `rate_limited`. */
  waitTimeoutMs?: number;
}

interface WaitingTask {
  start(): void;
  refuse(error: Error): void;
}

interface ClientState {
  runningCount: number;
  waitingTasks: Set<WaitingTask>;
}

/** Starts each client's tasks in order, and serves the clients round-robin. */
export class FairQueue {
  private readonly clientsByKey = new Map<string, ClientState>();
  /** The clients that only `totalConcurrency` delays, in the order of service. */
  private readonly readyClients = new Set<ClientState>();
  private runningCount = 0;

  constructor(private readonly options: FairQueueOptions) {}

  async runTask<Result>(clientKey: string, task: () => Result | Promise<Result>): Promise<Result> {
    const releaseSlot = await this.acquireSlot(clientKey);
    try {
      return await task();
    } finally {
      releaseSlot();
    }
  }

  /** Resolves to the function that releases the slot, which must be called exactly once. */
  async acquireSlot(clientKey: string): Promise<() => void> {
    const client = this.clientsByKey.get(clientKey) ?? {
      runningCount: 0,
      waitingTasks: new Set(),
    };
    this.clientsByKey.set(clientKey, client);
    const deleteIdleClient = () => {
      if (client.runningCount + client.waitingTasks.size === 0) this.clientsByKey.delete(clientKey);
    };
    if (this.hasClientCapacity(client) && this.hasTotalCapacity())
      this.changeRunningCount(client, 1);
    else await this.waitForSlot(client, deleteIdleClient);

    return () => {
      this.changeRunningCount(client, -1);
      this.startWaitingTasks();
      deleteIdleClient();
    };
  }

  refuseWaitingTasks(clientKey: string, error: Error): void {
    this.clientsByKey.get(clientKey)?.waitingTasks.forEach((task) => task.refuse(error));
  }

  private waitForSlot(client: ClientState, handleRefusal: () => void): Promise<void> {
    const { name, concurrencyPerClient, maxWaitingCountPerClient, waitTimeoutMs } = this.options;
    const { waitingTasks } = client;
    if (waitingTasks.size === maxWaitingCountPerClient) {
      throw createConcurrencyError({ name: `waiting-${name}`, limit: maxWaitingCountPerClient });
    }
    return new Promise((resolve, reject) => {
      const timeout =
        waitTimeoutMs &&
        setTimeout(
          () => task.refuse(createConcurrencyError({ name, limit: concurrencyPerClient })),
          waitTimeoutMs,
        );
      const task: WaitingTask = {
        start: () => {
          clearTimeout(timeout);
          resolve();
        },
        refuse: (error) => {
          clearTimeout(timeout);
          waitingTasks.delete(task);
          this.updateReadiness(client);
          handleRefusal();
          reject(error);
        },
      };
      waitingTasks.add(task);
      this.updateReadiness(client);
    });
  }

  private startWaitingTasks(): void {
    // The iteration also visits a client that it has moved to the end.
    for (const client of this.readyClients) {
      const [task] = client.waitingTasks;
      if (!task || !this.hasTotalCapacity()) return;
      this.readyClients.delete(client);
      client.waitingTasks.delete(task);
      this.changeRunningCount(client, 1);
      task.start();
    }
  }

  private changeRunningCount(client: ClientState, difference: number): void {
    client.runningCount += difference;
    this.runningCount += difference;
    this.updateReadiness(client);
  }

  private updateReadiness(client: ClientState): void {
    const isReady = client.waitingTasks.size > 0 && this.hasClientCapacity(client);
    if (isReady) this.readyClients.add(client);
    else this.readyClients.delete(client);
  }

  private hasClientCapacity({ runningCount }: ClientState): boolean {
    return runningCount < this.options.concurrencyPerClient;
  }

  private hasTotalCapacity(): boolean {
    return this.runningCount < (this.options.totalConcurrency ?? Infinity);
  }
}
