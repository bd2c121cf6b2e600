import type { Clock, Timer } from '../../platform/clock';
import type { ParamChange } from '../state';
import { buildChangeDetail, type ActivityLog } from './activity-log';
import { buildActivityUpdate, type ActivityRow, type ActivityUpdate } from './activity.repository';

/** Later updates of an entry are published once they have paused for `CHECK_INTERVAL_MS`. */
const MAX_IMMEDIATE_UPDATE_COUNT = 10;
const CHECK_INTERVAL_MS = 2000;
/** The same bound for all entries together, when much of a fleet changes at once. */
const MAX_IMMEDIATE_UPDATES_PER_INTERVAL = 500;
/** Updates that never pause are published after delays that double up to this one. */
const MAX_DELAY_MS = 20_000;
const IDLE_TIMEOUT_MS = 10_000;

type StoredEntry = Omit<ActivityRow, 'detail'>;

interface ThrottledEntry {
  row: StoredEntry;
  unpublishedChange: ParamChange | null;
  updateCount: number;
  createdAtMs: number;
  updatedAtMs: number;
  publishedAtMs: number;
}

/** Limits the events about a committed entry whose value keeps changing. */
export class ActivityUpdateThrottle {
  private readonly entriesById = new Map<number, ThrottledEntry>();
  private readonly dueUpdates: ActivityUpdate[] = [];
  private immediateUpdateCount = 0;
  private timer: Timer | undefined;

  constructor(
    private readonly activityLog: ActivityLog,
    private readonly clock: Clock,
  ) {}

  /** Skips the entries without a row, which are those of nodes without an owner. */
  addUpdates(updates: Iterable<{ savedRow?: StoredEntry; change: ParamChange }>): void {
    const timeMs = this.clock.getTimeMs();
    for (const { savedRow, change } of updates)
      if (savedRow) this.addUpdate(savedRow, change, timeMs);
    this.publishDueUpdates();
  }

  stop(): void {
    this.timer?.cancel();
  }

  private addUpdate(row: StoredEntry, change: ParamChange, timeMs: number): void {
    let entry = this.entriesById.get(row.id);
    if (entry === undefined) {
      const times = { createdAtMs: timeMs, updatedAtMs: timeMs, publishedAtMs: timeMs };
      entry = { row, unpublishedChange: null, updateCount: 0, ...times };
      this.entriesById.set(row.id, entry);
    }
    entry.unpublishedChange = change;
    entry.updatedAtMs = timeMs;
    if (++entry.updateCount === 1 || this.consumeUpdateQuota(entry))
      this.markEntryDue(entry, timeMs);
  }

  private consumeUpdateQuota({ updateCount }: ThrottledEntry): boolean {
    return (
      updateCount <= MAX_IMMEDIATE_UPDATE_COUNT &&
      ++this.immediateUpdateCount <= MAX_IMMEDIATE_UPDATES_PER_INTERVAL
    );
  }

  private publishDueUpdates(): void {
    this.activityLog.publishUpdates(this.dueUpdates.splice(0));
    if (this.entriesById.size === 0) return;
    this.timer ??= this.clock.startTimeout(CHECK_INTERVAL_MS, () => this.checkEntries());
  }

  private checkEntries(): void {
    const timeMs = this.clock.getTimeMs();
    for (const [id, entry] of this.entriesById) {
      const { createdAtMs, updatedAtMs, publishedAtMs } = entry;
      const idleMs = Math.abs(timeMs - updatedAtMs);
      const delayMs = Math.min(publishedAtMs - createdAtMs, MAX_DELAY_MS);
      if (idleMs >= CHECK_INTERVAL_MS || timeMs - publishedAtMs >= delayMs) {
        this.markEntryDue(entry, timeMs);
      }
      if (idleMs >= IDLE_TIMEOUT_MS) this.entriesById.delete(id);
    }
    this.immediateUpdateCount = 0;
    this.timer = undefined;
    this.publishDueUpdates();
  }

  private markEntryDue(entry: ThrottledEntry, timeMs: number): void {
    if (entry.unpublishedChange === null) return;
    const detail = buildChangeDetail(entry.unpublishedChange);
    this.dueUpdates.push(buildActivityUpdate({ ...entry.row, detail }));
    entry.unpublishedChange = null;
    entry.publishedAtMs = timeMs;
  }
}
