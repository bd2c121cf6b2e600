import type { WriteRequest } from '@sdc/contracts';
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
/** An entry whose changes never pause is saved after delays that double up to this one. */
const MAX_SAVE_DELAY_MS = 20_000;
const MAX_BATCH_SIZE = 500;
/** Reports do not wait for their entries, so a flooding node would fill the queue and the table. */
const MAX_DEVICE_ENTRIES_PER_MINUTE = 300;

export interface ParamChange extends WriteRequest {
  ownershipId: number;
  paramKey: number;
  /** Null for a change at the device. */
  actorUserId: string | null;
  scheduleName?: string;
}

interface OpenEntry extends NewActivityEntry {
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
  private readonly openEntries = new Map<string, OpenEntry>();
  private readonly failedEntries = new Set<OpenEntry>();
  private readonly queue = new BatchQueue<OpenEntry>(MAX_BATCH_SIZE, (entries) =>
    this.saveEntries([...new Set(entries)]),
  );
  private readonly deviceEntryCountsByOwnershipId = new Map<number, number>();
  private windowStartMs = 0;
  private saveTimer: Timer | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: RecorderDependencies) {}

  recordChange({
    ownershipId,
    paramKey,
    actorUserId,
    scheduleName,
    deviceName,
    param,
    value,
  }: ParamChange): void {
    const changedAtMs = this.dependencies.clock.getTimeMs();
    const detail = { type: 'param.changed' as const, deviceName, param, value, scheduleName };
    const entryKey = `${ownershipId}:${paramKey}`;
    let entry = this.openEntries.get(entryKey);
    if (entry?.actorUserId !== actorUserId || changedAtMs - entry.changedAtMs > MERGE_WINDOW_MS) {
      if (actorUserId === null && !this.consumeDeviceQuota(ownershipId, changedAtMs)) return;
      if (entry) this.queueUnsavedChange(entry);
      entry = {
        ownershipId,
        actorUserId,
        detail,
        changeCount: 0,
        createdAtMs: changedAtMs,
        changedAtMs,
        savedAtMs: changedAtMs,
        hasUnsavedChange: true,
      };
      if (typeof value === 'number') this.openEntries.set(entryKey, entry);
    }
    entry.detail = detail;
    entry.changedAtMs = changedAtMs;
    entry.hasUnsavedChange = true;
    if (++entry.changeCount <= MAX_IMMEDIATE_SAVE_COUNT) this.queueUnsavedChange(entry);
    this.startSaveTimer();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.saveTimer?.cancel();
    this.retryFailedEntries();
    for (const entry of this.openEntries.values()) this.queueUnsavedChange(entry);
    await this.queue.waitUntilIdle();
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
      this.retryFailedEntries();
      const currentTimeMs = clock.getTimeMs();
      for (const [entryKey, entry] of this.openEntries) {
        if (isSaveDue(entry, currentTimeMs)) this.queueUnsavedChange(entry);
        if (currentTimeMs - entry.changedAtMs > MERGE_WINDOW_MS) this.openEntries.delete(entryKey);
      }
      this.saveTimer = null;
      this.startSaveTimer();
    });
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
    const savedEntries = await activityLog.saveEntries(database, entries);
    for (const { inputIndex, entry } of savedEntries) {
      const openEntry = entries[inputIndex];
      if (openEntry) openEntry.id = entry.id;
    }
    activityLog.publishEntries(savedEntries);
  }
}
