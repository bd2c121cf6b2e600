import type { NodeAction, Scene } from '@sdc/contracts';
import { useMemo } from 'react';
import {
  isNodeActionAllowed,
  useAuthState,
  useNodeStore,
  type NodeStoreState,
} from '../../services';
import { hasSettings } from '../action-editor/eager';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Sorted by name. Omits a cached scene with a node whose share has expired meanwhile. */
export function useScenes(): Scene[] {
  const scenes = useNodeStore((state) => state.scenes);
  const directory = useNodeStore((state) =>
    state.dataStatus === 'cached' ? state.directory : null,
  );
  return useMemo(() => {
    const nodeIds = directory && new Set(directory.map(({ id }) => id));
    return scenes
      .filter(({ actions }) => !nodeIds || actions.every(({ nodeId }) => nodeIds.has(nodeId)))
      .sort((first, second) => nameCollator.compare(first.name, second.name));
  }, [scenes, directory]);
}

export function useIsAllowedOnAllNodes(scene: Scene | undefined, action: NodeAction): boolean {
  return useNodeStore(
    ({ nodesById }) =>
      scene?.actions.every(({ nodeId }) => isNodeActionAllowed(nodesById.get(nodeId), action)) ??
      false,
  );
}

export function useCanEditScene(scene: Scene | undefined): boolean {
  const { user } = useAuthState();
  const isPrimaryUser = useIsAllowedOnAllNodes(scene, 'manage');
  return isPrimaryUser || (user !== null && scene?.creatorId === user.id);
}

/** Returns why the user can create no scene at all, or null if they can. */
export function selectCreationRestriction({ nodesById }: NodeStoreState) {
  let restriction: 'noDevices' | 'viewOnly' = 'noDevices';
  for (const node of nodesById.values()) {
    if (!node.devices.some(hasSettings)) continue;
    if (isNodeActionAllowed(node, 'control')) return null;
    restriction = 'viewOnly';
  }
  return restriction;
}
