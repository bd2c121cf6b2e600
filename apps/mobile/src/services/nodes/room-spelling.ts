import { normalizeLabel } from '@sdc/contracts';
import type { DirectoryEntry } from './node-store';

/**
 * Returns the spelling of `room` that another node already has, so that "kitchen" joins "Kitchen".
 * The node `nodeId` does not count, so that a room's only node can change its letter case.
 */
export function resolveRoomSpelling(
  directory: readonly DirectoryEntry[],
  nodeId: string,
  room: string,
): string {
  const roomKey = normalizeLabel(room).toLowerCase();
  const match = directory.find(
    (node) => node.id !== nodeId && node.room?.toLowerCase() === roomKey,
  );
  return match?.room ?? room;
}
