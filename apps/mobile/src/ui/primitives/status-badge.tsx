import { View } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../theme';
import { Icon } from './icon';
import { Text } from './text';

interface StatusBadgeProps {
  isOnline: boolean;
  /** The status comes from the cache and cannot be confirmed. */
  isStale?: boolean;
  variant?: 'plain' | 'pill';
}

export function StatusBadge({ isOnline, isStale = false, variant = 'plain' }: StatusBadgeProps) {
  const styles = useStyles();
  const statusColor = isOnline ? 'success' : 'error';
  const color = isStale ? 'onSurfaceVariant' : statusColor;
  const onlineLabel = isStale ? t('common.wasOnline') : t('common.online');
  return (
    <View style={[styles.badge, variant === 'pill' && styles.pill]}>
      {isOnline ? (
        <View style={[styles.dot, isStale && styles.staleDot]} />
      ) : (
        <Icon name="cloud-off-outline" size={14} color={color} />
      )}
      <Text variant="labelMedium" color={color}>
        {isOnline ? onlineLabel : t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  dot: { width: 7, height: 7, borderRadius: radii.full, backgroundColor: colors.success },
  staleDot: { backgroundColor: colors.outline },
}));
