import { getDeviceKey, type Preferences } from '@sdc/contracts';
import type { DirectoryEntry } from '../nodes/node-store';

/** The devices of one node that share a room. */
export interface NodeBlock {
  node: DirectoryEntry;
  /** Empty only if the node has no devices. */
  devices: DirectoryEntry['devices'];
}

export interface RoomSection {
  /** Null for the devices without a room. */
  room: string | null;
  blocks: NodeBlock[];
}

type Arrangement = Pick<Preferences, 'deviceOrder' | 'roomOrder' | 'hiddenDevices'>;

/** Returns a function that gives the index of a key, or a higher one for an unlisted key. */
function createIndexLookup(keys: readonly string[]): (key: string) => number {
  const indexesByKey = new Map(keys.map((key, index) => [key, index]));
  return (key) => indexesByKey.get(key) ?? keys.length;
}

export function sortRooms(rooms: readonly string[], roomOrder: readonly string[]): string[] {
  const getIndex = createIndexLookup(roomOrder);
  return [...rooms].sort((first, second) => getIndex(first) - getIndex(second));
}

/**
 * Arranges all devices as the home screen shows them. Of the blocks that the user has not ordered,
 * single devices precede groups, so that the grid has no gaps.
 */
export function buildRoomSections(
  directory: readonly DirectoryEntry[],
  rooms: readonly string[],
  { deviceOrder, roomOrder, hiddenDevices }: Arrangement,
): RoomSection[] {
  // The user cannot move a hidden device, so it must not determine the position of its block.
  const hiddenKeys = new Set(hiddenDevices.map(getDeviceKey));
  const getIndex = createIndexLookup(
    deviceOrder.map(getDeviceKey).filter((key) => !hiddenKeys.has(key)),
  );
  const blocksByRoom = new Map<string | null, (NodeBlock & { sortKey: number })[]>(
    [...sortRooms(rooms, roomOrder), null].map((room) => [room, []]),
  );

  for (const node of directory) {
    const getDeviceIndex = (deviceName = '') =>
      getIndex(getDeviceKey({ nodeId: node.id, deviceName }));
    for (const room of listEntryRooms(node)) {
      const devices = node.devices
        .filter((device) => device.room === room)
        .sort((first, second) => getDeviceIndex(first.name) - getDeviceIndex(second.name));
      const sortKey = 2 * getDeviceIndex(devices[0]?.name) + Number(devices.length > 1);
      const blocks = blocksByRoom.get(room) ?? [];
      blocks.push({ node, devices, sortKey });
      blocksByRoom.set(room, blocks);
    }
  }
  return Array.from(blocksByRoom, ([room, blocks]) => ({
    room,
    blocks: blocks.sort((first, second) => first.sortKey - second.sortKey),
  })).filter(({ blocks }) => blocks.length > 0);
}

/** A node without devices has a tile in its own room. */
export function listEntryRooms(node: DirectoryEntry): (string | null)[] {
  return node.devices.length === 0
    ? [node.room]
    : [...new Set(node.devices.map(({ room }) => room))];
}

export function listBlockDevices({ node, devices }: NodeBlock) {
  return devices.map(({ name }) => ({ nodeId: node.id, deviceName: name }));
}
