import { useShallow } from 'zustand/react/shallow';
import { useNodeStore } from '../../../services';

export interface NodeStatus {
  /** Undefined while the node is online. */
  offlineSince: string | undefined;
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
        offlineSince: node?.online ? undefined : node?.onlineChangedAt,
        isSetupUnfinished: node?.isSetupUnfinished === true,
        isShared: node?.access.role === 'secondary',
        isStale: state.isStale,
      };
    }),
  );
}
