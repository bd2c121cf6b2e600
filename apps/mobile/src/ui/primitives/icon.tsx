import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { sizes, useTheme, type ColorName } from '../theme';
import { ICONS, type IconName } from './icons';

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
    <SvgXml
      xml={`<svg viewBox="0 0 24 24">${ICONS[name].body}</svg>`}
      // Without `override`, a browser would also get `xml` as an attribute.
      override={{
        'aria-hidden': true,
        width: size,
        height: size,
        color: tintColor ?? colors[color],
        style: styles.icon,
      }}
    />
  );
}

// Unlike a View, an <svg> element would shrink and lie under its positioned siblings.
const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });
