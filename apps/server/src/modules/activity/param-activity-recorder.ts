import { MINUTE_MS } from '../../platform/clock';
import type {
  ParamChange,
  PendingReport,
  ReportCommitPart,
  ReportedState,
  RequestedWrite,
} from '../state';
import { buildChangeDetail } from './activity-log';
import type { ActivityUpdateThrottle } from './activity-update-throttle';
import {
  ACTIVITY_COLUMNS_SQL,
  CURRENT_OWNERSHIP_SQL,
  type ActivityRow,
} from './activity.repository';

/** One actor's changes of a number are one entry while they are at most this far apart. */
const MERGE_WINDOW_MS = 5000;
/** Keeps a flooding node from filling the table. */
const MAX_DEVICE_ENTRIES_PER_MINUTE = 300;

type SavedRow = Omit<ActivityRow, 'detail'> & { entryIndex: number; isOpen: boolean };

interface ParamEntry {
  nodeId: string;
  change: ParamChange;
  changedAtMs: number;
  /** An open entry reads its value from the param, so further merged changes need no save. */
  isOpen: boolean;
  savedRow?: SavedRow;
}

function hasChanges({ activityValue }: RequestedWrite): boolean {
  return !Array.isArray(activityValue) || activityValue.length > 0;
}

export function buildWriteChange({
  write,
  source,
  confirmation,
  activityValue,
}: RequestedWrite): ParamChange {
  const { userId: actorUserId, deviceName, param, value } = write;
  const { paramKey } = confirmation;
  return { paramKey, actorUserId, source, deviceName, param, value: activityValue ?? value };
}

/**
 * Commits the activity entries of param changes with their reports. All changes of a node arrive on
 * one connection, so they are merged in memory.
 */
export class ParamActivityRecorder implements ReportCommitPart {
  // An entry gets a new row if the node has changed its owner since the previous save.
  readonly expressionsSql = `
    param_entries as (
      select ownership_id, actor_user_id, time_ms, detail, open_param_key, ordinality,
        case when saved_ownership_id = ownership_id then id else nextval('activity_entry_ids') end
          as id
      from unnest(
        $1::text[], $2::bigint[], $3::integer[], $4::text[], $5::bigint[], $6::json[], $7::bigint[]
      ) with ordinality as entries
        (node_id, id, saved_ownership_id, actor_user_id, time_ms, detail, open_param_key)
      join states using (node_id)
      where ownership_id is not null
      order by ordinality
    ),
    saved_entries as (
      insert into activity_entries
        (id, ownership_id, primary_user_id, actor_user_id, created_at, detail, open_param_key)
      select id, ownership_id, primary_user_id, actor_user_id, to_timestamp(time_ms / 1000.0),
        detail, open_param_key
      from param_entries cross join lateral (${CURRENT_OWNERSHIP_SQL}) ownership
      on conflict (ownership_id, id) do update
        set detail = excluded.detail, open_param_key = excluded.open_param_key
      returning ${ACTIVITY_COLUMNS_SQL}, open_param_key is not null as "isOpen"
    )`;
  readonly resultSql = `(
    select json_agg(saved_rows) from (
      select saved_entries.*, ordinality - 1 as "entryIndex"
      from saved_entries join param_entries using (id)
    ) saved_rows)`;

  /** The latest entry of each numeric param, by connection and param key. */
  private readonly latestEntries = new WeakMap<ReportedState, Map<number, ParamEntry>>();
  private readonly deviceEntryCountsByNodeId = new Map<string, number>();
  private windowStartMs = 0;

  constructor(private readonly updateThrottle: ActivityUpdateThrottle) {}

  prepareGroup(reports: PendingReport[]) {
    const changedEntries = new Set<ParamEntry>();
    const closedEntries: ParamEntry[] = [];
    for (const report of reports) this.recordReport(report, changedEntries, closedEntries);
    const unsavedEntries = [...changedEntries].filter(({ savedRow }) => !savedRow?.isOpen);
    const entries = [...new Set([...unsavedEntries, ...closedEntries])];
    return {
      isEmpty: entries.length === 0,
      parameters: [
        entries.map(({ nodeId }) => nodeId),
        entries.map(({ savedRow }) => savedRow?.id ?? null),
        entries.map(({ savedRow }) => savedRow?.ownershipId ?? null),
        entries.map(({ change }) => change.actorUserId),
        entries.map(({ changedAtMs }) => changedAtMs),
        entries.map(({ change }) => JSON.stringify(buildChangeDetail(change))),
        entries.map(({ isOpen, change }) => (isOpen ? change.paramKey : null)),
      ],
      handleCommit: (savedRows?: SavedRow[] | null) => {
        const rowsByEntryIndex = new Map(savedRows?.map((row) => [row.entryIndex, row]));
        entries.forEach((entry, index) => (entry.savedRow = rowsByEntryIndex.get(index)));
        this.updateThrottle.addUpdates(changedEntries);
      },
    };
  }

  private recordReport(
    { state, timeUs, params, changes, confirmedWrites }: PendingReport,
    changedEntries: Set<ParamEntry>,
    closedEntries: ParamEntry[],
  ): void {
    const { nodeId } = state;
    const changedAtMs = Math.floor(timeUs / 1000);
    const entriesByKey = this.getLatestEntries(state);
    const closeEntry = (entry: ParamEntry) => {
      if (entry.isOpen) closedEntries.push(entry);
      entry.isOpen = false;
      entriesByKey.delete(entry.change.paramKey);
    };

    const allChanges =
      confirmedWrites.length === 0
        ? changes
        : [...changes, ...confirmedWrites.filter(hasChanges).map(buildWriteChange)];
    for (const change of allChanges) {
      const { paramKey, actorUserId, value } = change;
      const entry = entriesByKey.get(paramKey);
      if (
        entry?.change.actorUserId === actorUserId &&
        entry.change.source?.id === change.source?.id &&
        changedAtMs - entry.changedAtMs <= MERGE_WINDOW_MS
      ) {
        entry.change = change;
        entry.changedAtMs = changedAtMs;
        entry.isOpen = actorUserId === null;
        changedEntries.add(entry);
      } else if (actorUserId !== null || this.consumeDeviceQuota(nodeId, changedAtMs)) {
        if (entry) closeEntry(entry);
        const newEntry = { nodeId, change, changedAtMs, isOpen: false };
        if (typeof value === 'number') entriesByKey.set(paramKey, newEntry);
        changedEntries.add(newEntry);
      }
    }
    // A boot report or an unknown value replaces the stored value without being a change.
    for (const { paramKey, value } of params) {
      const entry = entriesByKey.get(paramKey);
      if (entry?.isOpen && entry.change.value !== value) closeEntry(entry);
    }
  }

  private getLatestEntries(state: ReportedState): Map<number, ParamEntry> {
    let entries = this.latestEntries.get(state);
    if (!entries) this.latestEntries.set(state, (entries = new Map<number, ParamEntry>()));
    return entries;
  }

  private consumeDeviceQuota(nodeId: string, timeMs: number): boolean {
    if (Math.abs(timeMs - this.windowStartMs) >= MINUTE_MS) {
      this.windowStartMs = timeMs;
      this.deviceEntryCountsByNodeId.clear();
    }
    const entryCount = (this.deviceEntryCountsByNodeId.get(nodeId) ?? 0) + 1;
    this.deviceEntryCountsByNodeId.set(nodeId, entryCount);
    return entryCount <= MAX_DEVICE_ENTRIES_PER_MINUTE;
  }
}
