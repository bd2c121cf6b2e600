import { defineChannel } from '../../platform/events/event-bus';
import type { Platform } from '../../platform/platform';
import { nodesChangedChannel } from '../nodes';

/** Each failed repair renews an entry, so only one whose removal message was lost expires. */
const ENTRY_LIFETIME_MS = 30_000;

const presenceResultChannel = defineChannel<{ nodeIds: string[]; isSaved: boolean }>(
  'presence-result',
);

interface StoredPresence {
  nodeId: string;
  isOnline: boolean;
  onlineChangedAt: Date;
}

/** Shows disconnected nodes as offline while the database can be read but not written. */
export class UnsavedDisconnections {
  private readonly entriesByNodeId = new Map<string, { changedAt: Date; expiryTimeMs: number }>();

  constructor(private readonly dependencies: Pick<Platform, 'clock' | 'eventBus'>) {
    dependencies.eventBus.addListener(presenceResultChannel, ({ nodeIds, isSaved }) => {
      for (const nodeId of nodeIds) {
        if (isSaved) this.entriesByNodeId.delete(nodeId);
        else this.renewEntry(nodeId);
      }
    });
  }

  /** Without `isSaved`, `nodeIds` must be disconnected. */
  announceResult(nodeIds: string[], { isSaved }: { isSaved: boolean }): void {
    const { eventBus } = this.dependencies;
    const changedIds = nodeIds.filter((nodeId) => this.entriesByNodeId.has(nodeId) === isSaved);
    if (isSaved && changedIds.length === 0) return;
    eventBus.publishMessage(presenceResultChannel, { nodeIds, isSaved });
    if (changedIds.length === 0) return;
    eventBus.publishMessage(nodesChangedChannel, { nodeIds: changedIds, userIds: [] });
  }

  correctPresence<Row extends StoredPresence>(row: Row): Row {
    const entry = this.entriesByNodeId.get(row.nodeId);
    if (entry === undefined || !row.isOnline) return row;
    if (entry.expiryTimeMs <= this.dependencies.clock.getMonotonicTimeMs()) return row;
    return { ...row, isOnline: false, onlineChangedAt: entry.changedAt };
  }

  private renewEntry(nodeId: string): void {
    const { clock } = this.dependencies;
    this.entriesByNodeId.set(nodeId, {
      changedAt: this.entriesByNodeId.get(nodeId)?.changedAt ?? clock.getDate(),
      expiryTimeMs: clock.getMonotonicTimeMs() + ENTRY_LIFETIME_MS,
    });
  }
}
