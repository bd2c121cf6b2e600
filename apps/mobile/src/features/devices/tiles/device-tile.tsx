import type { Device } from '@sdc/contracts';
import { memo } from 'react';
import { useDevice, type DeviceAddress } from '../../../services';
import { useDeviceAppearance } from '../../../ui';
import { DefaultTile } from '../kinds/default-tile';
import { TILES_BY_KIND } from '../kinds/kind-tiles';
import { findMainRoleParam } from '../main-param';
import type { TileFrame } from './tile';
import { useNodeStatus } from './use-node-status';

interface DeviceTileProps extends DeviceAddress {
  isSelected: boolean;
  onOpen: (address: DeviceAddress) => void;
}

function KindTile({
  device,
  ...frameProps
}: { device: Device } & Pick<TileFrame, 'isSelected' | 'onPress'>) {
  const { icon, ...palette } = useDeviceAppearance(device);
  const nodeStatus = useNodeStatus(device.nodeId);
  const frame = { ...frameProps, name: device.displayName, icon, palette, nodeStatus };
  const SpecificTile = TILES_BY_KIND[device.kind];
  const param = SpecificTile && findMainRoleParam(device);
  return param ? (
    <SpecificTile device={device} param={param} frame={frame} />
  ) : (
    <DefaultTile device={device} frame={frame} />
  );
}

/** The tile that `device` would have, without its controls. */
export function DeviceTilePreview({ device }: { device: Device }) {
  return <KindTile device={device} />;
}

/** Subscribes to one device, so that a report re-renders no other tile. */
export const DeviceTile = memo(function DeviceTile({
  isSelected,
  onOpen,
  ...address
}: DeviceTileProps) {
  const device = useDevice(address);
  return (
    device && <KindTile device={device} isSelected={isSelected} onPress={() => onOpen(address)} />
  );
});
