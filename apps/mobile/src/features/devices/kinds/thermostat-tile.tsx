import { View } from 'react-native';
import { t } from '../../../i18n';
import { createThemedStyles, Icon, opacities, radii, sizes, Text, Touchable } from '../../../ui';
import { Tile } from '../tiles/tile';
import { PILL_MARGINS, TARGET_OFFSET } from '../tiles/tile-button';
import { LabeledValue, TileState } from '../tiles/tile-texts';
import type { KindTileProps } from './kind-props';
import { useThermostat } from './use-thermostat';

const STEPPER_WIDTH = 98;

export function ThermostatTile({ frame, ...props }: KindTileProps) {
  const styles = useStyles();
  const { binding, target, activity, isActive, currentParam, stepButtons, formatDegrees } =
    useThermostat(props);
  const targetText = formatDegrees(props.param, target);
  const hasStepper = frame.nodeStatus.isOnline && !binding.isUnconfirmed;

  function renderState() {
    const isOff = activity === 'off';
    if (typeof currentParam?.value !== 'number' || currentParam.isUnconfirmed) {
      return isOff && <TileState text={t('controls.off')} />;
    }
    const label = t(isOff ? 'controls.off' : 'devices.kinds.thermostat.now');
    const text = formatDegrees(currentParam, currentParam.value);
    return (
      <LabeledValue
        label={frame.nodeStatus.isOnline && !frame.nodeStatus.isStale ? label : undefined}
        text={text}
      />
    );
  }

  const stepper = (
    <View style={styles.stepper}>
      <View style={[styles.pill, isActive && styles.pillOnTint]}>
        <Text aria-live="polite" variant="labelLarge" maxFontSizeMultiplier={1.2}>
          {targetText}
        </Text>
      </View>
      {stepButtons.map(({ icon, label, disabled, onPress }) => (
        <Touchable
          key={icon}
          isRepeatable
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          stateLayerStyle={PILL_MARGINS}
          style={[styles.target, icon === 'plus' && styles.endTarget, disabled && styles.disabled]}
        >
          <Icon name={icon} size={18} color="onSurface" />
        </Touchable>
      ))}
    </View>
  );

  return (
    <Tile
      {...frame}
      tone={isActive ? 'active' : 'neutral'}
      note={
        binding.isLastKnown && t('devices.kinds.thermostat.lastKnownTarget', { value: targetText })
      }
      control={hasStepper && stepper}
      controlWidth={STEPPER_WIDTH}
    >
      {renderState()}
    </Tile>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', marginBottom: -TARGET_OFFSET },
  pill: {
    position: 'absolute',
    inset: 0,
    ...PILL_MARGINS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  pillOnTint: { backgroundColor: colors.surface },
  target: {
    width: STEPPER_WIDTH / 2,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 7,
    paddingBottom: 2 * TARGET_OFFSET,
    borderRadius: radii.full,
    outlineOffset: -2,
  },
  endTarget: { alignItems: 'flex-end' },
  disabled: { opacity: opacities.disabled },
}));
