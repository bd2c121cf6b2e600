import type { Device, Node } from '@sdc/contracts';
import { useStore } from 'zustand';
import type { AuthState } from './auth/auth-service';
import { selectDevice } from './nodes/node-selectors';
import type { DeviceAddress, NodeStoreState } from './nodes/node-store';
import type { ServerState } from './server/server-service';
import { useServices } from './services';

export function useServerState(): ServerState {
  return useStore(useServices().serverService.state);
}

export function useAuthState(): AuthState {
  return useStore(useServices().authService.state);
}

/** `selector` must return a stable value; wrap one that builds an object in `useShallow`. */
export function useNodeStore<Selection>(selector: (state: NodeStoreState) => Selection): Selection {
  return useStore(useServices().nodeStore.state, selector);
}

/** Re-renders on every report of the node; a tile uses `useDevice` and `useIsNodeOnline`. */
export function useNode(nodeId: string): Node | undefined {
  return useNodeStore((state) => state.nodesById.get(nodeId));
}

export function useDevice(address: DeviceAddress): Device | undefined {
  return useNodeStore((state) => selectDevice(state, address));
}

export function useIsNodeOnline(nodeId: string): boolean {
  return useNodeStore((state) => state.nodesById.get(nodeId)?.online ?? false);
}

export function useIsDataStale(): boolean {
  return useNodeStore((state) => state.isStale);
}

export function useIsServerReachable(): boolean {
  return useNodeStore((state) => state.isServerReachable);
}
