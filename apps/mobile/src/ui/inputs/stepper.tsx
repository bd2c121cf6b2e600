import type { Bounds } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { IconButton } from '../primitives/icon-button';
import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme';
import { addSteps } from './slider-math';

interface StepperProps {
  /** The accessible name. */
  label: string;
  /** Null if unknown; either button then selects `bounds.min`. */
  value: number | null;
  valueText?: string;
  bounds: Bounds;
  onValueChange: (value: number) => void;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  valueText,
  bounds,
  onValueChange,
  disabled = false,
}: StepperProps) {
  function moveBySteps(stepCount: number) {
    onValueChange(value === null ? bounds.min : addSteps(value, stepCount, bounds));
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="tonal"
        isRepeatable
        label={t('common.decrease', { label })}
        disabled={disabled || (value !== null && value <= bounds.min)}
        onPress={() => moveBySteps(-1)}
      />
      <Text aria-live="polite" variant="titleMedium" align="center" style={styles.value}>
        {valueText ?? value ?? '–'}
      </Text>
      <IconButton
        icon="plus"
        variant="tonal"
        isRepeatable
        label={t('common.increase', { label })}
        disabled={disabled || (value !== null && value >= bounds.max)}
        onPress={() => moveBySteps(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: sizes.iconDisc, fontVariant: ['tabular-nums'] },
});
