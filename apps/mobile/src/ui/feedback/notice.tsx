import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';
import { radii, spacing, useTheme, type ColorName } from '../theme';
import { useAnnouncement } from './use-announcement';

const APPEARANCE_BY_TONE = {
  info: {
    icon: 'information-outline',
    container: 'primaryContainer',
    content: 'onPrimaryContainer',
  },
  success: { icon: 'check-circle-outline', container: 'successContainer', content: 'success' },
  error: { icon: 'alert-circle-outline', container: 'errorContainer', content: 'error' },
  inverse: {
    icon: 'information-outline',
    container: 'inverseSurface',
    content: 'inverseOnSurface',
  },
} satisfies Record<string, { icon: IconName; container: ColorName; content: ColorName }>;

interface NoticeProps {
  /** Null renders nothing, so a form can pass its `submitError` directly. */
  message: string | null;
  title?: string;
  tone?: keyof typeof APPEARANCE_BY_TONE;
  icon?: IconName;
  /** Small buttons under the message. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, title, tone = 'info', icon, action, style }: NoticeProps) {
  const { colors } = useTheme();
  const { container, content, icon: defaultIcon } = APPEARANCE_BY_TONE[tone];
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? (title ?? message) : null);
  if (message === null) return null;

  return (
    <View
      role={isAlert ? 'alert' : 'note'}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors[container] }, style]}
    >
      <Icon name={icon ?? defaultIcon} size={22} color={content} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="labelLarge" color={content}>
            {title}
          </Text>
        )}
        <Text variant="bodyMedium" color={content}>
          {message}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
  action: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
});
