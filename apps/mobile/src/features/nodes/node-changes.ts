import type { Device, Node, NodeChanges } from '@sdc/contracts';

/**
 * Renames `device`, or the node if `device` is undefined. Users see a node with one device as one
 * object, and requests and alerts use the node's name, so both then get the new name.
 */
export function buildRenameChanges(
  node: Node,
  device: Device | undefined,
  name: string,
): NodeChanges {
  const buildDeviceChange = (target: Device) => ({ name: target.name, displayName: name });
  if (node.devices.length === 1) return { name, devices: node.devices.map(buildDeviceChange) };
  return device === undefined ? { name } : { devices: [buildDeviceChange(device)] };
}
