import type { FleetNode } from '@sdc/contracts';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

export type SelectedNode = Pick<FleetNode, 'id' | 'name'>;
type Selection = ReadonlyMap<string, SelectedNode>;

const QUERY_KEY = ['fleetSelection'];
const EMPTY_SELECTION: Selection = new Map();

/** The query cache holds the selection, so it outlasts the Fleet section and ends at sign-out. */
export function useFleetSelection() {
  const queryClient = useQueryClient();
  const { data: selection = EMPTY_SELECTION } = useQuery<Selection>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
  });

  function setNodesSelected(nodes: SelectedNode[], isSelected: boolean) {
    queryClient.setQueryData<Selection>(QUERY_KEY, (previousSelection) => {
      const newSelection = new Map(previousSelection);
      for (const { id, name } of nodes) {
        if (isSelected) newSelection.set(id, { id, name });
        else newSelection.delete(id);
      }
      return newSelection;
    });
  }

  function clearSelection() {
    queryClient.setQueryData(QUERY_KEY, EMPTY_SELECTION);
  }

  return { selection, setNodesSelected, clearSelection };
}
