import { PARAM_TYPES, readLevelPercent, type Device, type Param } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { useIsNodeOnline } from '../../../services';
import { Gauge, sizes, Text, useDeviceAppearance, useTheme, useWindowLayout } from '../../../ui';
import {
  formatControlValue,
  getValueWording,
  LastKnownAge,
  OnOffButtons,
  PowerButton,
  useParamControl,
} from '../../controls';
import { HeroCard, HeroState } from '../detail/hero-card';
import { LastUpdate } from '../detail/last-update';
import { canToggleParam } from '../main-param';
import { Reading } from '../reading';
import type { KindProps } from './kind-props';
import { useReportedState } from './use-reported-state';

const NARROW_BUTTON_SIZE = 88;

function HeroLabel({ param }: { param: Param }) {
  return (
    param.type !== PARAM_TYPES.power && (
      <Text variant="labelLarge" color="onSurfaceVariant">
        {param.label}
      </Text>
    )
  );
}

function SwitchHero({ device, param }: KindProps) {
  const palette = useDeviceAppearance(device);
  const { isNarrow } = useWindowLayout();
  const isOnline = useIsNodeOnline(device.nodeId);
  const binding = useParamControl(device, param);
  const { value, isLastKnown, isUnconfirmed } = binding;
  const size = isNarrow ? NARROW_BUTTON_SIZE : sizes.powerButton;
  return (
    <HeroCard
      device={device}
      tone={value === true && !isLastKnown ? 'active' : 'neutral'}
      control={
        isUnconfirmed ? undefined : (
          <PowerButton {...binding} param={param} palette={palette} size={size} />
        )
      }
      actions={isUnconfirmed && <OnOffButtons {...binding} label={param.label} />}
    >
      {isOnline && (
        <View accessible>
          <HeroLabel param={param} />
          <HeroState text={formatControlValue({ param, value, isLastKnown })} />
        </View>
      )}
      <LastUpdate params={isLastKnown ? [param] : device.params} />
    </HeroCard>
  );
}

function ValueHero({ device, param }: KindProps) {
  const { colors } = useTheme();
  const { accentColor } = useDeviceAppearance(device);
  const isOnline = useIsNodeOnline(device.nodeId);
  const { binding, isLastKnown: isStateLastKnown } = useReportedState({ device, param });
  const wording = getValueWording(device, param, param.value);
  const { value } = wording ? param : binding;
  const isLastKnown = wording ? isStateLastKnown : binding.isLastKnown;
  const isAlert = wording?.needsAttention;
  const percent = param.name === device.roles.level ? readLevelPercent(param, value) : null;
  const gaugeColor = isOnline && !isLastKnown ? accentColor : colors.outline;
  return (
    <HeroCard
      device={device}
      tone={isAlert ? 'alert' : 'resting'}
      actions={
        percent !== null && <Gauge ratio={percent / 100} color={gaugeColor} style={styles.gauge} />
      }
    >
      <View accessible>
        {wording === undefined && <HeroLabel param={param} />}
        {typeof value === 'number' && wording === undefined ? (
          <Reading size="hero" param={param} value={value} />
        ) : (
          <HeroState
            text={formatControlValue({ device, param, value, isLastKnown })}
            isAlert={isAlert}
          />
        )}
      </View>
      {binding.isUnconfirmed && isLastKnown && param.updatedAt !== null ? (
        <Text variant="bodyMedium" color="onSurfaceVariant">
          <LastKnownAge updatedAt={param.updatedAt} />
        </Text>
      ) : (
        <LastUpdate params={device.params} />
      )}
    </HeroCard>
  );
}

export function DefaultHero({ device, param }: { device: Device; param: Param | undefined }) {
  if (param === undefined) {
    return (
      <HeroCard device={device} tone="resting">
        <LastUpdate params={device.params} />
      </HeroCard>
    );
  }
  return canToggleParam(device, param) ? (
    <SwitchHero device={device} param={param} />
  ) : (
    <ValueHero device={device} param={param} />
  );
}

const styles = StyleSheet.create({ gauge: { height: 20 } });
