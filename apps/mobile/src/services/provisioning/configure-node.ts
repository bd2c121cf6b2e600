import type { Node } from '@sdc/contracts';
import type { NodeSettings } from '@sdc/provisioning';
import type { NodeStore, NodeStoreState } from '../nodes/node-store';
import { getViewerTimeZone } from '../time-zone/time-zone-names';
import { writeTimeZone } from '../time-zone/write-time-zone';

/** Resolves once the node is online with its config, or with undefined at sign-out. */
function waitForConfiguredNode({ state }: NodeStore, nodeId: string): Promise<Node | undefined> {
  return new Promise((resolve) => {
    function checkState({ nodesById }: NodeStoreState, previousState?: NodeStoreState) {
      const node = nodesById.get(nodeId);
      const isConfigured = node?.online === true && node.devices.length + node.services.length > 0;
      const isCleared =
        previousState !== undefined && nodesById === state.getInitialState().nodesById;
      if (!isConfigured && !isCleared) return;
      unsubscribe();
      resolve(node);
    }
    const unsubscribe = state.subscribe(checkState);
    checkState(state.getState());
  });
}

/** Firmware defaults to Asia/Shanghai, in which the node's schedules would otherwise run. */
async function writePhoneTimeZone(nodeStore: NodeStore, nodeId: string): Promise<void> {
  const node = await waitForConfiguredNode(nodeStore, nodeId);
  if (node !== undefined) await writeTimeZone(nodeStore, nodeId, getViewerTimeZone());
}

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

/** Applies the name and room to a new node. The time zone follows once the node is online. */
export function configureNode(
  nodeStore: NodeStore,
  node: Node,
  settings: NodeSettings,
): Promise<void> {
  void writePhoneTimeZone(nodeStore, node.id);
  return applyNodeSettings(nodeStore, node, settings);
}
