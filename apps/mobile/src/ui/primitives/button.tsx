import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { opacities, radii, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const COLORS_BY_VARIANT = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  text: { container: null, content: 'primary' },
  destructive: { container: 'error', content: 'onError' },
  destructiveText: { container: null, content: 'error' },
} satisfies Record<string, { container: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  /** `small` is for headers and rows. */
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard focus. */
  isLoading?: boolean;
  /** Distinguishes repeated buttons, such as "Remove guest@example.com". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  disabled,
  isLoading,
  style,
  ...ariaProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { container, content } = COLORS_BY_VARIANT[variant];
  const containerInset = size === 'small' && styles.smallContainer;

  return (
    <Touchable
      {...ariaProps}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      stateLayerColor={content}
      stateLayerStyle={containerInset}
      style={[
        styles.button,
        styles[size],
        !container && styles.textButton,
        disabled && styles.disabled,
        style,
      ]}
    >
      {container && (
        <View style={[styles.container, containerInset, { backgroundColor: colors[container] }]} />
      )}
      <View style={styles.content}>
        {isLoading && <Spinner color={content} isDecorative />}
        {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
        <Text
          variant={size === 'small' ? 'labelLarge' : 'titleMedium'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.sm, borderRadius: radii.full },
  regular: { minWidth: 120, minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  textButton: { paddingHorizontal: spacing.md },
  disabled: { opacity: opacities.disabled },
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.full,
  },
  smallContainer: { top: spacing.xs, bottom: spacing.xs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
