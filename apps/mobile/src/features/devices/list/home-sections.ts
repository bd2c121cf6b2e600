import { getDeviceKey, type Preferences } from '@sdc/contracts';
import { useMemo } from 'react';
import { t } from '../../../i18n';
import {
  buildRoomSections,
  findByName,
  useNodeStore,
  type NodeBlock,
  type RoomSection,
} from '../../../services';
import { usePreference } from '../../preferences';
import { filterSections, searchSections } from './device-filter';

export interface HomeSection {
  key: string;
  /** `matches` is the part of a room that a search has found. `collapsed` shows no tiles. */
  type: 'favorites' | 'room' | 'matches' | 'hidden' | 'collapsed';
  title: string;
  blocks: NodeBlock[];
}

interface HomeFilter extends Pick<Preferences, 'favorites' | 'hiddenDevices'> {
  query: string;
  /** Null matches every room. */
  room: string | null;
  areHiddenShown: boolean;
}

/** All devices in the user's order. No report changes the result. */
export function useRoomSections(): RoomSection[] {
  const directory = useNodeStore((state) => state.directory);
  const rooms = useNodeStore((state) => state.rooms);
  const deviceOrder = usePreference('deviceOrder');
  const roomOrder = usePreference('roomOrder');
  const hiddenDevices = usePreference('hiddenDevices');
  return useMemo(
    () => buildRoomSections(directory, rooms, { deviceOrder, roomOrder, hiddenDevices }),
    [directory, rooms, deviceOrder, roomOrder, hiddenDevices],
  );
}

export function getRoomTitle(room: string | null, allSections: RoomSection[]): string {
  return room ?? t(allSections.length > 1 ? 'home.otherDevices' : 'home.allDevices');
}

/** One block per favourite. Omits a device that its node no longer has. */
export function listFavoriteBlocks(
  sections: RoomSection[],
  favorites: Preferences['favorites'],
): NodeBlock[] {
  const nodesById = new Map(
    sections.flatMap(({ blocks }) => blocks.map(({ node }) => [node.id, node])),
  );
  return favorites.flatMap(({ nodeId, deviceName }) => {
    const node = nodesById.get(nodeId);
    const device = findByName(node?.devices, deviceName);
    return node && device ? { node, devices: [device] } : [];
  });
}

export function buildHomeSections(allSections: RoomSection[], filter: HomeFilter): HomeSection[] {
  const isSearch = filter.query.trim() !== '';
  const hiddenKeys = new Set(filter.hiddenDevices.map(getDeviceKey));
  const matches = searchSections(
    allSections.filter(({ room }) => filter.room === null || room === filter.room),
    filter.query,
  );
  const selectMatches = ({ isHidden }: { isHidden: boolean }) =>
    filterSections(
      matches,
      ({ id: nodeId }, device) =>
        hiddenKeys.has(getDeviceKey({ nodeId, deviceName: device?.name ?? '' })) === isHidden,
    );
  const favorites = filter.favorites.filter((device) => !hiddenKeys.has(getDeviceKey(device)));

  const sections: HomeSection[] = [
    {
      key: 'favorites',
      type: 'favorites',
      title: t('home.favorites'),
      blocks: isSearch || filter.room !== null ? [] : listFavoriteBlocks(allSections, favorites),
    },
    ...selectMatches({ isHidden: false }).map<HomeSection>(({ room, blocks }) => ({
      key: JSON.stringify(room),
      type: isSearch ? 'matches' : 'room',
      title: getRoomTitle(room, allSections),
      blocks,
    })),
    {
      key: 'hidden',
      type: isSearch ? 'matches' : filter.areHiddenShown ? 'hidden' : 'collapsed',
      title: t('home.hiddenDevices'),
      blocks: selectMatches({ isHidden: true }).flatMap(({ blocks }) => blocks),
    },
  ];
  return sections.filter(({ blocks }) => blocks.length > 0);
}
