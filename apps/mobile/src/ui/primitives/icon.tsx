import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sizes, useTheme, type ColorName } from '../theme';
import { ICON_PATHS } from './icon-paths';

export type IconName = keyof typeof ICON_PATHS;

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
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={ICON_PATHS[name]} fill={tintColor ?? colors[color]} />
    </Svg>
  );
}

// Unlike a View, an <svg> element would shrink and lie under its positioned siblings.
const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });
