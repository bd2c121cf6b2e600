import { useDeferredValue, useMemo, useState } from 'react';
import { useNodeStore, type NodeStoreState } from '../../../services';
import { filterDirectory } from './device-filter';

type ListStatus = 'ready' | 'loading' | 'failed' | 'empty' | 'noResults';

function selectStatusWithoutMatches(state: NodeStoreState): ListStatus {
  if (state.dataStatus === 'loading') return state.isServerReachable ? 'loading' : 'failed';
  if (state.dataStatus === 'partial') return 'loading';
  return state.directory.length === 0 ? 'empty' : 'noResults';
}

/** The filter and its result. No report changes the values that it selects from the store. */
export function useDeviceList() {
  const directory = useNodeStore((state) => state.directory);
  const rooms = useNodeStore((state) => state.rooms);
  const [query, setQuery] = useState('');
  const [chosenRoom, setRoom] = useState<string | null>(null);

  // A room ceases to exist with its last node.
  const room = chosenRoom !== null && rooms.includes(chosenRoom) ? chosenRoom : null;
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterDirectory(directory, { query: deferredQuery, room }),
    [directory, deferredQuery, room],
  );
  const status = useNodeStore((state) =>
    matches.length > 0 ? 'ready' : selectStatusWithoutMatches(state),
  );

  function clearFilter() {
    setQuery('');
    setRoom(null);
  }

  const filterKey = JSON.stringify([deferredQuery, room]);
  return { status, matches, filterKey, query, setQuery, rooms, room, setRoom, clearFilter };
}
