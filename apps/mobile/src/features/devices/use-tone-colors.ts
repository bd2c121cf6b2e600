import { useTheme, type DevicePalette } from '../../ui';

/** `active` is on, `resting` tints only the disc, and `alert` needs attention. */
export type Tone = 'neutral' | 'resting' | 'active' | 'alert';

interface ToneColors {
  containerColor?: string;
  disc?: { backgroundColor: string; iconColor?: string };
}

export function useToneColors(tone: Tone, palette: DevicePalette): ToneColors {
  const { colors } = useTheme();
  switch (tone) {
    case 'neutral':
      return {};
    case 'resting':
      return { disc: { backgroundColor: palette.containerColor, iconColor: palette.accentColor } };
    case 'active':
      return {
        containerColor: palette.containerColor,
        disc: { backgroundColor: palette.fillColor },
      };
    case 'alert':
      return {
        containerColor: colors.errorContainer,
        disc: { backgroundColor: colors.error, iconColor: colors.onError },
      };
  }
}
