import type { Device } from '@sdc/contracts';
import { memo } from 'react';
import { useDevice, type DeviceAddress } from '../../../services';
import { IconDisc, Switch, useDeviceAppearance, useTheme } from '../../../ui';
import { findPrimaryParam, isSwitchParam, useParamControl } from '../../controls';
import { Reading } from '../reading';
import { Tile } from './tile';
import { describePrimaryParam, formatReading } from './tile-text';
import { useNodeStatus } from './use-node-status';

interface DeviceTileProps extends DeviceAddress {
  isSelected: boolean;
  onOpen: (address: DeviceAddress) => void;
}

function LoadedDeviceTile({
  device,
  isSelected,
  onOpen,
  ...address
}: DeviceTileProps & { device: Device }) {
  const { icon, fillColor, accentColor, containerColor } = useDeviceAppearance(device.type);
  const { colors } = useTheme();
  const nodeStatus = useNodeStatus(device.nodeId);
  const param = findPrimaryParam(device);
  const binding = useParamControl(device, param);
  const isOnline = nodeStatus.offlineSince === undefined;
  const hasSwitch = param !== undefined && isSwitchParam(param);
  const isPoweredOn = isOnline && hasSwitch && binding.value === true;

  return (
    <Tile
      name={device.displayName}
      description={param && describePrimaryParam(device, param, binding)}
      nodeStatus={nodeStatus}
      tintColor={isPoweredOn ? containerColor : undefined}
      selectionColor={isSelected ? accentColor : undefined}
      onPress={() => onOpen(address)}
      control={
        hasSwitch && (
          <Switch
            label={device.displayName}
            value={binding.value === true}
            onValueChange={binding.onChange}
            disabled={binding.disabled}
            isBusy={binding.isBusy}
            accentColor={isOnline ? accentColor : colors.outline}
          />
        )
      }
    >
      {isOnline && !hasSwitch ? (
        <IconDisc icon={icon} backgroundColor={containerColor} iconColor={accentColor} />
      ) : (
        <IconDisc icon={icon} backgroundColor={isPoweredOn ? fillColor : undefined} />
      )}
      {param && typeof binding.value === 'number' && (
        <Reading size="tile" param={param} numberText={formatReading(binding.value)} />
      )}
    </Tile>
  );
}

/** Subscribes to one device, so that a report re-renders no other tile. */
export const DeviceTile = memo(function DeviceTile(props: DeviceTileProps) {
  const device = useDevice(props);
  return device && <LoadedDeviceTile {...props} device={device} />;
});
