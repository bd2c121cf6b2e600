import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { AnimatedView } from '../primitives/native-views';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { opacities, radii, sizes, spacing, useTheme, type DevicePalette } from '../theme';

const HOLD_DURATION_MS = 1000;
/** A longer press that ends before `HOLD_DURATION_MS` is a cancelled hold. */
const MAX_TAP_DURATION_MS = 400;
/** Keeps the light label legible over the progress bar. */
const DARK_PROGRESS_OPACITY = 0.35;

interface HoldButtonProps {
  label: string;
  icon: IconName;
  hint: string;
  /** Replaces `hint` during a press. */
  holdingHint: string;
  palette: DevicePalette;
  onHold: () => void;
  /** Called for a tap, a key or a screen reader's activation. It should ask for confirmation. */
  onPress: () => void;
  disabled?: boolean;
}

/** A button for an action that must not happen by accident. */
export function HoldButton({
  label,
  icon,
  hint,
  holdingHint,
  palette,
  onHold,
  onPress,
  disabled,
}: HoldButtonProps) {
  const { dark } = useTheme();
  const [phase, setPhase] = useState<'idle' | 'pressed' | 'held'>('idle');
  const isActive = phase !== 'idle' && !disabled;
  const completeHold = useEffectEvent(() => {
    setPhase('idle');
    if (!disabled) onHold();
  });

  useEffect(() => {
    if (phase !== 'held') return;
    const timer = setTimeout(completeHold, HOLD_DURATION_MS - MAX_TAP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return (
    <View style={styles.container}>
      <Touchable
        disabled={disabled}
        delayLongPress={MAX_TAP_DURATION_MS}
        onPressIn={() => setPhase('pressed')}
        onLongPress={() => setPhase('held')}
        onPressOut={() => setPhase('idle')}
        onPress={onPress}
        style={[
          styles.button,
          { borderColor: palette.accentColor, backgroundColor: palette.containerColor },
          disabled && styles.disabled,
        ]}
      >
        <AnimatedView
          style={[
            styles.progress,
            {
              width: isActive ? '100%' : '0%',
              backgroundColor: palette.fillColor,
              opacity: dark ? DARK_PROGRESS_OPACITY : 1,
              transitionProperty: 'width',
              transitionTimingFunction: 'linear',
              transitionDuration: `${isActive ? HOLD_DURATION_MS : 0}ms`,
            },
          ]}
        />
        <View style={styles.content}>
          <Icon name={icon} size={22} color="onSurface" />
          <Text variant="titleMedium" style={styles.label}>
            {label}
          </Text>
        </View>
      </Touchable>
      {!disabled && (
        <Text variant="bodyMedium" color="onSurfaceVariant" align="center">
          {isActive ? holdingHint : hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.field,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.full,
    userSelect: 'none',
  },
  disabled: { opacity: opacities.disabled },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
});
