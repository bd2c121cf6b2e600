import { useShallow } from 'zustand/react/shallow';
import { useNodeStore } from '../../../services';

export interface NodeStatus {
  isOnline: boolean;
  onlineChangedAt: string | number;
  isSetupUnfinished: boolean;
  isShared: boolean;
  isStale: boolean;
}

/** Selects only fields that a report leaves unchanged, so sibling devices do not re-render. */
export function useNodeStatus(nodeId: string): NodeStatus {
  return useNodeStore(
    useShallow((state) => {
      const node = state.nodesById.get(nodeId);
      return {
        isOnline: node?.online === true,
        onlineChangedAt: node?.onlineChangedAt ?? 0,
        isSetupUnfinished: node?.isSetupUnfinished === true,
        isShared: node?.access.role === 'secondary',
        isStale: state.isStale,
      };
    }),
  );
}
