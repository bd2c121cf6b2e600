import { View } from 'react-native';
import type { DeviceAddress } from '../../../services';
import { useWindowLayout } from '../../../ui';
import { DeviceTile } from '../tiles/device-tile';
import { EmptyNodeTile } from '../tiles/empty-node-tile';
import { GridCell, GridCells } from './grid-cells';
import type { GridRow, GridTile } from './grid-layout';
import { NodeGroup } from './node-group';

export interface DeviceSelection {
  /** The device that the detail pane shows. */
  selectedAddress?: DeviceAddress;
  /** Must keep its identity, because tiles are memoized. */
  onOpenDevice: (address: DeviceAddress) => void;
}

export interface GridOptions extends DeviceSelection {
  columnCount: number;
}

function TileCells({
  tiles,
  columnCount,
  selectedAddress,
  onOpenDevice,
}: GridOptions & { tiles: GridTile[] }) {
  return (
    <GridCells>
      {tiles.map(({ key, nodeId, deviceName }) => (
        <GridCell key={key} columnCount={columnCount}>
          {deviceName === null ? (
            <EmptyNodeTile nodeId={nodeId} />
          ) : (
            <DeviceTile
              nodeId={nodeId}
              deviceName={deviceName}
              isSelected={
                selectedAddress?.nodeId === nodeId && selectedAddress.deviceName === deviceName
              }
              onOpen={onOpenDevice}
            />
          )}
        </GridCell>
      ))}
    </GridCells>
  );
}

/** Includes the screen margins, because the list clips a row and a group extends into them. */
export function GridRowView({ row, ...options }: GridOptions & { row: GridRow }) {
  const { screenMargin, tileGap } = useWindowLayout();
  const isContinued = row.type === 'groups' && row.segments.some(({ isLast }) => !isLast);
  return (
    <View style={{ paddingHorizontal: screenMargin, paddingBottom: isContinued ? 0 : tileGap }}>
      {row.type === 'tiles' ? (
        <TileCells {...options} tiles={row.tiles} />
      ) : (
        <GridCells>
          {row.segments.map((segment) => (
            <GridCell
              key={segment.key}
              columnCount={options.columnCount}
              columnSpan={segment.columnSpan}
            >
              <NodeGroup segment={segment}>
                <TileCells {...options} tiles={segment.tiles} columnCount={segment.columnSpan} />
              </NodeGroup>
            </GridCell>
          ))}
        </GridCells>
      )}
    </View>
  );
}
