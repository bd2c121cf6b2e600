import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { sizes, useTheme, type ColorName } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value, such as one of a device palette. Overrides `color`. */
  tintColor?: string;
}

/** Decorative: the adjacent text or the enclosing control provides the accessible name. */
export function Icon({
  name,
  size = sizes.icon,
  color = 'onSurfaceVariant',
  tintColor,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
    />
  );
}
