import { useMemo, useState } from 'react';
import { useNodeStore, type DirectoryEntry } from '../../../services';
import { searchNodes, toggleNodes, type NodeSelection } from './node-selection';

export function useOwnedNodes(): DirectoryEntry[] {
  const directory = useNodeStore((state) => state.directory);
  return useMemo(() => directory.filter(({ role }) => role === 'primary'), [directory]);
}

/** A search hides nodes without deselecting them. A node that leaves `nodes` drops out. */
export function useNodeSelection(nodes: readonly DirectoryEntry[], initialNodeIds: string[]) {
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<NodeSelection>(() => new Set(initialNodeIds));
  const matchingNodes = useMemo(() => searchNodes(nodes, query), [nodes, query]);

  return {
    query,
    setQuery,
    selection,
    hasNodes: nodes.length > 0,
    matchingNodes,
    selectedNodes: nodes.filter(({ id }) => selection.has(id)),
    toggleSelection: (nodes: DirectoryEntry[]) =>
      setSelection((previous) => toggleNodes(previous, nodes)),
  };
}
