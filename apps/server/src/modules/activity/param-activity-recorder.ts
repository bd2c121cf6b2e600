import type { ActivityDetail, WriteRequest } from '@sdc/contracts';
import { BatchQueue } from '../../concurrency/batch-queue';
import { isDatabaseUnavailableError } from '../../database/database-errors';
import type { Timer } from '../../infrastructure/clock';
import { MINUTE_MS } from '../../infrastructure/durations';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ActivityLog, NewActivityEntry } from './activity-log';

/** One actor's changes of a number are one entry while they are at most this far apart. */
const MERGE_WINDOW_MS = 5000;
/** Later changes of an entry are saved once they have paused for `SAVE_INTERVAL_MS`. */
const MAX_IMMEDIATE_SAVE_COUNT = 10;
const SAVE_INTERVAL_MS = 2000;
/** The same bound for all entries together, when much of a fleet changes at once. */
const MAX_IMMEDIATE_UPDATES_PER_INTERVAL = 500;
/** An entry whose changes never pause is saved after delays that double up to this one. */
const MAX_SAVE_DELAY_MS = 20_000;
const MAX_BATCH_SIZE = 500;
/** Reports do not wait for their entries, so a flooding node would fill the queue and the table. */
const MAX_DEVICE_ENTRIES_PER_MINUTE = 300;

export interface ParamChange extends WriteRequest {
  paramKey: number;
  /** Null for a change at the device. */
  actorUserId: string | null;
  scheduleName?: string;
}

interface OpenEntry extends NewActivityEntry {
  detail: Extract<ActivityDetail, { type: 'param.changed' }>;
  changeCount: number;
  createdAtMs: number;
  changedAtMs: number;
  savedAtMs: number;
  hasUnsavedChange: boolean;
}

interface RecorderDependencies extends Pick<Infrastructure, 'database' | 'clock' | 'logger'> {
  activityLog: ActivityLog;
}

function isSaveDue({ createdAtMs, changedAtMs, savedAtMs }: OpenEntry, timeMs: number): boolean {
  const saveDelayMs = Math.min(savedAtMs - createdAtMs, MAX_SAVE_DELAY_MS);
  return timeMs - changedAtMs >= SAVE_INTERVAL_MS || timeMs - savedAtMs >= saveDelayMs;
}

/**
 * Turns committed param changes into activity entries. All changes of a node arrive in the process
 * that holds its connection, so they are merged in memory.
 */
