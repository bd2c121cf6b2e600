import type { Device } from '@sdc/contracts';
import { memo } from 'react';
import { useDevice, type DeviceAddress } from '../../../services';
import { IconDisc, Switch, useDeviceAppearance, useTheme, useWindowLayout } from '../../../ui';
import {
  findPrimaryParam,
  isSwitchParam,
  LastKnownAge,
  OnOffButtons,
  useParamControl,
} from '../../controls';
import { Reading } from '../reading';
import { Tile } from './tile';
import { describePrimaryParam, formatReading } from './tile-text';
import { useNodeStatus } from './use-node-status';

const SMALL_DISC_SIZE = 32;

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
  const { isNarrow } = useWindowLayout();
  const nodeStatus = useNodeStatus(device.nodeId);
  const param = findPrimaryParam(device);
  const binding = useParamControl(device, param);
  const isOnline = nodeStatus.offlineSince === undefined;
  const hasSwitch = param !== undefined && isSwitchParam(param);
  const isPoweredOn = isOnline && hasSwitch && binding.value === true && !binding.isLastKnown;
  const hasButtons = hasSwitch && binding.isUnconfirmed;
  const isLastKnownReading = binding.isLastKnown && typeof binding.value === 'number';

  return (
    <Tile
      name={device.displayName}
      description={
        isLastKnownReading && param?.updatedAt ? (
          <LastKnownAge updatedAt={param.updatedAt} />
        ) : (
          param && describePrimaryParam(device, param, binding)
        )
      }
      nodeStatus={nodeStatus}
      tintColor={isPoweredOn ? containerColor : undefined}
      selectionColor={isSelected ? accentColor : undefined}
      onPress={() => onOpen(address)}
      control={
        hasButtons ? (
          <OnOffButtons {...binding} label={device.displayName} isCompact />
        ) : (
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
        )
      }
    >
      {isOnline && !hasSwitch ? (
        <IconDisc icon={icon} backgroundColor={containerColor} iconColor={accentColor} />
      ) : (
        !(hasButtons && isNarrow) && (
          <IconDisc
            icon={icon}
            size={hasButtons ? SMALL_DISC_SIZE : undefined}
            backgroundColor={isPoweredOn ? fillColor : undefined}
          />
        )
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
