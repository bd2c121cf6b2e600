import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';

const COLORS_BY_TONE = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  /** For a tinted tile. */
  surface: { container: 'surface', content: 'onPrimaryContainer' },
  neutral: { container: 'surfaceVariant', content: 'onSurfaceVariant' },
  success: { container: 'successContainer', content: 'success' },
  error: { container: 'errorContainer', content: 'error' },
} satisfies Record<string, { container: ColorName; content: ColorName }>;

interface TagProps {
  label: string;
  icon?: IconName;
  /** As high as a line of its text. */
  isCompact?: boolean;
  tone?: keyof typeof COLORS_BY_TONE;
}

export function Tag({ label, icon, isCompact, tone = 'primary' }: TagProps) {
  const { colors } = useTheme();
  const { container, content } = COLORS_BY_TONE[tone];
  return (
    <View
      style={[styles.tag, isCompact && styles.compactTag, { backgroundColor: colors[container] }]}
    >
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="labelMedium" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
  compactTag: { paddingHorizontal: 5, paddingVertical: 0 },
});
