import { getActivityKind, type ActivityEntry } from '@sdc/contracts';

/** After a power cut, nodes need different times to reconnect or to miss their keep-alive. */
const CONNECTION_WINDOW_MS = 180_000;
/** One action's writes are confirmed within their timeout. */
const SCENE_WINDOW_MS = 10_000;
const ACTION_WINDOW_MS = 3000;
const MIN_GROUP_SIZE = 3;
const MIN_SCENE_GROUP_SIZE = 2;

/** Entries of one cause, newest first. */
export type EntryGroup = [ActivityEntry, ...ActivityEntry[]];

export function getScene({ detail }: ActivityEntry) {
  return detail.type === 'param.changed' && detail.source?.type === 'scene'
    ? detail.source
    : undefined;
}

function getCauseKey(entry: ActivityEntry): string {
  const { actor, detail } = entry;
  if (detail.type !== 'param.changed') return JSON.stringify([actor?.userId, detail]);
  const value = getScene(entry) ? null : detail.value;
  return JSON.stringify([actor?.userId, detail.source?.id, detail.scheduleName, value]);
}

function getTargetKey({ nodeId, detail }: ActivityEntry): string {
  return JSON.stringify(
    detail.type === 'param.changed' ? [nodeId, detail.deviceName, detail.param] : nodeId,
  );
}

/** Returns true if an entry as old as `olderEntry` could still belong to `group`. */
export function isWithinWindow(group: EntryGroup, olderEntry: ActivityEntry): boolean {
  const [newestEntry] = group;
  const getAgeMs = ({ createdAt }: ActivityEntry) =>
    Date.parse(createdAt) - Date.parse(olderEntry.createdAt);
  if (getAgeMs(newestEntry) > CONNECTION_WINDOW_MS) return false;
  if (getActivityKind(newestEntry.detail.type) === 'connection') return true;
  return (
    getAgeMs(group.at(-1) ?? newestEntry) <=
    (getScene(newestEntry) ? SCENE_WINDOW_MS : ACTION_WINDOW_MS)
  );
}

/** Returns each of `entries`, which are newest first, in one group. A repetition starts a new one. */
export function groupEntriesByCause(entries: readonly ActivityEntry[]): EntryGroup[] {
  const openGroups = new Map<string, { group: EntryGroup; targetKeys: Set<string> }>();
  const memberships = entries.map((entry) => {
    const [causeKey, targetKey] = [getCauseKey(entry), getTargetKey(entry)];
    let openGroup = openGroups.get(causeKey);
    if (
      openGroup &&
      !openGroup.targetKeys.has(targetKey) &&
      isWithinWindow(openGroup.group, entry)
    ) {
      openGroup.group.push(entry);
      openGroup.targetKeys.add(targetKey);
    } else {
      openGroup = { group: [entry], targetKeys: new Set([targetKey]) };
      openGroups.set(causeKey, openGroup);
    }
    return { entry, group: openGroup.group };
  });
  return memberships.flatMap(({ entry, group }): EntryGroup[] => {
    if (group.length < (getScene(entry) ? MIN_SCENE_GROUP_SIZE : MIN_GROUP_SIZE)) return [[entry]];
    return group[0] === entry ? [group] : [];
  });
}
