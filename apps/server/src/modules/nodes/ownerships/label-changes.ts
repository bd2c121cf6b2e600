import { mergeOverrides, resolveRoomName, type NodeChanges } from '@sdc/contracts';
import { ServiceError } from '../../../platform/errors';
import type { OwnershipLabels } from './ownerships.repository';

type NodeRooms = { id: string } & Pick<OwnershipLabels, 'room' | 'deviceOverrides'>;

function getDeviceId(nodeId: string, deviceName: string): string {
  return JSON.stringify([nodeId, deviceName]);
}

/**
 * Returns a function that gives a room of the node `nodeId`, or of one of its devices, the letter
 * case that the room has elsewhere in `ownedNodes`.
 */
export function createRoomResolver(nodeId: string, ownedNodes: NodeRooms[]) {
  const assignments = ownedNodes
    .flatMap(({ id, room, deviceOverrides }) => [
      { id, room },
      ...deviceOverrides.map(({ name, overrides }) => ({
        id: getDeviceId(id, name),
        room: overrides.room ?? null,
      })),
    ])
    .filter(({ room }) => room !== null);
  return (room: string, deviceName?: string): string => {
    const id = deviceName === undefined ? nodeId : getDeviceId(nodeId, deviceName);
    const resolvedRoom = resolveRoomName(room, id, assignments);
    assignments.push({ id, room: resolvedRoom });
    return resolvedRoom;
  };
}

/** Keeps the entries of devices that the config lacks, because a reflash may bring them back. */
export function applyLabelChanges(
  labels: OwnershipLabels,
  changes: NodeChanges,
  resolveRoom: ReturnType<typeof createRoomResolver>,
): OwnershipLabels {
  const room = changes.room && resolveRoom(changes.room);
  const deviceNames = new Map(labels.deviceNames);
  const entries = new Map(labels.deviceOverrides.map((entry) => [entry.name, entry]));
  for (const { name, displayName, version: expectedVersion, ...fields } of changes.devices ?? []) {
    const { version = 0, overrides = {} } = entries.get(name) ?? {};
    if (expectedVersion !== undefined && expectedVersion !== version) {
      throw new ServiceError(
        'version_conflict',
        `Device has changed: name=${name}, version=${version}, expectedVersion=${expectedVersion}`,
      );
    }
    if (displayName !== undefined) deviceNames.set(name, displayName);
    if (Object.keys(fields).length === 0) continue;
    fields.room &&= resolveRoom(fields.room, name);
    entries.set(name, { name, version: version + 1, overrides: mergeOverrides(overrides, fields) });
  }
  return {
    name: changes.name ?? labels.name,
    room: room === undefined ? labels.room : room,
    deviceNames: [...deviceNames],
    deviceOverrides: [...entries.values()],
  };
}
