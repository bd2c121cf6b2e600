import { Badge } from 'react-native-paper';
import { t } from '../../i18n';
import {
  createThemedStyles,
  fontFamilies,
  opacities,
  radii,
  sizes,
  type ColorName,
} from '../theme';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Touchable } from './touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tonal';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
  /** Accepts taps in quick succession. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'onSurface',
  badgeCount = 0,
  disabled,
  isRepeatable,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.labelWithBadge', { label, badgeCount }) : label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, variant === 'tonal' && styles.tonal, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <Badge aria-hidden size={18} allowFontScaling={false} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    outlineOffset: -2,
  },
  tonal: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: 'absolute',
    top: 4,
    right: 3,
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 18,
  },
}));