export class ParamActivityRecorder {
  /** By param key, then by ownership id. */
  private readonly openEntries = new Map<number, Map<number, OpenEntry>>();
  private readonly failedEntries = new Set<OpenEntry>();
  private readonly queue = new BatchQueue<OpenEntry>(MAX_BATCH_SIZE, (entries) =>
    this.saveEntries([...new Set(entries)]),
  );
  private readonly deviceEntryCountsByOwnershipId = new Map<number, number>();
  private windowStartMs = 0;
  private immediateUpdateCount = 0;
  private saveTimer: Timer | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: RecorderDependencies) {}

  recordChange(ownershipId: number, change: ParamChange): void {
    const { paramKey, actorUserId, scheduleName, deviceName, param, value } = change;
    const changedAtMs = this.dependencies.clock.getTimeMs();
    let entry = this.openEntries.get(paramKey)?.get(ownershipId);
    if (entry?.actorUserId !== actorUserId || changedAtMs - entry.changedAtMs > MERGE_WINDOW_MS) {
      if (actorUserId === null && !this.consumeDeviceQuota(ownershipId, changedAtMs)) return;
      if (entry) this.queueUnsavedChange(entry);
      entry = {
        ownershipId,
        actorUserId,
        detail: { type: 'param.changed', deviceName, param, value, scheduleName },
        changeCount: 0,
        createdAtMs: changedAtMs,
        changedAtMs,
        savedAtMs: changedAtMs,
        hasUnsavedChange: true,
      };
      if (typeof value === 'number') this.addOpenEntry(paramKey, entry);
    }
    entry.detail.value = value;
    entry.detail.scheduleName = scheduleName;
    entry.changedAtMs = changedAtMs;
    entry.hasUnsavedChange = true;
    if (++entry.changeCount === 1 || this.consumeUpdateQuota(entry)) this.queueUnsavedChange(entry);
    this.startSaveTimer();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.saveTimer?.cancel();
    this.retryFailedEntries();
    for (const entries of this.openEntries.values()) {
      for (const entry of entries.values()) this.queueUnsavedChange(entry);
    }
    await this.queue.waitUntilIdle();
  }

  private addOpenEntry(paramKey: number, entry: OpenEntry): void {
    const entries = this.openEntries.get(paramKey) ?? new Map<number, OpenEntry>();
    this.openEntries.set(paramKey, entries.set(entry.ownershipId, entry));
  }

  private consumeUpdateQuota({ changeCount }: OpenEntry): boolean {
    return (
      changeCount <= MAX_IMMEDIATE_SAVE_COUNT &&
      ++this.immediateUpdateCount <= MAX_IMMEDIATE_UPDATES_PER_INTERVAL
    );
  }

  private consumeDeviceQuota(ownershipId: number, timeMs: number): boolean {
    if (Math.abs(timeMs - this.windowStartMs) >= MINUTE_MS) {
      this.windowStartMs = timeMs;
      this.deviceEntryCountsByOwnershipId.clear();
    }
    const entryCount = (this.deviceEntryCountsByOwnershipId.get(ownershipId) ?? 0) + 1;
    this.deviceEntryCountsByOwnershipId.set(ownershipId, entryCount);
    return entryCount <= MAX_DEVICE_ENTRIES_PER_MINUTE;
  }

  private startSaveTimer(): void {
    if (this.saveTimer !== null || this.isStopped) return;
    if (this.openEntries.size === 0 && this.failedEntries.size === 0) return;
    const { clock } = this.dependencies;
    this.saveTimer = clock.startTimeout(SAVE_INTERVAL_MS, () => {
      this.immediateUpdateCount = 0;
      this.retryFailedEntries();
      this.saveDueEntries(clock.getTimeMs());
      this.saveTimer = null;
      this.startSaveTimer();
    });
  }

  private saveDueEntries(timeMs: number): void {
    for (const [paramKey, entries] of this.openEntries) {
      for (const entry of entries.values()) {
        if (isSaveDue(entry, timeMs)) this.queueUnsavedChange(entry);
        if (timeMs - entry.changedAtMs > MERGE_WINDOW_MS) entries.delete(entry.ownershipId);
      }
      if (entries.size === 0) this.openEntries.delete(paramKey);
    }
  }

  private retryFailedEntries(): void {
    for (const entry of this.failedEntries) this.queueUnsavedChange(entry);
    this.failedEntries.clear();
  }

  private queueUnsavedChange(entry: OpenEntry): void {
    if (!entry.hasUnsavedChange) return;
    entry.hasUnsavedChange = false;
    entry.savedAtMs = this.dependencies.clock.getTimeMs();
    this.queue.addItem(entry, (error) => {
      if (!error) return;
      entry.hasUnsavedChange = true;
      if (isDatabaseUnavailableError(error.cause)) this.failedEntries.add(entry);
      this.startSaveTimer();
      const { ownershipId } = entry;
      this.dependencies.logger.warn({ err: error, ownershipId }, 'Activity entry was not saved');
    });
  }

  private async saveEntries(entries: OpenEntry[]): Promise<void> {
    const { activityLog, database } = this.dependencies;
    // The details can change during the save, and the events must hold what was saved.
    const snapshots = entries.map((entry) => ({ ...entry, detail: { ...entry.detail } }));
    const savedEntries = await activityLog.saveEntries(database, snapshots);
    for (const { inputIndex, entry } of savedEntries) {
      const openEntry = entries[inputIndex];
      if (openEntry) openEntry.id = entry.id;
    }
    activityLog.publishEntries(savedEntries);
  }
}
