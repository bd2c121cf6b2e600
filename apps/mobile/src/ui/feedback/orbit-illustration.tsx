import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../primitives/app-mark';
import { IconDisc } from '../primitives/icon-disc';
import type { IconName } from '../primitives/icons';
import { radii, useTheme } from '../theme';

// Diameters and positions are fractions of the illustration's size.
const RING_DIAMETERS = [1, 0.77, 0.55];
const DEVICE_DISCS = [
  { icon: 'lightbulb', paletteName: 'amber', left: 0, top: 0.12, diameter: 0.25 },
  { icon: 'fan', paletteName: 'teal', left: 0.755, top: 0.07, diameter: 0.215 },
  { icon: 'thermometer', paletteName: 'coral', left: 0.01, top: 0.67, diameter: 0.2 },
  { icon: 'power-plug', paletteName: 'violet', left: 0.76, top: 0.64, diameter: 0.23 },
] as const;

/** Concentric translucent discs of `color` behind centred content. */
export function Rings({
  size,
  color,
  children,
}: PropsWithChildren<{ size: number; color: string }>) {
  return (
    <View style={[styles.rings, { width: size, height: size }]}>
      {RING_DIAMETERS.map((diameter) => (
        <View
          key={diameter}
          style={[
            styles.ring,
            { width: size * diameter, height: size * diameter, backgroundColor: color },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

/** The app mark, or `icon` in its shape, surrounded by device icons. */
export function OrbitIllustration({ icon, size = 224 }: { icon?: IconName; size?: number }) {
  const { colors, palettes } = useTheme();
  return (
    <Rings size={size} color={colors.primary}>
      <AppMark icon={icon} size={size * 0.34} />
      {DEVICE_DISCS.map((disc) => (
        <IconDisc
          key={disc.icon}
          icon={disc.icon}
          size={size * disc.diameter}
          backgroundColor={palettes[disc.paletteName].fillColor}
          style={{ position: 'absolute', left: size * disc.left, top: size * disc.top }}
        />
      ))}
    </Rings>
  );
}

const styles = StyleSheet.create({
  rings: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radii.full, opacity: 0.06 },
});
