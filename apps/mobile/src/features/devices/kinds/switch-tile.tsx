import type { Device, ParamRole } from '@sdc/contracts';
import { t } from '../../../i18n';
import { Switch, useTheme } from '../../../ui';
import {
  findVisibleRoleParam,
  formatControlValue,
  formatParamValue,
  OnOffButtons,
  useParamControl,
  type ParamBinding,
} from '../../controls/eager';
import { Tile } from '../tiles/tile';
import { TileState } from '../tiles/tile-texts';
import type { KindProps, KindTileProps } from './kind-props';

function formatLevel(device: Device, role: ParamRole) {
  const param = findVisibleRoleParam(device, role);
  if (typeof param?.value !== 'number' || param.isUnconfirmed) return undefined;
  return formatParamValue(param, param.value);
}

function describePoweredOnState(device: Device): string {
  const speed = formatLevel(device, 'speed');
  if (speed !== undefined) return t('devices.tile.onWithSpeed', { level: speed });
  const level = formatLevel(device, 'brightness') ?? formatLevel(device, 'level');
  return level === undefined ? t('controls.on') : t('devices.tile.onWithLevel', { level });
}

function describeState({ device, param }: KindProps, { value, isBusy, isLastKnown }: ParamBinding) {
  if (isBusy) return value === true ? t('devices.tile.turningOn') : t('devices.tile.turningOff');
  return value === true && !isLastKnown
    ? describePoweredOnState(device)
    : formatControlValue({ param, value, isLastKnown });
}

export function SwitchTile(props: KindTileProps) {
  const { device, param, frame } = props;
  const { colors } = useTheme();
  const binding = useParamControl(device, param);
  const { isOnline } = frame.nodeStatus;
  return (
    <Tile
      {...frame}
      tone={binding.value === true && !binding.isLastKnown ? 'active' : 'neutral'}
      isStacked={binding.isUnconfirmed}
      control={
        binding.isUnconfirmed ? (
          <OnOffButtons {...binding} label={frame.name} isCompact />
        ) : (
          <Switch
            label={frame.name}
            value={binding.value === true}
            onValueChange={binding.onChange}
            disabled={binding.disabled}
            isBusy={binding.isBusy}
            accentColor={isOnline ? frame.palette.accentColor : colors.outline}
          />
        )
      }
    >
      {isOnline && <TileState text={describeState(props, binding)} />}
    </Tile>
  );
}
