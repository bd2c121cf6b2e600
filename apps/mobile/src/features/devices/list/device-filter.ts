import type { DirectoryEntry } from '../../../services';
import { matchesSearchQuery } from '../../../ui';

interface DeviceFilter {
  query: string;
  /** Null matches every room. */
  room: string | null;
}

export interface NodeMatch {
  node: DirectoryEntry;
  /** The matching devices. Empty only if the node has none. */
  devices: DirectoryEntry['devices'];
}

/** Keeps the directory's order. `query` applies to the names of a device, its node and its room. */
export function filterDirectory(
  directory: readonly DirectoryEntry[],
  { query, room }: DeviceFilter,
): NodeMatch[] {
  const nodes = room === null ? directory : directory.filter((node) => node.room === room);
  if (query.trim() === '') return nodes.map((node) => ({ node, devices: node.devices }));

  return nodes.flatMap((node) => {
    const nodeText = `${node.name} ${node.room ?? ''}`;
    const devices = node.devices.filter(({ displayName }) =>
      matchesSearchQuery(`${displayName} ${nodeText}`, query),
    );
    const isMatch =
      node.devices.length === 0 ? matchesSearchQuery(nodeText, query) : devices.length > 0;
    return isMatch ? [{ node, devices }] : [];
  });
}
