import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { sortRooms, useNodeStore, type NodeStoreState } from '../../../services';
import { usePreference } from '../../preferences';
import { buildHomeSections, useRoomSections } from './home-sections';

type ListStatus = 'ready' | 'loading' | 'failed' | 'empty' | 'noResults';

function selectStatusWithoutMatches(state: NodeStoreState): ListStatus {
  if (state.dataStatus === 'loading') return state.isServerReachable ? 'loading' : 'failed';
  if (state.dataStatus === 'partial') return 'loading';
  return state.directory.length === 0 ? 'empty' : 'noResults';
}

function setRoom(room: string | null) {
  router.setParams({ room: room ?? undefined });
}

/** A typed URL may differ in letter case, and a room ceases to exist with its last device. */
function useRouteRoom(rooms: string[]): string | null {
  const { room: routeRoom } = useLocalSearchParams<{ room?: string | string[] }>();
  if (typeof routeRoom !== 'string') return null;
  return (
    rooms.find((room) => room === routeRoom) ??
    rooms.find((room) => room.toLowerCase() === routeRoom.trim().toLowerCase()) ??
    null
  );
}

/** The filter and its result. No report changes the values that it selects from the store. */
export function useDeviceList() {
  const roomSections = useRoomSections();
  const favorites = usePreference('favorites');
  const hiddenDevices = usePreference('hiddenDevices');
  const roomOrder = usePreference('roomOrder');
  const unsortedRooms = useNodeStore((state) => state.rooms);
  const rooms = useMemo(() => sortRooms(unsortedRooms, roomOrder), [unsortedRooms, roomOrder]);
  const room = useRouteRoom(rooms);
  const [typedQuery, setQuery] = useState('');
  const [areHiddenShown, setAreHiddenShown] = useState(false);

  const query = useDeferredValue(typedQuery);
  const sections = useMemo(
    () =>
      buildHomeSections(roomSections, { query, room, favorites, hiddenDevices, areHiddenShown }),
    [roomSections, query, room, favorites, hiddenDevices, areHiddenShown],
  );
  const status = useNodeStore((state) =>
    sections.length > 0 ? 'ready' : selectStatusWithoutMatches(state),
  );

  return {
    status,
    sections,
    filterKey: JSON.stringify([query, room]),
    isFiltered: room !== null || query.trim() !== '',
    query: typedQuery,
    setQuery,
    rooms,
    room,
    setRoom,
    setAreHiddenShown,
    clearFilter: () => {
      setQuery('');
      setRoom(null);
    },
  };
}
