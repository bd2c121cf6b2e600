import { PARAM_WRITE_TIMEOUT_MS, type ParamWrite, type WriteResult } from '@sdc/contracts';
import type { NodeApi } from '../gateway/server-gateway';
import { ignoreError } from '../promises';
import type { WriteOutcome } from './node-store';
import { getRefusalFailure, getSettledOutcome, SERVER_UNREACHABLE } from './write-tracker';

/** By this time the server has settled every write, so a missing outcome is a lost event. */
export const WRITE_GROUP_TIMEOUT_MS = PARAM_WRITE_TIMEOUT_MS + 2000;

type WriteApi = Pick<NodeApi, 'getWrite'>;

/** Collects the outcomes of the writes of one request. It sends no write itself. */
class WriteGroup {
  /** Also of other writes, because an event may precede the response that has the ids. */
  private readonly outcomesById = new Map<string, WriteOutcome>();
  private readonly pendingWrites = new Map<string, ParamWrite>();
  private missingOutcome = SERVER_UNREACHABLE;
  private stopWaiting: (() => void) | undefined;

  constructor(private readonly api: WriteApi) {}

  async collectOutcomes(results: WriteResult[]): Promise<WriteOutcome[]> {
    for (const result of results) {
      if ('write' in result && !this.outcomesById.has(result.write.id)) {
        this.pendingWrites.set(result.write.id, result.write);
      }
    }
    if (this.pendingWrites.size > 0 && this.missingOutcome.status !== 'cancelled') {
      await this.waitForWrites();
    }
    return results.map((result) =>
      'write' in result
        ? (this.outcomesById.get(result.write.id) ?? this.missingOutcome)
        : { status: 'failed', failure: getRefusalFailure(result.error.code, result.error.message) },
    );
  }

  recordUpdate(write: ParamWrite): void {
    const outcome = getSettledOutcome(write);
    if (outcome === undefined) return;
    this.outcomesById.set(write.id, outcome);
    if (this.pendingWrites.delete(write.id) && this.pendingWrites.size === 0) this.stopWaiting?.();
  }

  /** Ends at the first failed request. */
  async pollOutcomes(): Promise<void> {
    for (const { nodeId, id } of this.pendingWrites.values()) {
      const write = await this.api.getWrite({ params: { nodeId, id } }).catch(ignoreError);
      if (write === undefined) return;
      this.recordUpdate(write);
    }
  }

  cancel(): void {
    this.missingOutcome = { status: 'cancelled' };
    this.stopWaiting?.();
  }

  private async waitForWrites(): Promise<void> {
    const timer = setTimeout(
      () => void this.pollOutcomes().then(this.stopWaiting),
      WRITE_GROUP_TIMEOUT_MS,
    );
    await new Promise<void>((resolve) => {
      this.stopWaiting = resolve;
    });
    clearTimeout(timer);
    this.pendingWrites.clear();
  }
}

export type WriteGroupTracker = ReturnType<typeof createWriteGroupTracker>;

export function createWriteGroupTracker(api: WriteApi) {
  const groups = new Set<WriteGroup>();
  return {
    /** Rejects only if `sendRequest` does. */
    trackWriteGroup: async (sendRequest: () => Promise<{ results: WriteResult[] }>) => {
      const group = new WriteGroup(api);
      groups.add(group);
      try {
        return await group.collectOutcomes((await sendRequest()).results);
      } finally {
        groups.delete(group);
      }
    },
    handleWriteUpdate: (write: ParamWrite) => groups.forEach((group) => group.recordUpdate(write)),
    pollOutcomes: () => groups.forEach((group) => void group.pollOutcomes()),
    cancelGroups: () => groups.forEach((group) => group.cancel()),
  };
}
