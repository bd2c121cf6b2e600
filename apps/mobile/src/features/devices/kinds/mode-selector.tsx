import type { Device } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Icon,
  opacities,
  radii,
  sizes,
  spacing,
  Spinner,
  Text,
  Touchable,
  useDeviceAppearance,
  type IconName,
} from '../../../ui';
import { useModeOptions } from './use-mode-options';
import { parseThermostatMode, type ThermostatMode } from './use-thermostat';

const ICONS_BY_MODE: Record<ThermostatMode | 'other', IconName> = {
  off: 'power',
  heat: 'fire',
  cool: 'snowflake',
  auto: 'autorenew',
  dry: 'water-percent',
  fan: 'fan',
  other: 'thermostat',
};

export function ModeSelector({ device }: { device: Device }) {
  const { fillColor } = useDeviceAppearance(device);
  const modeOptions = useModeOptions(device);
  if (modeOptions === null) return null;
  const { label, options, selectedOption, uncertainValues, isBusy, disabled, selectOption } =
    modeOptions;

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option === selectedOption;
          const color = isSelected ? 'onFill' : 'onSurfaceVariant';
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              aria-busy={isSelected && isBusy}
              disabled={disabled}
              onPress={() => selectOption(option)}
              style={[
                styles.option,
                isSelected && { backgroundColor: fillColor },
                disabled && styles.disabled,
              ]}
            >
              {isSelected && isBusy ? (
                <Spinner color={color} isDecorative />
              ) : (
                <Icon
                  name={ICONS_BY_MODE[parseThermostatMode(option) ?? 'other']}
                  size={20}
                  color={color}
                />
              )}
              <Text
                variant="labelMedium"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                style={styles.label}
              >
                {option}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {uncertainValues.length > 0 && (
        <Text variant="bodyMedium" color="onSurfaceVariant" align="center">
          {uncertainValues.join('\n')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    minWidth: sizes.field,
    maxWidth: '100%',
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  disabled: { opacity: opacities.disabled },
  label: { textTransform: 'capitalize' },
});
