import type { Node } from '@sdc/contracts';
import type { NodeSettings } from '@sdc/provisioning';
import type { NodeStore } from '../nodes/node-store';

export async function applyNodeSettings(
  nodeStore: NodeStore,
  node: Node,
  { name, room }: NodeSettings,
): Promise<void> {
  if (name === undefined && room === undefined) return;
  // A tile shows the device's name, so a node's only device is named too.
  const devices =
    name !== undefined && node.devices.length === 1
      ? node.devices.map((device) => ({ name: device.name, displayName: name }))
      : undefined;
  await nodeStore.updateNode(node.id, { name, room, devices });
}
