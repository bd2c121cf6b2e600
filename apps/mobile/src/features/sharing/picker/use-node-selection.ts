import { useMemo, useState } from 'react';
import { useNodeStore, type DirectoryEntry } from '../../../services';
import { searchNodes, toggleNodes, type NodeSelection } from './node-selection';

/** A search hides nodes without deselecting them. A node that the user no longer owns drops out. */
export function useNodeSelection(initialNodeId: string | undefined) {
  const directory = useNodeStore((state) => state.directory);
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<NodeSelection>(
    () => new Set(initialNodeId === undefined ? [] : [initialNodeId]),
  );
  const ownedNodes = useMemo(() => directory.filter(({ role }) => role === 'primary'), [directory]);
  const matchingNodes = useMemo(() => searchNodes(ownedNodes, query), [ownedNodes, query]);

  return {
    query,
    setQuery,
    selection,
    hasOwnedNodes: ownedNodes.length > 0,
    matchingNodes,
    selectedNodes: ownedNodes.filter(({ id }) => selection.has(id)),
    toggleSelection: (nodes: DirectoryEntry[]) =>
      setSelection((previous) => toggleNodes(previous, nodes)),
  };
}
