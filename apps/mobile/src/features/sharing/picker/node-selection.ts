import type { DirectoryEntry } from '../../../services';
import { matchesSearchQuery } from '../../../ui';

export type NodeSelection = ReadonlySet<string>;

export interface RoomGroup {
  room: string | null;
  nodes: DirectoryEntry[];
}

export function searchNodes(nodes: readonly DirectoryEntry[], query: string): DirectoryEntry[] {
  return nodes.filter(({ name, room, devices }) => {
    const names = [name, room, ...devices.map(({ displayName }) => displayName)];
    return matchesSearchQuery(names.join(' '), query);
  });
}

/** Keeps the order of `nodes`, but puts the nodes without a room last. */
export function groupNodesByRoom(nodes: readonly DirectoryEntry[]): RoomGroup[] {
  const rooms = new Set(nodes.map(({ room }) => room));
  if (rooms.delete(null)) rooms.add(null);
  return Array.from(rooms, (room) => ({ room, nodes: nodes.filter((node) => node.room === room) }));
}

export function getSelectionState(
  selection: NodeSelection,
  nodes: readonly DirectoryEntry[],
): boolean | 'mixed' {
  const selectedCount = nodes.filter(({ id }) => selection.has(id)).length;
  if (selectedCount === 0) return false;
  return selectedCount === nodes.length ? true : 'mixed';
}

/** Selects all of `nodes` or, if all are selected, none. Other nodes keep their state. */
export function toggleNodes(
  selection: NodeSelection,
  nodes: readonly DirectoryEntry[],
): NodeSelection {
  const nodeIds = new Set(nodes.map(({ id }) => id));
  return getSelectionState(selection, nodes) === true
    ? new Set([...selection].filter((nodeId) => !nodeIds.has(nodeId)))
    : new Set([...selection, ...nodeIds]);
}
