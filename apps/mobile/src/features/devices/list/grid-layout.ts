import type { DeviceAddress, NodeBlock } from '../../../services';
import type { HomeSection } from './home-sections';

export interface GridTile {
  key: string;
  nodeId: string;
  /** Null for a node that has no devices. */
  deviceName: string | null;
}

/** One row of a multi-device block. A large block spans rows, so that the list can virtualize it. */
export interface GroupSegment extends NodeBlock {
  key: string;
  tiles: GridTile[];
  columnSpan: number;
  isFirst: boolean;
  isLast: boolean;
}

export type GridRow =
  | { type: 'tiles'; key: string; tiles: GridTile[] }
  | { type: 'groups'; key: string; segments: GroupSegment[] };

export type HomeRow =
  | GridRow
  | { type: 'header'; key: string; section: HomeSection }
  | { type: 'roomChips'; key: string };

function buildTile(nodeId: string, deviceName: string | null): GridTile {
  return { key: JSON.stringify([nodeId, deviceName]), nodeId, deviceName };
}

function buildSegments({ node, devices }: NodeBlock, columnCount: number): GroupSegment[] {
  const allTiles = devices.map(({ name }) => buildTile(node.id, name));
  const segmentCount = Math.ceil(allTiles.length / columnCount);
  return Array.from({ length: segmentCount }, (_, index) => {
    const tiles = allTiles.slice(index * columnCount, (index + 1) * columnCount);
    return {
      key: `group:${tiles[0]?.key ?? ''}`,
      node,
      devices,
      tiles,
      columnSpan: Math.min(allTiles.length, columnCount),
      isFirst: index === 0,
      isLast: index === segmentCount - 1,
    };
  });
}

function sumColumnSpans(segments: GroupSegment[]): number {
  return segments.reduce((sum, { columnSpan }) => sum + columnSpan, 0);
}

/** The tiles keep the order of `blocks` for every `columnCount`. */
export function buildGridRows(
  { key: sectionKey, blocks }: HomeSection,
  columnCount: number,
): GridRow[] {
  const rows: GridRow[] = [];

  function appendTile(tile: GridTile) {
    const row = rows.at(-1);
    if (row?.type === 'tiles' && row.tiles.length < columnCount) row.tiles.push(tile);
    else rows.push({ type: 'tiles', key: sectionKey + tile.key, tiles: [tile] });
  }

  function appendSegment(segment: GroupSegment) {
    const row = rows.at(-1);
    if (row?.type === 'groups' && sumColumnSpans([...row.segments, segment]) <= columnCount) {
      row.segments.push(segment);
    } else {
      rows.push({ type: 'groups', key: sectionKey + segment.key, segments: [segment] });
    }
  }

  for (const block of blocks) {
    if (block.devices.length > 1) buildSegments(block, columnCount).forEach(appendSegment);
    else appendTile(buildTile(block.node.id, block.devices[0]?.name ?? null));
  }
  return rows;
}

/** The room chips follow the favourites. */
export function buildHomeRows(
  sections: HomeSection[],
  { columnCount, hasRooms }: { columnCount: number; hasRooms: boolean },
): HomeRow[] {
  const firstRoom = sections.find(({ type }) => type !== 'favorites');
  return sections.flatMap<HomeRow>((section) => [
    ...(hasRooms && section === firstRoom
      ? [{ type: 'roomChips', key: 'roomChips' } as const]
      : []),
    { type: 'header', key: section.key, section },
    ...(section.type === 'collapsed' ? [] : buildGridRows(section, columnCount)),
  ]);
}

export function listRowTiles(row: HomeRow): GridTile[] {
  if (row.type === 'groups') return row.segments.flatMap(({ tiles }) => tiles);
  return row.type === 'tiles' ? row.tiles : [];
}

export function findRowIndex(rows: HomeRow[], { nodeId, deviceName }: DeviceAddress): number {
  const { key } = buildTile(nodeId, deviceName);
  return rows.findIndex((row) => listRowTiles(row).some((tile) => tile.key === key));
}
