import type { DeviceAddress, DirectoryEntry } from '../../../services';
import type { NodeMatch } from './device-filter';

export interface GridTile {
  key: string;
  nodeId: string;
  /** Null for a node that has no devices. */
  deviceName: string | null;
}

/** One row of a multi-device node. A large node spans rows, so that the list can virtualize it. */
export interface GroupSegment {
  node: DirectoryEntry;
  tiles: GridTile[];
  columnSpan: number;
  isFirst: boolean;
  isLast: boolean;
}

export type GridRow =
  | { type: 'tiles'; key: string; tiles: GridTile[] }
  | { type: 'groups'; key: string; segments: GroupSegment[] };

function buildTile(nodeId: string, deviceName: string | null): GridTile {
  return { key: JSON.stringify([nodeId, deviceName]), nodeId, deviceName };
}

function buildSegments({ node, devices }: NodeMatch, columnCount: number): GroupSegment[] {
  const tiles = devices.map(({ name }) => buildTile(node.id, name));
  const segmentCount = Math.ceil(tiles.length / columnCount);
  return Array.from({ length: segmentCount }, (_, index) => ({
    node,
    tiles: tiles.slice(index * columnCount, (index + 1) * columnCount),
    columnSpan: Math.min(tiles.length, columnCount),
    isFirst: index === 0,
    isLast: index === segmentCount - 1,
  }));
}

function sumColumnSpans(segments: GroupSegment[]): number {
  return segments.reduce((sum, { columnSpan }) => sum + columnSpan, 0);
}

/**
 * Puts each node in the latest row of its type if it fits, otherwise in new rows. So a group leaves
 * no gap between single tiles, and appending a node never moves another.
 */
export function buildGridRows(matches: NodeMatch[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  let latestTiles: GridTile[] | undefined;
  let latestSegments: GroupSegment[] | undefined;

  function appendTile(tile: GridTile) {
    if (latestTiles === undefined || latestTiles.length === columnCount) {
      latestTiles = [];
      rows.push({ type: 'tiles', key: tile.key, tiles: latestTiles });
    }
    latestTiles.push(tile);
  }

  function appendSegment(segment: GroupSegment, segmentIndex: number) {
    if (
      latestSegments === undefined ||
      sumColumnSpans([...latestSegments, segment]) > columnCount
    ) {
      latestSegments = [];
      const key = JSON.stringify([segment.node.id, segmentIndex]);
      rows.push({ type: 'groups', key, segments: latestSegments });
    }
    latestSegments.push(segment);
  }

  for (const match of matches) {
    if (match.node.devices.length > 1) buildSegments(match, columnCount).forEach(appendSegment);
    else appendTile(buildTile(match.node.id, match.devices[0]?.name ?? null));
  }
  return rows;
}

export function listRowTiles(row: GridRow): GridTile[] {
  return row.type === 'tiles' ? row.tiles : row.segments.flatMap(({ tiles }) => tiles);
}

export function findRowIndex(rows: GridRow[], { nodeId, deviceName }: DeviceAddress): number {
  const { key } = buildTile(nodeId, deviceName);
  return rows.findIndex((row) => listRowTiles(row).some((tile) => tile.key === key));
}
