import { reuseIfEqual } from '@sdc/client';
import type { Node } from '@sdc/contracts';
import { listEntryRooms } from '../preferences/room-sections';
import { isPoweredOn } from './node-selectors';
import type { DeviceSummary, DirectoryEntry, NodeStoreState } from './node-store';

type Directory = Pick<NodeStoreState, 'directory' | 'rooms'>;

function buildEntry({ id, name, room, access, createdAt, devices }: Node): DirectoryEntry {
  return {
    id,
    name,
    room,
    role: access.role,
    createdAt,
    devices: devices.map(({ name, displayName, type, kind, icon, room }) => ({
      name,
      displayName,
      type,
      kind,
      icon,
      room,
    })),
  };
}

/** Neither field ever changes, so a tile keeps its position through renames and reports. */
function compareEntries(first: DirectoryEntry, second: DirectoryEntry): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export function buildDirectory(previous: Directory, nodes: Iterable<Node>): Directory {
  const previousEntries = new Map(previous.directory.map((entry) => [entry.id, entry]));
  const directory = Array.from(nodes, (node) =>
    reuseIfEqual(previousEntries.get(node.id), buildEntry(node)),
  ).sort(compareEntries);
  const rooms = [...new Set(directory.flatMap(listEntryRooms).filter((room) => room !== null))];
  return {
    directory: reuseIfEqual(previous.directory, directory),
    rooms: reuseIfEqual(previous.rooms, rooms),
  };
}

export function summarizeDevices(nodes: Iterable<Node>): DeviceSummary {
  const summary = { deviceCount: 0, poweredOnCount: 0, offlineCount: 0 };
  for (const { devices, online } of nodes) {
    for (const device of devices) {
      summary.deviceCount += 1;
      if (!online) summary.offlineCount += 1;
      else if (isPoweredOn(device)) summary.poweredOnCount += 1;
    }
  }
  return summary;
}
