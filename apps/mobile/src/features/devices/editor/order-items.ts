import { getDeviceKey, type PreferenceOperation, type Preferences } from '@sdc/contracts';
import { t } from '../../../i18n';
import { listBlockDevices, type NodeBlock, type RoomSection } from '../../../services';
import type { CardListSection } from '../../../ui';
import { getRoomTitle, listFavoriteBlocks } from '../list/home-sections';

/** Exchanges two adjacent items. */
export interface Swap {
  buildOperations: () => PreferenceOperation[];
  /** The item that comes first after the swap, and the other one. */
  names: { name: string; nextName: string };
}

export interface OrderItem {
  id: string;
  name: string;
  /** Present for a device in a group. */
  nodeName?: string;
  device?: NodeBlock['devices'][number];
  section: string;
  moveUp?: Swap;
  moveDown?: Swap;
}

function buildSection<Entry extends Pick<OrderItem, 'id' | 'name' | 'nodeName' | 'device'>>(
  { key, title }: { key: string; title: string },
  entries: Entry[],
  buildOperations: (first: Entry, second: Entry) => PreferenceOperation[],
): CardListSection<OrderItem> {
  const buildSwap = (first?: Entry, second?: Entry): Swap | undefined =>
    first &&
    second && {
      buildOperations: () => buildOperations(first, second),
      names: { name: second.name, nextName: first.name },
    };
  const items = entries.map((entry, index) => ({
    ...entry,
    id: key + entry.id,
    section: title,
    moveUp: buildSwap(entries[index - 1], entry),
    moveDown: buildSwap(entry, entries[index + 1]),
  }));
  return { key, title, items };
}

export function listDeviceEntries(blocks: NodeBlock[]) {
  return blocks.flatMap((block) =>
    block.devices.map((device) => {
      const address = { nodeId: block.node.id, deviceName: device.name };
      const nodeName = block.devices.length > 1 ? block.node.name : undefined;
      return {
        id: getDeviceKey(address),
        name: device.displayName,
        nodeName,
        address,
        device,
        block,
      };
    }),
  );
}

/** Omits the sections with a single item. */
export function buildOrderSections(
  sections: RoomSection[],
  favorites: Preferences['favorites'],
): CardListSection<OrderItem>[] {
  const rooms = sections.flatMap(({ room }) => room ?? []);
  const favoriteSection = buildSection(
    { key: 'favorites', title: t('home.favorites') },
    listDeviceEntries(listFavoriteBlocks(sections, favorites)),
    (first, second) => [
      { type: 'moveDevices', list: 'favorites', devices: [second.address], before: first.address },
    ],
  );
  const roomSection = buildSection(
    { key: 'rooms', title: t('devices.rooms') },
    rooms.map((name) => ({ id: name, name })),
    (first, second) => [
      { type: 'addRooms', rooms },
      { type: 'moveRooms', rooms: [second.name], before: first.name },
    ],
  );
  const deviceSections = sections.map(({ room, blocks }) =>
    buildSection(
      { key: JSON.stringify(room), title: getRoomTitle(room, sections) },
      listDeviceEntries(blocks),
      (first, second) => {
        // At the edge of a group, the whole group moves.
        const isInBlock = first.block === second.block;
        const devices = isInBlock ? [second.address] : listBlockDevices(second.block);
        const [before = first.address] = isInBlock ? [] : listBlockDevices(first.block);
        return [
          { type: 'addDevices', list: 'deviceOrder', devices: blocks.flatMap(listBlockDevices) },
          { type: 'moveDevices', list: 'deviceOrder', devices, before },
        ];
      },
    ),
  );
  return [favoriteSection, roomSection, ...deviceSections].filter(({ items }) => items.length > 1);
}
